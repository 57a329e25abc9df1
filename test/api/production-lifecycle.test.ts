import { migrations } from '@zoji/server/db/migrations/index';
import { expect, onTestFinished, test, vi } from 'vitest';

import { withClient } from '../../dev/server/prepare-database';
import { runMaintenanceQuery } from '../support/database';
import { createConfirmedBooking, createStaff } from './support/factories';
import { setUpProductionBuild } from './support/production-server';
import { createEmptyDatabase, POLL_OPTIONS } from './support/server-process';
import { queryDatabase, server, setUpTestServer } from './support/test-server';

setUpTestServer();
const { startServer } = setUpProductionBuild();

/** Makes the provider's next refund call wait for `resume`. */
function suspendNextRefund() {
  let resume: (() => void) | undefined;
  vi.spyOn(server.provider, 'refund').mockImplementationOnce(
    () => new Promise((resolve) => (resume = resolve)),
  );
  return {
    waitForCall: () => vi.waitUntil(() => resume, POLL_OPTIONS),
    resume: () => resume!(),
  };
}

/** Leaves a refund for the next sweep of the background jobs, and returns its id. */
async function createDueRefund() {
  const { renter, booking } = await createConfirmedBooking();
  const { body } = await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
  const { id } = body.payments.at(-1);
  await queryDatabase(
    `UPDATE payment SET status = 'pending', "nextAttemptAt" = 'epoch' WHERE id = $1`,
    [id],
  );
  return id;
}

async function withDatabaseOutage(work: () => Promise<void>) {
  const name = new URL(server.databaseUrl).pathname.slice(1);
  await runMaintenanceQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await runMaintenanceQuery(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
  );
  try {
    await work();
  } finally {
    await runMaintenanceQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  }
}

test('two instances that start together apply each migration once', async () => {
  const DATABASE_URL = await createEmptyDatabase();
  const instances = await Promise.all([
    startServer({ DATABASE_URL }),
    startServer({ DATABASE_URL }),
  ]);

  for (const { client } of instances) await client.get('/settings').expect(200);
  const { rows } = await withClient(DATABASE_URL, (client) => client.query('TABLE migrations'));
  expect(rows.map(({ name }) => name).sort()).toEqual(migrations.map(({ name }) => name).sort());
});

test('SIGTERM refuses new connections and finishes the request in flight', async () => {
  const { booking } = await createConfirmedBooking();
  const { token } = await createStaff();
  const { child, client, waitForOutput, waitForExit } = await startServer();
  const refund = suspendNextRefund();
  const cancellation = client
    .post(`/staff/bookings/${booking.id}/cancel`)
    .auth(token, { type: 'bearer' })
    .send({ reason: 'hub' })
    .then(({ body }) => body);
  await refund.waitForCall();

  child.kill('SIGTERM');
  await waitForOutput(/Shutting down/);
  await expect(client.get('/health')).rejects.toThrow(/ECONNREFUSED|ECONNRESET/);
  refund.resume();

  expect((await cancellation).payments).toMatchObject([{ status: 'paid' }, { status: 'refunded' }]);
  expect(await waitForExit()).toMatchObject({ exitCode: 0 });
});

test('a connection error right after checkout is not an uncaught exception', async () => {
  const [connection, release] = await server.context.dataSource.driver.obtainMasterConnection();
  onTestFinished(() => release());
  expect(() => connection.emit('error', new Error('terminating connection'))).not.toThrow();
});

test('/health answers 503 during a database outage and 200 after it', async () => {
  const { client } = await startServer();
  await withDatabaseOutage(async () => {
    await expect.poll(async () => (await client.get('/health')).status, POLL_OPTIONS).toBe(503);
  });
  await client.get('/health').expect(200);
});

test('the jobs resume after a database outage interrupts one', async () => {
  await createDueRefund();
  const refund = suspendNextRefund();
  const { waitForOutput } = await startServer();
  await refund.waitForCall();
  await withDatabaseOutage(async () => {
    refund.resume();
    await waitForOutput(/Failed to fail jobs/);
  });

  const refundId = await createDueRefund();

  await expect
    .poll(() => queryDatabase('SELECT status FROM payment WHERE id = $1', [refundId]), POLL_OPTIONS)
    .toEqual([{ status: 'refunded' }]);
});
