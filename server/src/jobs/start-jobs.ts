import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Logger, run, type RunnerOptions } from 'graphile-worker';
import pg from 'pg';

import type { ServerContext } from '../context';
import { createTaskList, CRONTAB, schedulePaymentSweeps } from './tasks';

const POOL_SIZE = 3;
const RESTART_DELAY_MS = 2000;

/** Starts the background jobs. Instances share one queue, so each job runs on one of them. */
export function startJobs(
  context: ServerContext,
  databaseUrl: string,
): { stop: () => Promise<void> } {
  const logError = (error: unknown): void => context.logger.error({ error }, 'Job queue error');
  const pgPool = new pg.Pool({ connectionString: databaseUrl, max: POOL_SIZE })
    .on('error', logError)
    .on('connect', (client) => client.on('error', logError));

  const options: RunnerOptions = {
    pgPool,
    concurrency: 2,
    noHandleSignals: true,
    crontab: CRONTAB,
    taskList: createTaskList(context),
    // If the connection is lost while a job's result is written, a batched write stops the runner,
    // which is restarted below. An unbatched write would be an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (String(level) === 'error') logError(message);
    }),
  };

  const stopController = new AbortController();
  const stopRequested = once(stopController.signal, 'abort');

  async function runQueue(): Promise<void> {
    // graphile-worker keeps its state per options object, so each runner gets a new one.
    const runner = await run({ ...options });
    await schedulePaymentSweeps(runner.addJob).catch(logError);
    await Promise.race([runner.promise, stopRequested]);
    if (stopController.signal.aborted) await runner.stop();
  }

  async function superviseQueue(): Promise<void> {
    while (!stopController.signal.aborted) {
      await runQueue().catch(logError);
      await Promise.race([sleep(RESTART_DELAY_MS), stopRequested]);
    }
    await pgPool.end();
  }

  const stopped = superviseQueue();
  return {
    stop: () => {
      stopController.abort();
      return stopped;
    },
  };
}
