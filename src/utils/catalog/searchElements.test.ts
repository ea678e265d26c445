import { loadCatalog } from '../../api/catalog/loadCatalog';
import { searchElements } from './searchElements';

const { elements } = loadCatalog();
const findSymbols = query => searchElements(query, elements).map(element => element.symbol);

test.each(['name', 'symbol', 'atomicNumber'])('finds every element first by its %s', field => {
  const firstSymbols = elements.map(element => findSymbols(String(element[field]))[0]);
  expect(firstSymbols).toEqual(elements.map(element => element.symbol));
});

test.each([
  [' IRON ', 'Fe'],
  ['fe', 'Fe'],
  ['Ｆｅ', 'Fe'],
  ['026', 'Fe'],
  ['aluminum', 'Al'],
  ['cesium', 'Cs'],
  ['sulphur', 'S'],
  ['wolfram', 'W'],
])('finds %j as %s', (query, expectedSymbol) => {
  expect(findSymbols(query)[0]).toBe(expectedSymbol);
});

test('lists an exact symbol, then the names that start with the query', () => {
  expect(findSymbols('ca')).toEqual(['Ca', 'C', 'Cd', 'Cs', 'Cf']);
});

test('finds the middle of a name', () => {
  expect(findSymbols('gen')).toEqual(['H', 'N', 'O', 'Rg']);
});

test.each(['', '  ', '0', '119', 'kryptonite', '('])('finds nothing for %j', query => {
  expect(findSymbols(query)).toEqual([]);
});
