import { setTimeout as sleep } from 'node:timers/promises';

import type { RunState } from '../run-state';
import { findLostAcknowledgements, findRepeatedTransitions } from './acknowledgements';
import { findCoverageGaps } from './coverage';
import { findMisallocatedAdvances, findProviderMismatches, findReportMismatches } from './money';
import { findReceiptErrors } from './receipts';

const DRAIN_TIMEOUT_MS = 120_000;
const DRAIN_POLL_INTERVAL_MS = 1000;

/** Sends no request, so only the servers' background jobs can settle what is outstanding. */
export async function waitUntilDrained(run: RunState) {
  const deadline = Date.now() + DRAIN_TIMEOUT_MS;
  console.log(
    `${(await findProviderMismatches(run)).length} records are left to the background jobs.`,
  );
  while ((await findProviderMismatches(run)).length > 0 && Date.now() < deadline) {
    await sleep(DRAIN_POLL_INTERVAL_MS);
  }
}

/** Returns the violations of each check. */
export async function auditRun(run: RunState) {
  return {
    'No overlapping rides or blocks, and no oversold gear': [...run.overbookings],
    "Payments and refunds match the provider's, one by one": await findProviderMismatches(run),
    'Every advance is on its booking or refunded exactly once': await findMisallocatedAdvances(run),
    'Everything acknowledged is stored': await findLostAcknowledgements(run),
    'No cancellation, pickup, return or payout is accepted twice': findRepeatedTransitions(run),
    'Receipts are complete and their numbers have no gaps': await findReceiptErrors(run),
    "Money totals equal the provider's and the counter's": await findReportMismatches(run),
    'No server process crashed': run.cluster.crashes,
    'Every kind of operation and fault occurred': await findCoverageGaps(run),
  };
}
