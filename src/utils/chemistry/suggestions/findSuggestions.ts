import type { Catalog } from '../../catalog/types';
import {
  analyzeEquation,
  isBalanced,
  type Analysis,
  type SolvedEquation,
} from '../balancing/analyzeEquation';
import { orientVector } from '../balancing/diagnoseEquation';
import type { Suggestion } from '../equationError';
import { MAX_EQUATION_LENGTH } from '../limits';
import { catchNotationError, NotationError } from '../parsing/NotationError';
import { applyRecasing, findRecasedReadings } from '../parsing/repairTerms';
import { findRespellings } from './findRespellings';
import { suggestCompletions } from './suggestCompletions';
import {
  getCorrectedTexts,
  hasDefiniteCorrections,
  suggestCorrections,
} from './suggestCorrections';
import { suggestSeparateReactions } from './suggestSeparateReactions';
import { isIdentityReaction, writeReaction } from './writeReaction';

function suggestForNotation(text: string, error: NotationError, catalog: Catalog): Suggestion[] {
  const correctedTexts = getCorrectedTexts(text, error);
  return hasDefiniteCorrections(error)
    ? suggestCorrections(correctedTexts, true, catalog)
    : suggestCorrections([...findRespellings(text), ...correctedTexts], false, catalog);
}

function findRecasedTexts(text: string, { terms }: SolvedEquation, catalog: Catalog): string[] {
  const termTexts = terms.map(term => term.text);
  const readings = catchNotationError(() => findRecasedReadings(termTexts, catalog));
  return readings instanceof NotationError
    ? []
    : readings.map(reading => applyRecasing(text, reading)).filter(recased => recased !== text);
}

function suggestRearrangement({ terms, basis }: SolvedEquation): Suggestion[] {
  const vector = orientVector(basis[0]);
  const inputText = writeReaction(terms, vector);
  const kind = vector.some(entry => entry < 0n) ? 'species_moved' : 'species_removed';
  return isIdentityReaction(inputText) ? [] : [{ kind, inputText }];
}

function suggestForChemistry(equation: SolvedEquation, catalog: Catalog): Suggestion[] {
  if (equation.basis.length > 1) {
    return suggestSeparateReactions(equation);
  }
  const rearrangements = equation.basis.length === 1 ? suggestRearrangement(equation) : [];
  return rearrangements.some(({ kind }) => kind === 'species_moved')
    ? rearrangements
    : [...suggestCompletions(equation.terms, catalog), ...rearrangements];
}

/** Equations that the user may have meant by the normalized text. Each of them parses. */
export function findSuggestions(text: string, analysis: Analysis, catalog: Catalog): Suggestion[] {
  const suggestions =
    analysis instanceof NotationError
      ? suggestForNotation(text, analysis, catalog)
      : [
          ...suggestCorrections(
            [...findRespellings(text), ...findRecasedTexts(text, analysis, catalog)],
            false,
            catalog,
          ),
          ...suggestForChemistry(analysis, catalog).filter(({ inputText }) =>
            isBalanced(analyzeEquation(inputText, catalog)),
          ),
        ];
  return suggestions.filter(
    ({ inputText }, index) =>
      inputText.length <= MAX_EQUATION_LENGTH &&
      suggestions.findIndex(other => other.inputText === inputText) === index,
  );
}
