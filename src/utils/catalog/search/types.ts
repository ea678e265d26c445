import type { Substance } from '../types';

export interface PartialMatch {
  substance: Substance;
  /** Multiplies the commonness rank: 1 for the best kind of match, 0 for one as good as exact. */
  penalty: number;
}
