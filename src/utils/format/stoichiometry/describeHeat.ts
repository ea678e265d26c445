import type { Solution } from '../../chemistry/stoichiometry/form/solveForm';
import { formatChange, PHASE_LABELS } from '../formatEnthalpy';
import { formatEquation } from '../formatEquation';
import { formatQuantity } from '../formatQuantity';
import { typesetFormula } from '../typesetFormula';

interface HeatDescription {
  /** "Heat released" or "Heat absorbed". */
  name: string;
  /** The magnitude, for the amounts that react. */
  heatText: string;
  /** The signed enthalpy change, for the same amounts. */
  enthalpyText: string;
  molarEnthalpyText: string;
  /** The equation with the phases that the figures hold for. */
  equationText: string;
}

/** Returns null when a species has no formation enthalpy in its state. */
export function describeHeat(solution: Solution, sigFigs: number): HeatDescription | null {
  const { enthalpy, extentMol, rows } = solution;
  if (!enthalpy.ok) {
    return null;
  }
  const enthalpyKj = enthalpy.enthalpyKj * extentMol;
  const species = rows.map((row, index) => ({
    ...row.species,
    stateLabel: PHASE_LABELS[enthalpy.species[index].phase],
  }));
  return {
    name: enthalpyKj < 0 ? 'Heat released' : 'Heat absorbed',
    heatText: formatQuantity({ value: Math.abs(enthalpyKj), unit: 'kJ' }, sigFigs),
    enthalpyText: `${formatChange(enthalpyKj, sigFigs)} kJ`,
    molarEnthalpyText: `${formatChange(enthalpy.enthalpyKj, sigFigs)} kJ/mol`,
    equationText: typesetFormula(formatEquation({ species })),
  };
}

/** Names the species that prevent a heat figure; null when there is a figure. */
export function describeMissingHeat({ enthalpy, rows }: Solution): string | null {
  if (enthalpy.ok) {
    return null;
  }
  const names = enthalpy.missingSpecies.map(({ speciesIndex, reason }) => {
    const name = typesetFormula(rows[speciesIndex].species.formula);
    if (reason === 'no_data_for_phase') {
      return `${name} as a ${rows[speciesIndex].input.state}`;
    }
    return reason === 'aqueous' ? `${name} in solution` : name;
  });
  return `No heat of reaction: the formation enthalpy is not known for ${names.join(', ')}.`;
}
