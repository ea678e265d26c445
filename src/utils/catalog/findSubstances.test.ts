import { loadCatalog } from '../../api/catalog/loadCatalog';
import { parseFormula } from '../chemistry';
import {
  findSubstanceById,
  findSubstanceByName,
  findSubstancesByFormula,
  findSubstancesByName,
  findSubstancesWithElement,
} from './findSubstances';

const catalog = loadCatalog();

function findNamesByFormula(formula) {
  return findSubstancesByFormula(parseFormula(formula, catalog).formula, catalog).map(
    ({ name }) => name,
  );
}

test('finds a substance by its id', () => {
  expect(findSubstanceById(catalog.substances[500].id, catalog)).toBe(catalog.substances[500]);
});

test.each([
  ['Carbon Dioxide', 'CO2'],
  ['copper (II) sulphate', 'CuSO4'],
  ['baking soda', 'NaHCO3'],
])('finds the name %s', (name, expectedFormula) => {
  expect(findSubstanceByName(name, catalog).formula).toBe(expectedFormula);
});

test.each(['', 'carbon diox', 'sodium+', 'вода water'])('"%s" names no substance', name => {
  expect(findSubstanceByName(name, catalog)).toBeNull();
});

test('lists isomers with the common one first', () => {
  expect(findNamesByFormula('OC2H6')).toEqual(['Ethanol', 'Dimethyl ether']);
});

test('keeps a hydrate apart from its anhydrous salt', () => {
  expect(findNamesByFormula('CuSO4·5H2O')).toEqual(['Copper(II) sulfate pentahydrate']);
});

test('an ion does not match the neutral substance', () => {
  expect(findNamesByFormula('NO2^-')).toEqual([]);
});

test('an element does not match the longer symbols that start with it', () => {
  const formulas = findSubstancesWithElement('C', catalog).map(({ formula }) => formula);

  expect(formulas).toContain('CaCO3');
  expect(formulas).not.toContain('CaCl2');
});

test('deuterium counts as hydrogen', () => {
  expect(findSubstancesWithElement('H', catalog).map(({ formula }) => formula)).toContain('D2O');
});

test('the index leads to every bundled substance by name and by formula', () => {
  const unreachable = catalog.substances.filter(
    substance =>
      !findSubstancesByName(substance.name, catalog).includes(substance) ||
      !findSubstancesByFormula(parseFormula(substance.formula, catalog).formula, catalog).includes(
        substance,
      ),
  );

  expect(unreachable.map(({ name }) => name)).toEqual([]);
});
