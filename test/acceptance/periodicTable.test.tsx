import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, StyleSheet } from 'react-native';
import { loadCatalog } from '../../src/api/catalog/loadCatalog';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  selectOption,
} from '../renderApp';

const SHEET_ANIMATION_DURATION_MS = 1000;

const { elements } = loadCatalog();

const getTable = () => within(screen.getByLabelText('Periodic table'));
const getCell = name => getTable().getByLabelText(new RegExp(`^${name},`));
const getPosition = cell => StyleSheet.flatten(cell.props.style);
const getSheet = () => screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible);

/** Locates a cell by where it is drawn; helium and lithium give the grid's spacing. */
function getCellAt(row, column) {
  const columnWidth = getPosition(getCell('Helium')).left / 17;
  const rowHeight = getPosition(getCell('Lithium')).top;
  return getTable()
    .getAllByRole('button')
    .find(cell => {
      const { left, top } = getPosition(cell);
      return Math.hypot(left / columnWidth + 1 - column, top / rowHeight + 1 - row) < 0.01;
    });
}

async function pressNode(node) {
  fireEvent.press(node);
  await advanceTime();
}

const openElement = name => pressNode(getCell(name));

const getHighlightedNames = () =>
  getTable()
    .queryAllByHintText('Highlighted')
    .map(cell => cell.props.accessibilityLabel.split(',')[0]);

async function selectMoreMode(name) {
  await pressButton('More');
  await pressRadio(name);
  await advanceTime(SHEET_ANIMATION_DURATION_MS);
}

beforeEach(async () => {
  await renderApp();
  await openTab('Periodic Table');
});

describe('the table', () => {
  test('row 2, column 17 opens fluorine with its number and electronegativity', async () => {
    await pressNode(getCellAt(2, 17));

    expect(screen.getByRole('heading', { name: 'Fluorine' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Atomic number 9, symbol F')).toBeOnTheScreen();
    expect(screen.getByLabelText('Electronegativity: 3.98 Pauling')).toBeOnTheScreen();
  });

  test('row 6, column 4 is hafnium', () => {
    expect(getCellAt(6, 4)).toHaveAccessibleName(/^Hafnium,/);
  });

  test("every cell has a label that starts with its element's name", () => {
    const labels = getTable()
      .getAllByRole('button')
      .map(cell => cell.props.accessibilityLabel);
    expect(labels.map(label => label.split(',')[0])).toEqual(elements.map(({ name }) => name));
  });

  test('group 3 points to the lanthanides and the actinides', () => {
    expect(getTable().getByLabelText(/^Lanthanides, elements 57 to 71/)).toBeOnTheScreen();
    expect(getTable().getByLabelText(/^Actinides, elements 89 to 103/)).toBeOnTheScreen();
  });

  test('a zoomed cell adds the number, the name and the atomic mass', async () => {
    await pressButton('Zoom in');

    expect(getCell('Fluorine')).toHaveTextContent('FluorineF918.998');
  });

  test('a zoomed cell shows the value being colored', async () => {
    await pressRadio('Electronegativity');
    await pressButton('Zoom in');

    expect(getCell('Fluorine')).toHaveTextContent('FluorineF93.98');
  });

  test('Fit returns to the symbols alone', async () => {
    await pressButton('Zoom in');
    await pressButton('Fit table');

    expect(getCell('Fluorine')).toHaveTextContent('F');
  });
});

describe('color modes', () => {
  test.each([
    ['Electron affinity', 'kJ/mol'],
    ['Ionization energy', 'kJ/mol'],
    ['Atomic radius', 'pm'],
    ['Atomic mass', 'g/mol'],
    ['Melting point', '°C'],
    ['Density', 'g/cm³'],
  ])('%s has a scale in %s', async (modeName, unit) => {
    await selectMoreMode(modeName);

    expect(screen.getByLabelText(new RegExp(`^Color scale from .+ ${unit}$`))).toBeOnTheScreen();
  });

  test('a heat scale lists the highest value first', async () => {
    await pressRadio('Electronegativity');

    const rows = screen.getAllByLabelText(/^[A-Z][a-z]?, /);
    expect(rows[0]).toHaveAccessibleName(/^F, Fluorine, 3.98/);
    expect(rows[1]).toHaveAccessibleName(/^O, Oxygen, 3.44/);
  });

  test('the order of the list can be reversed', async () => {
    await pressRadio('Electronegativity');
    await pressButton('Highest first');

    expect(screen.getAllByLabelText(/^[A-Z][a-z]?, /)[0]).toHaveAccessibleName(/^Fr, Francium/);
  });

  test('bromine and mercury are the liquids', async () => {
    await selectMoreMode('State at 25 °C');
    await pressNode(screen.getByRole('checkbox', { name: /^Liquid/ }));

    expect(getHighlightedNames()).toEqual(['Bromine', 'Mercury']);
  });

  test('pressing a highlighted category again removes the highlight', async () => {
    await pressNode(screen.getByRole('checkbox', { name: /^Halogen/ }));
    expect(getHighlightedNames()).toHaveLength(5);

    await pressNode(screen.getByRole('checkbox', { name: /^Halogen/ }));
    expect(getHighlightedNames()).toEqual([]);
  });
});

describe('search', () => {
  test('highlights the match in the table', async () => {
    await fillField('Find an element', '26');

    expect(getHighlightedNames()).toEqual(['Iron']);
  });

  test('a result opens its element', async () => {
    await fillField('Find an element', 'tungs');
    await pressButton(/^W, Tungsten/);

    expect(screen.getByRole('heading', { name: 'Tungsten' })).toBeOnTheScreen();
  });

  test('the search key opens the best match', async () => {
    await fillField('Find an element', 'ca');
    fireEvent(screen.getByLabelText('Find an element'), 'submitEditing');
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Calcium' })).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await fillField('Find an element', 'kryptonite');

    expect(screen.getByText('No element found')).toBeOnTheScreen();
  });

  test('closing it brings the legend back', async () => {
    await fillField('Find an element', 'iron');
    await pressButton('Close search');

    expect(screen.getByRole('checkbox', { name: /^Halogen/ })).toBeOnTheScreen();
  });
});

describe('the element sheet', () => {
  test.each([
    ['Bromine', 'State at 25 °C: Liquid'],
    ['Mercury', 'State at 25 °C: Liquid'],
    ['Neon', 'Density: 0.8248 g/L (ideal gas, 25 °C, 1 atm)'],
    ['Argon', 'Density: 1.633 g/L (ideal gas, 25 °C, 1 atm)'],
    ['Oganesson', 'Atomic mass: [294] g/mol, of a long-lived isotope'],
    ['Neon', 'Electronegativity: —'],
    ['Carbon', 'Boiling point: 3825 °C (sublimes)'],
    ['Iron', 'Oxidation states: +2, +3'],
    ['Iron', 'Iron-56: 91.754%'],
    ['Fluorine', 'Discovered: 1886'],
    ['Fluorine', 'Electron configuration: [He] 2s2 2p5. Electrons per shell: 2, 7'],
  ])('%s shows "%s"', async (name, expectedLabel) => {
    await openElement(name);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('tennessine is in period 7', async () => {
    await openElement('Tennessine');

    expect(screen.getByText('Group 17 · Period 7')).toBeOnTheScreen();
  });

  test('none of the 118 shows "undefined", "NaN" or a zero for a missing value', async () => {
    await openElement('Hydrogen');
    const sheet = within(getSheet());
    const nextButton = sheet.getByLabelText('Next element');

    for (const { name } of elements) {
      expect(sheet.getByText(name)).toBeOnTheScreen();
      expect(sheet.queryByText(/undefined|null|NaN|^−?0(\.0+)? \S/)).toBeNull();
      await pressNode(nextButton);
    }
  });

  test('shows temperatures in the unit chosen in Settings', async () => {
    await pressButton('Settings');
    await selectOption('Temperature unit', 'K');
    await pressButton('Back');
    await openElement('Mercury');

    expect(screen.getByLabelText('Melting point: 234.32 K')).toBeOnTheScreen();
  });

  test('moves to the previous element', async () => {
    await openElement('Fluorine');
    await pressButton('Previous element');

    expect(screen.getByRole('heading', { name: 'Oxygen' })).toBeOnTheScreen();
  });

  test.each([
    ['Hydrogen', 'Previous element'],
    ['Oganesson', 'Next element'],
  ])('%s disables "%s"', async (name, buttonName) => {
    await openElement(name);

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  test("closes on Android's back button", async () => {
    await openElement('Fluorine');
    await advanceTime(SHEET_ANIMATION_DURATION_MS);
    act(() => getSheet().props.onRequestClose());
    await advanceTime(SHEET_ANIMATION_DURATION_MS);

    expect(screen.queryByRole('heading', { name: 'Fluorine' })).toBeNull();
  });
});
