export const MISSING_VALUE = '—';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const MINIMUM_PLAIN_EXPONENT = -4;
/** Makes a decimal tie such as 18.015 round up even when its binary value lies just below. */
const TIE_BREAK_FACTOR = 1 + 1e-13;

function replaceHyphenWithMinus(text: string): string {
  return text.replace('-', '−');
}

export function formatSuperscript(integer: number): string {
  return String(integer)
    .replace('-', '⁻')
    .replace(/\d/g, digit => SUPERSCRIPT_DIGITS[Number(digit)]);
}

/** Formats a computed value, keeping trailing zeros: 2.000, 1.234 × 10⁻⁵. */
export function formatSignificant(value: number, sigFigs: number): string {
  if (value === 0) {
    return '0';
  }
  if (!Number.isFinite(value)) {
    return MISSING_VALUE;
  }
  const adjustedValue = value * TIE_BREAK_FACTOR;
  const [mantissa, exponentText] = adjustedValue.toExponential(sigFigs - 1).split('e');
  const exponent = Number(exponentText);
  // From 10^sigFigs up, plain notation would pad the value with zeros that are not significant.
  if (exponent < MINIMUM_PLAIN_EXPONENT || exponent >= sigFigs) {
    return `${replaceHyphenWithMinus(mantissa)} × 10${formatSuperscript(exponent)}`;
  }
  return replaceHyphenWithMinus(adjustedValue.toPrecision(sigFigs));
}

/** Formats a tabulated value with the digits that its source gives. */
export function formatReferenceValue(value: number | null): string {
  return value === null ? MISSING_VALUE : replaceHyphenWithMinus(String(value));
}
