import { createAppStore, type AppStore } from '../src/store/createAppStore';
import { submitEquation } from '../src/store/equationThunks';
import { selectFavorites } from '../src/store/favoritesSlice';
import { saveCurrentEquation } from '../src/store/favoriteThunks';
import { selectToasts } from '../src/store/toastsSlice';
import { createMemoryStorage } from './createMemoryStorage';
import { createTestServices } from './createTestServices';

/** Runs the reads and writes that no fault delays. Requires fake timers. */
export async function runPendingTasks() {
  await jest.advanceTimersByTimeAsync(10);
}

/** Launches the store without screens. A second call with the same storage is a restart. */
export async function startStore(storage = createMemoryStorage()) {
  const store = createAppStore(createTestServices(storage));
  await runPendingTasks();
  return store;
}

export async function saveEquation(store: AppStore, inputText: string) {
  store.dispatch(submitEquation(inputText));
  store.dispatch(saveCurrentEquation());
  await runPendingTasks();
}

/** Newest first. */
export function getLabels(store: AppStore) {
  return selectFavorites(store.getState()).map(({ label }) => label);
}

export function getToastMessages(store: AppStore) {
  return selectToasts(store.getState()).map(({ message }) => message);
}
