import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
} from '../../../test/renderApp';
import { SEARCH_DELAY_MS } from './list/useSearchQuery';

async function search(query) {
  await fillField('Search substances', query);
  await advanceTime(SEARCH_DELAY_MS);
}

function queryRow(name) {
  return screen.queryByRole('button', { name: new RegExp(`^${name}, .* g/mol$`) });
}

beforeEach(async () => {
  await renderApp();
  await openTab('Substances');
});

test('lists common substances with formula and molar mass before a search', () => {
  expect(screen.getByRole('button', { name: 'Water, H2O, 18.02 g/mol' })).toBeVisible();
});

test('asks for a second character before searching', async () => {
  await search('x');

  expect(screen.getByText('Type one more character')).toBeVisible();
  expect(queryRow('Water')).toBeVisible();
});

test('searches at once on a keystroke after a pause', async () => {
  await fillField('Search substances', 'caffeine');

  expect(queryRow('Caffeine')).toBeVisible();
});

test('searches once fast typing pauses', async () => {
  await fillField('Search substances', 'eth');
  await fillField('Search substances', 'caffeine');
  expect(queryRow('Caffeine')).toBeNull();

  await advanceTime(SEARCH_DELAY_MS);

  expect(queryRow('Caffeine')).toBeVisible();
});

test('shows the synonym that matched', async () => {
  await search('baking soda');

  expect(screen.getByText('NaHCO₃ · Baking soda')).toBeVisible();
});

test('a state filter narrows the results', async () => {
  await search('eth');
  await pressRadio('Gas');

  expect(queryRow('Ethane')).toBeVisible();
  expect(queryRow('Ethanol')).toBeNull();
});

test('the Elements filter leaves out compounds', async () => {
  await pressRadio('Elements');

  expect(queryRow('Oxygen')).toBeVisible();
  expect(queryRow('Water')).toBeNull();
});

test('offers to lift a filter that hides every match', async () => {
  await pressRadio('Gas');
  await search('sucrose');

  await pressButton('Show all');

  expect(queryRow('Sucrose')).toBeVisible();
});

test('says what to try when nothing matches', async () => {
  await search('xyzzy');

  expect(screen.getByText('No substance found')).toBeVisible();
  expect(screen.getByText(/^Check the spelling/)).toBeVisible();
});

test('a near spelling replaces the query', async () => {
  await search('etanol');

  await pressButton('ethanol');

  expect(screen.getByLabelText('Search substances')).toHaveDisplayValue('ethanol');
  expect(queryRow('Ethanol')).toBeVisible();
});

test.each(['Na3Fe(CO3)3', 'na3fe(c2o4)3'])('offers the molar mass of unlisted %s', async query => {
  await search(query);

  expect(screen.getByText('No substance found')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Molar mass of Na3Fe/ })).toBeVisible();
});

test('offers the molar mass of a formula that only starts listed ones', async () => {
  await search('Ca3');

  expect(queryRow('Calcium phosphate')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Molar mass of Ca3: 120.2 g\/mol/ })).toBeVisible();
});

test.each(['CACO3', 'CaCo3', 'CUSO4'])('offers no molar mass for %s as typed', async query => {
  await search(query);

  expect(screen.getByText(/substances? found$/)).toHaveTextContent(/^\d/);
  expect(screen.queryByRole('button', { name: /^Molar mass of/ })).toBeNull();
});

test('keeps the search on return from a detail', async () => {
  await search('caffeine');
  await pressButton(/^Caffeine,/);

  await pressButton('Back');

  expect(screen.getByLabelText('Search substances')).toHaveDisplayValue('caffeine');
});
