import type { Solution } from '../../chemistry/solutions/completeSolution';
import { computeAmounts, type Material } from '../../chemistry/stoichiometry/amounts';
import { convertFromBaseUnit, type Unit } from '../../chemistry/stoichiometry/units';
import { formatQuantity, formatTypedValue } from '../formatQuantity';
import type { WorkedStep } from '../workedStep';
import { createStep, formatScaled, type ToolAnswer } from './toolAnswer';

interface Preparation {
  solution: Solution;
  /** The quantity that was left empty, and the unit chosen for it. */
  unknown: { name: keyof Solution; unit: Unit };
  material: Material;
}

export const SOLUTION_LABELS: Record<keyof Solution, string> = {
  concentration: 'Concentration',
  volume: 'Volume of solution',
  mass: 'Mass of solute',
};

function listSteps({ solution, unknown, material }: Preparation, sigFigs: number): WorkedStep[] {
  const format = (value: number, unit: string): string => formatQuantity({ value, unit }, sigFigs);
  const { mass, volume, concentration } = solution;
  const molesText = format(concentration * volume, 'mol');
  const molarMassText = format(material.molarMass, 'g/mol');
  const volumeText = formatTypedValue(volume, 'L');
  const concentrationText = formatTypedValue(concentration, 'mol/L');

  if (unknown.name === 'mass') {
    return [
      createStep(
        'Find the moles of solute',
        `n = c × V = ${concentrationText} × ${volumeText}`,
        molesText,
      ),
      createStep(
        'Convert to mass',
        `m = n × M = ${molesText} × ${molarMassText}`,
        format(mass, 'g'),
      ),
    ];
  }
  return [
    createStep(
      'Find the moles of solute',
      `n = m ÷ M = ${formatTypedValue(mass, 'g')} ÷ ${molarMassText}`,
      molesText,
    ),
    unknown.name === 'volume'
      ? createStep(
          'Divide by the concentration',
          `V = n ÷ c = ${molesText} ÷ ${concentrationText}`,
          format(volume, 'L'),
        )
      : createStep(
          'Divide by the volume',
          `c = n ÷ V = ${molesText} ÷ ${volumeText}`,
          format(concentration, 'mol/L'),
        ),
  ];
}

/** The volume of the undissolved solute in L; null for a gas or without a density. */
export function getSoluteVolume(
  { concentration, volume }: Solution,
  material: Material,
): number | null {
  return material.state === 'gas'
    ? null
    : computeAmounts(concentration * volume, material, 0).volumeL;
}

export function formatSolution(preparation: Preparation, sigFigs: number): ToolAnswer {
  const { solution, unknown, material } = preparation;
  const verb = material.state === 'gas' ? 'Dissolve' : 'Weigh';
  const liquidVolume = material.state === 'liquid' ? getSoluteVolume(solution, material) : null;
  const liquidNote =
    liquidVolume === null
      ? ''
      : `That is ${formatScaled(liquidVolume, 'L', sigFigs)} of the pure liquid. `;
  const value = formatQuantity(convertFromBaseUnit(solution[unknown.name], unknown.unit), sigFigs);

  return {
    results: [{ name: SOLUTION_LABELS[unknown.name], value }],
    instruction: `${verb} ${formatScaled(solution.mass, 'g', sigFigs)} and make up to ${formatScaled(solution.volume, 'L', sigFigs)}`,
    note: `${liquidNote}Add it to part of the solvent, mix, then fill to the mark.`,
    steps: listSteps(preparation, sigFigs),
  };
}
