import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { mergeDuplicates, type Favorite } from './favorite';

export interface FavoritesState {
  /** Oldest first. A deleted entry keeps its index until the app exits, for the undo. */
  entries: Favorite[];
  deletedIds: Record<string, true>;
}

const initialState: FavoritesState = { entries: [], deletedIds: {} };

/** Searches the original state, because Immer creates a proxy for each draft entry it reads. */
function findIndexById(draft: FavoritesState, id: string): number {
  return original(draft)!.entries.findIndex(entry => entry.id === id);
}

function findSavedIndex({ entries, deletedIds }: FavoritesState, balancedText: string): number {
  return entries.findIndex(entry => entry.balancedText === balancedText && !deletedIds[entry.id]);
}

export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState,
  reducers: {
    favoriteSaved: (state, { payload: favorite }: PayloadAction<Favorite>) => {
      const index = findSavedIndex(original(state)!, favorite.balancedText);
      if (index === -1) {
        state.entries.push(favorite);
      } else {
        state.entries[index] = mergeDuplicates(state.entries[index], favorite);
      }
    },
    favoriteRenamed: (
      state,
      { payload }: PayloadAction<Pick<Favorite, 'id' | 'label' | 'updatedAt'>>,
    ) => {
      const index = findIndexById(state, payload.id);
      if (index !== -1) {
        Object.assign(state.entries[index], payload);
      }
    },
    favoriteDeleted: (state, { payload: id }: PayloadAction<string>) => {
      state.deletedIds[id] = true;
    },
    favoriteRestored: (state, { payload: id }: PayloadAction<string>) => {
      const index = findIndexById(state, id);
      if (index === -1 || !state.deletedIds[id]) {
        return;
      }
      const duplicateIndex = findSavedIndex(original(state)!, state.entries[index].balancedText);
      delete state.deletedIds[id];
      if (duplicateIndex !== -1) {
        const olderIndex = Math.min(index, duplicateIndex);
        const [newer] = state.entries.splice(Math.max(index, duplicateIndex), 1);
        state.entries[olderIndex] = mergeDuplicates(state.entries[olderIndex], newer);
      }
    },
  },
  selectors: {
    /** Newest first. */
    selectFavorites: createSelector(
      (state: FavoritesState) => state,
      state => getSavedEntries(state).reverse(),
    ),
    selectIsFavorite: createSelector(
      (state: FavoritesState) => state,
      (_state: FavoritesState, balancedText: string) => balancedText,
      (state, balancedText) => findSavedIndex(state, balancedText) !== -1,
    ),
  },
});

/** Oldest first, without the deleted entries. */
function getSavedEntries({ entries, deletedIds }: FavoritesState): Favorite[] {
  return entries.filter(entry => !deletedIds[entry.id]);
}

export const { favoriteSaved, favoriteRenamed, favoriteDeleted, favoriteRestored } =
  favoritesSlice.actions;
export const { selectFavorites, selectIsFavorite } = favoritesSlice.selectors;
