import { type BookingStatus, getRefundTier, type RefundInput } from '@zoji/core';
import type { Booking, CancelPreview, RouteBody, User } from '@zoji/core/contract';

import type { ServerContext } from '../context';
import { BookingEntity } from '../db/entities/booking';
import { ApiError } from '../http/api-error';
import { recordAdvanceRefund } from '../payments/record-refund';
import { sendPendingRefunds } from '../payments/send-refunds';
import { assertOwner, assertStatus } from './booking-guards';
import { loadBooking } from './load-bookings';
import { type BookingLockScope, withBookingLocks } from './locking';

interface Cancellation {
  reason: 'renter' | 'hub' | 'no_show';
  refund: number;
  staff?: User;
  note?: string;
}

/** Writes a cancellation and its refund. Call `sendPendingRefunds` after the commit. */
export async function recordCancellation(
  { manager, booking, now }: BookingLockScope,
  { reason, refund, staff, note }: Cancellation,
): Promise<void> {
  await manager.update(BookingEntity, booking.id, {
    status: 'cancelled',
    endedAt: new Date(now),
    endReason: reason,
    endedById: staff?.id ?? null,
    endedBy: staff?.name ?? null,
    endNote: note || null,
  });
  const refundReason = reason === 'renter' ? 'renter_cancelled' : 'hub_cancelled';
  await recordAdvanceRefund(manager, booking.id, { amount: refund, reason: refundReason, now });
}

function calculateCancelPreview(
  booking: RefundInput & { status: BookingStatus },
  now: number,
): CancelPreview {
  assertStatus(booking, ['held', 'confirmed']);
  if (booking.status === 'held') return { refund: 0, rule: 'none' };
  const { refund, rule } = getRefundTier(booking, now);
  return { refund, rule };
}

export async function previewCancellation(
  context: ServerContext,
  user: User,
  bookingId: string,
): Promise<CancelPreview> {
  const booking = await loadBooking(context, user, bookingId);
  assertOwner(booking, user);
  return calculateCancelPreview(booking, context.clock());
}

export async function cancelBooking(
  context: ServerContext,
  user: User,
  bookingId: string,
  { expectedRefund, expectedStatus }: RouteBody<'POST /bookings/:id/cancel'> = {},
): Promise<Booking> {
  await withBookingLocks(context, bookingId, async (scope) => {
    assertOwner(scope.booking, user);
    if (expectedStatus) assertStatus(scope.booking, [expectedStatus]);
    const preview = calculateCancelPreview(scope.booking, scope.now);
    if (expectedRefund !== undefined && expectedRefund !== preview.refund) {
      throw new ApiError(
        'refund_changed',
        `The refund is ${preview.refund} paise, not expectedRefund ${expectedRefund}.`,
        { preview },
      );
    }
    await recordCancellation(scope, { reason: 'renter', refund: preview.refund });
  });
  await sendPendingRefunds(context, bookingId);
  return loadBooking(context, user, bookingId);
}
