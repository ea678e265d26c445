import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TemperatureUnit } from '../utils/format/formatTemperature';

export interface Settings {
  gasConditions: 'STP' | 'SATP';
  sigFigs: number;
  tempUnit: TemperatureUnit;
  theme: 'system' | 'light' | 'dark';
}

const initialState: Settings = { gasConditions: 'STP', sigFigs: 4, tempUnit: 'C', theme: 'system' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectDefaultGasConditions: state => state.gasConditions,
    selectSigFigs: state => state.sigFigs,
    selectTemperatureUnit: state => state.tempUnit,
    selectThemePreference: state => state.theme,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const {
  selectDefaultGasConditions,
  selectSigFigs,
  selectTemperatureUnit,
  selectThemePreference,
} = settingsSlice.selectors;
