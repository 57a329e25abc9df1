// These queries fetch every row that could affect a range. The rules in core decide which do.
import { type Occupancy, type Period, SERVICE_BUFFER_MS, toHubDate } from '@zoji/core';
import type { EntityManager } from 'typeorm';

import type { BlockEntity } from '../db/entities/block';
import { LIVE_STATUS_SQL, PLANNED_PERIOD_SQL } from '../db/entities/booking';

export interface BookingCandidate extends Occupancy {
  id: string;
  userId: string;
  vehicleId: string;
}

export interface GearCandidate extends BookingCandidate {
  gearItemId: string;
  qty: number;
}

function selectEpochMs(column: string): string {
  return `round(date_part('epoch', "${column}") * 1000) AS "${column}"`;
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
  SELECT booking.id, "userId", swap."vehicleId", 'returned' AS status, "holdExpiresAt",
    swap."occupiedFrom", "returnAt", swap."returnedAt"
  FROM vehicle_swap swap JOIN booking ON booking.id = swap."bookingId"
  WHERE swap."bufferEndsAt" > $1 AND swap."occupiedFrom" < $2`;

const VEHICLE_CONDITION = '($4::uuid IS NULL OR "vehicleId" = $4)';

function buildRangeParameters(range: Period, now: number): (Date | null)[] {
  const isAffectedByOverdue = range.start < now + SERVICE_BUFFER_MS;
  return [
    new Date(range.start),
    new Date(range.end + SERVICE_BUFFER_MS),
    isAffectedByOverdue ? new Date(now) : null,
  ];
}

/** A null `vehicleId` selects the whole fleet. */
export function findBookingCandidates(
  manager: EntityManager,
  range: Period,
  now: number,
  vehicleId: string | null,
): Promise<BookingCandidate[]> {
  return manager.query(
    `SELECT ${CANDIDATE_COLUMNS} FROM booking WHERE ${CANDIDATE_CONDITION} AND ${VEHICLE_CONDITION}
     UNION ALL
     SELECT ${CANDIDATE_COLUMNS} FROM (${SWAPPED_VEHICLES_SQL}) booking WHERE ${VEHICLE_CONDITION}`,
    [...buildRangeParameters(range, now), vehicleId],
  );
}

export function findGearCandidates(
  manager: EntityManager,
  range: Period,
  now: number,
  gearItemIds: readonly string[],
): Promise<GearCandidate[]> {
  return manager.query(
    `SELECT ${CANDIDATE_COLUMNS}, "gearItemId", qty
     FROM booking JOIN booking_gear ON booking_gear."bookingId" = booking.id
     WHERE ${CANDIDATE_CONDITION} AND "gearItemId" = ANY($4)`,
    [...buildRangeParameters(range, now), gearItemIds],
  );
}

/** A null `vehicleId` selects the whole fleet. */
export function findBlockCandidates(
  manager: EntityManager,
  range: Period,
  vehicleId: string | null,
): Promise<BlockEntity[]> {
  return manager.query(
    `SELECT * FROM block
     WHERE "to" >= $1 AND "from" <= $2 AND ($3::uuid IS NULL OR "vehicleId" = $3)`,
    [toHubDate(range.start), toHubDate(range.end), vehicleId],
  );
}
