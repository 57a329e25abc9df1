import { HOUR_MS } from '@zoji/core';

import {
  createDuePickup,
  createDueReturn,
  createExtendedRide,
  createThreatenedPickup,
  recordPickup,
} from '../support/counter-scenarios';
import { chooseOption, fillPickupForm } from './support/counter';
import { expect, test } from './support/fixtures';

test('a pickup with no choices made marks each missing one', async ({ page, hub, openApp }) => {
  const { staff, booking } = await createDuePickup(hub);
  await openApp(`/staff/pickup/${booking.id}`, { session: staff });
  await page.getByRole('button', { name: 'Mark picked up' }).click();
  await expect(page.getByText('Choose one', { exact: true })).toHaveCount(4);
});

test('a missing payment method is scrolled into view', async ({ page, hub, openApp }) => {
  const { staff, booking } = await createDuePickup(hub);
  await openApp(`/staff/pickup/${booking.id}`, { session: staff });
  await chooseOption(page, 'Licence seen', 'Geared');
  await chooseOption(page, 'Photo ID seen', 'Passport');
  await page.getByRole('button', { name: 'Mark picked up' }).click();
  await expect(page.getByRole('radiogroup', { name: 'Deposit paid by' })).toBeInViewport();
});

test('a gearless licence is refused for a motorcycle as soon as it is chosen', async ({
  page,
  hub,
  openApp,
}) => {
  const { staff, booking } = await createDuePickup(hub);
  await openApp(`/staff/pickup/${booking.id}`, { session: staff });
  await chooseOption(page, 'Licence seen', 'Gearless');
  await expect(page.getByText('This bike needs a geared licence (MCWG).')).toBeVisible();
});

test('a bike that is still out blocks the pickup before payment', async ({
  page,
  hub,
  openApp,
}) => {
  const { staff, booking } = await createThreatenedPickup(hub);
  await openApp(`/staff/pickup/${booking.id}`, { session: staff });
  await expect(page.getByText(/still out on another booking/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mark picked up' })).toBeDisabled();
});

test('the condition is recorded as typed, after a failed attempt and a double tap', async ({
  page,
  hub,
  openApp,
  guard,
}) => {
  const { staff, booking } = await createDuePickup(hub);
  guard.allowHttpStatus(503);
  await page.route('**/pickup', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await openApp(`/staff/pickup/${booking.id}`, { session: staff });
  await fillPickupForm(page);
  await page.getByLabel('Odometer').fill('12,480.6 km');
  await chooseOption(page, 'Fuel', '3/4');
  await page.getByLabel('Existing marks').fill('Dent on the tank');
  await page.getByRole('button', { name: 'Mark picked up' }).click();
  await expect(page.getByText(/having trouble/)).toBeVisible();

  await page.getByRole('button', { name: 'Mark picked up' }).dblclick();
  await expect(page.getByTestId('handover-record')).toContainText(
    /12,480 km.*75%.*Dent on the tank/,
  );
});

test("a pickup that a colleague has just recorded shows the colleague's record", async ({
  page,
  hub,
  openApp,
  guard,
}) => {
  const { staff, booking } = await createDuePickup(hub);
  guard.allowHttpStatus(409);
  await page.route('**/pickup', async (route) => {
    await recordPickup(await hub.createStaff({ name: 'Sample staff B' }), booking);
    await route.fallback();
  });
  await openApp(`/staff/pickup/${booking.id}`, { session: staff });
  await fillPickupForm(page);
  await page.getByRole('button', { name: 'Mark picked up' }).click();
  await expect(page.getByText(/Nothing new was recorded/)).toBeVisible();
  await expect(page.getByTestId('handover-record')).toContainText('Sample staff B');
});

test('an untouched pickup form is left without a question', async ({ page, hub, openApp }) => {
  const { staff, booking } = await createDuePickup(hub);
  await openApp(`/staff/pickup/${booking.id}`, { session: staff });
  await expect(page.getByText('Check the originals')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('leaving typed damage notes asks first', async ({ page, hub, openApp }) => {
  const { staff, booking } = await createDueReturn(hub);
  await openApp(`/staff/return/${booking.id}`, { session: staff });
  await page.getByLabel('Damage notes').fill('Bent lever');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('a late return says how late it is', async ({ page, hub, openApp }) => {
  const { staff, booking } = await createDueReturn(hub, 5 * HOUR_MS);
  await openApp(`/staff/return/${booking.id}`, { session: staff });
  await expect(page.getByText('5 hours late')).toBeVisible();
});

test('more than the deposit cannot be refunded', async ({ page, hub, openApp }) => {
  const { staff, booking } = await createDueReturn(hub);
  await openApp(`/staff/return/${booking.id}`, { session: staff });
  await page.getByLabel('Deposit refunded').fill('5000.50');
  await page.getByRole('button', { name: 'Mark returned' }).click();
  await expect(page.getByText('That is more than the deposit collected')).toBeVisible();
});

test('keeping part of the deposit needs a note, which the renter sees', async ({
  page,
  hub,
  openApp,
}) => {
  const { staff, renter, booking } = await createDueReturn(hub);
  await openApp(`/staff/return/${booking.id}`, { session: staff });
  await page.getByLabel('Deposit refunded').fill('₹4,200');
  await page.getByRole('button', { name: 'Mark returned' }).click();
  await expect(page.getByText('Say why part of the deposit is kept')).toBeVisible();
  await page.getByLabel('Damage notes').fill('Left mirror broken');
  await page.getByRole('button', { name: 'Mark returned' }).click();
  await expect(page.getByRole('heading', { name: 'Returned' })).toBeVisible();

  await openApp(`/booking/${booking.id}`, { session: renter });
  await expect(page.getByTestId('handover-record')).toContainText(
    /₹800.*Left mirror broken.*₹4,200/,
  );
});

test('missing gear prompts a stock correction', async ({ page, hub, openApp }) => {
  const { staff, booking } = await createDueReturn(hub);
  await openApp(`/staff/return/${booking.id}`, { session: staff });
  await page.getByRole('button', { name: 'Remove Touring jacket' }).click();
  await page.getByRole('button', { name: 'Mark returned' }).click();
  await page.getByRole('button', { name: 'Set to 4' }).click();
  await expect(page.getByText('Corrected')).toBeVisible();
  const { items } = await staff.api.request('GET /staff/gear');
  expect(items.find(({ id }) => id === booking.gear[0].gearItemId)?.stock).toBe(4);
});

test('the return collects an extension', async ({ page, hub, openApp }) => {
  const { staff, booking } = await createExtendedRide(hub);
  await openApp(`/staff/return/${booking.id}`, { session: staff });
  await page.getByRole('button', { name: 'Mark returned' }).click();
  await expect(page.getByText('Choose one', { exact: true })).toBeVisible();
  await chooseOption(page, 'Extension paid by', 'UPI');
  await page.getByRole('button', { name: 'Mark returned' }).click();
  await expect(page.getByTestId('handover-record')).toContainText('₹1,947 · UPI');
});

test('opening the booking from a form and starting again keeps what was typed', async ({
  page,
  hub,
  openApp,
}) => {
  const { staff, booking } = await createDuePickup(hub);
  await openApp(`/staff/booking/${booking.id}`, { session: staff });
  await page.getByRole('button', { name: 'Start pickup' }).click();
  await page.getByLabel('Existing marks').fill('Dent on the tank');
  await page.getByRole('button', { name: 'Booking', exact: true }).click();
  await page.getByRole('button', { name: 'Start pickup' }).click();
  await expect(page.getByRole('textbox', { name: 'Existing marks' })).toHaveValue(
    'Dent on the tank',
  );
});

test('a return shows the method of its refund without scrolling', async ({
  page,
  hub,
  openApp,
}) => {
  const { staff, booking } = await createDueReturn(hub);
  await openApp(`/staff/return/${booking.id}`, { session: staff });
  await expect(page.getByText('Give back · Cash')).toBeInViewport();
});
