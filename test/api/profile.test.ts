import { HOLD_DURATION_MS } from '@zoji/core';
import { expect, test } from 'vitest';

import { createPickedUpBooking, createReturnedBooking } from './support/counter-factories';
import {
  createConfirmedBooking,
  createHold,
  createRenter,
  createSampleTrip,
  createStaff,
  expectError,
  readBooking,
} from './support/factories';
import { advanceClock, setUpTestServer } from './support/test-server';

setUpTestServer();

/** 17 on the sample's pickup date, 10 June 2027. */
const UNDER_AGE_PROFILE = { dateOfBirth: '2009-06-11' };

async function createCounterBooking() {
  const [renter, staff] = [await createRenter(), await createStaff()];
  const { name, phone, dateOfBirth } = renter.user;
  const { body: booking } = await staff
    .post('/staff/bookings')
    .send({ ...(await createSampleTrip()), name, phone, dateOfBirth, advanceMethod: 'cash' })
    .expect(200);
  return { renter, booking };
}

test('a new name is normalized and leaves the other fields as they were', async () => {
  const renter = await createRenter();
  const expected = { ...renter.user, name: 'नमूना किरायेदार' };
  await renter.patch('/me').send({ name: ' नमूना   किरायेदार ' }).expect(200, expected);
  await renter.get('/me').expect(200, expected);
});

test('the role and phone cannot be changed', async () => {
  const renter = await createRenter();
  await renter.patch('/me').send({ role: 'staff', phone: '+919700000009' }).expect(200);
  await renter.get('/me').expect(200, renter.user);
});

test.each([
  [{ name: ' ' }, { name: 'required' }],
  [{ dateOfBirth: '2027-06-02' }, { dateOfBirth: 'invalid_date' }],
  [{ dateOfBirth: '1995-02-30' }, { dateOfBirth: 'invalid_date' }],
])('%j is refused at its field', async (changes, fields) => {
  const renter = await createRenter();
  expectError(await renter.patch('/me').send(changes), 400, 'invalid_request', { fields });
});

test.each([{ name: 'Sample renter B' }, { dateOfBirth: '2009-06-10' }])(
  'an upcoming booking takes the change %j',
  async (changes) => {
    const { renter, booking } = await createConfirmedBooking();
    await renter.patch('/me').send(changes).expect(200);
    expect((await readBooking(renter, booking.id)).renter).toEqual({
      ...booking.renter,
      ...changes,
    });
  },
);

test.each([
  ['picked-up', createPickedUpBooking],
  ['returned', createReturnedBooking],
  ['counter', createCounterBooking],
])('a %s booking keeps its details', async (_kind, createBooking) => {
  const { renter, booking } = await createBooking();
  await renter.patch('/me').send({ name: 'Sample renter B' }).expect(200);
  expect((await readBooking(renter, booking.id)).renter).toEqual(booking.renter);
});

test('a date that makes the renter under age for a live booking changes nothing', async () => {
  const { renter } = await createConfirmedBooking();
  const response = await renter
    .patch('/me')
    .send({ ...UNDER_AGE_PROFILE, name: 'Sample renter B' });
  expectError(response, 409, 'under_age');
  await renter.get('/me').expect(200, renter.user);
});

test('an expired hold does not restrict the date of birth', async () => {
  const { renter } = await createHold();
  advanceClock(HOLD_DURATION_MS);
  await renter.patch('/me').send(UNDER_AGE_PROFILE).expect(200);
});

test('of a concurrent booking and under-age date of birth, exactly one succeeds', async () => {
  const [renter, trip] = [await createRenter(), await createSampleTrip()];
  const responses = await Promise.all([
    renter.post('/bookings').send(trip),
    renter.patch('/me').send(UNDER_AGE_PROFILE),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});
