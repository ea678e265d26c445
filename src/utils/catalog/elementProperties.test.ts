import { loadCatalog } from '../../api/catalog/loadCatalog';
import { ELEMENT_PROPERTIES, rankElements } from './elementProperties';

const { elements } = loadCatalog();
const getElement = symbol => elements.find(element => element.symbol === symbol);

test.each([
  ['electronegativity', 'F', 'Fr'],
  ['ionizationEnergy', 'He', 'Cs'],
  ['atomicRadius', 'Fr', 'He'],
  ['meltingPoint', 'W', 'H'],
  ['density', 'Os', 'H'],
])('ranks %s from %s down to %s', (propertyId, highestSymbol, lowestSymbol) => {
  const symbols = rankElements(elements, ELEMENT_PROPERTIES[propertyId]).map(
    ({ element }) => element.symbol,
  );
  expect([symbols[0], symbols.at(-1)]).toEqual([highestSymbol, lowestSymbol]);
});

test('leaves an element without a value out of the ranking', () => {
  const ranking = rankElements(elements, ELEMENT_PROPERTIES.electronegativity);
  expect(ranking.map(({ element }) => element.symbol)).not.toContain('Ne');
});

test('gives the density of a gas in the unit of the solids', () => {
  expect(ELEMENT_PROPERTIES.density.formatValue(getElement('Ar'), 'C')).toBe('0.001633');
});

test('converts the melting point to the temperature unit', () => {
  const { formatValue, getUnit } = ELEMENT_PROPERTIES.meltingPoint;
  expect([formatValue(getElement('Hg'), 'K'), getUnit('K')]).toEqual(['234.32', 'K']);
});
