import { type CounterRefusal, isPickupDue, listLapsedPapers, toHubDate } from '@zoji/core';
import type { User } from '@zoji/core/contract';

import type { BookingLockScope } from '../bookings/locking';
import {
  findTripConflict,
  selectTripResources,
  type TripResources,
} from '../bookings/trip-resources';
import { BookingEntity } from '../db/entities/booking';
import { ApiError } from '../http/api-error';
import { createCounterError } from './counter-error';

function findWrongDay({ booking, now }: BookingLockScope): ApiError | null {
  if (isPickupDue(booking, now)) return null;
  const pickupDate = toHubDate(booking.pickupAt.getTime());
  return createCounterError('wrong_day', `The pickup day is ${pickupDate}, not ${toHubDate(now)}.`);
}

function findLapsingPaper(
  { booking }: BookingLockScope,
  { vehicle }: TripResources,
): ApiError | null {
  const returnDate = toHubDate(booking.returnAt.getTime());
  const [lapsed] = listLapsedPapers(vehicle, returnDate);
  if (!lapsed) return null;
  return createCounterError(
    `${lapsed.paper}_lapses`,
    `The vehicle's ${lapsed.paper}ExpiresOn is ${lapsed.expiresOn}, before the return on ${returnDate}.`,
  );
}

async function findUnreturnedRide({
  manager,
  booking,
}: BookingLockScope): Promise<ApiError | null> {
  const { vehicleId } = booking;
  const ride = await manager.findOneBy(BookingEntity, { vehicleId, status: 'picked_up' });
  if (!ride) return null;
  return new ApiError('vehicle_unavailable', `The vehicle is still out on booking ${ride.code}.`, {
    reason: 'vehicle_out' satisfies CounterRefusal,
  });
}

/** The booked period is already reserved, so only the time before it is checked. */
async function findEarlyPickupConflict(
  { manager, booking, now }: BookingLockScope,
  resources: TripResources,
  staff: User,
): Promise<ApiError | null> {
  const range = { start: now, end: booking.occupiedFrom.getTime() };
  if (range.start >= range.end) return null;
  const query = { range, now, viewer: staff, excludeBookingId: booking.id };
  const conflict = await findTripConflict(manager, resources, query);
  if (!conflict) return null;

  const { code, message, gear } = conflict.body;
  const reason: CounterRefusal = code === 'gear_unavailable' ? 'gear_not_free' : 'vehicle_not_free';
  return new ApiError(code, `Pickup before the booked time is refused. ${message}`, {
    reason,
    gear,
  });
}

/** Returns what prevents the handover of a confirmed booking, whatever the renter presents. */
export async function findPickupRefusal(
  scope: BookingLockScope,
  staff: User,
): Promise<ApiError | null> {
  const resources = selectTripResources(scope, {
    vehicleId: scope.booking.vehicleId,
    gear: scope.gearLines,
  });
  return (
    findWrongDay(scope) ??
    findLapsingPaper(scope, resources) ??
    (await findUnreturnedRide(scope)) ??
    (await findEarlyPickupConflict(scope, resources, staff))
  );
}
