import { fileURLToPath } from 'node:url';

import { destination } from 'pino';

import { attributeErrorToSetting, ConfigurationError, parseConfig } from './config';
import type { Clock } from './context';
import { createContext } from './create-context';
import { DEFAULT_LIMITS } from './http/limits';
import { loadAdapters } from './load-adapters';
import { createLogger } from './logger';
import { startServer } from './start-server';

/** Batches log lines, so that a request does not cost a write to stdout. */
const LOG_BUFFERING = { sync: false, minLength: 8192, periodicFlush: 200 };

async function startFromEnvironment(clock: Clock): Promise<void> {
  const config = parseConfig(process.env);
  const adapters = await attributeErrorToSetting(
    'ZOJI_ADAPTERS',
    loadAdapters(config.ZOJI_ADAPTERS),
  );

  const context = await attributeErrorToSetting(
    'DATABASE_URL',
    createContext({
      ...adapters,
      clock,
      databaseUrl: config.DATABASE_URL,
      logger: createLogger(config.LOG_LEVEL, destination(LOG_BUFFERING)),
      limits: {
        ...DEFAULT_LIMITS,
        requestsPerAddress: { points: config.ZOJI_REQUESTS_PER_MINUTE, duration: 60 },
      },
      codeSecret: config.ZOJI_CODE_SECRET,
    }),
  );

  const port = await attributeErrorToSetting(
    'HOST or PORT',
    startServer(context, {
      databaseUrl: config.DATABASE_URL,
      host: config.HOST,
      port: config.PORT,
      corsOrigins: config.ZOJI_CORS_ORIGINS,
      paymentOrigins: config.ZOJI_PAYMENT_ORIGINS,
      trustedProxyCount: config.ZOJI_TRUSTED_PROXIES,
      // The build writes the web app beside the server bundle.
      webRoot: fileURLToPath(new URL('web', import.meta.url)),
    }),
  );
  context.logger.info(`Zoji listening on http://${config.HOST}:${port}`);
}

/** Starts the server from the settings in the environment, or prints why it cannot and exits. */
export async function startProductionServer(clock: Clock): Promise<void> {
  try {
    await startFromEnvironment(clock);
  } catch (error) {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  }
}
