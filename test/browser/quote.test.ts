import { expect, RIDE_DATES, test } from './support/flow-fixtures';

test('three days at ₹1,500 with one jacket are itemised', async ({
  openApp,
  flow,
  vehicle,
  jacket,
}) => {
  await openApp(`/vehicle/${vehicle.id}`);

  await flow.openQuote(...RIDE_DATES, [jacket.name]);

  const expectedAmounts = {
    rental: '₹4,500',
    gear: '₹450',
    gst: '₹891',
    total: '₹5,841',
    advance: '₹1,460',
    balance: '₹4,381',
    deposit: '₹5,000',
  };
  for (const [line, amount] of Object.entries(expectedAmounts)) {
    await expect(flow.getTestId(`price-${line}`)).toHaveText(new RegExp(`${amount}$`));
  }
  await expect(flow.getText('₹9,381 for the balance and deposit')).toBeVisible();
});

test('nine days are billed as a week and two days', async ({ openApp, flow, vehicle }) => {
  await openApp(`/vehicle/${vehicle.id}`);

  await flow.openQuote('2027-06-10', '2027-06-19');

  await expect(flow.getTestId('price-rental')).toHaveText(
    /1 week × ₹8,000 \+ 2 days × ₹1,500₹11,000$/,
  );
});

test('the quote is shown from cached rates before the server answers', async ({
  openApp,
  network,
  flow,
  vehicle,
}) => {
  await network.stallApi(/^\/quotes/);
  await openApp(`/vehicle/${vehicle.id}`);
  await flow.openGear(...RIDE_DATES);

  await flow.getButton('Continue').click();

  await expect(flow.getTestId('price-total')).toContainText('₹5,310');
});

test('refund steps are given in dates and rupees', async ({ openApp, flow, vehicle, jacket }) => {
  await openApp(`/vehicle/${vehicle.id}`);

  await flow.openQuote(...RIDE_DATES, [jacket.name]);

  await expect(flow.getTestId('refund-steps')).toHaveText(
    /₹1,460 back.*8 Jun 10:00.*₹730 back.*9 Jun 10:00.*No refund/,
  );
});

test('a refund step that has passed is left out', async ({
  hub,
  openApp,
  flow,
  vehicle,
  jacket,
}) => {
  await hub.setClock('2027-06-08T10:00:01+05:30');
  await openApp(`/vehicle/${vehicle.id}`);

  await flow.openQuote(...RIDE_DATES, [jacket.name]);

  await expect(flow.getTestId('refund-steps')).toHaveText(/^If you cancel₹730 back/);
});

test("the hub's notice for the ride's dates is on the quote", async ({
  hub,
  openApp,
  flow,
  vehicle,
}) => {
  const notice = { text: 'Zoji La is closed.', from: '2027-06-13', to: '2027-06-15' };
  await (await hub.createStaff()).api.request('PATCH /staff/settings', { body: { notice } });
  await openApp(`/vehicle/${vehicle.id}`);

  await flow.openQuote(...RIDE_DATES);

  await expect(flow.getText(notice.text)).toBeVisible();
});

test('Book with an unchecked requirement points to it and holds nothing', async ({
  hub,
  openApp,
  flow,
  vehicle,
}) => {
  const renter = await hub.createRenter();
  await openApp(`/vehicle/${vehicle.id}`, { session: renter });
  await flow.openQuote(...RIDE_DATES);

  await flow.getButton('Book').click();

  await expect(flow.getText('Tick this to book').last()).toBeInViewport();
  expect((await renter.api.request('GET /bookings/mine')).items).toEqual([]);
});

test('Book is disabled offline, with the reason', async ({ openApp, network, flow, vehicle }) => {
  await openApp(`/vehicle/${vehicle.id}`);
  await flow.openQuote(...RIDE_DATES);
  await flow.checkRequirements();

  await network.goOffline();

  await expect(flow.getButton('Book')).toBeDisabled();
  await expect(flow.getText('You’re offline. Connect to book')).toBeVisible();
});
