import type { SolvedEquation } from '../balancing/solveEquation';
import type { Suggestion } from '../equationError';
import { findElementaryReactions, getSupport } from './findElementaryReactions';
import { findOxygenReleaseBalance } from './findOxygenReleaseBalance';
import { findSmallestBalance } from './findSmallestBalance';
import { isIdentityReaction, writeReaction } from './writeReaction';

const MAX_SEPARATE_REACTIONS = 4;

function suggestSmallestBalance({ terms, basis }: SolvedEquation): Suggestion[] {
  const { coefficients, isProvenSmallest } = findSmallestBalance(basis);
  const kind = isProvenSmallest ? 'smallest_balance' : 'other_balance';
  return coefficients ? [{ kind, inputText: writeReaction(terms, coefficients, true) }] : [];
}

/** The reactions that an equation with several balances combines, and one balance of it all. */
export function suggestSeparateReactions(equation: SolvedEquation): Suggestion[] {
  const { terms, basis } = equation;
  const reactions = findElementaryReactions(basis).sort(
    (left, right) => getSupport(left) - getSupport(right),
  );
  const reactionTexts = new Set(reactions.map(reaction => writeReaction(terms, reaction)));
  const suggestions: Suggestion[] = [...reactionTexts]
    .filter(inputText => !isIdentityReaction(inputText))
    .slice(0, MAX_SEPARATE_REACTIONS)
    .map(inputText => ({ kind: 'separate_reaction', inputText }));
  const oxygenBalance = findOxygenReleaseBalance(equation);
  return oxygenBalance
    ? [
        { kind: 'oxygen_release', inputText: writeReaction(terms, oxygenBalance, true) },
        ...suggestions,
      ]
    : [...suggestions, ...suggestSmallestBalance(equation)];
}
