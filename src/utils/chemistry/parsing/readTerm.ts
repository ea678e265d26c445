import type { Catalog } from '../../catalog/types';
import { getSymbolTable } from '../getSymbolTable';
import { findRecasings } from './findRecasings';
import { catchNotationError, NotationError } from './NotationError';
import { readFormula } from './readFormula';
import { rejectAcronym } from './rejectAcronym';
import type { Term, TermText } from './types';

function readTerm(text: TermText, catalog: Catalog): Term {
  const formula = readFormula(text.formulaText, text.formulaStart, getSymbolTable(catalog));
  return { text, formula, namedSubstanceId: null };
}

/** Reads the term as a formula, in the letter case typed. */
export function readTypedTerm(text: TermText, catalog: Catalog): Term {
  rejectAcronym(text, catalog);
  return readTerm(text, catalog);
}

/** Reads the term in every letter case that spells element symbols, the typed one included. */
export function readRecasedTerms(
  text: TermText,
  catalog: Catalog,
): { terms: Term[]; errors: NotationError[] } {
  const readings = findRecasings(text.formulaText, getSymbolTable(catalog)).map(formulaText =>
    catchNotationError(() => readTerm({ ...text, formulaText }, catalog)),
  );
  return {
    terms: readings.filter((reading): reading is Term => !(reading instanceof NotationError)),
    errors: readings.filter(reading => reading instanceof NotationError),
  };
}
