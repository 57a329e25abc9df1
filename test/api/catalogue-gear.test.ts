import { beforeAll, expect, test } from 'vitest';

import { expectConflicts } from './support/conflicts';
import { createPickedUpBooking, createReturnedBooking } from './support/counter-factories';
import {
  buildTrip,
  createConfirmedBooking,
  createGearItem,
  createStaff,
  createVehicle,
  expectError,
  readBooking,
} from './support/factories';
import { createClient, setClock, setUpTestServer } from './support/test-server';

setUpTestServer();

let staff;
beforeAll(async () => {
  staff = await createStaff();
});

const patchGear = (id: string, changes) => staff.patch(`/staff/gear/${id}`).send(changes);

async function bookGear(item, quantity: number, pickup: string, dropOff: string) {
  const trip = buildTrip(await createVehicle(), pickup, dropOff, [[item, quantity]]);
  return (await createConfirmedBooking(trip)).booking;
}

async function findPublicItem(id: string) {
  return (await createClient().get('/gear')).body.items.find((item) => item.id === id);
}

test('gear with only the required fields is on sale at once', async () => {
  const fields = { name: 'Tent', group: 'camping', dayRate: 30_000, stock: 2 };
  const { body } = await staff.post('/staff/gear').send(fields).expect(200);
  expect(body).toEqual({ ...fields, id: body.id, icon: 'other', active: true });
  expect(await findPublicItem(body.id)).toEqual({ ...body, available: 2 });
});

test.each([
  [-1, 'too_small'],
  [1.5, 'invalid'],
  [10_001, 'too_large'],
])('refuses a stock of %d', async (stock, code) => {
  const response = await patchGear((await createGearItem()).id, { stock });
  expectError(response, 400, 'invalid_request', { fields: { stock: code } });
});

test('retired gear leaves the public list', async () => {
  const { id } = await createGearItem();
  await patchGear(id, { active: false }).expect(200);
  expect(await findPublicItem(id)).toBeUndefined();
});

test('restored gear returns with its stock', async () => {
  const { id } = await createGearItem({ active: false, stock: 4 });
  await patchGear(id, { active: true }).expect(200);
  expect(await findPublicItem(id)).toMatchObject({ available: 4 });
});

test('stock can be cut to the peak in use', async () => {
  const item = await createGearItem({ stock: 3 });
  await bookGear(item, 1, '06-10 10:00', '06-11 10:00');
  await bookGear(item, 1, '06-11 10:00', '06-15 10:00');
  await patchGear(item.id, { stock: 1 }).expect(200, { ...item, stock: 1 });
});

test('a cut below the peak lists only the bookings that exceed the new stock', async () => {
  const item = await createGearItem({ stock: 3 });
  const first = await bookGear(item, 1, '06-10 10:00', '06-13 10:00');
  const second = await bookGear(item, 2, '06-12 10:00', '06-14 10:00');
  await bookGear(item, 2, '06-20 10:00', '06-21 10:00');
  expectConflicts(await patchGear(item.id, { stock: 2 }), [first, second]);
});

test('booked gear cannot be retired', async () => {
  const item = await createGearItem();
  const booking = await bookGear(item, 1, '06-10 10:00', '06-13 10:00');
  expectConflicts(await patchGear(item.id, { active: false }), [booking]);
});

test('overdue gear still counts against a cut', async () => {
  const { booking } = await createPickedUpBooking();
  setClock('06-20 10:00');
  expectConflicts(await patchGear(booking.gear[0].gearItemId, { stock: 0 }), [booking]);
});

test('editing and retiring gear never alters a past booking', async () => {
  const { renter, booking } = await createReturnedBooking();
  const expected = await readBooking(renter, booking.id);
  await patchGear(booking.gear[0].gearItemId, {
    name: 'Old jacket',
    dayRate: 100,
    stock: 0,
    active: false,
  }).expect(200);
  expect(await readBooking(renter, booking.id)).toEqual(expected);
});
