import { SIG_FIGS_CHOICES, type ThemePreference } from '../../store/settingsSlice';
import { GAS_PRESETS, type GasPreset } from '../../utils/chemistry/stoichiometry/gasConditions';
import {
  TEMPERATURE_UNIT_SYMBOLS,
  type TemperatureUnit,
} from '../../utils/format/formatTemperature';
import type { SelectOption } from '../components/SelectField';

export function describeGasPreset(preset: GasPreset): string {
  const { temperature, pressure, molarVolumeLPerMol } = GAS_PRESETS[preset];
  const conditions = `${temperature.value} ${temperature.unit}, ${pressure.value} ${pressure.unit}`;
  return `${conditions} · ${molarVolumeLPerMol}\u00A0L/mol`;
}

export const GAS_OPTIONS: SelectOption<GasPreset>[] = (['STP', 'SATP'] as const).map(preset => ({
  value: preset,
  label: preset,
  description: describeGasPreset(preset),
}));

export const SIG_FIGS_OPTIONS = SIG_FIGS_CHOICES.map(value => ({ value, label: String(value) }));

export const TEMPERATURE_OPTIONS: SelectOption<TemperatureUnit>[] = [
  { value: 'C', label: TEMPERATURE_UNIT_SYMBOLS.C, description: 'Degrees Celsius' },
  { value: 'K', label: TEMPERATURE_UNIT_SYMBOLS.K, description: 'Kelvin' },
  { value: 'F', label: TEMPERATURE_UNIT_SYMBOLS.F, description: 'Degrees Fahrenheit' },
];

export const THEME_OPTIONS: SelectOption<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];
