import type { Page } from '@playwright/test';
import { HOUR_MS } from '@zoji/core';

import { createBookingScenarios } from '../support/booking-scenarios';
import { expect, test, type AppFixtures } from './support/fixtures';

async function openCancelSheet(
  { page, hub, openApp }: Pick<AppFixtures, 'hub' | 'openApp'> & { page: Page },
  hoursToPickup: number,
) {
  const { renter, createConfirmed, readBooking } = await createBookingScenarios(hub);
  const booking = await createConfirmed();
  await hub.setClock(Date.parse(booking.pickupAt) - hoursToPickup * HOUR_MS);
  await openApp('/bookings', { session: renter });
  await page.getByTestId('booking-card').click();
  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await expect(page.getByTestId('refund-amount')).toBeVisible();
  return { booking, readBooking };
}

test('cancelling 72 hours before pickup refunds the whole advance', async ({
  page,
  hub,
  openApp,
}) => {
  const { booking, readBooking } = await openCancelSheet({ page, hub, openApp }, 72);
  await expect(page.getByTestId('refund-amount')).toContainText('You get back₹1,460');

  await page.getByRole('button', { name: 'Cancel and refund ₹1,460' }).click();

  await expect(page.getByRole('heading', { name: 'Booking cancelled' })).toBeVisible();
  await expect(page.getByTestId('payment-list')).toContainText('Refund sent₹1,460');
  expect(await readBooking(booking)).toMatchObject({
    status: 'cancelled',
    payments: [{ kind: 'advance' }, { kind: 'refund', amount: 146_000, status: 'refunded' }],
  });
});

test('a cancelled booking moves from Upcoming to Past', async ({ page, hub, openApp }) => {
  await openCancelSheet({ page, hub, openApp }, 72);
  await page.getByRole('button', { name: 'Cancel and refund' }).click();

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Nothing coming up' })).toBeVisible();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByTestId('booking-card')).toContainText('₹1,460 refund');
});

test('the preview 30 hours before pickup shows half of the advance', async ({
  page,
  hub,
  openApp,
}) => {
  await openCancelSheet({ page, hub, openApp }, 30);

  await expect(page.getByTestId('refund-amount')).toContainText('You get back₹730');
  await expect(page.getByRole('dialog')).toContainText('50% of the advance is refunded');
});

test('a tier that changes under the open sheet cancels nothing and shows the new refund', async ({
  page,
  hub,
  openApp,
  guard,
}) => {
  guard.allowHttpStatus(409);
  const { booking, readBooking } = await openCancelSheet({ page, hub, openApp }, 48);
  await hub.setClock(Date.parse(booking.pickupAt) - 48 * HOUR_MS + 1000);

  await page.getByRole('button', { name: 'Cancel and refund ₹1,460' }).click();

  await expect(page.getByRole('alert')).toContainText('The refund has changed');
  await expect(page.getByRole('button', { name: 'Cancel and refund ₹730' })).toBeVisible();
  expect((await readBooking(booking)).status).toBe('confirmed');
});

test('releasing an unpaid hold cancels it', async ({ page, hub, openApp }) => {
  const { renter, createHeld, readBooking } = await createBookingScenarios(hub);
  const hold = await createHeld();
  await openApp(`/booking/${hold.id}`, { session: renter });

  await page.getByRole('button', { name: 'Release hold' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Release hold' }).click();

  await expect(page.getByText('You released this hold')).toBeVisible();
  expect(await readBooking(hold)).toMatchObject({ status: 'cancelled', payments: [] });
});

test('releasing a hold whose payment has just arrived keeps the booking', async ({
  page,
  hub,
  openApp,
  guard,
}) => {
  guard.allowHttpStatus(409);
  const { renter, createOrder } = await createBookingScenarios(hub);
  await hub.setClock(await hub.getHubInstant(1, '08:00'));
  const hold = await hub.createHold(renter, { pickupAt: await hub.getHubInstant(0, '14:00') });
  const orderId = await createOrder(hold);
  await page.route('**/bookings/*/cancel', async (route) => {
    await hub.settleOrder(orderId, 'paid');
    await route.continue();
  });
  await openApp(`/booking/${hold.id}`, { session: renter });

  await page.getByRole('button', { name: 'Release hold' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Release hold' }).click();

  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
});
