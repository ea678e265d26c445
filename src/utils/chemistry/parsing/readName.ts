import { findSubstanceByName } from '../../catalog/findSubstances';
import type { Catalog } from '../../catalog/types';
import { getSymbolTable } from '../getSymbolTable';
import { readFormula } from './readFormula';
import type { Term, TermText } from './types';

const WORD = /[a-z]{3}/i;
const LONG_WORD = /^\D*[a-z]{6}\D*$/i;
// Name lookup ignores punctuation, which would drop the charge from "sodium+".
const CHARGE = /[+^]|-\d*$/;

/**
 * Reads a term as a substance's name or synonym. When the text hasFormulaReading, only a full name
 * or a long word wins: "tin" is not TiN, but "cos" is no abbreviation.
 */
export function readName(
  text: TermText,
  hasFormulaReading: boolean,
  catalog: Catalog,
): Term | null {
  const name = text.formulaText;
  const substance = WORD.test(name) && !CHARGE.test(name) && findSubstanceByName(name, catalog);
  if (!substance) {
    return null;
  }
  const isFullName = substance.name.toLowerCase() === name.toLowerCase();
  if (hasFormulaReading && !isFullName && !LONG_WORD.test(name)) {
    return null;
  }
  const formula = readFormula(substance.formula, 0, getSymbolTable(catalog));
  return { text, formula, namedSubstanceId: substance.id };
}
