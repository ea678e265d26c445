import { convertFromBaseUnit, isMassUnit, MAX_MASS_G } from './units';

/** Wide enough for any particle count, and narrow enough that no product of inputs overflows. */
const MAX_MAGNITUDE = 1e40;
const MIN_MAGNITUDE = 1e-40;
const MAX_TEXT_LENGTH = 60;

const NUMBER_PATTERN =
  /^([+-]?)([\d., ']*\d[.,]?)(?: ?(?:e|[x×*·⋅∙] ?10 ?(?:\^|\*\*)) ?\(?([+-]?\d+)\)?)?$/i;
const FRACTION_PATTERN = /^(\d+) ?[/⁄] ?([1-9]\d*)$/;
const DECIMAL_PATTERN = /^\d*[.,]?\d*$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([,. '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

export type NumberError =
  | { kind: 'empty' | 'not_a_number' | 'unit_in_text' | 'zero' | 'negative' | 'too_small' }
  | { kind: 'too_large'; maximum: number; unit: string }
  | { kind: 'ambiguous_comma'; groupedText: string; decimalText: string };

type NumberResult = { ok: true; value: number } | { ok: false; error: NumberError };

function normalizeNumberText(text: string): string {
  return (
    text
      // NFKC would turn 10⁵ into 105, and 1½ into 11⁄2.
      .replace(/[⁺⁻]?[⁰¹²³⁴-⁹]+/, '^$&')
      .replace(/(\d)([¼½¾⅓⅔])/, '$1 $2')
      .normalize('NFKC')
      .replace(/[‐-―−]/g, '-')
      .replace(/’/g, "'")
      .replace(/[\u200B-\u200F]/g, '')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** Returns the digits with a decimal point and no group separators, or null if they are malformed. */
function normalizeDigits(digits: string): string | null {
  if (DECIMAL_PATTERN.test(digits)) {
    return digits.replace(',', '.');
  }
  const match = GROUPED_PATTERN.exec(digits);
  return match && `${match[1].replace(/\D/g, '')}.${match[3] ?? ''}`;
}

function readNumber(text: string): NumberResult {
  const fractionMatch = FRACTION_PATTERN.exec(text);
  if (fractionMatch) {
    return { ok: true, value: Number(fractionMatch[1]) / Number(fractionMatch[2]) };
  }
  const match = NUMBER_PATTERN.exec(text.replace(/^10 ?\^/, '1e'));
  const digits = match && normalizeDigits(match[2]);
  if (!match || digits === null) {
    const hasUnit = /^[\d., ]*\d ?(?!e$|x$)[a-zμ%°][a-z/]*$/i.test(text);
    return { ok: false, error: { kind: hasUnit ? 'unit_in_text' : 'not_a_number' } };
  }
  const [, sign, typedDigits, exponent] = match;
  if (exponent === undefined && AMBIGUOUS_PATTERN.test(typedDigits)) {
    const groupedText = sign + typedDigits.replace(',', '');
    return {
      ok: false,
      error: { kind: 'ambiguous_comma', groupedText, decimalText: sign + digits },
    };
  }
  const value = Number(`${sign}${digits}e${exponent ?? 0}`);
  if (Math.abs(value) < MIN_MAGNITUDE && Number(digits) !== 0) {
    return { ok: false, error: { kind: 'too_small' } };
  }
  return { ok: true, value };
}

function getMaximum(unit: string): number {
  if (isMassUnit(unit)) {
    return convertFromBaseUnit(MAX_MASS_G, unit).value;
  }
  return unit === '%' ? 100 : MAX_MAGNITUDE;
}

/**
 * Reads a typed or pasted number of either sign: "1.5", "1,5", "1 500", "1/2", "1e-3", "6.02x10^23",
 * "1.234 × 10⁻⁵". The text may end in the field's unit, which also sets the maximum.
 */
export function parseSignedNumber(text: string, unit = ''): NumberResult {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') {
    return { ok: false, error: { kind: 'empty' } };
  }
  if (normalizedText.length > MAX_TEXT_LENGTH) {
    return { ok: false, error: { kind: 'not_a_number' } };
  }
  const unitSuffix = normalizeNumberText(unit);
  const suffixLength = normalizedText.endsWith(unitSuffix) ? unitSuffix.length : 0;
  const numberText = normalizedText.slice(0, normalizedText.length - suffixLength).trim();
  const result = readNumber(numberText);
  const maximum = getMaximum(unit);
  return result.ok && result.value > maximum
    ? { ok: false, error: { kind: 'too_large', maximum, unit } }
    : result;
}

/** As parseSignedNumber, for a quantity that must be greater than zero. */
export function parsePositiveNumber(text: string, unit = ''): NumberResult {
  const result = parseSignedNumber(text, unit);
  return result.ok && result.value <= 0
    ? { ok: false, error: { kind: result.value === 0 ? 'zero' : 'negative' } }
    : result;
}
