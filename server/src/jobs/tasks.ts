import { MINUTE_MS, SECOND_MS } from '@zoji/core';
import type { AddJobFunction, TaskList } from 'graphile-worker';

import { deleteExpiredSessions } from '../auth/sessions';
import { deleteExpiredCodes } from '../auth/sign-in-codes';
import { expireStaleHolds } from '../bookings/expire-holds';
import { reconcileDueOrders } from '../bookings/reconcile-orders';
import type { ServerContext } from '../context';
import { sendDueRefunds } from '../payments/send-refunds';
import { deleteUnusedPhotos } from '../photos/photo-store';

const PAYMENT_SWEEP_INTERVAL_MS = 10 * SECOND_MS;

// No task is retried (max=1): each reads its work from the tables, so its next run catches up.
export const CRONTAB = `
* * * * * schedule_payment_sweeps ?max=1&jobKey=schedule_payment_sweeps
* * * * * expire_holds ?max=1&jobKey=expire_holds
30 21 * * * delete_expired_rows ?max=1&jobKey=delete_expired_rows
`;

/** Cron's resolution is one minute, so each tick queues the sweeps of the minute that follows. */
export async function schedulePaymentSweeps(addJob: AddJobFunction): Promise<void> {
  for (let delayMs = 0; delayMs < MINUTE_MS; delayMs += PAYMENT_SWEEP_INTERVAL_MS) {
    await addJob(
      'sweep_payments',
      {},
      {
        runAt: new Date(Date.now() + delayMs),
        jobKey: `sweep_payments:${delayMs}`,
        maxAttempts: 1,
      },
    );
  }
}

export function createTaskList(context: ServerContext): TaskList {
  return {
    schedule_payment_sweeps: (_payload, { addJob }) => schedulePaymentSweeps(addJob),
    sweep_payments: async () => {
      await reconcileDueOrders(context);
      await sendDueRefunds(context);
    },
    expire_holds: () => expireStaleHolds(context),
    delete_expired_rows: async () => {
      await deleteExpiredSessions(context);
      await deleteExpiredCodes(context);
      await deleteUnusedPhotos(context);
    },
  };
}
