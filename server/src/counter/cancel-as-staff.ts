import { isNoShow, toHubDate } from '@zoji/core';
import type { Booking, Parsed, User } from '@zoji/core/contract';

import { assertStatus } from '../bookings/booking-guards';
import { recordCancellation } from '../bookings/cancel-booking';
import { loadBooking } from '../bookings/load-bookings';
import { type BookingLockScope, withBookingLocks } from '../bookings/locking';
import type { ServerContext } from '../context';
import { sendPendingRefunds } from '../payments/send-refunds';
import { createCounterError } from './counter-error';

function assertNoShow({ booking, now }: BookingLockScope): void {
  assertStatus(booking, ['confirmed']);
  if (!isNoShow(booking, now)) {
    throw createCounterError(
      'pickup_day_not_over',
      `A no-show can be released only after the pickup day, ${toHubDate(booking.pickupAt.getTime())}.`,
    );
  }
}

export async function cancelAsStaff(
  context: ServerContext,
  staff: User,
  bookingId: string,
  { reason, note }: Parsed<'POST /staff/bookings/:id/cancel', 'body'>,
): Promise<Booking> {
  await withBookingLocks(context, bookingId, async (scope) => {
    const { booking } = scope;
    assertStatus(booking, ['held', 'confirmed']);
    if (reason === 'no_show') assertNoShow(scope);
    const refund = reason === 'hub' && booking.status === 'confirmed' ? booking.advance : 0;
    await recordCancellation(scope, { reason, refund, staff, note });
  });
  await sendPendingRefunds(context, bookingId);
  return loadBooking(context, staff, bookingId);
}
