import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { ServerContext } from './context';
import { type AppOptions, createApp } from './create-app';
import { startJobs } from './jobs/start-jobs';

const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 100;
/** Longer than a reverse proxy's usual 60 s, so that it never reuses a connection being closed. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export interface ServerOptions extends AppOptions {
  databaseUrl: string;
  host: string;
  port: number;
}

/**
 * Starts the API and the jobs, and returns the port. On SIGINT or SIGTERM it stops accepting
 * connections, lets running requests and jobs finish, and closes the database pool.
 */
export async function startServer(context: ServerContext, options: ServerOptions): Promise<number> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(context, options),
  );
  server.listen(options.port, options.host);
  await once(server, 'listening');
  const jobs = startJobs(context, options.databaseUrl);

  async function shutDown(): Promise<void> {
    if (!server.listening) return;
    context.logger.info('Shutting down');
    // A keep-alive connection would otherwise stay open after its running request has finished.
    setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all([once(server.close(), 'close'), jobs.stop()]);
    await context.dataSource.destroy();
    // An adapter may keep its own sockets or timers open.
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void shutDown());

  return (server.address() as AddressInfo).port;
}
