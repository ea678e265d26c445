import { loadCatalog } from '../../../api/catalog/loadCatalog';
import { ELEMENT_PROPERTIES } from '../../../utils/catalog';
import { CATEGORY_COLORS, COLORS, HEAT_SCALE_COLORS } from '../../theme';
import { createColoring } from './createColoring';
import { applyEmphasis } from './emphasis';

const { elements } = loadCatalog();
const MODES = ['category', 'state', ...Object.keys(ELEMENT_PROPERTIES)];

const getColoring = (mode, scheme = 'light') =>
  createColoring(mode, { elements, scheme, temperatureUnit: 'C' });

const getCell = (mode, symbol) =>
  getColoring(mode).cells.find(cell => cell.element.symbol === symbol);

function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(['light', 'dark'])('in the %s theme', scheme => {
  test.each(MODES)('every cell of the %s mode has 4.5:1 text contrast', mode => {
    const contrasts = getColoring(mode, scheme).cells.flatMap(cell =>
      ['normal', 'highlighted', 'dimmed'].map(emphasis => {
        const { boxStyle, color } = applyEmphasis(cell, emphasis, COLORS[scheme]);
        return getContrast(boxStyle.backgroundColor, color);
      }),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});

test('the lowest and highest values take the ends of the heat scale', () => {
  const colors = ['Fr', 'F'].map(symbol => getCell('electronegativity', symbol).backgroundColor);
  expect(colors.map(color => color.toUpperCase())).toEqual([
    HEAT_SCALE_COLORS[0],
    HEAT_SCALE_COLORS.at(-1),
  ]);
});

test('a missing value is a gray cell with a dash', () => {
  expect(getCell('electronegativity', 'Ne')).toMatchObject({
    backgroundColor: CATEGORY_COLORS.light.unknown,
    valueText: '—',
  });
});

test.each(['category', 'state'])('the %s legend covers every element once', mode => {
  const { entries } = getColoring(mode).legend;
  const atomicNumbers = entries.flatMap(entry => entry.elements.map(item => item.atomicNumber));
  expect(atomicNumbers.sort((first, second) => first - second)).toEqual(
    elements.map(element => element.atomicNumber),
  );
});
