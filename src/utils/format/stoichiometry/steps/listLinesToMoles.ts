import { convertToMoles, getVolumeBasis } from '../../../chemistry/stoichiometry/amounts';
import {
  AVOGADRO_CONSTANT,
  getBaseUnit,
  type AmountUnit,
  type Quantity,
} from '../../../chemistry/stoichiometry/units';
import { formatTypedQuantity, formatTypedValue } from '../../formatQuantity';
import type { WorkedLine } from '../../workedStep';
import type { RowFormatter } from '../createRowFormatter';
import { formatMolarVolume, restateQuantity, type StepContext } from './stepContext';

/** The working from a typed quantity of the row's material to the moles of its substance. */
export function listLinesToMoles(
  context: StepContext,
  { input }: RowFormatter,
  quantity: Quantity<AmountUnit>,
): WorkedLine[] {
  const { solution, formatValue } = context;
  const moles = convertToMoles(quantity, input, solution.conditions.molarVolumeLPerMol) ?? NaN;
  const result = formatValue(moles, 'mol');
  const typedText = formatTypedQuantity(quantity);
  const baseUnit = getBaseUnit(quantity.unit);
  const volumeBasis = baseUnit === 'L' ? getVolumeBasis(input) : null;

  if (quantity.unit === 'particles') {
    const avogadroText = formatValue(AVOGADRO_CONSTANT, 'per mol');
    return [{ text: `n = ${typedText} ÷ (${avogadroText})`, result }];
  }
  if (baseUnit === 'mol') {
    return [quantity.unit === 'mol' ? { text: 'n', result } : { text: `n = ${typedText}`, result }];
  }

  const restated = restateQuantity(quantity, volumeBasis === 'density' ? 'mL' : baseUnit);
  const { lines } = restated;
  let operand = restated.text;
  if (volumeBasis === 'concentration') {
    const concentrationText = formatTypedValue(input.concentrationMolPerL, 'mol/L');
    return [...lines, { text: `n = c × V = ${concentrationText} × ${operand}`, result }];
  }
  if (volumeBasis === 'density') {
    const densityText = formatTypedValue(input.densityGPerMl, 'g/mL');
    const massText = formatValue(
      (moles * input.molarMass * 100) / (input.purityPercent ?? 100),
      'g',
    );
    lines.push({ text: `m = ρ × V = ${densityText} × ${operand}`, result: massText });
    operand = massText;
  }
  const isGasVolume = volumeBasis === 'molarVolume';
  if (input.purityPercent !== undefined) {
    const pureText = isGasVolume
      ? formatValue(moles * solution.conditions.molarVolumeLPerMol, 'L')
      : formatValue(moles * input.molarMass, 'g');
    const purityText = formatTypedValue(input.purityPercent, '%');
    lines.push({ text: `Pure substance: ${operand} × ${purityText}`, result: pureText });
    operand = pureText;
  }
  const text = isGasVolume
    ? `n = V ÷ Vm = ${operand} ÷ ${formatMolarVolume(context)}`
    : `n = m ÷ M = ${operand} ÷ ${formatValue(input.molarMass, 'g/mol')}`;
  return [...lines, { text, result }];
}
