import type { Substance } from '../../../src/utils/catalog/types';
import type { SourceRecord } from '../sources/types';

export function getThermochemistry({
  thermodynamics,
  element,
}: SourceRecord): Substance['thermochemistry'] {
  const phases = { ...thermodynamics?.phases };
  const state = element?.stateAt25C;
  if (state === 'solid' || state === 'liquid' || state === 'gas') {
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
