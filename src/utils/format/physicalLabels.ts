import type { DensityUnit, PhysicalState } from '../catalog/types';

export const STATE_LABELS: Record<PhysicalState, string> = {
  solid: 'Solid',
  liquid: 'Liquid',
  gas: 'Gas',
  aqueous: 'Aqueous',
  unknown: 'Unknown',
};

export const DENSITY_UNIT_SYMBOLS: Record<DensityUnit, string> = { 'g/cm3': 'g/cm³', 'g/L': 'g/L' };
