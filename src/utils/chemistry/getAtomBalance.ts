import { CHARGE_LABEL } from './balancing/buildMatrix';
import type { Side, Species } from './types';

type CountedSpecies = Pick<Species, 'atomCounts' | 'charge' | 'coefficient' | 'side'>;

export interface BalanceRow {
  /** An element symbol or CHARGE_LABEL. */
  label: string;
  reactantTotal: number;
  productTotal: number;
}

/** The symbols in order of appearance, then CHARGE_LABEL if any species is charged. */
export function getConservedLabels(species: CountedSpecies[]): string[] {
  const symbols = new Set(species.flatMap(({ atomCounts }) => Object.keys(atomCounts)));
  return species.some(({ charge }) => charge !== 0) ? [...symbols, CHARGE_LABEL] : [...symbols];
}

export function getConservedCount({ atomCounts, charge }: CountedSpecies, label: string): number {
  return label === CHARGE_LABEL ? charge : (atomCounts[label] ?? 0);
}

/** Removes the binary rounding error that decimal counts pick up. */
export function roundCount(count: number): number {
  return Number.isSafeInteger(count) ? count : Number(count.toPrecision(12));
}

export function getAtomBalance(species: CountedSpecies[]): BalanceRow[] {
  const getTotal = (side: Side, label: string): number =>
    roundCount(
      species
        .filter(term => term.side === side)
        .reduce((total, term) => total + term.coefficient * getConservedCount(term, label), 0),
    );
  return getConservedLabels(species).map(label => ({
    label,
    reactantTotal: getTotal('reactant', label),
    productTotal: getTotal('product', label),
  }));
}
