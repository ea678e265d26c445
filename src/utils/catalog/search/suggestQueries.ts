import { findFormulaReadings } from '../../chemistry/parsing/parseFormula';
import { listPunctuatedSpellings } from '../../chemistry/parsing/listPunctuatedSpellings';
import { findSubstancesByFormula } from '../findSubstances';
import { splitNameWords } from '../nameKeys';
import type { Catalog, Substance } from '../types';
import { isWithinEdits } from './isWithinEdits';
import { matchNames } from './matchNames';

export const MIN_CORRECTED_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
const MAX_WORD_COUNT = 5;
const MAX_SUGGESTION_COUNT = 3;

/** The known words nearest to word, or word itself when it is known or nothing is near. */
function findNearWords(word: string, wordsByLength: string[][]): string[] {
  if (word.length < MIN_CORRECTED_LENGTH || wordsByLength[word.length]?.includes(word)) {
    return [word];
  }
  const maxEditCount = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  // A misspelling rarely spoils both ends of a word, and this test is far cheaper than the edits.
  const start = word[0];
  const end = word.slice(-3);
  const candidates = [0, 1, -1, 2, -2].flatMap(difference =>
    (wordsByLength[word.length + difference] ?? []).filter(
      candidate => candidate.startsWith(start) || candidate.endsWith(end),
    ),
  );
  const nearWords = candidates.filter(candidate => isWithinEdits(word, candidate, maxEditCount));
  const nearestWords = nearWords.filter(candidate => isWithinEdits(word, candidate, 1));
  return [nearestWords, nearWords].find(words => words.length > 0) ?? [word];
}

function correctSpelling(query: string, catalog: Catalog, scope: Substance[]): string[] {
  const words = splitNameWords(query);
  if (words.length > MAX_WORD_COUNT) {
    return [];
  }
  let phrases: string[][] = [[]];
  for (const word of words) {
    const nearWords = findNearWords(word, catalog.substanceIndex.wordsByLength);
    phrases = phrases.flatMap(phrase => nearWords.map(nearWord => [...phrase, nearWord]));
  }
  return phrases
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(phrase => phrase.join(' '))
    .filter(text => text !== words.join(' '))
    .flatMap(text =>
      matchNames(text, scope, 1, catalog)
        .slice(0, 1)
        .map(({ substance }) => ({ text, rank: substance.commonnessRank })),
    )
    .sort((left, right) => left.rank - right.rank)
    .map(({ text }) => text);
}

/** "H20" for H2O, and "CaOH2" for Ca(OH)2. */
function correctFormula(query: string, catalog: Catalog, scope: Substance[]): string[] {
  const zeroRepairs = query.includes('0') ? [query.replace(/0/g, 'O')] : [];
  return [...zeroRepairs, ...listPunctuatedSpellings(query)]
    .flatMap(spelling => findFormulaReadings(spelling, catalog))
    .filter(formula =>
      findSubstancesByFormula(formula, catalog).some(match => scope.includes(match)),
    )
    .map(({ formula }) => formula);
}

/** Near spellings of query, the likeliest first. Each of them finds a substance in scope. */
export function suggestQueries(
  query: string,
  catalog: Catalog,
  scope: Substance[] = catalog.substances,
): string[] {
  return [...correctFormula(query, catalog, scope), ...correctSpelling(query, catalog, scope)];
}
