import { configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import type { Services } from '../api/services';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState } from './types';

export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }),
  });
}
