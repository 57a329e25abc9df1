import { sendDueRefunds } from '@zoji/server/payments/send-refunds';
import { beforeEach, expect, test, vi } from 'vitest';

import { createPickedUpBooking, createReturnedBooking } from './support/counter-factories';
import {
  buildTrip,
  createConfirmedBooking,
  createHoldWithOrder,
  createRenter,
  createStaff,
  createVehicle,
  expectError,
} from './support/factories';
import { deleteAllBookings, readReport } from './support/money-factories';
import { server, setClock, setUpTestServer } from './support/test-server';

setUpTestServer();
beforeEach(deleteAllBookings);

test('an unpaid order counts for nothing', async () => {
  await createHoldWithOrder();
  expect((await readReport('06-01')).total).toMatchObject({ advances: 0, takings: 0, net: 0 });
});

test("a ride's takings add up to its total, each part on the day it was paid", async () => {
  await createReturnedBooking();
  const { total, days } = await readReport('06-01', '06-30');
  expect(total).toEqual({
    advances: 146_000,
    balances: 438_100,
    extensions: 0,
    refunds: 0,
    takings: 584_100,
    depositsCollected: 500_000,
    depositsReturned: 500_000,
    net: 584_100,
  });
  expect(days.filter(({ takings }) => takings !== 0)).toEqual([
    { date: '2027-06-01', takings: 146_000 },
    { date: '2027-06-10', takings: 438_100 },
  ]);
});

test('a day runs from midnight to midnight in hub time', async () => {
  setClock('06-02 00:00', -1);
  await createConfirmedBooking();
  setClock('06-02 00:00');
  await createConfirmedBooking();
  await createConfirmedBooking();
  expect((await readReport('06-01')).days).toEqual([{ date: '2027-06-01', takings: 146_000 }]);
  expect((await readReport('06-02')).days).toEqual([{ date: '2027-06-02', takings: 292_000 }]);
});

test('the drawer counts only cash, deposits included', async () => {
  await createPickedUpBooking(undefined, undefined, {
    balanceMethod: 'upi',
    depositMethod: 'cash',
  });
  const { cash, upi } = (await readReport('06-10')).byMethod;
  expect(cash).toMatchObject({ takings: 0, net: 500_000 });
  expect(upi).toMatchObject({ takings: 438_100, net: 438_100 });
});

test('a deposit is held at the end of each day from pickup until the day before return', async () => {
  await createReturnedBooking();
  const reports = await Promise.all(
    ['06-09', '06-10', '06-12', '06-13'].map((date) => readReport(date)),
  );
  expect(reports.map(({ depositsHeld }) => depositsHeld.amount)).toEqual([0, 500_000, 500_000, 0]);
});

test('a kept part of a deposit counts on the day of the return', async () => {
  await createReturnedBooking(undefined, undefined, {
    depositReturned: 420_050,
    notes: 'Broken mirror',
  });
  const { kept, byMethod } = await readReport('06-13');
  expect(kept).toMatchObject({ deposits: 79_950, total: 79_950, byMethod: { cash: 79_950 } });
  expect(byMethod.cash.net).toBe(-420_050);
});

test('a late cancellation splits the advance into a refund and an amount kept', async () => {
  const { renter, booking } = await createConfirmedBooking();
  setClock('06-09 04:00');
  await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
  expect(await readReport('06-09')).toMatchObject({
    total: { refunds: 73_000, takings: -73_000 },
    kept: { cancellations: 73_000, noShows: 0 },
  });
});

test('a released no-show keeps the whole advance', async () => {
  const { booking } = await createConfirmedBooking();
  setClock('06-11 09:00');
  await (
    await createStaff()
  )
    .post(`/staff/bookings/${booking.id}/cancel`)
    .send({ reason: 'no_show' })
    .expect(200);
  expect((await readReport('06-11')).kept).toMatchObject({ cancellations: 0, noShows: 146_000 });
});

test('a refund is owed until the provider accepts it, and counts on that day', async () => {
  const { renter, booking } = await createConfirmedBooking();
  vi.spyOn(server.provider, 'refund').mockRejectedValueOnce(new Error('Provider unavailable'));
  await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
  expect(await readReport('06-01')).toMatchObject({
    total: { refunds: 0 },
    kept: { total: 0 },
    refundsOwed: { online: { amount: 146_000, count: 1 } },
  });

  setClock('06-02 10:00');
  await sendDueRefunds(server.context, Date.now() + 86_400_000);
  expect(await readReport('06-02')).toMatchObject({
    total: { refunds: 146_000 },
    refundsOwed: { online: { amount: 0, count: 0 } },
  });
});

test("a ride across a month's end gives each month its days on the road", async () => {
  await createReturnedBooking(buildTrip(await createVehicle(), '06-29 12:00', '07-03 18:00'));
  expect((await readReport('06-01', '06-30')).vehicles[0].daysOnRoad).toBe(1.5);
  expect((await readReport('07-01', '07-31')).vehicles[0].daysOnRoad).toBe(2.8);
});

test('a ride under way is on the road until now', async () => {
  await createPickedUpBooking();
  setClock('06-12 10:00');
  expect((await readReport('06-01', '06-30')).vehicles[0].daysOnRoad).toBe(2);
  expect((await readReport('07-01', '07-31')).vehicles[0].daysOnRoad).toBe(0);
});

test('vehicles are ranked by earnings, and a retired one is listed only if it was used', async () => {
  const { staff, booking } = await createReturnedBooking();
  await staff.patch(`/staff/vehicles/${booking.vehicleId}`).send({ active: false }).expect(200);
  await createVehicle({ active: false });
  const idleVehicle = await createVehicle();
  expect((await readReport('06-01', '06-30')).vehicles).toMatchObject([
    { id: booking.vehicleId, earnings: 584_100, daysOnRoad: 3 },
    { id: idleVehicle.id, earnings: 0, daysOnRoad: 0 },
  ]);
});

test.each([
  ['a reversed range', '2027-05-31', 'invalid_range'],
  ['a date that does not exist', '2027-06-31', 'invalid_date'],
  ['more than 366 days', '2028-06-01', 'too_large'],
])('refuses %s', async (_name, to, fieldError) => {
  const response = await (
    await createStaff()
  )
    .get('/staff/money')
    .query({ from: '2027-06-01', to });
  expectError(response, 400, 'invalid_request', { fields: { to: fieldError } });
});

test.each(['/staff/money', '/staff/money/export'])('a renter cannot read %s', async (path) => {
  const response = await (
    await createRenter()
  )
    .get(path)
    .query({ from: '2027-06-01', to: '2027-06-01' });
  expectError(response, 403, 'forbidden');
});
