import { loadCatalog } from '../../../api/catalog/loadCatalog';
import { findFormula } from './findFormula';
import { readCompositionForm } from './readCompositionForm';

/** figures is a list such as "C 40.0, H 6.7, O 53.3". */
function findFormulaFor(figures, { unit = '%', molarMassText = '' } = {}) {
  const rows = figures.split(', ').map(figure => {
    const [elementText, amountText] = figure.split(' ');
    return { elementText, amountText };
  });
  return findFormula(readCompositionForm({ unit, rows, molarMassText }, loadCatalog()).composition);
}

test.each([
  ['C 40.0, H 6.7, O 53.3', 'CH2O'],
  ['C 40, H 7, O 53', 'CH2O'],
  ['C 75, H 25', 'CH4'],
  ['Fe 70, O 30', 'Fe2O3'],
  ['Fe 72.4, O 27.6', 'Fe3O4'],
  ['C 40.92, H 4.58, O 54.50', 'C3H4O3'],
  ['C 81.8, H 18.2', 'C3H8'],
  ['C 60.0, H 4.5, O 35.5', 'C9H8O4'],
  ['K 26.58, Cr 35.35, O 38.07', 'K2Cr2O7'],
  ['C 42.11, H 6.48, O 51.41', 'C12H22O11'],
])('finds that %s is %s', (figures, formula) => {
  expect(findFormulaFor(figures)).toMatchObject({
    isCertain: true,
    bestFit: { empirical: { formula }, molecular: null },
  });
});

test('finds the formula from masses', () => {
  expect(findFormulaFor('Al 4.151, O 3.692', { unit: 'g' }).bestFit.empirical.formula).toBe(
    'Al2O3',
  );
});

test.each([
  ['C 4.8, H 1', 'C2H5'],
  ['C 9, H 2', 'C3H8'],
  ['C 3, H 1', 'CH4'],
])('takes the one-digit masses of %s as exact, and finds %s', (figures, formula) => {
  expect(findFormulaFor(figures, { unit: 'g' }).bestFit.empirical.formula).toBe(formula);
});

test.each([
  ['C 49.48, H 5.19, N 28.85, O 16.48', '194.2', 'C4H5N2O', 'C8H10N4O2'],
  ['C 74.0, H 8.7, N 17.3', '162', 'C5H7N', 'C10H14N2'],
  ['C 83.87, H 11.99, O 4.14', '386.7', 'C27H46O', 'C27H46O'],
  ['C 85.32, H 14.68', '563', 'C20H41', 'C40H82'],
  ['P 43.6, O 56.4', '284', 'P2O5', 'P4O10'],
  ['C 40.0, H 6.7, O 53.3', '175', 'CH2O', 'C6H12O6'],
])('finds that %s at %s g/mol is %s and %s', (figures, molarMassText, empirical, molecular) => {
  expect(findFormulaFor(figures, { molarMassText })).toMatchObject({
    isCertain: true,
    bestFit: { empirical: { formula: empirical }, molecular: { formula: molecular } },
  });
});

test.each(['100', '75', '10'])('gives no molecular formula for CH2O at %s g/mol', molarMassText => {
  expect(findFormulaFor('C 40.0, H 6.7, O 53.3', { molarMassText }).bestFit).toMatchObject({
    empirical: { formula: 'CH2O' },
    molecular: null,
  });
});

test('marks the fit to rough weighings as uncertain', () => {
  expect(findFormulaFor('Mg 0.35, O 0.22', { unit: 'g' })).toMatchObject({
    isCertain: false,
    bestFit: { empirical: { formula: 'MgO' } },
  });
});

test.each(['C 31, H 3, N 12, O 27, S 27', 'C 23, H 1, Br 76', 'C 56, H 5, Cl 28, N 11'])(
  'marks the fit to %s as uncertain, since one digit of hydrogen fits several counts',
  figures => {
    expect(findFormulaFor(figures)).toMatchObject({ kind: 'fit', isCertain: false });
  },
);

test('lists the alternatives when the figures cannot tell formulas apart', () => {
  const { bestFit, alternatives } = findFormulaFor('C 42.1, H 6.4, O 51.5');
  expect(bestFit.empirical.formula).toBe('C12H22O11');
  expect(alternatives.map(({ empirical }) => empirical.formula)).toContain('CH2O');
});

test.each([
  ['C 40, H 6.5', 46.5],
  ['C 60, H 7, O 53', 120],
])('reports the total of %s', (figures, totalPercent) => {
  expect(findFormulaFor(figures)).toEqual({ kind: 'wrong_total', totalPercent });
});

test.each(['Fe 70.95, O 29.05', 'C 33.3, H 33.3, O 33.4', 'Fe 99.999, O 0.001'])(
  'finds no ratio for %s',
  figures => {
    expect(findFormulaFor(figures)).toEqual({ kind: 'no_fit' });
  },
);

test.each([
  ['O 65.25, S 32.69, H 2.06', 'H2SO4'],
  ['H 17.76, N 82.24', 'NH3'],
  ['H 2.52, O 40.00, Na 57.48', 'NaOH'],
  ['C 14.30, H 1.20, Na 27.37, O 57.13', 'NaHCO3'],
  ['Cl 89.06, H 0.84, C 10.06', 'CHCl3'],
])('writes %s in the conventional order, %s', (figures, formula) => {
  expect(findFormulaFor(figures).bestFit.empirical.formula).toBe(formula);
});
