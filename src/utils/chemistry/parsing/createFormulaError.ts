import { isLowerCase, matchAt } from './characters';
import { createEdits, createRange, NotationError } from './NotationError';

const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';
const DECIMAL_COMMA = /(?:0|(?<=\d)),\d/y;
const VARIABLE = /(?:(?<=^|·) *\d*[nmxyz](?=[A-Z( ]|h2o)|(?<=[)\]])[nmxyz]$|(?<=^CnH2)n)/y;

function findBracketError(text: string, offset: number): NotationError | null {
  const openIndexes: number[] = [];
  for (let index = 0; index < text.length; index++) {
    const range = createRange(offset + index);
    if (OPENING_BRACKETS.includes(text[index])) {
      openIndexes.push(index);
    } else if (CLOSING_BRACKETS.includes(text[index])) {
      const openIndex = openIndexes.pop();
      const expectedBracket =
        openIndex === undefined ? '' : CLOSING_BRACKETS[OPENING_BRACKETS.indexOf(text[openIndex])];
      if (text[index] !== expectedBracket) {
        return new NotationError('unopened_bracket', range, createEdits(range, [expectedBracket]));
      }
    }
  }
  const openIndex = openIndexes.pop();
  if (openIndex === undefined) {
    return null;
  }
  const bracket = CLOSING_BRACKETS[OPENING_BRACKETS.indexOf(text[openIndex])];
  const corrections = [text.length - 1, text.length].flatMap(index =>
    createEdits(createRange(offset + index, 0), [bracket]),
  );
  return new NotationError('unclosed_bracket', createRange(offset + openIndex), corrections);
}

/** Explains why the formula text, which starts at offset, cannot continue at index. */
export function createFormulaError(text: string, index: number, offset: number): NotationError {
  const character = text.charAt(index);
  const range = createRange(offset + index);
  const formulaRange = createRange(offset, text.length);
  const bracketError = findBracketError(text, offset);
  if (bracketError) {
    return bracketError;
  }
  if (matchAt(DECIMAL_COMMA, text, index)) {
    const commaRange = createRange(offset + text.indexOf(',', index));
    return new NotationError('unexpected_character', commaRange, createEdits(commaRange, ['.']));
  }
  if (character === '0' || /^\d*0\d*$/.test(text)) {
    const zeroRange = createRange(offset + text.indexOf('0', index));
    return new NotationError('zero_for_oxygen', zeroRange, createEdits(zeroRange, ['O']));
  }
  if (character === '' || CLOSING_BRACKETS.includes(character) || /^\d+$/.test(text)) {
    return new NotationError('missing_formula', createRange(offset + Math.max(0, index - 1)));
  }
  if (matchAt(VARIABLE, text, index)) {
    return new NotationError('variable_count', range);
  }
  if (isLowerCase(character)) {
    const length = isLowerCase(text.charAt(index + 1)) ? 2 : 1;
    return new NotationError('unknown_symbol', createRange(offset + index, length));
  }
  if (character === '.' && /\d/.test(text.charAt(index + 1))) {
    return new NotationError('ambiguous_period', range, createEdits(range, ['·', '0.']));
  }
  if (/^ +[A-Za-z\d]/.test(text.slice(index))) {
    return new NotationError('space_in_formula', range, [
      ...createEdits(formulaRange, [text.replace(/ /g, '')]),
      ...createEdits(range, [' + ', '·']),
    ]);
  }
  if (character === '^') {
    return new NotationError('invalid_charge', range, createEdits(range, ['']));
  }
  const characterIndex = index + matchAt(/ */y, text, index).length;
  const [unexpectedCharacter] = text.slice(characterIndex);
  const characterRange = createRange(offset + characterIndex, unexpectedCharacter.length);
  return new NotationError('unexpected_character', characterRange, [
    ...createEdits(characterRange, ['', '·', ' + ']),
    { start: range.start, end: formulaRange.end, replacement: '' },
  ]);
}
