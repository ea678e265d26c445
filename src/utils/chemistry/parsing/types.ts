import type { Count } from '../count';
import type { AtomType } from '../getSymbolTable';
import type { ParsedFormula, SourceRange, Species } from '../types';

export interface Atom {
  type: AtomType;
  count: Count;
}

export interface Formula extends ParsedFormula {
  /** The exact form of atomCounts, one entry per symbol. */
  atoms: Atom[];
}

/** One term before its formula is read. Offsets refer to the normalized equation. */
export interface TermText extends SourceRange, Pick<Species, 'side' | 'state' | 'stateLabel'> {
  typedCoefficient: Count | null;
  /** The coefficient as typed, or "" when absent. */
  coefficientText: string;
  formulaText: string;
  formulaStart: number;
}

export interface Term {
  text: TermText;
  formula: Formula;
  namedSubstanceId: string | null;
}
