import { loadCatalog } from '../../api/catalog/loadCatalog';
import {
  formatAtomicMass,
  formatOxidationStates,
  formatTablePosition,
  typesetElectronConfiguration,
} from './formatElement';

const getElement = symbol => loadCatalog().elements.find(element => element.symbol === symbol);

test.each([
  ['F', '18.998'],
  ['Li', '6.94'],
  ['Tc', '[98]'],
])('formats the atomic mass of %s as %s', (symbol, expectedText) => {
  expect(formatAtomicMass(getElement(symbol))).toBe(expectedText);
});

test.each([
  ['F', 'Group 17 · Period 2'],
  ['U', 'f-block · Period 7'],
])('formats the position of %s as %s', (symbol, expectedText) => {
  expect(formatTablePosition(getElement(symbol))).toBe(expectedText);
});

test('raises the electron counts of a configuration', () => {
  expect(typesetElectronConfiguration('[Xe] 4f14 5d10 6s1')).toBe('[Xe] 4f¹⁴ 5d¹⁰ 6s¹');
});

test.each([
  [[-2, 0, 4], '−2, 0, +4'],
  [[], '—'],
])('formats the oxidation states %j as %s', (states, expectedText) => {
  expect(formatOxidationStates(states)).toBe(expectedText);
});
