import { getHillFormula } from '../chemistry/getHillFormula';
import type { ParsedFormula } from '../chemistry/types';
import { findItemsByKey, findPartitionIndex } from './binarySearch';
import { getNameKey } from './nameKeys';
import { readLine } from './search/scanColumn';
import type { Catalog, Substance } from './types';

const TRAILING_CHARGE = /\w[ ^]?[+-]\)?$/;

export function findSubstanceById(id: string, catalog: Catalog): Substance | null {
  return catalog.substances.find(substance => substance.id === id) ?? null;
}

/**
 * Matches a whole name or synonym, ignoring case, spelling variants and punctuation. Matches by
 * name precede those by synonym. A name with a charge, such as "sodium+", denotes no substance.
 */
export function findSubstancesByName(name: string, catalog: Catalog): Substance[] {
  if (TRAILING_CHARGE.test(name)) {
    return [];
  }
  const { names, sortedNameOffsets } = catalog.substanceIndex;
  const getLineKey = (offset: number): string => readLine(names.text, offset).split(' ').join('');
  return findItemsByKey(sortedNameOffsets, getLineKey, getNameKey(name)).map(
    offset => catalog.substances[findPartitionIndex(names.offsets, start => start <= offset) - 1],
  );
}

export function findSubstanceByName(name: string, catalog: Catalog): Substance | null {
  return findSubstancesByName(name, catalog)[0] ?? null;
}

/** The substances with the same atoms in any order, most common first. An ion has none. */
export function findSubstancesByFormula(
  { atomCounts, charge }: Pick<ParsedFormula, 'atomCounts' | 'charge'>,
  catalog: Catalog,
): Substance[] {
  if (charge !== 0) {
    return [];
  }
  const { hillFormulas, ranksByHillFormula } = catalog.substanceIndex;
  return findItemsByKey(
    ranksByHillFormula,
    rank => hillFormulas[rank],
    getHillFormula(atomCounts),
  ).map(rank => catalog.substances[rank]);
}

/** The element's own forms and its compounds, most common first. */
export function findSubstancesWithElement(symbol: string, catalog: Catalog): Substance[] {
  const pattern = new RegExp(`${symbol === 'H' ? '[HDT]' : symbol}(?![a-z])`);
  return catalog.substances.filter(({ formula }) => {
    // The pattern is slow on Hermes, and is needed only when the first occurrence may mislead.
    const index = formula.indexOf(symbol);
    if (index === -1) {
      return symbol === 'H' && pattern.test(formula);
    }
    return formula.charAt(index + symbol.length) < 'a' || pattern.test(formula);
  });
}
