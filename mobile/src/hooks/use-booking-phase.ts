import { MINUTE_MS, SECOND_MS } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';

import { useServerNow } from '@/hooks/use-server-now';
import { useAwaitedPayment } from '@/services/awaited-payment';
import { getBookingPhase, type BookingPhase } from '@/utils/booking-phase';

export function useBookingPhase(booking: Booking): { phase: BookingPhase; now: number } {
  const now = useServerNow(booking.status === 'held' ? SECOND_MS : MINUTE_MS);
  return { phase: getBookingPhase(booking, now, useAwaitedPayment()), now };
}
