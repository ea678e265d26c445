import { ROOM_TEMPERATURE_C } from '../catalog/getPhaseRanges';
import type { PhysicalProperties } from '../catalog/types';
import { formatTemperature, type TemperatureUnit } from './formatTemperature';

/** Each is undefined when its value needs no qualification. */
interface PropertyNotes {
  meltingPoint: string | undefined;
  boilingPoint: string | undefined;
  density: string | undefined;
}

function getMeltingNote(properties: PhysicalProperties): string | undefined {
  const { sublimes, decomposesOn, meltingPointC } = properties;
  if (decomposesOn === 'melting') {
    return 'decomposes';
  }
  // A solid that sublimes at 1 atm melts only at a higher pressure.
  return sublimes && meltingPointC !== null ? 'under pressure' : undefined;
}

function getBoilingNote({ sublimes, decomposesOn }: PhysicalProperties): string | undefined {
  if (sublimes) {
    return 'sublimes';
  }
  return decomposesOn === 'boiling' ? 'decomposes' : undefined;
}

export function formatPropertyNotes(
  properties: PhysicalProperties,
  unit: TemperatureUnit,
): PropertyNotes {
  const gasNote = `ideal gas, ${formatTemperature(ROOM_TEMPERATURE_C, unit)}, 1\u00a0atm`;
  return {
    meltingPoint: getMeltingNote(properties),
    boilingPoint: getBoilingNote(properties),
    density: properties.stateAt25C === 'gas' ? gasNote : undefined,
  };
}
