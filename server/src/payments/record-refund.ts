import { HOUR_MS, type RefundReason } from '@zoji/core';
import type { EntityManager } from 'typeorm';

import { PaymentEntity } from '../db/entities/payment';
import { getNextAttemptTime } from './retry-schedule';

export const MAX_REFUND_RETRY_DELAY_MS = HOUR_MS;

interface RefundRequest {
  amount: number;
  reason: RefundReason;
  now: number;
}

/**
 * Writes a pending refund of `source` in the caller's transaction. Call `sendPendingRefunds` after
 * the commit. A refund of a counter payment stays pending until staff record the payout.
 */
export async function recordRefund(
  manager: EntityManager,
  source: PaymentEntity,
  { amount, reason, now }: RefundRequest,
): Promise<void> {
  await manager.insert(PaymentEntity, {
    bookingId: source.bookingId,
    sourcePaymentId: source.id,
    providerOrderId: source.providerOrderId,
    method: source.method,
    kind: 'refund',
    status: 'pending',
    amount,
    refundReason: reason,
    at: new Date(now),
    nextAttemptAt:
      source.method === 'online' ? getNextAttemptTime(0, MAX_REFUND_RETRY_DELAY_MS) : null,
  });
}

/** Refunds part or all of the advance that confirmed a booking. An amount of 0 writes nothing. */
export async function recordAdvanceRefund(
  manager: EntityManager,
  bookingId: string,
  request: RefundRequest,
): Promise<void> {
  if (request.amount === 0) return;
  const advance = await manager.findOneByOrFail(PaymentEntity, { bookingId, isApplied: true });
  await recordRefund(manager, advance, request);
}
