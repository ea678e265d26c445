import { createDefaultLabel, findLabelError, normalizeLabel } from './favoriteLabel';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each([
  ['a Latin letter', 'a'],
  ['a family emoji', FAMILY_EMOJI],
  ['a flag', '🇧🇷'],
  ['a letter with a combining accent', 'e\u0301'],
  ['a Devanagari syllable', 'कि'],
])('%s counts as one character', (_name, character) => {
  expect(findLabelError(character.repeat(60))).toBeNull();
  expect(findLabelError(character.repeat(61))).toBe('too_long');
});

test.each(['', ' \n ', '\u200B'])('the invisible label %j is empty', text => {
  expect(findLabelError(normalizeLabel(text))).toBe('empty');
});

test('one letter with thousands of combining marks is too long', () => {
  expect(findLabelError(`a${'\u0301'.repeat(5000)}`)).toBe('too_long');
});

test('the default label is cut after a whole emoji', () => {
  const expectedLabel = 'a'.repeat(59) + FAMILY_EMOJI;

  expect(createDefaultLabel(`${expectedLabel}b`)).toBe(expectedLabel);
});

test('the default label is one line without outer spaces', () => {
  expect(createDefaultLabel('  H2 + O2\n->  H2O ')).toBe('H2 + O2 -> H2O');
});
