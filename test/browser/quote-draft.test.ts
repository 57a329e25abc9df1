import type { Page } from '@playwright/test';

import { finishPayment } from './support/checkout-steps';
import { expect, RIDE_DATES, test } from './support/flow-fixtures';

async function expectSavedQuote(page: Page) {
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await expect(page.getByTestId('price-total')).toContainText('₹5,841');
}

for (const route of ['/booking/gear', '/booking/quote']) {
  test(`a link to ${route} without a draft leads to Browse`, async ({ openApp, flow, vehicle }) => {
    await openApp(route);

    await flow.getButton('Browse bikes').click();

    await expect(flow.getCard(vehicle.model)).toBeVisible();
  });
}

test.describe("a renter's saved quote", () => {
  test.beforeEach(async ({ hub, openApp, flow, vehicle, jacket }) => {
    await openApp(`/vehicle/${vehicle.id}`, { session: await hub.createRenter() });
    await flow.openQuote(...RIDE_DATES, [jacket.name]);
    await flow.checkRequirements();
  });

  test('is resumed from Browse after a restart', async ({ page, openApp, flow }) => {
    await openApp();
    await flow.getButton(/Resume your quote/).click();

    await expectSavedQuote(page);
  });

  test('keeps its dates when Browse is filtered by others', async ({ openApp, flow }) => {
    await openApp();
    await flow.filterByDates('2027-06-20', '2027-06-21');
    await flow.getButton(/Resume your quote/).click();

    await expect(flow.getTestId('trip-summary')).toHaveText(/Thu 10 Jun.*Sun 13 Jun/);
  });

  test('can be discarded', async ({ openApp, flow }) => {
    await openApp();
    await flow.getButton('Discard quote').click();
    await openApp('/booking/quote');

    await expect(flow.getText('No quote yet')).toBeVisible();
  });

  test('is cleared once the booking is confirmed', async ({ page, openApp, flow }) => {
    await flow.getButton('Book').click();
    await finishPayment(page, 'paid');
    await expect(page).toHaveURL(/\/booking\/[\da-f-]{36}/);
    await openApp('/booking/quote');

    await expect(flow.getText('No quote yet')).toBeVisible();
  });

  test('is cleared at sign-out', async ({ page, openApp, flow }) => {
    await openApp('/account');
    await flow.getButton('Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(flow.getButton('Sign out')).toHaveCount(0);
    await openApp('/booking/quote');

    await expect(flow.getText('No quote yet')).toBeVisible();
  });

  test('asks for new dates once pickup is too close, and keeps the gear', async ({
    page,
    hub,
    guard,
    flow,
  }) => {
    guard.allowHttpStatus(400);
    await hub.setClock('2027-06-10T08:30:00+05:30');
    await page.reload();
    await expect(flow.getText('Pickup must be at least 2 hours from now.')).toBeVisible();

    await flow.getButton('Choose new dates').click();
    await flow.openQuote('2027-06-11', '2027-06-14');

    await expectSavedQuote(page);
  });

  test('leads to the other vehicles once its own is retired', async ({
    page,
    hub,
    guard,
    flow,
    vehicle,
  }) => {
    guard.allowHttpStatus(404, 409);
    await hub.createVehicle({ model: 'Bullet 350' });
    await (
      await hub.createStaff()
    ).api.request('PATCH /staff/vehicles/:id', {
      params: { id: vehicle.id },
      body: { active: false },
    });
    await page.reload();

    await flow.getButton('See other bikes').click();

    await expect(flow.getTestId('vehicle-card')).toHaveText([/Bullet 350/]);
  });

  test('asks about the licence again for another vehicle', async ({ page, hub, openApp, flow }) => {
    await openApp(`/vehicle/${(await hub.createVehicle({ type: 'scooter' })).id}`);
    await flow.getButton('Add gear').click();
    await flow.getButton('Continue').click();

    await expect(page.getByRole('checkbox', { name: /MCWOG or MCWG/ })).not.toBeChecked();
  });
});
