import type { SolvedEquation } from '../balancing/analyzeEquation';
import type { Suggestion } from '../equationError';
import { findElementaryReactions, getSupport } from './findElementaryReactions';
import { findSmallestBalance } from './findSmallestBalance';
import { isIdentityReaction, writeReaction } from './writeReaction';

const MAX_SEPARATE_REACTIONS = 4;

/** The reactions that an equation with several balances combines, then one balance of it all. */
export function suggestSeparateReactions({ terms, basis }: SolvedEquation): Suggestion[] {
  const reactions = findElementaryReactions(basis).sort(
    (left, right) => getSupport(left) - getSupport(right),
  );
  const reactionTexts = new Set(reactions.map(reaction => writeReaction(terms, reaction)));
  const suggestions: Suggestion[] = [...reactionTexts]
    .filter(inputText => !isIdentityReaction(inputText))
    .slice(0, MAX_SEPARATE_REACTIONS)
    .map(inputText => ({ kind: 'separate_reaction', inputText }));
  const { coefficients, isProvenSmallest } = findSmallestBalance(basis);
  if (coefficients) {
    suggestions.push({
      kind: isProvenSmallest ? 'smallest_balance' : 'other_balance',
      inputText: writeReaction(terms, coefficients, true),
    });
  }
  return suggestions;
}
