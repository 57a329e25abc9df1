import type { EntityManager } from 'typeorm';

import type { ServerContext } from '../context';

const EXPIRE_SQL = `UPDATE booking SET status = 'expired', "endReason" = 'timeout', "endedAt" = "holdExpiresAt"`;
const STALE_HOLDS_SQL = `SELECT id FROM booking WHERE status = 'held' AND "holdExpiresAt" <= $1`;

/** Expires the stale holds on locked resources, which the constraints would otherwise count. */
export async function expireHoldsOnResources(
  manager: EntityManager,
  resources: {
    userId: string | null;
    vehicleIds: readonly string[];
    gearItemIds: readonly string[];
  },
  now: number,
): Promise<void> {
  await manager.query(
    `${EXPIRE_SQL} WHERE id = ANY(ARRAY(
       ${STALE_HOLDS_SQL} AND (
         "userId" = $2
         OR "vehicleId" = ANY($3)
         OR EXISTS (SELECT FROM booking_gear WHERE "bookingId" = booking.id AND "gearItemId" = ANY($4))
       )
       ORDER BY id FOR NO KEY UPDATE
     ))`,
    [new Date(now), resources.userId, resources.vehicleIds, resources.gearItemIds],
  );
}

/** Brings stored statuses up to date. No rule depends on this job having run. */
export async function expireStaleHolds({ dataSource, clock }: ServerContext): Promise<void> {
  await dataSource.query(
    `${EXPIRE_SQL} WHERE id IN (${STALE_HOLDS_SQL} FOR NO KEY UPDATE SKIP LOCKED)`,
    [new Date(clock())],
  );
}
