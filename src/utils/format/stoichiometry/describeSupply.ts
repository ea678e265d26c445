import type { Amounts } from '../../chemistry/stoichiometry/amounts';
import { isElectron } from '../../chemistry/stoichiometry/form/getRowProperties';
import type { Solution } from '../../chemistry/stoichiometry/form/solveForm';
import { getBaseUnit, isVolumeUnit } from '../../chemistry/stoichiometry/units';
import type { RowFormatter } from './createRowFormatter';

/** How a reactant's supply compares with what the reaction uses. */
export interface SupplyDescription {
  status: 'Limiting' | 'Exact proportions' | 'Excess' | 'Assumed in excess';
  /** "all used", "8.256 g left over" or "31.74 g needed". */
  outcome: string;
  /** Null when no amount was entered. */
  usage: { text: string; usedFraction: number } | null;
}

/** Supplies are compared in the kind of unit that they were entered in. */
export function getSupplyUnit({ input }: RowFormatter): 'g' | 'mol' | 'L' {
  const unit = input.amount?.unit;
  if (unit === undefined || unit === 'equiv') {
    return input.concentrationMolPerL === undefined ? 'g' : 'L';
  }
  if (isVolumeUnit(unit)) {
    return 'L';
  }
  return getBaseUnit(unit) === 'g' ? 'g' : 'mol';
}

export function getSupplyValue(row: RowFormatter, { moles, massG, volumeL }: Amounts): number {
  return { mol: moles, g: massG, L: volumeL ?? NaN }[getSupplyUnit(row)];
}

export function describeSupply(solution: Solution, row: RowFormatter): SupplyDescription | null {
  const { input, result } = row;
  if (!solution.isComparison || !result.suppliedAmounts || isElectron(input)) {
    return null;
  }
  const formatValue = (value: number): string => row.formatValue(value, getSupplyUnit(row));
  const used = getSupplyValue(row, result);
  if (input.amount === undefined) {
    return { status: 'Assumed in excess', outcome: `${formatValue(used)} needed`, usage: null };
  }

  const leftover = result.leftoverAmounts ? getSupplyValue(row, result.leftoverAmounts) : 0;
  const supplied = used + leftover;
  const hasImpurities = getSupplyValue(row, result.suppliedAmounts) > supplied * (1 + 1e-6);
  const suppliedText = `${formatValue(supplied)} supplied${hasImpurities ? ' (pure)' : ''}`;
  const usage = {
    text: `${suppliedText} · ${formatValue(used)} used`,
    usedFraction: used / supplied,
  };
  if (!result.isLimiting) {
    return { status: 'Excess', outcome: `${formatValue(leftover)} left over`, usage };
  }
  const status = solution.hasExactProportions ? 'Exact proportions' : 'Limiting';
  return { status, outcome: 'all used', usage };
}
