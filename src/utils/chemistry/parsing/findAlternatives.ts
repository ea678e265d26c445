import type { Catalog } from '../../catalog/types';
import { getSymbolTable } from '../getSymbolTable';
import { findRecasings } from './findRecasings';
import { catchNotationError, createEdits, createRange, NotationError } from './NotationError';
import { readFormula } from './readFormula';
import { readName } from './readName';
import { rejectAbbreviation } from './rejectAbbreviation';
import type { Term, TermText } from './types';

const WORD = /^[a-z].{2}|[a-z]{4}/;
const PHRASE = /^[a-z]{4,}(?: [a-z]+)+$/i;
const INNER_STATE = /\((?:s|l|g|aq)\)(?= *\d*[A-Z([])/;
// Recasing would turn the note in NaCl(cr) into chromium.
const TRAILING_NOTE = /(?<=[A-Z].*)\([a-z. ]+\)$/;
/** A capital after the first letter, among small ones, is not the keyboard's doing. */
const DELIBERATE_CASE = /^(?=.*[a-z]).+[A-Z]/;

export function createNameError({ formulaText, formulaStart }: TermText): NotationError {
  return new NotationError('unknown_name', createRange(formulaStart, formulaText.length));
}

function rejectLowerCaseLabel({ formulaText, formulaStart }: TermText): void {
  const state = INNER_STATE.exec(formulaText);
  if (state) {
    const range = createRange(formulaStart + state.index, state[0].length);
    throw new NotationError('missing_plus', range, createEdits(range, [`${state[0]} + `]));
  }
  const note = TRAILING_NOTE.exec(formulaText);
  if (note) {
    const range = createRange(formulaStart + note.index, note[0].length);
    throw new NotationError('unknown_state', range, createEdits(range, ['']));
  }
}

/** What one term may stand for: a name, or a formula in any letter case. Never empty. */
export function findAlternatives(text: TermText, catalog: Catalog): Term[] {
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
    return terms.length === 0 || DELIBERATE_CASE.test(formulaText) ? [asTyped] : terms;
  }
  const namedTerm = readName(text, terms, catalog);
  if (namedTerm) {
    return [namedTerm];
  }
  if (asTyped.errorCause !== 'unknown_symbol') {
    throw asTyped;
  }
  rejectLowerCaseLabel(text);
  // Recasing would turn PhBr into PHBr.
  if (DELIBERATE_CASE.test(formulaText)) {
    rejectAbbreviation(text, formulaText);
  }
  if (terms.length > 0) {
    return terms;
  }
  // The letters are symbols, so the fault is another one, as in "c02".
  if (recasings.length > 0 && !PHRASE.test(formulaText)) {
    throw recasings[0];
  }
  throw WORD.test(formulaText) ? createNameError(text) : asTyped;
}
