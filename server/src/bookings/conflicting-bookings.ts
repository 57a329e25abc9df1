import type { Role } from '@zoji/core';

import { ApiError } from '../http/api-error';
import { loadBookings } from './load-bookings';
import type { LockScope } from './locking';

/** Throws `has_bookings`, listing them, unless `bookingIds` is empty. */
export async function assertNoConflictingBookings(
  { manager, now }: LockScope,
  bookingIds: readonly string[],
  role: Role,
): Promise<void> {
  if (bookingIds.length === 0) return;
  const bookings = await loadBookings(manager, bookingIds, { now, role });
  bookings.sort((first, second) => first.pickupAt.localeCompare(second.pickupAt));
  const codes = bookings.map((booking) => booking.code).join(', ');
  throw new ApiError('has_bookings', `The request conflicts with live bookings: ${codes}.`, {
    bookings,
  });
}
