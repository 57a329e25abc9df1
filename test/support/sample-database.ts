import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { toHubDate } from '@zoji/core';
import type pg from 'pg';

import { DATABASE_URL } from '../../dev/server/environment';
import { replaceDatabaseName, withClient } from '../../dev/server/prepare-database';
import { createTestDatabase } from './database';
import { startDevServer } from './dev-server';

const TEMPLATE_PREFIX = 'zoji_test_sample_';
const SEED_SOURCE_DIRECTORIES = ['dev/sample-data', 'dev/server', 'server/src/db/migrations'];

function hashSeedSources() {
  const hash = createHash('sha256');
  for (const directory of SEED_SOURCE_DIRECTORIES) {
    const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' });
    for (const fileName of fileNames.filter((name) => name.endsWith('.ts')).sort()) {
      hash.update(readFileSync(path.join(directory, fileName)));
    }
  }
  return hash.digest('hex').slice(0, 12);
}

async function seedTemplate(client: pg.Client, templateName: string) {
  const database = await createTestDatabase();
  const server = await startDevServer(database.url, { SAMPLE_DATA: 'on' });
  await server.stop();
  await client.query(`ALTER DATABASE ${database.name} RENAME TO ${templateName}`);
}

/**
 * Creates a throw-away database with the sample data. Seeding renders every picture, so it runs
 * once per hub date and version of the seed, into a template that later runs copy.
 */
export async function createSampleDatabase() {
  const todayPrefix = `${TEMPLATE_PREFIX}${toHubDate(Date.now()).replaceAll('-', '')}_`;
  const templateName = todayPrefix + hashSeedSources();

  await withClient(replaceDatabaseName(DATABASE_URL, 'postgres'), async (client) => {
    // Parallel workers wait here for the first one. Closing the connection releases the lock.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [templateName]);
    const { rows } = await client.query<{ datname: string }>(
      'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
      [TEMPLATE_PREFIX],
    );
    const templateNames = rows.map((row) => row.datname);
    for (const staleName of templateNames.filter((name) => !name.startsWith(todayPrefix))) {
      await client.query(`DROP DATABASE IF EXISTS ${staleName}`);
    }
    if (!templateNames.includes(templateName)) await seedTemplate(client, templateName);
  });
  return createTestDatabase(templateName);
}
