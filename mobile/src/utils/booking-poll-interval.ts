import { HOUR_MS, isPickupDue, MINUTE_MS, SECOND_MS, toHubDate } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';

import type { AwaitedPayment } from '@/services/awaited-payment';

import { listRefunds } from './booking-payments';
import { isPaymentAwaited } from './booking-phase';

const FAST_INTERVAL_MS = 2 * SECOND_MS;
const SLOW_INTERVAL_MS = 10 * SECOND_MS;
const FAST_POLLING_WINDOW_MS = MINUTE_MS;
const POLLING_WINDOW_MS = HOUR_MS;

function isHandoverDay(booking: Booking, now: number): boolean {
  const isReturnDay = toHubDate(Date.parse(booking.returnAt)) === toHubDate(now);
  return isPickupDue(booking, now) || (booking.status === 'picked_up' && isReturnDay);
}

/** A booking is polled only while a payment, a refund or a handover is about to change it. */
export function getPollInterval(
  booking: Booking,
  now: number,
  awaitedPayment: AwaitedPayment | null,
): number | false {
  if (awaitedPayment && isPaymentAwaited(booking, awaitedPayment)) {
    const elapsedMs = now - awaitedPayment.submittedAt;
    if (elapsedMs < FAST_POLLING_WINDOW_MS) return FAST_INTERVAL_MS;
    if (elapsedMs < POLLING_WINDOW_MS) return SLOW_INTERVAL_MS;
  }
  const isRefundInFlight = listRefunds(booking).some(
    ({ status, method }) => status === 'pending' && method === 'online',
  );
  const isChangeExpected =
    booking.status === 'held' || isRefundInFlight || isHandoverDay(booking, now);
  return isChangeExpected && SLOW_INTERVAL_MS;
}
