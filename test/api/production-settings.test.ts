import { writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';

import { parseConfig } from '@zoji/server/config';
import { describe, expect, test } from 'vitest';

import { replaceDatabaseName } from '../../dev/server/prepare-database';
import { expectError } from './support/factories';
import { setUpProductionBuild } from './support/production-server';
import { server, setUpTestServer } from './support/test-server';

setUpTestServer();
const { spawnServer, startServer, resolvePath } = setUpProductionBuild();

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://zoji@127.0.0.1/zoji',
  ZOJI_ADAPTERS: 'adapters.mjs',
  ZOJI_CODE_SECRET: 's'.repeat(32),
};
const ORIGIN = 'https://partner.example';

describe('parsing', () => {
  test.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', ''],
    ['DATABASE_URL', 'mysql://zoji@127.0.0.1/zoji'],
    ['ZOJI_ADAPTERS', undefined],
    ['ZOJI_CODE_SECRET', undefined],
    ['ZOJI_CODE_SECRET', 'too-short'],
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['PORT', '80.5'],
    ['ZOJI_TRUSTED_PROXIES', 'true'],
    ['ZOJI_TRUSTED_PROXIES', '-1'],
    ['ZOJI_CORS_ORIGINS', '*'],
    ['ZOJI_PAYMENT_ORIGINS', 'vendor.example'],
    ['ZOJI_REQUESTS_PER_MINUTE', '0'],
    ['LOG_LEVEL', 'verbose'],
  ])('%s=%s is refused with its name and its rule', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(
      new RegExp(`^${name} must be .+\\.$`),
    );
  });

  test('origins may have spaces and a trailing slash', () => {
    const ZOJI_CORS_ORIGINS = `${ORIGIN}/ , http://localhost:8081,`;
    expect(parseConfig({ ...REQUIRED_SETTINGS, ZOJI_CORS_ORIGINS }).ZOJI_CORS_ORIGINS).toEqual([
      ORIGIN,
      'http://localhost:8081',
    ]);
  });
});

describe('start-up stops with one line per setting', () => {
  async function expectRefusal(overrides: NodeJS.ProcessEnv, outputPattern: RegExp) {
    expect(await spawnServer(overrides).waitForExit()).toEqual({
      exitCode: 1,
      output: expect.stringMatching(outputPattern),
    });
  }

  test('when the required settings are only in a .env file', async () => {
    await writeFile(resolvePath('.env'), `DATABASE_URL=${server.databaseUrl}\n`);
    await expectRefusal(
      { DATABASE_URL: undefined, ZOJI_ADAPTERS: undefined, ZOJI_CODE_SECRET: undefined },
      /^DATABASE_URL .+\nZOJI_ADAPTERS .+\nZOJI_CODE_SECRET .+\n$/,
    );
  });

  test('when the adapter module does not exist', async () => {
    await expectRefusal({ ZOJI_ADAPTERS: 'absent.mjs' }, /^ZOJI_ADAPTERS .+absent\.mjs.+\n$/);
  });

  test('when the adapter module lacks a method', async () => {
    await writeFile(
      resolvePath('partial.mjs'),
      `export { paymentProvider } from './adapters.mjs';`,
    );
    await expectRefusal(
      { ZOJI_ADAPTERS: 'partial.mjs' },
      /^ZOJI_ADAPTERS .+smsSender\.sendCode\.\n$/,
    );
  });

  test('when the database does not exist', async () => {
    const DATABASE_URL = replaceDatabaseName(server.databaseUrl, 'zoji_test_absent');
    await expectRefusal({ DATABASE_URL }, /^DATABASE_URL .+"zoji_test_absent" does not exist\n$/);
  });

  test('when the port is in use', async () => {
    const PORT = String((server.http.address() as AddressInfo).port);
    await expectRefusal({ PORT }, /^HOST or PORT .+EADDRINUSE.+\n$/);
  });
});

describe('CORS', () => {
  test('allows no origin by default', async () => {
    const { client } = await startServer();
    const { headers } = await client.get('/settings').set('Origin', ORIGIN).expect(200);
    expect(headers['access-control-allow-origin']).toBeUndefined();
  });

  test('allows only the listed origins', async () => {
    const { client } = await startServer({ ZOJI_CORS_ORIGINS: ORIGIN });
    const getAllowedOrigin = async (origin: string) =>
      (await client.options('/bookings').set('Origin', origin)).get('Access-Control-Allow-Origin');
    expect(await getAllowedOrigin(ORIGIN)).toBe(ORIGIN);
    expect(await getAllowedOrigin('https://other.example')).toBeUndefined();
  });
});

describe('the request limit', () => {
  const sendForwardedRequest = (client, address: string) =>
    client.get('/settings').set('X-Forwarded-For', address);

  test('answers 429 with Retry-After', async () => {
    const { client } = await startServer({ ZOJI_REQUESTS_PER_MINUTE: '2' });
    await client.get('/settings').expect(200);
    await client.get('/vehicles').expect(200);
    const response = await client.get('/gear');
    expectError(response, 429, 'rate_limited', {
      retryAfterSeconds: Number(response.get('Retry-After')),
    });
  });

  test('ignores X-Forwarded-For by default', async () => {
    const { client } = await startServer({ ZOJI_REQUESTS_PER_MINUTE: '1' });
    await sendForwardedRequest(client, '192.0.2.1').expect(200);
    await sendForwardedRequest(client, '192.0.2.2').expect(429);
  });

  test('counts by the address that a trusted proxy appends', async () => {
    const { client } = await startServer({
      ZOJI_REQUESTS_PER_MINUTE: '1',
      ZOJI_TRUSTED_PROXIES: '1',
    });
    await sendForwardedRequest(client, '192.0.2.1').expect(200);
    await sendForwardedRequest(client, '192.0.2.2').expect(200);
    await sendForwardedRequest(client, '192.0.2.3, 192.0.2.2').expect(429);
  });
});
