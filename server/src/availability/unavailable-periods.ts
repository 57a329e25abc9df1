import { getBlockedPeriod, getBookedPeriod, hasOverlap, type UnavailablePeriod } from '@zoji/core';
import type { EntityManager } from 'typeorm';

import { type AvailabilityQuery, isCounted } from './availability-query';
import { findBlockCandidates, findBookingCandidates } from './candidates';

export interface VehicleUnavailablePeriod extends UnavailablePeriod {
  vehicleId: string;
}

/** Lists what overlaps `query.range`. A null `vehicleId` selects the whole fleet. */
export async function findUnavailablePeriods(
  manager: EntityManager,
  vehicleId: string | null,
  query: AvailabilityQuery,
): Promise<VehicleUnavailablePeriod[]> {
  const { range, now } = query;
  const bookings = await findBookingCandidates(manager, range, now, vehicleId);
  const blocks = await findBlockCandidates(manager, range, vehicleId);

  const periods = blocks.map((block) => ({
    vehicleId: block.vehicleId,
    ...getBlockedPeriod(block),
  }));
  for (const booking of bookings) {
    const period = getBookedPeriod(booking, now);
    if (period && isCounted(booking, query))
      periods.push({ vehicleId: booking.vehicleId, ...period });
  }
  return periods.filter((period) => hasOverlap(period, range));
}

export async function isVehicleAvailable(
  manager: EntityManager,
  vehicle: { id: string; active: boolean },
  query: AvailabilityQuery,
): Promise<boolean> {
  return vehicle.active && (await findUnavailablePeriods(manager, vehicle.id, query)).length === 0;
}
