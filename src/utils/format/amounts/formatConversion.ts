import { computeAmounts, type Material } from '../../chemistry/stoichiometry/amounts';
import type { GasConditions } from '../../chemistry/stoichiometry/gasConditions';
import {
  AVOGADRO_CONSTANT,
  convertFromBaseUnit,
  convertToBaseUnit,
  getBaseUnit,
  type AmountUnit,
  type Quantity,
} from '../../chemistry/stoichiometry/units';
import { formatSignificant, MISSING_VALUE } from '../formatNumber';
import { formatQuantity, formatTypedQuantity, formatTypedValue } from '../formatQuantity';
import type { WorkedStep } from '../workedStep';
import { createStep, formatScaled, type ToolAnswer } from './toolAnswer';

interface Conversion {
  given: Quantity<AmountUnit>;
  moles: number;
  material: Material;
  gasConditions: GasConditions;
}

export function formatConversion(conversion: Conversion, sigFigs: number): ToolAnswer {
  const { given, moles, material, gasConditions } = conversion;
  const { massG, volumeL } = computeAmounts(moles, material, gasConditions.molarVolumeLPerMol);
  const isGas = material.state === 'gas';
  const givenKind = given.unit === 'particles' ? 'particles' : getBaseUnit(given.unit);
  const givenText = formatTypedValue(convertToBaseUnit(given), getBaseUnit(given.unit));

  const molesText = formatQuantity({ value: moles, unit: 'mol' }, sigFigs);
  const massText = formatQuantity({ value: massG, unit: 'g' }, sigFigs);
  const particlesText = formatSignificant(moles * AVOGADRO_CONSTANT, sigFigs);
  const volumeText = volumeL === null ? MISSING_VALUE : formatScaled(volumeL, 'L', sigFigs);
  const molarMassText = formatQuantity({ value: material.molarMass, unit: 'g/mol' }, sigFigs);
  const avogadroText = `(${formatQuantity({ value: AVOGADRO_CONSTANT, unit: 'per mol' }, sigFigs)})`;
  const molarVolumeText = `${gasConditions.molarVolumeLPerMol} L/mol`;
  const densityText = formatTypedQuantity({ value: material.densityGPerMl ?? 0, unit: 'g/mL' });

  function getMolesWorking(): string {
    if (givenKind === 'particles') {
      return `n = N ÷ Avogadro’s number = ${formatTypedQuantity({ ...given, unit: '' })} ÷ ${avogadroText}`;
    }
    if (givenKind === 'g') {
      return `n = m ÷ M = ${givenText} ÷ ${molarMassText}`;
    }
    const volumeMl = convertFromBaseUnit(convertToBaseUnit(given), 'mL').value;
    return isGas
      ? `n = V ÷ Vm = ${givenText} ÷ ${molarVolumeText}`
      : `n = V × ρ ÷ M = ${formatTypedValue(volumeMl, 'mL')} × ${densityText} ÷ ${molarMassText}`;
  }

  const volumeWorking = isGas
    ? `V = n × Vm = ${molesText} × ${molarVolumeText}`
    : `V = m ÷ ρ = ${massText} ÷ ${densityText}`;
  const stepsByKind: Record<string, WorkedStep | null> = {
    mol: createStep('Convert to moles', getMolesWorking(), molesText),
    g: createStep('Find the mass', `m = n × M = ${molesText} × ${molarMassText}`, massText),
    particles: createStep(
      'Count the particles',
      `N = n × Avogadro’s number = ${molesText} × ${avogadroText}`,
      particlesText,
    ),
    L: volumeL === null ? null : createStep('Find the volume', volumeWorking, volumeText),
  };
  const densityNote =
    volumeL === null
      ? 'Enter a density to see the volume'
      : `Volume from a density of ${densityText}`;

  return {
    results: [
      { name: 'Mass', value: formatScaled(massG, 'g', sigFigs) },
      { name: 'Moles', value: formatScaled(moles, 'mol', sigFigs) },
      { name: 'Particles', value: particlesText },
      { name: 'Volume', value: volumeText },
    ],
    note: isGas ? `Volume as an ideal gas at ${gasConditions.preset}` : densityNote,
    steps: Object.entries(stepsByKind).flatMap(([kind, step]) =>
      step && kind !== givenKind ? step : [],
    ),
  };
}
