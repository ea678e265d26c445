import type { Species } from '../types';
import { createRange, NotationError } from './NotationError';

type StateLabel = Pick<Species, 'state' | 'stateLabel'>;

const STATE_WORDS = 's|l|g|aq|solid|liquid|liq|gas|aqueous';
const STATE_BY_INITIAL = { s: 'solid', l: 'liquid', g: 'gas', a: 'aqueous' } as const;
const STATE_BY_ARROW = { '↑': 'gas', '↓': 'solid' } as const;

/** Matches the opening of a state label, case-insensitively. */
export const STATE_START_PATTERN = String.raw`\( *(?:${STATE_WORDS})\.? *[,)]|[↑↓]`;
const STATE_LABEL = new RegExp(
  String.raw`(?:\( *(${STATE_WORDS})\.? *(?:, *([\w .%-]{1,30}))?\))? *([↑↓])?$`,
  'i',
);

/**
 * Splits "NaCl (AQ)" into the length of "NaCl " and the label in normal form.
 * Returns null when termText, which starts at offset, ends without a label.
 */
export function splitStateLabel(
  termText: string,
  offset: number,
): (StateLabel & { labelIndex: number }) | null {
  const lastCharacter = termText[termText.length - 1];
  if (lastCharacter !== ')' && lastCharacter !== '↑' && lastCharacter !== '↓') {
    return null;
  }
  const match = STATE_LABEL.exec(termText);
  if (!match?.[0]) {
    return null;
  }
  const [label, word, detail, arrow = ''] = match;
  if (!word) {
    const state = STATE_BY_ARROW[arrow as keyof typeof STATE_BY_ARROW];
    return { state, stateLabel: arrow, labelIndex: match.index };
  }
  if (word === 'S' && !detail) {
    const range = createRange(offset + match.index, label.indexOf(')') + 1);
    throw new NotationError('ambiguous_state', range);
  }
  const initial = word[0].toLowerCase() as keyof typeof STATE_BY_INITIAL;
  const abbreviation = initial === 'a' ? 'aq' : initial;
  const suffix = detail?.trim() ? `, ${detail.trim()}` : '';
  return {
    state: STATE_BY_INITIAL[initial],
    stateLabel: `(${abbreviation}${suffix})${arrow}`,
    labelIndex: match.index,
  };
}
