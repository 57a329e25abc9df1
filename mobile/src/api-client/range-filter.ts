import type { QueryKey, QueryMeta } from '@tanstack/react-query';

import { AVAILABILITY_SCOPE, CATALOGUE_SCOPE } from './query-scopes';

export interface RangeFilter {
  /** ISO instants. Pass both or neither. */
  from?: string;
  to?: string;
  /** A booking that is being changed, and so must not block its own new dates. */
  excludeBookingId?: string;
  /** Makes the caller's own hold count, because they are booking for someone else. */
  purpose?: 'walk_in';
}

export interface ListOptions {
  enabled?: boolean;
}

interface CacheOptions {
  queryKey: QueryKey;
  meta?: QueryMeta;
  staleTime?: number;
}

/** A list without a range is the persisted catalogue. With a range it is refetched on each use. */
export function getListCacheOptions(
  resource: 'vehicles' | 'gear',
  range: RangeFilter = {},
): CacheOptions {
  return range.from
    ? { queryKey: [AVAILABILITY_SCOPE, resource, range], staleTime: 0 }
    : { queryKey: [CATALOGUE_SCOPE, resource], meta: { persist: true } };
}
