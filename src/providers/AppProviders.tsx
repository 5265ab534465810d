import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { configureApiClient } from '@/api/client';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { ThemeProvider, ToastHost } from '@/shared/components';
import { clearAccount, restoreAccount } from '@/store/authThunks';
import { retryPendingRevocations } from '@/store/revocationThunks';
import { createAppStore } from '@/store/store';

import { DeepLinkProvider } from './DeepLinkProvider';
import { QueryProvider } from './QueryProvider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps) {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => services.networkStatus.subscribe(setOnline));
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state === 'active'),
      );
      return () => subscription.remove();
    });
    configureApiClient({
      baseUrl: services.apiBaseUrl,
      onUnauthenticated: () => void store.dispatch(clearAccount()),
    });
    void store.dispatch(restoreAccount());
    return services.networkStatus.subscribe((isOnline) => {
      if (isOnline) {
        void store.dispatch(retryPendingRevocations());
      }
    });
  }, [services, store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <DeepLinkProvider>
              <QueryProvider>
                <ThemeProvider>{children}</ThemeProvider>
              </QueryProvider>
            </DeepLinkProvider>
          </StoreProvider>
        </ServicesContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
