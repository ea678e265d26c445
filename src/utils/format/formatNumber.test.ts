import { formatReferenceValue, formatSignificant } from './formatNumber';

describe('formatSignificant', () => {
  test.each([
    [2, 4, '2.000'],
    [0.99206, 4, '0.9921'],
    [9.9996, 4, '10.00'],
    [1234.4, 4, '1234'],
    [0.0001234, 3, '0.000123'],
    [-890.57, 4, '−890.6'],
    [0, 4, '0'],
  ])('writes %d to %d figures as %s', (value, sigFigs, expected) => {
    expect(formatSignificant(value, sigFigs)).toBe(expected);
  });

  test.each([
    [0.00001234, 4, '1.234 × 10⁻⁵'],
    [6.02214076e23, 4, '6.022 × 10²³'],
    [9999.6, 4, '1.000 × 10⁴'],
    [-2460, 3, '−2.46 × 10³'],
  ])('writes %d to %d figures in scientific notation as %s', (value, sigFigs, expected) => {
    expect(formatSignificant(value, sigFigs)).toBe(expected);
  });

  test('rounds a decimal tie up although its binary value is lower', () => {
    expect(formatSignificant(1.005, 3)).toBe('1.01');
  });
});

describe('formatReferenceValue', () => {
  test('keeps the source precision and uses a true minus sign', () => {
    expect(formatReferenceValue(-114.14)).toBe('−114.14');
  });

  test('writes a dash for a missing value', () => {
    expect(formatReferenceValue(null)).toBe('—');
  });
});
