import path from 'node:path';
import { readTsvWithoutHeader } from './readTsv';
import type { Identity } from './types';

const INDUSTRIAL_FILE_NAME = 'chemical identifiers pubchem small.tsv';
/** A later file's row replaces an earlier one with the same CAS number. */
const FILE_NAMES = [
  'chemical identifiers pubchem large.tsv',
  INDUSTRIAL_FILE_NAME,
  'chemical identifiers example user db.tsv',
  'Inorganic db.tsv',
];

export function readIdentities(packageDirectory: string): Map<string, Identity> {
  const identities = new Map<string, Identity>();
  for (const fileName of FILE_NAMES) {
    for (const row of readTsvWithoutHeader(path.join(packageDirectory, 'Identifiers', fileName))) {
      const [pubChemId, casNumber, hillFormula, , smiles, , , iupacName, ...names] = row;
      identities.set(casNumber, {
        pubChemId: Number(pubChemId) > 0 ? Number(pubChemId) : null,
        hillFormula,
        smiles,
        iupacName: iupacName.toLowerCase(),
        names: [...new Set(names.map(name => name.trim().toLowerCase()))],
        isIndustrial: fileName === INDUSTRIAL_FILE_NAME,
      });
    }
  }
  return identities;
}
