import { normalizeText } from '../../chemistry/parsing/normalizeText';
import { findPartitionIndex } from '../binarySearch';
import type { Catalog } from '../types';
import type { PartialMatch } from './types';

const CAS_PREFIX = /^(?:cas\D*)?(\d{2,7}-[\d-]*|\d{3,10})$/i;

function findByPrefix(prefix: string, catalog: Catalog): PartialMatch[] {
  const { substances, substanceIndex } = catalog;
  const ranks = substanceIndex.ranksByCasNumber;
  const getPrefix = (rank: number): string =>
    (substances[rank].casNumber ?? '').slice(0, prefix.length);
  return ranks
    .slice(
      findPartitionIndex(ranks, rank => getPrefix(rank) < prefix),
      findPartitionIndex(ranks, rank => getPrefix(rank) <= prefix),
    )
    .map(rank => ({
      substance: substances[rank],
      penalty: substances[rank].casNumber === prefix ? 0 : 1,
    }));
}

/** Matches the start of a CAS number, or a whole one typed without hyphens. */
export function matchCasNumbers(query: string, catalog: Catalog): PartialMatch[] {
  const prefix = CAS_PREFIX.exec(normalizeText(query).text)?.[1];
  if (prefix === undefined) {
    return [];
  }
  const hyphenatedNumber = prefix.replace(/^(\d+)(\d\d)(\d)$/, '$1-$2-$3');
  return [...new Set([prefix, hyphenatedNumber])].flatMap(text => findByPrefix(text, catalog));
}
