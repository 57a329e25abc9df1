import { recordOverbookings } from './audit/availability';
import { cancelAsRenter, cancelAsStaff, changeBooking, holdTrip } from './operations/bookings';
import { addBlock, editStock, removeBlock } from './operations/catalogue';
import { bookWalkIn, recordPayout, recordPickup, recordReturn } from './operations/counter';
import { deliverNotification, payAdvance, payLate } from './operations/payments';
import { drawItem } from './random';
import type { RunState } from './run-state';
import { getOperationTime } from './schedule';
import { setClock } from './shared-clock';

const WORKER_COUNT = 12;
// Intervals are in operations.
const AUDIT_INTERVAL = 10;
const CONNECTION_CUT_INTERVAL = 170;
const KILL_INTERVAL = 450;

export const OPERATIONS = [
  { name: 'hold', weight: 24, perform: holdTrip },
  { name: 'payment', weight: 40, perform: payAdvance },
  { name: 'late payment', weight: 4, perform: payLate },
  { name: 'notification', weight: 14, perform: deliverNotification },
  { name: 'renter cancellation', weight: 2, perform: cancelAsRenter },
  { name: 'staff cancellation', weight: 2, perform: cancelAsStaff },
  { name: 'change', weight: 8, perform: changeBooking },
  { name: 'walk-in', weight: 7, perform: bookWalkIn },
  { name: 'payout', weight: 4, perform: recordPayout },
  { name: 'pickup', weight: 10, perform: recordPickup },
  { name: 'return', weight: 4, perform: recordReturn },
  { name: 'block', weight: 2, perform: addBlock },
  { name: 'unblock', weight: 1, perform: removeBlock },
  { name: 'stock edit', weight: 3, perform: editStock },
];
const WEIGHTED_OPERATIONS = OPERATIONS.flatMap((operation) =>
  Array(operation.weight).fill(operation),
);

/** Draws operations until one has something to act on. */
async function performOperation(run: RunState) {
  const { name, perform } = drawItem(WEIGHTED_OPERATIONS);
  const outcome = await perform(run);
  if (outcome === 'skipped') return performOperation(run);
  run.attemptCounters.increment(name);
  if (outcome === 'accepted') run.successCounters.increment(name);
}

/** Runs the workload and its faults up to the operation `lastIndex`. */
export async function runOperations(run: RunState, lastIndex: number) {
  async function runWorker() {
    while (run.operationIndex < lastIndex) {
      const index = ++run.operationIndex;
      setClock(run.clockFile, getOperationTime(index));
      await performOperation(run);
      if (index % AUDIT_INTERVAL === 0) await recordOverbookings(run);
      if (index % CONNECTION_CUT_INTERVAL === 0) await run.cluster.terminateConnections();
      if (index % KILL_INTERVAL === 0) await run.cluster.replaceInstance();
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  await recordOverbookings(run);
}
