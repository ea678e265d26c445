import type { Catalog } from '../../catalog/types';
import { getSum } from '../getSum';
import type { Side } from '../types';
import { isKnownFormula } from './isKnownFormula';
import type { Formula, Term } from './types';

const MAX_READINGS_PER_SIDE = 256;
const MAX_MATCH_COUNT = 256;

interface Option extends Term {
  score: number;
}

/** A known substance outweighs everything; an element like nobelium counts against a reading. */
function scoreFormula(formula: Formula, catalog: Catalog): number {
  const hasUnstableElement = formula.atoms.some(
    ({ type }) => !type.element.hasStandardAtomicWeight,
  );
  return (isKnownFormula(formula, catalog) ? 100 : 0) - (hasUnstableElement ? 1 : 0);
}

function combineOptions(optionsByTerm: Option[][]): Option[][] | null {
  if (optionsByTerm.reduce((count, options) => count * options.length, 1) > MAX_READINGS_PER_SIDE) {
    return null;
  }
  return optionsByTerm.reduce<Option[][]>(
    (readings, options) => readings.flatMap(reading => options.map(option => [...reading, option])),
    [[]],
  );
}

function getElementKey(terms: Term[]): string {
  const symbols = terms.flatMap(({ formula }) => Object.keys(formula.atomCounts));
  return [...new Set(symbols)].sort().join();
}

export function hasSameElements(terms: Term[]): boolean {
  const getSideKey = (side: Side): string =>
    getElementKey(terms.filter(({ text }) => text.side === side));
  return getSideKey('reactant') === getSideKey('product');
}

function keepBestReadings(readings: Option[][]): Term[][] {
  const scores = readings.map(reading => getSum(reading.map(({ score }) => score)));
  const bestScore = Math.max(...scores);
  return readings.filter((_, index) => scores[index] === bestScore);
}

/**
 * Picks one of the alternatives for each term so that both sides have the same elements, and
 * returns the most plausible such readings. When no choice matches, returns the most plausible
 * reading of each term, so that the solver can name the element. Empty beyond the search bounds.
 */
export function chooseReadings(alternativesByTerm: Term[][], catalog: Catalog): Term[][] {
  const optionsByTerm = alternativesByTerm.map(terms =>
    terms.map(term => ({
      ...term,
      score: terms.length > 1 ? scoreFormula(term.formula, catalog) : 0,
    })),
  );
  const [reactantReadings, productReadings] = ['reactant', 'product'].map(side =>
    combineOptions(optionsByTerm.filter(([{ text }]) => text.side === side)),
  );
  if (!reactantReadings || !productReadings) {
    return [];
  }
  const productKeys = productReadings.map(getElementKey);
  const matches: Option[][] = [];
  for (const reactants of reactantReadings) {
    const key = getElementKey(reactants);
    const matchingProducts = productReadings.filter((_, index) => productKeys[index] === key);
    matches.push(...matchingProducts.map(products => [...reactants, ...products]));
    if (matches.length > MAX_MATCH_COUNT) {
      return [];
    }
  }
  return matches.length > 0
    ? keepBestReadings(matches)
    : [optionsByTerm.map(options => keepBestReadings(options.map(option => [option]))[0][0])];
}
