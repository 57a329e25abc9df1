import { beforeAll, expect, test } from 'vitest';

import { createPickedUpBooking, postReturn } from './support/counter-factories';
import {
  createConfirmedBooking,
  createHold,
  createStaff,
  createVehicle,
  expectError,
} from './support/factories';
import { setClock, setUpTestServer, toIso } from './support/test-server';

setUpTestServer();

let staff;
beforeAll(async () => {
  staff = await createStaff();
});

async function readRow(vehicleId: string, from = '06-01', to = '06-30') {
  const { body } = await staff.get(`/staff/timeline?from=2027-${from}&to=2027-${to}`).expect(200);
  return body.items.find(({ id }) => id === vehicleId);
}

test('lists a free vehicle with its whole plate', async () => {
  const { id, plate } = await createVehicle();
  expect(await readRow(id)).toMatchObject({ plate, rides: [], blocks: [] });
});

test('lists a confirmed ride with its renter', async () => {
  const { booking, renter } = await createConfirmedBooking();
  expect((await readRow(booking.vehicleId)).rides).toEqual([
    {
      bookingId: booking.id,
      state: 'confirmed',
      renterName: renter.user.name,
      from: toIso('06-10 10:00'),
      to: toIso('06-13 10:00'),
    },
  ]);
});

test.each([
  ['lists a hold until it expires', -1, [{ state: 'held' }]],
  ['omits a hold from the instant it expires', 0, []],
])('%s', async (_label, offsetMs, expected) => {
  const { booking } = await createHold();
  setClock('06-01 10:15', offsetMs);
  expect((await readRow(booking.vehicleId)).rides).toMatchObject(expected);
});

test('omits a cancelled booking', async () => {
  const { booking, renter } = await createConfirmedBooking();
  await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
  expect((await readRow(booking.vehicleId)).rides).toEqual([]);
});

test('an overdue ride runs until now, beyond its booked dates', async () => {
  const { booking } = await createPickedUpBooking();
  setClock('06-20 09:00');
  expect((await readRow(booking.vehicleId, '06-19', '06-25')).rides).toMatchObject([
    { state: 'overdue', to: toIso('06-20 09:00') },
  ]);
});

test('a returned ride ends at its actual return', async () => {
  const { booking } = await createPickedUpBooking();
  setClock('06-11 16:00');
  await postReturn(staff, booking).expect(200);
  expect((await readRow(booking.vehicleId)).rides).toMatchObject([
    { state: 'returned', to: toIso('06-11 16:00') },
  ]);
});

test('a swap during a ride splits it between both vehicles', async () => {
  const { booking } = await createPickedUpBooking();
  const { id: vehicleId } = await createVehicle();
  setClock('06-11 12:00');
  await staff.post(`/bookings/${booking.id}/change`).send({ vehicleId, cause: 'hub' }).expect(200);
  expect([
    ...(await readRow(booking.vehicleId)).rides,
    ...(await readRow(vehicleId)).rides,
  ]).toMatchObject([
    { bookingId: booking.id, state: 'returned', to: toIso('06-11 12:00') },
    { bookingId: booking.id, state: 'picked_up', from: toIso('06-11 12:00') },
  ]);
});

test.each([
  ['06-08', 0],
  ['06-09', 1],
  ['06-14', 1],
  ['06-15', 0],
])(
  'on %s, the buffers of a ride from 10 to 13 June list it %i times',
  async (date, expectedCount) => {
    const { booking } = await createConfirmedBooking();
    expect((await readRow(booking.vehicleId, date, date)).rides).toHaveLength(expectedCount);
  },
);

test('lists only the blocks within the range', async () => {
  const { id: vehicleId } = await createVehicle();
  const postBlock = (date: string) =>
    staff.post('/staff/blocks').send({ vehicleId, from: date, to: date, reason: 'Service' });
  await postBlock('2027-06-09');
  const { body: block } = await postBlock('2027-06-10');
  await postBlock('2027-06-11');
  expect((await readRow(vehicleId, '06-10', '06-10')).blocks).toEqual([block]);
});

test('lists a retired vehicle only for the dates of its rides', async () => {
  const { booking } = await createPickedUpBooking();
  setClock('06-13 10:00');
  await postReturn(staff, booking).expect(200);
  await staff.patch(`/staff/vehicles/${booking.vehicleId}`).send({ active: false }).expect(200);
  expect(await readRow(booking.vehicleId)).toMatchObject({ active: false });
  expect(await readRow(booking.vehicleId, '07-01', '07-31')).toBeUndefined();
});

test.each([
  ['2027-05-31', 'invalid_range'],
  ['2027-08-02', 'too_large'],
])('refuses the range from 1 June to %s', async (to, code) => {
  expectError(await staff.get(`/staff/timeline?from=2027-06-01&to=${to}`), 400, 'invalid_request', {
    fields: { to: code },
  });
});
