import { getVolumeBasis, type Amounts } from '../../../chemistry/stoichiometry/amounts';
import { isElectron } from '../../../chemistry/stoichiometry/form/getRowProperties';
import { convertFromBaseUnit } from '../../../chemistry/stoichiometry/units';
import { formatTypedValue } from '../../formatQuantity';
import type { WorkedLine } from '../../workedStep';
import { getPortionMeasures, type RowFormatter } from '../createRowFormatter';
import { formatMolarVolume, type StepContext } from './stepContext';

/** Works in workingUnit, and ends in the unit that the row shows. */
function createLine(
  { formatValue }: StepContext,
  row: RowFormatter,
  text: string,
  baseValue: number,
  workingUnit: 'g' | 'L' | 'mL',
): WorkedLine {
  const workedText = formatValue(convertFromBaseUnit(baseValue, workingUnit).value, workingUnit);
  const result = row.formatValue(baseValue, workingUnit === 'g' ? 'g' : 'L');
  return { text: workedText === result ? text : `${text} = ${workedText}`, result };
}

function formatWorking(symbols: string, numbers: string, purityPercent?: number): string {
  return purityPercent === undefined
    ? `${symbols} = ${numbers}`
    : `${symbols} ÷ purity = ${numbers} ÷ ${formatTypedValue(purityPercent, '%')}`;
}

function createMassLine(
  context: StepContext,
  row: RowFormatter,
  { moles, massG }: Amounts,
  purityPercent?: number,
): WorkedLine {
  const { formatValue } = context;
  const numbers = `${formatValue(moles, 'mol')} × ${formatValue(row.input.molarMass, 'g/mol')}`;
  return createLine(context, row, formatWorking('m = n × M', numbers, purityPercent), massG, 'g');
}

function listVolumeLines(
  context: StepContext,
  row: RowFormatter,
  { moles, massG, volumeL }: Amounts,
  purityPercent?: number,
): WorkedLine[] {
  if (volumeL === null) {
    return [];
  }
  const { concentrationMolPerL, densityGPerMl } = row.input;
  const molesText = context.formatValue(moles, 'mol');
  switch (getVolumeBasis(row.input)) {
    case 'concentration': {
      const text = `V = n ÷ c = ${molesText} ÷ ${formatTypedValue(concentrationMolPerL, 'mol/L')}`;
      return [createLine(context, row, text, volumeL, 'L')];
    }
    case 'molarVolume': {
      const numbers = `${molesText} × ${formatMolarVolume(context)}`;
      const text = formatWorking('V = n × Vm', numbers, purityPercent);
      return [createLine(context, row, text, volumeL, 'L')];
    }
    default: {
      const densityText = formatTypedValue(densityGPerMl, 'g/mL');
      const numbers = `${context.formatValue(massG, 'g')} ÷ ${densityText}`;
      const text = formatWorking('V = m ÷ ρ', numbers, purityPercent);
      return [createLine(context, row, text, volumeL, 'mL')];
    }
  }
}

/** The working from the moles that react or form to their mass and volume. */
export function listLinesFromMoles(context: StepContext, row: RowFormatter): WorkedLine[] {
  const { input, result } = row;
  const massPercent = input.state === 'aqueous' ? input.purityPercent : undefined;
  return isElectron(input)
    ? []
    : [createMassLine(context, row, result), ...listVolumeLines(context, row, result, massPercent)];
}

/** The working from moles to the portion of material that contains them. */
export function listPortionLines(
  context: StepContext,
  row: RowFormatter,
  amounts: Amounts,
): WorkedLine[] {
  const { hasMass, hasVolume } = getPortionMeasures(row);
  const { purityPercent } = row.input;
  // The purity enters once: a volume from a density starts from the mass that allows for it.
  return [
    ...(hasMass ? [createMassLine(context, row, amounts, purityPercent)] : []),
    ...(hasVolume
      ? listVolumeLines(context, row, amounts, hasMass ? undefined : purityPercent)
      : []),
  ];
}
