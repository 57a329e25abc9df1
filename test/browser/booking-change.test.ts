import {
  createJuneBooking,
  createJuneRide,
  readBooking,
  toHubInstant,
} from '../support/change-scenarios';
import { createChangeFlow } from './support/change-flow';
import { expect, test } from './support/fixtures';

test('a renter adds a day after comparing old and new', async ({ page, hub, openApp, t }) => {
  const flow = createChangeFlow(page, t);
  const { renter, booking } = await createJuneBooking(hub);
  await openApp(`/booking/${booking.id}`, { session: renter });

  await page.getByRole('button', { name: t('changes.kind.booking') }).click();
  await flow.selectReturnOnly('2027-06-14');
  await flow.openReview();
  await expect(page.getByTestId('comparison-returnAt')).toHaveText(/13 Jun, 10:00.*14 Jun, 10:00/);
  await expect(page.getByTestId('comparison-total')).toHaveText(/₹5,841.*₹7,788/);
  await flow.confirmChange();

  await expect(page.getByTestId('change-history')).toBeVisible();
  expect(await readBooking(renter, booking)).toMatchObject({
    total: 778_800,
    advance: 146_000,
    balance: 632_800,
  });
});

test('a renter extends a ride and sees what the return collects', async ({
  page,
  hub,
  openApp,
  t,
}) => {
  const flow = createChangeFlow(page, t);
  const { renter, booking } = await createJuneRide(hub);
  await openApp(`/booking/${booking.id}`, { session: renter });

  await page.getByRole('button', { name: t('changes.kind.extension') }).click();
  await expect(page.getByTestId('day-2027-06-12')).toBeDisabled();
  await flow.selectDay('2027-06-14');
  await flow.openReview();
  await expect(page.getByTestId('change-outcome')).toContainText('₹1,947 to pay at the return');
  await flow.confirmChange();

  await expect(page.getByTestId('change-history')).toBeVisible();
  expect(await readBooking(renter, booking)).toMatchObject({ status: 'picked_up', days: 4 });
});

test('a renter moves to days when the bike is taken by choosing another', async ({
  page,
  hub,
  openApp,
  guard,
  t,
}) => {
  const flow = createChangeFlow(page, t);
  const { renter, booking } = await createJuneBooking(hub);
  const pickupAt = toHubInstant('06-20 10:00');
  await hub.createPaidBooking(await hub.createRenter(), { vehicleId: booking.vehicleId, pickupAt });
  const spare = await hub.createVehicle();
  guard.allowHttpStatus(409);
  await openApp(`/booking/${booking.id}`, { session: renter });
  await page.getByRole('button', { name: t('changes.kind.booking') }).click();

  await page.getByRole('checkbox', { name: t('changes.allowAnyDay') }).click();
  await flow.selectDay('2027-06-20');
  await flow.selectDay('2027-06-23');
  await flow.openTab(t('changes.tabs.vehicleId'));
  await flow.selectVehicle(spare.model);
  await flow.openReview();
  await flow.confirmChange();

  await expect(page.getByTestId('change-history')).toBeVisible();
  expect(await readBooking(renter, booking)).toMatchObject({
    vehicleId: spare.id,
    pickupAt: '2027-06-20T04:30:00.000Z',
  });
});

test('days taken during the review lead back to the calendar', async ({
  page,
  hub,
  openApp,
  guard,
  t,
}) => {
  const flow = createChangeFlow(page, t);
  const { renter, booking } = await createJuneBooking(hub);
  await openApp(`/booking/change/${booking.id}`, { session: renter });
  await flow.selectReturnOnly('2027-06-15');
  await flow.openReview();
  const pickupAt = toHubInstant('06-15 10:00');
  await hub.createHold(await hub.createRenter(), { vehicleId: booking.vehicleId, pickupAt });

  guard.allowHttpStatus(409);
  await flow.confirmChange();

  await expect(page.getByRole('button', { name: t('changes.review') })).toBeDisabled();
  await expect(page.getByText(t('changes.errors.vehicle_unavailable'))).toBeVisible();
  expect(await readBooking(renter, booking)).toEqual(booking);
});

test('the history opens after a start with no network', async ({ page, hub, openApp, network }) => {
  const { renter, booking } = await createJuneBooking(hub);
  const params = { id: booking.id };
  await renter.api.request('POST /bookings/:id/change', { params, body: { gear: [] } });
  await openApp(`/booking/${booking.id}`, { session: renter });
  await expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage })))
    .toContain(booking.code);

  await network.disconnectApi();
  await page.reload();

  await expect(page.getByTestId('change-history')).toContainText('1 × Touring jacket');
});

test('staff move a booking to a dearer bike at the same price', async ({
  page,
  hub,
  openApp,
  t,
}) => {
  const flow = createChangeFlow(page, t);
  const { staff, booking } = await createJuneBooking(hub);
  const spare = await hub.createVehicle({ dayRate: 220_000, deposit: 800_000 });
  await openApp(`/staff/change/${booking.id}?cause=hub`, { session: staff });

  await flow.selectVehicle(spare.plate);
  await flow.openReview();
  await expect(page.getByTestId('change-outcome')).toContainText('Same price');
  await flow.confirmChange();

  await expect(page.getByText(t('changes.saved'))).toBeVisible();
  expect(await readBooking(staff, booking)).toMatchObject({
    vehicleId: spare.id,
    total: 584_100,
    deposit: 500_000,
  });
});

test("staff record the renter's agreement to a higher price", async ({ page, hub, openApp, t }) => {
  const flow = createChangeFlow(page, t);
  const { staff, booking } = await createJuneBooking(hub);
  await openApp(`/staff/booking/${booking.id}`, { session: staff });
  await page.getByRole('button', { name: t('changes.kind.booking') }).click();
  await flow.selectReturnOnly('2027-06-14');
  await flow.openReview();

  await expect(page.getByRole('button', { name: t('changes.confirm') })).toBeDisabled();
  await page.getByRole('checkbox', { name: t('changes.renterAgrees') }).click();
  await flow.confirmChange();

  await expect(page.getByText(t('changes.history.agreed.staff'))).toBeVisible();
});
