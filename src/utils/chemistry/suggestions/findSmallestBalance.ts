import { getSum } from '../getSum';
import { findFreeColumn } from './findElementaryReactions';

const MAX_CANDIDATE_COUNT = 4000;
const TOLERANCE = 1e-9;

interface SmallestBalance {
  /** Null when the search found none. */
  coefficients: bigint[] | null;
  /** False when the search stopped at its bound, so a smaller balance may exist. */
  isProvenSmallest: boolean;
}

/**
 * Steps weights, which are positive integers, through every combination in order of their sum:
 * 1,1 → 2,1 → 1,2 → 3,1 → 2,2 → 1,3.
 */
function advanceWeights(weights: number[]): void {
  const index = weights.findIndex(weight => weight > 1);
  if (index === -1) {
    weights[0] = 2;
    return;
  }
  const weight = weights[index];
  weights[index] = 1;
  if (index === weights.length - 1) {
    weights[0] = weight + 1;
  } else {
    weights[0] = weight - 1;
    weights[index + 1] += 1;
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
  const weights = basis.map(() => 1);
  let smallest: number[] | null = null;
  for (let candidateCount = 0; candidateCount < MAX_CANDIDATE_COUNT; candidateCount++) {
    // Each dependent coefficient is at least 1, so no later candidate can be smaller.
    if (smallest && getSum(weights) + dependentCount >= getSum(smallest)) {
      return { coefficients: smallest.map(BigInt), isProvenSmallest: true };
    }
    const candidate = combineVectors(unitVectors, weights);
    if (candidate && (!smallest || getSum(candidate) < getSum(smallest))) {
      smallest = candidate;
    }
    advanceWeights(weights);
  }
  return { coefficients: smallest?.map(BigInt) ?? null, isProvenSmallest: false };
}
