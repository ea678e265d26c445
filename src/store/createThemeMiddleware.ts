import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import type { Services } from '../api/services';
import { selectThemePreference } from './settingsSlice';
import type { RootState } from './types';

/** Passes the chosen theme to the system, whether it was just picked or read from storage. */
export function createThemeMiddleware(appearance: Services['appearance']): Middleware {
  const listeners = createListenerMiddleware<RootState>();
  listeners.startListening({
    predicate: (_action, state, previousState) =>
      selectThemePreference(state) !== selectThemePreference(previousState),
    effect: (_action, { getState }) => appearance.setTheme(selectThemePreference(getState())),
  });
  return listeners.middleware;
}
