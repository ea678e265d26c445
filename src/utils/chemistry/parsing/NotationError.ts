import type { ErrorCause } from '../equationError';
import type { SourceRange } from '../types';
import type { FormulaText } from './types';

/** Replaces the range of the normalized text. */
export interface TextEdit extends SourceRange {
  replacement: string;
}

/** Unwinds the parser. The public functions return it as an EquationError. */
export class NotationError extends Error {
  constructor(
    readonly errorCause: ErrorCause,
    readonly range: SourceRange | null = null,
    /** The alternative corrections, most plausible first. */
    readonly corrections: TextEdit[] = [],
  ) {
    super(errorCause);
  }
}

export function catchNotationError<Value>(parse: () => Value): Value | NotationError {
  try {
    return parse();
  } catch (error) {
    if (error instanceof NotationError) {
      return error;
    }
    throw error;
  }
}

export function createRange(start: number, length = 1): SourceRange {
  return { start, end: start + length };
}

export function getFormulaRange({ formulaStart, formulaText }: FormulaText): SourceRange {
  return createRange(formulaStart, formulaText.length);
}

export function createEdits({ start, end }: SourceRange, replacements: string[]): TextEdit[] {
  return replacements.map(replacement => ({ start, end, replacement }));
}

/** An error about the whole formula, which each of replacements would correct. */
export function createMisreadingError(
  cause: ErrorCause,
  text: FormulaText,
  replacements: string[] = [],
): NotationError {
  const range = getFormulaRange(text);
  return new NotationError(cause, range, createEdits(range, replacements));
}

export function applyEdit(text: string, { start, end, replacement }: TextEdit): string {
  return text.slice(0, start) + replacement + text.slice(end);
}
