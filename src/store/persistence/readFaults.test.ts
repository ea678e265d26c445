import { createMemoryStorage } from '../../../test/createMemoryStorage';
import { createFavoriteEntries, createStoredFavorites } from '../../../test/createStoredFavorites';
import {
  getLabels,
  getToastMessages,
  runPendingTasks,
  saveEquation,
  startStore,
} from '../../../test/startStore';
import { submitEquation } from '../equationThunks';
import { recentsCleared, selectRecentEquations } from '../recentsSlice';
import { selectSigFigs, selectTemperatureUnit, settingsChanged } from '../settingsSlice';
import { loadRetried, selectLoadStatus } from '../storageSlice';

const WATER = 'H2 + O2 -> H2O';
const AMMONIA = { inputText: 'N2 + H2 -> NH3', balancedText: 'N2 + 3H2 → 2NH3' };
const ENTRIES = createFavoriteEntries(2);
const STORED_VALUES = {
  ...createStoredFavorites(ENTRIES),
  settings: JSON.stringify({ version: 1, sigFigs: 6, tempUnit: 'F' }),
  recents: JSON.stringify({ version: 1, entries: [AMMONIA] }),
};

async function startWithFaults(faults: object) {
  const storage = createMemoryStorage(STORED_VALUES);
  Object.assign(storage.faults, faults);
  return { storage, store: await startStore(storage) };
}

beforeEach(() => jest.useFakeTimers());

describe('after a failed read', () => {
  test('the app says that favorites could not be loaded', async () => {
    const { store } = await startWithFaults({ isReadFailing: true });

    expect(getToastMessages(store)).toEqual(['Could not load favorites']);
  });

  test('nothing is written over the stored values', async () => {
    const { storage, store } = await startWithFaults({ isReadFailing: true });

    store.dispatch(settingsChanged({ tempUnit: 'K' }));
    await saveEquation(store, WATER);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(Object.fromEntries(storage.values)).toEqual(STORED_VALUES);
  });

  test('a new favorite is reported as not saved', async () => {
    const { store } = await startWithFaults({ isReadFailing: true });

    await saveEquation(store, WATER);

    expect(getToastMessages(store)).toEqual(['Could not save']);
  });

  test('a retry merges and stores the entries saved meanwhile', async () => {
    const { storage, store } = await startWithFaults({ isReadFailing: true });
    await saveEquation(store, WATER);

    storage.faults.isReadFailing = false;
    store.dispatch(loadRetried('favorites'));
    await runPendingTasks();

    expect(getLabels(await startStore(storage))).toEqual([WATER, 'Reaction 2', 'Reaction 1']);
  });

  test('a stored equation that was saved again keeps its one entry and label', async () => {
    const { storage, store } = await startWithFaults({ isReadFailing: true });
    storage.faults.isReadFailing = false;

    await saveEquation(store, ENTRIES[0].inputText);

    expect(getLabels(store)).toEqual(['Reaction 2', 'Reaction 1']);
  });

  test('changing a setting reads again and keeps the other settings', async () => {
    const { storage, store } = await startWithFaults({ isReadFailing: true });
    storage.faults.isReadFailing = false;

    store.dispatch(settingsChanged({ tempUnit: 'K' }));
    await runPendingTasks();

    const state = (await startStore(storage)).getState();
    expect([selectTemperatureUnit(state), selectSigFigs(state)]).toEqual(['K', 6]);
  });

  test('of the favorites alone, the settings still load', async () => {
    const { store } = await startWithFaults({ isReadFailing: true, failingKey: 'favorites' });

    expect(selectSigFigs(store.getState())).toBe(6);
  });

  test('of a later page, no page is written', async () => {
    const storedValues = createStoredFavorites(createFavoriteEntries(120));
    const storage = createMemoryStorage(storedValues);
    Object.assign(storage.faults, { isReadFailing: true, failingKey: 'favorites.1' });

    await saveEquation(await startStore(storage), WATER);

    expect(Object.fromEntries(storage.values)).toMatchObject(storedValues);
  });
});

describe('during a slow read', () => {
  async function finishReadAndRestart(storage) {
    storage.faults.delayMs = 0;
    await jest.advanceTimersByTimeAsync(61_000);
    return startStore(storage);
  }

  test('the read does not time out', async () => {
    const { store } = await startWithFaults({ delayMs: 60_000 });

    await jest.advanceTimersByTimeAsync(59_000);

    expect(selectLoadStatus(store.getState(), 'favorites')).toBe('loading');
  });

  test('a new favorite joins the stored ones', async () => {
    const { storage, store } = await startWithFaults({ delayMs: 60_000 });

    await saveEquation(store, WATER);

    const restartedStore = await finishReadAndRestart(storage);
    expect(getLabels(restartedStore)).toEqual([WATER, 'Reaction 2', 'Reaction 1']);
  });

  test('a setting changed to its default value wins over the stored one', async () => {
    const { storage, store } = await startWithFaults({ delayMs: 60_000 });

    store.dispatch(settingsChanged({ tempUnit: 'C' }));

    const state = (await finishReadAndRestart(storage)).getState();
    expect([selectTemperatureUnit(state), selectSigFigs(state)]).toEqual(['C', 6]);
  });

  test('a new recent equation joins the stored ones', async () => {
    const { storage, store } = await startWithFaults({ delayMs: 60_000 });

    store.dispatch(submitEquation(WATER));

    const state = (await finishReadAndRestart(storage)).getState();
    expect(selectRecentEquations(state)).toMatchObject([{ inputText: WATER }, AMMONIA]);
  });

  test('cleared recent equations stay cleared', async () => {
    const { storage, store } = await startWithFaults({ delayMs: 60_000 });

    store.dispatch(recentsCleared());

    expect(selectRecentEquations((await finishReadAndRestart(storage)).getState())).toEqual([]);
  });
});
