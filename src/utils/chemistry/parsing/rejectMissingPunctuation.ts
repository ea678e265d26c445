import type { Catalog } from '../../catalog/types';
import { isKnownFormula, isListedAsWritten, readKnownFormula } from './isKnownFormula';
import { listPunctuatedSpellings } from './listPunctuatedSpellings';
import { createMisreadingError } from './NotationError';
import type { Formula, FormulaText } from './types';

/** Throws when formula is unknown, but would be listed with brackets or a hydrate dot. */
export function rejectMissingPunctuation(
  text: FormulaText,
  formula: Formula,
  catalog: Catalog,
): void {
  for (const spelling of listPunctuatedSpellings(formula.formula)) {
    const repair = readKnownFormula(spelling, catalog);
    if (repair && isListedAsWritten(repair, catalog) && !isKnownFormula(formula, catalog)) {
      throw createMisreadingError('missing_punctuation', text, [spelling]);
    }
  }
}
