import { formatEquation } from '../utils/format/formatEquation';
import { getBalanceResult } from './equationSelectors';
import type { EquationTexts } from './equationSlice';
import { submitEquation } from './equationThunks';
import type { AppThunk } from './types';

/**
 * Makes a favorite or a recent equation the current one. A later release may read inputText
 * differently, as when a substance name changes its formula; balancedText then takes its place.
 */
export function openSavedEquation({ inputText, balancedText }: EquationTexts): AppThunk {
  return dispatch => {
    const result = getBalanceResult(inputText);
    const isUnchanged = result.ok && formatEquation(result.equation) === balancedText;
    dispatch(submitEquation(isUnchanged ? inputText : balancedText));
  };
}
