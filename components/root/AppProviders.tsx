import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { openDatabase } from '../../database';
import type { AppServices } from '../../services/appServices';
import { AppContext } from './appContext';
import { AppThemeProvider } from './AppThemeProvider';
import { LocaleProvider } from './LocaleProvider';
import { useRefetchTriggers } from './useRefetchTriggers';

function createQueryClient(): QueryClient {
  // By default an offline query pauses instead of failing, and retries outlast REQUEST_TIMEOUT_MS.
  return new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } });
}

export function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}) {
  useRefetchTriggers(services.connectivity);
  const [queryClient] = useState(createQueryClient);
  const [context] = useState(() => ({
    services,
    database: openDatabase(services.store, services.device.getLocaleSettings()),
  }));
  return (
    <AppContext value={context}>
      <QueryClientProvider client={queryClient}>
        <LocaleProvider>
          <AppThemeProvider>
            <GestureHandlerRootView>{children}</GestureHandlerRootView>
          </AppThemeProvider>
        </LocaleProvider>
      </QueryClientProvider>
    </AppContext>
  );
}
