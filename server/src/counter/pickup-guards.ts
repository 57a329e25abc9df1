import { type CounterRefusal, isPickupDue, listLapsedPapers, toHubDate } from '@zoji/core';
import type { User } from '@zoji/core/contract';

import { assertStatus } from '../bookings/booking-guards';
import type { BookingLockScope } from '../bookings/locking';
import {
  findTripConflict,
  selectTripResources,
  type TripResources,
} from '../bookings/trip-resources';
import { BookingEntity } from '../db/entities/booking';
import { ApiError } from '../http/api-error';
import { createCounterError } from './counter-error';

function assertPickupDay({ booking, now }: BookingLockScope): void {
  if (isPickupDue(booking, now)) return;
  const pickupDate = toHubDate(booking.pickupAt.getTime());
  throw createCounterError('wrong_day', `The pickup day is ${pickupDate}, not ${toHubDate(now)}.`);
}

function assertPapersValid({ booking }: BookingLockScope, { vehicle }: TripResources): void {
  const returnDate = toHubDate(booking.returnAt.getTime());
  const [lapsed] = listLapsedPapers(vehicle, returnDate);
  if (!lapsed) return;
  throw createCounterError(
    `${lapsed.paper}_lapses`,
    `The vehicle's ${lapsed.paper}ExpiresOn is ${lapsed.expiresOn}, before the return on ${returnDate}.`,
  );
}

async function assertVehicleReturned({ manager, booking }: BookingLockScope): Promise<void> {
  const { vehicleId } = booking;
  const ride = await manager.findOneBy(BookingEntity, { vehicleId, status: 'picked_up' });
  if (!ride) return;
  throw new ApiError('vehicle_unavailable', `The vehicle is still out on booking ${ride.code}.`, {
    reason: 'vehicle_out' satisfies CounterRefusal,
  });
}

/** The booked period is already reserved, so only the time before it is checked. */
async function assertAvailableFromNow(
  { manager, booking, now }: BookingLockScope,
  resources: TripResources,
  staff: User,
): Promise<void> {
  const range = { start: now, end: booking.occupiedFrom.getTime() };
  if (range.start >= range.end) return;
  const query = { range, now, viewer: staff, excludeBookingId: booking.id };
  const conflict = await findTripConflict(manager, resources, query);
  if (!conflict) return;

  const { code, message, gear } = conflict.body;
  const reason: CounterRefusal = code === 'gear_unavailable' ? 'gear_not_free' : 'vehicle_not_free';
  throw new ApiError(code, `Pickup before the booked time is refused. ${message}`, {
    reason,
    gear,
  });
}

/** Runs the checks that do not depend on what the renter presents or pays. */
export async function assertReadyForPickup(scope: BookingLockScope, staff: User): Promise<void> {
  const { booking, gearLines } = scope;
  const resources = selectTripResources(scope, { vehicleId: booking.vehicleId, gear: gearLines });
  assertStatus(booking, ['confirmed']);
  assertPickupDay(scope);
  assertPapersValid(scope, resources);
  await assertVehicleReturned(scope);
  await assertAvailableFromNow(scope, resources, staff);
}
