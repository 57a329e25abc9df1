import type { AttachedBooking, RouteReply, SupportMessage } from '@zoji/core/contract';
import type { EntityManager } from 'typeorm';

import type { ServerContext } from '../context';

const PAGE_SIZE = 20;

/** A row of `MESSAGE_ROWS_SQL`. Its instants are strings when it is nested as JSON. */
export interface MessageRow extends Omit<SupportMessage, 'createdAt'> {
  sequence: number;
  createdAt: Date | string;
}

export const MESSAGE_ROWS_SQL = `
  SELECT id, sequence, sender, "staffName", text, "bookingId", "createdAt", "isRead",
    (SELECT json_build_object(
         'id', id, 'vehicleModel', "vehicleModel", 'pickupAt', "pickupAt", 'returnAt', "returnAt"
       ) FROM booking WHERE booking.id = support_message."bookingId") AS booking
  FROM support_message`;

function toAttachedBooking(booking: AttachedBooking): AttachedBooking {
  return {
    ...booking,
    pickupAt: new Date(booking.pickupAt).toISOString(),
    returnAt: new Date(booking.returnAt).toISOString(),
  };
}

export function toMessage({ sequence, booking, createdAt, ...row }: MessageRow): SupportMessage {
  return {
    ...row,
    booking: booking && toAttachedBooking(booking),
    createdAt: new Date(createdAt).toISOString(),
  };
}

export async function loadMessage(
  manager: EntityManager,
  userId: string,
  messageId: string,
): Promise<SupportMessage> {
  const [row] = await manager.query<[MessageRow]>(
    `${MESSAGE_ROWS_SQL} WHERE "userId" = $1 AND id = $2`,
    [userId, messageId],
  );
  return toMessage(row);
}

export async function listMessages(
  { dataSource }: ServerContext,
  userId: string,
  cursor?: string,
): Promise<RouteReply<'GET /support/messages'>> {
  const rows = await dataSource.query<MessageRow[]>(
    `${MESSAGE_ROWS_SQL}
     WHERE "userId" = $1 AND ($2::integer IS NULL OR sequence < $2)
     ORDER BY sequence DESC LIMIT ${PAGE_SIZE + 1}`,
    [userId, cursor ?? null],
  );
  const page = rows.slice(0, PAGE_SIZE);
  return {
    items: page.map(toMessage),
    nextCursor: rows.length > PAGE_SIZE ? String(page.at(-1)?.sequence) : null,
  };
}
