import { ZERO_CELSIUS_K } from '../../src/utils/chemistry/stoichiometry/gasConditions';

/** RT/p at 25 °C and 1 atm. */
export const IDEAL_GAS_MOLAR_VOLUME_L_PER_MOL = 24.4654;
/** Every gas is lighter than this, and every liquid and solid is heavier. */
export const MAX_GAS_DENSITY_G_PER_CM3 = 0.03;

export function roundToDecimals(value: number, decimalCount: number): number {
  // Adding 0 turns -0 into 0.
  return Number(value.toFixed(decimalCount)) + 0;
}

export function roundToSignificantFigures(value: number, figureCount: number): number {
  return Number(value.toPrecision(figureCount));
}

export function convertKelvinToCelsius(temperatureK: number | null): number | null {
  return temperatureK === null ? null : roundToDecimals(temperatureK - ZERO_CELSIUS_K, 2);
}

/** In g/L at 25 °C and 1 atm. */
export function computeIdealGasDensity(molarMass: number): number {
  return roundToSignificantFigures(molarMass / IDEAL_GAS_MOLAR_VOLUME_L_PER_MOL, 4);
}
