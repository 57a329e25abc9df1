import {
  applyTripChanges,
  CHANGEABLE_STATUSES,
  type ChangeCause,
  findChangedDateError,
  findPermissionError,
  getEffectiveStatus,
  getRidePeriod,
  isSameTrip,
  type Trip,
} from '@zoji/core';
import type { Parsed, User } from '@zoji/core/contract';
import type { EntityManager } from 'typeorm';

import { assertNoDateError } from '../availability/date-validation';
import { assertOfAge, assertOwner, assertStatus } from '../bookings/booking-guards';
import type { BookingRow } from '../bookings/booking-view';
import { loadBookingRows } from '../bookings/load-bookings';
import { ApiError, createNotFoundError } from '../http/api-error';
import { createChangeError } from './change-errors';

export type TripChanges = Parsed<'POST /bookings/:id/change-preview', 'body'>;

/** A change that `user` may ask for at `now`. Its availability and price are not yet checked. */
export interface RequestedChange {
  booking: BookingRow;
  /** The booking's trip with the requested fields replaced. */
  trip: Trip;
  cause: ChangeCause;
  user: User;
  now: number;
}

function assertTripPermitted({ booking, trip, user, now }: RequestedChange): void {
  const permissionError = findPermissionError(booking, trip, user.role, now);
  if (permissionError) throw createChangeError(permissionError);

  const ride = getRidePeriod(trip);
  assertNoDateError(findChangedDateError(booking, trip, user.role, now));
  if (ride.end <= now) throw createChangeError('return_passed');
  if (booking.renterDateOfBirth) assertOfAge(booking.renterDateOfBirth, ride.start);
}

/** Reads the booking, and checks access, status, dates and age. */
export async function loadRequestedChange(
  { manager, now }: { manager: EntityManager; now: number },
  user: User,
  bookingId: string,
  changes: TripChanges,
): Promise<RequestedChange> {
  const [booking] = await loadBookingRows(manager, [bookingId]);
  if (!booking) throw createNotFoundError('Booking', bookingId);
  const { cause } = changes;
  if (user.role !== 'staff') {
    assertOwner(booking, user);
    if (cause === 'hub') throw new ApiError('forbidden', 'cause "hub" requires the staff role.');
  }
  assertStatus({ status: getEffectiveStatus(booking, now) }, CHANGEABLE_STATUSES);

  const change = { booking, trip: applyTripChanges(booking, changes), cause, user, now };
  // A retry of a change that was applied succeeds, even if its time window has closed since.
  if (!isSameTrip(booking, change.trip)) assertTripPermitted(change);
  return change;
}
