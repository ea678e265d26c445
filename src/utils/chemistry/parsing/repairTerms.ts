import type { Catalog } from '../../catalog/types';
import { chooseReadings, hasSameElements } from './chooseReadings';
import { createNameError, findAlternatives } from './findAlternatives';
import { isKnownFormula } from './isKnownFormula';
import { applyEdit, catchNotationError, createRange, NotationError } from './NotationError';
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
    (recasedText, { text: { formulaStart, formulaText } }) =>
      applyEdit(recasedText, {
        ...createRange(formulaStart, formulaText.length),
        replacement: formulaText,
      }),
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

/** "watter" happens to spell WAtTEr, which is no reason to report tungsten on one side only. */
function rejectMisspelledName(termTexts: TermText[], terms: Term[], catalog: Catalog): void {
  const word = termTexts.find(
    ({ formulaText }, index) =>
      PLAIN_WORD.test(formulaText) && !isKnownFormula(terms[index].formula, catalog),
  );
  if (word && !hasSameElements(terms)) {
    throw createNameError(word);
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
  const [differingTerm] = termTexts.filter(
    (_, index) => readings[0][index].text.formulaText !== readings[1][index].text.formulaText,
  );
  throw new NotationError(
    'ambiguous_case',
    createRange(differingTerm.formulaStart, differingTerm.formulaText.length),
    readings
      .slice(0, MAX_CASE_CORRECTIONS)
      .map(terms => ({ start: 0, end: text.length, replacement: applyRecasing(text, terms) })),
  );
}
