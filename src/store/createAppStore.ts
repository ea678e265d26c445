import { configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, REHYDRATE } from 'redux-persist';
import type { Services } from '../api/services';
import { createThemeMiddleware } from './createThemeMiddleware';
import { createPersistence } from './persistence/createPersistence';
import { recordDataVersion } from './persistence/recordDataVersion';
import { createRootReducer } from './rootReducer';
import type { AppDispatch, RootState } from './types';

export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

/** The development checks would walk thousands of favorites on every action. */
const UNCHECKED_PATHS = ['favorites.entries'];

/** Returns a store that is usable at once. The stored state is merged in when it has been read. */
export function createAppStore(services: Services): AppStore {
  const persistence = createPersistence(services.storage);
  const store = configureStore({
    reducer: createRootReducer(persistence.reducers),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: { ignoredPaths: UNCHECKED_PATHS },
        serializableCheck: {
          ignoredPaths: UNCHECKED_PATHS,
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
        },
      }).concat(persistence.middleware, createThemeMiddleware(services.appearance)),
  });
  persistence.start(store);
  store.dispatch(recordDataVersion());
  return store;
}
