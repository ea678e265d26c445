import type { PhysicalState } from '../catalog/types';

export type Side = 'reactant' | 'product';

/** Zero-based UTF-16 offsets into the text as typed; end is exclusive. */
export interface SourceRange {
  start: number;
  end: number;
}

/** Atoms per formula unit, by symbol, in order of appearance. D and T are symbols of their own. */
export type AtomCounts = Record<string, number>;

export interface ParsedFormula {
  /** Plain form without coefficient or state: "CuSO4·5H2O", "SO4^2-", "Na^+", "e^-". */
  formula: string;
  atomCounts: AtomCounts;
  charge: number;
  /** In g/mol. Zero for the electron. */
  molarMass: number;
}

export interface Species extends ParsedFormula {
  side: Side;
  coefficient: number;
  /** The state that stateLabel denotes, or null when none was typed. */
  state: Exclude<PhysicalState, 'unknown'> | null;
  /** The typed label in normal form: "(aq)", "(s, graphite)", "↑", or "" when absent. */
  stateLabel: string;
  /** The catalog substance that was typed by name, or null when a formula was typed. */
  namedSubstanceId: string | null;
}

export interface BalancedEquation {
  /** Reactants first, each side in typed order. */
  species: Species[];
  /** True when the typed coefficients were accepted as one of several independent balances. */
  hasOtherBalances: boolean;
}

export type EquationErrorKind =
  | 'unknown_element'
  | 'unmatched_parenthesis'
  | 'missing_arrow'
  | 'syntax'
  | 'limit_exceeded'
  | 'ambiguous'
  | 'zero_for_oxygen'
  | 'unbalanceable'
  | 'multiple_solutions'
  | 'non_participating_species';
