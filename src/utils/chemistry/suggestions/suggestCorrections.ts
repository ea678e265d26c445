import { suggestQueries } from '../../catalog/search/suggestQueries';
import type { Catalog } from '../../catalog/types';
import { analyzeEquation } from '../balancing/analyzeEquation';
import { getErrorKind, type ErrorCause, type Suggestion } from '../equationError';
import { applyEdit, createEdits, NotationError, type TextEdit } from '../parsing/NotationError';
import { applyRecasing } from '../parsing/repairTerms';
import { findRespellings } from './findRespellings';

const MAX_CORRECTION_COUNT = 4;
/** Bounds the candidates tried: many for a short text, a few for the longest. */
const MAX_ANALYZED_LENGTH = 2500;
const DEFINITE_CAUSES: ErrorCause[] = [
  'zero_for_oxygen',
  'missing_punctuation',
  'group_abbreviation',
];

/** Whether the error's corrections are readings of the text, rather than guesses. */
export function hasDefiniteCorrections({ errorCause }: NotationError): boolean {
  return getErrorKind(errorCause) === 'ambiguous' || DEFINITE_CAUSES.includes(errorCause);
}

function findNameCorrections(
  text: string,
  { errorCause, range }: NotationError,
  catalog: Catalog,
): TextEdit[] {
  return errorCause === 'unknown_name' && range
    ? createEdits(range, suggestQueries(text.slice(range.start, range.end), catalog))
    : [];
}

export function getCorrectedTexts(text: string, error: NotationError, catalog: Catalog): string[] {
  if (error.errorCause === 'ambiguous_state') {
    // Whoever capitalizes one state label capitalizes them all.
    return ['(s)', 'S'].map(replacement => text.replace(/\( *S\.? *\)/g, replacement));
  }
  if (error.errorCause === 'upper_case_symbol' && error.range) {
    const letters = text.slice(error.range.start, error.range.end);
    return [text.split(letters).join(letters[0] + letters.slice(1).toLowerCase())];
  }
  const edits = [...error.corrections, ...findNameCorrections(text, error, catalog)];
  const editedTexts = edits.map(edit => applyEdit(text, edit));
  return hasDefiniteCorrections(error) ? editedTexts : [...findRespellings(text), ...editedTexts];
}

/**
 * Follows each candidate text through any further errors until it parses. Returns every reading
 * if areCandidatesDefinite, those that balance first; otherwise only the first that balances.
 */
export function suggestCorrections(
  candidates: string[],
  areCandidatesDefinite: boolean,
  catalog: Catalog,
): Suggestion[] {
  const pendingTexts = [...candidates];
  const balancedTexts: string[] = [];
  const unbalancedTexts: string[] = [];
  const maxCount = areCandidatesDefinite ? MAX_CORRECTION_COUNT : 1;
  let remainingLength = MAX_ANALYZED_LENGTH;
  while (pendingTexts.length > 0 && remainingLength > 0 && balancedTexts.length < maxCount) {
    const [text] = pendingTexts.splice(0, 1);
    remainingLength -= text.length + 1;
    const analysis = analyzeEquation(text, catalog);
    if (analysis instanceof NotationError) {
      const index = hasDefiniteCorrections(analysis) ? 0 : pendingTexts.length;
      pendingTexts.splice(index, 0, ...getCorrectedTexts(text, analysis, catalog));
    } else {
      const tidyText = applyRecasing(text, analysis.terms).replace(/ +/g, ' ').trim();
      (analysis.coefficients ? balancedTexts : unbalancedTexts).push(tidyText);
    }
  }
  return [...balancedTexts, ...(areCandidatesDefinite ? unbalancedTexts : [])]
    .slice(0, maxCount)
    .map(inputText => ({ kind: 'correction', inputText }));
}
