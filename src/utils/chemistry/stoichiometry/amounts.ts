import type { PhysicalState } from '../../catalog/types';
import { convertToBaseUnit, getBaseUnit, type AmountUnit, type Quantity } from './units';

const ML_PER_L = 1000;

/** What is needed to convert between the moles, mass and volume of one substance. */
export interface Material {
  molarMass: number;
  state: PhysicalState;
  /** Makes the material a solution: its volume is the solution's, and its mass the solute's. */
  concentrationMolPerL?: number;
  /** Of the material as it is measured out: for an aqueous one, the solution's density. */
  densityGPerMl?: number;
  /** By mass; for the volume of a gas, by volume. Unused beside a concentration. */
  purityPercent?: number;
}

export interface Amounts {
  moles: number;
  massG: number;
  volumeL: number | null;
}

type VolumeBasis = 'concentration' | 'molarVolume' | 'density';

/** Returns the property that links the material's volume to its moles, or null if none does. */
export function getVolumeBasis(material: Material): VolumeBasis | null {
  if (material.state === 'gas') {
    return 'molarVolume';
  }
  if (material.concentrationMolPerL !== undefined) {
    return 'concentration';
  }
  // A solution's density says nothing about its solute without the mass percentage.
  const isCompositionKnown = material.state !== 'aqueous' || material.purityPercent !== undefined;
  return material.densityGPerMl !== undefined && isCompositionKnown ? 'density' : null;
}

function getMassFraction(material: Material): number {
  return getVolumeBasis(material) === 'concentration' ? 1 : (material.purityPercent ?? 100) / 100;
}

/** The amounts of material that contain the given moles of the substance. */
export function computeAmounts(
  moles: number,
  material: Material,
  molarVolumeLPerMol: number,
): Amounts {
  const { molarMass, concentrationMolPerL, densityGPerMl } = material;
  const massG = (moles * molarMass) / getMassFraction(material);
  const volumeBasis = getVolumeBasis(material);

  let volumeL: number | null = null;
  if (volumeBasis === 'molarVolume') {
    volumeL = (moles * molarVolumeLPerMol) / getMassFraction(material);
  } else if (volumeBasis === 'concentration' && concentrationMolPerL) {
    volumeL = moles / concentrationMolPerL;
  } else if (volumeBasis === 'density' && densityGPerMl) {
    volumeL = massG / densityGPerMl / ML_PER_L;
  }
  return { moles, massG, volumeL };
}

/** Returns null for a volume of a material that has no volume basis. */
export function convertToMoles(
  quantity: Quantity<AmountUnit>,
  material: Material,
  molarVolumeLPerMol: number,
): number | null {
  const baseValue = convertToBaseUnit(quantity);
  const { massG, volumeL } = computeAmounts(1, material, molarVolumeLPerMol);
  switch (getBaseUnit(quantity.unit)) {
    case 'g':
      return baseValue / massG;
    case 'L':
      return volumeL === null ? null : baseValue / volumeL;
    default:
      return baseValue;
  }
}
