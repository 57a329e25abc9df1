import { HOLD_DURATION_MS } from '@zoji/core';

import { expect, NOW, RIDE, RIDE_DATES, test } from './support/flow-fixtures';

test('a vehicle shows its specs, deposit and masked plate', async ({ hub, openApp, flow }) => {
  const specs = { engineCc: 411, seatHeightMm: 800, tankLitres: 15, weightKg: 199 };
  const vehicle = await hub.createVehicle({ ...specs, plate: 'JK01 AB 4821' });

  await openApp(`/vehicle/${vehicle.id}`);

  for (const text of ['411 cc', '800 mm', '15 L', '199 kg', '₹5,000 refundable deposit']) {
    await expect(flow.getText(text)).toBeVisible();
  }
  await expect(flow.getText('JK01 •• ••21')).toBeVisible();
});

test('a vehicle opens from the cached catalogue before the server answers', async ({
  page,
  openApp,
  network,
  flow,
  vehicle,
}) => {
  await openApp();
  await expect(flow.getCard(vehicle.model)).toBeVisible();
  await network.stallApi(/^\/vehicles/);

  await flow.getCard(vehicle.model).click();

  await expect(page.getByRole('heading', { name: vehicle.model })).toBeVisible();
  await expect(flow.getDay('2027-06-10')).toHaveAccessibleName('Thursday 10 June');
});

test("another renter's hold takes the dates until it expires", async ({
  page,
  hub,
  openApp,
  flow,
  vehicle,
}) => {
  const heldRide = { pickupAt: RIDE.pickupAt, returnAt: '2027-06-12T04:30:00Z' };
  await hub.createHold(await hub.createRenter(), { vehicleId: vehicle.id, ...heldRide });
  const renter = await hub.createRenter({ name: 'Sample renter B' });
  await openApp(`/vehicle/${vehicle.id}`, { session: renter });
  await expect(flow.getButton('Friday 11 June, Booked')).toBeDisabled();

  await hub.setClock(Date.parse(NOW) + HOLD_DURATION_MS);
  await page.reload();
  await flow.openQuote('2027-06-11', '2027-06-13');
  await flow.bookQuote();

  await expect(page.getByRole('heading', { name: 'Test payment' })).toBeVisible();
  const { items } = await renter.api.request('GET /bookings/mine');
  expect(items).toMatchObject([{ status: 'held', pickupAt: '2027-06-11T04:30:00.000Z' }]);
});

test("a renter's own hold leaves their calendar free", async ({ hub, openApp, flow, vehicle }) => {
  const renter = await hub.createRenter();
  await hub.createHold(renter, { vehicleId: vehicle.id, ...RIDE });

  await openApp(`/vehicle/${vehicle.id}`, { session: renter });

  await expect(flow.getButton('Friday 11 June, Free')).toBeEnabled();
});

test('a link with a malformed vehicle id leads to Browse', async ({
  openApp,
  guard,
  flow,
  vehicle,
}) => {
  guard.allowHttpStatus(400, 404);
  await openApp('/vehicle/unknown');

  await flow.getButton('See other bikes').click();

  await expect(flow.getCard(vehicle.model)).toBeVisible();
});

test.describe('when the vehicle is booked by another renter just before Book', () => {
  test.beforeEach(async ({ hub, openApp, guard, flow, vehicle, jacket }) => {
    guard.allowHttpStatus(409);
    await hub.createVehicle({ model: 'Activa 6G', type: 'scooter' });
    await hub.createVehicle({ model: 'Bullet 350', dayRate: 120_000 });
    await openApp(`/vehicle/${vehicle.id}`, { session: await hub.createRenter() });
    await flow.openQuote(...RIDE_DATES, [jacket.name]);
    await hub.createHold(await hub.createRenter(), { vehicleId: vehicle.id, ...RIDE });
    await flow.bookQuote();
    await flow.waitForCalendar();
  });

  test('the refreshed calendar says that it was just booked', async ({ flow }) => {
    await expect(flow.getText('This bike was just booked for those dates')).toBeInViewport();
    await expect(flow.getDay('2027-06-11')).toHaveAccessibleName(/Booked/);
  });

  test('its nearest free dates keep the gear', async ({ flow }) => {
    await flow.getButton(/Mon 14 Jun – Thu 17 Jun/).click();
    await flow.getButton('Add gear').click();

    await expect(flow.getText('Classic 350 · 14–17 Jun')).toBeVisible();
    await expect(flow.getText('₹5,841')).toBeVisible();
  });

  test('the first similar vehicle is of the same type and keeps the dates and gear', async ({
    flow,
  }) => {
    await flow
      .getButton(/\/day$/)
      .first()
      .click();
    await flow.getButton('Add gear').click();

    await expect(flow.getText('Bullet 350 · 10–13 Jun')).toBeVisible();
    await expect(flow.getText('Bike and 1 item, with GST')).toBeVisible();
  });
});
