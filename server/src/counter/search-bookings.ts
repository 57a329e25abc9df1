import { isBookingCode } from '@zoji/core';
import { type Booking, MAX_SEARCH_RESULTS } from '@zoji/core/contract';
import { type EntityManager, In, IsNull, MoreThan, Not } from 'typeorm';

import { loadBookings } from '../bookings/load-bookings';
import type { ServerContext } from '../context';
import { BookingEntity } from '../db/entities/booking';
import {
  type BookingCondition,
  buildIdentifierConditions,
  buildNameCondition,
  parseIdentifier,
} from './search-conditions';

/** The name index needs three consecutive characters; without them it would scan all history. */
const TRIGRAM = /[\p{L}\p{M}\p{N}]{3}/u;

// `confirmedAt` is the predicate of the search indexes, which leave out unpaid holds.
const LIVE: BookingCondition = {
  confirmedAt: Not(IsNull()),
  status: In(['confirmed', 'picked_up']),
};
const PAST: BookingCondition = {
  confirmedAt: Not(IsNull()),
  status: In(['returned', 'cancelled']),
};

async function findMatchingIds(
  manager: EntityManager,
  scope: BookingCondition,
  alternatives: readonly BookingCondition[],
  pickupOrder: 'ASC' | 'DESC',
): Promise<string[]> {
  if (alternatives.length === 0) return [];
  const rows = await manager.find(BookingEntity, {
    select: { id: true },
    where: alternatives.map((condition) => ({ ...scope, ...condition })),
    order: { pickupAt: pickupOrder },
    take: MAX_SEARCH_RESULTS,
  });
  return rows.map(({ id }) => id);
}

async function findBookingIds(
  manager: EntityManager,
  text: string,
  now: number,
): Promise<string[]> {
  if (text === '') return [];
  const code = parseIdentifier(text);
  if (isBookingCode(code)) {
    const match = await manager.findOne(BookingEntity, { select: { id: true }, where: { code } });
    if (match) return [match.id];
  }

  const identifierConditions = await buildIdentifierConditions(manager, text);
  const conditions = [buildNameCondition(text), ...identifierConditions];
  const liveHolds: BookingCondition = { status: 'held', holdExpiresAt: MoreThan(new Date(now)) };
  const groups = await Promise.all([
    findMatchingIds(manager, LIVE, conditions, 'ASC'),
    findMatchingIds(manager, liveHolds, conditions, 'ASC'),
    findMatchingIds(manager, PAST, TRIGRAM.test(text) ? conditions : identifierConditions, 'DESC'),
  ]);
  return groups.flat().slice(0, MAX_SEARCH_RESULTS);
}

/** Lists live bookings by pickup, then past ones newest first. An exact code finds any status. */
export async function searchBookings(
  { dataSource: { manager }, clock }: ServerContext,
  text: string,
): Promise<{ items: Booking[] }> {
  const now = clock();
  const bookingIds = await findBookingIds(manager, text, now);
  return { items: await loadBookings(manager, bookingIds, { now, role: 'staff' }) };
}
