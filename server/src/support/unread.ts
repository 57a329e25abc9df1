import type { Role } from '@zoji/core';
import { LessThanOrEqual } from 'typeorm';

import { withLocks } from '../bookings/locking';
import type { ServerContext } from '../context';
import { SupportMessageEntity } from '../db/entities/support-message';
import { SupportThreadEntity } from '../db/entities/support-thread';
import { createNotFoundError } from '../http/api-error';

interface ReadMarker {
  userId: string;
  /** Whose messages were read. */
  sender: Role;
  /** The newest message that the reader was shown. */
  messageId: string;
}

export function markMessagesRead(
  context: ServerContext,
  { userId, sender, messageId }: ReadMarker,
): Promise<void> {
  return withLocks(context, { userId }, async ({ manager }) => {
    const marker = await manager.findOneBy(SupportMessageEntity, { userId, id: messageId });
    if (!marker) throw createNotFoundError('Message', messageId);

    const unread = { userId, sender, isRead: false };
    const shown = { ...unread, sequence: LessThanOrEqual(marker.sequence) };
    await manager.update(SupportMessageEntity, shown, { isRead: true });
    if (sender === 'renter') {
      const isUnread = await manager.existsBy(SupportMessageEntity, unread);
      await manager.update(SupportThreadEntity, { userId }, { isUnread });
    }
  });
}

export async function countUnreadReplies(
  { dataSource: { manager } }: ServerContext,
  userId: string,
): Promise<{ count: number }> {
  const where = { userId, sender: 'staff', isRead: false } as const;
  return { count: await manager.countBy(SupportMessageEntity, where) };
}

export async function countUnreadThreads({
  dataSource: { manager },
}: ServerContext): Promise<{ count: number }> {
  return { count: await manager.countBy(SupportThreadEntity, { isUnread: true }) };
}
