import { computeAmounts, convertToMoles, type Amounts } from './amounts';
import { findRequestError } from './findRequestError';
import { planSupply, type SupplyPlan } from './planSupply';
import type {
  ResultRow,
  StoichiometryRequest,
  StoichiometryResult,
  StoichiometryRow,
} from './types';
import { convertToBaseUnit } from './units';

/** Two supplies whose relative difference is below this run out together. */
const TIE_TOLERANCE = 1e-9;

/** A solute has no volume of its own, so an aqueous row keeps the volume of its solution. */
function computePureAmounts(
  moles: number,
  row: StoichiometryRow,
  molarVolumeLPerMol: number,
): Amounts {
  const material = row.state === 'aqueous' ? row : { ...row, purityPercent: undefined };
  return { ...computeAmounts(moles, material, molarVolumeLPerMol), massG: moles * row.molarMass };
}

function computeResultRow(
  request: StoichiometryRequest,
  plan: SupplyPlan,
  rowIndex: number,
): ResultRow {
  const { rows, molarVolumeLPerMol, expectedYieldPercent } = request;
  const row = rows[rowIndex];
  const hasTarget = rows[plan.basisRowIndex].side === 'product';
  const moles = row.coefficient * plan.extentMol;
  const suppliedMoles = plan.suppliedMoles[rowIndex];
  const presentMoles = suppliedMoles ?? moles;

  const isCompared = !hasTarget && row.amount !== undefined;
  const isLimiting = isCompared && (presentMoles - moles) / presentMoles < TIE_TOLERANCE;
  // A target is what the user expects to obtain, so the yield has been allowed for already.
  const yieldPercent = hasTarget ? undefined : expectedYieldPercent;
  const hasExpectation =
    row.side === 'product' &&
    row.molarMass > 0 &&
    row.amount === undefined &&
    (yieldPercent ?? row.purityPercent) !== undefined;
  const actualMoles = row.actualAmount && convertToMoles(row.actualAmount, row, molarVolumeLPerMol);
  // The theoretical yield follows from what was supplied, which exceeds a target that allows for loss.
  const theoreticalMoles = hasTarget ? (moles * 100) / (expectedYieldPercent ?? 100) : moles;

  return {
    ...computePureAmounts(moles, row, molarVolumeLPerMol),
    suppliedAmounts:
      suppliedMoles === null ? null : computeAmounts(suppliedMoles, row, molarVolumeLPerMol),
    leftoverAmounts:
      isCompared && !isLimiting
        ? computePureAmounts(presentMoles - moles, row, molarVolumeLPerMol)
        : null,
    expectedAmounts: hasExpectation
      ? computeAmounts((moles * (yieldPercent ?? 100)) / 100, row, molarVolumeLPerMol)
      : null,
    isLimiting,
    percentYield: actualMoles ? (100 * actualMoles) / theoreticalMoles : null,
    foundConcentrationMolPerL: row.solutionVolume
      ? presentMoles / convertToBaseUnit(row.solutionVolume)
      : null,
    foundPurityPercent: row.sampleMass
      ? (100 * presentMoles * row.molarMass) / convertToBaseUnit(row.sampleMass)
      : null,
  };
}

/** Works out every species of a balanced equation from the amounts that are known. */
export function computeStoichiometry(request: StoichiometryRequest): StoichiometryResult {
  const error = findRequestError(request);
  if (error) {
    return { ok: false, error };
  }
  const plan = planSupply(request);
  const rows = request.rows.map((_, rowIndex) => computeResultRow(request, plan, rowIndex));
  const hasEquivalents = request.rows.some(row => row.amount?.unit === 'equiv');
  return {
    ok: true,
    rows,
    extentMol: plan.extentMol,
    basisRowIndex: plan.basisRowIndex,
    equivalentMoles: hasEquivalents ? plan.equivalentMoles : null,
    hasExactProportions:
      rows.filter(row => row.isLimiting).length > 1 && rows.every(row => !row.leftoverAmounts),
  };
}
