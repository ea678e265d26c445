import type { Phase, PhysicalProperties } from './types';

export const ROOM_TEMPERATURE_C = 25;

interface PhaseRanges {
  /** From cold to hot. */
  phases: (Phase | 'decomposed')[];
  /** The temperature between each phase and the next. */
  transitionsC: number[];
}

/** The phases at 1 atm. Null when the known values leave out the one at room temperature. */
export function getPhaseRanges(properties: PhysicalProperties): PhaseRanges | null {
  const { stateAt25C, meltingPointC, boilingPointC, sublimes, decomposesOn } = properties;
  const hotPhase = decomposesOn ? 'decomposed' : 'gas';
  if (stateAt25C === 'aqueous') {
    return null;
  }
  if (sublimes) {
    return boilingPointC === null
      ? null
      : { phases: ['solid', hotPhase], transitionsC: [boilingPointC] };
  }
  if (meltingPointC === null) {
    return boilingPointC === null || stateAt25C === 'solid' || stateAt25C === 'unknown'
      ? null
      : { phases: ['liquid', hotPhase], transitionsC: [boilingPointC] };
  }
  if (decomposesOn === 'melting') {
    return { phases: ['solid', 'decomposed'], transitionsC: [meltingPointC] };
  }
  if (boilingPointC === null) {
    return stateAt25C === 'gas' || stateAt25C === 'unknown'
      ? null
      : { phases: ['solid', 'liquid'], transitionsC: [meltingPointC] };
  }
  return { phases: ['solid', 'liquid', hotPhase], transitionsC: [meltingPointC, boilingPointC] };
}
