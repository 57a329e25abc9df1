import { formatBookingCode, formatRupees, isNoShow, isOverdue } from '@zoji/core';
import type { Booking, Settings } from '@zoji/core/contract';

import type { Translate, TranslationKey } from '@/locales';

import { listRefunds } from './booking-payments';
import type { BookingPhase } from './booking-phase';
import type { Formatters } from './formatters';

export interface BookingState {
  booking: Booking;
  phase: BookingPhase;
  now: number;
}

export function formatGearQuantity({ name, qty }: { name: string; qty: number }): string {
  return qty === 1 ? name : `${name} × ${qty}`;
}

/** What happens next, or when the booking ended. */
export function formatBookingTiming(
  { booking, phase, now }: BookingState,
  t: Translate,
  { formatDuration, formatDateTime }: Formatters,
): string {
  const untilPickupMs = Date.parse(booking.pickupAt) - now;
  const untilReturnMs = Date.parse(booking.returnAt) - now;

  switch (phase) {
    case 'held':
      return t('bookings.timing.advanceDue', { amount: formatRupees(booking.advance) });
    case 'confirming':
      return t('bookings.timing.checking');
    case 'confirmed':
    case 'pickup_missed':
      if (isNoShow(booking, now)) {
        return t('bookings.timing.pickupWas', { time: formatDateTime(booking.pickupAt) });
      }
      return untilPickupMs > 0
        ? t('bookings.timing.pickupIn', { duration: formatDuration(untilPickupMs) })
        : t('bookings.timing.pickupNow');
    case 'picked_up':
      return isOverdue(booking, now)
        ? t('bookings.timing.returnWas', { time: formatDateTime(booking.returnAt) })
        : t('bookings.timing.returnIn', { duration: formatDuration(untilReturnMs) });
    case 'overdue':
      return t('bookings.timing.lateBy', { duration: formatDuration(untilReturnMs) });
    default:
      return formatDateTime(booking.returnedAt ?? booking.endedAt ?? booking.holdExpiresAt);
  }
}

function hasOpenOrder({ payments }: Booking): boolean {
  return payments.some(({ kind, status }) => kind === 'advance' && status === 'pending');
}

function getCancelledExplanationKey(booking: Booking): TranslationKey {
  if (booking.confirmedAt === null) return 'bookings.explanation.cancelledUnpaid';
  const isRefunded = listRefunds(booking).some(
    (refund) => refund.refundReason === 'renter_cancelled',
  );
  return isRefunded ? 'bookings.explanation.cancelled' : 'bookings.explanation.cancelledNoRefund';
}

function getExpiredExplanationKey(booking: Booking): TranslationKey {
  if (booking.endReason === 'replaced') return 'bookings.explanation.replaced';
  // A hold that expired on the device alone may have an order that the device never read.
  const mayBePaid = booking.status === 'held' || hasOpenOrder(booking);
  return mayBePaid ? 'bookings.explanation.expiredOpenOrder' : 'bookings.explanation.expired';
}

/** Why the booking is in its phase. Undefined while a live booking goes to plan. */
export function formatBookingExplanation(
  { booking, phase, now }: BookingState,
  t: Translate,
  isOffline: boolean,
): string | undefined {
  const keys: Partial<Record<BookingPhase, TranslationKey>> = {
    held: 'bookings.explanation.held',
    confirming: `bookings.explanation.${isOffline ? 'confirmingOffline' : 'confirming'}`,
    pickup_missed: 'bookings.explanation.pickupMissed',
    picked_up: isOverdue(booking, now) ? 'bookings.explanation.returnUnknown' : undefined,
    overdue: 'bookings.explanation.overdue',
    cancelled: getCancelledExplanationKey(booking),
    cancelled_by_hub: 'bookings.explanation.cancelledByHub',
    no_show: 'bookings.explanation.noShow',
    expired: getExpiredExplanationKey(booking),
    late_payment: 'bookings.explanation.latePayment',
    returned: 'bookings.explanation.returned',
  };
  const key = keys[phase];
  return key && t(key, { code: formatBookingCode(booking.code), hours: booking.halfRefundHours });
}

/** For family or a co-rider, so it leaves out the booking code and the amounts. */
export function formatShareMessage(
  booking: Booking,
  hub: Settings | undefined,
  t: Translate,
  { formatDateTime }: Formatters,
): string {
  const { model, plate } = booking.vehicle;
  const gear = booking.gear.map(formatGearQuantity).join(', ');
  const hubDetails = [hub?.hubName, hub?.hubAddress, hub?.supportPhone].filter(Boolean).join(', ');
  const lines = [
    t('bookings.share.heading', { model, plate }),
    t('bookings.share.pickup', { time: formatDateTime(booking.pickupAt) }),
    t('bookings.share.return', { time: formatDateTime(booking.returnAt) }),
    gear && t('bookings.share.gear', { gear }),
    hubDetails && t('bookings.share.hub', { hub: hubDetails }),
  ];
  return lines.filter(Boolean).join('\n');
}
