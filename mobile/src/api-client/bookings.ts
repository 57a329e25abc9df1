import { skipToken, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import type {
  UseInfiniteQueryResult,
  UseQueryOptions,
  UseQueryResult,
} from '@tanstack/react-query';
import type { BookingTab } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';

import { useSessionUser } from '@/services/session';

import {
  bookingKeys,
  findListedBooking,
  getDetailMeta,
  updateBookingLists,
  updateCachedDetails,
} from './booking-cache';
import { flattenPages } from './flatten-pages';
import { useApi } from './provider';
import { invalidateAvailability } from './query-scopes';

export { storeBooking } from './booking-cache';

/** One booking, for its renter or for staff. Idle for a guest. Pass `refetchInterval` to poll. */
export function useBooking(
  id: string | undefined,
  { refetchInterval }: Pick<UseQueryOptions<Booking>, 'refetchInterval'> = {},
): UseQueryResult<Booking> {
  const api = useApi();
  const queryClient = useQueryClient();
  const user = useSessionUser();
  const queryKey = bookingKeys.getDetail(id);

  async function fetchBooking(bookingId: string, signal: AbortSignal): Promise<Booking> {
    const booking = await api.request('GET /bookings/:id', { params: { id: bookingId }, signal });
    const previous = queryClient.getQueryData<Booking>(queryKey);
    if (previous && previous.status !== booking.status) invalidateAvailability(queryClient);
    updateBookingLists(queryClient, booking);
    return booking;
  }

  return useQuery({
    queryKey,
    queryFn: id && user ? ({ signal }) => fetchBooking(id, signal) : skipToken,
    initialData: () => findListedBooking(queryClient, id),
    staleTime: 0,
    refetchInterval,
    meta: getDetailMeta(user),
  });
}

/** One tab of the account's bookings. `data` holds all pages loaded so far. Idle for a guest. */
export function useMyBookings(tab: BookingTab): UseInfiniteQueryResult<Booking[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const user = useSessionUser();

  return useInfiniteQuery({
    queryKey: bookingKeys.getList(tab),
    queryFn: async ({ pageParam, signal }) => {
      const query = { tab, cursor: pageParam ?? undefined };
      const page = await api.request('GET /bookings/mine', { query, signal });
      updateCachedDetails(queryClient, page.items);
      return page;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    enabled: user !== null,
    meta: { persist: true },
  });
}
