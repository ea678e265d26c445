import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, openTab, pressButton, renderApp } from '../../../test/renderApp';
import { SEARCH_DELAY_MS } from './list/useSearchQuery';

beforeEach(async () => {
  await renderApp();
  await openTab('Periodic Table');
  await advanceTime(1000);
  await pressButton(/^Sodium/);
  await pressButton('Substances with sodium');
  await advanceTime(1000);
});

test("lists the element's most common substance first", () => {
  expect(screen.getAllByRole('button', { name: / g\/mol$/ })[0]).toHaveAccessibleName(
    'Sodium chloride, NaCl, 58.44 g/mol',
  );
});

test("searches only the element's substances", async () => {
  await fillField('Search substances with sodium', 'sulfate');
  await advanceTime(SEARCH_DELAY_MS);

  expect(screen.getByRole('button', { name: /^Sodium sulfate,/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Copper\(II\) sulfate,/ })).toBeNull();
});

test('the detail of an ambiguous formula leads to each of its isomers', async () => {
  await fillField('Search substances with sodium', 'C4H9OH');
  await advanceTime(SEARCH_DELAY_MS);
  await pressButton(/^Molar mass of C4H9OH/);

  await pressButton(/^1-Butanol,/);

  expect(screen.getByRole('heading', { name: '1-Butanol' })).toBeVisible();
});
