import type { SourceRange } from '../../utils/chemistry/types';

const MAX_MARKED_LENGTH = 40;
/** About 14 characters of context, extended to the end of the formula that they reach into. */
const LEADING_CONTEXT = /\S{0,10}[^]{0,14}$/;
const TRAILING_CONTEXT = /^[^]{0,14}\S{0,10}/;

interface Excerpt {
  before: string;
  marked: string;
  after: string;
}

/** The part of inputText around range, with an ellipsis wherever text is left out. */
export function getExcerpt(inputText: string, { start, end }: SourceRange): Excerpt {
  const markedEnd = Math.min(end, start + MAX_MARKED_LENGTH);
  const leadingText = inputText.slice(0, start);
  const trailingText = inputText.slice(markedEnd);
  const before = LEADING_CONTEXT.exec(leadingText)?.[0] ?? '';
  const after = TRAILING_CONTEXT.exec(trailingText)?.[0] ?? '';
  return {
    before: before === leadingText ? before : `… ${before}`,
    marked: inputText.slice(start, markedEnd),
    after: after === trailingText ? after : `${after} …`,
  };
}
