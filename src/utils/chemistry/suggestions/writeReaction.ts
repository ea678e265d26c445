import { formatEquation } from '../../format/formatEquation';
import type { Term } from '../parsing/types';

/**
 * Writes the terms that take part according to vector, a solution of their matrix: a term with a
 * negative entry changes sides. Coefficients are written only when hasCoefficients is true.
 */
export function writeReaction(terms: Term[], vector: bigint[], hasCoefficients = false): string {
  const species = terms.map(({ text, formula }, index) => ({
    formula: formula.formula,
    stateLabel: text.stateLabel,
    side:
      (text.side === 'reactant') === vector[index] > 0n
        ? ('reactant' as const)
        : ('product' as const),
    coefficient: hasCoefficients ? Number(vector[index]) : 1,
  }));
  return formatEquation({ species: species.filter((_, index) => vector[index] !== 0n) });
}

/** True for "H2O → H2O", which is not worth suggesting. */
export function isIdentityReaction(reactionText: string): boolean {
  const [reactantText, productText] = reactionText.split(' → ');
  return reactantText === productText;
}
