import type { SourceRange } from '../types';
import { isUpperCase, matchAt } from './characters';
import { STATE_START_PATTERN } from './splitStateLabel';

const TERM_END = String.raw` *(?:[+)\]}]|${STATE_START_PATTERN}|$)`;
const CHARGE_SIGN = new RegExp(
  [
    String.raw`(?<=\^ ?\d*)\+`, // Fe^3+
    String.raw`(?<=[^ ])\+(?=${TERM_END})`, // Na+ + Cl-
    String.raw`\+(?=[1-9]${TERM_END})`, // Fe+3
  ].join('|'),
  'iy',
);

function isSeparator(sideText: string, plusIndex: number): boolean {
  return isUpperCase(sideText.charAt(plusIndex + 1)) || !matchAt(CHARGE_SIGN, sideText, plusIndex);
}

/** The ranges of text between the plus signs that separate the terms of one side. */
export function splitSide(text: string, { start, end }: SourceRange): SourceRange[] {
  const sideText = text.slice(start, end);
  const ranges: SourceRange[] = [];
  let termStart = start;
  for (let index = sideText.indexOf('+'); index >= 0; index = sideText.indexOf('+', index + 1)) {
    if (isSeparator(sideText, index)) {
      ranges.push({ start: termStart, end: start + index });
      termStart = start + index + 1;
    }
  }
  ranges.push({ start: termStart, end });
  return ranges;
}
