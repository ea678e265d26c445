import { reduceVector } from '../balancing/findNullSpace';

const MAX_REACTION_COUNT = 48;

/** Bit i is set when species i takes part. */
export function getSupport(vector: bigint[]): number {
  return vector.reduce(
    (support, entry, index) => (entry === 0n ? support : support | (1 << index)),
    0,
  );
}

/** The index of a species that only this basis vector contains, with a positive entry. */
export function findFreeColumn(basis: bigint[][], vectorIndex: number): number {
  return basis[vectorIndex].findIndex(
    (entry, column) =>
      entry > 0n && basis.every((other, index) => index === vectorIndex || other[column] === 0n),
  );
}

/**
 * The non-negative balances that cannot be split into smaller ones, by the double description
 * method: start from basis and require one more coefficient to be non-negative at a time.
 * Beyond MAX_REACTION_COUNT candidates, returns only those found so far.
 */
export function findElementaryReactions(basis: bigint[][]): bigint[][] {
  let reactions = basis;
  let constrainedColumns = basis.reduce(
    (mask, _, index) => mask | (1 << findFreeColumn(basis, index)),
    0,
  );
  for (let column = 0; column < basis[0].length; column++) {
    const supports = reactions.map(reaction => getSupport(reaction) & constrainedColumns);
    const nextReactions = reactions.filter(reaction => reaction[column] >= 0n);
    reactions.forEach((positive, positiveIndex) =>
      reactions.forEach((negative, negativeIndex) => {
        if (positive[column] <= 0n || negative[column] >= 0n) {
          return;
        }
        const union = supports[positiveIndex] | supports[negativeIndex];
        // Their sum is elementary only if no third reaction lies within their species.
        if (supports.filter(support => (support & ~union) === 0).length === 2) {
          const sum = positive.map(
            (entry, index) => negative[index] * positive[column] - entry * negative[column],
          );
          nextReactions.push(reduceVector(sum));
        }
      }),
    );
    if (nextReactions.length > MAX_REACTION_COUNT) {
      return nextReactions.filter(reaction => reaction.every(entry => entry >= 0n));
    }
    reactions = nextReactions;
    constrainedColumns |= 1 << column;
  }
  return reactions;
}
