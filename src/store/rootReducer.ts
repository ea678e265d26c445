import { combineSlices } from '@reduxjs/toolkit';
import { equationSlice } from './equationSlice';
import { isomerChoicesSlice } from './isomerChoicesSlice';
import { settingsSlice } from './settingsSlice';
import { toastsSlice } from './toastsSlice';

export const rootReducer = combineSlices(
  equationSlice,
  isomerChoicesSlice,
  settingsSlice,
  toastsSlice,
);
