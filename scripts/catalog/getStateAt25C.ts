import type { PhysicalState } from '../../src/utils/catalog/types';

export const ROOM_TEMPERATURE_C = 25;

/** One transition point fixes the state only when it lies on the far side of 25 °C. */
export function getStateAt25C(
  meltingPointC: number | null,
  boilingPointC: number | null,
): PhysicalState {
  if (boilingPointC !== null && boilingPointC <= ROOM_TEMPERATURE_C) {
    return 'gas';
  }
  if (meltingPointC === null) {
    return 'unknown';
  }
  if (meltingPointC > ROOM_TEMPERATURE_C) {
    return 'solid';
  }
  return boilingPointC === null ? 'unknown' : 'liquid';
}
