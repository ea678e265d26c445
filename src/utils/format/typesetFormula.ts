import { formatSuperscript } from './formatNumber';

const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

function typesetCharge(_match: string, digits: string, sign: string): string {
  return (digits && formatSuperscript(Number(digits))) + (sign === '+' ? '⁺' : '⁻');
}

function typesetCount(count: string): string {
  return count.replace(/\d/g, digit => SUBSCRIPT_DIGITS[Number(digit)]);
}

/**
 * Sets counts as subscripts and charges as superscripts: "SO4^2-" becomes "SO₄²⁻". Coefficients
 * and hydrate multipliers stay on the line, so a whole plain equation can be passed too.
 */
export function typesetFormula(plainText: string): string {
  return plainText
    .replace(/\^(\d*)([+-])/g, typesetCharge)
    .replace(/(?<=[A-Za-z)\]}])\d+(?:[./]\d+)?/g, typesetCount);
}
