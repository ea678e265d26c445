import { loadCatalog } from '../../../api/catalog/loadCatalog';
import { getHillFormula } from '../getHillFormula';
import { findFormulaReadings, parseFormula } from './parseFormula';

const catalog = loadCatalog();

function readFormula(text) {
  const result = parseFormula(text, catalog);
  return result.ok ? result.formula : result.error;
}

test.each([
  ['Ca3(PO4)2', 'Ca3O8P2'],
  ['K4[Fe(CN)6]·3H2O', 'C6H6FeK4N6O3'],
  ['{[(CH3)3C]2O}2', 'C16H36O2'],
  ['CaSO4.0.5H2O', 'CaHO4.5S'],
  ['CaSO4·1½H2O', 'CaH3O5.5S'],
  ['(Fe0.1Ni0.2)3O', 'Fe0.3Ni0.6O'],
  ['CH3 - CH = CH2', 'C3H6'],
  ['NaCl (aq)', 'ClNa'],
])('counts the atoms of %s', (text, hillFormula) => {
  expect(getHillFormula(readFormula(text).atomCounts)).toBe(hillFormula);
});

test.each([
  ['H2O', 18.015],
  ['D2O', 20.027],
  ['CuSO4*5H2O', 249.68],
  ['e-', 0],
])('computes the molar mass of %s', (text, molarMass) => {
  expect(readFormula(text).molarMass).toBeCloseTo(molarMass, 2);
});

test.each([
  ['Hg2+', 'Hg^2+'],
  ['Hg22+', 'Hg2^2+'],
  ['Na1+', 'Na^+'],
  ['Cr2O72-', 'Cr2O7^2-'],
  ['Fe(CN)63-', 'Fe(CN)6^3-'],
  ['Al(OH)4-', 'Al(OH)4^-'],
  ['Ag(NH3)2+', 'Ag(NH3)2^+'],
  ['FeSCN2+', 'FeSCN^2+'],
  ['C6H5NH3+', 'C6H5NH3^+'],
  ['C6H13+', 'C6H13^+'],
  ['C12H25-', 'C12H25^-'],
  ['C60-', 'C60^-'],
  ['(SO4)2-', '(SO4)^2-'],
  ['SO₄2-', 'SO4^2-'],
  ['SO4^{2-}', 'SO4^2-'],
])('reads the charge of %s', (text, formula) => {
  expect(readFormula(text).formula).toBe(formula);
});

test.each([
  ['VO2+', 'ambiguous_charge'],
  ['Fe(OH)2+', 'ambiguous_charge'],
  ['CoCl3.6NH3', 'ambiguous_period'],
  ['Fe203', 'zero_for_oxygen'],
  ['H30+', 'zero_for_oxygen'],
  ['Fe2O3·3H20', 'zero_for_oxygen'],
  ['Fe(III)', 'oxidation_state'],
  ['(C2H4)n', 'variable_count'],
  ['¹⁴C', 'unexpected_character'],
  ['2H2O', 'unexpected_character'],
  ['Fe^3', 'invalid_charge'],
  ['FeO1/0', 'invalid_number'],
  ['Ca()', 'missing_formula'],
  ['(((((H)))))', 'nesting_too_deep'],
  ['H9007199254740993', 'number_too_large'],
  ['CH'.repeat(51), 'formula_too_long'],
  [' ', 'empty_input'],
])('rejects %s as %s', (text, cause) => {
  expect(readFormula(text).cause).toBe(cause);
});

test('accepts a large hydrocarbon whose zeros could spell a small compound', () => {
  expect(readFormula('C40H80').formula).toBe('C40H80');
});

test('reports the range in the text as typed, before normalization', () => {
  expect(readFormula('\u200BC½Xq').range).toEqual({ start: 3, end: 5 });
});

test('does not load the substances for a clean formula', () => {
  const getSubstances = jest.fn();
  const lazyCatalog = Object.defineProperties(
    { elements: catalog.elements },
    { substances: { get: getSubstances }, substanceIndex: { get: getSubstances } },
  );

  parseFormula('CuSO4·5H2O', lazyCatalog);

  expect(getSubstances).not.toHaveBeenCalled();
});

test('lists the reading as typed before other letter cases', () => {
  expect(findFormulaReadings('CO', catalog).map(({ formula }) => formula)).toEqual(['CO', 'Co']);
});
