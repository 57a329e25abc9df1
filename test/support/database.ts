import { randomUUID } from 'node:crypto';

import { DATABASE_URL } from '../../dev/server/environment';
import { replaceDatabaseName, withClient } from '../../dev/server/prepare-database';

export function runMaintenanceQuery(sql: string) {
  return withClient(replaceDatabaseName(DATABASE_URL, 'postgres'), (client) => client.query(sql));
}

/** Copies `template`, empty by default, to a randomly named database on DATABASE_URL's server. */
export async function createTestDatabase(template = 'template1') {
  const name = `zoji_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceQuery(`CREATE DATABASE ${name} TEMPLATE ${template}`);
  // A zone far from the hub's exposes any query that depends on the database time zone.
  await runMaintenanceQuery(`ALTER DATABASE ${name} SET timezone = 'Pacific/Auckland'`);
  return {
    name,
    url: replaceDatabaseName(DATABASE_URL, name),
    drop: () => runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
