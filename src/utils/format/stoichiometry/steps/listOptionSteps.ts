import { convertToMoles } from '../../../chemistry/stoichiometry/amounts';
import { formatTypedValue } from '../../formatQuantity';
import type { WorkedLine, WorkedStep } from '../../workedStep';
import type { RowFormatter } from '../createRowFormatter';
import { needsPortion } from '../describeRowResult';
import { getSupplyUnit, getSupplyValue } from '../describeSupply';
import { listPortionLines } from './listLinesFromMoles';
import { listLinesToMoles } from './listLinesToMoles';
import { restateQuantity, type StepContext } from './stepContext';

type StepBuilder = (context: StepContext, row: RowFormatter) => WorkedStep | null;

const buildLeftoverStep: StepBuilder = (_context, row) => {
  if (!row.result.leftoverAmounts) {
    return null;
  }
  const used = getSupplyValue(row, row.result);
  const leftover = getSupplyValue(row, row.result.leftoverAmounts);
  const formatValue = (value: number): string => row.formatValue(value, getSupplyUnit(row));
  const text = `Supplied − used = ${formatValue(used + leftover)} − ${formatValue(used)}`;
  return {
    title: `Find the ${row.typesetName} left over`,
    lines: [{ text, result: formatValue(leftover) }],
  };
};

const buildPortionStep: StepBuilder = (context, row) => {
  const { solution, formatValue } = context;
  const { suppliedAmounts, moles } = row.result;
  if (!suppliedAmounts || !needsPortion(solution, row)) {
    return null;
  }
  const lines: WorkedLine[] = [];
  const result = formatValue(suppliedAmounts.moles, 'mol');
  const { amount } = row.input;
  if (amount?.unit === 'equiv' && solution.equivalentMoles !== null) {
    const referenceText = formatValue(solution.equivalentMoles, 'mol');
    lines.push({
      text: `n = ${formatTypedValue(amount.value, 'equiv')} × ${referenceText}`,
      result,
    });
  } else if (amount === undefined && suppliedAmounts.moles > moles) {
    const yieldText = formatValue((100 * moles) / suppliedAmounts.moles, '%');
    lines.push({ text: `Allow for losses: ${formatValue(moles, 'mol')} ÷ ${yieldText}`, result });
  }
  lines.push(...listPortionLines(context, row, suppliedAmounts));
  return { title: `Find how much ${row.typesetName} to take`, lines };
};

const buildExpectationStep: StepBuilder = (context, row) => {
  const { solution, formatValue } = context;
  const { expectedAmounts, moles } = row.result;
  if (!expectedAmounts) {
    return null;
  }
  const yieldLine = {
    text: `n = ${formatValue(moles, 'mol')} × ${formatTypedValue(solution.expectedYieldPercent, '%')}`,
    result: formatValue(expectedAmounts.moles, 'mol'),
  };
  const isYieldApplied = expectedAmounts.moles < moles * (1 - 1e-9);
  return {
    title: `Find how much ${row.typesetName} to expect`,
    lines: [
      ...(isYieldApplied ? [yieldLine] : []),
      ...listPortionLines(context, row, expectedAmounts),
    ],
  };
};

const buildConcentrationStep: StepBuilder = ({ formatValue }, { input, result, typesetName }) => {
  if (!input.solutionVolume || result.foundConcentrationMolPerL === null) {
    return null;
  }
  const volume = restateQuantity(input.solutionVolume, 'L');
  const molesText = formatValue((result.suppliedAmounts ?? result).moles, 'mol');
  const line = {
    text: `c = n ÷ V = ${molesText} ÷ ${volume.text}`,
    result: formatValue(result.foundConcentrationMolPerL, 'mol/L'),
  };
  return { title: `Find the concentration of ${typesetName}`, lines: [...volume.lines, line] };
};

const buildPurityStep: StepBuilder = ({ formatValue }, { input, result, typesetName }) => {
  if (!input.sampleMass || result.foundPurityPercent === null) {
    return null;
  }
  const sample = restateQuantity(input.sampleMass, 'g');
  const massText = formatValue((result.suppliedAmounts ?? result).moles * input.molarMass, 'g');
  const line = {
    text: `Found ÷ sample = ${massText} ÷ ${sample.text} × 100%`,
    result: formatValue(result.foundPurityPercent, '%'),
  };
  return { title: `Find the purity of the ${typesetName} sample`, lines: [...sample.lines, line] };
};

const buildYieldStep: StepBuilder = (context, row) => {
  const { solution, formatValue } = context;
  const { actualAmount } = row.input;
  const { percentYield } = row.result;
  if (!actualAmount || percentYield === null) {
    return null;
  }
  const actualMoles =
    convertToMoles(actualAmount, row.input, solution.conditions.molarVolumeLPerMol) ?? NaN;
  const theoreticalText = formatValue((100 * actualMoles) / percentYield, 'mol');
  const line = {
    text: `Isolated ÷ theoretical = ${formatValue(actualMoles, 'mol')} ÷ ${theoreticalText} × 100%`,
    result: formatValue(percentYield, '%'),
  };
  return {
    title: `Find the percent yield of ${row.typesetName}`,
    lines: [...listLinesToMoles(context, row, actualAmount), line],
  };
};

const STEP_BUILDERS = [
  buildLeftoverStep,
  buildPortionStep,
  buildExpectationStep,
  buildConcentrationStep,
  buildPurityStep,
  buildYieldStep,
];

/** The steps that the rows' options and the limiting reagent add to the basic calculation. */
export function listOptionSteps(context: StepContext): WorkedStep[] {
  return STEP_BUILDERS.flatMap(buildStep =>
    context.rows.flatMap(row => buildStep(context, row) ?? []),
  );
}
