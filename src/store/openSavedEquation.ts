import { toLiteralFormula } from '../utils/chemistry/parsing/literalFormula';
import { formatEquation } from '../utils/format/formatEquation';
import { splitBalancedText } from '../utils/format/splitBalancedText';
import { getBalanceResult } from './equationSelectors';
import type { EquationTexts } from './equationSlice';
import { submitEquation } from './equationThunks';
import type { AppThunk } from './types';

function isReadAs(text: string, balancedText: string): boolean {
  const result = getBalanceResult(text);
  return result.ok && formatEquation(result.equation) === balancedText;
}

function toLiteralText(balancedText: string): string {
  const species = splitBalancedText(balancedText).map(term => ({
    ...term,
    formula: toLiteralFormula(term.formula),
  }));
  return formatEquation({ species });
}

/**
 * Makes a favorite or a recent equation the current one. A later release may read inputText
 * differently, as when a substance name changes its formula; balancedText then takes its place.
 * If even that is read differently, its formulas are marked as literal.
 */
export function openSavedEquation({ inputText, balancedText }: EquationTexts): AppThunk {
  return dispatch => {
    const text = [inputText, balancedText].find(candidate => isReadAs(candidate, balancedText));
    dispatch(submitEquation(text ?? toLiteralText(balancedText)));
  };
}
