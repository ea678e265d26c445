import fc from 'fast-check';
import { formatSignificant } from '../../format/formatNumber';
import { parsePositiveNumber, parseSignedNumber } from './parseNumber';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['  1.5 ', 1.5],
  ['.5', 0.5],
  ['5.', 5],
  ['1.000', 1],
  ['0,125', 0.125],
  ['1234,567', 1234.567],
  ['1 500', 1500],
  ['1,000,000', 1e6],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1/2', 0.5],
  ['½', 0.5],
  ['1e-3', 0.001],
  ['1,234E–5', 1.234e-5],
  ['6.02x10^23', 6.02e23],
  ['2.5 * 10^(-3)', 0.0025],
  ['1.234 × 10⁻⁵', 1.234e-5],
  ['10^-3', 0.001],
  ['10³', 1000],
  ['４', 4],
])('reads %p as %p', (text, value) => {
  expect(parsePositiveNumber(text)).toEqual({ ok: true, value });
});

test.each([
  [' ', 'empty'],
  ['abc', 'not_a_number'],
  ['1.2.3', 'not_a_number'],
  ['1 5', 'not_a_number'],
  ['1½', 'not_a_number'],
  ['5²', 'not_a_number'],
  ['1e', 'not_a_number'],
  ['1/0', 'not_a_number'],
  ['0x10', 'not_a_number'],
  ['6.02x1023', 'not_a_number'],
  ['Infinity', 'not_a_number'],
  ['0,0', 'zero'],
  ['−4', 'negative'],
  ['1e999', 'too_large'],
  ['1e-999', 'too_small'],
])('rejects %p as %s', (text, kind) => {
  expect(parsePositiveNumber(text)).toMatchObject({ ok: false, error: { kind } });
});

test('offers both readings of a comma before three digits', () => {
  expect(parsePositiveNumber('1,000')).toEqual({
    ok: false,
    error: { kind: 'ambiguous_comma', groupedText: '1000', decimalText: '1.000' },
  });
});

test("accepts the field's own unit after the number", () => {
  expect(parsePositiveNumber('31.74 g', 'g')).toEqual({ ok: true, value: 31.74 });
});

test('rejects another unit after the number', () => {
  expect(parsePositiveNumber('4 mg', 'g')).toMatchObject({ error: { kind: 'unit_in_text' } });
});

test.each([
  ['g', 1e9],
  ['kg', 1e6],
  ['mg', 1e12],
  ['%', 100],
])('limits a value in %s to %p', (unit, maximum) => {
  expect(parsePositiveNumber(String(maximum), unit).ok).toBe(true);
  expect(parsePositiveNumber(String(maximum + 1), unit)).toMatchObject({ error: { maximum } });
});

test('reads a negative temperature', () => {
  expect(parseSignedNumber('−78,5 °C', '°C')).toEqual({ ok: true, value: -78.5 });
});

test('reads back every displayed result', () => {
  fc.assert(
    fc.property(fc.double({ min: 1e-30, max: 1e30, noNaN: true }), value => {
      expect(parsePositiveNumber(formatSignificant(value, 6)).value / value).toBeCloseTo(1, 4);
    }),
    { seed: 1 },
  );
});
