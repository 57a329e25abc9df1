import { MINUTE_MS, SECOND_MS } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';

import { useIsOffline } from '@/hooks/use-is-offline';
import { useServerNow } from '@/hooks/use-server-now';
import { useAwaitedPayment } from '@/services/awaited-payment';
import { getBookingPhase, type BookingPhase } from '@/utils/booking-phase';

export function useBookingPhase(booking: Booking): { phase: BookingPhase; now: number } {
  const now = useServerNow(booking.status === 'held' ? SECOND_MS : MINUTE_MS);
  const awaitedPayment = useAwaitedPayment();
  const isOffline = useIsOffline();
  return { phase: getBookingPhase(booking, { now, awaitedPayment, isOffline }), now };
}
