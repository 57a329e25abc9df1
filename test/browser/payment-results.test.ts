import type { Page } from '@playwright/test';
import { MINUTE_MS } from '@zoji/core';

import { createBookingScenarios } from '../support/booking-scenarios';
import { detachSheetFromProvider, finishPayment } from './support/checkout-steps';
import { expect, test, type AppFixtures } from './support/fixtures';

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });

/** Opens the sheet for a hold. The test, not the sheet, decides what the provider reports. */
async function openDetachedSheet({
  page,
  hub,
  openApp,
}: Pick<AppFixtures, 'hub' | 'openApp'> & { page: Page }) {
  const { renter, createHeld, createOrder, readBooking } = await createBookingScenarios(hub);
  const hold = await createHeld();
  const orderId = await createOrder(hold);
  await detachSheetFromProvider(page);
  await openApp(`/booking/${hold.id}`, { session: renter });
  await page.getByRole('button', { name: 'Pay ₹1,460' }).click();
  await expect(getHeading(page, 'Test payment')).toBeVisible();
  return { hold, orderId, readBooking };
}

test('a hold resumes from My bookings after a restart during payment', async ({
  page,
  hub,
  openApp,
}) => {
  await openDetachedSheet({ page, hub, openApp });
  await page.unrouteAll();

  await openApp('/bookings');
  await expect(page.getByRole('timer')).toContainText(/1[34]:\d\d/);
  await page.getByRole('button', { name: 'Pay ₹1,460' }).click();
  await finishPayment(page, 'paid');

  await expect(getHeading(page, 'Booking confirmed')).toBeVisible();
});

test('the sheet says failed but the provider paid: confirmed and charged once', async ({
  page,
  hub,
  openApp,
}) => {
  const { hold, orderId, readBooking } = await openDetachedSheet({ page, hub, openApp });
  await hub.settleOrder(orderId, 'paid', { notify: false });

  await finishPayment(page, 'failed');

  await expect(getHeading(page, 'Booking confirmed')).toBeVisible();
  expect((await readBooking(hold)).payments).toMatchObject([{ status: 'paid', amount: 146_000 }]);
});

test('the sheet says paid but the provider does not: polling continues after a restart', async ({
  page,
  hub,
  openApp,
}) => {
  const { orderId } = await openDetachedSheet({ page, hub, openApp });
  await finishPayment(page, 'paid');
  await expect(getHeading(page, 'Confirming payment…')).toBeVisible();

  await page.reload();
  await expect(getHeading(page, 'Confirming payment…')).toBeVisible();
  await expect(page.getByTestId('booking-qr')).toBeHidden();
  await hub.settleOrder(orderId, 'paid', { notify: false });

  await expect(getHeading(page, 'Booking confirmed')).toBeVisible();
});

test('an unknown result that turns failed offers a retry', async ({ page, hub, openApp }) => {
  const { orderId } = await openDetachedSheet({ page, hub, openApp });
  await finishPayment(page, 'unknown');

  await hub.settleOrder(orderId, 'failed');

  await expect(page.getByRole('alert')).toContainText('Payment didn’t go through');
  await expect(page.getByRole('button', { name: 'Pay ₹1,460' })).toBeEnabled();
});

test('a result that never arrives offers Pay again, which reuses the order', async ({
  page,
  hub,
  openApp,
}) => {
  const { hold, readBooking } = await openDetachedSheet({ page, hub, openApp });
  await finishPayment(page, 'unknown');
  await expect(getHeading(page, 'Confirming payment…')).toBeVisible();
  await page.unrouteAll();

  await hub.setClock(Date.now() + MINUTE_MS);
  await page.getByRole('button', { name: 'Pay again' }).click();
  await finishPayment(page, 'paid');

  await expect(getHeading(page, 'Booking confirmed')).toBeVisible();
  expect((await readBooking(hold)).payments).toHaveLength(1);
});

test('a renter who pays and loses signal is not told that the hold expired', async ({
  page,
  hub,
  openApp,
  network,
}) => {
  const { orderId } = await openDetachedSheet({ page, hub, openApp });
  await network.disconnectApi();
  await hub.settleOrder(orderId, 'paid');
  await finishPayment(page, 'paid');
  await expect(getHeading(page, 'Confirming payment…')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 60 * MINUTE_MS);
  await page.reload();
  await expect(page.getByTestId('ticket')).toContainText('We can’t check without a connection');
  await network.goOnline();

  await expect(getHeading(page, 'Booking confirmed')).toBeVisible();
});

test('a hold expires on screen, and Book again reopens its quote', async ({
  page,
  hub,
  openApp,
}) => {
  const { renter, createHeld } = await createBookingScenarios(hub);
  const hold = await createHeld();
  await openApp(`/booking/${hold.id}`, { session: renter });
  await expect(page.getByRole('timer')).toBeVisible();

  await hub.setClock(hold.holdExpiresAt);
  await expect(getHeading(page, 'Hold expired')).toBeVisible({ timeout: 30_000 });
  await page.getByRole('button', { name: 'Book again' }).click();

  await expect(getHeading(page, 'Your quote')).toBeVisible();
  await expect(page.getByTestId('price-total').filter({ visible: true })).toContainText('₹5,841');
});

test('money that arrives after another renter took the bike is refunded, with the reason', async ({
  page,
  hub,
  openApp,
}) => {
  const { hold, orderId } = await openDetachedSheet({ page, hub, openApp });
  await finishPayment(page, 'unknown');
  await expect(getHeading(page, 'Confirming payment…')).toBeVisible();

  await hub.setClock(hold.holdExpiresAt);
  await hub.createHold(await hub.createRenter(), { vehicleId: hold.vehicleId });
  await hub.settleOrder(orderId, 'paid');

  await expect(getHeading(page, 'Payment arrived too late')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByTestId('refund-amount')).toContainText('Refunded₹1,460');
});
