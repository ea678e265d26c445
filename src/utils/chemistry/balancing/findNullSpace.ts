function getGreatestCommonDivisor(left: bigint, right: bigint): bigint {
  while (right !== 0n) {
    const remainder = left % right;
    left = right;
    right = remainder;
  }
  return left < 0n ? -left : left;
}

/** Divides vector by the greatest common divisor of its entries. */
export function reduceVector(vector: bigint[]): bigint[] {
  let divisor = 0n;
  for (let index = 0; index < vector.length && divisor !== 1n; index++) {
    if (vector[index] !== 0n) {
      divisor = getGreatestCommonDivisor(vector[index], divisor);
    }
  }
  return divisor > 1n ? vector.map(entry => entry / divisor) : vector;
}

export function getDotProduct(left: bigint[], right: bigint[]): bigint {
  let sum = 0n;
  for (let index = 0; index < left.length; index++) {
    if (left[index] !== 0n && right[index] !== 0n) {
      sum += left[index] * right[index];
    }
  }
  return sum;
}

/** Combines row with pivotRow so that row[column] becomes zero, without leaving the integers. */
function eliminateColumn(row: bigint[], pivotRow: bigint[], column: number): bigint[] {
  const pivot = pivotRow[column];
  const factor = row[column];
  return reduceVector(
    row.map((entry, index) => {
      const scaledEntry = entry === 0n ? 0n : entry * pivot;
      return pivotRow[index] === 0n ? scaledEntry : scaledEntry - pivotRow[index] * factor;
    }),
  );
}

interface Pivot {
  row: bigint[];
  column: number;
}

/** Gaussian elimination. Each returned row is zero in the pivot columns of the rows before it. */
function findPivots(rows: bigint[][]): Pivot[] {
  const pivots: Pivot[] = [];
  for (let row of rows) {
    for (const pivot of pivots) {
      if (row[pivot.column] !== 0n) {
        row = eliminateColumn(row, pivot.row, pivot.column);
      }
    }
    const column = row.findIndex(entry => entry !== 0n);
    if (column >= 0) {
      pivots.push({ row, column });
    }
  }
  return pivots;
}

/** The solution that is non-zero in freeColumn and zero in the other free columns. */
function substituteBack(pivots: Pivot[], freeColumn: number, columnCount: number): bigint[] {
  let solution = new Array<bigint>(columnCount).fill(0n);
  solution[freeColumn] = 1n;
  for (let index = pivots.length - 1; index >= 0; index--) {
    const { row, column } = pivots[index];
    const sum = getDotProduct(row, solution);
    const pivot = row[column];
    if (sum % pivot === 0n) {
      solution[column] = -sum / pivot;
    } else {
      solution = solution.map(entry => entry * pivot);
      solution[column] = -sum;
    }
  }
  return reduceVector(solution[freeColumn] < 0n ? solution.map(entry => -entry) : solution);
}

/**
 * A basis of the null space as coprime integer vectors. The elimination is exact and
 * fraction-free, which is several times faster on Hermes than reducing a fraction per entry.
 */
export function findNullSpace(rows: bigint[][], columnCount: number): bigint[][] {
  const pivots = findPivots(rows);
  const basis: bigint[][] = [];
  for (let column = 0; column < columnCount; column++) {
    if (!pivots.some(pivot => pivot.column === column)) {
      basis.push(substituteBack(pivots, column, columnCount));
    }
  }
  return basis;
}
