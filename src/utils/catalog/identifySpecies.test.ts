import { loadCatalog } from '../../api/catalog/loadCatalog';
import { parseFormula } from '../chemistry';
import { findSubstanceByName } from './findSubstances';
import { identifySpecies } from './identifySpecies';

const catalog = loadCatalog();

function identify(formula, fields = {}) {
  return identifySpecies({ ...parseFormula(formula, catalog).formula, ...fields }, catalog);
}

function getSubstance(name) {
  return findSubstanceByName(name, catalog) ?? `"${name}" is not in the catalog`;
}

test.each([
  ['NaCl', 'sodium chloride'],
  ['C2H6O', 'ethanol'],
  ['C6H12O6', 'glucose'],
  ['HC2H3O2', 'acetic acid'],
  ['NaCH3COO', 'sodium acetate'],
])('%s is the only or the usual substance, %s', (formula, name) => {
  expect(identify(formula).substance).toBe(getSubstance(name));
});

test.each([
  ['CH3CH2OH', 'ethanol'],
  ['CH3CHO', 'acetaldehyde'],
  ['HOCH2CH3', 'ethanol'],
  ['CH3OCH3', 'dimethyl ether'],
  ['(CH3)2O', 'dimethyl ether'],
  ['(C2H5)2O', 'diethyl ether'],
  ['CH3CH2CH2OH', '1-propanol'],
  ['CH3CHOHCH3', '2-propanol'],
  ['(CH3)3COH', 'tert-butanol'],
  ['CH3CH2CHO', 'propanal'],
  ['CH3C(O)CH3', 'acetone'],
  ['CH3CO2CH3', 'methyl acetate'],
  ['HCOOC2H5', 'ethyl formate'],
  ['HOOCCH2CH3', 'propanoic acid'],
  ['CH3[CH2]3CH3', 'pentane'],
  ['C(CH3)4', 'neopentane'],
  ['CH2=CHCH2CH3', '1-butene'],
  ['Cl3CCH3', '1,1,1-trichloroethane'],
  ['ClCH2CHCl2', '1,1,2-trichloroethane'],
  ['H2NCH2COOH', 'glycine'],
  ['CH3CH2NO2', 'nitroethane'],
  ['(CH3)3N', 'trimethylamine'],
  ['CH3SO2CH3', 'dimethyl sulfone'],
  ['C6H5OCH3', 'anisole'],
  ['HOCH2C6H5', 'benzyl alcohol'],
])('the structure of %s identifies %s', (formula, name) => {
  expect(identify(formula).substance).toBe(getSubstance(name));
});

test.each(['C9H12O', 'C2H4O', 'C2H8N2', 'C4H9OH', 'C6H4(OH)2'])(
  '%s leaves the choice open',
  formula => {
    const { substance, candidates } = identify(formula);

    expect(substance).toBeNull();
    expect(candidates.length).toBeGreaterThan(1);
  },
);

test('a structure that the catalog lacks is not taken for its isomer', () => {
  expect(identify('CH2=CHOH').substance).not.toBe(getSubstance('acetaldehyde'));
});

test('stereoisomers of the typed structure precede the other candidates', () => {
  expect(identify('CH3CH=CHCH3').candidates[0].name).toMatch(/2-butene|but-2-ene/i);
});

test.each([
  ['(s, diamond)', 'diamond'],
  ['(s, gr)', 'graphite'],
  ['(s)', 'graphite'],
])('C%s is %s', (stateLabel, name) => {
  expect(identify('C', { stateLabel }).substance).toBe(getSubstance(name));
});

test.each([
  ['P', '(s, red)'],
  ['Sn', '(s, gray)'],
  ['CaCO3', '(s, aragonite)'],
])('%s%s is not taken for the form that the catalog lists', (formula, stateLabel) => {
  expect(identify(formula, { stateLabel }).substance).toBeNull();
});

test('a typed name outranks the usual isomer', () => {
  const fructose = getSubstance('fructose');

  expect(identify('C6H12O6', { namedSubstanceId: fructose.id }).substance).toBe(fructose);
});
