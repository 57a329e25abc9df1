import type { Page } from '@playwright/test';
import { formatBookingCode } from '@zoji/core';

import type { Account } from '../support/hub';
import { createPhoneNumber } from '../support/insert-account';
import { createBookingFlow } from './support/booking-flow';
import { finishPayment, signIn, submitProfile } from './support/checkout-steps';
import { expect, test, type AppFixtures } from './support/fixtures';

/** Opens the quote for three days and one jacket: total ₹5,841, advance ₹1,460. */
async function openQuote(
  { page, hub, openApp }: Pick<AppFixtures, 'hub' | 'openApp'> & { page: Page },
  session?: Account,
) {
  await hub.setClock('2027-06-01T09:00:00+05:30');
  const [vehicle, jacket] = await Promise.all([hub.createVehicle(), hub.createGear()]);
  const flow = createBookingFlow(page);
  await openApp(`/vehicle/${vehicle.id}`, { session });
  await flow.openQuote('2027-06-10', '2027-06-13', [jacket.name]);
  return flow;
}

async function listBookings(renter: Account) {
  return (await renter.api.request('GET /bookings/mine', { query: {} })).items;
}

test('a guest who taps Book signs in and returns to the same quote, ticks kept', async ({
  page,
  hub,
  openApp,
  guard,
}) => {
  guard.allowHttpStatus(400);
  const flow = await openQuote({ page, hub, openApp });

  await flow.bookQuote();
  await expect(page.getByText('Your quote is saved')).toBeVisible();
  await signIn(page, createPhoneNumber());
  await submitProfile(page, 'Sample renter A', '20/04/1995');

  await expect(flow.getTestId('price-total')).toContainText('₹5,841');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
});

test('a 401 at Book leads through sign-in back to the same quote', async ({
  page,
  hub,
  openApp,
  network,
  guard,
}) => {
  guard.allowHttpStatus(401);
  const renter = await hub.createRenter();
  const flow = await openQuote({ page, hub, openApp }, renter);
  await network.runBeforeRequest(/^\/bookings$/, () => renter.api.request('POST /auth/sign-out'));

  await flow.bookQuote();
  await signIn(page, renter.user.phone);
  await flow.getButton('Book').click();

  await expect(page.getByRole('dialog').getByRole('button', { name: 'Pay ₹1,460' })).toBeVisible();
});

test('a session that expires during a hold leads through sign-in back to that hold', async ({
  page,
  hub,
  openApp,
  guard,
}) => {
  guard.allowHttpStatus(401, 409);
  const renter = await hub.createRenter();
  const flow = await openQuote({ page, hub, openApp }, renter);
  await flow.bookQuote();
  await finishPayment(page, 'failed');
  await expect(flow.getButton('Retry payment')).toBeVisible();

  await renter.api.request('POST /auth/sign-out');
  await page.reload();
  await flow.getButton('Sign in').click();
  await signIn(page, renter.user.phone);

  await expect(flow.getButton('Pay advance')).toBeVisible();
  await expect(flow.getText('just booked')).toBeHidden();
});

test('a successful payment confirms the booking, with its QR code, under Upcoming', async ({
  page,
  hub,
  openApp,
}) => {
  const renter = await hub.createRenter();
  const flow = await openQuote({ page, hub, openApp }, renter);

  await flow.bookQuote();
  await finishPayment(page, 'paid');

  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
  const code = formatBookingCode((await listBookings(renter))[0]!.code);
  await expect(page.getByRole('img', { name: `QR code of booking ${code}` })).toBeVisible();
  await flow.getButton('Back').click();
  await page.getByRole('tab', { name: 'My bookings' }).click();
  await expect(page.getByRole('tab', { name: 'Upcoming', selected: true })).toBeVisible();
  await expect(page.getByTestId('booking-card')).toContainText(code);
});

test('a failed payment returns to Quote, and a retry pays for the same hold', async ({
  page,
  hub,
  openApp,
}) => {
  const renter = await hub.createRenter();
  const flow = await openQuote({ page, hub, openApp }, renter);
  await flow.bookQuote();

  await finishPayment(page, 'failed');
  await expect(page.getByRole('alert')).toContainText('Your bike is still held');
  await expect(page.getByRole('timer')).toContainText(/1[45]:\d\d/);
  await flow.getButton('Retry payment').click();
  await finishPayment(page, 'paid');

  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
  expect(await listBookings(renter)).toMatchObject([
    { payments: [{ status: 'failed' }, { status: 'paid' }] },
  ]);
});

test('an unknown result shows Confirming payment until a poll finds it paid', async ({
  page,
  hub,
  openApp,
}) => {
  const flow = await openQuote({ page, hub, openApp }, await hub.createRenter());
  await flow.bookQuote();

  await finishPayment(page, 'unknown');

  await expect(page.getByRole('heading', { name: 'Confirming payment…' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
});

test('a failed order that turns paid opens the pass from Quote', async ({ page, hub, openApp }) => {
  const renter = await hub.createRenter();
  const flow = await openQuote({ page, hub, openApp }, renter);
  await flow.bookQuote();
  await finishPayment(page, 'failed');
  await expect(flow.getButton('Retry payment')).toBeVisible();

  await hub.settleOrder((await listBookings(renter))[0]!.payments[0]!.providerOrderId!, 'paid');

  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible({
    timeout: 30_000,
  });
});
