import Fraction from 'fraction.js';

/** An exact quantity. Whole counts stay numbers, which keeps ordinary formulas off BigInt. */
export type Count = number | Fraction;

/** Matches "2", "0.5", "0,5", "7/2" and "1 1/2". */
export const NUMBER_PATTERN = String.raw`\d+(?: \d+/\d+|[.,/]\d+)?`;

/** Returns null when text, a match of NUMBER_PATTERN, is zero or divides by zero. */
export function parseCount(text: string): Count | null {
  const value = Number(text);
  if (Number.isSafeInteger(value) && !text.includes('.')) {
    return value === 0 ? null : value;
  }
  if (/\/0+$/.test(text)) {
    return null;
  }
  const fraction = new Fraction(text.replace(',', '.'));
  return fraction.n === 0n ? null : fraction;
}

export function addCounts(left: Count, right: Count): Count {
  return typeof left === 'number' && typeof right === 'number'
    ? left + right
    : new Fraction(left).add(right);
}

export function multiplyCounts(left: Count, right: Count): Count {
  return typeof left === 'number' && typeof right === 'number'
    ? left * right
    : new Fraction(left).mul(right);
}

/** Multiplies counts by their least common denominator. */
export function scaleToIntegers(counts: Count[]): bigint[] {
  let denominator = 1n;
  for (const count of counts) {
    if (typeof count !== 'number') {
      denominator *= count.mul(denominator).d;
    }
  }
  return counts.map(count => {
    if (typeof count !== 'number') {
      return (count.s * count.n * denominator) / count.d;
    }
    if (count === 0) {
      return 0n;
    }
    return denominator === 1n ? BigInt(count) : BigInt(count) * denominator;
  });
}
