import fc from 'fast-check';
import { createMemoryStorage } from '../../../test/createMemoryStorage';
import {
  createCombustionTexts,
  createFavoriteEntries,
  createStoredFavorites,
} from '../../../test/createStoredFavorites';
import { getToastMessages, saveEquation, startStore } from '../../../test/startStore';
import type { AppStore } from '../createAppStore';
import { favoriteDeleted, favoriteRestored, selectFavorites } from '../favoritesSlice';
import { renameFavorite } from '../favoriteThunks';
import { appBackgrounded, loadRetried, selectLoadStatus } from '../storageSlice';
import { toastShown } from '../toastsSlice';
import { PAGE_SIZE } from './createFavoritesRepository';

/** Nearly a full page, so that new entries cross into a second one. */
const INITIAL_ENTRIES = createFavoriteEntries(PAGE_SIZE - 2);

const stepArbitrary = fc.record({
  operation: fc.constantFrom('save', 'save', 'rename', 'delete', 'undo', 'retry', 'restart'),
  index: fc.nat(7),
  faults: fc.record({
    isReadFailing: fc.constantFrom(false, false, true),
    isWriteFailing: fc.constantFrom(false, false, true),
    delayMs: fc.constantFrom(0, 0, 8000),
    failingKey: fc.constantFrom(null, 'favorites', 'favorites.1'),
  }),
});

function getEntries(store: AppStore) {
  return selectFavorites(store.getState());
}

/**
 * The model maps each balancedText that must survive to the labels that it may have. An entry joins
 * it once the app has had time to write and reports no failure, and leaves it when it is deleted.
 */
async function runSteps(steps) {
  const storage = createMemoryStorage(createStoredFavorites(INITIAL_ENTRIES));
  let model = new Map(INITIAL_ENTRIES.map(entry => [entry.balancedText, [entry.label]]));
  let store = await startStore(storage);
  let deletedEntries = [];

  for (const [stepIndex, { operation, index, faults }] of steps.entries()) {
    Object.assign(storage.faults, faults);
    const entry = getEntries(store)[index];
    if (operation === 'save') {
      await saveEquation(store, createCombustionTexts(PAGE_SIZE - 3 + index).inputText);
    } else if (operation === 'rename' && entry) {
      store.dispatch(renameFavorite(entry.id, `Label ${stepIndex}`));
      model.get(entry.balancedText)?.push(`Label ${stepIndex}`);
    } else if (operation === 'delete' && entry) {
      store.dispatch(favoriteDeleted(entry.id));
      deletedEntries.push(entry);
      model.delete(entry.balancedText);
    } else if (operation === 'undo' && deletedEntries.length > 0) {
      const [restoredEntry] = deletedEntries.splice(index % deletedEntries.length, 1);
      store.dispatch(favoriteRestored(restoredEntry.id));
      model.get(restoredEntry.balancedText)?.push(restoredEntry.label);
    } else if (operation === 'retry') {
      store.dispatch(loadRetried('favorites'));
    } else if (operation === 'restart') {
      // Ends the old process: its delayed reads and writes never finish.
      jest.clearAllTimers();
      store = await startStore(storage);
      deletedEntries = [];
    }

    const storedEntries = await readStoredEntries(storage);
    const labelsByText = new Map(storedEntries.map(entry => [entry.balancedText, entry.label]));
    const lostTexts = [...model.keys()].filter(
      text => !model.get(text).includes(labelsByText.get(text)),
    );
    expect(lostTexts).toEqual([]);
    expect(new Set(getEntries(store).map(entry => entry.balancedText)).size).toBe(
      getEntries(store).length,
    );

    // An odd index leaves slow reads and writes in progress for the next step.
    if (index % 2 === 0 && (await waitUntilSaved(store))) {
      expect(await readStoredEntries(storage)).toEqual(getEntries(store));
      model = new Map(getEntries(store).map(entry => [entry.balancedText, [entry.label]]));
    }
  }
}

/** What a launch without faults would show. */
async function readStoredEntries(storage) {
  return getEntries(await startStore(createMemoryStorage(Object.fromEntries(storage.values))));
}

/** Returns whether the app, once idle, has its favorites loaded and reports no failed write. */
async function waitUntilSaved(store: AppStore) {
  await jest.runAllTimersAsync();
  store.dispatch(toastShown({ message: 'Replaces earlier toasts' }));
  store.dispatch(appBackgrounded());
  await jest.runAllTimersAsync();
  const isLoaded = selectLoadStatus(store.getState(), 'favorites') === 'loaded';
  return isLoaded && !getToastMessages(store).includes('Could not save');
}

beforeEach(() => jest.useFakeTimers());

test('random operations with random storage faults lose no entry whose write succeeded', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 25, size: 'max' });

  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps).afterEach(jest.clearAllTimers), {
    seed: 6,
    numRuns: 40,
  });
});
