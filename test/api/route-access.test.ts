import { expect, test } from 'vitest';

import { listRouteKeys, requestRoute } from './support/contract-requests';
import { createRenter, expectError } from './support/factories';
import { createClient, setUpTestServer } from './support/test-server';

setUpTestServer();

// These lists are independent of the contract's `access`, so that a wrong declaration fails here.
const PUBLIC_ROUTES = [
  'GET /gear',
  'GET /health',
  'GET /photos/:id',
  'GET /settings',
  'GET /vehicles',
  'GET /vehicles/:id',
  'GET /vehicles/:id/availability',
  'GET /vehicles/:id/calendar',
  'POST /auth/otp',
  'POST /auth/verify',
  'POST /payments/notify',
  'POST /quotes',
];
const STAFF_ROUTES = listRouteKeys().filter((key) => key.includes(' /staff/'));
const SIGNED_IN_ROUTES = listRouteKeys().filter((key) => !PUBLIC_ROUTES.includes(key));

test.each(SIGNED_IN_ROUTES)('%s refuses a guest', async (key) => {
  expectError(await requestRoute(createClient(), key), 401, 'unauthenticated');
});

test.each(SIGNED_IN_ROUTES)('%s refuses an unknown token', async (key) => {
  expectError(await requestRoute(createClient('unknown'), key), 401, 'unauthenticated');
});

test.each(STAFF_ROUTES)('%s refuses a renter', async (key) => {
  expectError(await requestRoute(await createRenter(), key), 403, 'forbidden');
});

test.each(PUBLIC_ROUTES)('%s treats an unknown token as a guest', async (key) => {
  expect((await requestRoute(createClient('unknown'), key)).status).toBeOneOf([200, 400, 404]);
});
