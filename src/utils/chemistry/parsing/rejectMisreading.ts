import type { Catalog } from '../../catalog/types';
import { rejectAbbreviation } from './rejectAbbreviation';
import { rejectAmbiguousPeriod } from './rejectAmbiguousPeriod';
import { rejectMistypedChlorine } from './rejectMistypedChlorine';
import { rejectUpperCaseSymbol } from './rejectUpperCaseSymbol';
import { rejectZeroForOxygen } from './rejectZeroForOxygen';
import type { Formula, FormulaText } from './types';

/** Throws when text parses as formula, but another formula was probably meant. */
export function rejectMisreading(text: FormulaText, formula: Formula, catalog: Catalog): void {
  rejectZeroForOxygen(text, formula, catalog);
  rejectMistypedChlorine(text, formula, catalog);
  rejectUpperCaseSymbol(text, formula.formula);
  rejectAbbreviation(text, formula.formula);
  rejectAmbiguousPeriod(text, formula, catalog);
}
