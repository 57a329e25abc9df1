import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import type { DataSource } from 'typeorm';

/** Applies pending migrations. An advisory lock serializes instances that start together. */
export async function runMigrations(dataSource: DataSource, databaseUrl: string): Promise<void> {
  await dataSource.transaction(async (lockManager) => {
    await lockManager.query('SET LOCAL lock_timeout = 0');
    await lockManager.query(`SELECT pg_advisory_xact_lock(hashtext('zoji_migrations'))`);
    await dataSource.runMigrations({ transaction: 'all' });
    await runJobQueueMigrations({ connectionString: databaseUrl });
  });
}
