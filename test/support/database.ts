import { randomUUID } from 'node:crypto';

import { DATABASE_URL } from '../../dev/server/environment';
import { replaceDatabaseName, withClient } from '../../dev/server/prepare-database';

function runMaintenanceQuery(sql: string) {
  return withClient(replaceDatabaseName(DATABASE_URL, 'postgres'), (client) => client.query(sql));
}

/** Creates an empty database with a random name on the server of DATABASE_URL. */
export async function createTestDatabase() {
  const name = `zoji_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceQuery(`CREATE DATABASE ${name}`);
  // A zone far from the hub's exposes any query that depends on the database time zone.
  await runMaintenanceQuery(`ALTER DATABASE ${name} SET timezone = 'Pacific/Auckland'`);
  return {
    name,
    url: replaceDatabaseName(DATABASE_URL, name),
    drop: () => runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
