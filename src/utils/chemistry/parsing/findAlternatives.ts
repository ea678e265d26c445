import type { Catalog } from '../../catalog/types';
import { hasDeliberateCase } from './characters';
import { isKnownFormula, isListedAsWritten } from './isKnownFormula';
import {
  catchNotationError,
  createEdits,
  createMisreadingError,
  createRange,
  getFormulaRange,
  NotationError,
} from './NotationError';
import { readIonName } from './readIonName';
import { readName } from './readName';
import { readRecasedTerms, readTypedTerm } from './readTerm';
import { rejectAbbreviation } from './rejectAbbreviation';
import type { Term, TermText } from './types';

const WORD = /^[a-z].{2}|[a-z]{4}/;
const PHRASE = /^[a-z]{4,}(?: [a-z]+)+$/i;
const INNER_STATE = /\((?:s|l|g|aq)\)(?= *\d*[A-Z([])/;
// Recasing would turn the note in NaCl(cr) into chromium.
const TRAILING_NOTE = /(?<=[A-Z].*)\([a-z. ]+\)$/;
const KEYBOARD_CASE = /^[A-Z][^A-Z(]*$/;
const ISOMER_PREFIX = /^(?:[cimnopst]|iso|sec|tert|neo|cyclo|cis|trans)-(?=[([]?[A-Z]|c\d)/;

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

/** Recasing would turn the prefix of c-C6H12 into a seventh carbon atom. */
function rejectIsomerPrefix({ formulaText, formulaStart }: TermText): void {
  const prefix = ISOMER_PREFIX.exec(formulaText);
  if (prefix) {
    const range = createRange(formulaStart, prefix[0].length);
    throw new NotationError('isomer_prefix', range, createEdits(range, ['']));
  }
}

/** A deliberate letter case gives way only when it is unknown and another is listed: AgNo3. */
function listParsedAlternatives(typedTerm: Term, recasedTerms: Term[], catalog: Catalog): Term[] {
  if (recasedTerms.length > 0 && !hasDeliberateCase(typedTerm.text.formulaText)) {
    return recasedTerms;
  }
  const listedTerms = isKnownFormula(typedTerm.formula, catalog)
    ? []
    : recasedTerms.filter(({ formula }) => isListedAsWritten(formula, catalog));
  return [typedTerm, ...listedTerms];
}

/** With a deliberate letter case, an unknown recasing such as HOBT for HOBt is only offered. */
function rejectUnknownRecasings(
  text: TermText,
  typedError: NotationError,
  recasedTerms: Term[],
  catalog: Catalog,
): void {
  if (!recasedTerms.some(({ formula }) => isKnownFormula(formula, catalog))) {
    const spellings = recasedTerms.map(term => term.text.formulaText);
    const corrections = createEdits(getFormulaRange(text), spellings);
    throw new NotationError(typedError.errorCause, typedError.range, corrections);
  }
}

/** What one term may stand for: a name, or a formula in any letter case. Never empty. */
export function findAlternatives(text: TermText, catalog: Catalog): Term[] {
  const { formulaText } = text;
  const asTyped = catchNotationError(() => readTypedTerm(text, catalog));
  const { terms, errors } = readRecasedTerms(text, catalog);
  if (!(asTyped instanceof NotationError)) {
    return listParsedAlternatives(asTyped, terms, catalog);
  }
  const namedTerm = readIonName(text, catalog) ?? readName(text, terms, catalog);
  if (namedTerm) {
    return [namedTerm];
  }
  if (asTyped.errorCause !== 'unknown_symbol') {
    throw asTyped;
  }
  rejectLowerCaseLabel(text);
  // Recasing would turn PhBr into PHBr, whereas "Ph3" is PH3 with the keyboard's capital.
  if (!KEYBOARD_CASE.test(formulaText)) {
    rejectAbbreviation(text, formulaText);
  }
  rejectIsomerPrefix(text);
  if (terms.length > 0) {
    if (hasDeliberateCase(formulaText)) {
      rejectUnknownRecasings(text, asTyped, terms, catalog);
    }
    return terms;
  }
  // The letters are symbols, so the fault is another one, as in "c02".
  if (errors.length > 0 && !PHRASE.test(formulaText)) {
    throw errors[0];
  }
  throw WORD.test(formulaText) ? createMisreadingError('unknown_name', text) : asTyped;
}
