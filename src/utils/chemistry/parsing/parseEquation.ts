import type { Catalog } from '../../catalog/types';
import { getSymbolTable } from '../getSymbolTable';
import { findArrow } from './findArrow';
import { NotationError } from './NotationError';
import { readFormula } from './readFormula';
import { splitEquation } from './splitEquation';
import type { Term } from './types';

/** Reads the normalized text of an equation, reactants first. */
export function parseEquation(text: string, catalog: Catalog): Term[] {
  const arrow = findArrow(text);
  if (!arrow) {
    throw new NotationError(text.trim() === '' ? 'empty_input' : 'missing_arrow');
  }
  const symbolTable = getSymbolTable(catalog);
  return splitEquation(text, arrow).map(termText => ({
    text: termText,
    formula: readFormula(termText.formulaText, termText.formulaStart, symbolTable),
    namedSubstanceId: null,
  }));
}
