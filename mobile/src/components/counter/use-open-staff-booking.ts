import { useQueryClient } from '@tanstack/react-query';
import { isPickupDue, toHubDate } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import { type Href, useRouter } from 'expo-router';

import { bookingKeys } from '@/api-client/booking-cache';
import { getServerNow } from '@/hooks/use-server-now';

/** The booking's handover if it is due today, or else its page, which says why none is. */
export function getNextStepHref(booking: Booking): Href {
  const now = getServerNow();
  if (isPickupDue(booking, now)) return `/staff/pickup/${booking.id}`;
  const isReturnDue =
    booking.status === 'picked_up' && toHubDate(Date.parse(booking.returnAt)) <= toHubDate(now);
  return isReturnDue ? `/staff/return/${booking.id}` : `/staff/booking/${booking.id}`;
}

/** The returned function caches the booking first, so that its screen opens without a skeleton. */
export function useOpenStaffBooking(
  method: 'push' | 'replace' = 'push',
): (booking: Booking, href?: Href) => void {
  const router = useRouter();
  const queryClient = useQueryClient();
  return (booking, href = `/staff/booking/${booking.id}`) => {
    queryClient.setQueryData(bookingKeys.getDetail(booking.id), booking);
    router[method](href);
  };
}
