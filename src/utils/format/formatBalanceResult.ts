import type { ReactionType } from '../chemistry/classifyReaction';
import { CHARGE_LABEL } from '../chemistry/balancing/buildMatrix';
import type { CoefficientCheck } from '../chemistry/balancing/checkTypedCoefficients';
import { formatReferenceValue } from './formatNumber';

export const REACTION_TYPE_LABELS: Record<ReactionType, string> = {
  combustion: 'Combustion',
  synthesis: 'Synthesis',
  decomposition: 'Decomposition',
  single_replacement: 'Single replacement',
  double_replacement: 'Double replacement',
  neutralization: 'Neutralization',
  half_reaction: 'Half-reaction',
};

export function formatConservedLabel(label: string): string {
  return label === CHARGE_LABEL ? 'Charge' : label;
}

/** A side's total of atoms, or its signed charge. */
export function formatConservedTotal(label: string, total: number): string {
  return `${label === CHARGE_LABEL && total > 0 ? '+' : ''}${formatReferenceValue(total)}`;
}

export function formatCoefficientCheck(check: CoefficientCheck): {
  title: string;
  message?: string;
} {
  switch (check.status) {
    case 'correct':
      return { title: 'Your coefficients were right' };
    case 'proportional':
      return {
        title: 'Your coefficients balance too',
        message: 'The result has the same ratio in the smallest whole numbers.',
      };
    case 'incorrect':
      return {
        title: 'Your coefficients did not balance',
        message: check.unbalancedRows
          .map(({ label, reactantTotal, productTotal }) => {
            const [left, right] = [reactantTotal, productTotal].map(total =>
              formatConservedTotal(label, total),
            );
            return `${formatConservedLabel(label)} was ${left} on the left and ${right} on the right.`;
          })
          .join('\n'),
      };
  }
}
