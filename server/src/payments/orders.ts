import { HOUR_MS } from '@zoji/core';
import { type EntityManager, Not } from 'typeorm';

import { PaymentEntity } from '../db/entities/payment';
import { getNextAttemptTime } from './retry-schedule';

const MAX_CHECK_DELAY_MS = 12 * HOUR_MS;
/** About two weeks of checks. After that a notification or a read still records the money. */
const MAX_CHECK_COUNT = 55;

export async function recordOrder(
  manager: EntityManager,
  order: { bookingId: string; providerOrderId: string; amount: number },
  now: number,
): Promise<void> {
  await manager.insert(PaymentEntity, {
    ...order,
    kind: 'advance',
    status: 'pending',
    method: 'online',
    at: new Date(now),
    nextAttemptAt: getNextAttemptTime(0, MAX_CHECK_DELAY_MS),
  });
}

export function findOrder(
  manager: EntityManager,
  providerOrderId: string,
): Promise<PaymentEntity | null> {
  return manager.findOneBy(PaymentEntity, { kind: 'advance', providerOrderId });
}

export function findOpenOrder(
  manager: EntityManager,
  bookingId: string,
): Promise<PaymentEntity | null> {
  return manager.findOneBy(PaymentEntity, { kind: 'advance', status: 'pending', bookingId });
}

/** A failed order keeps its background checks, because it can still become paid. */
export async function markOrderFailed(
  manager: EntityManager,
  paymentId: string,
  now: number,
): Promise<void> {
  await manager.update(
    PaymentEntity,
    { id: paymentId, status: 'pending' },
    { status: 'failed', at: new Date(now) },
  );
}

/** Records the amount received. Returns false if the order was already recorded as paid. */
export async function markOrderPaid(
  manager: EntityManager,
  paymentId: string,
  amount: number,
  now: number,
): Promise<boolean> {
  const { affected } = await manager.update(
    PaymentEntity,
    { id: paymentId, status: Not('paid') },
    { status: 'paid', amount, at: new Date(now), nextAttemptAt: null },
  );
  return affected === 1;
}

export async function scheduleNextCheck(
  manager: EntityManager,
  order: PaymentEntity,
): Promise<void> {
  const attemptCount = order.attemptCount + 1;
  const nextAttemptAt =
    attemptCount < MAX_CHECK_COUNT ? getNextAttemptTime(attemptCount, MAX_CHECK_DELAY_MS) : null;
  await manager.update(
    PaymentEntity,
    { id: order.id, status: Not('paid') },
    { attemptCount, nextAttemptAt },
  );
}
