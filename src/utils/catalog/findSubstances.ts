import { getHillFormula } from '../chemistry/getHillFormula';
import type { ParsedFormula } from '../chemistry/types';
import { getLookupIndex } from './getLookupIndex';
import { getNameKey } from './nameKeys';
import type { Catalog, Substance } from './types';

export function findSubstanceById(id: string, catalog: Catalog): Substance | null {
  return getLookupIndex(catalog).byId.get(id) ?? null;
}

/** Matches a whole name or synonym, ignoring case, spelling variants and punctuation. */
export function findSubstanceByName(name: string, catalog: Catalog): Substance | null {
  return getLookupIndex(catalog).byNameKey.get(getNameKey(name)) ?? null;
}

/** The substances with the same atoms in any order, most common first. An ion has none. */
export function findSubstancesByFormula(
  { atomCounts, charge }: Pick<ParsedFormula, 'atomCounts' | 'charge'>,
  catalog: Catalog,
): Substance[] {
  return charge === 0
    ? (getLookupIndex(catalog).byHillFormula.get(getHillFormula(atomCounts)) ?? [])
    : [];
}

/** The element's own forms and its compounds, most common first. */
export function findSubstancesWithElement(symbol: string, catalog: Catalog): Substance[] {
  const symbolPattern = new RegExp(`${symbol}(?![a-z])`);
  return catalog.substances.filter(
    ({ formula }) => formula.includes(symbol) && symbolPattern.test(formula),
  );
}
