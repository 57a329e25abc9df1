import supertest from 'supertest';
import { expect, test } from 'vitest';

import { probePort, spawnDevServer } from '../../dev/processes';
import { DATABASE_URL } from '../../dev/server/environment';
import { prepareDatabase, withClient } from '../../dev/server/prepare-database';
import { SAMPLE_FLEET } from '../../dev/sample-data/fleet';
import { startDevServer } from '../support/dev-server';
import { createEmptyDatabase, watchProcess } from './support/server-process';

/** Seeding draws the sample photos. */
const SEED_TIMEOUT_MS = 300_000;

async function listTables(databaseUrl: string) {
  const { rows } = await withClient(databaseUrl, (client) =>
    client.query('TABLE pg_stat_user_tables'),
  );
  return rows.map((row) => row.relname);
}

async function startAndListVehicles(databaseUrl: string) {
  const devServer = await startDevServer(databaseUrl, {});
  const { body } = await supertest(devServer.url).get('/vehicles');
  await devServer.stop();
  return body.items;
}

test('only the first start adds the sample data', { timeout: SEED_TIMEOUT_MS }, async () => {
  const databaseUrl = await createEmptyDatabase();
  const seededVehicles = await startAndListVehicles(databaseUrl);
  expect(seededVehicles).toHaveLength(SAMPLE_FLEET.length);
  expect(await startAndListVehicles(databaseUrl)).toEqual(seededVehicles);
});

test('a database with other tables is refused and left unchanged', async () => {
  const databaseUrl = await createEmptyDatabase();
  await withClient(databaseUrl, (client) => client.query('CREATE TABLE customer ()'));

  const child = spawnDevServer({ DATABASE_URL: databaseUrl, PORT: '0' }, 'pipe');

  expect(await watchProcess(child).waitForExit()).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Database .+ did not seed.+\nSet DATABASE_URL .+\n$/),
  });
  expect(await listTables(databaseUrl)).toEqual(['customer']);
});

test('the tables of an interrupted first start are discarded', async () => {
  const databaseUrl = await createEmptyDatabase();
  await prepareDatabase(databaseUrl);
  await withClient(databaseUrl, (client) => client.query('CREATE TABLE vehicle ()'));

  expect(await prepareDatabase(databaseUrl)).toEqual({ isSeeded: false });
  expect(await listTables(databaseUrl)).toEqual([]);
});

test('an unreachable PostgreSQL is reported with its address and the remedy', async () => {
  const host = `127.0.0.1:${await probePort('127.0.0.1', 0)}`;
  await expect(prepareDatabase(`postgres://zoji@${host}/zoji_dev`)).rejects.toThrow(
    `Cannot reach PostgreSQL at ${host} (ECONNREFUSED).\nStart it, or set DATABASE_URL`,
  );
});

test('a refused login is reported with the remedy', async () => {
  const url = Object.assign(new URL(DATABASE_URL), { username: 'zoji_test_absent' });
  await expect(prepareDatabase(url.href)).rejects.toThrow(
    /refused the login: .+\nSet DATABASE_URL/,
  );
});
