import type { GasConditions } from '../chemistry/stoichiometry/gasConditions';
import {
  convertFromBaseUnit,
  type BaseUnit,
  type Quantity,
  type Unit,
} from '../chemistry/stoichiometry/units';
import { formatReferenceValue, formatSignificant, formatSuperscript } from './formatNumber';

/** The range of base values, from minimum to below maximum, that reads best in each other unit. */
const DISPLAY_RANGES: Record<BaseUnit, { unit: Unit; minimum: number; maximum: number }[]> = {
  g: [
    { unit: 'mg', minimum: 1e-5, maximum: 0.01 },
    { unit: 'kg', minimum: 1e4, maximum: Infinity },
  ],
  mol: [{ unit: 'mmol', minimum: 1e-5, maximum: 0.01 }],
  L: [
    { unit: 'µL', minimum: 1e-8, maximum: 1e-4 },
    { unit: 'mL', minimum: 1e-4, maximum: 1 },
  ],
  'mol/L': [],
};

/** Expresses a value in the unit that reads best: 0.03585 L becomes 35.85 mL. */
export function scaleForDisplay(baseValue: number, baseUnit: BaseUnit): Quantity {
  const range = DISPLAY_RANGES[baseUnit].find(
    ({ minimum, maximum }) => baseValue >= minimum && baseValue < maximum,
  );
  return convertFromBaseUnit(baseValue, range?.unit ?? baseUnit);
}

function appendUnit(numberText: string, unit: string): string {
  return unit === '%' || unit === '' ? numberText + unit : `${numberText} ${unit}`;
}

/** Formats a computed quantity: "31.74 g", "77.26%". */
export function formatQuantity({ value, unit }: Quantity<string>, sigFigs: number): string {
  return appendUnit(formatSignificant(value, sigFigs), unit);
}

/** Formats a quantity that the user entered, without rounding or padding: "4 g", "1 × 10⁹ g". */
export function formatTypedQuantity({ value: exactValue, unit }: Quantity<string>): string {
  // A unit conversion leaves a binary residue in the last digits.
  const value = Number(exactValue.toPrecision(12));
  const [mantissa, exponentText] = value.toExponential().split('e');
  const exponent = Number(exponentText);
  const numberText =
    exponent < -4 || exponent > 5
      ? `${formatReferenceValue(Number(mantissa))} × 10${formatSuperscript(exponent)}`
      : formatReferenceValue(value);
  return appendUnit(numberText, unit);
}

export function formatTypedValue(value: number | undefined, unit: string): string {
  return formatTypedQuantity({ value: value ?? NaN, unit });
}

/** "STP · 0 °C, 1 atm", or "343 °C, 1.21 atm" for custom conditions. */
export function formatGasConditions({ preset, temperature, pressure }: GasConditions): string {
  const text = `${formatTypedQuantity(temperature)}, ${formatTypedQuantity(pressure)}`;
  return preset ? `${preset} · ${text}` : text;
}
