import { scaleToIntegers } from '../count';
import type { Term } from '../parsing/types';
import { buildMatrix, type ConservationMatrix } from './buildMatrix';
import { findNullSpace, getDotProduct, reduceVector } from './findNullSpace';

export interface SolvedEquation {
  terms: Term[];
  matrix: ConservationMatrix;
  basis: bigint[][];
  /** The smallest positive integers that balance the equation, or null when there are none. */
  coefficients: bigint[] | null;
}

/** The typed coefficients as integers in the same ratio. A missing one is 1. */
export function getTypedCoefficients(terms: Term[]): bigint[] {
  return scaleToIntegers(terms.map(({ text }) => text.typedCoefficient ?? 1));
}

export function isConserved({ rows }: ConservationMatrix, coefficients: bigint[]): boolean {
  return rows.every(row => getDotProduct(row, coefficients) === 0n);
}

export function solveEquation(terms: Term[]): SolvedEquation {
  const matrix = buildMatrix(terms);
  const basis = findNullSpace(matrix.rows, terms.length);
  // Among several independent balances, only the typed coefficients can select one.
  const candidate = basis.length > 1 ? reduceVector(getTypedCoefficients(terms)) : basis[0];
  const isBalanced =
    candidate !== undefined &&
    candidate.every(coefficient => coefficient > 0n) &&
    isConserved(matrix, candidate);
  return { terms, matrix, basis, coefficients: isBalanced ? candidate : null };
}
