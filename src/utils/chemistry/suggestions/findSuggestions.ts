import type { Catalog } from '../../catalog/types';
import { analyzeEquation, isBalanced, type Analysis } from '../balancing/analyzeEquation';
import { orientVector } from '../balancing/diagnoseEquation';
import type { SolvedEquation } from '../balancing/solveEquation';
import type { Suggestion } from '../equationError';
import { MAX_EQUATION_LENGTH } from '../limits';
import { NotationError } from '../parsing/NotationError';
import { findRecasedTexts } from '../parsing/repairTerms';
import { findRespellings } from './findRespellings';
import { suggestCompletions } from './suggestCompletions';
import {
  getCorrectedTexts,
  hasDefiniteCorrections,
  suggestCorrections,
} from './suggestCorrections';
import { suggestSeparateReactions } from './suggestSeparateReactions';
import { isIdentityReaction, writeReaction } from './writeReaction';

function suggestRearrangement({ terms, basis }: SolvedEquation): Suggestion[] {
  const vector = orientVector(basis[0]);
  const inputText = writeReaction(terms, vector);
  const kind = vector.some(entry => entry < 0n) ? 'species_moved' : 'species_removed';
  return isIdentityReaction(inputText) ? [] : [{ kind, inputText }];
}

function suggestForChemistry(
  text: string,
  equation: SolvedEquation,
  catalog: Catalog,
): Suggestion[] {
  const { terms, basis } = equation;
  const candidates = [...findRespellings(text), ...findRecasedTexts(text, terms, catalog)];
  const corrections = suggestCorrections(candidates, false, catalog);
  const rearrangements = basis.length === 1 ? suggestRearrangement(equation) : [];
  const isExplained = corrections.length > 0 || rearrangements[0]?.kind === 'species_moved';
  const reactions =
    basis.length > 1
      ? suggestSeparateReactions(equation)
      : [...(isExplained ? [] : suggestCompletions(terms, catalog)), ...rearrangements];
  return [
    ...corrections,
    ...reactions.filter(({ inputText }) => isBalanced(analyzeEquation(inputText, catalog))),
  ];
}

/** Equations that the user may have meant by the normalized text. Each of them parses. */
export function findSuggestions(text: string, analysis: Analysis, catalog: Catalog): Suggestion[] {
  const suggestions =
    analysis instanceof NotationError
      ? suggestCorrections(
          getCorrectedTexts(text, analysis, catalog),
          hasDefiniteCorrections(analysis),
          catalog,
        )
      : suggestForChemistry(text, analysis, catalog);
  return suggestions.filter(
    ({ inputText }, index) =>
      inputText.length <= MAX_EQUATION_LENGTH &&
      suggestions.findIndex(other => other.inputText === inputText) === index,
  );
}
