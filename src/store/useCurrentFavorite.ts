import { useCallback } from 'react';
import { selectCurrentEquationTexts } from './equationSlice';
import { selectIsFavorite } from './favoritesSlice';
import { saveCurrentEquation } from './favoriteThunks';
import { useAppDispatch, useAppSelector } from './hooks';

/** The state and the action of the star for the current equation. */
export function useCurrentFavorite(): { isSaved: boolean; saveFavorite: () => void } {
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector(state => {
    const texts = selectCurrentEquationTexts(state);
    return texts !== null && selectIsFavorite(state, texts.balancedText);
  });
  const saveFavorite = useCallback(() => dispatch(saveCurrentEquation()), [dispatch]);
  return { isSaved, saveFavorite };
}
