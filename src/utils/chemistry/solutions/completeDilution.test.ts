import { completeDilution } from './completeDilution';

const DILUTION = {
  stockConcentration: 12,
  stockVolume: 0.025,
  finalConcentration: 1.2,
  finalVolume: 0.25,
};

test.each(Object.keys(DILUTION))('computes %s from the other three quantities', name => {
  const result = completeDilution({ ...DILUTION, [name]: undefined });
  expect(result.dilution[name]).toBeCloseTo(DILUTION[name], 9);
  expect(result.dilutionFactor).toBe(10);
});

test('refuses a final concentration above that of the stock', () => {
  expect(
    completeDilution({ stockConcentration: 1, finalConcentration: 2, finalVolume: 1 }),
  ).toEqual({ ok: false, refusal: 'concentration_rises' });
});

test('refuses a final volume below the stock volume', () => {
  expect(completeDilution({ stockConcentration: 1, stockVolume: 2, finalVolume: 1 })).toEqual({
    ok: false,
    refusal: 'volume_falls',
  });
});

test('accepts concentrations that differ only by floating-point error', () => {
  const result = completeDilution({
    stockConcentration: 0.3,
    finalConcentration: 0.1 + 0.2,
    finalVolume: 1,
  });
  expect(result.dilutionFactor).toBe(1);
});

test.each([[{ stockVolume: 1, finalVolume: 2 }], [DILUTION]])('returns null for %j', known => {
  expect(completeDilution(known)).toBeNull();
});
