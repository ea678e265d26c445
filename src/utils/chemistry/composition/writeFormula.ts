import type { AtomType } from '../getSymbolTable';
import type { AtomCounts } from '../types';

/** IUPAC's sequence for formulas, which gives NH3, H2S, Cl2O and OF2. Metals precede them all. */
const NONMETAL_SEQUENCE = 'Xe Kr B Si C Sb As P N H D T Te Se S At I Br Cl O F'.split(' ');
const OXOACID_SEQUENCE = ['H', ...NONMETAL_SEQUENCE.filter(symbol => symbol !== 'H')];

function sortNonmetals(nonmetals: string[], atomCounts: AtomCounts, hasMetal: boolean): string[] {
  const { C: carbonCount = 0, H: hydrogenCount = 0, O: oxygenCount = 0 } = atomCounts;
  // One carbon beside a metal is a hydrogen carbonate more often than an organic salt.
  if (hydrogenCount > 0 && carbonCount > (hasMetal ? 1 : 0)) {
    return [...new Set(['C', 'H', ...[...nonmetals].sort()])];
  }
  if (hydrogenCount === 0 || oxygenCount === 0) {
    return NONMETAL_SEQUENCE.filter(symbol => nonmetals.includes(symbol));
  }
  const isHydroxide = hasMetal && nonmetals.length === 2;
  return isHydroxide ? ['O', 'H'] : OXOACID_SEQUENCE.filter(symbol => nonmetals.includes(symbol));
}

/** Writes the symbols in the order that a textbook would, whatever order they were entered in. */
export function writeFormula(atomCounts: AtomCounts, atomTypes: AtomType[]): string {
  const nonmetals = Object.keys(atomCounts).filter(symbol => NONMETAL_SEQUENCE.includes(symbol));
  const metals = atomTypes
    .filter(({ symbol }) => !nonmetals.includes(symbol))
    .sort(
      (left, right) =>
        (left.element.electronegativity ?? 0) - (right.element.electronegativity ?? 0),
    )
    .map(({ symbol }) => symbol);
  return [...metals, ...sortNonmetals(nonmetals, atomCounts, metals.length > 0)]
    .map(symbol => (atomCounts[symbol] === 1 ? symbol : `${symbol}${atomCounts[symbol]}`))
    .join('');
}
