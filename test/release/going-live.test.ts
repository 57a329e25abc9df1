import { existsSync } from 'node:fs';
import path from 'node:path';

import { test as baseTest, expect, type Page } from '@playwright/test';
import { addHubDays, toHubDate } from '@zoji/core';
import type { Vehicle } from '@zoji/core/contract';

import { type ApiClient, createApiClient } from '../../mobile/src/api-client/client';
import { createBookingFlow } from '../browser/support/booking-flow';
import { enterCode, submitPhone, submitProfile } from '../browser/support/checkout-steps';
import { createPageGuard } from '../browser/support/page-guard';
import { BUILD_TIMEOUT_MS } from './support/commands';
import { type Deployment, withDeployment } from './support/deployment';

/** The number to which the Start commands grant the staff role. */
const STAFF_PHONE = '+919160912345';
const RENTER_PHONE = '+919876501234';

interface WorkerFixtures {
  deployment: Deployment;
  staffApi: ApiClient;
  vehicle: Vehicle;
}

const test = baseTest.extend<object, WorkerFixtures>({
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  // eslint-disable-next-line no-empty-pattern
  deployment: [({}, use) => withDeployment(use), { scope: 'worker', timeout: BUILD_TIMEOUT_MS }],
  staffApi: [
    async ({ deployment }, use) => use(await signInAsStaff(deployment)),
    { scope: 'worker' },
  ],
  vehicle: [async ({ staffApi }, use) => use(await addVehicle(staffApi)), { scope: 'worker' }],
  baseURL: ({ deployment }, use) => use(deployment.url),
});

// Otherwise each test after a failure would start a new worker and build again.
test.describe.configure({ mode: 'serial' });

async function signInAsStaff({ url, vendor }: Deployment) {
  const guestApi = createApiClient({ baseUrl: url, getToken: () => undefined });
  await guestApi.request('POST /auth/otp', { body: { phone: STAFF_PHONE } });
  const code = vendor.getSmsCode(STAFF_PHONE);
  const { token } = await guestApi.request('POST /auth/verify', {
    body: { phone: STAFF_PHONE, code, name: 'Sample staff A', dateOfBirth: '1990-01-15' },
  });
  return createApiClient({ baseUrl: url, getToken: () => token });
}

function addVehicle(staffApi: ApiClient) {
  return staffApi.request('POST /staff/vehicles', {
    body: {
      model: 'Classic 350',
      type: 'classic',
      licenceCategory: 'MCWG',
      plate: 'JK01 AB 1234',
      dayRate: 150_000,
      weekRate: 800_000,
      deposit: 500_000,
    },
  });
}

async function signUp(page: Page, { vendor }: Deployment) {
  const codeResponse = page.waitForResponse('**/auth/otp');
  await submitPhone(page, RENTER_PHONE);
  await codeResponse;
  await enterCode(page, vendor.getSmsCode(RENTER_PHONE));
  await submitProfile(page, 'Sample renter A', '20/04/1995');
}

test("a renter books, pays and is refunded through the operator's adapters", async ({
  page,
  context,
  deployment,
  staffApi,
  vehicle,
}) => {
  const { url, vendor } = deployment;
  const guard = createPageGuard(context, url);
  // A first sign-in is answered with profile_required.
  guard.allowHttpStatus(400);
  const flow = createBookingFlow(page);
  const today = toHubDate(Date.now());

  await page.goto('/');
  await flow.getCard(vehicle.model).click();
  await flow.openQuote(addHubDays(today, 7), addHubDays(today, 10));
  await flow.bookQuote();
  await signUp(page, deployment);
  await flow.bookQuote();
  await page.frameLocator('[title="Vendor checkout"]').getByRole('button').click();
  await page.waitForURL(/\/booking\/[\da-f-]{36}/);

  const { items } = await staffApi.request('GET /staff/bookings', { query: { q: RENTER_PHONE } });
  expect(items).toMatchObject([{ status: 'confirmed', advance: 132_800 }]);
  expect(vendor.webhookStatuses).toEqual([204]);

  await page.reload();
  await expect(flow.getText(vehicle.plate).first()).toBeVisible();

  await staffApi.request('POST /staff/bookings/:id/cancel', {
    params: { id: items[0].id },
    body: { reason: 'hub' },
  });
  expect([...vendor.orders.values()]).toMatchObject([{ amount: 132_800, refunded: 132_800 }]);
  expect(guard.listViolations()).toEqual(
    Array(3).fill(expect.stringContaining(`another host: ${vendor.settings.PAYMENT_URL}/checkout`)),
  );
});

test('a direct load opens each deep page', async ({ page, context, deployment, vehicle }) => {
  const guard = createPageGuard(context, deployment.url);
  const expectedTexts = {
    [`/app/vehicle/${vehicle.id}`]: vehicle.model,
    '/app/bookings': 'My bookings',
    '/app/sign-in': 'Mobile number',
  };
  for (const [pagePath, text] of Object.entries(expectedTexts)) {
    await page.goto(pagePath);
    await expect(createBookingFlow(page).getText(text).first()).toBeVisible();
    await expect(page).toHaveURL(pagePath);
  }
  expect(guard.listViolations()).toEqual([]);
});

test('a receipt renders with the production packages', async ({ staffApi, vehicle }) => {
  const date = addHubDays(toHubDate(Date.now()), 60);
  const { receipts } = await staffApi.request('POST /staff/bookings', {
    body: {
      vehicleId: vehicle.id,
      pickupAt: `${date}T10:00:00+05:30`,
      returnAt: `${date}T18:00:00+05:30`,
      name: 'नमूना किरायेदार',
      phone: '+919876505678',
      dateOfBirth: '1995-04-20',
      advanceMethod: 'cash',
    },
  });
  const pdf = await staffApi.request('GET /receipts/:id', {
    params: { id: receipts[0].id },
    responseType: 'arraybuffer',
  });
  expect(Buffer.from(pdf).toString('latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
});

test('the development controls do not exist', async ({ request }) => {
  expect((await request.get('/dev/sms', { params: { phone: STAFF_PHONE } })).status()).toBe(404);
  expect((await request.post('/dev/clock', { data: { now: null } })).status()).toBe(404);
});

test('no build or development package remains installed', ({ deployment }) => {
  const installed = ['dotenv', 'esbuild', 'expo', 'react-native', 'tsx', 'vitest'].filter((name) =>
    existsSync(path.join(deployment.directory, 'node_modules', name)),
  );
  expect(installed).toEqual([]);
});
