import { formatAtomicMass } from '../format/formatElement';
import { formatReferenceValue } from '../format/formatNumber';
import {
  formatTemperatureValue,
  TEMPERATURE_UNIT_SYMBOLS,
  type TemperatureUnit,
} from '../format/formatTemperature';
import type { Element } from './types';

const CUBIC_CENTIMETERS_PER_LITER = 1000;

export interface ElementProperty {
  name: string;
  getValue: (element: Element) => number | null;
  getUnit: (temperatureUnit: TemperatureUnit) => string;
  /** The number without its unit, or a dash when the value is missing. */
  formatValue: (element: Element, temperatureUnit: TemperatureUnit) => string;
  /** What a reader needs to interpret the values. */
  note?: string;
}

function defineProperty(
  name: string,
  unit: string,
  getValue: ElementProperty['getValue'],
  note?: string,
): ElementProperty {
  return {
    name,
    getValue,
    getUnit: () => unit,
    formatValue: element => formatReferenceValue(getValue(element)),
    note,
  };
}

function getDensityGPerCm3({ densityValue, densityUnit }: Element): number | null {
  // toPrecision removes the binary rounding error of the division.
  return densityValue !== null && densityUnit === 'g/L'
    ? Number((densityValue / CUBIC_CENTIMETERS_PER_LITER).toPrecision(12))
    : densityValue;
}

export const ELEMENT_PROPERTIES = {
  electronegativity: defineProperty(
    'Electronegativity',
    'Pauling',
    element => element.electronegativity,
  ),
  electronAffinity: defineProperty(
    'Electron affinity',
    'kJ/mol',
    element => element.electronAffinity,
    'No value: the anion is unstable, or the source has no reliable figure.',
  ),
  ionizationEnergy: defineProperty(
    'Ionization energy',
    'kJ/mol',
    element => element.ionizationEnergy,
    'The energy to remove the first electron.',
  ),
  atomicRadius: defineProperty(
    'Atomic radius',
    'pm',
    element => element.atomicRadiusPm,
    'The covalent radius in a single bond.',
  ),
  atomicMass: {
    name: 'Atomic mass',
    getValue: element => element.atomicMass,
    getUnit: () => 'g/mol',
    formatValue: formatAtomicMass,
    note: 'Brackets give the mass number of a long-lived isotope.',
  },
  meltingPoint: {
    name: 'Melting point',
    getValue: element => element.meltingPointC,
    getUnit: unit => TEMPERATURE_UNIT_SYMBOLS[unit],
    formatValue: (element, unit) => formatTemperatureValue(element.meltingPointC, unit),
    note: 'At 1 atm, carbon sublimes and helium does not freeze.',
  },
  density: defineProperty(
    'Density',
    'g/cm³',
    getDensityGPerCm3,
    'Gases are ideal, at 25 °C and 1 atm.',
  ),
} satisfies Record<string, ElementProperty>;

export type ElementPropertyId = keyof typeof ELEMENT_PROPERTIES;

/** The elements that have a value for property, highest first. */
export function rankElements(
  elements: Element[],
  property: ElementProperty,
): { element: Element; value: number }[] {
  return elements
    .flatMap(element => {
      const value = property.getValue(element);
      return value === null ? [] : [{ element, value }];
    })
    .sort((first, second) => second.value - first.value);
}
