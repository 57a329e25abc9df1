import {
  addServiceBuffers,
  getDatesPeriod,
  getUsagePeriod,
  hasOverlap,
  isOverdue,
  type Period,
  toIsoString,
} from '@zoji/core';
import {
  RIDE_STATES,
  type Timeline,
  type TimelineRange,
  type TimelineRide,
  type TimelineVehicle,
} from '@zoji/core/contract';
import type { EntityManager } from 'typeorm';

import { type BookingCandidate, findVehicleCandidates } from '../availability/candidates';
import type { ServerContext } from '../context';

async function loadRenterNames(
  manager: EntityManager,
  bookingIds: readonly string[],
): Promise<Map<string, string | null>> {
  const rows = await manager.query<{ id: string; renterName: string | null }[]>(
    'SELECT id, "renterName" FROM booking WHERE id = ANY($1)',
    [bookingIds],
  );
  return new Map(rows.map((row) => [row.id, row.renterName]));
}

/** Lists, in order of pickup, the rides that make any part of `range` unavailable. */
async function findRides(
  manager: EntityManager,
  candidates: BookingCandidate[],
  range: Period,
  now: number,
): Promise<(TimelineRide & { vehicleId: string })[]> {
  const renterNames = await loadRenterNames(
    manager,
    candidates.map(({ id }) => id),
  );
  candidates.sort((first, second) => first.occupiedFrom - second.occupiedFrom);

  return candidates.flatMap((candidate) => {
    const usage = getUsagePeriod(candidate, now);
    const state = RIDE_STATES.find((rideState) => rideState === candidate.status);
    if (!usage || !state || !hasOverlap(addServiceBuffers(usage), range)) return [];
    return {
      vehicleId: candidate.vehicleId,
      bookingId: candidate.id,
      state: isOverdue(candidate, now) ? 'overdue' : state,
      renterName: renterNames.get(candidate.id) ?? null,
      from: toIsoString(usage.start),
      to: toIsoString(usage.end),
    };
  });
}

export async function readTimeline(
  { dataSource: { manager }, clock }: ServerContext,
  { from, to }: TimelineRange,
): Promise<Timeline> {
  const range = getDatesPeriod(from, to);
  const now = clock();
  const { bookings, blocks } = await findVehicleCandidates(manager, range, now, null);
  const rides = await findRides(manager, bookings, range, now);
  const vehicles = await manager.query<Omit<TimelineVehicle, 'rides' | 'blocks'>[]>(
    'SELECT id, model, type, plate, photos, active FROM vehicle ORDER BY sequence',
  );

  const rows = new Map<string, TimelineVehicle>();
  for (const vehicle of vehicles) {
    rows.set(vehicle.id, { ...vehicle, photos: vehicle.photos.slice(0, 1), rides: [], blocks: [] });
  }
  for (const { vehicleId, ...ride } of rides) rows.get(vehicleId)?.rides.push(ride);
  for (const block of blocks) {
    if (block.from <= to) rows.get(block.vehicleId)?.blocks.push(block);
  }
  return {
    from,
    to,
    items: [...rows.values()].filter((row) => row.active || row.rides.length > 0),
  };
}
