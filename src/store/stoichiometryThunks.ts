import type { FormError } from '../utils/chemistry/stoichiometry/form/solveForm';
import { selectFormError } from './stoichiometrySelectors';
import { calculationRequested, entriesCleared, entriesRestored } from './stoichiometrySlice';
import { toastShown } from './toastsSlice';
import type { AppThunk } from './types';

/** Returns what prevents a result, or null. */
export function calculateAmounts(): AppThunk<FormError | null> {
  return (dispatch, getState) => {
    dispatch(calculationRequested());
    return selectFormError(getState());
  };
}

export function clearEntries(): AppThunk {
  return (dispatch, getState) => {
    const { rows, expectedYield, balancedText } = getState().stoichiometry;
    const action = entriesRestored({ rows, expectedYield, balancedText });
    dispatch(entriesCleared());
    dispatch(toastShown({ message: 'Amounts cleared', button: { label: 'Undo', action } }));
  };
}
