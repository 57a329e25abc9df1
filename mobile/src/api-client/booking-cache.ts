import { replaceEqualDeep } from '@tanstack/react-query';
import type { InfiniteData, QueryClient, QueryKey, QueryMeta } from '@tanstack/react-query';
import { BOOKING_TABS, type BookingStatus, type BookingTab } from '@zoji/core';
import type { Booking, RouteReply, User } from '@zoji/core/contract';

import { getSession } from '@/services/session';

import { flattenPages } from './flatten-pages';
import { invalidateAvailability, STAFF_SCOPE } from './query-scopes';

export type BookingPages = InfiniteData<RouteReply<'GET /bookings/mine'>>;

const TAB_BY_STATUS: Record<BookingStatus, BookingTab> = {
  held: 'upcoming',
  confirmed: 'upcoming',
  picked_up: 'active',
  returned: 'past',
  cancelled: 'past',
  expired: 'past',
};

const EMPTY_LIST: BookingPages = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

export const bookingKeys = {
  lists: ['bookings', 'list'],
  getList: (tab: BookingTab): QueryKey => ['bookings', 'list', tab],
  getDetail: (id: string | undefined): QueryKey => ['bookings', 'detail', id],
};

/** Staff read other people's bookings, which stay off the device. */
export function getDetailMeta(user: User | null): QueryMeta {
  return { persist: user?.role === 'renter' };
}

export function findListedBooking(queryClient: QueryClient, id?: string): Booking | undefined {
  return queryClient
    .getQueriesData<BookingPages>({ queryKey: bookingKeys.lists })
    .flatMap(([, list]) => flattenPages(list))
    .find((booking) => booking.id === id);
}

function mapPageItems(
  list: BookingPages,
  mapItems: (items: Booking[], pageIndex: number) => Booking[],
): BookingPages {
  const pages = list.pages.map((page, index) => ({ ...page, items: mapItems(page.items, index) }));
  return { ...list, pages };
}

function upsertBooking(list: BookingPages, booking: Booking): BookingPages {
  const isListed = flattenPages(list).some(({ id }) => id === booking.id);
  return mapPageItems(list, (items, pageIndex) => {
    if (isListed) return items.map((item) => (item.id === booking.id ? booking : item));
    return pageIndex === 0 ? [booking, ...items] : items;
  });
}

/**
 * Moves the account's own booking to the list for its status without waiting for a refetch, so a
 * renter who pays and then loses signal still finds the pass. The refetch restores the order.
 */
export function updateBookingLists(queryClient: QueryClient, booking: Booking): void {
  if (booking.userId !== getSession()?.user.id) return;

  for (const tab of BOOKING_TABS) {
    const queryKey = bookingKeys.getList(tab);
    const list = queryClient.getQueryData<BookingPages>(queryKey) ?? EMPTY_LIST;
    const updatedList =
      tab === TAB_BY_STATUS[booking.status]
        ? upsertBooking(list, booking)
        : mapPageItems(list, (items) => items.filter(({ id }) => id !== booking.id));
    const isUnchanged = replaceEqualDeep(list, updatedList) === list;
    if (isUnchanged) continue;

    queryClient.setQueryData(queryKey, updatedList);
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Keeps a persisted detail from showing an older status than its list when offline. */
export function updateCachedDetails(queryClient: QueryClient, bookings: Booking[]): void {
  for (const booking of bookings) {
    const queryKey = bookingKeys.getDetail(booking.id);
    if (queryClient.getQueryData(queryKey)) queryClient.setQueryData(queryKey, booking);
  }
}

/** Records the result of a booking mutation, a renter's or staff's, everywhere that it shows. */
export function storeBooking(queryClient: QueryClient, booking: Booking): void {
  const user = getSession()?.user;
  // A mutation can finish after its account has signed out.
  if (!user || (user.role === 'renter' && user.id !== booking.userId)) return;

  const queryKey = bookingKeys.getDetail(booking.id);
  // A poll that started before the mutation would overwrite its result.
  void queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.getQueryCache().build(queryClient, { queryKey, meta: getDetailMeta(user) });
  queryClient.setQueryData(queryKey, booking);

  updateBookingLists(queryClient, booking);
  // A new hold also expires the account's previous one, which is in other queries.
  void queryClient.invalidateQueries({ queryKey: bookingKeys.lists }, { cancelRefetch: false });
  void queryClient.invalidateQueries({ queryKey: [STAFF_SCOPE] });
  invalidateAvailability(queryClient);
}
