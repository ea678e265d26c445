import { combineSlices } from '@reduxjs/toolkit';
import { equationSlice } from './equationSlice';
import { settingsSlice } from './settingsSlice';
import { toastsSlice } from './toastsSlice';

export const rootReducer = combineSlices(equationSlice, settingsSlice, toastsSlice);
