import { onlineManager, QueryClient } from '@tanstack/react-query';

import type { ApiError } from './api-error';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: {
      /** Keeps the query's last data on the device, for a cold start without a network. */
      persist?: boolean;
    };
  }
}

const STALE_TIME_MS = 30_000;

/** Retries a dropped connection or a 5xx once. A timeout or a 4xx surfaces immediately. */
function shouldRetryQuery(failureCount: number, error: ApiError): boolean {
  const isTransient = error.code === 'network' || (error.status ?? 0) >= 500;
  return isTransient && failureCount === 0 && onlineManager.isOnline();
}

export function createQueryClient(): QueryClient {
  // The default network mode pauses work while offline. That would leave a query on its skeleton
  // and would book, pay or cancel later, without the renter.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: shouldRetryQuery,
        staleTime: STALE_TIME_MS,
        // Persisted queries are restored only at start-up, so they must stay in memory.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
