import { ROMAN_NUMERALS } from '../../chemistry/romanNumerals';
import { splitNameWords } from '../nameKeys';
import type { Catalog, Substance } from '../types';
import { scanColumn, type LineMatch } from './scanColumn';
import type { PartialMatch } from './types';

const PENALTIES = { firstWord: 1, laterWord: 3, insideWord: 12 };
const SYNONYM_PENALTY_FACTOR = 4;
/** Shorter text occurs inside unrelated words, as "tin" does in "platinum". */
const MIN_INFIX_LENGTH = 4;
const NUMERAL_WORDS = ROMAN_NUMERALS.map(numeral => numeral.toLowerCase());
const OXIDATION_STATE = / (?:i{1,3}|iv|vi{0,3})(?= )/g;
/** The letters and numbers of C8H10 or B12 count only in their order. */
const COMPACT_CODE = /^\S*[A-Za-z][\d₀-₉]\S*$/;
const ENDS_INSIDE_WORD = /[^)\]]$/;

function isNumeral(word: string): boolean {
  return NUMERAL_WORDS.includes(word) || Number.isInteger(Number(word));
}

export function canMatchInsideWord(word: string): boolean {
  return word.length >= MIN_INFIX_LENGTH && !isNumeral(word) && !word.includes(' ');
}

/** "iron 3 chloride" may mean iron(III) chloride, and "zinc(II) oxide" is listed without numeral. */
function listWordVariants(words: string[]): string[][] {
  const numeralIndex = words.findIndex((word, index) => index > 0 && isNumeral(word));
  if (numeralIndex === -1) {
    return [words];
  }
  const numeral = words[numeralIndex];
  const romanNumeral = NUMERAL_WORDS[Number(numeral) - 1];
  const replaceNumeral = (replacement: string[]): string[] =>
    words.flatMap((word, index) => (index === numeralIndex ? replacement : word));
  if (romanNumeral) {
    return [words, replaceNumeral([romanNumeral])];
  }
  return NUMERAL_WORDS.includes(numeral) ? [words, replaceNumeral([])] : [words];
}

function findLines(
  words: string[],
  isLastWordOpen: boolean,
  scope: Substance[],
  maxCount: number,
  { substanceIndex: { names } }: Catalog,
): LineMatch[] {
  const prefixPatterns = words.map((word, index) =>
    isNumeral(word) && !(isLastWordOpen && index === words.length - 1) ? ` ${word} ` : ` ${word}`,
  );
  const infixPatterns = words.map((word, index) =>
    canMatchInsideWord(word) ? word : prefixPatterns[index],
  );
  const matches = scanColumn(names, infixPatterns, scope, maxCount);
  // Matches inside words must not crowd out the better matches of less common substances.
  if (matches.length === maxCount) {
    const infixCount = matches.filter(
      ({ line }) => !prefixPatterns.every(pattern => line.includes(pattern)),
    ).length;
    const nextRank = matches[maxCount - 1].substance.commonnessRank + 1;
    matches.push(...scanColumn(names, prefixPatterns, scope, infixCount, nextRank));
  }
  return matches;
}

/** Null for a false match: "ethanol" is spelled inside "methanol" but is no part of that name. */
function getPenalty({ line, isFirstLine }: LineMatch, words: string[]): number | null {
  const phrase = ` ${words.join(' ')}`;
  const factor = isFirstLine ? 1 : SYNONYM_PENALTY_FACTOR;
  if (line.startsWith(` ${words[0]} `) && line.replace(OXIDATION_STATE, '') === `${phrase} `) {
    return 0;
  }
  const innerWords = words.filter(word => !line.includes(` ${word}`));
  if (innerWords.length === 0) {
    return factor * (line.startsWith(phrase) ? PENALTIES.firstWord : PENALTIES.laterWord);
  }
  const isFalseMatch = innerWords.some(
    word => word.startsWith('eth') && !line.split('meth').join(' ').includes(word),
  );
  return isFalseMatch ? null : factor * PENALTIES.insideWord;
}

/** The most common substances with a name or synonym that has every word of query, in any order. */
export function matchNames(
  query: string,
  scope: Substance[],
  maxCount: number,
  catalog: Catalog,
): PartialMatch[] {
  const typedWords = splitNameWords(query);
  // The charge of "Fe3+" is not punctuation to be ignored.
  if (typedWords.length === 0 || /\w\+$/.test(query)) {
    return [];
  }
  const variants = COMPACT_CODE.test(query)
    ? [[typedWords.join(' ')]]
    : listWordVariants(typedWords);
  for (const words of variants) {
    const matches: PartialMatch[] = [];
    for (const match of findLines(words, ENDS_INSIDE_WORD.test(query), scope, maxCount, catalog)) {
      const penalty = getPenalty(match, words);
      if (penalty !== null) {
        matches.push({ substance: match.substance, penalty });
      }
    }
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}
