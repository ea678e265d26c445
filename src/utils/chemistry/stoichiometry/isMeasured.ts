import type { StoichiometryRow } from './types';

/** True when the row's amount stands by itself, unlike an amount in equivalents. */
export function isMeasured(row: StoichiometryRow): boolean {
  return row.amount !== undefined && row.amount.unit !== 'equiv';
}
