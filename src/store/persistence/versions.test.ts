import { createMemoryStorage } from '../../../test/createMemoryStorage';
import format1Values from '../../../test/fixtures/storageFormat1.json';
import { getLabels, runPendingTasks, saveEquation, startStore } from '../../../test/startStore';
import { loadCatalog } from '../../api/catalog/loadCatalog';
import { selectCurrentEquation } from '../equationSelectors';
import { selectFavorites } from '../favoritesSlice';
import { openSavedEquation } from '../openSavedEquation';
import { selectRecentEquations } from '../recentsSlice';
import { settingsChanged } from '../settingsSlice';
import { appBackgrounded, loadRetried, selectLoadStatus } from '../storageSlice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

// Installed apps hold this format. Never edit the fixture: add one for each new version.
describe('format 1', () => {
  const startWithFixture = () => startStore(createMemoryStorage(format1Values));

  test('has its favorites', async () => {
    expect(getLabels(await startWithFixture())).toEqual([
      'Haber process',
      'Photosynthesis',
      'CuSO4*5H2O -> CuSO4 + H2O',
      'Серебряное дерево 🌳',
      'Lab 4: hydrogen from aluminium',
    ]);
  });

  test('opens each favorite with its saved coefficients', async () => {
    const store = await startWithFixture();

    const coefficientLists = selectFavorites(store.getState()).map(favorite => {
      store.dispatch(openSavedEquation(favorite));
      return selectCurrentEquation(store.getState()).species.map(term => term.coefficient);
    });

    expect(coefficientLists).toEqual([
      [1, 3, 2],
      [6, 6, 1, 6],
      [1, 1, 5],
      [1, 2, 1, 2],
      [2, 3, 1, 3],
    ]);
  });

  test('has its settings', async () => {
    expect((await startWithFixture()).getState().settings).toMatchObject({
      gasConditions: 'SATP',
      sigFigs: 5,
      tempUnit: 'K',
      theme: 'dark',
    });
  });

  test('has its recent equations', async () => {
    const recents = selectRecentEquations((await startWithFixture()).getState());

    expect(recents.map(recent => recent.balancedText)).toEqual([
      '2H2 + O2 → 2H2O',
      'N2 + 3H2 → 2NH3',
    ]);
  });
});

describe('a newer format', () => {
  const newerText = JSON.stringify({ version: 2, items: ['unknown'] });
  const newerValues = { favorites: newerText, settings: newerText, recents: newerText };

  test('is reported as such', async () => {
    const store = await startStore(createMemoryStorage(newerValues));

    expect(selectLoadStatus(store.getState(), 'favorites')).toBe('newer_format');
  });

  test('is never overwritten', async () => {
    const storage = createMemoryStorage(newerValues);
    const store = await startStore(storage);

    await saveEquation(store, 'H2 + O2 -> H2O');
    store.dispatch(settingsChanged({ sigFigs: 3 }));
    store.dispatch(loadRetried('favorites'));
    store.dispatch(appBackgrounded());
    await runPendingTasks();

    expect(Object.fromEntries(storage.values)).toMatchObject(newerValues);
  });
});

describe('the data version', () => {
  const launchTime = new Date(2027, 0, 10, 12).toISOString();
  const setBundledVersion = version => jest.replaceProperty(loadCatalog(), 'dataVersion', version);

  test('is stored on the first launch', async () => {
    const storage = createMemoryStorage();

    await startStore(storage);

    expect(JSON.parse(storage.values.get('dataVersion'))).toEqual({
      version: loadCatalog().dataVersion,
      loadedAt: launchTime,
    });
  });

  test('is the only value that a data update changes', async () => {
    const storage = createMemoryStorage(format1Values);
    setBundledVersion(2);

    await startStore(storage);

    expect(Object.fromEntries(storage.values)).toEqual({
      ...format1Values,
      dataVersion: JSON.stringify({ version: 2, loadedAt: launchTime }),
    });
  });

  test.each([1, 2])('is kept when it is %i and the bundled version is 1', async version => {
    const dataVersion = JSON.stringify({ version, loadedAt: '2026-12-14T12:00:00.000Z' });
    const storage = createMemoryStorage({ dataVersion });
    setBundledVersion(1);

    await startStore(storage);

    expect(storage.values.get('dataVersion')).toBe(dataVersion);
  });
});
