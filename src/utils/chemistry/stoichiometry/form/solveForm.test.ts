import { createStoichiometryForm } from '../../../../../test/createStoichiometryForm';
import { solveForm } from './solveForm';

const solveEntries = entries =>
  solveForm(createStoichiometryForm('HCl + NaOH -> NaCl + H2O', entries));

test('a solution volume with a concentration is the amount of a blank row', () => {
  const { solution } = solveEntries({ HCl: { concentration: '2 mol/L', solutionVolume: '50 mL' } });

  expect(solution.extentMol).toBeCloseTo(0.1, 9);
});

test('a sample mass with a purity is the amount of a blank row', () => {
  const { solution } = solveEntries({ NaOH: { purity: '50 %', sampleMass: '79.994 g' } });

  expect(solution.extentMol).toBeCloseTo(1, 4);
});

test('a typed density replaces that of the catalog', () => {
  const { solution } = solveEntries({ H2O: { amount: '10 mL', density: '2 g/mL' } });

  expect(solution.rows[3].result.massG).toBeCloseTo(20, 9);
});

test('a dissolved species gives no heat of reaction', () => {
  const { solution } = solveEntries({ HCl: { amount: '1 L', concentration: '1 mol/L' } });

  expect(solution.enthalpy.ok).toBe(false);
});

test.each([
  ['purity_with_concentration', { amount: '1 L', concentration: '1 mol/L', purity: '37 %' }],
  ['mass_too_large', { amount: '1e8 mol' }],
  ['invalid_number', { amount: '0 g' }],
])('reports %s on its row', (kind, fields) => {
  expect(solveEntries({ NaOH: fields }).error.errorsByRow).toMatchObject([[], [{ kind }], [], []]);
});

test('37% hydrochloric acid is measured out as a liquid', () => {
  const form = createStoichiometryForm('Zn + HCl -> ZnCl2 + H2', {
    Zn: { amount: '10 g' },
    HCl: { purity: '37 %', density: '1.19 g/mL' },
  });

  expect(solveForm(form).solution.rows[1].result.suppliedAmounts.volumeL).toBeCloseTo(0.02533, 5);
});

test.each([
  { amount: '1 g', concentration: '1 mol/L', solutionVolume: '100 mL' },
  { amount: '1 g', purity: '50 %', sampleMass: '10 g' },
])('a row with %j is refused, because it gives two amounts', fields => {
  const form = createStoichiometryForm('NaOH + HCl -> NaCl + H2O', { NaOH: fields });

  expect(solveForm(form).error.errorsByRow[0]).toEqual([
    { field: 'amount', kind: 'amount_given_twice' },
  ]);
});
