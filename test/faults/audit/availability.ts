// The audit reads the tables and the driver's records. It imports no rule from core or the server.
import type { RunState } from '../run-state';
import { readClock } from '../shared-clock';

const OVERBOOKINGS_SQL = `
  WITH live AS (
    SELECT * FROM booking
    WHERE status IN ('confirmed', 'picked_up') OR (status = 'held' AND "holdExpiresAt" > $1)
  ), gear_use AS (
    SELECT live.id, "gearItemId", qty, greatest("occupiedFrom", $1) AS "startsAt", "returnAt"
    FROM live JOIN booking_gear ON "bookingId" = live.id
    WHERE "returnAt" > $1
  )
  SELECT format('Bookings %s and %s overlap.', one.id, other.id) AS violation
  FROM live one JOIN live other ON one."vehicleId" = other."vehicleId" AND one.id < other.id
  WHERE (one.status = 'picked_up' AND other.status = 'picked_up')
    OR (one."occupiedFrom" < other."returnAt" + interval '24 hours'
      AND other."occupiedFrom" < one."returnAt" + interval '24 hours')

  UNION ALL
  SELECT format('Booking %s overlaps block %s.', live.id, block.id)
  FROM live JOIN block USING ("vehicleId")
  WHERE "occupiedFrom" AT TIME ZONE 'Asia/Kolkata' < block."to" + 1
    AND "returnAt" AT TIME ZONE 'Asia/Kolkata' > block."from"

  UNION ALL
  SELECT format('%s is oversold during booking %s: %s of %s.', name, one.id, sum(other.qty), stock)
  FROM gear_use one
    JOIN gear_use other USING ("gearItemId")
    JOIN gear_item ON gear_item.id = "gearItemId"
  WHERE other."startsAt" <= one."startsAt" AND one."startsAt" < other."returnAt"
  GROUP BY one.id, name, stock
  HAVING sum(other.qty) > stock`;

/** Called throughout the run, because a later cancellation or return would hide an overbooking. */
export async function recordOverbookings({ pool, clockFile, overbookings }: RunState) {
  const client = await pool.connect();
  try {
    // The clock is read after the snapshot is taken, so no writer in it saw a later time.
    await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ; SELECT 1');
    const { rows } = await client.query(OVERBOOKINGS_SQL, [new Date(readClock(clockFile))]);
    await client.query('COMMIT');
    for (const { violation } of rows) overbookings.add(violation);
  } finally {
    client.release();
  }
}
