import pg from 'pg';
import { DataSource } from 'typeorm';

import { entities } from './entities';
import { migrations } from './migrations';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const LOCK_TIMEOUT_MS = 10_000;
/** With PostgreSQL's defaults, which assume spinning disks, a month's report scans all history. */
const PLANNER_OPTIONS = '-c random_page_cost=1.1 -c jit=off';

// pg would parse `date` columns as midnight in the process time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

/**
 * TypeORM listens for a connection's errors only from the tick after checkout, and an error before
 * that would end the process. The connection's next query still rejects.
 */
function ignoreErrorEvents(client: pg.ClientBase): void {
  client.on('error', () => undefined);
}

export function createDataSource(databaseUrl: string): DataSource {
  return new DataSource({
    type: 'postgres',
    url: databaseUrl,
    driver: pg,
    entities,
    migrations,
    poolSize: POOL_SIZE,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    // Selects gen_random_uuid(), which PostgreSQL 13 and later have without an extension.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    extra: {
      lock_timeout: LOCK_TIMEOUT_MS,
      onConnect: ignoreErrorEvents,
      options: PLANNER_OPTIONS,
    },
  });
}
