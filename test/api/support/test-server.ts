import { once } from 'node:events';
import type { Server } from 'node:http';

import { toInstant } from '@zoji/core';
import type { ServerContext } from '@zoji/server/context';
import { type AppOptions, createApp } from '@zoji/server/create-app';
import { type ContextOptions, createContext } from '@zoji/server/create-context';
import { DEFAULT_LIMITS } from '@zoji/server/http/limits';
import { createLogger } from '@zoji/server/logger';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach, vi } from 'vitest';

import { AdjustableClock } from '../../../dev/server/adjustable-clock';
import { MemoryPaymentProvider } from '../../stand-ins/memory-payment-provider';
import { MemorySmsSender } from '../../stand-ins/memory-sms-sender';
import { createTestDatabase } from '../../support/database';

/** Converts a hub time in 2027, "06-10 10:00", to an ISO instant, optionally offset. */
export function toIso(hubTime: string, offsetMs = 0) {
  const [monthAndDay, time] = hubTime.split(' ');
  return new Date(toInstant(`2027-${monthAndDay}`, time) + offsetMs).toISOString();
}

export const DEFAULT_NOW = '06-01 10:00';

const clock = new AdjustableClock();

/** The server of the current test file. Vitest isolates modules per file. */
export const server = {
  smsSender: new MemorySmsSender(),
  provider: new MemoryPaymentProvider(),
} as {
  smsSender: MemorySmsSender;
  provider: MemoryPaymentProvider;
  context: ServerContext;
  http: Server;
  databaseUrl: string;
};

export function setClock(hubTime: string, offsetMs = 0) {
  clock.setTime(Date.parse(toIso(hubTime, offsetMs)));
}

export function advanceClock(durationMs: number) {
  clock.setTime(clock.getTime() + durationMs);
}

/** Returns a supertest agent. Without a token it is a guest. */
export function createClient(token?: string) {
  const agent = supertest.agent(server.http);
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}

export function queryDatabase(sql: string, parameters: unknown[] = []) {
  return server.context.dataSource.query(sql, parameters);
}

/** Runs the API on a new database for this file. Jobs do not run; tests call them directly. */
export function setUpTestServer(
  contextOptions: Partial<ContextOptions> = {},
  appOptions: AppOptions = {},
) {
  let database;

  beforeAll(async () => {
    setClock(DEFAULT_NOW);
    database = await createTestDatabase();
    server.databaseUrl = database.url;
    server.context = await createContext({
      databaseUrl: database.url,
      smsSender: server.smsSender,
      paymentProvider: server.provider,
      clock: clock.getTime,
      logger: createLogger('error'),
      limits: DEFAULT_LIMITS,
      codeSecret: 'test-secret',
      ...contextOptions,
    });
    server.http = createApp(server.context, appOptions).listen(0, '127.0.0.1');
    await once(server.http, 'listening');
  });

  beforeEach(() => setClock(DEFAULT_NOW));
  afterEach(() => void vi.restoreAllMocks());

  afterAll(async () => {
    server.http.close();
    if (server.context.dataSource.isInitialized) await server.context.dataSource.destroy();
    await database.drop();
  });
}
