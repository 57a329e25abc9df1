import { expect, test } from 'vitest';

import {
  changeBooking,
  createPremiumVehicle,
  createScooter,
  postChange,
  postChangePreview,
} from './support/change-factories';
import {
  createConfirmedBooking,
  createGearItem,
  createHold,
  createRenter,
  createStaff,
  expectError,
  readBooking,
} from './support/factories';
import { queryDatabase, server, setClock, setUpTestServer, toIso } from './support/test-server';

setUpTestServer();

const ONE_MORE_DAY = { returnAt: toIso('06-14 10:00') };

test('the preview prices one more day and writes nothing', async () => {
  const { renter, booking } = await createConfirmedBooking();
  const { body } = await postChangePreview(renter, booking, ONE_MORE_DAY).expect(200);
  expect(body).toMatchObject({ days: 4, total: 778_800, advance: 146_000, balance: 632_800 });
  expect(await readBooking(renter, booking.id)).toEqual(booking);
});

test('one more day keeps the code, the gear and the advance', async () => {
  const { renter, booking } = await createConfirmedBooking();
  const changed = await changeBooking(renter, booking, { ...ONE_MORE_DAY, expectedTotal: 778_800 });
  expect(changed).toMatchObject({
    ...ONE_MORE_DAY,
    status: 'confirmed',
    code: booking.code,
    gear: [{ qty: 1, lineTotal: 60_000 }],
    total: 778_800,
    advance: 146_000,
    balance: 632_800,
    payments: booking.payments,
  });
});

test('the booked rates, deposit and tax rate apply to added days', async ({ onTestFinished }) => {
  const { renter, booking } = await createConfirmedBooking();
  const staff = await createStaff();
  const newRates = { dayRate: 900_000, deposit: 900_000 };
  await staff.patch(`/staff/vehicles/${booking.vehicleId}`).send(newRates).expect(200);
  await staff
    .patch(`/staff/gear/${booking.gear[0].gearItemId}`)
    .send({ dayRate: 90_000 })
    .expect(200);
  await staff.patch('/staff/settings').send({ gstRatePercent: 28 }).expect(200);
  onTestFinished(async () => {
    await staff.patch('/staff/settings').send({ gstRatePercent: 18 });
  });

  const changed = await changeBooking(renter, booking, ONE_MORE_DAY);
  expect(changed).toMatchObject({ total: 778_800, deposit: 500_000 });
});

test("a different vehicle takes today's rates and deposit", async () => {
  const { renter, booking } = await createConfirmedBooking();
  const { id, model, plate } = await createPremiumVehicle();
  expect(await changeBooking(renter, booking, { vehicleId: id })).toMatchObject({
    vehicle: { id, model, plate },
    rental: 660_000,
    deposit: 800_000,
  });
});

test("more of a booked item keeps its rate, and a new item takes today's", async () => {
  const { renter, booking } = await createConfirmedBooking();
  const jacketId = booking.gear[0].gearItemId;
  await (
    await createStaff()
  )
    .patch(`/staff/gear/${jacketId}`)
    .send({ dayRate: 90_000 })
    .expect(200);
  const tent = await createGearItem({ name: 'Tent', dayRate: 30_000 });
  const gear = [
    { gearItemId: jacketId, qty: 2 },
    { gearItemId: tent.id, qty: 1 },
  ];
  expect((await changeBooking(renter, booking, { gear })).gear).toMatchObject([
    { name: 'Riding jacket', dayRate: 15_000, lineTotal: 90_000 },
    { name: 'Tent', dayRate: 30_000, lineTotal: 90_000 },
  ]);
});

test('an advance above the new total is refunded down to it', async () => {
  const { renter, booking, orderId } = await createConfirmedBooking();
  const changes = { vehicleId: (await createScooter()).id, gear: [] };
  expect(await changeBooking(renter, booking, changes)).toMatchObject({
    total: 106_200,
    advance: 106_200,
    balance: 0,
    payments: [{ amount: 146_000 }, { amount: 39_800, refundReason: 'price_reduced' }],
  });
  expect(server.provider.listRefundAmounts(orderId)).toEqual([39_800]);
});

test('a later cancellation refunds only what is still held', async () => {
  const { renter, booking, orderId } = await createConfirmedBooking();
  await changeBooking(renter, booking, { vehicleId: (await createScooter()).id, gear: [] });
  await changeBooking(renter, booking, { vehicleId: booking.vehicleId });
  await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
  expect(server.provider.listRefundAmounts(orderId)).toEqual([39_800, 106_200]);
});

test('concurrent identical requests change and refund once', async () => {
  const { renter, booking, orderId } = await createConfirmedBooking();
  const changes = { vehicleId: (await createScooter()).id, gear: [], expectedTotal: 106_200 };
  await Promise.all([1, 2, 3].map(() => changeBooking(renter, booking, changes)));
  expect((await readBooking(renter, booking.id)).changes).toHaveLength(1);
  expect(server.provider.listRefundAmounts(orderId)).toEqual([39_800]);
});

test('a retry succeeds after the change window has closed', async () => {
  const { renter, booking } = await createConfirmedBooking();
  const changed = await changeBooking(renter, booking, ONE_MORE_DAY);
  setClock('06-09 10:00');
  expect(await changeBooking(renter, booking, ONE_MORE_DAY)).toEqual(changed);
});

test('an outdated expectedTotal changes nothing and returns the new quote', async () => {
  const { renter, booking } = await createConfirmedBooking();
  const response = await postChange(renter, booking, { ...ONE_MORE_DAY, expectedTotal: 584_100 });
  expectError(response, 409, 'price_changed', { quote: { total: 778_800 } });
  expect(await readBooking(renter, booking.id)).toEqual(booking);
});

test('dates can change until exactly 48 hours before pickup', async () => {
  const { renter, booking } = await createConfirmedBooking();
  setClock('06-08 10:00');
  await postChangePreview(renter, booking, ONE_MORE_DAY).expect(200);
  setClock('06-08 10:00', 1000);
  const response = await postChange(renter, booking, ONE_MORE_DAY);
  expectError(response, 409, 'wrong_status', { reason: 'change_window_closed' });
});

test('gear can change within the lead time, with the unchanged fields repeated', async () => {
  const { renter, booking, trip } = await createConfirmedBooking();
  setClock('06-10 09:55');
  expect((await changeBooking(renter, booking, { ...trip, gear: [] })).total).toBe(531_000);
});

test.each([
  ['empty_range', { returnAt: toIso('06-10 10:00') }],
  ['too_long', { returnAt: toIso('07-10 10:30') }],
  ['outside_hours', { returnAt: toIso('06-13 20:30') }],
  ['too_soon', { pickupAt: toIso('06-01 11:30') }],
])('refuses dates with reason %s', async (reason, changes) => {
  const { renter, booking } = await createConfirmedBooking();
  expectError(await postChange(renter, booking, changes), 400, 'invalid_dates', { reason });
});

test('refuses a pickup moved to before the eighteenth birthday', async () => {
  const renter = await createRenter({ dateOfBirth: '2009-06-10' });
  const { booking } = await createConfirmedBooking(undefined, renter);
  const response = await postChange(renter, booking, { pickupAt: toIso('06-09 10:00') });
  expectError(response, 409, 'under_age');
});

test('an unpaid hold cannot be changed', async () => {
  const { renter, booking } = await createHold();
  expectError(await postChange(renter, booking, ONE_MORE_DAY), 409, 'wrong_status');
});

test.each(['change', 'change-preview', 'move-options'])(
  "%s answers 404 for another renter's booking",
  async (action) => {
    const { booking } = await createConfirmedBooking();
    const response = await (
      await createRenter()
    )
      .post(`/bookings/${booking.id}/${action}`)
      .send({});
    expectError(response, 404, 'not_found');
  },
);

test('a renter cannot give the hub as the cause', async () => {
  const { renter, booking } = await createConfirmedBooking();
  const changes = { vehicleId: (await createPremiumVehicle()).id, cause: 'hub' };
  expectError(await postChange(renter, booking, changes), 403, 'forbidden');
});

test('the preview masks the plate of a vehicle that the renter has not booked', async () => {
  const { renter, booking } = await createConfirmedBooking();
  const vehicle = await createPremiumVehicle({ plate: 'JK02 ZZ 4321' });
  const { body } = await postChangePreview(renter, booking, { vehicleId: vehicle.id });
  expect(body.vehicle.plate).toBe('JK02 •• ••21');
});

test("the renter's list carries the history, oldest first", async () => {
  const { renter, booking } = await createConfirmedBooking();
  await changeBooking(renter, booking, ONE_MORE_DAY);
  await changeBooking(renter, booking, { gear: [] });
  const { body } = await renter.get('/bookings/mine').expect(200);
  expect(body.items[0].changes).toMatchObject([
    {
      at: toIso('06-01 10:00'),
      changedBy: null,
      cause: 'renter',
      before: { returnAt: booking.returnAt, total: 584_100 },
      after: { ...ONE_MORE_DAY, total: 778_800 },
    },
    { before: { gear: [{ name: 'Riding jacket', qty: 1 }] }, after: { gear: [] } },
  ]);
});

test("the stored history holds none of the renter's details", async () => {
  const { renter, booking } = await createConfirmedBooking();
  await changeBooking(renter, booking, ONE_MORE_DAY);
  const [row] = await queryDatabase('SELECT * FROM booking_change WHERE "bookingId" = $1', [
    booking.id,
  ]);
  const { id, name, phone, dateOfBirth } = renter.user;
  for (const detail of [id, name, phone, dateOfBirth]) {
    expect(JSON.stringify(row)).not.toContain(detail);
  }
});
