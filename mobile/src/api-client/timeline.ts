import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { addHubDays, MINUTE_MS, SECOND_MS } from '@zoji/core';
import type { Timeline } from '@zoji/core/contract';

import { useApi } from './provider';
import { STAFF_SCOPE } from './query-scopes';

export const TIMELINE_KEY = [STAFF_SCOPE, 'timeline'];
const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Loads the page of `dayCount` days from `firstDate` with the page on each side of it, so that
 * paging shows data at once. After a longer jump, `data` covers other dates until the reply.
 */
export function useTimeline(
  firstDate: string,
  dayCount: number,
  subscribed: boolean,
): UseQueryResult<Timeline> {
  const api = useApi();
  const query = {
    from: addHubDays(firstDate, -dayCount),
    to: addHubDays(firstDate, 2 * dayCount - 1),
  };
  return useQuery({
    queryKey: [...TIMELINE_KEY, query],
    queryFn: ({ signal }) => api.request('GET /staff/timeline', { query, signal }),
    placeholderData: (previous) => previous,
    staleTime: 0,
    gcTime: MINUTE_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
    subscribed,
  });
}
