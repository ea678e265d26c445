import type { AtomType } from '../getSymbolTable';

export type CompositionUnit = '%' | 'g' | 'mg';

export interface Measurement {
  value: number;
  /** The place value of the last typed digit: 0.1 for "40.0", 1 for "40". */
  resolution: number;
}

/** The mass, or the mass percentage, of one element. */
export interface Component extends Measurement {
  atomType: AtomType;
}

export interface FormulaCandidate {
  /** The empirical formula: coprime atom counts, in the order of the components. */
  counts: number[];
  /** Empirical units per molecule. Null without a molar mass, or when no multiple matches it. */
  multiplier: number | null;
  probability: number;
}
