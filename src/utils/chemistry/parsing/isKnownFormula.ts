import { findSubstancesByFormula } from '../../catalog/findSubstances';
import type { Catalog } from '../../catalog/types';
import { getSymbolTable } from '../getSymbolTable';
import { isCommonIon } from './commonIons';
import { catchNotationError, NotationError } from './NotationError';
import { ELECTRON, readFormula } from './readFormula';
import type { Formula } from './types';

/** True for a catalog substance, a common ion or the electron. */
export function isKnownFormula(formula: Formula, catalog: Catalog): boolean {
  return formula.charge === 0
    ? findSubstancesByFormula(formula, catalog).length > 0
    : formula === ELECTRON || isCommonIon(formula);
}

/** Returns null unless text parses as a known formula. */
export function readKnownFormula(text: string, catalog: Catalog): Formula | null {
  const formula = catchNotationError(() => readFormula(text, 0, getSymbolTable(catalog)));
  return formula instanceof NotationError || !isKnownFormula(formula, catalog) ? null : formula;
}

/** Stricter than isKnownFormula: Na2COO2 has the atoms of Na2CO3, but is not written that way. */
export function isListedAsWritten(formula: Formula, catalog: Catalog): boolean {
  return formula.charge === 0
    ? findSubstancesByFormula(formula, catalog).some(match => match.formula === formula.formula)
    : isCommonIon(formula);
}
