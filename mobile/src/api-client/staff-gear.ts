import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { GearItem, RouteBody } from '@zoji/core/contract';

import type { ApiError } from './api-error';
import { useApi } from './provider';
import { invalidateCatalogue, STAFF_SCOPE } from './query-scopes';

type GearChanges = RouteBody<'PATCH /staff/gear/:id'>;

const STAFF_GEAR_KEY = [STAFF_SCOPE, 'gear'];

/** Every gear item, retired ones included. */
export function useStaffGear(): UseQueryResult<GearItem[]> {
  const api = useApi();
  return useQuery({
    queryKey: STAFF_GEAR_KEY,
    queryFn: async ({ signal }) => (await api.request('GET /staff/gear', { signal })).items,
  });
}

export function useUpdateGear(id: string): UseMutationResult<GearItem, ApiError, GearChanges> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: GearChanges) =>
      api.request('PATCH /staff/gear/:id', { params: { id }, body }),
    onSuccess: () => {
      invalidateCatalogue(queryClient);
      return queryClient.invalidateQueries({ queryKey: STAFF_GEAR_KEY });
    },
  });
}
