import path from 'node:path';
import { readTsvWithHeader } from '../sources/readTsv';
import type { TeachingSubstance } from '../sources/types';

/**
 * The substances of a school or teaching lab, most common first. The table holds what no source
 * has: the classroom name, the written formula and everyday synonyms. It holds no measured value.
 */
export function readTeachingSubstances(): Map<string, TeachingSubstance> {
  const rows = readTsvWithHeader(path.join(__dirname, 'teachingSubstances.tsv'));
  return new Map(
    rows.map((row, rank) => [
      row.casNumber,
      {
        rank,
        name: row.name,
        formula: row.formula,
        isUsualIsomer: row.isUsualIsomer === 'yes',
        synonyms: row.synonyms ? row.synonyms.split('; ') : [],
      },
    ]),
  );
}
