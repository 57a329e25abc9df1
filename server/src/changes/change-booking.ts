import { isSameTrip } from '@zoji/core';
import type { Booking, Parsed, User } from '@zoji/core/contract';

import { assertExpectedPrice } from '../bookings/booking-guards';
import { loadBooking } from '../bookings/load-bookings';
import { type BookingLockScope, withBookingLocks } from '../bookings/locking';
import { selectTripResources } from '../bookings/trip-resources';
import type { ServerContext } from '../context';
import { sendPendingRefunds } from '../payments/send-refunds';
import { createChangeError } from './change-errors';
import { checkChange } from './preview-change';
import { recordChange } from './record-change';
import { loadRequestedChange } from './requested-change';

type ChangeRequest = Parsed<'POST /bookings/:id/change', 'body'>;

async function applyChange(
  scope: BookingLockScope,
  user: User,
  request: ChangeRequest,
): Promise<void> {
  const change = await loadRequestedChange(scope, user, scope.booking.id, request);
  const resources = selectTripResources(scope, change.trip);
  const checked = await checkChange(scope.manager, change, resources);
  assertExpectedPrice(checked.quote, request);
  if (checked.requiresAgreement && !request.renterAgreed) {
    throw createChangeError('agreement_required');
  }
  if (isSameTrip(change.booking, change.trip)) return;
  await recordChange(scope.manager, change, resources.vehicle, checked);
}

/** Idempotent: a request that matches the booking as it stands writes nothing. */
export async function changeBooking(
  context: ServerContext,
  user: User,
  bookingId: string,
  request: ChangeRequest,
): Promise<Booking> {
  await withBookingLocks(context, bookingId, (scope) => applyChange(scope, user, request), {
    vehicleIds: request.vehicleId ? [request.vehicleId] : [],
    gearItemIds: request.gear?.map((line) => line.gearItemId),
  });
  await sendPendingRefunds(context, bookingId);
  return loadBooking(context, user, bookingId);
}
