import { loadCatalog } from '../../../api/catalog/loadCatalog';
import { findSubstancesWithElement } from '../findSubstances';
import { suggestQueries } from './suggestQueries';

const catalog = loadCatalog();

test.each([
  ['etanol', 'ethanol'],
  ['ethnaol', 'ethanol'],
  ['asprin', 'aspirin'],
  ['fosphorus', 'phosphorus'],
  ['sodium clorid', 'sodium chloride'],
  ['Potasium permangenate', 'potassium permanganate'],
  ['NaCl0', 'NaClO'],
  ['h20', 'H2O'],
  ['CaOH2', 'Ca(OH)2'],
  ['cuso45h2o', 'CuSO4·5H2O'],
])('suggests for %s first %s', (query, expected) => {
  expect(suggestQueries(query, catalog)[0]).toBe(expected);
});

test.each(['xyzzy', 'etanol permanganate', 'etanol '.repeat(1000)])(
  'suggests nothing for input %#',
  query => {
    expect(suggestQueries(query, catalog)).toEqual([]);
  },
);

test('suggests nothing that lies outside the scope', () => {
  expect(suggestQueries('asprin', catalog, findSubstancesWithElement('Xe', catalog))).toEqual([]);
});
