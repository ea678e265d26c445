import { ZERO_CELSIUS_K } from '../chemistry/stoichiometry/gasConditions';
import { formatReferenceValue, MISSING_VALUE } from './formatNumber';

export type TemperatureUnit = 'C' | 'K' | 'F';

export const TEMPERATURE_UNIT_SYMBOLS: Record<TemperatureUnit, string> = {
  C: '°C',
  K: 'K',
  F: '°F',
};

const CONVERTERS_FROM_CELSIUS: Record<TemperatureUnit, (celsius: number) => number> = {
  C: celsius => celsius,
  K: celsius => celsius + ZERO_CELSIUS_K,
  F: celsius => celsius * 1.8 + 32,
};

/** The number alone, with at most two decimals. */
export function formatTemperatureValue(celsius: number | null, unit: TemperatureUnit): string {
  if (celsius === null) {
    return MISSING_VALUE;
  }
  return formatReferenceValue(Number(CONVERTERS_FROM_CELSIUS[unit](celsius).toFixed(2)));
}

export function formatTemperature(celsius: number | null, unit: TemperatureUnit): string {
  if (celsius === null) {
    return MISSING_VALUE;
  }
  return `${formatTemperatureValue(celsius, unit)} ${TEMPERATURE_UNIT_SYMBOLS[unit]}`;
}
