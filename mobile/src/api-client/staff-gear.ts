import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { GearItem, RouteBody } from '@zoji/core/contract';

import type { ApiError } from './api-error';
import { useApi } from './provider';
import { STAFF_SCOPE } from './query-scopes';
import { storeCatalogueRecord } from './staff-catalogue';

type GearInput = RouteBody<'POST /staff/gear'>;

const STAFF_GEAR_KEY = [STAFF_SCOPE, 'gear'];

/** Every gear item, retired ones included. */
export function useStaffGear(): UseQueryResult<GearItem[]> {
  const api = useApi();
  return useQuery({
    queryKey: STAFF_GEAR_KEY,
    queryFn: async ({ signal }) => (await api.request('GET /staff/gear', { signal })).items,
    staleTime: 0,
  });
}

export function useCreateGear(): UseMutationResult<GearItem, ApiError, GearInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: GearInput) => api.request('POST /staff/gear', { body }),
    onSuccess: (item) => storeCatalogueRecord(queryClient, STAFF_GEAR_KEY, item),
  });
}

export function useUpdateGear(
  id: string,
): UseMutationResult<GearItem, ApiError, Partial<GearInput>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Partial<GearInput>) =>
      api.request('PATCH /staff/gear/:id', { params: { id }, body }),
    onSuccess: (item) => storeCatalogueRecord(queryClient, STAFF_GEAR_KEY, item),
  });
}
