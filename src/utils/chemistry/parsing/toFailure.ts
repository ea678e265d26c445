import { createFailure, type Failure } from '../equationError';
import { getSourceRange, type NormalizedText } from './normalizeText';
import type { NotationError } from './NotationError';

export function toFailure({ errorCause, range }: NotationError, source: NormalizedText): Failure {
  return range
    ? createFailure(errorCause, getSourceRange(source, range), [
        source.text.slice(range.start, range.end),
      ])
    : createFailure(errorCause);
}
