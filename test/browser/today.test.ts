import { DAY_MS } from '@zoji/core';

import {
  createDuePickup,
  createFutureBooking,
  createNoShow,
  createThreatenedPickup,
  readBooking,
  recordPickup,
} from '../support/counter-scenarios';
import { createPhoneNumber } from '../support/insert-account';
import { expect, test } from './support/fixtures';
import { startRefundOutage } from './support/refund-outage';

test('a hub with no details is shown what to set up', async ({ page, hub, openApp }) => {
  await openApp('/today', { session: await hub.createStaff() });
  await expect(page.getByTestId('setup-checklist')).toContainText('Add the hub’s details');
});

test("Today shows a colleague's pickup without a reload", async ({ page, hub, openApp }) => {
  const { staff, booking } = await createDuePickup(hub);
  await page.clock.install();
  await openApp('/today', { session: staff });
  const row = page.getByTestId('pickups').getByRole('button', { name: booking.vehicle.plate });
  await expect(row).toContainText('Collect ₹9,381');
  await recordPickup(staff, booking);
  await page.clock.fastForward('00:15');
  await expect(row).toContainText('Picked up');
});

test('the next day lists its gear to pack', async ({ page, hub, openApp }) => {
  const stove = await hub.createGear({ name: 'Camp stove' });
  const { staff, booking } = await createFutureBooking(hub, {
    gear: [{ gearItemId: stove.id, qty: 3 }],
  });
  await hub.setClock(Date.parse(booking.pickupAt) - DAY_MS);
  await openApp('/today', { session: staff });
  await expect(page.getByTestId('pickups')).toBeVisible();
  await page.getByRole('button', { name: 'Next day' }).click();
  await expect(page.getByTestId('gear-list')).toContainText('Camp stove× 3');
});

test('an overdue bike is shown with the booking that it threatens', async ({
  page,
  hub,
  openApp,
}) => {
  const { staff, booking } = await createThreatenedPickup(hub);
  await openApp('/today', { session: staff });
  const alert = page.getByTestId('overdue-ride').filter({ hasText: booking.vehicle.plate });
  await expect(alert).toContainText(/24 hours overdue.*at risk.*Today, 10:00 · Sample renter B/);
});

test('a search by plate opens the pickup that is due', async ({ page, hub, openApp }) => {
  const { staff, booking } = await createDuePickup(hub);
  await openApp('/today', { session: staff });
  await page.getByRole('searchbox').fill(booking.vehicle.plate.toLowerCase());
  await page
    .getByTestId('search-results')
    .getByRole('button', { name: booking.vehicle.plate })
    .click();
  await expect(page.getByRole('button', { name: 'Mark picked up' })).toBeVisible();
});

test('choosing another day ends a search', async ({ page, hub, openApp }) => {
  await openApp('/today', { session: await hub.createStaff() });
  await page.getByRole('searchbox').fill('K7M4');
  await page.getByRole('button', { name: 'Next day' }).click();
  await expect(page.getByTestId('pickups')).toBeVisible();
});

test('the hub cancels with a full refund and a reason that the renter sees', async ({
  page,
  hub,
  openApp,
}) => {
  const { staff, renter, booking } = await createDuePickup(hub);
  await openApp(`/staff/booking/${booking.id}`, { session: staff });
  await page.getByRole('button', { name: 'Cancel and refund' }).click();
  await page.getByLabel('Reason').fill('The pass is closed');
  await page.getByRole('button', { name: 'Cancel and refund ₹1,460' }).click();
  await expect(page.getByText('The hub cancelled this booking')).toBeVisible();

  await openApp(`/booking/${booking.id}`, { session: renter });
  await expect(page.getByText('The pass is closed')).toBeVisible();
  await expect(page.getByTestId('payment-list')).toContainText(/Refund.*₹1,460/);
});

test('a no-show is released from Today with no refund', async ({ page, hub, openApp }) => {
  const { staff, booking } = await createNoShow(hub);
  await openApp('/today', { session: staff });
  const task = page.getByTestId('task').filter({ hasText: booking.vehicle.model });
  await task.getByRole('button', { name: 'Release' }).click();
  await page.getByRole('button', { name: 'Release with no refund' }).click();
  await expect(task).toBeHidden();
  expect(await readBooking(staff, booking)).toMatchObject({
    endReason: 'no_show',
    payments: [{ kind: 'advance' }],
  });
});

test('a refund that keeps failing is retried from Today', async ({
  page,
  hub,
  server,
  openApp,
}) => {
  const { staff, booking } = await createFutureBooking(hub);
  const endOutage = await startRefundOutage(server.databaseUrl);
  const { payments } = await staff.api.request('POST /staff/bookings/:id/cancel', {
    params: { id: booking.id },
    body: { reason: 'hub' },
  });
  await staff.api.request('POST /staff/refunds/:id/retry', { params: { id: payments[1].id } });

  await openApp('/today', { session: staff });
  const task = page.getByTestId('task').filter({ hasText: '₹1,460 refund has not gone through' });
  await task.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('The refund failed again')).toBeVisible();

  // Ending the outage on the request keeps the background job from sending the refund first.
  await page.route('**/retry', (route) => endOutage().then(() => route.fallback()));
  await task.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Refund sent')).toBeVisible();
  await expect(task).toBeHidden();
});

test('the refund of a walk-in advance is paid out from Today', async ({ page, hub, openApp }) => {
  const staff = await hub.createStaff();
  const booking = await staff.api.request('POST /staff/bookings', {
    body: {
      vehicleId: (await hub.createVehicle()).id,
      pickupAt: await hub.getHubInstant(1),
      returnAt: await hub.getHubInstant(2),
      name: 'Sample walk-in',
      phone: createPhoneNumber(),
      dateOfBirth: '1990-01-15',
      advanceMethod: 'cash',
    },
  });
  await staff.api.request('POST /staff/bookings/:id/cancel', {
    params: { id: booking.id },
    body: { reason: 'hub' },
  });

  await openApp('/today', { session: staff });
  await page.getByRole('button', { name: 'Pay out', exact: true }).click();
  await page.getByRole('radio', { name: 'UPI' }).click();
  await page.getByRole('button', { name: 'Record payout' }).click();
  await expect(page.getByText('Payout recorded')).toBeVisible();
  expect((await readBooking(staff, booking)).payments[1]).toMatchObject({
    status: 'refunded',
    method: 'upi',
  });
});
