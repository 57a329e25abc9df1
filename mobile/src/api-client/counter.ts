import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { type CounterMethod, SECOND_MS } from '@zoji/core';
import type { Booking, ErrorBody, HubDay, RouteBody } from '@zoji/core/contract';

import type { ApiError } from './api-error';
import { bookingKeys, storeBooking } from './booking-cache';
import { useApi } from './provider';
import { STAFF_SCOPE } from './query-scopes';

export const COUNTER_REFRESH_MS = 15 * SECOND_MS;
const SEARCH_CACHE_MS = 60 * SECOND_MS;

export type PickupBody = RouteBody<'POST /staff/bookings/:id/pickup'>;
export type ReturnBody = RouteBody<'POST /staff/bookings/:id/return'>;
export type BookingMutation<Input> = UseMutationResult<Booking, ApiError, Input>;

/** Without `date`, the server's current day. It polls only while `subscribed`. */
export function useHubDay(date: string | undefined, subscribed: boolean): UseQueryResult<HubDay> {
  const api = useApi();
  return useQuery({
    queryKey: [STAFF_SCOPE, 'today', date],
    queryFn: ({ signal }) => api.request('GET /staff/today', { query: { date }, signal }),
    staleTime: 0,
    refetchInterval: COUNTER_REFRESH_MS,
    subscribed,
  });
}

export function useBookingSearch(q: string): UseQueryResult<Booking[]> {
  const api = useApi();
  return useQuery({
    queryKey: [STAFF_SCOPE, 'search', q],
    queryFn: ({ signal }) => api.request('GET /staff/bookings', { query: { q }, signal }),
    select: (list) => list.items,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: SEARCH_CACHE_MS,
  });
}

/** Resolves to the booking with exactly that code, or to null. */
export function useCodeLookup(): UseMutationResult<Booking | null, ApiError, string> {
  const api = useApi();
  return useMutation({
    mutationFn: async (code: string) => {
      const { items } = await api.request('GET /staff/bookings', { query: { q: code } });
      return items.find((booking) => booking.code === code) ?? null;
    },
  });
}

export function usePickupRefusal(id: string): ErrorBody | null {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [STAFF_SCOPE, 'pickup-preview', id],
    queryFn: ({ signal }) =>
      api.request('GET /staff/bookings/:id/pickup-preview', { params: { id }, signal }),
    gcTime: 0,
    refetchInterval: COUNTER_REFRESH_MS,
  });
  return data?.refusal ?? null;
}

function useBookingMutation<Input>(
  bookingId: string,
  mutationFn: (input: Input) => Promise<Booking>,
): BookingMutation<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (booking) => storeBooking(queryClient, booking),
    // A colleague may have changed the booking, or the request succeeded and its reply was lost.
    onError: () => {
      void queryClient.invalidateQueries({ queryKey: bookingKeys.getDetail(bookingId) });
      void queryClient.invalidateQueries({ queryKey: [STAFF_SCOPE] });
    },
  });
}

export function useRecordPickup(id: string): BookingMutation<PickupBody> {
  const api = useApi();
  return useBookingMutation(id, (body) =>
    api.request('POST /staff/bookings/:id/pickup', { params: { id }, body }),
  );
}

export function useRecordReturn(id: string): BookingMutation<ReturnBody> {
  const api = useApi();
  return useBookingMutation(id, (body) =>
    api.request('POST /staff/bookings/:id/return', { params: { id }, body }),
  );
}

export function useStaffCancel(
  id: string,
): BookingMutation<RouteBody<'POST /staff/bookings/:id/cancel'>> {
  const api = useApi();
  return useBookingMutation(id, (body) =>
    api.request('POST /staff/bookings/:id/cancel', { params: { id }, body }),
  );
}

export function useRetryRefund(bookingId: string, refundId: string): BookingMutation<void> {
  const api = useApi();
  return useBookingMutation(bookingId, () =>
    api.request('POST /staff/refunds/:id/retry', { params: { id: refundId } }),
  );
}

export function useRecordPayout(
  bookingId: string,
  refundId: string,
): BookingMutation<CounterMethod> {
  const api = useApi();
  return useBookingMutation(bookingId, (method) =>
    api.request('POST /staff/refunds/:id/payout', { params: { id: refundId }, body: { method } }),
  );
}
