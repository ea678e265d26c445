import type { SymbolTable } from '../getSymbolTable';
import { MAX_FORMULA_LENGTH } from '../limits';
import { isUpperCase } from './characters';
import { catchNotationError, NotationError } from './NotationError';
import { readFormula } from './readFormula';
import type { Formula } from './types';

/** Real formulas have a handful; "cococo…" has exponentially many. */
const MAX_RECASING_COUNT = 32;

function findSpellings(text: string, symbolTable: SymbolTable): string[] {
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

export interface Recasing {
  text: string;
  formula: Formula | NotationError;
}

/** Every way to capitalize text as element symbols, with its reading. Empty beyond the bound. */
export function findRecasings(text: string, offset: number, symbolTable: SymbolTable): Recasing[] {
  return (text.length > MAX_FORMULA_LENGTH ? [] : findSpellings(text, symbolTable)).map(
    spelling => ({
      text: spelling,
      formula: catchNotationError(() => readFormula(spelling, offset, symbolTable)),
    }),
  );
}
