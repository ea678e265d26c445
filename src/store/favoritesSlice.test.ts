import { createMemoryStorage } from '../../test/createMemoryStorage';
import { createFavoriteEntries, createStoredFavorites } from '../../test/createStoredFavorites';
import { getLabels, getToastMessages, saveEquation, startStore } from '../../test/startStore';
import { favoriteDeleted, favoriteRestored, selectFavorites } from './favoritesSlice';

const ENTRIES = createFavoriteEntries(4);

const startWithEntries = () => startStore(createMemoryStorage(createStoredFavorites(ENTRIES)));

beforeEach(() => jest.useFakeTimers());

test('a saved equation has the fields of the data model', async () => {
  const store = await startStore();

  await saveEquation(store, 'H2(g) + O2(g) -> H2O(l)');

  const timestamp = new Date(2027, 0, 10, 12).toISOString();
  expect(selectFavorites(store.getState())).toEqual([
    {
      id: expect.any(String),
      label: 'H2(g) + O2(g) -> H2O(l)',
      inputText: 'H2(g) + O2(g) -> H2O(l)',
      balancedText: '2H2(g) + O2(g) → 2H2O(l)',
      coefficients: [2, 1, 2],
      species: ['H2', 'O2', 'H2O'],
      sidesSplit: 2,
      createdAt: timestamp,
      updatedAt: timestamp,
    },
  ]);
});

test('saving an equation again updates only inputText and updatedAt', async () => {
  const store = await startWithEntries();

  await saveEquation(store, 'C2H4+O2=CO2+H2O');

  const updatedAt = new Date(2027, 0, 10, 12).toISOString();
  expect(selectFavorites(store.getState()).toReversed()).toEqual([
    { ...ENTRIES[0], inputText: 'C2H4+O2=CO2+H2O', updatedAt },
    ...ENTRIES.slice(1),
  ]);
});

test('saving an equation again says that it is already saved', async () => {
  const store = await startWithEntries();

  await saveEquation(store, ENTRIES[0].inputText);

  expect(getToastMessages(store)).toEqual(['Already in Favorites']);
});

test('saving an equation again keeps its default label', async () => {
  const store = await startStore();
  await saveEquation(store, 'H2 + O2 -> H2O');

  await saveEquation(store, 'H2+O2=H2O');

  expect(getLabels(store)).toEqual(['H2 + O2 -> H2O']);
});

test('an undo restores the position after other deletions', async () => {
  const store = await startWithEntries();
  store.dispatch(favoriteDeleted('id-2'));
  store.dispatch(favoriteDeleted('id-3'));
  store.dispatch(favoriteDeleted('id-1'));

  store.dispatch(favoriteRestored('id-2'));
  store.dispatch(favoriteRestored('id-1'));

  expect(getLabels(store)).toEqual(['Reaction 4', 'Reaction 2', 'Reaction 1']);
});

test('an undo after the equation was saved again leaves one entry, with its label', async () => {
  const store = await startWithEntries();
  store.dispatch(favoriteDeleted('id-2'));
  await saveEquation(store, ENTRIES[1].inputText);

  store.dispatch(favoriteRestored('id-2'));

  expect(getLabels(store)).toEqual(['Reaction 4', 'Reaction 3', 'Reaction 2', 'Reaction 1']);
});
