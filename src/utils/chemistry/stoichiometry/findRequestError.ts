import { computeAmounts, convertToMoles } from './amounts';
import { isMeasured } from './isMeasured';
import type { StoichiometryError, StoichiometryRequest, StoichiometryRow } from './types';
import { MAX_MASS_G } from './units';

/** Lets exactly the maximum mass through its conversion to moles and back. */
const MASS_LIMIT_G = MAX_MASS_G * (1 + 1e-12);

function hasInvalidValue(request: StoichiometryRequest): boolean {
  const { rows, molarVolumeLPerMol, expectedYieldPercent } = request;
  const percentages = [expectedYieldPercent, ...rows.map(row => row.purityPercent)];
  const values = rows.flatMap(row => [
    row.amount?.value,
    row.actualAmount?.value,
    row.solutionVolume?.value,
    row.sampleMass?.value,
    row.concentrationMolPerL,
    row.densityGPerMl,
  ]);
  return (
    [molarVolumeLPerMol, ...percentages, ...values].some(
      value => value !== undefined && !(Number.isFinite(value) && value > 0),
    ) ||
    percentages.some(percent => percent !== undefined && percent > 100) ||
    rows.some(row => row.side === 'product' && row.amount?.unit === 'equiv')
  );
}

function findRowError(
  row: StoichiometryRow,
  rowIndex: number,
  molarVolumeLPerMol: number,
): StoichiometryError | null {
  for (const field of ['amount', 'actualAmount'] as const) {
    const { value, unit } = row[field] ?? {};
    if (value === undefined || unit === undefined || unit === 'equiv') {
      continue;
    }
    const moles = convertToMoles({ value, unit }, row, molarVolumeLPerMol);
    if (moles === null) {
      return { kind: 'no_volume_basis', rowIndex, field };
    }
    if (computeAmounts(moles, row, molarVolumeLPerMol).massG > MASS_LIMIT_G) {
      return { kind: 'mass_too_large', rowIndex, field };
    }
  }
  return null;
}

export function findRequestError(request: StoichiometryRequest): StoichiometryError | null {
  const { rows, molarVolumeLPerMol } = request;
  if (hasInvalidValue(request)) {
    return { kind: 'invalid_value' };
  }
  const rowError = rows
    .map((row, rowIndex) => findRowError(row, rowIndex, molarVolumeLPerMol))
    .find(error => error !== null);
  if (rowError) {
    return rowError;
  }
  const measuredRows = rows.filter(isMeasured);
  if (measuredRows.length === 0) {
    return { kind: rows.some(row => row.amount) ? 'only_equivalents' : 'no_amount' };
  }
  if (measuredRows.length > 1 && measuredRows.some(row => row.side === 'product')) {
    return { kind: 'product_with_other_amounts' };
  }
  return null;
}
