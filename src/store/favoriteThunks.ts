import { selectCurrentEquation } from './equationSelectors';
import { selectCurrentEquationTexts } from './equationSlice';
import { createFavorite, type Favorite } from './favorite';
import {
  favoriteDeleted,
  favoriteRenamed,
  favoriteRestored,
  favoriteSaved,
  selectIsFavorite,
} from './favoritesSlice';
import { toastShown } from './toastsSlice';
import type { AppThunk } from './types';

export function saveCurrentEquation(): AppThunk {
  return (dispatch, getState, { createId, getCurrentTime }) => {
    const texts = selectCurrentEquationTexts(getState());
    const equation = selectCurrentEquation(getState());
    if (!texts || !equation) {
      return;
    }
    const isDuplicate = selectIsFavorite(getState(), texts.balancedText);
    dispatch(toastShown({ message: isDuplicate ? 'Already in Favorites' : 'Saved to Favorites' }));
    dispatch(favoriteSaved(createFavorite(createId(), texts, equation, getCurrentTime())));
  };
}

export function renameFavorite(id: string, label: string): AppThunk {
  return (dispatch, _getState, { getCurrentTime }) => {
    dispatch(favoriteRenamed({ id, label, updatedAt: getCurrentTime().toISOString() }));
  };
}

export function deleteFavorite({ id, label }: Favorite): AppThunk {
  return dispatch => {
    dispatch(favoriteDeleted(id));
    dispatch(
      toastShown({
        message: `Deleted “${label}”`,
        button: { label: 'Undo', action: favoriteRestored(id) },
      }),
    );
  };
}
