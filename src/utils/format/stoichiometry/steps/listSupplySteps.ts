import {
  convertToKelvin,
  convertToKpa,
  GAS_CONSTANT,
} from '../../../chemistry/stoichiometry/gasConditions';
import { formatList } from '../../formatList';
import { formatTypedQuantity, formatTypedValue } from '../../formatQuantity';
import type { WorkedLine, WorkedStep } from '../../workedStep';
import type { RowFormatter } from '../createRowFormatter';
import { listLinesToMoles } from './listLinesToMoles';
import { formatMolarVolume, type StepContext } from './stepContext';

function getSuppliedMoles({ result }: RowFormatter): number {
  return (result.suppliedAmounts ?? result).moles;
}

function listMolarVolumeSteps(context: StepContext): WorkedStep[] {
  const { solution, rows, formatValue } = context;
  const { preset, temperature, pressure } = solution.conditions;
  if (preset || rows.every(row => row.input.state !== 'gas')) {
    return [];
  }
  const kelvinText = formatTypedValue(Number(convertToKelvin(temperature).toFixed(2)), 'K');
  const kpaText = (pressure.unit === 'kPa' ? formatTypedValue : formatValue)(
    convertToKpa(pressure),
    'kPa',
  );
  const lines: WorkedLine[] = [];
  if (temperature.unit !== 'K') {
    lines.push({ text: `T = ${formatTypedQuantity(temperature)} = ${kelvinText}` });
  }
  if (pressure.unit !== 'kPa') {
    lines.push({ text: `p = ${formatTypedQuantity(pressure)} = ${kpaText}` });
  }
  const constantText = formatValue(GAS_CONSTANT, 'L·kPa/(mol·K)');
  lines.push({
    text: `Vm = R × T ÷ p = ${constantText} × ${kelvinText} ÷ ${kpaText}`,
    result: formatMolarVolume(context),
  });
  return [{ title: 'Find the molar volume of a gas', lines }];
}

function listMeasurementSteps(context: StepContext): WorkedStep[] {
  return context.rows.flatMap(row => {
    const { amount } = row.input;
    if (amount === undefined || amount.unit === 'equiv') {
      return [];
    }
    const lines = listLinesToMoles(context, row, { value: amount.value, unit: amount.unit });
    const title = amount.unit === 'mol' ? 'Start from the moles of' : 'Find the moles of';
    return { title: `${title} ${row.typesetName}`, lines };
  });
}

/** With a target, equivalents are applied later, once the reactants needed are known. */
function listEquivalentSteps({ solution, rows, formatValue }: StepContext): WorkedStep[] {
  const { equivalentMoles, isComparison } = solution;
  if (equivalentMoles === null || !isComparison) {
    return [];
  }
  const lines = rows
    .filter(row => row.input.amount?.unit === 'equiv')
    .map(row => ({
      text: `${row.typesetName}: ${formatTypedValue(row.input.amount?.value, 'equiv')} × ${formatValue(equivalentMoles, 'mol')}`,
      result: formatValue(getSuppliedMoles(row), 'mol'),
    }));
  return [{ title: 'Turn equivalents into moles', lines }];
}

function listComparisonSteps({ solution, rows, formatValue }: StepContext): WorkedStep[] {
  const comparedRows = rows.filter(row => row.input.amount !== undefined);
  if (!solution.isComparison || comparedRows.length < 2) {
    return [];
  }
  const lines = comparedRows.map(row => ({
    text: `${row.typesetName}: ${formatValue(getSuppliedMoles(row), 'mol')} ÷ ${row.input.coefficient}`,
    result: formatValue(getSuppliedMoles(row) / row.input.coefficient, 'mol'),
  }));
  const limitingNames = rows.filter(row => row.result.isLimiting).map(row => row.typesetName);
  const conclusion = solution.hasExactProportions
    ? 'These are equal, so the reactants are in exact proportions.'
    : `The smallest runs out first: ${formatList(limitingNames)}.`;
  return [
    {
      title: 'Find the limiting reagent',
      lines: [{ text: 'Divide each amount by its coefficient.' }, ...lines, { text: conclusion }],
    },
  ];
}

/** The steps from what was typed to the amount that everything else follows from. */
export function listSupplySteps(context: StepContext): WorkedStep[] {
  return [
    ...listMolarVolumeSteps(context),
    ...listMeasurementSteps(context),
    ...listEquivalentSteps(context),
    ...listComparisonSteps(context),
  ];
}
