import { createMemoryStorage } from '../../../test/createMemoryStorage';
import { createFavoriteEntries, createStoredFavorites } from '../../../test/createStoredFavorites';
import {
  getLabels,
  getToastMessages,
  runPendingTasks,
  saveEquation,
  startStore,
} from '../../../test/startStore';
import { favoriteDeleted, favoriteRestored, favoriteSaved } from '../favoritesSlice';
import { MAX_LABEL_CODE_UNITS } from '../favoriteLabel';
import { settingsChanged } from '../settingsSlice';
import { appBackgrounded } from '../storageSlice';

const WATER = 'H2 + O2 -> H2O';
const AMMONIA = 'N2 + H2 -> NH3';

beforeEach(() => jest.useFakeTimers());

describe('after a failed write', () => {
  async function startWithUnsavedFavorite() {
    const storage = createMemoryStorage();
    const store = await startStore(storage);
    storage.faults.isWriteFailing = true;
    await saveEquation(store, WATER);
    storage.faults.isWriteFailing = false;
    return { storage, store };
  }

  test('the app says so and keeps the entry in memory', async () => {
    const { store } = await startWithUnsavedFavorite();

    expect(getToastMessages(store)).toEqual(['Could not save']);
    expect(getLabels(store)).toEqual([WATER]);
  });

  test('the next favorite saves both', async () => {
    const { storage, store } = await startWithUnsavedFavorite();

    await saveEquation(store, AMMONIA);

    expect(getLabels(await startStore(storage))).toEqual([AMMONIA, WATER]);
  });

  test.each([
    ['changing a setting', settingsChanged({ sigFigs: 5 })],
    ['going to the background', appBackgrounded()],
  ])('%s saves the entry', async (_name, action) => {
    const { storage, store } = await startWithUnsavedFavorite();

    store.dispatch(action);
    await runPendingTasks();

    expect(getLabels(await startStore(storage))).toEqual([WATER]);
  });
});

test('a slow write does not overwrite a later one', async () => {
  const storage = createMemoryStorage();
  const store = await startStore(storage);
  storage.faults.delayMs = 1000;
  await saveEquation(store, WATER);

  storage.faults.delayMs = 0;
  await saveEquation(store, AMMONIA);
  await jest.advanceTimersByTimeAsync(2000);

  expect(getLabels(await startStore(storage))).toEqual([AMMONIA, WATER]);
});

test('a launch without changes writes only the data version', async () => {
  const storage = createMemoryStorage(createStoredFavorites(createFavoriteEntries(120)));
  const setItem = jest.spyOn(storage, 'setItem');

  await startStore(storage);

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['dataVersion']);
});

test('a deletion among 2,000 favorites writes one page', async () => {
  const storage = createMemoryStorage(createStoredFavorites(createFavoriteEntries(2000)));
  const store = await startStore(storage);
  const setItem = jest.spyOn(storage, 'setItem');

  store.dispatch(favoriteDeleted('id-60'));
  await runPendingTasks();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['favorites.1']);
});

test('a restored entry keeps its position across a restart', async () => {
  const storage = createMemoryStorage(createStoredFavorites(createFavoriteEntries(120)));
  const store = await startStore(storage);
  const expectedLabels = getLabels(store);
  store.dispatch(favoriteDeleted('id-50'));
  await runPendingTasks();

  store.dispatch(favoriteRestored('id-50'));
  await runPendingTasks();

  expect(getLabels(await startStore(storage))).toEqual(expectedLabels);
});

test('2,000 favorites of the largest size stay readable', async () => {
  const storage = createMemoryStorage();
  const store = await startStore(storage);
  const threeByteCharacter = '₂';
  for (const entry of createFavoriteEntries(2000)) {
    store.dispatch(
      favoriteSaved({
        ...entry,
        label: threeByteCharacter.repeat(MAX_LABEL_CODE_UNITS),
        inputText: threeByteCharacter.repeat(2000),
        balancedText: entry.balancedText.padEnd(2000, threeByteCharacter),
        species: Array(12).fill('C'.repeat(100)),
      }),
    );
  }
  await runPendingTasks();

  expect(getLabels(await startStore(storage))).toHaveLength(2000);
});
