// Retries follow system time, like the job queue that runs them, and not the server's clock.
import { type PaymentKind, SECOND_MS } from '@zoji/core';
import pMap from 'p-map';
import { LessThanOrEqual } from 'typeorm';

import type { ServerContext } from '../context';
import { PaymentEntity } from '../db/entities/payment';

const FIRST_DELAY_MS = 5 * SECOND_MS;
const BACKOFF_FACTOR = 1.4;
const BATCH_SIZE = 200;
const PROVIDER_CONCURRENCY = 4;

export function getNextAttemptTime(attemptCount: number, maxDelayMs: number): Date {
  return new Date(
    Date.now() + Math.min(FIRST_DELAY_MS * BACKOFF_FACTOR ** attemptCount, maxDelayMs),
  );
}

/** Calls `attempt` for a batch of the payments of `kind` that are due at `systemTime`. */
export async function processDuePayments(
  { dataSource }: ServerContext,
  kind: PaymentKind,
  systemTime: number,
  attempt: (payment: PaymentEntity) => Promise<unknown>,
): Promise<void> {
  const duePayments = await dataSource.manager.find(PaymentEntity, {
    where: { kind, nextAttemptAt: LessThanOrEqual(new Date(systemTime)) },
    order: { nextAttemptAt: 'ASC' },
    take: BATCH_SIZE,
  });
  await pMap(duePayments, attempt, { concurrency: PROVIDER_CONCURRENCY });
}
