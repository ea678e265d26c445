import type { SymbolTable } from '../getSymbolTable';
import { MAX_FORMULA_LENGTH } from '../limits';
import { isUpperCase } from './characters';

/** Real formulas have a handful; "cococo…" has exponentially many. */
const MAX_RECASING_COUNT = 32;

/** Every way to capitalize the letters of text as element symbols. Empty beyond the bound. */
export function findRecasings(text: string, symbolTable: SymbolTable): string[] {
  if (text.length > MAX_FORMULA_LENGTH) {
    return [];
  }
  const upperText = text.replace(/[a-z]/g, letter => letter.toUpperCase());
  // suffixes[index] holds the spellings of text from index on.
  const suffixes: string[][] = [];
  suffixes[text.length] = [''];
  for (let index = text.length - 1; index >= 0; index--) {
    const character = upperText[index];
    const pair = character + upperText.charAt(index + 1).toLowerCase();
    const spellings: string[] = [];
    if (pair.length === 2 && symbolTable.has(pair)) {
      spellings.push(...suffixes[index + 2].map(suffix => pair + suffix));
    }
    if (!isUpperCase(character) || symbolTable.has(character)) {
      spellings.push(...suffixes[index + 1].map(suffix => character + suffix));
    }
    if (spellings.length > MAX_RECASING_COUNT) {
      return [];
    }
    suffixes[index] = spellings;
  }
  return suffixes[0];
}
