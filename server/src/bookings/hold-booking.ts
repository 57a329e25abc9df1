import { DAY_MS, findDateError, getRidePeriod, isSameTrip } from '@zoji/core';
import type { Booking, Parsed, User } from '@zoji/core/contract';
import { Between, type EntityManager, IsNull } from 'typeorm';

import { assertNoDateError } from '../availability/date-validation';
import type { ServerContext } from '../context';
import { BookingEntity } from '../db/entities/booking';
import { BookingGearEntity } from '../db/entities/booking-gear';
import { createRateLimitError } from '../http/api-error';
import { assertExpectedPrice, assertOfAge, getLockedUser, isExpectedPrice } from './booking-guards';
import { insertBooking } from './insert-booking';
import { loadBooking } from './load-bookings';
import { type LockScope, withLocks } from './locking';
import { quoteAvailableTrip } from './quote-trip';
import { selectTripResources } from './trip-resources';

type HoldRequest = Parsed<'POST /bookings', 'body'>;

async function isRepeatedRequest(
  manager: EntityManager,
  hold: BookingEntity,
  request: HoldRequest,
): Promise<boolean> {
  const gear = await manager.findBy(BookingGearEntity, { bookingId: hold.id });
  return isSameTrip({ ...hold, gear }, request) && isExpectedPrice(hold, request);
}

async function assertWithinHoldLimit(
  { manager, now }: LockScope,
  userId: string,
  maxHoldsPerDay: number,
): Promise<void> {
  const [oldestCounted] = await manager.find(BookingEntity, {
    select: { createdAt: true },
    where: {
      userId,
      createdById: IsNull(),
      createdAt: Between(new Date(now - DAY_MS + 1), new Date(now)),
    },
    order: { createdAt: 'DESC' },
    skip: maxHoldsPerDay - 1,
    take: 1,
  });
  if (oldestCounted)
    throw createRateLimitError('holdsPerDay', oldestCounted.createdAt.getTime() + DAY_MS - now);
}

async function findOrCreateHold(
  scope: LockScope,
  request: HoldRequest,
  maxHoldsPerDay: number,
): Promise<string> {
  const { manager, now } = scope;
  const renter = getLockedUser(scope);

  const liveHold = await manager.findOneBy(BookingEntity, { userId: renter.id, status: 'held' });
  if (liveHold && (await isRepeatedRequest(manager, liveHold, request))) return liveHold.id;

  const range = getRidePeriod(request);
  assertNoDateError(findDateError(range, now));
  assertOfAge(renter.dateOfBirth, range.start);
  const resources = selectTripResources(scope, request);
  const quote = await quoteAvailableTrip(manager, resources, { range, now, viewer: renter });
  assertExpectedPrice(quote, request);
  await assertWithinHoldLimit(scope, renter.id, maxHoldsPerDay);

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
