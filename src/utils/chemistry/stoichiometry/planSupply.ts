import { convertToMoles } from './amounts';
import type { StoichiometryRequest, StoichiometryRow } from './types';

export interface SupplyPlan {
  extentMol: number;
  basisRowIndex: number;
  /** The moles of each reactant that go into the flask; null for a product. */
  suppliedMoles: (number | null)[];
  /** The moles that 1 equiv stands for. */
  equivalentMoles: number;
}

function getMeasuredMoles(row: StoichiometryRow, molarVolumeLPerMol: number): number | null {
  if (row.amount === undefined || row.amount.unit === 'equiv') {
    return null;
  }
  return convertToMoles(
    { value: row.amount.value, unit: row.amount.unit },
    row,
    molarVolumeLPerMol,
  );
}

function getEquivalents(row: StoichiometryRow): number | null {
  return row.amount?.unit === 'equiv' ? row.amount.value : null;
}

/** Finds the row with the smallest moles ÷ coefficient, among those whose moles are not null. */
function findLimitingRow(
  rows: StoichiometryRow[],
  rowMoles: (number | null)[],
): { index: number; extent: number } {
  const extents = rows.map((row, index) => (rowMoles[index] ?? Infinity) / row.coefficient);
  const extent = Math.min(...extents);
  return { index: extents.indexOf(extent), extent };
}

function fillBlankReactants(
  rows: StoichiometryRow[],
  rowMoles: (number | null)[],
  extentMol: number,
): (number | null)[] {
  return rows.map((row, index) =>
    row.side === 'reactant' ? (rowMoles[index] ?? row.coefficient * extentMol) : null,
  );
}

/** Equivalents refer to the limiting reactant among those that were measured. */
function planFromReactants(rows: StoichiometryRow[], measuredMoles: (number | null)[]): SupplyPlan {
  const equivalentMoles = measuredMoles[findLimitingRow(rows, measuredMoles).index] ?? 0;
  const givenMoles = rows.map((row, index) => {
    const equivalents = getEquivalents(row);
    return equivalents === null ? measuredMoles[index] : equivalents * equivalentMoles;
  });
  const { index, extent } = findLimitingRow(rows, givenMoles);
  return {
    extentMol: extent,
    basisRowIndex: index,
    suppliedMoles: fillBlankReactants(rows, givenMoles, extent),
    equivalentMoles,
  };
}

/**
 * Scales the reactants so that they give the target. Equivalents fix only their proportions: unless
 * one is at 1 equiv, the first blank reactant is taken to be.
 */
function planFromTarget(
  rows: StoichiometryRow[],
  target: { index: number; extent: number },
  expectedYieldPercent: number,
): SupplyPlan {
  const typedEquivalents = rows.map(getEquivalents);
  const referenceIndex = typedEquivalents.includes(1)
    ? typedEquivalents.indexOf(1)
    : rows.findIndex(row => row.side === 'reactant' && row.amount === undefined);
  const equivalents = typedEquivalents.map((value, index) =>
    index === referenceIndex ? 1 : value,
  );

  const supplyExtent = target.extent / (expectedYieldPercent / 100);
  const equivalentMoles = supplyExtent / findLimitingRow(rows, equivalents).extent;
  const givenMoles = equivalents.map(value => (value === null ? null : value * equivalentMoles));
  return {
    extentMol: target.extent,
    basisRowIndex: target.index,
    suppliedMoles: fillBlankReactants(rows, givenMoles, supplyExtent),
    equivalentMoles,
  };
}

/** Requires a request for which findRequestError returns null. */
export function planSupply(request: StoichiometryRequest): SupplyPlan {
  const { rows, molarVolumeLPerMol, expectedYieldPercent = 100 } = request;
  const measuredMoles = rows.map(row => getMeasuredMoles(row, molarVolumeLPerMol));
  const basis = findLimitingRow(rows, measuredMoles);
  return rows[basis.index].side === 'product'
    ? planFromTarget(rows, basis, expectedYieldPercent)
    : planFromReactants(rows, measuredMoles);
}
