import { finishPayment } from './support/checkout-steps';
import { expect, RIDE, RIDE_DATES, test } from './support/flow-fixtures';

test('a renter who is 17 at pickup sees the quote and is blocked at Book', async ({
  page,
  hub,
  openApp,
  guard,
  flow,
  vehicle,
}) => {
  guard.allowHttpStatus(409);
  const minor = await hub.createRenter({ dateOfBirth: '2009-06-11' });
  await openApp(`/vehicle/${vehicle.id}`, { session: minor });
  await flow.openQuote(...RIDE_DATES);
  const holdResponse = page.waitForResponse('**/bookings');

  await flow.bookQuote();

  expect((await holdResponse).status()).toBe(409);
  await expect(flow.getText('Renters must be 18 or over')).toBeInViewport();
  await expect(flow.getTestId('price-total')).toContainText('₹5,310');
});

test('correcting a mistyped date of birth lifts the age refusal', async ({
  page,
  hub,
  openApp,
  guard,
  flow,
  vehicle,
}) => {
  guard.allowHttpStatus(409);
  const renter = await hub.createRenter({ dateOfBirth: '2010-04-20' });
  await openApp(`/vehicle/${vehicle.id}`, { session: renter });
  await flow.openQuote(...RIDE_DATES);

  await flow.getButton('Check your date of birth').click();
  await page.getByRole('textbox', { name: 'Date of birth' }).fill('20/04/2001');
  await flow.getButton('Save').click();

  await expect(flow.getButton('Book')).toBeEnabled();
  await expect(flow.getText('Renters must be 18 or over')).toHaveCount(0);
});

test('a price that changed before Book is shown, and only then held', async ({
  hub,
  openApp,
  guard,
  flow,
  vehicle,
}) => {
  guard.allowHttpStatus(409);
  const renter = await hub.createRenter();
  await openApp(`/vehicle/${vehicle.id}`, { session: renter });
  await flow.openQuote(...RIDE_DATES);
  await (
    await hub.createStaff()
  ).api.request('PATCH /staff/vehicles/:id', {
    params: { id: vehicle.id },
    body: { dayRate: 200_000 },
  });

  await flow.bookQuote();
  await expect(flow.getText('The total is now ₹7,080')).toBeVisible();
  expect((await renter.api.request('GET /bookings/mine')).items).toEqual([]);
  await flow.getButton('Book').click();

  await expect(flow.getButton('Pay ₹1,770')).toBeVisible();
});

test('gear taken just before Book is named, and the rest can be kept', async ({
  hub,
  openApp,
  guard,
  flow,
  vehicle,
  jacket,
}) => {
  guard.allowHttpStatus(409);
  await openApp(`/vehicle/${vehicle.id}`, { session: await hub.createRenter() });
  await flow.openQuote(...RIDE_DATES, [jacket.name, jacket.name]);
  const gear = [{ gearItemId: jacket.id, qty: jacket.stock - 1 }];
  await hub.createHold(await hub.createRenter(), { ...RIDE, gear });

  await flow.bookQuote();
  await expect(flow.getText('Riding jacket: Only 1 left')).toBeVisible();
  await flow.getButton('Keep what is available').click();

  await expect(flow.getTestId('price-total')).toContainText('₹5,841');
  await expect(flow.getButton('Book')).toBeEnabled();
});

test('Book can be tried again after a server error', async ({
  hub,
  openApp,
  network,
  flow,
  vehicle,
}) => {
  await openApp(`/vehicle/${vehicle.id}`, { session: await hub.createRenter() });
  await flow.openQuote(...RIDE_DATES);
  await network.failApi(/^\/bookings$/);
  await flow.bookQuote();
  await expect(flow.getText('Zoji is having trouble right now')).toBeVisible();
  await network.goOnline();

  await flow.getButton('Book').click();

  await expect(flow.getButton('Pay ₹1,328')).toBeVisible();
});

test('a failed payment leaves the hold with its countdown, and a retry confirms it', async ({
  page,
  hub,
  openApp,
  flow,
  vehicle,
}) => {
  const renter = await hub.createRenter();
  await openApp(`/vehicle/${vehicle.id}`, { session: renter });
  await flow.openQuote(...RIDE_DATES);
  await flow.bookQuote();
  await finishPayment(page, 'failed');
  await expect(flow.getText('Your bike is still held')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/1[45]:\d\d/);

  await flow.getButton('Retry payment').click();
  await finishPayment(page, 'paid');

  await expect(page).toHaveURL(/\/booking\/[\da-f-]{36}/);
  const { items } = await renter.api.request('GET /bookings/mine');
  expect(items).toMatchObject([{ status: 'confirmed' }]);
});

test('a live hold for the same trip keeps its price after a rate change', async ({
  hub,
  openApp,
  flow,
  vehicle,
}) => {
  const renter = await hub.createRenter();
  await hub.createHold(renter, { vehicleId: vehicle.id, ...RIDE });
  await (
    await hub.createStaff()
  ).api.request('PATCH /staff/vehicles/:id', {
    params: { id: vehicle.id },
    body: { dayRate: 200_000 },
  });
  await openApp(`/vehicle/${vehicle.id}`, { session: renter });

  await flow.openGear(...RIDE_DATES);
  await flow.getButton('Continue').click();

  await expect(flow.getButton('Pay advance')).toBeVisible();
  await expect(flow.getTestId('price-total')).toContainText('₹5,310');
});

test('a quote for another trip says that booking it releases the live hold', async ({
  hub,
  openApp,
  flow,
  vehicle,
}) => {
  const renter = await hub.createRenter();
  const hold = await hub.createHold(renter);
  await openApp(`/vehicle/${vehicle.id}`, { session: renter });

  await flow.openQuote(...RIDE_DATES);

  await expect(flow.getText(`releases your hold on the ${hold.vehicle.model}`)).toBeVisible();
});
