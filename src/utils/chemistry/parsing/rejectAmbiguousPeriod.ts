import type { Catalog } from '../../catalog/types';
import { readKnownFormula } from './isKnownFormula';
import { createEdits, createRange, getFormulaRange, NotationError } from './NotationError';
import type { Formula, FormulaText } from './types';

/** The text before the period, then the digits and the text after it. */
const DECIMAL_BETWEEN_FORMULAS = /([A-Z([][^.·]*\d)\.([1-9]\d*)(?=([A-Z([][^.·^]*))/g;
const LAST_UNIT = /([A-Z][a-z]?|\([^()]*\)|\[[^[\]]*\])\d+$/;

function isKnownCompound(text: string, catalog: Catalog): boolean {
  return (readKnownFormula(text, catalog)?.atoms.length ?? 0) > 1;
}

/** Throws when a decimal point could also join two known compounds, as in Al2O3.2SiO2. */
export function rejectAmbiguousPeriod(
  text: FormulaText,
  { formula }: Formula,
  catalog: Catalog,
): void {
  if (!formula.includes('.')) {
    return;
  }
  for (const match of formula.matchAll(DECIMAL_BETWEEN_FORMULAS)) {
    const [matchedText, left, digits, right] = match;
    // Ammines are written like hydrates, often on a salt that does not exist alone: CoCl3.6NH3.
    if (right === 'NH3' || (isKnownCompound(left, catalog) && isKnownCompound(right, catalog))) {
      // Brackets around the decimal count say that it is one: Al2(O3.2)SiO2.
      const readings = [`${left}·${digits}`, left.replace(LAST_UNIT, `($&.${digits})`)].map(
        reading =>
          formula.slice(0, match.index) + reading + formula.slice(match.index + matchedText.length),
      );
      const periodIndex = text.formulaText.search(new RegExp(String.raw`(?<=\d)\.${digits}`));
      throw new NotationError(
        'ambiguous_period',
        createRange(text.formulaStart + periodIndex),
        createEdits(getFormulaRange(text), readings),
      );
    }
  }
}
