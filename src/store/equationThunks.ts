import { formatEquation } from '../utils/format/formatEquation';
import { getBalanceResult } from './equationSelectors';
import { equationBalanced, equationRejected, selectDraftText } from './equationSlice';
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

export function submitDraft(): AppThunk {
  return (dispatch, getState) => dispatch(submitEquation(selectDraftText(getState())));
}
