import { loadCatalog } from './loadCatalog';

const { substances } = loadCatalog();

function getSubstance(name) {
  return substances.find(substance => substance.name === name || substance.synonyms.includes(name));
}

test('water melts at exactly 0 °C', () => {
  expect(getSubstance('Water').meltingPointC).toBe(0);
});

test.each([
  ['Table salt', 'NaCl', 'solid'],
  ['Baking soda', 'NaHCO3', 'solid'],
  ['Washing soda', 'Na2CO3·10H2O', 'solid'],
  ['Gypsum', 'CaSO4·2H2O', 'solid'],
  ['Epsom salt', 'MgSO4·7H2O', 'solid'],
  ['Magnetite', 'Fe3O4', 'solid'],
  ['Sulfur', 'S', 'solid'],
  ['Ethyl alcohol', 'C2H5OH', 'liquid'],
  ['Hydrochloric acid', 'HCl', 'gas'],
  ['Acetylene', 'C2H2', 'gas'],
  ['Ketene', 'C2H2O', 'gas'],
  ['Carbonic acid', 'H2CO3', 'aqueous'],
  ['Ferric fluoride', 'FeF3', 'solid'],
  ['Zinc acetate', 'Zn(CH3COO)2', 'solid'],
  ['Tin(II) chloride dihydrate', 'SnCl2·2H2O', 'solid'],
  ['Tin(IV) chloride', 'SnCl4', 'liquid'],
  ['Disulfur dichloride', 'S2Cl2', 'liquid'],
  ['Sulfur tetrafluoride', 'SF4', 'gas'],
  ['Triethylsilane', 'C6H16Si', 'liquid'],
  ['Diazepam', 'C16H13ClN2O', 'solid'],
])('%s is %s and is %s', (name, formula, stateAt25C) => {
  expect(getSubstance(name)).toMatchObject({ formula, stateAt25C });
});

test.each([
  ['Carbon dioxide', { sublimes: true }],
  ['Baking soda', { decomposesOn: 'melting', meltingPointC: null }],
  ['Sucrose', { decomposesOn: 'melting', meltingPointC: 181 }],
  ['Nitroglycerin', { decomposesOn: 'boiling', boilingPointC: null }],
])('%s has %j', (name, expected) => {
  expect(getSubstance(name)).toMatchObject(expected);
});

test.each([
  ['Ethanol', true],
  ['Dimethyl ether', false],
  ['Glucose', true],
  ['Graphite', true],
  ['Diamond', false],
  ['Octane', true],
  ['Butane', true],
  ['1-Propanol', false],
  ['2-Propanol', false],
  ['Sodium chloride', true],
])('isDefaultIsomer of %s is %s', (name, expected) => {
  expect(getSubstance(name).isDefaultIsomer).toBe(expected);
});

test.each([
  ['Hydrogen', 'gas', 0, 130.7],
  ['Oxygen', 'gas', 0, 205.2],
  ['Bromine', 'liquid', 0, 152.2],
  ['Mercury', 'liquid', 0, 75.9],
  ['Graphite', 'solid', 0, 5.7],
  ['Diamond', 'solid', 1.9, 2.4],
  ['Phosphorus', 'solid', 0, 41.1],
  ['White phosphorus', 'solid', 0, 164.4],
  ['White phosphorus', 'gas', 58.9, 280],
  ['Sulfur', 'solid', 0, 32.1],
  ['Octasulfur', 'solid', 0, 256.8],
  ['Tin', 'solid', 0, null],
  ['Water', 'liquid', -285.8, 70],
  ['Water', 'gas', -241.8, 188.8],
  ['Silicon dioxide', 'solid', -910.7, 41.5],
])(
  '%s as a %s has ΔfH° %d and S° %s',
  (name, phase, formationEnthalpyKjPerMol, entropyJPerMolK) => {
    expect(getSubstance(name).thermochemistry[phase]).toEqual({
      formationEnthalpyKjPerMol,
      entropyJPerMolK,
    });
  },
);

test.each([
  ['Octasulfur', 'gas', "the free atom's"],
  ['Vinyl chloride', 'solid', "the polymer's"],
  ['Copper(II) sulfate pentahydrate', 'solid', "the anhydrous salt's"],
])('%s as a %s does not take %s enthalpy', (name, phase) => {
  expect(getSubstance(name).thermochemistry[phase]).toBeUndefined();
});
