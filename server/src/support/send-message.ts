import { randomUUID } from 'node:crypto';

import { HOUR_MS, isWithinHours, parseOpeningHours } from '@zoji/core';
import type { NewMessage, SupportMessage, User } from '@zoji/core/contract';

import { getLockedUser } from '../bookings/booking-guards';
import { type LockScope, withLocks } from '../bookings/locking';
import type { ServerContext } from '../context';
import { BookingEntity } from '../db/entities/booking';
import { SupportMessageEntity } from '../db/entities/support-message';
import { SupportThreadEntity } from '../db/entities/support-thread';
import {
  ApiError,
  createFieldError,
  createNotFoundError,
  createRateLimitError,
} from '../http/api-error';
import { loadSettings } from '../settings/read-settings';
import { loadMessage } from './load-messages';

type MessageFields = Omit<SupportMessageEntity, 'sequence' | 'createdAt' | 'isRead'>;

/** Without `staff`, the sender is the thread's renter. */
function buildMessage(userId: string, request: NewMessage, staff?: User): MessageFields {
  return {
    userId,
    id: request.id ?? randomUUID(),
    sender: staff ? 'staff' : 'renter',
    staffId: staff?.id ?? null,
    staffName: staff?.name ?? null,
    text: request.text,
    bookingId: request.bookingId ?? null,
  };
}

/** Throws if the id belongs to a different message, which a success reply would silently drop. */
async function isRepeatedMessage(
  { manager }: LockScope,
  { userId, id, sender, text }: MessageFields,
): Promise<boolean> {
  const stored = await manager.findOneBy(SupportMessageEntity, { userId, id });
  if (stored && (stored.sender !== sender || stored.text !== text)) {
    throw createFieldError('id', 'duplicate', `id ${id} belongs to a different message.`);
  }
  return stored !== null;
}

async function assertSupportOpen({ manager, now }: LockScope): Promise<void> {
  const hours = parseOpeningHours((await loadSettings(manager)).supportHours);
  if (!isWithinHours(now, hours)) {
    throw new ApiError('support_closed', `Support opens at ${hours.opensAt}.`);
  }
}

async function assertWithinMessageLimit(
  { manager, now }: LockScope,
  userId: string,
  maxMessagesPerHour: number | null,
): Promise<void> {
  if (maxMessagesPerHour === null) return;
  const [oldestCounted] = await manager.find(SupportMessageEntity, {
    where: { userId, sender: 'renter' },
    order: { sequence: 'DESC' },
    skip: maxMessagesPerHour - 1,
    take: 1,
  });
  const retryAfterMs = oldestCounted ? oldestCounted.createdAt.getTime() + HOUR_MS - now : 0;
  if (retryAfterMs > 0) throw createRateLimitError('messagesPerHour', retryAfterMs);
}

async function insertMessage({ manager, now }: LockScope, message: MessageFields): Promise<void> {
  const { userId, bookingId, sender } = message;
  if (bookingId && !(await manager.existsBy(BookingEntity, { id: bookingId, userId }))) {
    throw createNotFoundError('Booking', bookingId);
  }
  const { sequence } = await manager.save(
    manager.create(SupportMessageEntity, { ...message, createdAt: new Date(now) }),
  );
  const renterColumns = sender === 'renter' ? { isUnread: true, bookingId } : {};
  const thread = { userId, lastSequence: sequence, ...renterColumns };
  await manager.upsert(SupportThreadEntity, thread, ['userId']);
}

/** Idempotent by `request.id`: a retry succeeds even after closing time or over the rate limit. */
export function sendRenterMessage(
  context: ServerContext,
  user: User,
  request: NewMessage,
): Promise<SupportMessage> {
  return withLocks(context, { userId: user.id }, async (scope) => {
    const message = buildMessage(getLockedUser(scope).id, request);
    if (!(await isRepeatedMessage(scope, message))) {
      await assertSupportOpen(scope);
      await assertWithinMessageLimit(scope, user.id, context.maxMessagesPerHour);
      await insertMessage(scope, message);
    }
    return loadMessage(scope.manager, user.id, message.id);
  });
}

/** Idempotent by `request.id`. Neither the support hours nor the rate limit apply to staff. */
export function sendStaffMessage(
  context: ServerContext,
  staff: User,
  userId: string,
  request: NewMessage,
): Promise<SupportMessage> {
  return withLocks(context, { userId }, async (scope) => {
    if (!scope.renter?.phone) throw createNotFoundError('Thread', userId);
    const message = buildMessage(userId, request, staff);
    if (!(await isRepeatedMessage(scope, message))) await insertMessage(scope, message);
    return loadMessage(scope.manager, userId, message.id);
  });
}
