import { createRange, NotationError } from './NotationError';
import type { FormulaText } from './types';

/**
 * The elements of course chemistry whose symbol in capitals is two other symbols. CO and NO are
 * absent, as are radicals such as CS and HO, because they are usually meant as typed.
 */
const UPPER_CASE_SYMBOL = /^(?:BI|CU|NI|PB|SB|SI|SN)(?=\^|$)/;

/** Throws when plainText is an element typed in capitals, such as CU, or its ion. */
export function rejectUpperCaseSymbol({ formulaStart }: FormulaText, plainText: string): void {
  if (UPPER_CASE_SYMBOL.test(plainText)) {
    throw new NotationError('upper_case_symbol', createRange(formulaStart, 2));
  }
}
