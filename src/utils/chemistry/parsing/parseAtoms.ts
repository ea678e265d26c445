/**
 * The grammar of a formula without its charge:
 *
 *   parts = units { "·" [number] units }
 *   units = unit { [bond] unit }
 *   unit  = (symbol | "(" parts ")" | "[" parts "]" | "{" parts "}") [count]
 *   count = digits [("." | "/") digits]
 */
import { multiplyCounts, NUMBER_PATTERN, parseCount, type Count } from '../count';
import type { SymbolTable } from '../getSymbolTable';
import { MAX_NESTING_DEPTH } from '../limits';
import { ROMAN_NUMERALS } from '../romanNumerals';
import { isDigit, isLowerCase, isUpperCase, matchAt } from './characters';
import { createFormulaError } from './createFormulaError';
import { createEdits, createRange, NotationError } from './NotationError';
import type { Atom } from './types';

interface Scanner {
  readonly text: string;
  /** The offset of text in the equation. */
  readonly offset: number;
  readonly symbolTable: SymbolTable;
  readonly atoms: Atom[];
  index: number;
}

const CLOSING_BRACKETS: Record<string, string | undefined> = { '(': ')', '[': ']', '{': '}' };
const COUNT = /\d+(?:[./]\d+)?/y;
const MULTIPLIER = new RegExp(NUMBER_PATTERN, 'y');
const NUMBER_CONTINUATIONS = new Set('0123456789.,/ ');
const HYDRATE_DOT = / *· */y;
const SPACES = / */y;
const BOND = /(?:[-=≡]| *[=≡] *| +(?=[([]))(?=[A-Za-z([])/y;
// Outside an organic formula, a dash between spaces is more likely a minus sign.
const SPACED_SINGLE_BOND = / *- *(?=[A-Z([])/y;
const ORGANIC_START = /^\(?(?:[CH](?![a-z])|Cl|Br)/;
const ROMAN_NUMERAL = /\((?:I{1,3}|IV|VI{0,3})\)(?!\d)/y;

function skipMatch(scanner: Scanner, pattern: RegExp): string {
  const match = matchAt(pattern, scanner.text, scanner.index);
  scanner.index += match.length;
  return match;
}

function parseNumber(scanner: Scanner, pattern: RegExp): Count {
  const { text, index, offset } = scanner;
  if (!isDigit(text.charAt(index))) {
    return 1;
  }
  // Most counts are one digit from 1 to 9, which needs no pattern.
  if (text[index] !== '0' && !NUMBER_CONTINUATIONS.has(text.charAt(index + 1))) {
    scanner.index++;
    return Number(text[index]);
  }
  const digits = skipMatch(scanner, pattern);
  if (digits[0] === '0' && digits[1] !== '.' && digits[1] !== ',') {
    throw createFormulaError(text, index, offset);
  }
  const count = parseCount(digits);
  if (count === null) {
    throw new NotationError('invalid_number', createRange(offset + index, digits.length));
  }
  return count;
}

function multiplyAtoms({ atoms }: Scanner, firstAtomIndex: number, factor: Count): void {
  for (let index = firstAtomIndex; index < atoms.length; index++) {
    atoms[index].count = multiplyCounts(atoms[index].count, factor);
  }
}

function parseSymbol(scanner: Scanner): void {
  const { text, index } = scanner;
  const length = isLowerCase(text.charAt(index + 1)) ? 2 : 1;
  const type = scanner.symbolTable.get(text.slice(index, index + length));
  if (!type) {
    throw new NotationError('unknown_symbol', createRange(scanner.offset + index, length));
  }
  scanner.index += length;
  scanner.atoms.push({ type, count: parseNumber(scanner, COUNT) });
}

/** The numeral of Fe(III) would otherwise be read as three iodine atoms. */
function rejectOxidationState({ text, index, offset, atoms }: Scanner): void {
  const numeral = atoms.length === 1 && matchAt(ROMAN_NUMERAL, text, index);
  if (numeral) {
    const range = createRange(offset + index, numeral.length);
    const charge = `^${ROMAN_NUMERALS.indexOf(numeral.slice(1, -1)) + 1}+`;
    const isLast = index + numeral.length === text.length;
    throw new NotationError('oxidation_state', range, createEdits(range, [isLast ? charge : '']));
  }
}

function parseGroup(scanner: Scanner, depth: number): void {
  const { text, index: openingIndex, offset } = scanner;
  if (depth === MAX_NESTING_DEPTH) {
    throw new NotationError('nesting_too_deep', createRange(offset + openingIndex));
  }
  rejectOxidationState(scanner);
  const firstAtomIndex = scanner.atoms.length;
  scanner.index++;
  skipMatch(scanner, SPACES);
  parseParts(scanner, depth + 1);
  const contentEnd = scanner.index;
  skipMatch(scanner, SPACES);
  if (text[scanner.index] !== CLOSING_BRACKETS[text[openingIndex]]) {
    throw createFormulaError(text, contentEnd, offset);
  }
  scanner.index++;
  multiplyAtoms(scanner, firstAtomIndex, parseNumber(scanner, COUNT));
}

function isUnitStart(character: string): boolean {
  return isUpperCase(character) || CLOSING_BRACKETS[character] !== undefined;
}

function skipBond(scanner: Scanner): boolean {
  return Boolean(
    skipMatch(scanner, BOND) ||
    (ORGANIC_START.test(scanner.text) && skipMatch(scanner, SPACED_SINGLE_BOND)),
  );
}

function parseUnits(scanner: Scanner, depth: number): void {
  const { text } = scanner;
  do {
    const character = text.charAt(scanner.index);
    if (isUpperCase(character)) {
      parseSymbol(scanner);
    } else if (isUnitStart(character)) {
      parseGroup(scanner, depth);
    } else {
      throw createFormulaError(text, scanner.index, scanner.offset);
    }
  } while (scanner.index < text.length && (isUnitStart(text[scanner.index]) || skipBond(scanner)));
}

function parseParts(scanner: Scanner, depth: number): void {
  parseUnits(scanner, depth);
  while (scanner.index < scanner.text.length && skipMatch(scanner, HYDRATE_DOT)) {
    const firstAtomIndex = scanner.atoms.length;
    const multiplier = parseNumber(scanner, MULTIPLIER);
    skipMatch(scanner, SPACES);
    parseUnits(scanner, depth);
    multiplyAtoms(scanner, firstAtomIndex, multiplier);
  }
}

/** Returns one entry per symbol written in text, which starts at offset in the equation. */
export function parseAtoms(text: string, offset: number, symbolTable: SymbolTable): Atom[] {
  const scanner: Scanner = { text, offset, symbolTable, atoms: [], index: 0 };
  parseParts(scanner, 0);
  if (scanner.index < text.length) {
    throw createFormulaError(text, scanner.index, offset);
  }
  return scanner.atoms;
}
