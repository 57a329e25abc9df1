import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { Block } from '@zoji/core/contract';

import type { ApiError } from './api-error';
import { useApi } from './provider';
import { invalidateAvailability, STAFF_SCOPE } from './query-scopes';
import { TIMELINE_KEY } from './timeline';

const BLOCKS_KEY = [STAFF_SCOPE, 'blocks'];

/** Also runs after a failure: the request may have succeeded and lost its reply. */
function refreshBlocks(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: BLOCKS_KEY });
  void queryClient.invalidateQueries({ queryKey: TIMELINE_KEY });
  invalidateAvailability(queryClient);
}

/** One vehicle's current and future blocks. */
export function useBlocks(vehicleId: string): UseQueryResult<Block[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...BLOCKS_KEY, vehicleId],
    queryFn: ({ signal }) => api.request('GET /staff/blocks', { query: { vehicleId }, signal }),
    select: ({ items }) => items,
    staleTime: 0,
  });
}

export function useCreateBlock(): UseMutationResult<Block, ApiError, Omit<Block, 'id'>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Omit<Block, 'id'>) => api.request('POST /staff/blocks', { body }),
    onSettled: () => refreshBlocks(queryClient),
  });
}

export function useDeleteBlock(id: string): UseMutationResult<void, ApiError, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.request('DELETE /staff/blocks/:id', { params: { id } }),
    onSettled: () => refreshBlocks(queryClient),
  });
}
