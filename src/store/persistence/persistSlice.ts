import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { LoadFailure, PersistedKey } from '../storageSlice';
import { NewerFormatError } from './storedDocument';
import type { Repository } from './types';

export interface PersistenceEvents {
  onLoadFailed(key: PersistedKey, failure: LoadFailure): void;
  onSaveFailed(): void;
  /** Called when a slice has a new state to save. */
  onChanged(): void;
}

interface PersistedSlice<State> {
  reducer: Reducer<State>;
  /** Reads again if the last read failed. */
  retryLoad(): void;
  /** Writes the latest state, if any of it is unsaved, after the writes in progress. */
  saveChanges(): void;
}

/**
 * redux-persist writes nothing before rehydration, but by default it rehydrates with the empty state
 * after a failed or slow read. Here it has no timeout, and its read settles only on success.
 */
export function persistSlice<State extends object>(
  slice: { name: PersistedKey; reducer: Reducer<State> },
  repository: Repository<State>,
  events: PersistenceEvents,
): PersistedSlice<State> {
  let resumeLoad = (): void => {};
  let unsavedState: State | null = null;
  let lastSave = Promise.resolve();

  async function loadUntilSuccess(): Promise<State> {
    for (;;) {
      try {
        return await repository.load();
      } catch (error) {
        const failure = error instanceof NewerFormatError ? 'newer_format' : 'read_failed';
        await new Promise<void>(resolve => {
          resumeLoad = resolve;
          events.onLoadFailed(slice.name, failure);
        });
      }
    }
  }

  async function saveLatestState(): Promise<void> {
    const state = unsavedState;
    if (state === null) {
      return;
    }
    await repository.save(state);
    if (unsavedState === state) {
      unsavedState = null;
    }
  }

  const config = {
    key: slice.name,
    timeout: 0,
    // The repository converts between state and text, and owns the format version.
    serialize: false,
    deserialize: false,
    blacklist: ['_persist'],
    stateReconciler: (storedState: State, _state: State, sessionState: State) =>
      repository.merge(storedState, sessionState),
    storage: {
      getItem: loadUntilSuccess,
      async setItem(_key: string, stagedState: State) {
        // A copy, because redux-persist goes on mutating stagedState.
        unsavedState = { ...stagedState };
        events.onChanged();
      },
      removeItem: () => Promise.reject(new Error(`Slice "${slice.name}" must not be purged`)),
    },
  };

  return {
    // The type omits the _persist field, which only redux-persist uses.
    reducer: persistReducer(config, slice.reducer) as unknown as Reducer<State>,
    retryLoad: () => resumeLoad(),
    saveChanges() {
      lastSave = lastSave.then(saveLatestState).catch(events.onSaveFailed);
    },
  };
}
