import {
  convertToKelvin,
  createGasConditions,
  type GasConditions,
  type GasTemperatureUnit,
  type PressureUnit,
} from '../gasConditions';
import { parsePositiveNumber, parseSignedNumber, type NumberError } from '../parseNumber';
import type { FieldEntry } from './rowEntry';

export interface CustomConditionsEntry {
  temperature: FieldEntry<GasTemperatureUnit>;
  pressure: FieldEntry<PressureUnit>;
}

export type TemperatureError = NumberError | { kind: 'below_absolute_zero' };

export type ConditionsResult =
  | { ok: true; conditions: GasConditions }
  | { ok: false; temperatureError: TemperatureError | null; pressureError: NumberError | null };

export function readCustomConditions(entry: CustomConditionsEntry): ConditionsResult {
  const temperatureResult = parseSignedNumber(entry.temperature.text, entry.temperature.unit);
  const pressureResult = parsePositiveNumber(entry.pressure.text, entry.pressure.unit);
  const pressureError = pressureResult.ok ? null : pressureResult.error;
  if (!temperatureResult.ok) {
    return { ok: false, temperatureError: temperatureResult.error, pressureError };
  }
  const temperature = { value: temperatureResult.value, unit: entry.temperature.unit };
  if (convertToKelvin(temperature) <= 0) {
    return { ok: false, temperatureError: { kind: 'below_absolute_zero' }, pressureError };
  }
  if (!pressureResult.ok) {
    return { ok: false, temperatureError: null, pressureError };
  }
  const pressure = { value: pressureResult.value, unit: entry.pressure.unit };
  return { ok: true, conditions: createGasConditions(temperature, pressure) };
}
