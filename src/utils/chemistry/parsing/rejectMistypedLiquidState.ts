import type { Catalog } from '../../catalog/types';
import { isKnownFormula, readKnownFormula } from './isKnownFormula';
import { createMisreadingError } from './NotationError';
import type { Formula, FormulaText } from './types';

const IODINE_GROUP = '(I)';

/** Throws for a known formula with (I) for (l), which would add an iodine atom: H2O(I). */
export function rejectMistypedLiquidState(
  text: FormulaText,
  formula: Formula,
  catalog: Catalog,
): void {
  if (!formula.formula.endsWith(IODINE_GROUP) || isKnownFormula(formula, catalog)) {
    return;
  }
  const remainingText = formula.formula.slice(0, -IODINE_GROUP.length);
  if (readKnownFormula(remainingText, catalog)) {
    throw createMisreadingError('mistyped_liquid_state', text, [`${remainingText}(l)`]);
  }
}
