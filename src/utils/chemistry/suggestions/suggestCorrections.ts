import type { Catalog } from '../../catalog/types';
import { analyzeEquation, type SolvedEquation } from '../balancing/analyzeEquation';
import { getErrorKind, type Suggestion } from '../equationError';
import { applyEdit, NotationError } from '../parsing/NotationError';

const MAX_CORRECTION_COUNT = 4;
/** Bounds the candidates tried: many for a short text, a few for the longest. */
const MAX_ANALYZED_LENGTH = 2500;

/** Whether the error's corrections are readings of the text, rather than guesses. */
export function hasDefiniteCorrections({ errorCause }: NotationError): boolean {
  return ['ambiguous', 'zero_for_oxygen'].includes(getErrorKind(errorCause));
}

export function getCorrectedTexts(text: string, error: NotationError): string[] {
  // Whoever capitalizes one state label capitalizes them all.
  return error.errorCause === 'ambiguous_state'
    ? ['(s)', 'S'].map(replacement => text.replace(/\( *S\.? *\)/g, replacement))
    : error.corrections.map(edit => applyEdit(text, edit));
}

function getReadingKey({ terms }: SolvedEquation): string {
  return terms.map(({ text, formula }) => text.side + formula.formula + text.stateLabel).join();
}

/**
 * Follows each candidate text through any further errors until it parses. Returns those that
 * balance, followed by the others if areCandidatesDefinite.
 */
export function suggestCorrections(
  candidates: string[],
  areCandidatesDefinite: boolean,
  catalog: Catalog,
): Suggestion[] {
  const pendingTexts = [...new Set(candidates)];
  const readingKeys = new Set<string>();
  const balancedTexts: string[] = [];
  const unbalancedTexts: string[] = [];
  for (let length = 0; pendingTexts.length > 0 && length < MAX_ANALYZED_LENGTH;) {
    const [text] = pendingTexts.splice(0, 1);
    length += text.length + 1;
    const analysis = analyzeEquation(text, catalog);
    if (analysis instanceof NotationError) {
      const index = hasDefiniteCorrections(analysis) ? 0 : pendingTexts.length;
      pendingTexts.splice(index, 0, ...getCorrectedTexts(text, analysis));
    } else if (!readingKeys.has(getReadingKey(analysis))) {
      readingKeys.add(getReadingKey(analysis));
      (analysis.coefficients ? balancedTexts : unbalancedTexts).push(text);
    }
  }
  return [...balancedTexts, ...(areCandidatesDefinite ? unbalancedTexts : [])]
    .slice(0, MAX_CORRECTION_COUNT)
    .map(text => ({ kind: 'correction', inputText: text.replace(/ +/g, ' ').trim() }));
}
