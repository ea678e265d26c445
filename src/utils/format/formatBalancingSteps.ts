import { CHARGE_LABEL } from '../chemistry/balancing/buildMatrix';
import type { BalancingSteps, ConservationEquation } from '../chemistry/getBalancingSteps';
import type { BalancedEquation, Side } from '../chemistry/types';
import { formatConservedLabel } from './formatBalanceResult';

export interface StepLine {
  label: string;
  text: string;
}

export interface StepText {
  title: string;
  explanation: string;
  lines: StepLine[];
}

export function getUnknownName(speciesIndex: number): string {
  return String.fromCharCode('a'.charCodeAt(0) + speciesIndex);
}

function formatSum(
  equation: BalancedEquation,
  { counts }: ConservationEquation,
  side: Side,
): string {
  const sum = counts
    .map((count, index) => {
      const factor = Math.abs(count) === 1 ? '' : Math.abs(count);
      return count === 0 || equation.species[index].side !== side
        ? ''
        : ` ${count < 0 ? '−' : '+'} ${factor}${getUnknownName(index)}`;
    })
    .join('');
  return sum.replace(/^ \+ /, '').replace(/^ − /, '−') || '0';
}

function formatSolution(equation: BalancedEquation, steps: BalancingSteps): StepText {
  const { startIndex, deductions, values } = steps;
  const formatValue = (index: number): string => `${getUnknownName(index)} = ${values[index]}`;
  const remainingLabel = equation.hasOtherBalances ? 'As typed' : 'Together';
  const remainingIndexes = deductions.flatMap(step =>
    step.label === null ? step.speciesIndex : [],
  );
  const remainingAdvice = equation.hasOtherBalances
    ? ' The equations leave a choice, which your coefficients settle.'
    : ' Solve the equations that are left together.';
  return {
    title: 'Solve',
    explanation:
      'Only the ratio matters, so set one unknown to 1 and substitute.' +
      (remainingIndexes.length > 0 ? remainingAdvice : ''),
    lines: [
      { label: 'Set', text: formatValue(startIndex) },
      ...deductions.flatMap(({ speciesIndex, label }) =>
        label === null ? [] : { label: `From ${label}`, text: formatValue(speciesIndex) },
      ),
      ...(remainingIndexes.length > 0
        ? [{ label: remainingLabel, text: remainingIndexes.map(formatValue).join('\n') }]
        : []),
    ],
  };
}

function formatScaling(
  { species }: BalancedEquation,
  { values, multiplier }: BalancingSteps,
): StepText {
  const title = 'Scale to whole numbers';
  if (multiplier === 1) {
    return { title, explanation: 'The values are whole numbers already.', lines: [] };
  }
  return {
    title,
    explanation: `Multiply each value by ${multiplier}, the least common denominator.`,
    lines: species.map(({ coefficient }, index) => ({
      label: getUnknownName(index),
      text: `${values[index]} × ${multiplier} = ${coefficient}`,
    })),
  };
}

/** The steps that follow naming the unknowns: conservation, solution and scaling. */
export function formatBalancingSteps(
  equation: BalancedEquation,
  steps: BalancingSteps,
): StepText[] {
  const hasCharge = steps.equations.some(({ label }) => label === CHARGE_LABEL);
  const conservation = {
    title: hasCharge ? 'Conserve each element and the charge' : 'Conserve each element',
    explanation: 'The total on the left equals the total on the right.',
    lines: steps.equations.map(row => ({
      label: formatConservedLabel(row.label),
      text: `${formatSum(equation, row, 'reactant')} = ${formatSum(equation, row, 'product')}`,
    })),
  };
  return [conservation, formatSolution(equation, steps), formatScaling(equation, steps)];
}
