import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express from 'express';
import supertest from 'supertest';
import { beforeAll } from 'vitest';

import { buildServerBundle } from '../../support/server-bundle';
import { watchProcess } from './server-process';
import { server } from './test-server';

/** Builds the production entry for this file. Its adapters call this file's `server.provider`. */
export function setUpProductionBuild() {
  let directory: string;
  let providerUrl: string;

  beforeAll(async () => {
    directory = await buildServerBundle('server/src/main.ts');
    const providerServer = express()
      .post('/:method', express.json(), async ({ params, body }, response) =>
        response.json({ result: await server.provider[params.method](body.argument) }),
      )
      .listen(0, '127.0.0.1');
    await once(providerServer, 'listening');
    providerUrl = `http://127.0.0.1:${(providerServer.address() as AddressInfo).port}`;

    return async () => {
      providerServer.close();
      await rm(directory, { recursive: true });
    };
  });

  /** Starts a process with valid settings, except for `overrides`. */
  function spawnServer(overrides: NodeJS.ProcessEnv = {}) {
    const env = {
      DATABASE_URL: server.databaseUrl,
      ZOJI_ADAPTERS: 'adapters.mjs',
      ZOJI_CODE_SECRET: randomUUID(),
      PORT: '0',
      PROVIDER_URL: providerUrl,
      ...overrides,
    };
    return watchProcess(spawn(process.execPath, ['main.mjs'], { cwd: directory, env }));
  }

  async function startServer(overrides: NodeJS.ProcessEnv = {}) {
    const instance = spawnServer(overrides);
    return { ...instance, client: supertest(await instance.waitForUrl()) };
  }

  return { spawnServer, startServer, resolvePath: (name: string) => path.join(directory, name) };
}
