import { expect, RIDE, RIDE_DATES, test } from './support/flow-fixtures';

const OFFLINE_BANNER = 'Offline — prices may be out of date';

test('a guest sees prices and a calendar without being asked to sign in', async ({
  page,
  openApp,
  flow,
  vehicle,
}) => {
  await openApp();
  const card = flow.getCard(vehicle.model);
  await expect(card).toContainText('Classic · Geared licence (MCWG)');
  await expect(card).toContainText('₹1,500 /day');
  await expect(card).toContainText('₹8,000 /week');

  await card.click();

  await expect(flow.getButton('Thursday 10 June, Free')).toBeEnabled();
  await expect(page).toHaveURL(`/app/vehicle/${vehicle.id}`);
});

test('a type chip filters without waiting for the server', async ({
  page,
  hub,
  openApp,
  network,
  flow,
  vehicle,
}) => {
  await hub.createVehicle({ model: 'Activa 6G', type: 'scooter' });
  await openApp();
  await expect(flow.getCard(vehicle.model)).toBeVisible();
  await network.stallApi(/^\/vehicles/);

  await page.getByRole('radio', { name: 'Scooter' }).click();

  await expect(flow.getTestId('vehicle-card')).toHaveText([/Activa 6G/]);
});

test('dates list only the vehicles free throughout, each with its total', async ({
  hub,
  openApp,
  flow,
  vehicle,
}) => {
  await hub.createPaidBooking(await hub.createRenter(), { pickupAt: '2027-06-12T04:30:00Z' });
  await openApp();
  await expect(flow.getTestId('vehicle-card')).toHaveCount(2);

  await flow.filterByDates(...RIDE_DATES);

  await expect(flow.getCard(vehicle.model)).toContainText('Free for your dates');
  await expect(flow.getTestId('vehicle-card')).toHaveText([/₹5,310 for 3 days, with GST/]);
});

test('the dates and times chosen on Browse carry into the vehicle', async ({
  openApp,
  flow,
  vehicle,
}) => {
  await openApp();
  await expect(flow.getCard(vehicle.model)).toBeVisible();
  await flow.getTestId('dates-filter').click();
  await flow.selectDays(...RIDE_DATES);
  await flow.selectTime('pickup', '14:30');
  await flow.getButton('Show bikes').click();

  await flow.getCard(vehicle.model).click();

  await expect(flow.getButton('Pickup, Thu 10 Jun, 14:30')).toBeVisible();
  await expect(flow.getButton('Return, Sun 13 Jun, 10:00')).toBeVisible();
});

test('dates with nothing free lead back to the whole fleet', async ({
  hub,
  openApp,
  flow,
  vehicle,
}) => {
  await hub.createPaidBooking(await hub.createRenter(), { vehicleId: vehicle.id, ...RIDE });
  await openApp();
  await flow.filterByDates(...RIDE_DATES);
  await expect(flow.getText('Every bike is taken for 10–13 Jun')).toBeVisible();

  await flow.getButton('See every bike').click();

  await expect(flow.getCard(vehicle.model)).toBeVisible();
});

test('returning to Browse drops a vehicle that was booked meanwhile', async ({
  hub,
  openApp,
  flow,
  vehicle,
}) => {
  await openApp();
  await flow.filterByDates(...RIDE_DATES);
  await flow.getCard('Free for your dates').click();
  await flow.waitForCalendar();
  await hub.createHold(await hub.createRenter(), { vehicleId: vehicle.id, ...RIDE });

  await flow.getButton('Back').click();

  await expect(flow.getText('Every bike is taken for 10–13 Jun')).toBeVisible();
});

test('an empty catalogue says so and can be checked again', async ({ hub, openApp, flow }) => {
  await openApp();
  await expect(flow.getText('No bikes here yet')).toBeVisible();
  const vehicle = await hub.createVehicle();

  await flow.getButton('Check again').click();

  await expect(flow.getCard(vehicle.model)).toBeVisible();
});

test('a failed first load recovers through Retry', async ({ openApp, network, flow, vehicle }) => {
  await network.failApi(/^\/vehicles/);
  await openApp();
  await expect(flow.getText('This didn’t load')).toBeVisible();
  await network.goOnline();

  await flow.getButton('Retry').click();

  await expect(flow.getCard(vehicle.model)).toBeVisible();
});

test('an offline start shows the cached catalogue and claims no dates as free', async ({
  page,
  openApp,
  network,
  flow,
  vehicle,
}) => {
  await openApp();
  await flow.filterByDates(...RIDE_DATES);
  await expect(flow.getText('Free for your dates')).toBeVisible();
  await page.waitForFunction((id) => JSON.stringify(localStorage).includes(id), vehicle.id);

  await network.disconnectApi();
  await page.reload();

  await expect(flow.getText(OFFLINE_BANNER)).toBeVisible();
  await expect(flow.getCard(vehicle.model)).toContainText('₹5,310');
  await expect(flow.getText('Free for your dates')).toHaveCount(0);
});

test('a failed date check is reported and claims no dates as free', async ({
  openApp,
  network,
  flow,
  vehicle,
}) => {
  await openApp();
  await expect(flow.getCard(vehicle.model)).toBeVisible();
  await network.failApi(/^\/vehicles/);

  await flow.filterByDates(...RIDE_DATES);

  await expect(flow.getText('We couldn’t check your dates')).toBeVisible();
  await expect(flow.getText('Free for your dates')).toHaveCount(0);
});

test('saved dates that have passed no longer filter the list', async ({
  page,
  hub,
  openApp,
  flow,
  vehicle,
}) => {
  await openApp();
  await flow.filterByDates(...RIDE_DATES);
  await expect(flow.getCard(vehicle.model)).toContainText('₹5,310');

  await hub.setClock('2027-06-11T09:00:00+05:30');
  await page.reload();

  await expect(flow.getCard(vehicle.model)).not.toContainText('₹5,310');
  await expect(flow.getText('When do you ride?')).toBeVisible();
});

test('a notice for later dates appears once the chosen dates overlap it', async ({
  hub,
  openApp,
  flow,
  vehicle,
}) => {
  const notice = { text: 'Zoji La is closed.', from: '2027-06-12', to: '2027-06-15' };
  await (await hub.createStaff()).api.request('PATCH /staff/settings', { body: { notice } });
  await openApp();
  await expect(flow.getCard(vehicle.model)).toBeVisible();
  await expect(flow.getText('open 08:00–20:00')).toBeVisible();
  await expect(flow.getText(notice.text)).toHaveCount(0);

  await flow.filterByDates(...RIDE_DATES);

  await expect(flow.getText(notice.text)).toBeVisible();
});

test('a laptop shows three vehicles side by side', async ({ page, hub, openApp, flow }) => {
  await Promise.all([hub.createVehicle(), hub.createVehicle(), hub.createVehicle()]);
  await page.setViewportSize({ width: 1280, height: 800 });

  await openApp();

  const cards = flow.getTestId('vehicle-card');
  await expect(cards).toHaveCount(3);
  const countRows = () =>
    cards.evaluateAll(
      (elements) => new Set(elements.map((card) => card.getBoundingClientRect().top)).size,
    );
  await expect.poll(countRows).toBe(1);
});
