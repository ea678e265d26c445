import type { Phase, PhysicalState, Substance } from '../../../src/utils/catalog/types';
import type { SourceRecord } from '../sources/types';

type PhaseTable = Substance['thermochemistry'];

/** The phases whose rows describe something else than the substance. */
function listForeignPhases(phases: PhaseTable, state: PhysicalState): Phase[] {
  const solidEnthalpy = phases.solid?.formationEnthalpyKjPerMol ?? -Infinity;
  const liquidEnthalpy = phases.liquid?.formationEnthalpyKjPerMol ?? Infinity;
  if (state === 'gas') {
    // The solid row of a gaseous monomer is its polymer's.
    return ['solid'];
  }
  // Melting always absorbs heat.
  return liquidEnthalpy < solidEnthalpy ? ['liquid'] : [];
}

export function getThermochemistry(
  { thermodynamics, element }: SourceRecord,
  formula: string,
  state: PhysicalState,
  wrongPhase: Phase | undefined,
): PhaseTable {
  // The handbook files a few hydrates and their anhydrous forms under one CAS number.
  const isSameHydrate =
    thermodynamics?.name.endsWith('hydrate') === formula.endsWith('H2O') || formula === 'H2O';
  const listedPhases = (isSameHydrate && thermodynamics?.phases) || {};
  const excludedPhases = [wrongPhase, ...listForeignPhases(listedPhases, state)];
  const phases: PhaseTable = Object.fromEntries(
    Object.entries(listedPhases).filter(([phase]) => !excludedPhases.includes(phase as Phase)),
  );
  if (element && state !== 'unknown' && state !== 'aqueous') {
    // Zero by definition. A row with another value describes another allotrope: gray tin.
    const listed = phases[state];
    const isReferenceForm = (listed?.formationEnthalpyKjPerMol ?? 0) === 0;
    phases[state] = {
      formationEnthalpyKjPerMol: 0,
      entropyJPerMolK: isReferenceForm ? (listed?.entropyJPerMolK ?? null) : null,
    };
  }
  return phases;
}
