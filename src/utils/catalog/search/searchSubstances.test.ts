import fc from 'fast-check';
import { loadCatalog } from '../../../api/catalog/loadCatalog';
import { filterSubstances } from './filterSubstances';
import { MAX_RESULT_COUNT, searchSubstances } from './searchSubstances';

const catalog = loadCatalog();
const anySubstance = fc.nat(catalog.substances.length - 1).map(rank => catalog.substances[rank]);
const PROPERTY_OPTIONS = { seed: 3, numRuns: 300 };

function searchNames(query, scope?) {
  return searchSubstances(query, catalog, scope).map(substance => substance.name);
}

describe.each([
  ['a name in any case', { ETHANOL: 'Ethanol', ' water ': 'Water', tin: 'Tin' }],
  ['a synonym', { 'ethanoic acid': 'Acetic acid', 'table salt': 'Sodium chloride' }],
  [
    'a household name',
    { vinegar: 'Acetic acid', 'battery acid': 'Sulfuric acid', mothballs: 'Naphthalene' },
  ],
  ['an acronym', { ADP: 'Adenosine diphosphate', DTT: 'Dithiothreitol', THF: 'Tetrahydrofuran' }],
  [
    'a grade, a form or a concentration',
    {
      'oxygen gas': 'Oxygen',
      'conc. HCl': 'Hydrogen chloride',
      '0.1 M NaOH': 'Sodium hydroxide',
      'sodium sulfate, anhydrous': 'Sodium sulfate',
      'distilled water': 'Water',
      'ethanol (96%)': 'Ethanol',
    },
  ],
  ['abbreviated groups', { Et3N: 'Triethylamine', iPrOH: '2-Propanol', HOAc: 'Acetic acid' }],
  ['a hydrate written with x', { 'CuSO4 x 5H2O': 'Copper(II) sulfate pentahydrate' }],
  [
    'either spelling',
    { 'sulphuric acid': 'Sulfuric acid', aluminum: 'Aluminium', aluminium: 'Aluminium' },
  ],
  ['other spacing', { 'ethyl benzene': 'Ethylbenzene', sodiumchloride: 'Sodium chloride' }],
  ['words in any order', { 'chloride sodium': 'Sodium chloride' }],
  [
    'an oxidation state in any form',
    {
      'copper(II) sulfate': 'Copper(II) sulfate',
      'copper (ii) sulphate': 'Copper(II) sulfate',
      'copper(II)sulfate': 'Copper(II) sulfate',
      'copper sulfate': 'Copper(II) sulfate',
      'iron 3 chloride': 'Iron(III) chloride',
      'iron II chloride': 'Iron(II) chloride',
      'zinc(II) oxide': 'Zinc oxide',
    },
  ],
  [
    'a formula in any order or form',
    {
      C2H6O: 'Ethanol',
      CH3CH2OH: 'Ethanol',
      CH3OCH3: 'Dimethyl ether',
      'H₂SO₄': 'Sulfuric acid',
      ClNa: 'Sodium chloride',
      kmno4: 'Potassium permanganate',
      'CuSO4.5H2O': 'Copper(II) sulfate pentahydrate',
      'cuso4 5h2o': 'Copper(II) sulfate pentahydrate',
    },
  ],
  ['the start of a formula', { KMn: 'Potassium permanganate', nahc: 'Sodium hydrogen carbonate' }],
  ['the case of a formula', { CO: 'Carbon monoxide', Co: 'Cobalt', TiN: 'Titanium nitride' }],
  ['a CAS number', { '64-17-5': 'Ethanol', '7732185': 'Water', 'CAS 7732–18': 'Water' }],
])('finds first by %s', (_, expectedNames) => {
  test.each(Object.entries(expectedNames))('%s', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });
});

test('a prefix lists common substances first', () => {
  expect(searchNames('eth').slice(0, 2)).toEqual(['Ethanol', 'Ethane']);
});

test('matches later words', () => {
  expect(searchNames('sulfate')).toContain('Barium sulfate');
});

test('matches inside a compound word', () => {
  expect(searchNames('benzene')).toContain('Chlorobenzene');
});

test('does not take methyl for ethyl', () => {
  expect(searchNames('ethanol')).not.toContain('Methanol');
});

test('a closed numeral excludes the other oxidation states', () => {
  expect(searchNames('iron(II)')).not.toContain('Iron(III) chloride');
});

test('a scope yields matches that rank beyond the limit in the whole catalog', () => {
  const gases = filterSubstances(catalog.substances, 'gas');
  const expectedGases = gases.filter(({ name }) => name.startsWith('Di'));

  const results = searchSubstances('di', catalog, gases);

  expect(results).toEqual(expect.arrayContaining(expectedGases));
  expect(gases).toEqual(expect.arrayContaining(results));
});

test.each(['', 'e', '  ', '--', 'Fe3+', '💧💧', 'water '.repeat(10_000)])(
  'finds nothing for input %#',
  query => {
    expect(searchNames(query)).toEqual([]);
  },
);

test('every substance is found by its name, synonyms, formula and CAS number', () => {
  fc.assert(
    fc.property(anySubstance, substance => {
      const { name, synonyms, formula, casNumber } = substance;
      return [name, ...synonyms, formula, casNumber]
        .filter(query => query.length > 1)
        .every(query => searchSubstances(query, catalog).includes(substance));
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text gives a bounded list without duplicates', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'CHONaclet0123()[]-+^.,·\\ \n₂é') });
  fc.assert(
    fc.property(anyText, query => {
      const results = searchSubstances(query, catalog);
      return results.length <= MAX_RESULT_COUNT && new Set(results).size === results.length;
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['tear gas', 'baking powder'])('does not match a part of %s on its own', query => {
  expect(searchNames(query)).toEqual([]);
});
