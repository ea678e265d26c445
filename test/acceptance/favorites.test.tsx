import { screen } from '@testing-library/react-native';
import {
  createStorageWithFavorites,
  getListedLabels,
  renderFavorites,
  runEntryAction,
} from '../favoritesScreen';
import { advanceTime, openTab, pressButton, renderApp, submitEquation } from '../renderApp';

const WATER = 'H2 + O2 -> H2O';

async function saveWater() {
  const services = await renderApp();
  await submitEquation(WATER);
  await pressButton('Save to Favorites');
  return services;
}

test('a starred equation is listed with its balanced text', async () => {
  await saveWater();

  await openTab('Favorites');

  expect(getListedLabels()).toEqual([WATER]);
  expect(screen.getByLabelText('2H2 + O2 → 2H2O')).toBeOnTheScreen();
});

test('starring again adds no second entry', async () => {
  await saveWater();

  await pressButton('Save to Favorites');
  await openTab('Favorites');

  expect(screen.getByText('Already in Favorites')).toBeOnTheScreen();
  expect(getListedLabels()).toEqual([WATER]);
});

test('a starred equation survives a restart', async () => {
  const { storage } = await saveWater();
  await advanceTime(100);
  screen.unmount();

  await renderFavorites(storage);

  expect(getListedLabels()).toEqual([WATER]);
});

test('Undo restores a deleted entry', async () => {
  await renderFavorites(createStorageWithFavorites(1));
  await runEntryAction('Reaction 1', 'delete');

  await pressButton('Undo');

  expect(getListedLabels()).toEqual(['Reaction 1']);
});

test('without Undo, deleting the only entry leaves the empty state', async () => {
  await renderFavorites(createStorageWithFavorites(1));

  await runEntryAction('Reaction 1', 'delete');
  await advanceTime(5000);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  expect(screen.getByText('Star an equation on the Balance tab to keep it here.')).toBeVisible();
});
