import fc from 'fast-check';
import { createMemoryStorage } from '../../../test/createMemoryStorage';
import { createFavoriteEntries, createStoredFavorites } from '../../../test/createStoredFavorites';
import { getLabels, runPendingTasks, saveEquation, startStore } from '../../../test/startStore';
import { selectRecentEquations } from '../recentsSlice';
import { selectSigFigs, selectTemperatureUnit, settingsChanged } from '../settingsSlice';
import { loadRetried, selectHasDamagedFavorites, selectLoadStatus } from '../storageSlice';

const WATER = 'H2 + O2 -> H2O';
const CORRUPT_TEXT = '{"version":1,"entries":[{"id":"a","lab';
const [FIRST_ENTRY, SECOND_ENTRY, THIRD_ENTRY] = createFavoriteEntries(3);

beforeEach(() => jest.useFakeTimers());

describe('corrupt text', () => {
  test.each([CORRUPT_TEXT, '', 'null', '[]', '{"entries":[]}', '{"version":1,"entries":7}'])(
    '%j is a failed read, and stays in storage',
    async text => {
      const storage = createMemoryStorage({ favorites: text });

      const store = await startStore(storage);

      expect(selectLoadStatus(store.getState(), 'favorites')).toBe('read_failed');
      expect(storage.values.get('favorites')).toBe(text);
    },
  );

  test('of any kind is backed up when a new favorite replaces it', async () => {
    const replacesText = fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async text => {
      const storage = createMemoryStorage({ favorites: text });

      await saveEquation(await startStore(storage), WATER);

      expect(storage.values.get('favorites.backup.1')).toBe(text);
      expect(getLabels(await startStore(storage))).toEqual([WATER]);
    });
    await fc.assert(replacesText, { seed: 1, numRuns: 30 });
  });

  test('is not replaced while its backup cannot be written', async () => {
    const storage = createMemoryStorage({ favorites: CORRUPT_TEXT });
    Object.assign(storage.faults, { isWriteFailing: true, failingKey: 'favorites.backup.1' });

    await saveEquation(await startStore(storage), WATER);

    expect(storage.values.get('favorites')).toBe(CORRUPT_TEXT);
  });

  test('does not replace an earlier backup', async () => {
    const storage = createMemoryStorage({ favorites: CORRUPT_TEXT, 'favorites.backup.1': 'older' });

    await saveEquation(await startStore(storage), WATER);

    expect(Object.fromEntries(storage.values)).toMatchObject({
      'favorites.backup.1': 'older',
      'favorites.backup.2': CORRUPT_TEXT,
    });
  });

  test('in one page leaves the other pages to a retry', async () => {
    const storedValues = createStoredFavorites(createFavoriteEntries(120));
    const store = await startStore(
      createMemoryStorage({ ...storedValues, 'favorites.1': CORRUPT_TEXT }),
    );

    store.dispatch(loadRetried('favorites'));
    await runPendingTasks();

    expect(getLabels(store)).toHaveLength(70);
  });

  test.each(['settings', 'recents'])('in %s is backed up when replaced', async key => {
    const storage = createMemoryStorage({ [key]: CORRUPT_TEXT });
    const store = await startStore(storage);

    store.dispatch(settingsChanged({ sigFigs: 5 }));
    await saveEquation(store, WATER);

    expect(storage.values.get(`${key}.backup.1`)).toBe(CORRUPT_TEXT);
  });
});

describe.each([
  ['null', null],
  ['without a label', { ...SECOND_ENTRY, label: undefined }],
  ['with a text coefficient', { ...SECOND_ENTRY, coefficients: ['2'] }],
  ['with an invalid date', { ...SECOND_ENTRY, createdAt: 'yesterday' }],
  ['with the id of another', { ...SECOND_ENTRY, id: FIRST_ENTRY.id }],
])('an entry that is %s', (_name, invalidEntry) => {
  const storedValues = createStoredFavorites([FIRST_ENTRY, invalidEntry, THIRD_ENTRY]);

  test('is reported, and does not discard the others', async () => {
    const store = await startStore(createMemoryStorage(storedValues));

    expect(getLabels(store)).toEqual(['Reaction 3', 'Reaction 1']);
    expect(selectHasDamagedFavorites(store.getState())).toBe(true);
  });

  test('is backed up', async () => {
    const storage = createMemoryStorage(storedValues);

    await startStore(storage);

    expect(storage.values.get('favorites.backup.1')).toBe(storedValues.favorites);
  });
});

test('an invalid setting takes its default and does not discard the others', async () => {
  const settings = JSON.stringify({ version: 1, sigFigs: 12, tempUnit: 'K' });

  const state = (await startStore(createMemoryStorage({ settings }))).getState();

  expect([selectSigFigs(state), selectTemperatureUnit(state)]).toEqual([4, 'K']);
});

test('an invalid recent equation does not discard the others', async () => {
  const validEntry = { inputText: WATER, balancedText: '2H2 + O2 → 2H2O' };
  const recents = JSON.stringify({ version: 1, entries: [{ inputText: 7 }, validEntry] });

  const store = await startStore(createMemoryStorage({ recents }));

  expect(selectRecentEquations(store.getState())).toEqual([validEntry]);
});
