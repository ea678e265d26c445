import { NUMBER_PATTERN, parseCount, type Count } from '../count';
import type { Side } from '../types';
import { isUpperCase, matchAt } from './characters';
import { createRange, NotationError } from './NotationError';
import { splitStateLabel } from './splitStateLabel';
import type { TermText } from './types';

const BLANK = /(?:[_?□☐]+|\( *\)|\[ *\]) */y;
// A number before a hyphen or a comma is a locant, as in "2-propanol".
const COEFFICIENT = new RegExp(
  String.raw`(?:\(${NUMBER_PATTERN}\)|(?!0(?![.,]\d))${NUMBER_PATTERN}|\.\d+)(?![\d,-])_* *(?:[*×] *)?(?=[^\d ])`,
  'y',
);
const COEFFICIENT_DECORATION = /[()_*×]/g;

function parseCoefficient(coefficientText: string, start: number): Count {
  const coefficient = parseCount(coefficientText);
  if (coefficient === null) {
    throw new NotationError('invalid_number', createRange(start, coefficientText.length));
  }
  return coefficient;
}

/** Splits the trimmed termText, which begins at start, into coefficient, formula and state. */
export function splitTerm(termText: string, start: number, side: Side): TermText {
  let formulaIndex = 0;
  let coefficientText = '';
  if (!isUpperCase(termText[0])) {
    formulaIndex = matchAt(BLANK, termText, 0).length;
    const prefix = matchAt(COEFFICIENT, termText, formulaIndex);
    formulaIndex += prefix.length;
    coefficientText = prefix.replace(COEFFICIENT_DECORATION, '').trim();
  }
  const label = splitStateLabel(termText, start);
  const formulaText = termText.slice(formulaIndex, label?.labelIndex).trimEnd();
  if (formulaText === '') {
    throw new NotationError('missing_formula', createRange(start, termText.length));
  }
  return {
    side,
    start,
    end: start + termText.length,
    typedCoefficient: coefficientText ? parseCoefficient(coefficientText, start) : null,
    coefficientText,
    formulaText,
    formulaStart: start + formulaIndex,
    state: label?.state ?? null,
    stateLabel: label?.stateLabel ?? '',
  };
}
