import { fileURLToPath } from 'node:url';

import { attributeErrorToSetting, ConfigurationError, parseConfig } from './config';
import { createContext } from './create-context';
import { DEFAULT_LIMITS } from './http/limits';
import { loadAdapters } from './load-adapters';
import { createLogger } from './logger';
import { startServer } from './start-server';

async function startProductionServer(): Promise<void> {
  const config = parseConfig(process.env);
  const adapters = await attributeErrorToSetting(
    'ZOJI_ADAPTERS',
    loadAdapters(config.ZOJI_ADAPTERS),
  );

  const context = await attributeErrorToSetting(
    'DATABASE_URL',
    createContext({
      ...adapters,
      clock: Date.now,
      databaseUrl: config.DATABASE_URL,
      logger: createLogger(config.LOG_LEVEL),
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
      trustedProxyCount: config.ZOJI_TRUSTED_PROXIES,
      // The build writes the web app beside this file.
      webRoot: fileURLToPath(new URL('web', import.meta.url)),
    }),
  );
  context.logger.info(`Zoji listening on http://${config.HOST}:${port}`);
}

try {
  await startProductionServer();
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}
