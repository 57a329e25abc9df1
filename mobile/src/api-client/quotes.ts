import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Quote, RouteBody } from '@zoji/core/contract';

import { useApi } from './provider';
import { AVAILABILITY_SCOPE } from './query-scopes';

/** The server's price for a trip. It fails with the same 409 codes as holding the trip would. */
export function useQuote(trip: RouteBody<'POST /quotes'> | undefined): UseQueryResult<Quote> {
  const api = useApi();
  return useQuery({
    queryKey: [AVAILABILITY_SCOPE, 'quote', trip],
    queryFn: trip ? ({ signal }) => api.request('POST /quotes', { body: trip, signal }) : skipToken,
    staleTime: 0,
  });
}
