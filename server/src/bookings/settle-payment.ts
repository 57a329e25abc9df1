import { getRidePeriod, isOfAge, type RefundReason } from '@zoji/core';
import { MoreThan } from 'typeorm';

import { toUser } from '../auth/users';
import type { ServerContext } from '../context';
import { BookingEntity } from '../db/entities/booking';
import type { PaymentEntity } from '../db/entities/payment';
import { markOrderPaid } from '../payments/orders';
import { recordRefund } from '../payments/record-refund';
import { sendPendingRefunds } from '../payments/send-refunds';
import { confirmBooking } from './confirm-booking';
import { type BookingLockScope, withBookingLocks } from './locking';
import { findTripConflict, selectTripResources } from './trip-resources';

async function canConfirmLate(scope: BookingLockScope): Promise<boolean> {
  const { manager, now, booking, gearLines } = scope;
  const range = getRidePeriod(booking);
  if (booking.endReason !== 'timeout' || range.start <= now) return false;

  // An expired hold prevents neither the account's deletion nor a change to its date of birth.
  const renter = scope.renter && toUser(scope.renter);
  if (!renter || !isOfAge(renter.dateOfBirth, range.start)) return false;

  const hasLaterBooking = await manager.existsBy(BookingEntity, {
    userId: booking.userId,
    sequence: MoreThan(booking.sequence),
  });
  if (hasLaterBooking) return false;

  const resources = selectTripResources(scope, { vehicleId: booking.vehicleId, gear: gearLines });
  return (await findTripConflict(manager, resources, { range, now })) === null;
}

/** Returns why a received amount cannot confirm the booking, or null if it can. */
async function findRefundReason(
  scope: BookingLockScope,
  amount: number,
): Promise<RefundReason | null> {
  const { booking } = scope;
  if (booking.confirmedAt !== null) return 'duplicate_payment';
  if (amount !== booking.advance) return 'wrong_amount';
  if (booking.status === 'held') return null;
  return (await canConfirmLate(scope)) ? null : 'late_payment';
}

/** Records money that the provider has taken, then confirms the booking or refunds it. Idempotent. */
export async function settlePayment(
  context: ServerContext,
  order: PaymentEntity,
  amount: number,
): Promise<void> {
  await withBookingLocks(context, order.bookingId, async (scope) => {
    const { manager, now } = scope;
    const isFirstReport = await markOrderPaid(manager, order.id, amount, now);
    if (!isFirstReport) return;

    const reason = await findRefundReason(scope, amount);
    if (reason) await recordRefund(manager, order, { amount, reason, now });
    else await confirmBooking(scope, order);
  });
  await sendPendingRefunds(context, order.bookingId);
}
