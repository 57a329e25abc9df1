import type { Period } from '@zoji/core';
import type { User } from '@zoji/core/contract';

import type { BookingCandidate } from './candidates';

export interface AvailabilityQuery {
  range: Period;
  now: number;
  /** The account that asks. Its own hold never counts against it. */
  viewer?: Pick<User, 'id' | 'role'> | null;
  /** The booking being changed, which must not conflict with itself. Requires its renter or staff as `viewer`. */
  excludeBookingId?: string;
}

export function isCounted(
  candidate: BookingCandidate,
  { viewer, excludeBookingId }: AvailabilityQuery,
): boolean {
  if (!viewer) return true;
  const isOwnBooking = candidate.userId === viewer.id;
  if (excludeBookingId) {
    // A change does not replace the viewer's hold, so that hold counts like any other.
    const isExcluded =
      candidate.id === excludeBookingId && (isOwnBooking || viewer.role === 'staff');
    return !isExcluded;
  }
  return !(isOwnBooking && candidate.status === 'held');
}
