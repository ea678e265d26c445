import { CHARGE_LABEL } from '../chemistry/balancing/buildMatrix';
import type { BalancingSteps, ConservationEquation } from '../chemistry/getBalancingSteps';
import type { BalancedEquation, Side } from '../chemistry/types';
import { formatConservedLabel } from './formatBalanceResult';
import { typesetFormula } from './typesetFormula';
import type { WorkedStep } from './workedStep';

const NO_BREAK_SPACE = '\u00A0';

function getUnknownName(speciesIndex: number): string {
  return String.fromCharCode('a'.charCodeAt(0) + speciesIndex);
}

function formatUnknowns({ species }: BalancedEquation): WorkedStep {
  const formatSide = (side: Side): string =>
    species
      .flatMap((term, index) =>
        term.side === side
          ? getUnknownName(index) + NO_BREAK_SPACE + typesetFormula(term.formula)
          : [],
      )
      .join(' + ');
  return {
    title: 'Give each species an unknown',
    lines: [{ text: `${formatSide('reactant')} → ${formatSide('product')}` }],
  };
}

function formatConservation({ species }: BalancedEquation, steps: BalancingSteps): WorkedStep {
  const formatSum = ({ counts }: ConservationEquation, side: Side): string => {
    const terms = counts.map((count, index) => {
      const factor = Math.abs(count) === 1 ? '' : Math.abs(count);
      const isPresent = count !== 0 && species[index].side === side;
      return isPresent ? ` ${count < 0 ? '−' : '+'} ${factor}${getUnknownName(index)}` : '';
    });
    return terms.join('').replace(/^ \+ /, '').replace(/^ − /, '−') || '0';
  };
  const hasCharge = steps.equations.some(({ label }) => label === CHARGE_LABEL);
  return {
    title: hasCharge ? 'Conserve each element and the charge' : 'Conserve each element',
    lines: steps.equations.map(row => ({
      text: `${formatConservedLabel(row.label)}: ${formatSum(row, 'reactant')} = ${formatSum(row, 'product')}`,
    })),
  };
}

function formatRatioStep(
  { hasOtherBalances }: BalancedEquation,
  steps: BalancingSteps,
): WorkedStep {
  const { startIndex, deductions, values } = steps;
  const jointSource = hasOtherBalances ? 'From your coefficients' : 'Solving the rest together';
  return {
    title: 'Solve for the ratio',
    lines: [
      { text: `Set ${getUnknownName(startIndex)}`, result: values[startIndex] },
      ...deductions.map(({ speciesIndex, label }) => ({
        text: `${label === null ? jointSource : `From ${label}`}, ${getUnknownName(speciesIndex)}`,
        result: values[speciesIndex],
      })),
    ],
  };
}

function formatScaling({ species }: BalancedEquation, steps: BalancingSteps): WorkedStep {
  const { values, multiplier } = steps;
  const products = species.map(({ coefficient }, index) => ({
    text: `${getUnknownName(index)} = ${values[index]} × ${multiplier}`,
    result: String(coefficient),
  }));
  return {
    title: 'Scale to whole numbers',
    lines:
      multiplier === 1
        ? [{ text: 'The values are whole numbers already.' }]
        : [{ text: `Multiply by the least common denominator, ${multiplier}.` }, ...products],
  };
}

export function formatBalancingSteps(
  equation: BalancedEquation,
  steps: BalancingSteps,
): WorkedStep[] {
  return [
    formatUnknowns(equation),
    formatConservation(equation, steps),
    formatRatioStep(equation, steps),
    formatScaling(equation, steps),
  ];
}
