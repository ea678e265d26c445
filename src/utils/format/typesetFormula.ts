const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

function mapDigits(text: string, digits: string): string {
  return text.replace(/\d/g, digit => digits[Number(digit)]);
}

/**
 * Sets counts as subscripts and charges as superscripts: "SO4^2-" becomes "SO₄²⁻". Coefficients
 * and hydrate multipliers stay on the line, so a whole plain equation can be passed too.
 */
export function typesetFormula(plainText: string): string {
  return plainText
    .replace(
      /\^(\d*)([+-])/g,
      (_, digits: string, sign: string) =>
        mapDigits(digits, SUPERSCRIPT_DIGITS) + (sign === '+' ? '⁺' : '⁻'),
    )
    .replace(
      /([A-Za-z)\]}])(\d+(?:[./]\d+)?)/g,
      (_, unit: string, count: string) => unit + mapDigits(count, SUBSCRIPT_DIGITS),
    );
}
