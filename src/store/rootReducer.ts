import { combineSlices, type Reducer } from '@reduxjs/toolkit';
import { equationSlice } from './equationSlice';
import type { FavoritesState } from './favoritesSlice';
import { isomerChoicesSlice } from './isomerChoicesSlice';
import type { RecentsState } from './recentsSlice';
import type { SettingsState } from './settingsSlice';
import { stoichiometrySlice } from './stoichiometrySlice';
import { storageSlice } from './storageSlice';
import { toastsSlice } from './toastsSlice';

const SESSION_SLICES = [
  equationSlice,
  isomerChoicesSlice,
  stoichiometrySlice,
  storageSlice,
  toastsSlice,
] as const;

/** These are created per store, because each is bound to a Storage. */
export type PersistedReducers = {
  favorites: Reducer<FavoritesState>;
  recents: Reducer<RecentsState>;
  settings: Reducer<SettingsState>;
};

type RootReducer = ReturnType<typeof combineSlices<[PersistedReducers, ...typeof SESSION_SLICES]>>;

export function createRootReducer(persistedReducers: PersistedReducers): RootReducer {
  return combineSlices(persistedReducers, ...SESSION_SLICES);
}
