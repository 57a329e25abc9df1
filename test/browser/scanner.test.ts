import { DAY_MS, formatBookingCode, MINUTE_MS, toIsoString } from '@zoji/core';
import QRCode from 'qrcode';

import { createDuePickup, createFutureBooking, readBooking } from '../support/counter-scenarios';
import { createLaunchOptions } from './support/chromium';
import { fillPickupForm } from './support/counter';
import { FAKE_CAMERA_ARGUMENTS, SCAN_TIMEOUT, setCameraImage } from './support/fake-camera';
import { expect, test } from './support/fixtures';

test.use({ launchOptions: createLaunchOptions(FAKE_CAMERA_ARGUMENTS) });

async function isVehicleFreeAt(hub, vehicleId: string, pickupAt: number) {
  const query = { from: toIsoString(pickupAt), to: toIsoString(pickupAt + DAY_MS) };
  const { items } = await hub.guestApi.request('GET /vehicles', { query });
  return items.some(({ id }) => id === vehicleId);
}

/** Acceptance check 11, from Today. `openBooking` finds the booking on the scanner screen. */
async function checkPickupAndReturn({ page, hub }, { renter, booking }, openBooking) {
  await openBooking();
  await expect(page.getByText('₹4,381', { exact: true })).toBeVisible(SCAN_TIMEOUT);
  await expect(page.getByText('₹5,000', { exact: true })).toBeVisible();
  await fillPickupForm(page);
  await page.getByRole('button', { name: 'Mark picked up' }).click();
  await expect(page.getByRole('heading', { name: 'Picked up' })).toBeVisible();
  expect(await readBooking(renter, booking)).toMatchObject({
    status: 'picked_up',
    counterRecord: { balanceCollected: 438_100, balanceMethod: 'upi', depositCollected: 500_000 },
  });
  await page.getByRole('button', { name: 'Done' }).click();

  await hub.setClock(booking.returnAt);
  await openBooking();
  await page.getByRole('button', { name: 'Mark returned' }).click();
  await expect(page.getByRole('heading', { name: 'Returned' })).toBeVisible();
  const bufferEndsAt = Date.parse(booking.returnAt) + DAY_MS;
  expect(await isVehicleFreeAt(hub, booking.vehicleId, bufferEndsAt - 30 * MINUTE_MS)).toBe(false);
  expect(await isVehicleFreeAt(hub, booking.vehicleId, bufferEndsAt)).toBe(true);
}

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test("acceptance check 11: staff scan the renter's QR for the pickup and the return", async ({
    page,
    hub,
    openApp,
  }) => {
    const scenario = await createDuePickup(hub);
    await openApp(`/booking/${scenario.booking.id}`, { session: scenario.renter });
    await setCameraImage(await page.getByLabel(/^QR code of booking/).screenshot());

    await openApp('/today', { session: scenario.staff });
    await checkPickupAndReturn({ page, hub }, scenario, () =>
      page.getByRole('button', { name: 'Scan a booking' }).click(),
    );
  });

  test('a foreign QR code says so', async ({ page, hub, openApp }) => {
    await setCameraImage(await QRCode.toBuffer('upi://pay?pa=shop@example'));
    await openApp('/staff/scan', { session: await hub.createStaff() });
    await expect(page.getByText('That QR code is not a Zoji booking.')).toBeVisible(SCAN_TIMEOUT);
  });

  test('an unknown code that stays in view is looked up once', async ({ page, hub, openApp }) => {
    const lookups: string[] = [];
    page.on('request', (request) => {
      if (request.url().includes('/staff/bookings?')) lookups.push(request.url());
    });
    await setCameraImage(await QRCode.toBuffer('K7M4XQ2P'));
    await openApp('/staff/scan', { session: await hub.createStaff() });
    await expect(page.getByText('No booking has the code K7M4 XQ2P.')).toBeVisible(SCAN_TIMEOUT);
    // The scanner decodes a frame every 300 ms.
    await page.waitForTimeout(1500);
    expect(lookups).toHaveLength(1);
  });

  test('a booking for another day says so and offers no pickup', async ({ page, hub, openApp }) => {
    const { staff, booking } = await createFutureBooking(hub);
    await setCameraImage(await QRCode.toBuffer(booking.code));
    await openApp('/staff/scan', { session: staff });
    await expect(page.getByText(/^Pickup is on .*, not today$/)).toBeVisible(SCAN_TIMEOUT);
    await expect(page.getByRole('button', { name: 'Start pickup' })).toBeHidden();
  });

  test('a cancelled booking says so', async ({ page, hub, openApp }) => {
    const { staff, renter, booking } = await createDuePickup(hub);
    await renter.api.request('POST /bookings/:id/cancel', { params: { id: booking.id }, body: {} });
    await setCameraImage(await QRCode.toBuffer(booking.code));
    await openApp('/staff/scan', { session: staff });
    await expect(page.getByText('The renter cancelled this booking')).toBeVisible(SCAN_TIMEOUT);
  });
});

test.describe('with the camera denied', () => {
  test('acceptance check 11: staff type the code for the pickup and the return', async ({
    page,
    hub,
    openApp,
  }) => {
    const scenario = await createDuePickup(hub);
    await openApp('/today', { session: scenario.staff });
    await checkPickupAndReturn({ page, hub }, scenario, async () => {
      await page.getByRole('button', { name: 'Scan a booking' }).click();
      await expect(page.getByLabel('Booking code')).toBeFocused();
      await page.keyboard.type(formatBookingCode(scenario.booking.code).toLowerCase());
      await page.keyboard.press('Enter');
    });
  });

  test('a mistyped code names the characters that no code has', async ({ page, hub, openApp }) => {
    await openApp('/staff/scan', { session: await hub.createStaff() });
    await page.getByLabel('Booking code').fill('K7M4 XO2P');
    await page.getByRole('button', { name: 'Find booking' }).click();
    await expect(page.getByText(/never 0, 1, I, L or O/)).toBeVisible();
  });
});
