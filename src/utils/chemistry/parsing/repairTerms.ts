import type { Catalog } from '../../catalog/types';
import { getSymbolTable } from '../getSymbolTable';
import { chooseReadings } from './chooseReadings';
import { findRecasings } from './findRecasings';
import { applyEdit, catchNotationError, createRange, NotationError } from './NotationError';
import { readFormula } from './readFormula';
import { readName } from './readName';
import type { Term, TermText } from './types';

const MAX_CASE_CORRECTIONS = 4;
const WORD = /^[a-z].{2}|[a-z]{4}/;

function findAlternatives(text: TermText, catalog: Catalog): Term[] {
  const { formulaText, formulaStart } = text;
  const symbolTable = getSymbolTable(catalog);
  const readSpelling = (spelling: string): Term | NotationError =>
    catchNotationError(() => ({
      text: { ...text, formulaText: spelling },
      formula: readFormula(spelling, formulaStart, symbolTable),
      namedSubstanceId: null,
    }));
  const asTyped = readSpelling(formulaText);
  const recasings = findRecasings(formulaText, symbolTable).map(readSpelling);
  const terms = recasings.flatMap(term => (term instanceof NotationError ? [] : [term]));
  if (!(asTyped instanceof NotationError)) {
    return terms.length > 0 ? terms : [asTyped];
  }
  const namedTerm = readName(text, terms.length > 0, catalog);
  if (namedTerm) {
    return [namedTerm];
  }
  if (asTyped.errorCause !== 'unknown_symbol') {
    throw asTyped;
  }
  if (terms.length > 0) {
    return terms;
  }
  // The letters are symbols, so the fault is another one: "c02".
  if (recasings.length > 0) {
    throw recasings[0];
  }
  throw WORD.test(formulaText)
    ? new NotationError('unknown_name', createRange(formulaStart, formulaText.length))
    : asTyped;
}

/** The most plausible readings of the terms in any letter case. */
export function findRecasedReadings(termTexts: TermText[], catalog: Catalog): Term[][] {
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
