import { expect, RIDE, RIDE_DATES, test } from './support/flow-fixtures';

const TWO_DAY_RIDE = { pickupAt: RIDE.pickupAt, returnAt: '2027-06-12T04:30:00Z' };

test.describe('with 10 June 10:00 to 12 June 10:00 booked', () => {
  test.beforeEach(async ({ hub, openApp, flow, vehicle }) => {
    await hub.createPaidBooking(await hub.createRenter(), {
      vehicleId: vehicle.id,
      ...TWO_DAY_RIDE,
    });
    await openApp(`/vehicle/${vehicle.id}`);
    await flow.waitForCalendar();
  });

  test('each day is named by its date and status', async ({ flow }) => {
    await expect(flow.getButton('Tuesday 8 June, Free')).toBeEnabled();
    await expect(flow.getButton('Wednesday 9 June, Part day')).toBeEnabled();
    await expect(flow.getButton('Thursday 10 June, Booked')).toBeDisabled();
    await expect(flow.getButton('Saturday 12 June, Booked')).toBeDisabled();
    await expect(flow.getButton('Sunday 13 June, Part day')).toBeEnabled();
  });

  test('the earliest pickup on 13 June is 10:00', async ({ page, flow }) => {
    await flow.selectDays('2027-06-13', '2027-06-15');
    await flow.getHandover('pickup').click();

    await expect(page.getByRole('radio').first()).toHaveText('10:00');
  });

  test('the latest return on 9 June is 10:00', async ({ page, flow }) => {
    await flow.selectDays('2027-06-07', '2027-06-09');
    await flow.getHandover('return').click();

    await expect(page.getByRole('radio')).toHaveText(['08:00', '08:30', '09:00', '09:30', '10:00']);
  });

  test('a selection cannot span the booking', async ({ flow }) => {
    await flow.selectDays('2027-06-08', '2027-06-15');

    await expect(flow.getText('The bike is taken between those days')).toBeVisible();
    await expect(flow.getButton('Pickup, Tue 15 Jun, 10:00')).toBeVisible();
    await expect(flow.getButton('Add gear')).toHaveCount(0);
  });
});

test.describe('with a free vehicle', () => {
  test.beforeEach(async ({ openApp, flow, vehicle }) => {
    await openApp(`/vehicle/${vehicle.id}`);
    await flow.waitForCalendar();
  });

  test('selecting one day twice makes a same-day ride', async ({ flow }) => {
    await flow.selectDays('2027-06-10', '2027-06-10');

    await expect(flow.getButton('Return, Thu 10 Jun, 20:00')).toBeVisible();
    await expect(flow.getText('₹1,770')).toBeVisible();
  });

  test('a ride of exactly 30 days is accepted across two months', async ({ flow }) => {
    await flow.selectDays('2027-06-10', '2027-07-10');

    await expect(flow.getText('30 days, with GST')).toBeVisible();
  });

  test('a ride over 30 days is refused, not shortened', async ({ flow }) => {
    await flow.selectDays('2027-06-10', '2027-07-11');

    await expect(flow.getText('A rental can last up to 30 days')).toBeVisible();
    await expect(flow.getButton('Add gear')).toHaveCount(0);
  });

  test('72 hours 30 minutes is four days, with an offer of the return that saves one', async ({
    flow,
  }) => {
    await flow.selectDays(...RIDE_DATES);
    await flow.selectTime('return', '10:30');
    await expect(flow.getText('4 days, with GST')).toBeVisible();

    await flow.getButton(/Return by 10:00.*You save ₹1,770/).click();

    await expect(flow.getText('3 days, with GST')).toBeVisible();
  });

  test('six days come with an offer of the cheaper week', async ({ flow }) => {
    await flow.selectDays('2027-06-10', '2027-06-16');

    await flow.getButton(/Keep it 7 days and pay ₹1,180 less/).click();

    await expect(flow.getText('₹9,440')).toBeVisible();
  });

  test('an earlier return that would lose the week rate is not offered', async ({ flow }) => {
    await flow.selectDays('2027-06-10', '2027-06-16');
    await flow.selectTime('return', '12:00');

    await expect(flow.getText('7 days, with GST')).toBeVisible();
    await expect(flow.getText('Return by')).toHaveCount(0);
  });
});

test('a blocked day is in service and cannot be selected', async ({
  hub,
  openApp,
  flow,
  vehicle,
}) => {
  await (
    await hub.createStaff()
  ).api.request('POST /staff/blocks', {
    body: { vehicleId: vehicle.id, from: '2027-06-20', to: '2027-06-20', reason: 'Service' },
  });

  await openApp(`/vehicle/${vehicle.id}`);

  await expect(flow.getButton('Sunday 20 June, In service')).toBeDisabled();
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('10 June 10:00 is sent as hub time', async ({ page, openApp, flow, vehicle }) => {
    await openApp(`/vehicle/${vehicle.id}`);
    await flow.openGear(...RIDE_DATES);
    const quoteRequest = page.waitForRequest('**/quotes');

    await flow.getButton('Continue').click();

    expect((await quoteRequest).postDataJSON().pickupAt).toBe('2027-06-10T04:30:00.000Z');
  });
});

for (const phoneTime of ['2020-02-02T00:00:00Z', '2031-11-11T00:00:00Z']) {
  test(`the earliest pickup follows the server when the phone says ${phoneTime}`, async ({
    page,
    openApp,
    flow,
    vehicle,
  }) => {
    await page.clock.setFixedTime(phoneTime);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openApp(`/vehicle/${vehicle.id}`);

    await flow.getButton('Tuesday 1 June, Free, Today').click();

    await expect(flow.getButton('Pickup, Tue 1 Jun, 11:00')).toBeVisible();
  });
}

test('a day is a full touch target at a width of 320', async ({ page, openApp, flow, vehicle }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(`/vehicle/${vehicle.id}`);
  await flow.waitForCalendar();

  const dayBox = await flow.getDay('2027-06-10').boundingBox();

  expect(dayBox?.width).toBeGreaterThanOrEqual(44);
});
