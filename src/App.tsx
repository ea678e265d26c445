import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Services } from './api/services';
import { ErrorBoundary } from './screens/components/ErrorBoundary';
import { LaunchCover } from './screens/components/LaunchCover';
import { ToastHost } from './screens/components/ToastHost';
import { RootNavigator } from './screens/navigation/RootNavigator';
import { ThemeProvider } from './screens/theme';
import { createAppStore } from './store/createAppStore';
import { sessionReset } from './store/sessionReset';
import { appBackgrounded } from './store/storageSlice';
import { useCatalogPreload } from './store/useCatalogPreload';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  useCatalogPreload();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        store.dispatch(appBackgrounded());
      }
    });
    return () => subscription.remove();
  }, [store]);

  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <ErrorBoundary onRecover={() => store.dispatch(sessionReset())}>
              <RootNavigator />
              <ToastHost />
            </ErrorBoundary>
            <LaunchCover />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
