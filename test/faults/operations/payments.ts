import { randomInt } from 'node:crypto';

import { drawBoolean, drawItem } from '../random';
import type { RunState } from '../run-state';
import { getOperationTime } from '../schedule';
import { drawBooking, getRenterToken, type Outcome, refreshBooking, toOutcome } from './requests';

const SHEET_RESULTS = ['paid', 'paid', 'paid', 'paid', 'failed', 'abandoned'] as const;
const WRONG_AMOUNT_PROBABILITY = 0.05;
const MAX_NOTIFICATION_COPIES = 3;

/** Queues up to three notifications. With none, only a read or a job can find the result. */
function settleOrder(run: RunState, orderId: string, status: 'paid' | 'failed') {
  const order = run.provider.orders.get(orderId)!;
  if (order.status === 'paid') return;
  order.status = status;
  if (status === 'paid' && drawBoolean(WRONG_AMOUNT_PROBABILITY)) order.amount -= 100;

  const copyCount = randomInt(MAX_NOTIFICATION_COPIES + 1);
  if (copyCount === 0) run.faultCounters.increment('notification lost');
  if (copyCount > 1) run.faultCounters.increment('notification repeated');
  run.queuedNotifications.push(...Array(copyCount).fill({ orderId, status }));
}

export async function payAdvance(run: RunState): Promise<Outcome> {
  const now = getOperationTime(run.operationIndex);
  const hold = drawBooking(
    run,
    ({ status, holdExpiresAt }) => status === 'held' && Date.parse(holdExpiresAt) > now,
  );
  if (!hold) return 'skipped';
  // Keeps other workers from drawing the same hold until the next reply about it.
  run.bookings.delete(hold.id);

  const { ok, body } = await run.cluster.request(
    `POST /bookings/${hold.id}/pay`,
    getRenterToken(run, hold),
  );
  if (!ok) {
    await refreshBooking(run, hold.id);
    return 'refused';
  }

  const { orderId } = body;
  const result = drawItem(SHEET_RESULTS)!;
  if (result !== 'paid') run.unpaidOrders.push({ orderId, hold });
  if (result !== 'abandoned') {
    settleOrder(run, orderId, result);
    await refreshBooking(run, hold.id);
  }
  return 'accepted';
}

/** The money of a failed or abandoned order arrives after its hold's expiry time. */
export async function payLate(run: RunState): Promise<Outcome> {
  const [order] = run.unpaidOrders;
  const now = getOperationTime(run.operationIndex);
  if (!order || Date.parse(order.hold.holdExpiresAt) > now) return 'skipped';

  run.unpaidOrders.shift();
  settleOrder(run, order.orderId, 'paid');
  const isRenterOnline = drawBoolean(0.5);
  if (isRenterOnline) await refreshBooking(run, order.hold.id);
  return 'accepted';
}

/** Called after the last operation, so no notification or read tells the server of this money. */
export function payRemainingOrders(run: RunState) {
  for (const { orderId } of run.unpaidOrders) settleOrder(run, orderId, 'paid');
}

/** Delivers the queued notifications in random order. */
export async function deliverNotification(run: RunState): Promise<Outcome> {
  const queue = run.queuedNotifications;
  if (queue.length === 0) return 'skipped';
  const queueIndex = randomInt(queue.length);
  if (queueIndex > 0) run.faultCounters.increment('notification reordered');
  const [notification] = queue.splice(queueIndex, 1);
  const { ok } = await run.cluster.request('POST /payments/notify', undefined, notification);
  return toOutcome(ok);
}
