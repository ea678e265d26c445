import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** In grapheme clusters, which are the characters that users see. */
export const MAX_LABEL_LENGTH = 60;
/** Combining marks can lengthen one grapheme without end. The longest emoji has 15 code units. */
export const MAX_LABEL_CODE_UNITS = MAX_LABEL_LENGTH * 16;

export type LabelError = 'empty' | 'too_long';

export function normalizeLabel(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function getLabelLength(label: string): number {
  return countGraphemes(label);
}

export function findLabelError(label: string): LabelError | null {
  if (/^[\s\u200B-\u200F\u2060]*$/.test(label)) {
    return 'empty';
  }
  const isTooLong = label.length > MAX_LABEL_CODE_UNITS || getLabelLength(label) > MAX_LABEL_LENGTH;
  return isTooLong ? 'too_long' : null;
}

export function createDefaultLabel(inputText: string): string {
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(normalizeLabel(inputText))) {
    if (graphemes.push(grapheme) === MAX_LABEL_LENGTH) {
      break;
    }
  }
  return graphemes.join('').trimEnd();
}
