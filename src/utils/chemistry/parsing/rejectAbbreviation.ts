import { expandAbbreviations } from './expandAbbreviations';
import { createMisreadingError } from './NotationError';
import type { FormulaText } from './types';

/** Throws when plainText abbreviates a group or a ligand, which would be read as other elements. */
export function rejectAbbreviation(text: FormulaText, plainText: string): void {
  const expandedText = expandAbbreviations(plainText);
  if (expandedText !== null) {
    throw createMisreadingError('group_abbreviation', text, [expandedText]);
  }
}
