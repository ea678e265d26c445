import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../test/createMemoryStorage';
import { createFavoriteEntries, createStoredFavorites } from '../../../test/createStoredFavorites';
import {
  createStorageWithFavorites,
  getListedLabels,
  renderFavorites,
} from '../../../test/favoritesScreen';
import { advanceTime, openTab, pressButton, submitEquation } from '../../../test/renderApp';

async function renderWithFaults(faults: object) {
  const storage = createStorageWithFavorites(1);
  Object.assign(storage.faults, faults);
  await renderFavorites(storage);
  return storage;
}

test('a slow read shows progress and not the empty state', async () => {
  await renderWithFaults({ delayMs: 60_000 });

  expect(screen.getByText('Loading favorites…')).toBeOnTheScreen();
  expect(screen.queryByText('No favorites yet')).toBeNull();
});

test('a failed save is still shown just before 5 seconds', async () => {
  await renderWithFaults({ isWriteFailing: true });
  await openTab('Balance');
  await submitEquation('H2 + O2 -> H2O');

  await pressButton('Save to Favorites');
  await advanceTime(4900);

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
});

test('a failed read is reported', async () => {
  await renderWithFaults({ isReadFailing: true });

  expect(screen.getByRole('alert')).toHaveTextContent('Favorites could not be loaded');
});

test('Retry lists the favorites once they can be read', async () => {
  const storage = await renderWithFaults({ isReadFailing: true });
  storage.faults.isReadFailing = false;

  await pressButton('Retry');

  expect(getListedLabels()).toEqual(['Reaction 1']);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a damaged entry is reported above the others', async () => {
  const storedValues = createStoredFavorites([...createFavoriteEntries(1), { id: 'broken' }]);

  await renderFavorites(createMemoryStorage(storedValues));

  expect(screen.getByRole('alert')).toHaveTextContent('Some favorites could not be loaded');
  expect(getListedLabels()).toEqual(['Reaction 1']);
});

test('a newer format asks for an update', async () => {
  await renderFavorites(createMemoryStorage({ favorites: '{"version":2}' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Update Molwright to see your favorites');
});
