import { getAtomBalance, type BalanceRow } from '../getAtomBalance';
import { getDotProduct } from './findNullSpace';
import { getTypedCoefficients, type SolvedEquation } from './solveEquation';

export type CoefficientCheck =
  | { status: 'correct' }
  /** In the right ratio, but not the smallest whole numbers. */
  | { status: 'proportional' }
  | { status: 'incorrect'; unbalancedRows: BalanceRow[] };

/** Returns null when no coefficient was typed. */
export function checkTypedCoefficients(
  { terms, matrix }: SolvedEquation,
  coefficients: bigint[],
): CoefficientCheck | null {
  if (terms.every(({ text }) => text.typedCoefficient === null)) {
    return null;
  }
  const typedValues = terms.map(({ text }) => Number(text.typedCoefficient ?? 1));
  if (typedValues.every((value, index) => value === Number(coefficients[index]))) {
    return { status: 'correct' };
  }
  const typedCoefficients = getTypedCoefficients(terms);
  const unbalancedLabels = matrix.labels.filter(
    (_, index) => getDotProduct(matrix.rows[index], typedCoefficients) !== 0n,
  );
  if (unbalancedLabels.length === 0) {
    return { status: 'proportional' };
  }
  const rows = getAtomBalance(
    terms.map(({ text, formula }, index) => ({
      ...formula,
      side: text.side,
      coefficient: typedValues[index],
    })),
  );
  return {
    status: 'incorrect',
    unbalancedRows: rows.filter(({ label }) => unbalancedLabels.includes(label)),
  };
}
