import { completeSolution } from './completeSolution';

const GLUCOSE_MOLAR_MASS = 180.156;
const SOLUTION = { mass: 27.0234, volume: 0.5, concentration: 0.3 };

test.each(Object.keys(SOLUTION))('computes the %s from the other two quantities', name => {
  const solution = completeSolution({ ...SOLUTION, [name]: undefined }, GLUCOSE_MOLAR_MASS);
  expect(solution[name]).toBeCloseTo(SOLUTION[name], 9);
});

test.each([[{ mass: 1 }], [SOLUTION]])('returns null for %j', known => {
  expect(completeSolution(known, GLUCOSE_MOLAR_MASS)).toBeNull();
});
