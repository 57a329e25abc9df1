import type { BookingTab } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import { useEffect } from 'react';

import { useMyBookings } from '@/api-client/bookings';
import { usePolledBooking } from '@/hooks/use-polled-booking';
import { setAwaitedPayment, useAwaitedPayment } from '@/services/awaited-payment';
import { clearDraftForTrip, setDraftHoldExpiry } from '@/services/draft-store';
import { onSessionEnd } from '@/services/session';
import { isPaymentAwaited } from '@/utils/booking-phase';

import { useReminderSync } from './use-reminder-sync';

/** Older bookings of a tab reach the device when the renter scrolls to them. */
const MAX_PREFETCHED_BOOKINGS = 50;

/** Loads a tab's pages in the background, so that they open offline without having been viewed. */
function usePrefetchedBookings(tab: BookingTab): Booking[] | undefined {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useMyBookings(tab);
  const loadedCount = data?.length ?? 0;
  const canFetchNextPage = hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (canFetchNextPage && loadedCount < MAX_PREFETCHED_BOOKINGS) void fetchNextPage();
  }, [canFetchNextPage, loadedCount, fetchNextPage]);

  return data;
}

function useAwaitedPaymentSync(): void {
  const payment = useAwaitedPayment();
  const booking = usePolledBooking(payment?.bookingId).data;
  const isSettled = booking !== undefined && !isPaymentAwaited(booking, payment);

  useEffect(() => {
    if (isSettled) setAwaitedPayment(null);
  }, [isSettled]);
  useEffect(() => onSessionEnd(() => setAwaitedPayment(null)), []);
}

function useHoldSync(upcomingBookings: Booking[] | undefined): void {
  const hold = upcomingBookings?.find(({ status }) => status === 'held');
  const isLoaded = upcomingBookings !== undefined;
  const holdExpiresAt = hold?.holdExpiresAt ?? null;
  usePolledBooking(hold?.id);

  useEffect(() => {
    if (isLoaded) setDraftHoldExpiry(holdExpiresAt);
  }, [isLoaded, holdExpiresAt]);
}

/** Follows the account's hold, payment and reminders, whichever screen is open. */
export function BookingSync(): null {
  const upcomingBookings = usePrefetchedBookings('upcoming');
  const activeBookings = usePrefetchedBookings('active');
  usePrefetchedBookings('past');
  useHoldSync(upcomingBookings);
  useAwaitedPaymentSync();
  useReminderSync(upcomingBookings, activeBookings);

  useEffect(() => {
    upcomingBookings?.filter(({ status }) => status === 'confirmed').forEach(clearDraftForTrip);
  }, [upcomingBookings]);

  return null;
}
