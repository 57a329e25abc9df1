import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { RouteBody, Settings } from '@zoji/core/contract';

import type { ApiError } from './api-error';
import { useApi } from './provider';
import { CATALOGUE_SCOPE, invalidateCatalogue, STAFF_SCOPE } from './query-scopes';

type SettingsChanges = RouteBody<'PATCH /staff/settings'>;

const SETTINGS_KEY = [CATALOGUE_SCOPE, 'settings'];

export function useSettings(): UseQueryResult<Settings> {
  const api = useApi();
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: ({ signal }) => api.request('GET /settings', { signal }),
    meta: { persist: true },
  });
}

export function useUpdateSettings(): UseMutationResult<Settings, ApiError, SettingsChanges> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: SettingsChanges) => api.request('PATCH /staff/settings', { body }),
    onSuccess: (settings) => {
      queryClient.setQueryData(SETTINGS_KEY, settings);
      invalidateCatalogue(queryClient);
      void queryClient.invalidateQueries({ queryKey: [STAFF_SCOPE] });
    },
  });
}
