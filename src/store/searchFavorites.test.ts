import { searchFavorites } from './searchFavorites';

const FAVORITES = [
  { label: 'Synthèse de Haber', inputText: 'N2 + H2 = NH3', balancedText: 'N2 + 3H2 → 2NH3' },
  { label: 'Вода 💧', inputText: 'hydrogen + oxygen -> water', balancedText: '2H2 + O2 → 2H2O' },
];

test.each([
  ['HABER', [0]],
  ['synthese', [0]],
  ['вода', [1]],
  ['💧', [1]],
  ['H₂O', [1]],
  ['water', [1]],
  ['n2+h2->nh3', [0]],
  ['nh3 haber', [0]],
  ['h2', [0, 1]],
  [' ', [0, 1]],
  ['haber water', []],
  ['.*', []],
])('"%s" finds the entries %j', (query, expectedIndexes) => {
  expect(searchFavorites(FAVORITES, query)).toEqual(expectedIndexes.map(index => FAVORITES[index]));
});
