import type { Catalog } from '../../catalog/types';
import { createFailure, type Failure } from '../equationError';
import { MAX_EQUATION_LENGTH } from '../limits';
import { normalizeText } from '../parsing/normalizeText';
import { catchNotationError, NotationError } from '../parsing/NotationError';
import { parseEquation } from '../parsing/parseEquation';
import { toFailure } from '../parsing/toFailure';
import type { BalancedEquation } from '../types';
import { solveEquation } from './solveEquation';

export type BalanceResult = { ok: true; equation: BalancedEquation } | Failure;

export function balanceEquation(inputText: string, catalog: Catalog): BalanceResult {
  if (inputText.length > MAX_EQUATION_LENGTH) {
    return createFailure('equation_too_long');
  }
  const source = normalizeText(inputText);
  const terms = catchNotationError(() => parseEquation(source.text, catalog));
  if (terms instanceof NotationError) {
    return toFailure(terms, source);
  }
  const { basis, coefficients } = solveEquation(terms);
  if (!coefficients) {
    const cause = basis.length > 1 ? 'independent_reactions' : 'zero_coefficient';
    return createFailure(basis.length === 0 ? 'no_solution' : cause);
  }
  if (coefficients.some(coefficient => coefficient > Number.MAX_SAFE_INTEGER)) {
    return createFailure('number_too_large');
  }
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
  return { ok: true, equation: { species, hasOtherBalances: basis.length > 1 } };
}
