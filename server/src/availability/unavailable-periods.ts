import { getBlockedPeriod, getBookedPeriod, hasOverlap, type UnavailablePeriod } from '@zoji/core';
import type { EntityManager } from 'typeorm';

import { type AvailabilityQuery, isCounted } from './availability-query';
import { findVehicleCandidates, type VehicleCandidates } from './candidates';

export interface VehicleUnavailablePeriod extends UnavailablePeriod {
  vehicleId: string;
}

/** Applies the availability rules to `candidates` and lists what overlaps `query.range`. */
export function listUnavailablePeriods(
  { bookings, blocks }: VehicleCandidates,
  query: AvailabilityQuery,
): VehicleUnavailablePeriod[] {
  const periods = blocks.map((block) => ({
    vehicleId: block.vehicleId,
    ...getBlockedPeriod(block),
  }));
  for (const booking of bookings) {
    const period = isCounted(booking, query) && getBookedPeriod(booking, query.now);
    if (period) periods.push({ vehicleId: booking.vehicleId, ...period });
  }
  return periods.filter((period) => hasOverlap(period, query.range));
}

/** A null `vehicleId` selects the whole fleet. */
export async function findUnavailablePeriods(
  manager: EntityManager,
  vehicleId: string | null,
  query: AvailabilityQuery,
): Promise<VehicleUnavailablePeriod[]> {
  const candidates = await findVehicleCandidates(manager, query.range, query.now, vehicleId);
  return listUnavailablePeriods(candidates, query);
}

export async function isVehicleAvailable(
  manager: EntityManager,
  vehicle: { id: string; active: boolean },
  query: AvailabilityQuery,
): Promise<boolean> {
  return vehicle.active && (await findUnavailablePeriods(manager, vehicle.id, query)).length === 0;
}
