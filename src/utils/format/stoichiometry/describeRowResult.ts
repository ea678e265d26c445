import { getVolumeBasis } from '../../chemistry/stoichiometry/amounts';
import { getRowProperties, isElectron } from '../../chemistry/stoichiometry/form/getRowProperties';
import type { Solution, SolvedRow } from '../../chemistry/stoichiometry/form/solveForm';
import { convertFromBaseUnit, type Quantity } from '../../chemistry/stoichiometry/units';
import { formatReferenceValue } from '../formatNumber';
import { formatQuantity } from '../formatQuantity';
import { createRowFormatter, getPortionMeasures, type RowFormatter } from './createRowFormatter';
import { describeSupply, type SupplyDescription } from './describeSupply';

/** Above this, a percentage is over 100 by more than rounding in the inputs explains. */
const PLAUSIBLE_PERCENT_LIMIT = 100.05;

/** An answer that one of the row's options asked for. */
export interface RowAnswer {
  name: string;
  value: string;
  warning?: string;
}

export interface RowResultDescription {
  moles: Quantity;
  /** Null for electrons. */
  mass: Quantity | null;
  volume: Quantity | null;
  /** Where the volume comes from, or why there is none. */
  volumeNote: string | null;
  /** Null unless some row has particles as its unit. */
  particleText: string | null;
  supply: SupplyDescription | null;
  answers: RowAnswer[];
}

function getVolumeL({ result }: SolvedRow): number | null {
  const { volumeL, moles, foundConcentrationMolPerL } = result;
  return volumeL ?? (foundConcentrationMolPerL === null ? null : moles / foundConcentrationMolPerL);
}

function describeVolumeSource(row: SolvedRow): string | null {
  const { catalogDensityGPerMl } = getRowProperties(row);
  if (isElectron(row.species) || getVolumeBasis(row.input) === 'molarVolume') {
    return null;
  }
  if (row.input.state === 'aqueous') {
    return getVolumeL(row) === null ? 'no concentration given' : 'volume of solution';
  }
  if (row.substance && catalogDensityGPerMl !== null) {
    return `${row.substance.name}, ${formatReferenceValue(catalogDensityGPerMl)} g/cm³`;
  }
  return getVolumeL(row) === null ? 'no density data' : null;
}

/** True when what to measure out is not the amount that reacts, and was not typed either. */
export function needsPortion(solution: Solution, { input }: SolvedRow): boolean {
  const hasTarget = solution.rows[solution.basisRowIndex].input.side === 'product';
  const isScaledUp = hasTarget && solution.expectedYieldPercent !== undefined;
  const isImpure = input.purityPercent !== undefined;
  const isTyped = input.amount !== undefined && input.amount.unit !== 'equiv';
  const isTypedAsPure = ['mol', 'mmol', 'particles'].includes(input.amount?.unit ?? '');
  return (
    input.side === 'reactant' &&
    !isElectron(input) &&
    (isTyped ? isImpure && isTypedAsPure : isImpure || isScaledUp || input.amount !== undefined)
  );
}

function listAnswers(solution: Solution, row: RowFormatter, sigFigs: number): RowAnswer[] {
  const { suppliedAmounts, expectedAmounts, percentYield } = row.result;
  const { foundConcentrationMolPerL, foundPurityPercent } = row.result;
  const answers: RowAnswer[] = [];

  function addPercentage(name: string, value: number, warning: string): void {
    answers.push({
      name,
      value: formatQuantity({ value, unit: '%' }, sigFigs),
      warning: value > PLAUSIBLE_PERCENT_LIMIT ? warning : undefined,
    });
  }

  if (suppliedAmounts && needsPortion(solution, row)) {
    const name = getPortionMeasures(row).hasVolume ? 'Measure out' : 'Weigh out';
    answers.push({ name, value: row.formatPortion(suppliedAmounts) });
  }
  if (expectedAmounts) {
    answers.push({ name: 'Expect to obtain', value: row.formatPortion(expectedAmounts) });
  }
  if (foundConcentrationMolPerL !== null) {
    const { unit } = row.entry.fields.concentration;
    const value = formatQuantity(convertFromBaseUnit(foundConcentrationMolPerL, unit), sigFigs);
    answers.push({ name: 'Concentration', value });
  }
  if (foundPurityPercent !== null) {
    const warning = 'Over 100%: the sample weighs less than the substance found in it.';
    addPercentage('Purity', foundPurityPercent, warning);
  }
  if (percentYield !== null) {
    const warning = 'Over 100%: check the amounts, or whether the product is wet or impure.';
    addPercentage('Percent yield', percentYield, warning);
  }
  return answers;
}

/** Everything that the screen and the copied table say about one row. */
export function describeRowResult(
  solution: Solution,
  rowIndex: number,
  sigFigs: number,
): RowResultDescription {
  const row = createRowFormatter(solution, solution.rows[rowIndex], sigFigs);
  const { moles, massG } = row.result;
  const volumeL = getVolumeL(row);
  const isCounting = solution.rows.some(({ entry }) => entry.fields.amount.unit === 'particles');
  return {
    moles: row.scaleValue(moles, 'mol'),
    mass: isElectron(row.species) ? null : row.scaleValue(massG, 'g'),
    volume: volumeL === null ? null : row.scaleValue(volumeL, 'L'),
    volumeNote: describeVolumeSource(row),
    particleText: isCounting
      ? formatQuantity(convertFromBaseUnit(moles, 'particles'), sigFigs)
      : null,
    supply: describeSupply(solution, row),
    answers: listAnswers(solution, row, sigFigs),
  };
}
