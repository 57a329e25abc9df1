import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { expectError } from './support/factories';
import { createClient, setUpTestServer } from './support/test-server';

const PAYMENT_ORIGIN = 'https://checkout.example';
const webRoot = mkdtempSync(path.join(tmpdir(), 'zoji-web-'));
setUpTestServer({}, { webRoot, paymentOrigins: [PAYMENT_ORIGIN] });

beforeAll(() => {
  for (const name of ['index.html', '_expo/entry-1a2b.js', 'assets/map/hub-map.1a2b.html']) {
    mkdirSync(path.join(webRoot, path.dirname(name)), { recursive: true });
    writeFileSync(path.join(webRoot, name), name);
  }
});
afterAll(() => rmSync(webRoot, { recursive: true }));

async function readPolicyDirectives(url: string) {
  const response = await createClient().get(url).expect(200);
  return response.get('Content-Security-Policy')!.split(';');
}

test.each(['/settings', '/me', '/unknown', '/app/'])('%s has the security headers', async (url) => {
  const { headers } = await createClient().get(url);
  expect(headers).toMatchObject({
    'content-security-policy': expect.stringContaining("frame-ancestors 'self'"),
    'strict-transport-security': expect.stringContaining('max-age=31536000'),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  });
  expect(headers).not.toHaveProperty('x-powered-by');
});

test("the web app may run only its own scripts and the payment vendor's", async () => {
  expect(await readPolicyDirectives('/app/')).toContain(
    `script-src 'self' 'wasm-unsafe-eval' ${PAYMENT_ORIGIN}`,
  );
});

test('the map page may run its inline script and request nothing', async () => {
  expect(await readPolicyDirectives('/app/assets/map/hub-map.1a2b.html')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'unsafe-inline'"]),
  );
});

test.each([
  ['/settings', 'no-store'],
  ['/app/bookings', 'public, max-age=0'],
  ['/app/_expo/entry-1a2b.js', 'public, max-age=31536000, immutable'],
])('%s has Cache-Control: %s', async (url, expected) => {
  await createClient().get(url).expect(200).expect('Cache-Control', expected);
});

test('/ redirects to the web app', async () => {
  await createClient().get('/').expect(302).expect('Location', '/app/');
});

test('a deep page of the web app is served from index.html', async () => {
  await createClient().get('/app/staff/booking/1').expect(200, 'index.html');
});

test('a script of an earlier build is a 404, not index.html', async () => {
  expectError(await createClient().get('/app/_expo/entry-0000.js'), 404, 'not_found');
});
