import type { Phase } from '../catalog/types';
import type { MissingDataCause } from '../chemistry/thermochemistry/getFormationValues';
import { formatSignificant } from './formatNumber';

export const PHASE_LABELS: Record<Phase, string> = { solid: '(s)', liquid: '(l)', gas: '(g)' };

/** Formats a change, whose sign is always shown: "+91.30", "−890.5". */
export function formatChange(value: number, sigFigs: number): string {
  return (value > 0 ? '+' : '') + formatSignificant(value, sigFigs);
}

export function describeEnthalpy(enthalpyKj: number): { kind: string; explanation: string } {
  if (enthalpyKj === 0) {
    return { kind: 'Thermoneutral', explanation: 'No heat is released or absorbed.' };
  }
  return enthalpyKj < 0
    ? { kind: 'Exothermic', explanation: 'Heat released per mole of reaction, as balanced' }
    : { kind: 'Endothermic', explanation: 'Heat absorbed per mole of reaction, as balanced' };
}

export function describeGibbsEnergy(gibbsEnergyKj: number): string {
  if (gibbsEnergyKj === 0) {
    return 'At equilibrium under standard conditions';
  }
  return `${gibbsEnergyKj < 0 ? 'Spontaneous' : 'Not spontaneous'} under standard conditions`;
}

/** Says why a species has no formation enthalpy; candidateCount substances share its formula. */
export function describeMissingData(cause: MissingDataCause, candidateCount: number): string {
  switch (cause.reason) {
    case 'ion':
      return 'The catalog has no values for ions or electrons.';
    case 'aqueous':
      return 'The catalog has no values for dissolved substances.';
    case 'unidentified':
      return candidateCount === 0
        ? 'This formula is not in the catalog.'
        : 'Say which substance with this formula you mean.';
    case 'no_data':
      return 'The catalog has no formation enthalpy for it.';
    case 'unknown_state':
      return 'Its state at 25 °C is unknown. Type (s), (l) or (g) after its formula.';
    case 'no_data_for_phase':
      return `The catalog has no value for the ${cause.phase}, only for the ${cause.availablePhases.join(' and the ')}.`;
  }
}
