export const AVOGADRO_CONSTANT = 6.02214076e23;
export const MAX_MASS_G = 1e9;

export const MASS_UNITS = ['g', 'mg', 'kg'] as const;
export const MOLE_UNITS = ['mol', 'mmol'] as const;
export const VOLUME_UNITS = ['mL', 'L', 'µL'] as const;
export const CONCENTRATION_UNITS = ['mol/L', 'mmol/L', 'µmol/L'] as const;

export type MassUnit = (typeof MASS_UNITS)[number];
type MoleUnit = (typeof MOLE_UNITS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type ConcentrationUnit = (typeof CONCENTRATION_UNITS)[number];

/** A unit in which a portion of one substance can be measured. */
export type AmountUnit = MassUnit | MoleUnit | VolumeUnit | 'particles';
export type Unit = AmountUnit | ConcentrationUnit;
export type BaseUnit = 'g' | 'mol' | 'L' | 'mol/L';

/** Every unit is also its own display symbol. */
export interface Quantity<QuantityUnit extends string = Unit> {
  value: number;
  unit: QuantityUnit;
}

const UNIT_DEFINITIONS: Record<Unit, { baseUnit: BaseUnit; factor: number }> = {
  g: { baseUnit: 'g', factor: 1 },
  mg: { baseUnit: 'g', factor: 1e-3 },
  kg: { baseUnit: 'g', factor: 1e3 },
  mol: { baseUnit: 'mol', factor: 1 },
  mmol: { baseUnit: 'mol', factor: 1e-3 },
  particles: { baseUnit: 'mol', factor: 1 / AVOGADRO_CONSTANT },
  L: { baseUnit: 'L', factor: 1 },
  mL: { baseUnit: 'L', factor: 1e-3 },
  µL: { baseUnit: 'L', factor: 1e-6 },
  'mol/L': { baseUnit: 'mol/L', factor: 1 },
  'mmol/L': { baseUnit: 'mol/L', factor: 1e-3 },
  'µmol/L': { baseUnit: 'mol/L', factor: 1e-6 },
};

export function getBaseUnit(unit: Unit): BaseUnit {
  return UNIT_DEFINITIONS[unit].baseUnit;
}

/** Returns the value in g, mol, L or mol/L. A particle count becomes moles. */
export function convertToBaseUnit({ value, unit }: Quantity): number {
  return value * UNIT_DEFINITIONS[unit].factor;
}

export function convertFromBaseUnit<TargetUnit extends Unit>(
  baseValue: number,
  unit: TargetUnit,
): Quantity<TargetUnit> {
  return { value: baseValue / UNIT_DEFINITIONS[unit].factor, unit };
}

export function isMassUnit(unit: string): unit is MassUnit {
  return MASS_UNITS.some(massUnit => massUnit === unit);
}

export function isVolumeUnit(unit: string): unit is VolumeUnit {
  return VOLUME_UNITS.some(volumeUnit => volumeUnit === unit);
}
