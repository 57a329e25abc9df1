import {
  type ChangeError,
  getRidePeriod,
  hasBlockingPaper,
  isMoveLicensed,
  type Period,
  subtractPeriods,
} from '@zoji/core';
import type { EntityManager } from 'typeorm';

import type { AvailabilityQuery } from '../availability/availability-query';
import {
  findGearConflict,
  findTripConflict,
  findVehicleConflict,
  type TripResources,
} from '../bookings/trip-resources';
import type { VehicleEntity } from '../db/entities/vehicle';
import { createChangeError } from './change-errors';
import type { RequestedChange } from './requested-change';

function buildQuery({ booking, user, now }: RequestedChange, range: Period): AvailabilityQuery {
  return { range, now, viewer: user, excludeBookingId: booking.id };
}

/**
 * The query for a vehicle or gear that the booking does not have yet. After pickup it starts at
 * `now`, so it also excludes every vehicle that is still out.
 */
export function buildNewResourceQuery(change: RequestedChange): AvailabilityQuery {
  const ride = getRidePeriod(change.trip);
  const start = change.booking.status === 'picked_up' ? change.now : ride.start;
  return buildQuery(change, { start, end: ride.end });
}

/** Returns why the booking cannot move to `vehicle` even if it is free, or null. */
export function findMoveError(change: RequestedChange, vehicle: VehicleEntity): ChangeError | null {
  const { booking, trip, cause, now } = change;
  if (!isMoveLicensed(booking, vehicle.licenceCategory, cause)) return 'licence_insufficient';
  return hasBlockingPaper(vehicle, getRidePeriod(trip), now) ? 'papers_lapse' : null;
}

/**
 * Checks only what the change adds: another vehicle, more gear, more time. What the booking
 * already has stays its own, even while an overdue vehicle or a late return's buffer overlaps it.
 */
export async function assertChangeAvailable(
  manager: EntityManager,
  change: RequestedChange,
  resources: TripResources,
): Promise<void> {
  const { booking, trip, now } = change;
  const newResourceQuery = buildNewResourceQuery(change);
  const isMove = trip.vehicleId !== booking.vehicleId;

  if (isMove) {
    const moveError = findMoveError(change, resources.vehicle);
    if (moveError) throw createChangeError(moveError);
    const vehicleConflict = await findVehicleConflict(manager, resources.vehicle, newResourceQuery);
    if (vehicleConflict) throw vehicleConflict;
  }

  for (const addedPeriod of subtractPeriods(getRidePeriod(trip), [getRidePeriod(booking)])) {
    // For an overdue ride `addedPeriod` starts in the past, before a new vehicle is needed.
    const query = buildQuery(change, addedPeriod);
    const conflict = isMove
      ? await findGearConflict(manager, resources.gear, query)
      : await findTripConflict(manager, resources, query);
    if (conflict) throw conflict;
    if (hasBlockingPaper(resources.vehicle, getRidePeriod(trip), now)) {
      throw createChangeError('papers_lapse');
    }
  }

  const bookedQuantities = new Map(booking.gear.map((line) => [line.gearItemId, line.qty]));
  const increasedGear = resources.gear.filter(
    (line) => line.qty > (bookedQuantities.get(line.gearItemId) ?? 0),
  );
  const gearConflict = await findGearConflict(manager, increasedGear, newResourceQuery);
  if (gearConflict) throw gearConflict;
}
