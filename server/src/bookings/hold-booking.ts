import { DAY_MS, findDateError, getRidePeriod, isSameTrip } from '@zoji/core';
import type { Booking, Parsed, User } from '@zoji/core/contract';

import { assertNoDateError } from '../availability/date-validation';
import type { ServerContext } from '../context';
import { BookingEntity } from '../db/entities/booking';
import { createRateLimitError } from '../http/api-error';
import { loadAccountHolds } from './account-holds';
import { assertExpectedPrice, assertOfAge, getLockedUser, isExpectedPrice } from './booking-guards';
import { insertBooking } from './insert-booking';
import { loadBooking } from './load-bookings';
import { type LockScope, withLocks } from './locking';
import { quoteAvailableTrip } from './quote-trip';
import { selectTripResources } from './trip-resources';

type HoldRequest = Parsed<'POST /bookings', 'body'>;

async function findOrCreateHold(
  scope: LockScope,
  request: HoldRequest,
  maxHoldsPerDay: number,
): Promise<string> {
  const { manager, now } = scope;
  const renter = getLockedUser(scope);

  const { liveHold, recentHoldCount, oldestRecentHoldAt } = await loadAccountHolds(
    scope,
    renter.id,
  );
  if (liveHold && isSameTrip(liveHold, request) && isExpectedPrice(liveHold, request)) {
    return liveHold.id;
  }

  const range = getRidePeriod(request);
  assertNoDateError(findDateError(range, now));
  assertOfAge(renter.dateOfBirth, range.start);
  const resources = selectTripResources(scope, request);
  const quote = await quoteAvailableTrip(manager, resources, { range, now, viewer: renter });
  assertExpectedPrice(quote, request);
  if (oldestRecentHoldAt && recentHoldCount >= maxHoldsPerDay) {
    throw createRateLimitError('holdsPerDay', oldestRecentHoldAt.getTime() + DAY_MS - now);
  }

  if (liveHold) {
    await manager.update(BookingEntity, liveHold.id, {
      status: 'expired',
      endReason: 'replaced',
      endedAt: new Date(now),
    });
  }
  return insertBooking(scope, { renter, vehicle: resources.vehicle, quote });
}

/** An account has one live hold: a repeated request returns it, a different one replaces it. */
export async function holdBooking(
  context: ServerContext,
  user: User,
  request: HoldRequest,
): Promise<Booking> {
  const resourceIds = {
    userId: user.id,
    vehicleIds: [request.vehicleId],
    gearItemIds: request.gear.map((line) => line.gearItemId),
  };
  const bookingId = await withLocks(context, resourceIds, (scope) =>
    findOrCreateHold(scope, request, context.maxHoldsPerDay),
  );
  return loadBooking(context, user, bookingId);
}
