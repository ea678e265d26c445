import { findFreeColumn } from './findElementaryReactions';

const MAX_CANDIDATE_COUNT = 4000;
const TOLERANCE = 1e-9;

export interface SmallestBalance {
  /** Null when the search found none. */
  coefficients: bigint[] | null;
  /** False when the search stopped at its bound, so a smaller balance may exist. */
  isProvenSmallest: boolean;
}

/** Every way to write total as a sum of partCount positive integers. */
function* generateCompositions(total: number, partCount: number): Generator<number[]> {
  if (partCount === 1) {
    yield [total];
    return;
  }
  for (let first = 1; first <= total - partCount + 1; first++) {
    for (const rest of generateCompositions(total - first, partCount - 1)) {
      yield [first, ...rest];
    }
  }
}

function combineVectors(unitVectors: number[][], weights: number[]): number[] | null {
  const coefficients: number[] = [];
  for (let column = 0; column < unitVectors[0].length; column++) {
    let value = 0;
    for (let index = 0; index < weights.length; index++) {
      value += weights[index] * unitVectors[index][column];
    }
    const coefficient = Math.round(value);
    if (!(coefficient >= 1 && Math.abs(value - coefficient) < TOLERANCE)) {
      return null;
    }
    coefficients.push(coefficient);
  }
  return coefficients;
}

/**
 * Searches for the positive integer balance with the smallest sum, by trying the free coefficients
 * in order of their own sum. The search uses floating point; the caller verifies the result.
 */
export function findSmallestBalance(basis: bigint[][]): SmallestBalance {
  const unitVectors = basis.map((vector, index) => {
    const freeEntry = Number(vector[findFreeColumn(basis, index)]);
    return vector.map(entry => Number(entry) / freeEntry);
  });
  const dependentCount = basis[0].length - basis.length;
  let coefficients: bigint[] | null = null;
  let smallestSum = Infinity;
  let candidateCount = 0;
  for (let freeSum = basis.length; freeSum + dependentCount < smallestSum; freeSum++) {
    for (const weights of generateCompositions(freeSum, basis.length)) {
      if (++candidateCount > MAX_CANDIDATE_COUNT) {
        return { coefficients, isProvenSmallest: false };
      }
      const candidate = combineVectors(unitVectors, weights);
      const sum = candidate?.reduce((total, coefficient) => total + coefficient) ?? Infinity;
      if (candidate && sum < smallestSum) {
        coefficients = candidate.map(BigInt);
        smallestSum = sum;
      }
    }
  }
  return { coefficients, isProvenSmallest: true };
}
