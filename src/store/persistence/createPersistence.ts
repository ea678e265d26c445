import { createListenerMiddleware, type Middleware, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import type { Storage } from '../../api/services';
import { favoritesSlice } from '../favoritesSlice';
import { recentsSlice } from '../recentsSlice';
import type { PersistedReducers } from '../rootReducer';
import { settingsSlice } from '../settingsSlice';
import {
  appBackgrounded,
  damagedFavoritesFound,
  loadFailed,
  loadRetried,
  selectLoadStatus,
  type PersistedKey,
} from '../storageSlice';
import { toastShown } from '../toastsSlice';
import type { RootState } from '../types';
import { createDocumentRepository } from './createDocumentRepository';
import { createFavoritesRepository } from './createFavoritesRepository';
import { recentsFormat, settingsFormat } from './documentFormats';
import { persistSlice, type PersistenceEvents } from './persistSlice';

const PERSISTED_KEYS: PersistedKey[] = ['favorites', 'settings', 'recents'];

interface Persistence {
  reducers: PersistedReducers;
  middleware: Middleware;
  /** Starts reading into appStore, which must use reducers and middleware. */
  start(appStore: Store<RootState>): void;
}

export function createPersistence(storage: Storage): Persistence {
  let store: Store<RootState>;
  const listeners = createListenerMiddleware<RootState>();
  /** The slices that changed before their stored state was read. They cannot be saved until it is. */
  const keysChangedBeforeLoad = new Set<PersistedKey>();

  const events: PersistenceEvents = {
    onLoadFailed(key, failure) {
      store.dispatch(loadFailed({ key, failure }));
      if (keysChangedBeforeLoad.has(key)) {
        events.onSaveFailed();
      } else if (key === 'favorites') {
        store.dispatch(toastShown({ message: 'Could not load favorites', isError: true }));
      }
    },
    onSaveFailed: () => store.dispatch(toastShown({ message: 'Could not save', isError: true })),
    onChanged: saveAllSlices,
  };

  const favoritesRepository = createFavoritesRepository(storage, () =>
    store.dispatch(damagedFavoritesFound()),
  );
  const slices = {
    favorites: persistSlice(favoritesSlice, favoritesRepository, events),
    settings: persistSlice(
      settingsSlice,
      createDocumentRepository(storage, settingsFormat),
      events,
    ),
    recents: persistSlice(recentsSlice, createDocumentRepository(storage, recentsFormat), events),
  };

  /** Includes the slices that did not change, so that any write makes up for a failed one. */
  function saveAllSlices(): void {
    PERSISTED_KEYS.forEach(key => slices[key].saveChanges());
  }

  function start(appStore: Store<RootState>): void {
    store = appStore;
    const persistor = persistStore(store);

    listeners.startListening({
      actionCreator: loadRetried,
      effect: action => slices[action.payload].retryLoad(),
    });
    listeners.startListening({
      actionCreator: appBackgrounded,
      effect: () => {
        persistor.flush();
        keysChangedBeforeLoad.forEach(key => store.dispatch(loadRetried(key)));
        saveAllSlices();
      },
    });
    for (const key of PERSISTED_KEYS) {
      listeners.startListening({
        predicate: (_action, state, previousState) =>
          state[key] !== previousState[key] && selectLoadStatus(state, key) !== 'loaded',
        effect: () => {
          keysChangedBeforeLoad.add(key);
          store.dispatch(loadRetried(key));
        },
      });
    }
  }

  return {
    reducers: {
      favorites: slices.favorites.reducer,
      settings: slices.settings.reducer,
      recents: slices.recents.reducer,
    },
    middleware: listeners.middleware,
    start,
  };
}
