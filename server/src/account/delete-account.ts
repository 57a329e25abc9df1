import { LIVE_STATUSES } from '@zoji/core';
import { In } from 'typeorm';

import { getLockedUser } from '../bookings/booking-guards';
import { assertNoConflictingBookings } from '../bookings/conflicting-bookings';
import { loadBookings } from '../bookings/load-bookings';
import { type LockScope, withLocks } from '../bookings/locking';
import type { ServerContext } from '../context';
import { BookingEntity } from '../db/entities/booking';
import { SessionEntity } from '../db/entities/session';
import { SignInCodeEntity } from '../db/entities/sign-in-code';
import { SupportMessageEntity } from '../db/entities/support-message';
import { SupportThreadEntity } from '../db/entities/support-thread';
import { UserEntity } from '../db/entities/user';
import { ApiError } from '../http/api-error';

const DUE_PAYOUTS_SQL = `
  SELECT DISTINCT booking.id
  FROM payment JOIN booking ON booking.id = payment."bookingId"
  WHERE booking."userId" = $1 AND kind = 'refund' AND payment.status = 'pending' AND method <> 'online'`;

/** The provider completes an online refund by itself. A counter refund needs the renter's details. */
async function assertNoDuePayout({ manager, now }: LockScope, userId: string): Promise<void> {
  const rows = await manager.query<{ id: string }[]>(DUE_PAYOUTS_SQL, [userId]);
  if (rows.length === 0) return;
  const bookingIds = rows.map((row) => row.id);
  throw new ApiError('has_bookings', 'The account has a refund to be paid out at the counter.', {
    reason: 'refund_due',
    bookings: await loadBookings(manager, bookingIds, { now, role: 'renter' }),
  });
}

/** Erases the personal details. The user row stays, because money records refer to its bookings. */
export function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  return withLocks(context, { userId }, async (scope) => {
    const { manager } = scope;
    const { phone, role } = getLockedUser(scope);
    const liveBookings = await manager.findBy(BookingEntity, { userId, status: In(LIVE_STATUSES) });
    const liveBookingIds = liveBookings.map((booking) => booking.id);
    await assertNoConflictingBookings(scope, liveBookingIds, role);
    await assertNoDuePayout(scope, userId);

    // A concurrent sign-in locks the code and then reads the user, so the code is deleted first.
    await manager.delete(SignInCodeEntity, { phone });
    await manager.delete(SessionEntity, { userId });
    await manager.delete(SupportThreadEntity, { userId });
    await manager.delete(SupportMessageEntity, { userId });
    await manager.update(
      BookingEntity,
      { userId },
      { renterName: null, renterPhone: null, renterDateOfBirth: null },
    );
    await manager.update(UserEntity, userId, {
      phone: null,
      name: null,
      dateOfBirth: null,
      role: 'renter',
    });
  });
}
