// Usage: npm run test:faults -- [OPERATION_COUNT] [--without-locks]
// Exit code 1: the audit failed, as it must with --without-locks. 2: the run did not complete.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import pg from 'pg';

import { createTestDatabase } from '../support/database';
import { buildServerBundle } from '../support/server-bundle';
import { auditRun, waitUntilDrained } from './audit';
import { Cluster } from './cluster';
import { Counters } from './counters';
import { payRemainingOrders } from './operations/payments';
import { startProviderSimulator } from './provider-simulator';
import { removeRowLocksPlugin } from './remove-row-locks';
import { printChecks, printStatistics } from './report';
import { runOperations } from './run-operations';
import { createRunState } from './run-state';
import { getOperationTime, MAX_OPERATION_COUNT } from './schedule';
import { setClock } from './shared-clock';

const DEFAULT_OPERATION_COUNT = 10_000;
/** Fewer operations do not reliably include every kind of operation and fault. */
const MIN_OPERATION_COUNT = 1500;
/** Refunds fail during the last operations, which leaves them to the background jobs. */
const REFUND_OUTAGE_OPERATION_COUNT = 200;
const RUN_TIMEOUT_MS = 30 * 60_000;

const { values: flags, positionals } = parseArgs({
  options: { 'without-locks': { type: 'boolean' } },
  allowPositionals: true,
});
const operationCount = Number(positionals[0] ?? DEFAULT_OPERATION_COUNT);
if (!(operationCount >= MIN_OPERATION_COUNT && operationCount <= MAX_OPERATION_COUNT)) {
  console.error(`OPERATION_COUNT must be from ${MIN_OPERATION_COUNT} to ${MAX_OPERATION_COUNT}.`);
  process.exit(2);
}

const plugins = flags['without-locks'] ? [removeRowLocksPlugin] : [];
const directory = await buildServerBundle('test/faults/server-entry.ts', plugins);
const clockFile = path.join(directory, 'clock');
await writeFile(clockFile, '');
setClock(clockFile, getOperationTime(0));

const faultCounters = new Counters();
const simulator = await startProviderSimulator(faultCounters);
const database = await createTestDatabase();
const pool = new pg.Pool({ connectionString: database.url });
const serverSettings = {
  DATABASE_URL: database.url,
  ZOJI_ADAPTERS: path.join(directory, 'adapters.mjs'),
  ZOJI_CODE_SECRET: randomUUID(),
  ZOJI_REQUESTS_PER_MINUTE: '1000000',
  LOG_LEVEL: 'warn',
  PROVIDER_URL: simulator.url,
  CLOCK_FILE: clockFile,
};
const cluster = new Cluster(directory, serverSettings, faultCounters);

/** Returns the exit code. */
async function runAndAudit() {
  console.log(`Running ${operationCount} operations. Log: ${path.join(directory, 'server.log')}`);
  await cluster.start();
  const services = { cluster, provider: simulator.provider, pool, clockFile, faultCounters };
  const run = await createRunState(services, database.url);

  console.time('Operations');
  await runOperations(run, operationCount - REFUND_OUTAGE_OPERATION_COUNT);
  simulator.startRefundOutage();
  await runOperations(run, operationCount);
  payRemainingOrders(run);
  console.timeEnd('Operations');

  simulator.disableFaults();
  console.time('Background jobs');
  await waitUntilDrained(run);
  console.timeEnd('Background jobs');

  const violationsByCheck = await auditRun(run);
  await printStatistics(run);
  printChecks(violationsByCheck);
  return Object.values(violationsByCheck).flat().length === 0 ? 0 : 1;
}

async function rejectOnInterruption(): Promise<never> {
  await Promise.race([sleep(RUN_TIMEOUT_MS), once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  throw new Error(`The run received a signal or exceeded ${RUN_TIMEOUT_MS} ms.`);
}

try {
  process.exitCode = await Promise.race([runAndAudit(), rejectOnInterruption()]);
} catch (error) {
  console.error(error);
  process.exitCode = 2;
}
await cluster.stop();
await pool.end();
await database.drop();
process.exit();
