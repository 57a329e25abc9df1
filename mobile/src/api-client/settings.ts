import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Settings } from '@zoji/core/contract';

import { useApi } from './provider';
import { CATALOGUE_SCOPE } from './query-scopes';

export function useSettings(): UseQueryResult<Settings> {
  const api = useApi();
  return useQuery({
    queryKey: [CATALOGUE_SCOPE, 'settings'],
    queryFn: ({ signal }) => api.request('GET /settings', { signal }),
    meta: { persist: true },
  });
}
