import { ZERO_WIDTH_SPACE } from '../../format/addBreakOpportunities';
import { getNameKey, splitNameWords } from '../nameKeys';
import type { Substance } from '../types';
import { canMatchInsideWord } from './matchNames';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

const OPTIONAL_BREAK = `${ZERO_WIDTH_SPACE}?`;
const MIN_HIGHLIGHT_LENGTH = 2;

function matchesWords(name: string, words: string[]): boolean {
  const line = ` ${splitNameWords(name).join(' ')}`;
  return words.every(word => line.includes(canMatchInsideWord(word) ? word : ` ${word}`));
}

/** The synonym or CAS number through which query found substance, when its name does not show it. */
export function findMatchedAlias(substance: Substance, query: string): string | null {
  const { name, synonyms, casNumber } = substance;
  const words = splitNameWords(query);
  const key = words.join('');
  if (words.length === 0 || getNameKey(name) === key || matchesWords(name, words)) {
    return null;
  }
  if (casNumber?.replace(/-/g, '').startsWith(key.replace(/^cas\D*(?=\d)/, ''))) {
    return `CAS ${casNumber}`;
  }
  return (
    synonyms.find(synonym => getNameKey(synonym) === key) ??
    synonyms.find(synonym => matchesWords(synonym, words)) ??
    null
  );
}

/** Splits text around the typed words, so that they can be highlighted. */
export function splitAtMatches(text: string, query: string): TextSegment[] {
  const alternatives = (query.match(/[a-z]+/gi) ?? [])
    .filter(word => word.length >= MIN_HIGHLIGHT_LENGTH)
    .sort((left, right) => right.length - left.length)
    .map(word => (canMatchInsideWord(word) ? '' : '\\b') + word.split('').join(OPTIONAL_BREAK));
  if (alternatives.length === 0) {
    return [{ text, isMatch: false }];
  }
  return text
    .split(new RegExp(`(${alternatives.join('|')})`, 'i'))
    .map((segmentText, index) => ({ text: segmentText, isMatch: index % 2 === 1 }));
}
