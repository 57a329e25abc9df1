import { getEffectiveStatus, isNoShow, isOverdue, type BookingStatus } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';

import type { AwaitedPayment } from '@/services/awaited-payment';

import { getOrderStatus } from './booking-payments';

/** A status, narrowed by the time, the end reason and the payments. */
export type BookingPhase =
  | BookingStatus
  | 'confirming'
  | 'pickup_missed'
  | 'overdue'
  | 'cancelled_by_hub'
  | 'no_show'
  | 'late_payment';

interface DeviceState {
  now: number;
  awaitedPayment: AwaitedPayment | null;
  isOffline: boolean;
}

export function isPaymentAwaited(booking: Booking, payment: AwaitedPayment | null): boolean {
  return (
    payment?.bookingId === booking.id &&
    booking.confirmedAt === null &&
    getOrderStatus(booking, payment.orderId) === 'pending'
  );
}

function getEndedPhase(booking: Booking, status: 'cancelled' | 'expired'): BookingPhase {
  if (booking.endReason === 'hub') return 'cancelled_by_hub';
  if (booking.endReason === 'no_show') return 'no_show';
  const hasLatePayment = booking.payments.some(
    (payment) => payment.refundReason === 'late_payment',
  );
  return hasLatePayment ? 'late_payment' : status;
}

export function getBookingPhase(
  booking: Booking,
  { now, awaitedPayment, isOffline }: DeviceState,
): BookingPhase {
  // Only the server may expire a hold that was paid for: it may be confirmed while offline.
  if (booking.status === 'held' && isPaymentAwaited(booking, awaitedPayment)) return 'confirming';

  const status = getEffectiveStatus(booking, now);
  if (status === 'cancelled' || status === 'expired') return getEndedPhase(booking, status);
  // An offline copy may predate the pickup or the return, so it cannot show that either was missed.
  if (isOffline) return status;
  if (isOverdue(booking, now)) return 'overdue';
  return isNoShow(booking, now) ? 'pickup_missed' : status;
}
