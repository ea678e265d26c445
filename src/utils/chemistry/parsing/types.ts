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

export interface FormulaText {
  formulaText: string;
  /** The offset of formulaText in the normalized text. */
  formulaStart: number;
}

/** One term before its formula is read. Offsets refer to the normalized equation. */
export interface TermText
  extends SourceRange, FormulaText, Pick<Species, 'side' | 'state' | 'stateLabel'> {
  typedCoefficient: Count | null;
  /** The coefficient as typed, or "" when absent. */
  coefficientText: string;
}

export interface Term {
  text: TermText;
  formula: Formula;
  namedSubstanceId: string | null;
}
