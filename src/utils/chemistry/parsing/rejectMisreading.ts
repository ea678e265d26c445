import type { Catalog } from '../../catalog/types';
import { isLiteralFormula } from './literalFormula';
import { rejectAbbreviation } from './rejectAbbreviation';
import { rejectAcronym } from './rejectAcronym';
import { rejectAmbiguousPeriod } from './rejectAmbiguousPeriod';
import { rejectMissingPunctuation } from './rejectMissingPunctuation';
import { rejectMistypedChlorine } from './rejectMistypedChlorine';
import { rejectMistypedLiquidState } from './rejectMistypedLiquidState';
import { rejectUpperCaseSymbol } from './rejectUpperCaseSymbol';
import { rejectZeroForOxygen } from './rejectZeroForOxygen';
import type { Formula, FormulaText, Term } from './types';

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
  // The typed text has passed this check, but recasing can form an acronym: utp.
  rejectAcronym({ formulaText: formula.formula, formulaStart: text.formulaStart }, catalog);
  rejectAmbiguousPeriod(text, formula, catalog);
}

/** A term that was typed by name has the catalog's formula, which needs no check. */
export function rejectMisreadTerms(terms: Term[], catalog: Catalog): void {
  for (const { text, formula, namedSubstanceId } of terms) {
    if (namedSubstanceId === null) {
      rejectMisreading(text, formula, catalog);
    }
  }
}
