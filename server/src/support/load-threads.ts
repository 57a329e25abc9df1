import type { RouteReply, SupportThread } from '@zoji/core/contract';

import { loadBookings } from '../bookings/load-bookings';
import type { ServerContext } from '../context';
import { SupportThreadEntity } from '../db/entities/support-thread';
import { createNotFoundError } from '../http/api-error';
import { MESSAGE_ROWS_SQL, type MessageRow, toMessage } from './load-messages';

const PAGE_SIZE = 15;

interface ThreadRow {
  id: string;
  name: string | null;
  phone: string;
  bookingId: string | null;
  lastMessage: MessageRow | null;
  unreadCount: number;
}

const THREAD_ROWS_SQL = `
  SELECT id, name, phone,
    coalesce(
      (SELECT "bookingId" FROM support_thread WHERE "userId" = app_user.id),
      (SELECT id FROM booking WHERE "userId" = app_user.id AND status IN ('confirmed', 'picked_up')
         ORDER BY "pickupAt" LIMIT 1),
      (SELECT id FROM booking WHERE "userId" = app_user.id ORDER BY sequence DESC LIMIT 1)
    ) AS "bookingId",
    (SELECT to_json(message) FROM (
       ${MESSAGE_ROWS_SQL} WHERE "userId" = app_user.id ORDER BY sequence DESC LIMIT 1
     ) AS message) AS "lastMessage",
    (SELECT count(*)::integer FROM support_message
       WHERE "userId" = app_user.id AND sender = 'renter' AND NOT "isRead") AS "unreadCount"
  FROM app_user
  WHERE id = ANY($1) AND phone IS NOT NULL
  ORDER BY array_position($1, id)`;

/** Keeps the order of `userIds`, and omits deleted accounts. */
async function loadThreads(
  { dataSource: { manager }, clock }: ServerContext,
  userIds: readonly string[],
): Promise<SupportThread[]> {
  const rows = await manager.query<ThreadRow[]>(THREAD_ROWS_SQL, [userIds]);
  const bookingIds = rows.flatMap((row) => row.bookingId ?? []);
  const bookings = await loadBookings(manager, bookingIds, { now: clock(), role: 'staff' });

  return rows.map(({ id, name, phone, bookingId, lastMessage, unreadCount }) => {
    const booking = bookings.find((candidate) => candidate.id === bookingId) ?? null;
    return {
      id,
      renter: { name: name ?? booking?.renter?.name ?? null, phone, hasSignedIn: name !== null },
      booking,
      lastMessage: lastMessage && toMessage(lastMessage),
      unreadCount,
    };
  });
}

export async function readThread(context: ServerContext, userId: string): Promise<SupportThread> {
  const [thread] = await loadThreads(context, [userId]);
  if (!thread) throw createNotFoundError('Thread', userId);
  return thread;
}

export async function listThreads(
  context: ServerContext,
  cursor?: string,
): Promise<RouteReply<'GET /staff/threads'>> {
  const query = context.dataSource
    .createQueryBuilder(SupportThreadEntity, 'thread')
    .orderBy({ 'thread.isUnread': 'DESC', 'thread.lastSequence': 'DESC' })
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    const [isUnread, sequence] = cursor.split('-');
    query.where('("isUnread", "lastSequence") < (:isUnread, :sequence)', { isUnread, sequence });
  }

  const rows = await query.getMany();
  const page = rows.slice(0, PAGE_SIZE);
  const userIds = page.map((row) => row.userId);
  const cursorRow = rows.length > PAGE_SIZE ? page.at(-1) : undefined;
  return {
    items: await loadThreads(context, userIds),
    nextCursor: cursorRow ? `${Number(cursorRow.isUnread)}-${cursorRow.lastSequence}` : null,
  };
}
