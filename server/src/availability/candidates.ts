// These queries fetch every row that could affect a range. The rules in core decide which do.
// Rows are aggregated as JSON, which Node parses several times faster than individual rows.
import { type Occupancy, type Period, SERVICE_BUFFER_MS, toHubDate } from '@zoji/core';
import type { EntityManager } from 'typeorm';

import type { BlockEntity } from '../db/entities/block';
import { LIVE_STATUS_SQL, PLANNED_PERIOD_SQL } from '../db/entities/booking';

export interface BookingCandidate extends Occupancy {
  id: string;
  /** Null for a swapped vehicle. */
  userId: string | null;
  vehicleId: string;
}

export interface VehicleCandidates {
  bookings: BookingCandidate[];
  blocks: BlockEntity[];
}

export interface GearCandidate extends BookingCandidate {
  gearItemId: string;
  qty: number;
}

function selectEpochMs(column: string): string {
  return `(date_part('epoch', "${column}") * 1000)::bigint AS "${column}"`;
}

const CANDIDATE_COLUMNS = [
  'booking.id, "userId", "vehicleId", status',
  ...['holdExpiresAt', 'occupiedFrom', 'returnAt', 'returnedAt'].map(selectEpochMs),
].join(', ');

// $1 and $2 bound the range with its own buffer. $3 is the current time, or null when the range
// starts too late for an overdue booking to affect it. Each branch has a partial index.
const CANDIDATE_CONDITION = `(
  (${LIVE_STATUS_SQL} AND ${PLANNED_PERIOD_SQL} && tstzrange($1, $2))
  OR (status = 'picked_up' AND "returnAt" < $3)
  OR (status = 'returned' AND "bufferEndsAt" > $1 AND "occupiedFrom" < $2)
)`;

// A vehicle that came back in a mid-ride swap, in the shape of a returned booking.
const SWAPPED_VEHICLES_SQL = `
  SELECT "bookingId" AS id, NULL::uuid AS "userId", "vehicleId", 'returned' AS status,
    "occupiedFrom", "occupiedFrom" AS "holdExpiresAt", "returnedAt", "returnedAt" AS "returnAt"
  FROM vehicle_swap WHERE "bufferEndsAt" > $1 AND "occupiedFrom" < $2`;

const VEHICLE_CONDITION = '($4::uuid IS NULL OR "vehicleId" = $4)';

// The next three statements take the result of `buildVehicleParameters`.
export const BOOKING_CANDIDATES_SQL = `
  SELECT ${CANDIDATE_COLUMNS} FROM booking WHERE ${CANDIDATE_CONDITION} AND ${VEHICLE_CONDITION}
  UNION ALL
  SELECT ${CANDIDATE_COLUMNS} FROM (${SWAPPED_VEHICLES_SQL}) booking WHERE ${VEHICLE_CONDITION}`;

export const BLOCKS_JSON_SQL = `
  SELECT coalesce(json_agg(block), '[]') FROM block
  WHERE "to" >= $5 AND "from" <= $6 AND ${VEHICLE_CONDITION}`;

const VEHICLE_CANDIDATES_SQL = `
  SELECT coalesce(json_agg(candidate), '[]') AS bookings, (${BLOCKS_JSON_SQL}) AS blocks
  FROM (${BOOKING_CANDIDATES_SQL}) candidate`;

// OFFSET 0 keeps the lines an index look-up per booking. As a plain join, the planner scans the
// gear lines of all history once a few hundred bookings match.
const GEAR_CANDIDATES_SQL = `
  SELECT coalesce(json_agg(candidate), '[]') AS candidates FROM (
    SELECT ${CANDIDATE_COLUMNS}, line.* FROM booking, LATERAL (
      SELECT "gearItemId", qty FROM booking_gear WHERE "bookingId" = booking.id OFFSET 0
    ) line
    WHERE ${CANDIDATE_CONDITION} AND "gearItemId" = ANY($4)
  ) candidate`;

function buildRangeParameters(range: Period, now: number): (Date | null)[] {
  const isAffectedByOverdue = range.start < now + SERVICE_BUFFER_MS;
  return [
    new Date(range.start),
    new Date(range.end + SERVICE_BUFFER_MS),
    isAffectedByOverdue ? new Date(now) : null,
  ];
}

/** A null `vehicleId` selects the whole fleet. */
export function buildVehicleParameters(
  range: Period,
  now: number,
  vehicleId: string | null,
): unknown[] {
  return [
    ...buildRangeParameters(range, now),
    vehicleId,
    toHubDate(range.start),
    toHubDate(range.end),
  ];
}

/** A null `vehicleId` selects the whole fleet. */
export async function findVehicleCandidates(
  manager: EntityManager,
  range: Period,
  now: number,
  vehicleId: string | null,
): Promise<VehicleCandidates> {
  const [candidates] = await manager.query<[VehicleCandidates]>(
    VEHICLE_CANDIDATES_SQL,
    buildVehicleParameters(range, now, vehicleId),
  );
  return candidates;
}

export async function findGearCandidates(
  manager: EntityManager,
  range: Period,
  now: number,
  gearItemIds: readonly string[],
): Promise<GearCandidate[]> {
  const [{ candidates }] = await manager.query<[{ candidates: GearCandidate[] }]>(
    GEAR_CANDIDATES_SQL,
    [...buildRangeParameters(range, now), gearItemIds],
  );
  return candidates;
}
