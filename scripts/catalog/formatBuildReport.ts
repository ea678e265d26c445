import type { Substance } from '../../src/utils/catalog/types';
import { groupBy } from './groupBy';
import type { DroppedRecord } from './types';

const COUNTED_FEATURES: Record<string, (substance: Substance) => boolean> = {
  substances: () => true,
  'with a melting point': substance => substance.meltingPointC !== null,
  'with a boiling point': substance => substance.boilingPointC !== null,
  'with a density': substance => substance.densityValue !== null,
  'with a known state': substance => substance.stateAt25C !== 'unknown',
  'with a formation enthalpy': substance =>
    Object.values(substance.thermochemistry).some(
      phase => phase.formationEnthalpyKjPerMol !== null,
    ),
  'with a synonym': substance => substance.synonyms.length > 0,
};

/** Lists each dropped record, then the totals. */
export function formatBuildReport(
  substances: Substance[],
  droppedRecords: DroppedRecord[],
): string {
  const dropGroups = [...groupBy(droppedRecords, record => record.reason)];
  return [
    ...dropGroups.flatMap(([reason, records]) =>
      records.map(({ casNumber, name }) => `Dropped ${casNumber} ${name}: ${reason}`),
    ),
    ...dropGroups.map(([reason, records]) => `${records.length} dropped: ${reason}`),
    ...Object.entries(COUNTED_FEATURES).map(
      ([label, hasFeature]) => `${substances.filter(hasFeature).length} ${label}`,
    ),
  ].join('\n');
}
