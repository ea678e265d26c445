import type { DataSource } from '../../../src/utils/catalog/types';
import { ZERO_CELSIUS_K } from '../../../src/utils/chemistry/stoichiometry/gasConditions';
import type { AtomCounts } from '../../../src/utils/chemistry/types';
import type { SourceRecord, Temperatures } from '../sources/types';

export interface Reading {
  valueC: number;
  source: DataSource;
}

/** The handbook gives refractive indices for melts up to about this temperature. */
const MAX_LIQUID_MELTING_POINT_C = 80;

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
  const toleranceK = Math.max(5, 0.02 * (left.valueC + ZERO_CELSIUS_K));
  return Math.abs(left.valueC - right.valueC) <= toleranceK;
}

/** The first reading, unless all others contradict it. No vote: the sources copy each other. */
function chooseReading([reading, ...others]: Reading[]): Reading | null {
  const isAccepted =
    others.length === 0 ||
    reading.source === 'crc-inorganic' ||
    others.some(other => isInAgreement(reading, other));
  return isAccepted ? (reading ?? null) : null;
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
  return atomCount < 4 || valueC + ZERO_CELSIUS_K >= 118 * Math.sqrt(Math.min(atomCount, 30));
}

function listCredibleMeltingReadings(record: SourceRecord, atomCounts: AtomCounts): Reading[] {
  const readings = listReadings(record, 'meltingPointC');
  if (readings[0]?.source.startsWith('crc')) {
    return readings;
  }
  // The inorganic table is blank where a substance decomposes, and Wikidata then lists that
  // temperature or a hydrate's.
  if (record.crcInorganic || !('C' in atomCounts)) {
    return [];
  }
  // A high value for one of the handbook's liquids belongs to a salt or a derivative of it.
  const maxValueC = record.crcOrganic?.hasRefractiveIndex ? MAX_LIQUID_MELTING_POINT_C : Infinity;
  return readings.filter(({ valueC }) => valueC <= maxValueC);
}

/** Boiling points come from the handbook only: Wikidata's others are mostly predictions. */
export function chooseTemperatures(
  record: SourceRecord,
  atomCounts: AtomCounts,
): { melting: Reading | null; boiling: Reading | null } {
  const boilingReadings = listReadings(record, 'boilingPointC').filter(({ valueC }) =>
    isPlausibleBoilingPoint(valueC, atomCounts),
  );
  const melting = chooseReading(listCredibleMeltingReadings(record, atomCounts));
  const boiling = boilingReadings[0]?.source.startsWith('crc')
    ? chooseReading(boilingReadings)
    : null;
  if (melting === null || boiling === null || melting.valueC < boiling.valueC) {
    return { melting, boiling };
  }
  // One of the two is wrong. The handbook outranks another source; against itself, both go.
  return { melting: null, boiling: melting.source.startsWith('crc') ? null : boiling };
}
