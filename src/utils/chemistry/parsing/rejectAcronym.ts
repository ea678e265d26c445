import type { Catalog } from '../../catalog/types';
import { getSymbolTable } from '../getSymbolTable';
import { hasDeliberateCase } from './characters';
import { findRecasings } from './findRecasings';
import { readKnownFormula } from './isKnownFormula';
import { isLiteralFormula } from './literalFormula';
import { createRange, NotationError } from './NotationError';
import type { FormulaText } from './types';

const WORD_START = String.raw`(?<![A-Za-z]\d*)`;
/** Acronyms that the rule for D and T misses: they lack both, or pass for a hydride, as NAD does. */
const LISTED_ACRONYM = new RegExp(
  [
    `${WORD_START}(?:NADP?H?|FADH|FMNH?)(?![A-Za-z])`,
    String.raw`${WORD_START}(?:[DR]NA|BOC|CFC|N[BH]S|PC[BC]|PV[CP])(?![A-Za-z\d])`,
    '^Hb(?=O2|CO|$)',
    'E[DG]TA',
  ].join('|'),
);
const ISOTOPE_LETTERS = new RegExp(String.raw`${WORD_START}(?=[A-Z]*[DT])[A-Z]{3,5}(?![A-Za-z\d])`);
const ISOTOPE_SYMBOL = /[DT](?![a-z])/g;
/** Every match of the two patterns above has one of these. Keeps the common path short. */
const ANY_ACRONYM = /[DT]|FMN|RNA|BOC|CFC|N[BH]S|P[CV]|Hb/i;

/** True for CDO, which spells CdO, and for HDO, which is water with an isotope. */
function spellsKnownFormula(letters: string, catalog: Catalog): boolean {
  return findRecasings(letters, getSymbolTable(catalog)).some(spelling =>
    readKnownFormula(spelling.replace(ISOTOPE_SYMBOL, 'H'), catalog),
  );
}

function findAcronym(formulaText: string, catalog: Catalog): RegExpExecArray | null {
  if (!ANY_ACRONYM.test(formulaText) || isLiteralFormula(formulaText)) {
    return null;
  }
  const listedMatch =
    LISTED_ACRONYM.exec(formulaText) ??
    (hasDeliberateCase(formulaText) ? null : LISTED_ACRONYM.exec(formulaText.toUpperCase()));
  if (listedMatch) {
    return listedMatch;
  }
  const match = ISOTOPE_LETTERS.exec(formulaText);
  return match && !spellsKnownFormula(match[0], catalog) ? match : null;
}

/** Throws for an acronym that would be read as symbols: NADH as NaDH, or THF with tritium. */
export function rejectAcronym({ formulaText, formulaStart }: FormulaText, catalog: Catalog): void {
  const match = findAcronym(formulaText, catalog);
  if (match) {
    throw new NotationError('acronym', createRange(formulaStart + match.index, match[0].length));
  }
}
