import { beforeAll, expect, test } from 'vitest';

import { expectConflicts } from './support/conflicts';
import { createPickedUpBooking, createReturnedBooking } from './support/counter-factories';
import {
  buildTrip,
  createConfirmedBooking,
  createHold,
  createRenter,
  createStaff,
  createVehicle,
  expectError,
} from './support/factories';
import { createClient, setClock, setUpTestServer } from './support/test-server';

setUpTestServer();

const REASON = 'Clutch cable';

let staff;
beforeAll(async () => {
  staff = await createStaff();
});

function postBlock(vehicleId: string, from: string, to = from, reason = REASON) {
  return staff
    .post('/staff/blocks')
    .send({ vehicleId, from: `2027-${from}`, to: `2027-${to}`, reason });
}

async function listBlockedDates(vehicleId: string) {
  const { body } = await createClient().get(`/vehicles/${vehicleId}/calendar?month=2027-06`);
  return body.days.filter((day) => day.status === 'blocked').map((day) => day.date);
}

test('a block covers both of its end dates', async () => {
  const { id } = await createVehicle();
  await postBlock(id, '06-10', '06-11').expect(200);
  expect(await listBlockedDates(id)).toEqual(['2027-06-10', '2027-06-11']);
});

test.each(['calendar?month=2027-06', 'availability'])('%s omits the reason', async (path) => {
  const { id } = await createVehicle();
  await postBlock(id, '06-10').expect(200);
  const { text } = await createClient().get(`/vehicles/${id}/${path}`).expect(200);
  expect(text).not.toContain(REASON);
});

test('staff list current and future blocks in date order', async () => {
  const { id } = await createVehicle();
  const { body: future } = await postBlock(id, '06-20');
  const { body: current } = await postBlock(id, '06-08', '06-10');
  await postBlock(id, '06-02');
  setClock('06-10 23:30');
  await staff.get(`/staff/blocks?vehicleId=${id}`).expect(200, { items: [current, future] });
});

test('a repeated request returns the same block', async () => {
  const { id } = await createVehicle();
  const [first, second] = await Promise.all([
    postBlock(id, '06-10').expect(200),
    postBlock(id, '06-10').expect(200),
  ]);
  expect(second.body).toEqual(first.body);
});

test('removing one of two overlapping blocks leaves the other in force', async () => {
  const { id } = await createVehicle();
  const { body: block } = await postBlock(id, '06-10', '06-12');
  await postBlock(id, '06-12', '06-13');
  await staff.delete(`/staff/blocks/${block.id}`).expect(204);
  expect(await listBlockedDates(id)).toEqual(['2027-06-12', '2027-06-13']);
});

test.each(['06-10', '06-13'])(
  'a block on %s is refused by a ride from 10 to 13 June',
  async (date) => {
    const { booking } = await createConfirmedBooking();
    expectConflicts(await postBlock(booking.vehicleId, date), [booking]);
  },
);

test.each(['06-09', '06-14'])("a block on %s may overlap that ride's buffer", async (date) => {
  const { booking } = await createConfirmedBooking();
  await postBlock(booking.vehicleId, date).expect(200);
});

test('a live hold refuses a block', async () => {
  const { booking } = await createHold();
  expectConflicts(await postBlock(booking.vehicleId, '06-11'), [booking]);
});

test('an expired hold allows a block', async () => {
  const { booking } = await createHold();
  setClock('06-01 10:15');
  await postBlock(booking.vehicleId, '06-11').expect(200);
});

test('an overdue ride refuses a block today', async () => {
  const { booking } = await createPickedUpBooking();
  setClock('06-16 09:00');
  expectConflicts(await postBlock(booking.vehicleId, '06-16'), [booking]);
});

test('a vehicle can be blocked from the day of its return', async () => {
  const { booking } = await createReturnedBooking();
  await postBlock(booking.vehicleId, '06-13', '06-15').expect(200);
});

test('a block races a hold with one winner', async () => {
  for (let round = 0; round < 15; round += 1) {
    const [vehicle, renter] = [await createVehicle(), await createRenter()];
    const requests = [
      renter.post('/bookings').send(buildTrip(vehicle)),
      postBlock(vehicle.id, '06-11'),
    ];
    const responses = await Promise.all(round % 2 === 0 ? requests : requests.reverse());
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
});

test('refuses a reversed range', async () => {
  expectError(await postBlock((await createVehicle()).id, '06-12', '06-10'), 400, 'invalid_dates');
});

test('refuses a blank reason', async () => {
  const response = await postBlock((await createVehicle()).id, '06-10', '06-10', ' ');
  expectError(response, 400, 'invalid_request', { fields: { reason: 'required' } });
});

test('blocking an unknown vehicle is a 404', async () => {
  expectError(await postBlock(crypto.randomUUID(), '06-10'), 404, 'not_found');
});

test('removing an unknown block is a 404', async () => {
  expectError(await staff.delete(`/staff/blocks/${crypto.randomUUID()}`), 404, 'not_found');
});
