import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
} from '../../../../test/renderApp';
import { SETTLE_DELAY_MS } from '../amounts/useSettledMessage';

async function fillRows(amountsByElement) {
  for (const [index, [element, amount]] of Object.entries(amountsByElement).entries()) {
    await fillField(`Element ${index + 1}`, element);
    await fillField(`Amount of element ${index + 1}`, amount);
  }
  await advanceTime(SETTLE_DELAY_MS);
}

beforeEach(async () => {
  await renderApp();
  await openTab('Substances');
  await pressButton(/^Formula from composition/);
});

test('gives the empirical formula from percentages', async () => {
  await fillRows({ C: '40.92', H: '4.58', O: '54.50' });

  expect(screen.getByLabelText('Empirical formula: C3H4O3')).toBeVisible();
  expect(screen.getByText('Multiply by 3 for whole numbers')).toBeVisible();
});

test('gives the empirical formula from masses', async () => {
  await pressRadio('Grams');
  await fillRows({ iron: '34.97', o: '15.03' });

  expect(screen.getByLabelText('Empirical formula: Fe2O3')).toBeVisible();
});

test('opens the catalog match of a molecular formula', async () => {
  await pressButton('Caffeine');
  expect(screen.getByLabelText('Molecular formula: C8H10N4O2')).toBeVisible();

  await pressButton('Caffeine');

  expect(screen.getByRole('button', { name: 'Amounts and solutions' })).toBeVisible();
});

test('adds oxygen by difference', async () => {
  await fillRows({ C: '52.14', H: '13.13' });
  await pressButton('Add 34.73% oxygen');

  expect(screen.getByLabelText('Empirical formula: C2H6O')).toBeVisible();
});

test('says when the percentages do not add up', async () => {
  await fillRows({ C: '40', H: '6.7', O: '43.3' });

  expect(screen.getByRole('alert')).toHaveTextContent('The percentages add up to 90%');
});

test('says when no small ratio fits', async () => {
  await fillRows({ Fe: '70.95', O: '29.05' });

  expect(screen.getByRole('alert')).toHaveTextContent('No small whole-number ratio fits');
  expect(screen.getByText(/Fe : O = 1.00 : 1.43/)).toBeVisible();
});

test('says when the molar mass is no multiple of the empirical formula', async () => {
  await fillRows({ C: '40.0', H: '6.7', O: '53.3' });
  await fillField('Molar mass', '100');
  await advanceTime(SETTLE_DELAY_MS);

  expect(screen.getByRole('alert')).toHaveTextContent('The molar mass does not fit');
  expect(screen.queryByLabelText(/^Molecular formula/)).toBeNull();
});

test('marks a formula that the figures do not settle', async () => {
  await fillRows({ C: '42.1', H: '6.4', O: '51.5' });

  expect(screen.getByLabelText('Empirical formula, closest fit: C12H22O11')).toBeVisible();
  expect(screen.getByText(/could also be .*CH₂O/)).toBeVisible();
});

test('reports an unknown element beside its row', async () => {
  await fillRows({ Xq: '50' });

  expect(screen.getByRole('alert')).toHaveTextContent(/symbol or name/);
});

test('keeps the other rows when one is removed', async () => {
  await fillRows({ C: '74.87', N: '10', H: '25.13' });
  await pressButton('Remove element 2');

  expect(screen.getByLabelText('Empirical formula: CH4')).toBeVisible();
});
