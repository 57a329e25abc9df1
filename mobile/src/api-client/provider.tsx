import { focusManager, QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { AppState } from 'react-native';

import { API_URL } from '@/config/env';
import {
  markServerReachable,
  recheckConnectivity,
  watchConnectivity,
} from '@/services/connectivity';
import { syncServerClock } from '@/services/server-clock';
import { endSession, getSession } from '@/services/session';

import { createApiClient, type ApiClient } from './client';
import { createQueryClient } from './query-client';
import { persistQueries } from './query-persistence';

const ApiContext = createContext<ApiClient | null>(null);

function createAppApiClient(queryClient: QueryClient): ApiClient {
  return createApiClient({
    baseUrl: API_URL,
    getToken: () => getSession()?.token,
    onTokenRejected: () => void endSession(queryClient, 'expired'),
    onServerResponse: (serverTime) => {
      syncServerClock(serverTime);
      markServerReachable();
    },
    onServerUnreachable: recheckConnectivity,
  });
}

function watchAppFocus(): () => void {
  const subscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
  });
  return () => subscription.remove();
}

export function ApiProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [api] = useState(() => createAppApiClient(queryClient));

  useEffect(() => watchConnectivity(), []);
  useEffect(() => watchAppFocus(), []);
  useEffect(() => persistQueries(queryClient), [queryClient]);

  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}

export function useApi(): ApiClient {
  const api = useContext(ApiContext);
  if (!api) throw new Error('useApi must be called inside <ApiProvider>');
  return api;
}
