import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AvailableGearItem } from '@zoji/core/contract';

import { useApi } from './provider';
import { getListCacheOptions, type ListOptions, type RangeFilter } from './range-filter';

/** Lists the gear with its free stock over the range, or the persisted catalogue without one. */
export function useGear(
  range: RangeFilter = {},
  { enabled }: ListOptions = {},
): UseQueryResult<AvailableGearItem[]> {
  const api = useApi();
  return useQuery({
    ...getListCacheOptions('gear', range),
    queryFn: ({ signal }) => api.request('GET /gear', { query: range, signal }),
    select: ({ items }) => items,
    enabled,
  });
}
