import { DAY_MS, type Trip } from '@zoji/core';

import type { LockScope } from './locking';

export interface AccountHolds {
  liveHold: (Trip & { id: string; total: number; deposit: number }) | null;
  /** The number of holds that the account created in the last 24 hours. */
  recentHoldCount: number;
  oldestRecentHoldAt: Date | null;
}

/** The caller holds the account's lock, which has already expired a stale hold. */
export async function loadAccountHolds(
  { manager, now }: LockScope,
  userId: string,
): Promise<AccountHolds> {
  const [accountHolds] = await manager.query<[AccountHolds]>(
    `SELECT count(*)::integer AS "recentHoldCount", min("createdAt") AS "oldestRecentHoldAt",
       (SELECT to_json(hold) FROM (
         SELECT id, "vehicleId", "pickupAt", "returnAt", total, deposit,
           ARRAY(SELECT booking_gear FROM booking_gear WHERE "bookingId" = booking.id) AS gear
         FROM booking WHERE "userId" = $1 AND status = 'held'
       ) hold) AS "liveHold"
     FROM booking
     WHERE "userId" = $1 AND "createdById" IS NULL AND "createdAt" > $2 AND "createdAt" <= $3`,
    [userId, new Date(now - DAY_MS), new Date(now)],
  );
  return accountHolds;
}
