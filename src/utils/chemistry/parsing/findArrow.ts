import type { SourceRange } from '../types';
import { createEdits, createRange, NotationError } from './NotationError';

const ARROW = /→|<[-=]*>|(?:(?<= )-+ |=+ |-+|=*)>+/g;
const EQUALS_SIGN = /=+/g;

function findRanges(text: string, pattern: RegExp): SourceRange[] {
  const ranges: SourceRange[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    ranges.push(createRange(match.index, match[0].length));
  }
  return ranges;
}

/** Among several equals signs, the ones without surrounding spaces are double bonds. */
function findEqualsArrows(text: string): SourceRange[] {
  const signs = findRanges(text, EQUALS_SIGN);
  if (signs.length < 2) {
    return signs;
  }
  const spacedSigns = signs.filter(
    ({ start, end }) => text[start - 1] === ' ' && text[end] === ' ',
  );
  if (spacedSigns.length === 0) {
    const corrections = signs.flatMap(sign => createEdits(sign, [' → ']));
    throw new NotationError('ambiguous_arrow', signs[1], corrections);
  }
  return spacedSigns;
}

/** Returns null when text has no arrow. */
export function findArrow(text: string): SourceRange | null {
  const hasArrow = text.includes('>') || text.includes('→');
  const arrows = hasArrow ? findRanges(text, ARROW) : findEqualsArrows(text);
  if (arrows.length > 1) {
    const corrections = [
      { start: arrows[1].start, end: text.length, replacement: '' },
      { start: 0, end: arrows[0].end, replacement: '' },
      ...arrows.slice(0, 2).flatMap(arrow => createEdits(arrow, ['+'])),
    ];
    throw new NotationError('several_arrows', arrows[1], corrections);
  }
  return arrows[0] ?? null;
}
