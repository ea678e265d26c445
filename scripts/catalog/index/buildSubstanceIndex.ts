import { splitNameWords } from '../../../src/utils/catalog/nameKeys';
import { getFormulaKey } from '../../../src/utils/catalog/search/matchFormulas';
import { MIN_CORRECTED_LENGTH } from '../../../src/utils/catalog/search/suggestQueries';
import {
  hashStructure,
  UNKNOWN_STRUCTURE,
} from '../../../src/utils/catalog/structure/hashStructure';
import type {
  Catalog,
  Element,
  SearchColumn,
  Substance,
  SubstanceIndex,
} from '../../../src/utils/catalog/types';
import { analyzeFormula } from '../formulas/analyzeFormula';
import type { Identity } from '../sources/types';
import { readSmiles } from './readSmiles';

/** Suggesting the words of rarer substances too would take longer than a frame. */
const SUGGESTED_SUBSTANCE_COUNT = 4000;

function formatLine(words: string[]): string {
  return ` ${words.join(' ')} \n`;
}

function buildColumn(termsBySubstance: string[][][]): SearchColumn {
  const column: SearchColumn = { text: '', offsets: [] };
  for (const terms of termsBySubstance) {
    column.offsets.push(column.text.length);
    column.text += terms.map(formatLine).join('');
  }
  return column;
}

function compareKeys(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

function sortRanks(keysByRank: string[]): number[] {
  return [...keysByRank.keys()].sort((a, b) => compareKeys(keysByRank[a], keysByRank[b]));
}

/** Among equal keys a name precedes a synonym, and then the more common substance. */
function sortNameOffsets(namesBySubstance: string[][][]): number[] {
  let offset = 0;
  const lines = namesBySubstance.flatMap(names =>
    names.map((words, index) => {
      const line = { key: words.join(''), offset, isSynonym: index > 0 };
      offset += formatLine(words).length;
      return line;
    }),
  );
  return lines
    .sort((a, b) => compareKeys(a.key, b.key) || Number(a.isSynonym) - Number(b.isSynonym))
    .map(line => line.offset);
}

function groupWordsByLength(namesBySubstance: string[][][]): string[][] {
  const words = [...new Set(namesBySubstance.slice(0, SUGGESTED_SUBSTANCE_COUNT).flat(2))].filter(
    word => word.length >= MIN_CORRECTED_LENGTH,
  );
  const maxLength = Math.max(0, ...words.map(word => word.length));
  return Array.from({ length: maxLength + 1 }, (_, length) =>
    words.filter(word => word.length === length),
  );
}

function readHillFormula({ formula }: Substance, catalog: Catalog): string {
  const analyzedFormula = analyzeFormula(formula, catalog);
  if (!analyzedFormula) {
    throw new Error(`formula "${formula}" does not parse`);
  }
  return analyzedFormula.hillFormula;
}

/** A catalog without substances, which is enough for parsing formulas. */
export function createElementCatalog(elements: Element[]): Catalog {
  const substanceIndex = buildSubstanceIndex([], elements, new Map());
  return { dataVersion: 0, elements, substances: [], substanceIndex };
}

export function buildSubstanceIndex(
  substances: Substance[],
  elements: Element[],
  identitiesByCasNumber: ReadonlyMap<string | null, Pick<Identity, 'smiles'>>,
): SubstanceIndex {
  const namesBySubstance = substances.map(({ name, synonyms }) =>
    [name, ...synonyms].map(splitNameWords),
  );
  const hillFormulas = substances.map(substance =>
    readHillFormula(substance, createElementCatalog(elements)),
  );
  return {
    names: buildColumn(namesBySubstance),
    formulas: buildColumn(substances.map(({ formula }) => [[getFormulaKey(formula)]])),
    sortedNameOffsets: sortNameOffsets(namesBySubstance),
    hillFormulas,
    ranksByHillFormula: sortRanks(hillFormulas),
    ranksByCasNumber: sortRanks(substances.map(({ casNumber }) => casNumber ?? '')),
    structureHashes: substances.map(({ casNumber }) => {
      const atoms = readSmiles(identitiesByCasNumber.get(casNumber)?.smiles ?? '');
      return atoms ? hashStructure(atoms) : UNKNOWN_STRUCTURE;
    }),
    wordsByLength: groupWordsByLength(namesBySubstance),
  };
}
