import type { Catalog } from '../../catalog/types';
import { isListedAsWritten, readKnownFormula } from './isKnownFormula';
import { createMisreadingError } from './NotationError';
import type { Formula, FormulaText } from './types';

/** Cl with I or 1 for its l. The carbon count of C12H22O11 is no such case. */
const MISTYPED_CHLORINE = /C(?:I|1(?!\d+H))/g;

/** Throws when formula is not listed but would be known with Cl: HCI or MgC12, though not CI4. */
export function rejectMistypedChlorine(
  text: FormulaText,
  formula: Formula,
  catalog: Catalog,
): void {
  const plainText = formula.formula;
  if (plainText.search(MISTYPED_CHLORINE) === -1) {
    return;
  }
  const repairedText = plainText.replace(MISTYPED_CHLORINE, 'Cl').replace(/Cl0/g, 'ClO');
  // Having known atoms is not enough: CH3CI has those of iodoethene.
  if (!isListedAsWritten(formula, catalog) && readKnownFormula(repairedText, catalog)) {
    throw createMisreadingError('mistyped_chlorine', text, [repairedText]);
  }
}
