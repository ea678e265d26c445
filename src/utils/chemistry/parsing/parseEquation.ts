import type { Catalog } from '../../catalog/types';
import type { Side, SourceRange } from '../types';
import { catchNotationError, NotationError } from './NotationError';
import { readTypedTerm } from './readTerm';
import { rejectMisreadTerms } from './rejectMisreading';
import { repairTerms } from './repairTerms';
import { splitEquation } from './splitEquation';
import { splitTerm } from './splitTerm';
import type { Term, TermText } from './types';

function readTerms(text: string, termTexts: TermText[], catalog: Catalog): Term[] {
  const asTyped = catchNotationError(() =>
    termTexts.map(termText => readTypedTerm(termText, catalog)),
  );
  const terms =
    asTyped instanceof NotationError ? repairTerms(text, termTexts, asTyped, catalog) : asTyped;
  rejectMisreadTerms(terms, catalog);
  return terms;
}

/** Reads the normalized text of an equation, reactants first. */
export function parseEquation(text: string, arrow: SourceRange, catalog: Catalog): Term[] {
  return readTerms(text, splitEquation(text, arrow), catalog);
}

/** Reads one trimmed term without the rest of its equation. */
export function parseTerm(termText: string, side: Side, catalog: Catalog): Term {
  return readTerms(termText, [splitTerm(termText, 0, side)], catalog)[0];
}
