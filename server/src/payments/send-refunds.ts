import type { ServerContext } from '../context';
import { PaymentEntity } from '../db/entities/payment';
import { callAdapter } from '../http/call-adapter';
import { MAX_REFUND_RETRY_DELAY_MS } from './record-refund';
import { getNextAttemptTime, processDuePayments } from './retry-schedule';

/** The refund's id is its idempotency key, so concurrent or repeated sends pay out once. */
async function sendRefund(context: ServerContext, refund: PaymentEntity): Promise<void> {
  const { dataSource, paymentProvider, logger, clock } = context;
  const { id, amount, providerOrderId: orderId } = refund;
  if (orderId === null) return;

  const whilePending = { id, status: 'pending' } as const;
  try {
    await callAdapter('paymentProvider.refund', () =>
      paymentProvider.refund({ orderId, amount, idempotencyKey: id }),
    );
  } catch (error) {
    logger.warn({ error, paymentId: id }, 'Refund failed and will be retried');
    const attemptCount = refund.attemptCount + 1;
    const nextAttemptAt = getNextAttemptTime(attemptCount, MAX_REFUND_RETRY_DELAY_MS);
    await dataSource.manager.update(PaymentEntity, whilePending, { attemptCount, nextAttemptAt });
    return;
  }
  await dataSource.manager.update(PaymentEntity, whilePending, {
    status: 'refunded',
    at: new Date(clock()),
    nextAttemptAt: null,
  });
}

/** Sends a booking's pending online refunds. Must not be called while a lock is held. */
export async function sendPendingRefunds(context: ServerContext, bookingId: string): Promise<void> {
  const refunds = await context.dataSource.manager.findBy(PaymentEntity, {
    bookingId,
    kind: 'refund',
    status: 'pending',
  });
  await Promise.all(refunds.map((refund) => sendRefund(context, refund)));
}

export function sendDueRefunds(context: ServerContext, systemTime = Date.now()): Promise<void> {
  return processDuePayments(context, 'refund', systemTime, (refund) => sendRefund(context, refund));
}
