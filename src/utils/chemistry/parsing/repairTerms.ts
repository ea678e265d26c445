import type { Catalog } from '../../catalog/types';
import { chooseReadings, hasSameElements } from './chooseReadings';
import { findAlternatives } from './findAlternatives';
import { isKnownFormula } from './isKnownFormula';
import {
  applyEdit,
  catchNotationError,
  createMisreadingError,
  getFormulaRange,
  NotationError,
} from './NotationError';
import type { Term, TermText } from './types';

const MAX_CASE_CORRECTIONS = 4;
const PLAIN_WORD = /^[A-Z]?[a-z]{4,}$/;

function findRecasedReadings(termTexts: TermText[], catalog: Catalog): Term[][] {
  return chooseReadings(
    termTexts.map(termText => findAlternatives(termText, catalog)),
    catalog,
  );
}

/** Writes the letter case of terms back into text. Recasing keeps every offset. */
export function applyRecasing(text: string, terms: Term[]): string {
  return terms.reduce(
    (recasedText, { text: termText }) =>
      applyEdit(recasedText, { ...getFormulaRange(termText), replacement: termText.formulaText }),
    text,
  );
}

/** The more plausible letter cases of an equation that parses as typed. */
export function findRecasedTexts(text: string, terms: Term[], catalog: Catalog): string[] {
  const termTexts = terms.map(term => term.text);
  const readings = catchNotationError(() => findRecasedReadings(termTexts, catalog));
  return readings instanceof NotationError
    ? []
    : readings
        .slice(0, MAX_CASE_CORRECTIONS)
        .map(reading => applyRecasing(text, reading))
        .filter(recasedText => recasedText !== text);
}

/** Offers readings, which are at least two letter cases of text. */
export function createCaseError(text: string, readings: Term[][]): NotationError {
  const [first, second] = readings;
  const [{ text: differingText }] = first.filter(
    (term, index) => term.text.formulaText !== second[index].text.formulaText,
  );
  return new NotationError(
    'ambiguous_case',
    getFormulaRange(differingText),
    readings
      .slice(0, MAX_CASE_CORRECTIONS)
      .map(terms => ({ start: 0, end: text.length, replacement: applyRecasing(text, terms) })),
  );
}

/** "watter" happens to spell WAtTEr, which is no reason to report tungsten on one side only. */
function rejectMisspelledName(termTexts: TermText[], terms: Term[], catalog: Catalog): void {
  const word = termTexts.find(
    ({ formulaText }, index) =>
      PLAIN_WORD.test(formulaText) && !isKnownFormula(terms[index].formula, catalog),
  );
  if (word && !hasSameElements(terms)) {
    throw createMisreadingError('unknown_name', word);
  }
}

/** Reads terms that fail as typed, with typedError, as names or in another letter case. */
export function repairTerms(
  text: string,
  termTexts: TermText[],
  typedError: NotationError,
  catalog: Catalog,
): Term[] {
  const readings = findRecasedReadings(termTexts, catalog);
  if (readings.length === 0) {
    throw typedError;
  }
  if (readings.length === 1) {
    rejectMisspelledName(termTexts, readings[0], catalog);
    return readings[0];
  }
  throw createCaseError(text, readings);
}
