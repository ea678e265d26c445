import { loadCatalog } from '../../../api/catalog/loadCatalog';
import { readCompositionForm } from './readCompositionForm';

function readRows(texts, unit = '%', molarMassText = '') {
  const rows = texts.map(([elementText, amountText]) => ({ elementText, amountText }));
  return readCompositionForm({ unit, rows, molarMassText }, loadCatalog());
}

function readFirstComponent(elementText, amountText) {
  return readRows(
    [
      [elementText, amountText],
      ['O', '1'],
    ],
    'g',
  ).composition.components[0];
}

test.each([
  ['fe', 'Fe'],
  [' CL ', 'Cl'],
  ['Iron', 'Fe'],
  ['tin', 'Sn'],
  ['sulphur', 'S'],
  ['aluminum', 'Al'],
])('reads the element "%s" as %s', (elementText, symbol) => {
  expect(readFirstComponent(elementText, '1').atomType.symbol).toBe(symbol);
});

test.each([
  ['40', 1],
  ['40.0', 0.1],
  ['6,70', 0.01],
  ['0.0250', 0.0001],
  ['1.50e-3', 1e-5],
  ['2.5 g', 0.1],
])('reads the resolution of "%s" as %d', (amountText, resolution) => {
  expect(readFirstComponent('C', amountText).resolution).toBeCloseTo(resolution, 10);
});

test('reports an unknown and a repeated element', () => {
  expect(
    readRows([
      ['C', '1'],
      ['Xq', '1'],
      ['carbon', '1'],
    ]).elementErrors,
  ).toEqual([null, 'unknown_element', 'repeated_element']);
});

test('ignores a blank row', () => {
  expect(
    readRows([
      ['C', '75'],
      ['', ' '],
      ['H', '25'],
    ]).composition.components,
  ).toHaveLength(2);
});

test('gives no composition while a row is half filled', () => {
  expect(
    readRows([
      ['C', '75'],
      ['H', '25'],
      ['O', ''],
    ]).composition,
  ).toBeNull();
});

test('gives no composition while the molar mass is invalid', () => {
  expect(
    readRows(
      [
        ['C', '75'],
        ['H', '25'],
      ],
      '%',
      '-16',
    ).composition,
  ).toBeNull();
});

test('offers the remainder to oxygen in a new row', () => {
  expect(
    readRows([
      ['C', '40.00'],
      ['H', '6.7'],
    ]).remainder,
  ).toMatchObject({ rowIndex: 2, row: { elementText: 'O', amountText: '53.30' } });
});

test('offers the remainder to the element without an amount', () => {
  expect(
    readRows([
      ['', ''],
      ['Cl', ''],
      ['Na', '39.3'],
    ]).remainder,
  ).toMatchObject({ rowIndex: 1, row: { elementText: 'Cl', amountText: '60.7' } });
});

test('offers no remainder when oxygen is listed', () => {
  expect(
    readRows([
      ['C', '40'],
      ['O', '30'],
    ]).remainder,
  ).toBeNull();
});

test('offers no remainder for masses', () => {
  expect(
    readRows(
      [
        ['C', '40'],
        ['H', '7'],
      ],
      'g',
    ).remainder,
  ).toBeNull();
});
