import type { Phase, PhysicalState, Substance } from '../../catalog/types';
import type { Species } from '../types';

export interface ThermochemicalSpecies extends Pick<
  Species,
  'side' | 'coefficient' | 'molarMass' | 'charge'
> {
  /** Null selects the substance's state at 25 °C. */
  state: PhysicalState | null;
  /** Null when the formula is not in the catalog, or when its isomer has not been chosen. */
  substance: Substance | null;
}

/** Standard values at 25 °C, per mole of the formula as the equation writes it. */
export interface FormationValues {
  phase: Phase;
  formationEnthalpyKjPerMol: number;
  entropyJPerMolK: number | null;
}

export type MissingDataCause =
  | { reason: 'ion' | 'aqueous' | 'unidentified' | 'no_data' | 'unknown_state' }
  | { reason: 'no_data_for_phase'; phase: Phase; availablePhases: Phase[] };

const PHASES: Phase[] = ['solid', 'liquid', 'gas'];
/** Covers a stored molar mass that was rounded to two decimals. */
const MOLAR_MASS_TOLERANCE = 0.01;

/** The catalog holds values for pure, neutral substances only. */
export function getFormationValues(
  species: ThermochemicalSpecies,
): FormationValues | MissingDataCause {
  const { charge, molarMass, state, substance } = species;
  if (charge !== 0) {
    return { reason: 'ion' };
  }
  if (substance === null) {
    return { reason: state === 'aqueous' ? 'aqueous' : 'unidentified' };
  }
  const phase = state === null || state === 'unknown' ? substance.stateAt25C : state;
  if (phase === 'aqueous') {
    return { reason: 'aqueous' };
  }

  // S and S8 are two ways to count the same solid, but as gases they are different molecules.
  const isSameFormula = Math.abs(molarMass - substance.molarMass) < MOLAR_MASS_TOLERANCE;
  const formulaUnitRatio = isSameFormula ? 1 : molarMass / substance.molarMass;
  const valuesByPhase = PHASES.flatMap<FormationValues>(candidatePhase => {
    const { formationEnthalpyKjPerMol = null, entropyJPerMolK = null } =
      substance.thermochemistry[candidatePhase] ?? {};
    if (formationEnthalpyKjPerMol === null || (!isSameFormula && candidatePhase !== 'solid')) {
      return [];
    }
    return {
      phase: candidatePhase,
      formationEnthalpyKjPerMol: formationEnthalpyKjPerMol * formulaUnitRatio,
      entropyJPerMolK: entropyJPerMolK === null ? null : entropyJPerMolK * formulaUnitRatio,
    };
  });

  if (valuesByPhase.length === 0) {
    return { reason: 'no_data' };
  }
  if (phase === 'unknown') {
    return { reason: 'unknown_state' };
  }
  return (
    valuesByPhase.find(values => values.phase === phase) ?? {
      reason: 'no_data_for_phase',
      phase,
      availablePhases: valuesByPhase.map(values => values.phase),
    }
  );
}
