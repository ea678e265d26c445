import { combineSlices } from '@reduxjs/toolkit';
import { equationSlice } from './equationSlice';
import { isomerChoicesSlice } from './isomerChoicesSlice';
import { favoritesSlice } from './favoritesSlice';
import { recentsSlice } from './recentsSlice';
import { settingsSlice } from './settingsSlice';
import { toastsSlice } from './toastsSlice';

export const rootReducer = combineSlices(
  equationSlice,
  favoritesSlice,
  recentsSlice,
  isomerChoicesSlice,
  settingsSlice,
  toastsSlice,
);
