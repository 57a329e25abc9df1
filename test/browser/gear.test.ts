import { expect, RIDE, RIDE_DATES, test } from './support/flow-fixtures';

const TENT = { name: 'Tent', group: 'camping', icon: 'tent', stock: 2 } as const;

test('gear that is fully booked is unavailable and cannot be added', async ({
  hub,
  openApp,
  flow,
  vehicle,
}) => {
  const tent = await hub.createGear(TENT);
  await hub.createHold(await hub.createRenter(), {
    ...RIDE,
    gear: [{ gearItemId: tent.id, qty: 2 }],
  });
  await openApp(`/vehicle/${vehicle.id}`);

  await flow.openGear('2027-06-12', '2027-06-15');

  await expect(flow.getTestId('gear-Tent')).toContainText('Unavailable for these dates');
  await expect(flow.getButton('Add Tent')).toBeDisabled();
});

test('a stepper stops at the stock that is free for the dates', async ({
  hub,
  openApp,
  flow,
  vehicle,
}) => {
  const tent = await hub.createGear(TENT);
  await hub.createHold(await hub.createRenter(), {
    ...RIDE,
    gear: [{ gearItemId: tent.id, qty: 1 }],
  });
  await openApp(`/vehicle/${vehicle.id}`);
  await flow.openGear(...RIDE_DATES);

  await flow.addGear('Tent');

  await expect(flow.getTestId('gear-Tent')).toContainText('Only 1 left');
  await expect(flow.getButton('Add Tent')).toBeDisabled();
});

test('the total changes without waiting for the server', async ({
  openApp,
  network,
  flow,
  vehicle,
  jacket,
}) => {
  await openApp(`/vehicle/${vehicle.id}`);
  await flow.openGear(...RIDE_DATES);
  await expect(flow.getText('Bike only, with GST')).toBeVisible();
  await network.stallApi(/^\/(gear|quotes)/);

  await flow.addGear(jacket.name, jacket.name);

  await expect(flow.getText('₹6,372')).toBeVisible();
});

test('chosen gear that has been retired can be dropped', async ({
  page,
  hub,
  openApp,
  flow,
  vehicle,
  jacket,
}) => {
  await openApp(`/vehicle/${vehicle.id}`);
  await flow.openGear(...RIDE_DATES);
  await flow.addGear(jacket.name);
  await (
    await hub.createStaff()
  ).api.request('PATCH /staff/gear/:id', {
    params: { id: jacket.id },
    body: { active: false },
  });
  await page.reload();

  await flow.getButton('Keep what is available').click();

  await expect(flow.getText('Bike only, with GST')).toBeVisible();
});

test('Back after a reload returns to the vehicle with its dates', async ({
  page,
  openApp,
  flow,
  vehicle,
}) => {
  await openApp(`/vehicle/${vehicle.id}`);
  await flow.openGear(...RIDE_DATES);
  await expect(page).toHaveURL('/app/booking/gear');
  await page.reload();
  await expect(flow.getButton('Continue')).toBeVisible();

  await flow.getButton('Back').click();

  await expect(flow.getButton('Pickup, Thu 10 Jun, 10:00')).toBeVisible();
});
