import { isBookingCode } from '@zoji/core';
import { type Booking, MAX_SEARCH_RESULTS } from '@zoji/core/contract';
import {
  type EntityManager,
  type FindOptionsOrder,
  In,
  IsNull,
  LessThanOrEqual,
  MoreThan,
  Not,
} from 'typeorm';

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

const RECENT_BOOKING_COUNT = 1000;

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
  order: FindOptionsOrder<BookingEntity>,
): Promise<string[]> {
  const rows = await manager.find(BookingEntity, {
    select: { id: true },
    where: alternatives.map((condition) => ({ ...scope, ...condition })),
    order,
    take: MAX_SEARCH_RESULTS,
  });
  return rows.map(({ id }) => id);
}

/**
 * A common term fills the page from the recent bookings. A rarer one has few matches in the rest,
 * which the trigram index finds. In one query, the planner would scan history by date for both.
 */
async function findPastIds(
  manager: EntityManager,
  alternatives: readonly BookingCondition[],
): Promise<string[]> {
  if (alternatives.length === 0) return [];
  const [boundary] = await manager.find(BookingEntity, {
    select: { pickupAt: true },
    where: PAST,
    order: { pickupAt: 'DESC' },
    skip: RECENT_BOOKING_COUNT,
    take: 1,
  });
  const recent = boundary ? { ...PAST, pickupAt: MoreThan(boundary.pickupAt) } : PAST;
  const recentIds = await findMatchingIds(manager, recent, alternatives, { pickupAt: 'DESC' });
  if (!boundary || recentIds.length === MAX_SEARCH_RESULTS) return recentIds;

  // No index provides this order, so the matches are fetched first and then sorted.
  const older = { ...PAST, pickupAt: LessThanOrEqual(boundary.pickupAt) };
  return [
    ...recentIds,
    ...(await findMatchingIds(manager, older, alternatives, { returnAt: 'DESC' })),
  ];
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
    findMatchingIds(manager, LIVE, conditions, { pickupAt: 'ASC' }),
    findMatchingIds(manager, liveHolds, conditions, { pickupAt: 'ASC' }),
    findPastIds(manager, TRIGRAM.test(text) ? conditions : identifierConditions),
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
