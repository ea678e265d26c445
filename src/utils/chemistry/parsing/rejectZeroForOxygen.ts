import type { Catalog } from '../../catalog/types';
import { isKnownFormula, readKnownFormula } from './isKnownFormula';
import { createEdits, createRange, NotationError } from './NotationError';
import type { Formula, FormulaText } from './types';

// Bounds the combinations tried at 15.
const MAX_ZERO_COUNT = 4;
// A zero in a whole count, except the carbon count of C40H80, which nobody means as C4OH8O.
const SUSPECT_ZERO = /(?<=[A-Za-z)\]][1-9]\d*)(?!(?<=C\d+)0H\d)0(?!\d*[./])/g;
const WRITTEN_COUNT_OF_ONE = /[A-Za-z)]1(?![\d.])/;

/** part with each non-empty combination of its suspect zeros replaced by O. */
function findRepairs(part: string): string[] {
  return Array.from(part.matchAll(SUSPECT_ZERO), match => match.index)
    .slice(0, MAX_ZERO_COUNT)
    .reduce(
      (texts, index) => [
        ...texts,
        ...texts.map(text => `${text.slice(0, index)}O${text.slice(index + 1)}`),
      ],
      [part],
    )
    .filter(text => text !== part && !WRITTEN_COUNT_OF_ONE.test(text));
}

/** Repairs one part between hydrate dots, if only the repaired part is known. */
function repairPart(part: string, catalog: Catalog): string {
  const text = part.replace(/^[\d./ ]+/, '');
  const repair = findRepairs(text).find(candidate => readKnownFormula(candidate, catalog));
  return repair && !readKnownFormula(text, catalog) ? part.slice(0, -text.length) + repair : part;
}

/** Throws when formula is unknown but would be known with O for a 0: H20, though not C10H20. */
export function rejectZeroForOxygen(
  { formulaText, formulaStart }: FormulaText,
  formula: Formula,
  catalog: Catalog,
): void {
  const plainText = formula.formula;
  if (!plainText.includes('0') || isKnownFormula(formula, catalog)) {
    return;
  }
  const repairedText = plainText
    .split('·')
    .map(part => repairPart(part, catalog))
    .join('·');
  if (repairedText === plainText) {
    return;
  }
  // The plain form has the same zeros as the typed text, though not at the same offsets.
  const plainIndex = Array.from(plainText).findIndex(
    (character, index) => character !== repairedText[index],
  );
  const zeroNumber = plainText.slice(0, plainIndex).split('0').length;
  const typedIndex = formulaText.split('0', zeroNumber).join('0').length;
  throw new NotationError(
    'zero_for_oxygen',
    createRange(formulaStart + typedIndex),
    createEdits(createRange(formulaStart, formulaText.length), [repairedText]),
  );
}
