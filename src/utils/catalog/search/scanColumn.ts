import { findPartitionIndex } from '../binarySearch';
import type { SearchColumn, Substance } from '../types';

export interface LineMatch {
  substance: Substance;
  line: string;
  /** True for the line of the name, false for that of a synonym. */
  isFirstLine: boolean;
}

export function readLine(text: string, lineStart: number): string {
  return text.slice(lineStart, text.indexOf('\n', lineStart));
}

/**
 * The start of the first line, from lineStart on, that contains every pattern, or -1. Each pattern
 * resumes where the previous one matched, so the text is read once however many there are.
 */
function findLine(text: string, patterns: string[], lineStart: number): number {
  let matchedCount = 0;
  for (let index = 0; matchedCount < patterns.length; index = (index + 1) % patterns.length) {
    const matchOffset = text.indexOf(patterns[index], lineStart);
    if (matchOffset === -1) {
      return -1;
    }
    const matchLineStart = text.lastIndexOf('\n', matchOffset) + 1;
    matchedCount = matchLineStart === lineStart ? matchedCount + 1 : 1;
    lineStart = matchLineStart;
  }
  return lineStart;
}

/** The first maxCount substances of scope, which is in rank order, that have a matching line. */
export function scanColumn(
  { text, offsets }: SearchColumn,
  patterns: string[],
  scope: Substance[],
  maxCount: number,
  firstRank = 0,
): LineMatch[] {
  const matches: LineMatch[] = [];
  // The longest pattern is probably the rarest, and so skips the most text.
  const orderedPatterns = [...patterns].sort((left, right) => right.length - left.length);
  let scopeIndex = findPartitionIndex(scope, item => item.commonnessRank < firstRank);
  while (scopeIndex < scope.length && matches.length < maxCount) {
    const lineStart = findLine(text, orderedPatterns, offsets[scope[scopeIndex].commonnessRank]);
    if (lineStart === -1) {
      break;
    }
    scopeIndex = findPartitionIndex(scope, item => offsets[item.commonnessRank] <= lineStart);
    const substance = scope[scopeIndex - 1];
    const rank = substance.commonnessRank;
    // Otherwise the line belongs to a substance outside scope.
    if (lineStart < (offsets[rank + 1] ?? text.length)) {
      const line = readLine(text, lineStart);
      matches.push({ substance, line, isFirstLine: lineStart === offsets[rank] });
    }
  }
  return matches;
}
