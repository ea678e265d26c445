import { getVolumeBasis, type Amounts } from '../../chemistry/stoichiometry/amounts';
import type { Solution, SolvedRow } from '../../chemistry/stoichiometry/form/solveForm';
import type { RowUnit } from '../../chemistry/stoichiometry/types';
import {
  convertFromBaseUnit,
  getBaseUnit,
  isVolumeUnit,
  type AmountUnit,
  type Quantity,
  type Unit,
} from '../../chemistry/stoichiometry/units';
import { formatQuantity, scaleForDisplay } from '../formatQuantity';
import { typesetFormula } from '../typesetFormula';

type AmountBaseUnit = 'g' | 'mol' | 'L';

/** One row of a solution, with functions that write its amounts in the user's units. */
export interface RowFormatter extends SolvedRow {
  typesetName: string;
  scaleValue: (baseValue: number, baseUnit: AmountBaseUnit) => Quantity;
  formatValue: (baseValue: number, baseUnit: AmountBaseUnit) => string;
  /** Writes amounts the way that this material is measured: "35.74 g (35.85 mL)". */
  formatPortion: (amounts: Amounts) => string;
}

/** Grams are the default and so no preference; these leave the unit to the value's magnitude. */
function isPreferredUnit(unit: RowUnit | undefined): unit is AmountUnit {
  return unit !== undefined && unit !== 'g' && unit !== 'equiv' && unit !== 'particles';
}

/** The row's own unit comes first, then that of the known amount. */
function getPreferredUnits(solution: Solution, row: SolvedRow): Unit[] {
  const basis = solution.rows[solution.basisRowIndex];
  const ownUnit = row.input.amount?.unit ?? row.entry.fields.amount.unit;
  const basisUnit = basis.input.amount?.unit;
  // The volumes of a gas and a liquid differ a thousandfold, so a volume unit is not passed on.
  const sharedUnit = basisUnit && !isVolumeUnit(basisUnit) ? basisUnit : undefined;
  // Moles are compared between rows, so all rows scale them alike.
  const moleUnit = scaleForDisplay(basis.result.moles, 'mol').unit;
  const units = [...[ownUnit, sharedUnit].filter(isPreferredUnit), moleUnit];
  return row.input.amount?.unit === 'g' ? ['g', ...units] : units;
}

/** Returns whether a portion of the row's material is stated by mass, by volume or by both. */
export function getPortionMeasures({ input }: SolvedRow): { hasMass: boolean; hasVolume: boolean } {
  const volumeBasis = getVolumeBasis(input);
  // Neither a concentration nor a purity by volume gives the mass of the whole material.
  const isMassUnknown =
    volumeBasis === 'concentration' ||
    (volumeBasis === 'molarVolume' && input.purityPercent !== undefined);
  return { hasMass: !isMassUnknown, hasVolume: volumeBasis !== null && input.state !== 'solid' };
}

export function createRowFormatter(
  solution: Solution,
  row: SolvedRow,
  sigFigs: number,
): RowFormatter {
  const preferredUnits = getPreferredUnits(solution, row);

  function scaleValue(baseValue: number, baseUnit: AmountBaseUnit): Quantity {
    const unit = preferredUnits.find(candidate => getBaseUnit(candidate) === baseUnit);
    return unit ? convertFromBaseUnit(baseValue, unit) : scaleForDisplay(baseValue, baseUnit);
  }

  function formatValue(baseValue: number, baseUnit: AmountBaseUnit): string {
    return formatQuantity(scaleValue(baseValue, baseUnit), sigFigs);
  }

  function formatPortion({ massG, volumeL }: Amounts): string {
    const { hasMass, hasVolume } = getPortionMeasures(row);
    const massText = formatValue(massG, 'g');
    if (!hasVolume || volumeL === null) {
      return massText;
    }
    const volumeText = formatValue(volumeL, 'L');
    return hasMass ? `${massText} (${volumeText})` : volumeText;
  }

  const typesetName = typesetFormula(row.species.formula);
  return { ...row, typesetName, scaleValue, formatValue, formatPortion };
}
