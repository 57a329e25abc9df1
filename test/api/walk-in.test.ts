import { expect, test } from 'vitest';

import { changeBooking, createScooter } from './support/change-factories';
import { postPickup } from './support/counter-factories';
import {
  buildTrip,
  createHold,
  createRenter,
  createSampleTrip,
  createStaff,
  createVehicle,
  expectError,
  readBooking,
} from './support/factories';
import {
  createClient,
  queryDatabase,
  server,
  setClock,
  setUpTestServer,
} from './support/test-server';

setUpTestServer();

const RENTER = { name: 'Sample renter W', phone: '+919160912345', dateOfBirth: '1990-01-15' };

function postWalkIn(staff, trip, overrides = {}) {
  return staff
    .post('/staff/bookings')
    .send({ ...trip, ...RENTER, advanceMethod: 'cash', ...overrides });
}

async function postSampleWalkIn(overrides = {}) {
  return postWalkIn(await createStaff(), await createSampleTrip(), overrides);
}

async function findOption(staff, { vehicleId, pickupAt, returnAt }) {
  const { body } = await staff
    .get('/staff/walk-in-options')
    .query({ pickupAt, returnAt })
    .expect(200);
  return body.items.find((option) => option.vehicle.id === vehicleId);
}

test('a walk-in is confirmed at once with its advance paid at the counter', async () => {
  const { body } = await postSampleWalkIn({ advanceMethod: 'upi' });
  expect(body).toMatchObject({
    status: 'confirmed',
    confirmedAt: expect.any(String),
    createdBy: 'Sample staff',
    renter: RENTER,
    total: 584_100,
    payments: [{ kind: 'advance', status: 'paid', method: 'upi', amount: 146_000 }],
  });
});

test('the advance records the staff member who took it', async () => {
  const staff = await createStaff();
  const { body } = await postWalkIn(staff, await createSampleTrip());
  const rows = await queryDatabase('SELECT "recordedById" FROM payment WHERE "bookingId" = $1', [
    body.id,
  ]);
  expect(rows).toEqual([{ recordedById: staff.user.id }]);
});

test('accepts a foreign number as it is typed', async () => {
  const { body } = await postSampleWalkIn({ phone: '+44 20 7946 0958' });
  expect(body.renter.phone).toBe('+442079460958');
});

test('refuses an invalid number at its field', async () => {
  const response = await postSampleWalkIn({ phone: '12345' });
  expectError(response, 400, 'invalid_request', { fields: { phone: 'invalid_phone' } });
});

test('refuses a renter under 18 on the pickup date', async () => {
  expectError(await postSampleWalkIn({ dateOfBirth: '2009-06-11' }), 409, 'under_age');
});

test('refuses an outdated expectedTotal', async () => {
  expectError(await postSampleWalkIn({ expectedTotal: 500_000 }), 409, 'price_changed');
});

test('a renter cannot make a counter booking', async () => {
  expectError(await postWalkIn(await createRenter(), await createSampleTrip()), 403, 'forbidden');
});

test('the slot under way can be booked and picked up', async () => {
  const staff = await createStaff();
  setClock('06-10 10:29');
  const { body: booking } = await postWalkIn(staff, await createSampleTrip()).expect(200);
  await postPickup(staff, booking).expect(200);
});

test('a slot that has ended cannot be booked', async () => {
  setClock('06-10 10:30');
  expectError(await postSampleWalkIn(), 400, 'invalid_dates', { reason: 'too_soon' });
});

test('the counter quote has no lead time', async () => {
  setClock('06-10 10:10');
  const { body } = await (await createStaff()).post('/staff/quotes').send(await createSampleTrip());
  expect(body).toMatchObject({ total: 584_100, advance: 146_000 });
});

test('concurrent identical requests book once', async () => {
  const staff = await createStaff();
  const trip = await createSampleTrip();
  const [first, ...others] = await Promise.all(
    [1, 2, 3].map(() => postWalkIn(staff, trip, { phone: '+919160900001' }).expect(200)),
  );
  expect(first.body.payments).toHaveLength(1);
  expect(others.map(({ body }) => body)).toEqual([first.body, first.body]);
});

test('a retry after the slot has ended returns the first booking', async () => {
  const staff = await createStaff();
  const trip = await createSampleTrip();
  setClock('06-10 10:29');
  const { body: booking } = await postWalkIn(staff, trip).expect(200);
  setClock('06-10 10:31');
  await postWalkIn(staff, trip).expect(200, booking);
});

test("an existing account's profile and live hold are untouched", async () => {
  const { renter, booking: hold } = await createHold();
  const { body: profile } = await renter.get('/me');
  const { body: walkIn } = await postSampleWalkIn({ phone: renter.user.phone });
  expect(walkIn.userId).toBe(renter.user.id);
  await renter.get('/me').expect(200, profile);
  expect(await readBooking(renter, hold.id)).toEqual(hold);
});

test("the account's own hold counts against availability", async () => {
  const { renter, trip } = await createHold();
  const response = await postWalkIn(await createStaff(), trip, { phone: renter.user.phone });
  expectError(response, 409, 'vehicle_unavailable');
});

test("the staff member's own hold counts in the quote, the options and the calendar", async () => {
  const staff = await createStaff();
  const { trip } = await createHold(undefined, staff);
  expectError(await staff.post('/staff/quotes').send(trip), 409, 'vehicle_unavailable');
  expect(await findOption(staff, trip)).toBeUndefined();
  const { body } = await staff.get(`/vehicles/${trip.vehicleId}/availability?purpose=walk_in`);
  expect(body.unavailable).toHaveLength(1);
});

test('an option has the whole plate and the price without gear', async () => {
  const vehicle = await createVehicle();
  expect(await findOption(await createStaff(), buildTrip(vehicle))).toMatchObject({
    vehicle: { plate: vehicle.plate },
    total: 531_000,
    deposit: 500_000,
  });
});

test('a vehicle whose paper lapses during the ride is not offered for today', async () => {
  const trip = buildTrip(await createVehicle({ insuranceExpiresOn: '2027-06-12' }));
  setClock('06-10 09:00');
  expect(await findOption(await createStaff(), trip)).toBeUndefined();
});

test('its refund stays pending as a payout', async () => {
  const staff = await createStaff();
  const { body: booking } = await postWalkIn(staff, await createSampleTrip());
  const changes = { vehicleId: (await createScooter()).id, gear: [] };
  expect((await changeBooking(staff, booking, changes)).payments[1]).toMatchObject({
    kind: 'refund',
    status: 'pending',
    method: 'cash',
    amount: 39_800,
  });
});

test('the booking appears in the account when its number first signs in', async () => {
  const phone = '+919160900002';
  const { body: booking } = await postSampleWalkIn({ phone });
  await createClient().post('/auth/otp').send({ phone }).expect(204);
  const code = server.smsSender.lastCodes.get(phone);
  const { body: session } = await createClient()
    .post('/auth/verify')
    .send({ ...RENTER, phone, code });
  const { body } = await createClient(session.token).get('/bookings/mine').expect(200);
  expect(body.items.map(({ id }) => id)).toEqual([booking.id]);
});
