import type { Page } from '@playwright/test';
import { DAY_MS, formatBookingCode } from '@zoji/core';

import { createBookingScenarios } from '../support/booking-scenarios';
import { signIn } from './support/checkout-steps';
import { expect, test } from './support/fixtures';

const readStorage = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test('a pass that was never opened shows with its map 30 days on, with the API unreachable', async ({
  page,
  hub,
  openApp,
  network,
}) => {
  const renter = await hub.createRenter();
  const booking = await hub.createPaidBooking(renter, { pickupAt: await hub.getHubInstant(33) });
  await (
    await hub.createStaff()
  ).api.request('PATCH /staff/settings', {
    body: { hubAddress: 'TRC Road, Srinagar', hubLatitude: 34.0742, hubLongitude: 74.8244 },
  });
  await openApp('/', { session: renter });
  await expect.poll(() => readStorage(page)).toContain(booking.code);
  await expect.poll(() => readStorage(page)).toContain('TRC Road');

  await network.disconnectApi();
  await page.clock.setSystemTime(Date.now() + 30 * DAY_MS);
  await openApp('/bookings');
  await page.getByTestId('booking-card').click();

  await expect(page.getByRole('img', { name: formatBookingCode(booking.code) })).toBeVisible();
  await expect(page.frameLocator('iframe').locator('.leaflet-tile-loaded').first()).toBeVisible();
});

test('bookings beyond the first page and in an unopened tab open offline', async ({
  page,
  hub,
  openApp,
  network,
}) => {
  const { renter, createByPhase } = await createBookingScenarios(hub);
  const oldestBooking = await createByPhase.cancelled();
  for (let count = 0; count < 10; count += 1) await createByPhase.cancelled();
  await openApp('/', { session: renter });
  await expect.poll(() => readStorage(page)).toContain(oldestBooking.code);

  await network.disconnectApi();
  await openApp(`/booking/${oldestBooking.id}`);

  await expect(page.getByRole('heading', { name: 'Booking cancelled' })).toBeVisible();
});

test('Cancel is disabled offline and says why', async ({ page, hub, openApp, network }) => {
  const { renter, createConfirmed } = await createBookingScenarios(hub);
  await openApp(`/booking/${(await createConfirmed()).id}`, { session: renter });
  await expect(page.getByTestId('booking-qr')).toBeVisible();

  await network.goOffline();

  await expect(page.getByRole('button', { name: 'Cancel', exact: true })).toBeDisabled();
  await expect(page.getByText('You’re offline. Connect to cancel.')).toBeVisible();
});

test('a second account on the device sees nothing of the first', async ({
  page,
  hub,
  openApp,
  guard,
}) => {
  guard.allowHttpStatus(404);
  const { renter, createConfirmed } = await createBookingScenarios(hub);
  const booking = await createConfirmed();
  await openApp('/bookings', { session: renter });
  await page.getByTestId('booking-card').click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('tab', { name: 'My bookings' }).click();
  await page.getByRole('button', { name: 'Booked before? Sign in' }).click();
  await signIn(page, (await hub.createRenter()).user.phone);

  await expect(page.getByRole('heading', { name: 'No bookings yet' })).toBeVisible();
  expect(await readStorage(page)).not.toMatch(new RegExp(`${booking.code}|${booking.id}`));
  await openApp(`/booking/${booking.id}`);
  await expect(page.getByRole('heading', { name: 'No such booking' })).toBeVisible();
});

test('a returned booking ends with quoted, paid and deposit returned', async ({
  page,
  hub,
  openApp,
}) => {
  const { renter, createByPhase } = await createBookingScenarios(hub);

  await openApp(`/booking/${(await createByPhase.returned()).id}`, { session: renter });

  await expect(page.getByTestId('handover-record')).toContainText(
    'Deposit kept₹400NotesRight mirror crackedQuoted₹5,841Paid₹5,841Deposit returnedCash₹4,600',
  );
});

test('a booking cancelled by the hub shows its note and the full refund', async ({
  page,
  hub,
  openApp,
}) => {
  const { renter, createByPhase } = await createBookingScenarios(hub);

  await openApp(`/booking/${(await createByPhase.cancelled_by_hub()).id}`, { session: renter });

  await expect(page.getByTestId('ticket')).toContainText('The clutch failed its check');
  await expect(page.getByTestId('refund-amount')).toContainText('Refunded₹1,460');
});

test('a phone offline since before pickup does not report the pickup as missed', async ({
  page,
  hub,
  openApp,
  network,
}) => {
  const { renter, createConfirmed } = await createBookingScenarios(hub);
  const booking = await createConfirmed();
  await openApp(`/booking/${booking.id}`, { session: renter });
  await expect.poll(() => readStorage(page)).toContain(booking.code);

  await network.disconnectApi();
  await page.clock.setSystemTime(Date.parse(booking.pickupAt) + DAY_MS);
  await page.reload();

  await expect(page.getByText('Offline — this is your saved pass')).toBeVisible();
  await expect(page.getByTestId('ticket')).toContainText('Booking confirmedPickup was');
});

test('a phone offline since before the return does not report the ride as overdue', async ({
  page,
  hub,
  openApp,
  network,
}) => {
  const { renter, createByPhase } = await createBookingScenarios(hub);
  const booking = await createByPhase.picked_up();
  await openApp(`/booking/${booking.id}`, { session: renter });
  await expect.poll(() => readStorage(page)).toContain(booking.code);

  await network.disconnectApi();
  await page.clock.setSystemTime(Date.parse(booking.returnAt) + DAY_MS);
  await page.reload();

  await expect(page.getByTestId('ticket')).toContainText('On the roadWas due back');
});
