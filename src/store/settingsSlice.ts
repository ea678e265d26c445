import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { GasPreset } from '../utils/chemistry/stoichiometry/gasConditions';
import type { TemperatureUnit } from '../utils/format/formatTemperature';

export const SIG_FIGS_CHOICES = [3, 4, 5, 6];

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Settings {
  gasConditions: GasPreset;
  sigFigs: number;
  tempUnit: TemperatureUnit;
  theme: ThemePreference;
}

/** Only what the user has chosen, so that a default never overrides a value that is read later. */
export type SettingsState = Partial<Settings>;

const initialState: SettingsState = {};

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
    selectDefaultGasConditions: state => state.gasConditions ?? 'STP',
    selectSigFigs: state => state.sigFigs ?? 4,
    selectTemperatureUnit: state => state.tempUnit ?? 'C',
    selectThemePreference: state => state.theme ?? 'system',
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const {
  selectDefaultGasConditions,
  selectSigFigs,
  selectTemperatureUnit,
  selectThemePreference,
} = settingsSlice.selectors;
