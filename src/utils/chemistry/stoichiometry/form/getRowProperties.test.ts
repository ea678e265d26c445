import { createStoichiometryForm } from '../../../../../test/createStoichiometryForm';
import { getRowProperties } from './getRowProperties';

/** The properties of the first reactant. */
function getProperties(inputText, fields = {}) {
  const { formula } = createStoichiometryForm(inputText).rows[0].species;
  return getRowProperties(createStoichiometryForm(inputText, { [formula]: fields }).rows[0]);
}

test.each([
  ['H2O -> H2 + O2', 'liquid'],
  ['H2O(g) -> H2 + O2', 'gas'],
  ['Ag^+ + Cl^- -> AgCl', 'aqueous'],
])('the first species of %s is %s', (inputText, state) => {
  expect(getProperties(inputText).state).toBe(state);
});

test('a concentration makes a row a solution', () => {
  expect(getProperties('HCl -> H2 + Cl2', { concentration: '1 mol/L' }).state).toBe('aqueous');
});

test.each(['H2O(s) -> H2 + O2', 'H2SO4(aq) -> H2O + SO3', 'NH3(l) -> H2 + N2'])(
  'the first species of %s does not take the density of another state',
  inputText => {
    expect(getProperties(inputText)).toMatchObject({
      catalogDensityGPerMl: null,
      canUseVolume: false,
    });
  },
);

test("a hydrate does not take the anhydrous salt's density", () => {
  expect(getProperties('CuSO4·5H2O -> CuSO4 + H2O').catalogDensityGPerMl).toBeCloseTo(2.29, 1);
  expect(getProperties('CuSO4·9H2O -> CuSO4 + H2O').catalogDensityGPerMl).toBeNull();
});

test.each([
  ['HCl -> H2 + Cl2', true],
  ['HBr -> H2 + Br2', true],
  ['HI -> H2 + I2', true],
  ['HF -> H2 + F2', true],
  ['NH3 -> H2 + N2', true],
  ['H2SO4 -> H2O + SO3', true],
  ['H2O2 -> H2O + O2', true],
  ['CH3COOH -> CH4 + CO2', true],
  ['NaOH -> Na2O + H2O', true],
  ['HCl(g) -> H2 + Cl2', false],
  ['H2 + O2 -> H2O', false],
  ['H2O -> H2 + O2', false],
  ['Hg + O2 -> HgO', false],
  ['C2H5OH -> C2H4 + H2O', false],
])('for a volume of the first species of %s, isVolumeAmbiguous is %p', (inputText, expected) => {
  expect(getProperties(inputText, { amount: '1 L' }).isVolumeAmbiguous).toBe(expected);
});

test.each([
  ['HCl -> H2 + Cl2', '37 %', 'aqueous'],
  ['NH3 -> H2 + N2', '25 %', 'aqueous'],
  ['H2SO4 -> H2O + SO3', '20 %', 'aqueous'],
  ['H2SO4 -> H2O + SO3', '98 %', 'liquid'],
  ['NH3(g) -> H2 + N2', '25 %', 'gas'],
  ['O2 -> O3', '21 %', 'gas'],
  ['C6H5COOH -> C6H6 + CO2', '80 %', 'solid'],
])('the first species of %s at a purity of %s is %s', (inputText, purity, state) => {
  expect(getProperties(inputText, { purity }).state).toBe(state);
});

test.each([
  ['40 %', null],
  ['99.5 %', 0.7893],
])('ethanol at a purity of %s has the catalog density %p', (purity, expected) => {
  expect(getProperties('C2H5OH -> C2H4 + H2O', { purity }).catalogDensityGPerMl).toBe(expected);
});
