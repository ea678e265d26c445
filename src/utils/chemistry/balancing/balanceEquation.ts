import type { Catalog } from '../../catalog/types';
import { createFailure, type Failure, type Suggestion } from '../equationError';
import { MAX_EQUATION_LENGTH } from '../limits';
import { getSourceRange, normalizeText, type NormalizedText } from '../parsing/normalizeText';
import { NotationError } from '../parsing/NotationError';
import { toFailure } from '../parsing/toFailure';
import { findSuggestions } from '../suggestions/findSuggestions';
import type { BalancedEquation } from '../types';
import { analyzeEquation, type Analysis } from './analyzeEquation';
import { checkTypedCoefficients, type CoefficientCheck } from './checkTypedCoefficients';
import { diagnoseEquation } from './diagnoseEquation';
import type { SolvedEquation } from './solveEquation';

export interface BalanceSuccess {
  ok: true;
  equation: BalancedEquation;
  /** Null when no coefficient was typed. */
  coefficientCheck: CoefficientCheck | null;
}

export type BalanceResult = BalanceSuccess | Failure;

function explainFailure(analysis: Analysis, source: NormalizedText): Failure {
  if (analysis instanceof NotationError) {
    return toFailure(analysis, source);
  }
  const { cause, subjects, term } = diagnoseEquation(analysis);
  return createFailure(cause, term ? getSourceRange(source, term.text) : null, subjects);
}

function addSuggestions({ error }: Failure, suggestions: Suggestion[]): Failure {
  return { ok: false, error: { ...error, suggestions } };
}

function createEquation(
  { terms, basis }: SolvedEquation,
  coefficients: bigint[],
): BalancedEquation {
  const species = terms.map(({ text, formula, namedSubstanceId }, index) => ({
    formula: formula.formula,
    atomCounts: formula.atomCounts,
    charge: formula.charge,
    molarMass: formula.molarMass,
    side: text.side,
    coefficient: Number(coefficients[index]),
    state: text.state,
    stateLabel: text.stateLabel,
    namedSubstanceId,
  }));
  return { species, hasOtherBalances: basis.length > 1 };
}

export function balanceEquation(inputText: string, catalog: Catalog): BalanceResult {
  if (inputText.length > MAX_EQUATION_LENGTH) {
    return createFailure('equation_too_long');
  }
  const source = normalizeText(inputText);
  const analysis = analyzeEquation(source.text, catalog);
  if (analysis instanceof NotationError || !analysis.coefficients) {
    const failure = explainFailure(analysis, source);
    return addSuggestions(failure, findSuggestions(source.text, analysis, catalog));
  }
  const equation = createEquation(analysis, analysis.coefficients);
  if (!equation.species.every(({ coefficient }) => Number.isSafeInteger(coefficient))) {
    return createFailure('number_too_large');
  }
  const coefficientCheck = checkTypedCoefficients(analysis, analysis.coefficients);
  return { ok: true, equation, coefficientCheck };
}
