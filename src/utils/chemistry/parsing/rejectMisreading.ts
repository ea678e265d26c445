import type { Catalog } from '../../catalog/types';
import { isLiteralFormula } from './literalFormula';
import { rejectAbbreviation } from './rejectAbbreviation';
import { rejectAmbiguousPeriod } from './rejectAmbiguousPeriod';
import { rejectMissingPunctuation } from './rejectMissingPunctuation';
import { rejectMistypedChlorine } from './rejectMistypedChlorine';
import { rejectMistypedLiquidState } from './rejectMistypedLiquidState';
import { rejectUpperCaseSymbol } from './rejectUpperCaseSymbol';
import { rejectZeroForOxygen } from './rejectZeroForOxygen';
import type { Formula, FormulaText } from './types';

/** Throws when text parses as formula, but another formula was probably meant. */
export function rejectMisreading(text: FormulaText, formula: Formula, catalog: Catalog): void {
  if (isLiteralFormula(formula.formula)) {
    return;
  }
  rejectZeroForOxygen(text, formula, catalog);
  rejectMistypedChlorine(text, formula, catalog);
  rejectMistypedLiquidState(text, formula, catalog);
  rejectMissingPunctuation(text, formula, catalog);
  rejectUpperCaseSymbol(text, formula.formula);
  rejectAbbreviation(text, formula.formula);
  rejectAmbiguousPeriod(text, formula, catalog);
}
