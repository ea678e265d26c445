import type { Catalog } from '../../catalog/types';
import { isKnownFormula, isListedAsWritten, readKnownFormula } from './isKnownFormula';
import { createMisreadingError } from './NotationError';
import type { Formula, FormulaText } from './types';

const REPAIRS: [RegExp, string][] = [
  [/(OH|CN|H?(?:[CNPS]|Cl|Cr2?)O[2-7])([2-4])$/i, '($1)$2'], // CaOH2, Al2SO43
  [/^NH4(?=[23])/i, '($&)'], // NH42SO4
  [/(?<=[^·])\dH2O$/i, '·$&'], // CuSO45H2O
  [/(?<=[^·])1\dH2O$/i, '·$&'], // Na2CO310H2O
];
const ANY_REPAIR = new RegExp(REPAIRS.map(([pattern]) => pattern.source).join('|'), 'i');

/** The spellings of formulaText with brackets around a repeated ion, or with a hydrate dot. */
export function listPunctuatedSpellings(formulaText: string): string[] {
  return ANY_REPAIR.test(formulaText)
    ? REPAIRS.map(([pattern, replacement]) => formulaText.replace(pattern, replacement)).filter(
        spelling => spelling !== formulaText,
      )
    : [];
}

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
