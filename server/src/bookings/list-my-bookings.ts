import type { BookingTab } from '@zoji/core';
import type { Parsed, RouteReply, User } from '@zoji/core/contract';

import type { ServerContext } from '../context';
import { BookingEntity } from '../db/entities/booking';
import { loadBookings } from './load-bookings';

const PAGE_SIZE = 10;

const TAB_CONDITIONS: Record<BookingTab, string> = {
  upcoming: `(status = 'confirmed' OR (status = 'held' AND "holdExpiresAt" > :now))`,
  active: `status = 'picked_up'`,
  // A replaced hold was only a draft of the next one, so it is listed only if money was paid on it.
  past: `(
    status IN ('returned', 'cancelled')
    OR (status = 'held' AND "holdExpiresAt" <= :now)
    OR "endReason" = 'timeout'
    OR ("endReason" = 'replaced' AND EXISTS (
      SELECT FROM payment WHERE payment."bookingId" = booking.id AND payment.status = 'paid'
    ))
  )`,
};

export async function listMyBookings(
  { dataSource: { manager }, clock }: ServerContext,
  user: User,
  { tab, cursor }: Parsed<'GET /bookings/mine', 'query'>,
): Promise<RouteReply<'GET /bookings/mine'>> {
  const now = clock();
  const query = manager
    .createQueryBuilder(BookingEntity, 'booking')
    .select(['id', 'sequence'])
    .where('"userId" = :userId', { userId: user.id, now: new Date(now), cursor })
    .limit(PAGE_SIZE + 1);
  if (tab) query.andWhere(TAB_CONDITIONS[tab]);

  if (tab === 'upcoming' || tab === 'active') {
    query.orderBy('"pickupAt"').addOrderBy('sequence');
    if (cursor) {
      query.andWhere(`("pickupAt", sequence) > (
        SELECT "pickupAt", sequence FROM booking WHERE "userId" = :userId AND sequence = :cursor
      )`);
    }
  } else {
    query.orderBy('sequence', 'DESC');
    if (cursor) query.andWhere('sequence < :cursor');
  }

  const rows = await query.getRawMany<{ id: string; sequence: number }>();
  const page = rows.slice(0, PAGE_SIZE);
  return {
    items: await loadBookings(
      manager,
      page.map((row) => row.id),
      { now, role: user.role },
    ),
    nextCursor: rows.length > PAGE_SIZE ? String(page.at(-1)?.sequence) : null,
  };
}
