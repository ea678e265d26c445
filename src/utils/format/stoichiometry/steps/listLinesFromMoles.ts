import { getVolumeBasis, type Amounts } from '../../../chemistry/stoichiometry/amounts';
import { isElectron } from '../../../chemistry/stoichiometry/form/getRowProperties';
import { convertFromBaseUnit } from '../../../chemistry/stoichiometry/units';
import type { WorkedLine } from '../../workedStep';
import type { RowFormatter } from '../createRowFormatter';
import { formatMolarVolume, formatTypedValue, type StepContext } from './stepContext';

/**
 * The working from moles to the mass and volume in amounts. With isMaterial, those are of the
 * impure material and not of the pure substance.
 */
export function listLinesFromMoles(
  context: StepContext,
  row: RowFormatter,
  { moles, massG, volumeL }: Amounts,
  { isMaterial = false } = {},
): WorkedLine[] {
  const { formatValue } = context;
  const { molarMass, purityPercent, concentrationMolPerL, densityGPerMl, state } = row.input;
  if (isElectron(row.input)) {
    return [];
  }
  const molesText = formatValue(moles, 'mol');
  const purityDivisor =
    purityPercent === undefined ? '' : ` ÷ ${formatTypedValue(purityPercent, '%')}`;
  const massDivisor = isMaterial && state !== 'gas' ? purityDivisor : '';

  function createLine(text: string, baseValue: number, unit: 'g' | 'L' | 'mL'): WorkedLine {
    const baseUnit = unit === 'g' ? 'g' : 'L';
    const workedText = formatValue(convertFromBaseUnit(baseValue, unit).value, unit);
    const result = row.formatValue(baseValue, baseUnit);
    return { text: workedText === result ? text : `${text} = ${workedText}`, result };
  }

  const massLine = createLine(
    `m = n × M${massDivisor && ' ÷ purity'} = ${molesText} × ${formatValue(molarMass, 'g/mol')}${massDivisor}`,
    massDivisor ? massG : moles * molarMass,
    'g',
  );
  if (volumeL === null) {
    return [massLine];
  }
  switch (getVolumeBasis(row.input)) {
    case 'concentration': {
      const concentrationText = formatTypedValue(concentrationMolPerL, 'mol/L');
      return [
        massLine,
        createLine(`V = n ÷ c = ${molesText} ÷ ${concentrationText}`, volumeL, 'L'),
      ];
    }
    case 'molarVolume': {
      const divisor = isMaterial ? purityDivisor : '';
      const text = `V = n × Vm${divisor && ' ÷ purity'} = ${molesText} × ${formatMolarVolume(context)}${divisor}`;
      return [massLine, createLine(text, volumeL, 'L')];
    }
    default: {
      const divisor = state === 'aqueous' && !isMaterial ? purityDivisor : '';
      const densityText = formatTypedValue(densityGPerMl, 'g/mL');
      const text = `V = m${divisor && ' ÷ purity'} ÷ ρ = ${formatValue(massG, 'g')}${divisor} ÷ ${densityText}`;
      return [massLine, createLine(text, volumeL, 'mL')];
    }
  }
}
