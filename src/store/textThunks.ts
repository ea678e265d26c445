import { toastShown } from './toastsSlice';
import type { AppThunk } from './types';

export function copyText(text: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    try {
      await services.clipboard.copyText(text);
      dispatch(toastShown({ message: 'Copied' }));
    } catch {
      dispatch(toastShown({ message: 'Could not copy', isError: true }));
    }
  };
}

export function shareText(text: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    try {
      await services.share.shareText(text);
    } catch {
      dispatch(toastShown({ message: 'Could not share', isError: true }));
    }
  };
}
