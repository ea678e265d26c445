import { formatEquation } from '../utils/format/formatEquation';
import { getBalanceResult } from './equationSelectors';
import { equationBalanced, equationRejected } from './equationSlice';
import type { AppThunk } from './types';

/** Puts inputText in the Balance field and, when it balances, makes it the current equation. */
export function submitEquation(inputText: string): AppThunk {
  return dispatch => {
    const result = getBalanceResult(inputText);
    dispatch(
      result.ok
        ? equationBalanced({ inputText, balancedText: formatEquation(result.equation) })
        : equationRejected(inputText),
    );
  };
}
