import { getDatesPeriod, SERVICE_BUFFER_MS, toHubDate, toInstant } from '@zoji/core';
import type { Booking, PackingLine } from '@zoji/core/contract';
import type { EntityManager } from 'typeorm';

import { LIVE_STATUS_SQL, PLANNED_PERIOD_SQL } from '../db/entities/booking';

/** Bounds the lists that grow until staff act on them. The oldest entries are kept. */
export const MAX_BACKLOG_ROWS = 50;

export interface ScheduleRow {
  list: 'pickups' | 'returns' | 'overdue' | 'noShows';
  id: string;
}

// $1 and $2 bound the day, and $3 and $4 the same day one service buffer later. $5 is the start of
// today and $6 the current time. Each branch reads a range of one partial index.
const SCHEDULE_SQL = `
  SELECT 'pickups' AS list, id, "pickupAt" AS at, sequence FROM booking
    WHERE "confirmedAt" IS NOT NULL AND status <> 'cancelled' AND "pickupAt" >= $1 AND "pickupAt" < $2
  UNION ALL
  SELECT 'returns', id, "returnAt", sequence FROM booking
    WHERE ${LIVE_STATUS_SQL} AND ${PLANNED_PERIOD_SQL} && tstzrange($1, $2)
      AND "returnAt" >= $1 AND "returnAt" < $2
      AND (status = 'picked_up' OR (status = 'confirmed' AND "pickupAt" >= $5))
  UNION ALL
  SELECT 'returns', id, "returnedAt", sequence FROM booking
    WHERE status = 'returned' AND "bufferEndsAt" >= $3 AND "bufferEndsAt" < $4
  UNION ALL
  SELECT 'overdue', id, "returnAt", sequence FROM booking
    WHERE status = 'picked_up' AND "returnAt" < $6
  UNION ALL
  (SELECT 'noShows', id, "pickupAt", sequence FROM booking
    WHERE status = 'confirmed' AND "pickupAt" < $5 ORDER BY "pickupAt" LIMIT ${MAX_BACKLOG_ROWS})
  ORDER BY at, sequence`;

/** Lists the handovers of `date`, and the rides that are overdue or no-shows at `now`, by time. */
export function findScheduleRows(
  manager: EntityManager,
  date: string,
  now: number,
): Promise<ScheduleRow[]> {
  const { start, end } = getDatesPeriod(date);
  const startOfToday = toInstant(toHubDate(now));
  const instants = [
    start,
    end,
    start + SERVICE_BUFFER_MS,
    end + SERVICE_BUFFER_MS,
    startOfToday,
    now,
  ];
  return manager.query(
    SCHEDULE_SQL,
    instants.map((instant) => new Date(instant)),
  );
}

/** Totals the gear of the pickups that have not happened yet. */
export function buildPackingList(pickups: readonly Booking[]): PackingLine[] {
  const gearLines = pickups
    .filter(({ status }) => status === 'confirmed')
    .flatMap(({ gear }) => gear);
  const totals = new Map<string, PackingLine>();
  for (const { gearItemId, name, icon, qty } of gearLines) {
    totals.set(gearItemId, {
      gearItemId,
      name,
      icon,
      qty: qty + (totals.get(gearItemId)?.qty ?? 0),
    });
  }
  return [...totals.values()].sort((first, second) => first.name.localeCompare(second.name));
}
