import type { Catalog } from '../../catalog/types';
import { createFailure, type Failure } from '../equationError';
import { getSymbolTable } from '../getSymbolTable';
import { MAX_EQUATION_LENGTH } from '../limits';
import type { ParsedFormula } from '../types';
import { hasDeliberateCase } from './characters';
import { findRecasings } from './findRecasings';
import { readKnownFormula } from './isKnownFormula';
import { normalizeText } from './normalizeText';
import { catchNotationError, NotationError } from './NotationError';
import { readFormula } from './readFormula';
import { rejectAcronym } from './rejectAcronym';
import { rejectMisreading } from './rejectMisreading';
import { splitStateLabel } from './splitStateLabel';
import { toFailure } from './toFailure';
import type { Formula } from './types';

type FormulaResult = { ok: true; formula: ParsedFormula } | Failure;

const WORD = /^[a-z]{3,}$/i;

function toParsedFormula({ formula, atomCounts, charge, molarMass }: Formula): ParsedFormula {
  return { formula, atomCounts, charge, molarMass };
}

function removeStateLabel(text: string): string {
  const trimmedText = text.trimEnd();
  return trimmedText.slice(0, splitStateLabel(trimmedText, 0)?.labelIndex).trim();
}

/** Reads one formula in the case typed. A state label is ignored; a coefficient is an error. */
export function parseFormula(inputText: string, catalog: Catalog): FormulaResult {
  if (inputText.length > MAX_EQUATION_LENGTH) {
    return createFailure('formula_too_long');
  }
  const source = normalizeText(inputText);
  const formula = catchNotationError(() => {
    const formulaText = removeStateLabel(source.text);
    if (formulaText === '') {
      throw new NotationError('empty_input');
    }
    const formulaStart = source.text.indexOf(formulaText);
    rejectAcronym({ formulaText, formulaStart }, catalog);
    const reading = readFormula(formulaText, formulaStart, getSymbolTable(catalog));
    rejectMisreading({ formulaText, formulaStart }, reading, catalog);
    return reading;
  });
  return formula instanceof NotationError
    ? toFailure(formula, source)
    : { ok: true, formula: toParsedFormula(formula) };
}

/** True for "cu3sn", but not for a word such as "coal" or for an abbreviation such as "HOBt". */
function isMissingLetterCase(text: string, asTyped: FormulaResult): boolean {
  const hasUnknownSymbol = !asTyped.ok && asTyped.error.cause === 'unknown_symbol';
  return hasUnknownSymbol && !hasDeliberateCase(text) && !WORD.test(text);
}

/**
 * The reading as typed, if any, then the readings in other letter cases: "co" gives Co and CO.
 * Those must be known formulas, unless the text is a formula typed without its letter case.
 */
export function findFormulaReadings(inputText: string, catalog: Catalog): ParsedFormula[] {
  const text = catchNotationError(() => removeStateLabel(normalizeText(inputText).text));
  if (text instanceof NotationError) {
    return [];
  }
  const asTyped = parseFormula(text, catalog);
  const allowsUnknown = isMissingLetterCase(text, asTyped);
  const recasedResults = findRecasings(text, getSymbolTable(catalog))
    .filter(spelling => spelling !== text && (allowsUnknown || readKnownFormula(spelling, catalog)))
    .map(spelling => parseFormula(spelling, catalog));
  return [asTyped, ...recasedResults].flatMap(result => (result.ok ? [result.formula] : []));
}
