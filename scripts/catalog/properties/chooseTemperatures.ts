import type { DataSource } from '../../../src/utils/catalog/types';
import type { AtomCounts } from '../../../src/utils/chemistry/types';
import type { SourceRecord, Temperatures } from '../sources/types';
import { ZERO_CELSIUS_IN_KELVIN } from '../units';

export interface Reading {
  valueC: number;
  source: DataSource;
}

/** The readings of one transition, by priority. */
export function listReadings(record: SourceRecord, transition: keyof Temperatures): Reading[] {
  const rows = [
    ['crc-inorganic', record.crcInorganic],
    ['crc-organic', record.crcOrganic],
    ['open-notebook', record.openNotebook],
    ['wikidata', record.wikidata],
  ] as const;
  return rows.flatMap(([source, row]) => {
    const valueC = row?.[transition] ?? null;
    return valueC === null ? [] : [{ valueC, source }];
  });
}

function isInAgreement(left: Reading, right: Reading): boolean {
  const toleranceK = Math.max(5, 0.02 * (left.valueC + ZERO_CELSIUS_IN_KELVIN));
  return Math.abs(left.valueC - right.valueC) <= toleranceK;
}

/** The first reading that not all others contradict. No vote: the sources copy each other. */
function chooseReading(readings: Reading[]): Reading | null {
  const isAccepted = (reading: Reading): boolean =>
    reading.source === 'crc-inorganic' ||
    readings.length === 1 ||
    readings.some(other => other !== reading && isInAgreement(reading, other));
  return readings.find(isAccepted) ?? null;
}

/**
 * A value far below that of any molecule of this size was measured under reduced pressure.
 * Hydrogen, fluorine, oxygen and silicon are not counted, as they can add very little.
 */
function isPlausibleBoilingPoint(valueC: number, atomCounts: AtomCounts): boolean {
  const atomCount = ['C', 'N', 'S', 'Cl', 'Br', 'I'].reduce(
    (sum, symbol) => sum + (atomCounts[symbol] ?? 0),
    0,
  );
  return (
    atomCount < 4 || valueC + ZERO_CELSIUS_IN_KELVIN >= 118 * Math.sqrt(Math.min(atomCount, 30))
  );
}

/** The handbook leaves a point blank where the substance decomposes or sublimes instead. */
export function chooseTemperatures(
  record: SourceRecord,
  atomCounts: AtomCounts,
): { melting: Reading | null; boiling: Reading | null } {
  const { crcInorganic, crcOrganic } = record;
  const isMeltingPointBlank = crcInorganic?.meltingPointC === null && !crcOrganic?.meltingPointC;
  const boilingReadings = listReadings(record, 'boilingPointC');
  const isBoilingPointBlank =
    (crcInorganic ?? crcOrganic) && !boilingReadings[0]?.source.startsWith('crc');
  const melting = isMeltingPointBlank ? null : chooseReading(listReadings(record, 'meltingPointC'));
  const boiling = isBoilingPointBlank
    ? null
    : chooseReading(
        boilingReadings.filter(({ valueC }) => isPlausibleBoilingPoint(valueC, atomCounts)),
      );
  if (melting === null || boiling === null || melting.valueC < boiling.valueC) {
    return { melting, boiling };
  }
  // One of the two is wrong. A handbook value outranks another source's; otherwise both go.
  const isMeltingTrusted = melting.source.startsWith('crc');
  const isBoilingTrusted = boiling.source.startsWith('crc');
  return {
    melting: isMeltingTrusted && !isBoilingTrusted ? melting : null,
    boiling: isBoilingTrusted && !isMeltingTrusted ? boiling : null,
  };
}
