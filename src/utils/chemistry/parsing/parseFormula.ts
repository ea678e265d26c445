import type { Catalog } from '../../catalog/types';
import { createFailure, type Failure } from '../equationError';
import { getSymbolTable } from '../getSymbolTable';
import { MAX_EQUATION_LENGTH } from '../limits';
import type { ParsedFormula } from '../types';
import { findRecasings } from './findRecasings';
import { normalizeText } from './normalizeText';
import { catchNotationError, NotationError } from './NotationError';
import { readFormula } from './readFormula';
import { splitStateLabel } from './splitStateLabel';
import { toFailure } from './toFailure';
import type { Formula } from './types';

export type FormulaResult = { ok: true; formula: ParsedFormula } | Failure;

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
    const text = removeStateLabel(source.text);
    if (text === '') {
      throw new NotationError('empty_input');
    }
    return readFormula(text, source.text.indexOf(text), getSymbolTable(catalog));
  });
  return formula instanceof NotationError
    ? toFailure(formula, source)
    : { ok: true, formula: toParsedFormula(formula) };
}

/** The reading as typed, if any, then the readings in other letter cases: "co" gives Co and CO. */
export function findFormulaReadings(inputText: string, catalog: Catalog): ParsedFormula[] {
  const asTyped = parseFormula(inputText, catalog);
  const readings = asTyped.ok ? [asTyped.formula] : [];
  const text = catchNotationError(() => removeStateLabel(normalizeText(inputText).text));
  if (text instanceof NotationError || text === '') {
    return readings;
  }
  for (const { formula } of findRecasings(text, 0, getSymbolTable(catalog))) {
    const isNew =
      !(formula instanceof NotationError) &&
      readings.every(reading => reading.formula !== formula.formula);
    if (isNew) {
      readings.push(toParsedFormula(formula));
    }
  }
  return readings;
}
