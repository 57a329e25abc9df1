import type { ServerContext } from './context';
import { createDataSource } from './db/data-source';
import { runMigrations } from './db/run-migrations';
import { createLimiters, type Limits } from './http/limits';

export interface ContextOptions extends Omit<
  ServerContext,
  'dataSource' | 'limiters' | 'maxHoldsPerDay' | 'maxMessagesPerHour'
> {
  databaseUrl: string;
  limits: Limits;
}

/** Connects to the database and migrates it. The caller destroys `dataSource` when it is done. */
export async function createContext({
  databaseUrl,
  limits,
  ...dependencies
}: ContextOptions): Promise<ServerContext> {
  const dataSource = await createDataSource(databaseUrl).initialize();
  await runMigrations(dataSource, databaseUrl);
  return {
    ...dependencies,
    dataSource,
    limiters: createLimiters(dataSource, limits),
    maxHoldsPerDay: limits.maxHoldsPerDay,
    maxMessagesPerHour: limits.maxMessagesPerHour,
  };
}
