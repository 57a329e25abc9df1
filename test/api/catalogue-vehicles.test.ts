import { MINUTE_MS } from '@zoji/core';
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
  readBooking,
} from './support/factories';
import { advanceClock, createClient, setUpTestServer } from './support/test-server';

setUpTestServer();

const REQUIRED_FIELDS = {
  model: 'Classic 350',
  type: 'classic',
  licenceCategory: 'MCWG',
  plate: 'JK05 Z 0001',
  dayRate: 120_000,
  weekRate: 700_000,
  deposit: 300_000,
};

let staff;
beforeAll(async () => {
  staff = await createStaff();
});

const postVehicle = (fields) =>
  staff.post('/staff/vehicles').send({ ...REQUIRED_FIELDS, ...fields });
const patchVehicle = (id: string, changes) => staff.patch(`/staff/vehicles/${id}`).send(changes);

async function listVehicleIds(client, path: string) {
  return (await client.get(path).expect(200)).body.items.map(({ id }) => id);
}

test('a vehicle with only the required fields is on sale at once', async () => {
  const { body } = await postVehicle({ plate: ' jk02  cd 1111 ' }).expect(200);
  expect(body).toMatchObject({ plate: 'JK02 CD 1111', active: true, photos: [] });
  expect(await listVehicleIds(createClient(), '/vehicles')).toContain(body.id);
});

test.each([
  ['JK03 AB 1001', 'jk03ab1001'],
  ['JK03 AB 1002', 'JK-03-AB-1002'],
  ['JK03AB1003', ' J K 03 A.B. 1003 '],
  ['JK03 AB 1004', 'JK०३ AB १००४'],
])('plate %j makes %j a duplicate', async (storedPlate, plate) => {
  await createVehicle({ plate: storedPlate });
  expectError(await postVehicle({ plate }), 400, 'invalid_request', {
    fields: { plate: 'duplicate' },
  });
});

test("an edit cannot take a retired vehicle's plate", async () => {
  const { plate } = await createVehicle({ active: false });
  const response = await patchVehicle((await createVehicle()).id, { plate });
  expectError(response, 400, 'invalid_request', { fields: { plate: 'duplicate' } });
});

test('concurrent requests with one plate create one vehicle', async () => {
  const responses = await Promise.all([1, 2, 3].map(() => postVehicle({ plate: 'JK04 R 4444' })));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test.each([
  ['model', '  ', 'required'],
  ['plate', '- -', 'invalid_plate'],
  ['dayRate', 0, 'too_small'],
  ['weekRate', 1500.5, 'invalid'],
  ['deposit', 2 ** 31, 'too_large'],
  ['licenceCategory', 'MCWOG', 'invalid'],
  ['insuranceExpiresOn', '2027-02-30', 'invalid_date'],
])('refuses %s = %j', async (name, value, code) => {
  expectError(await postVehicle({ [name]: value }), 400, 'invalid_request', {
    fields: { [name]: code },
  });
});

test('concurrent edits of different fields are both kept', async () => {
  const vehicle = await createVehicle();
  await Promise.all([
    patchVehicle(vehicle.id, { dayRate: 99_900 }),
    patchVehicle(vehicle.id, { model: 'Himalayan 450' }),
  ]);
  await patchVehicle(vehicle.id, {}).expect(200, {
    ...vehicle,
    dayRate: 99_900,
    model: 'Himalayan 450',
  });
});

test('null clears an expiry date', async () => {
  const { id } = await createVehicle({ insuranceExpiresOn: '2027-12-31' });
  expect((await patchVehicle(id, { insuranceExpiresOn: null })).body.insuranceExpiresOn).toBeNull();
});

test('editing an unknown vehicle is a 404', async () => {
  expectError(await patchVehicle(crypto.randomUUID(), { dayRate: 100 }), 404, 'not_found');
});

test('a retired vehicle is listed for staff only', async () => {
  const { id } = await createVehicle();
  await patchVehicle(id, { active: false }).expect(200);
  expect(await listVehicleIds(createClient(), '/vehicles')).not.toContain(id);
  expect(await listVehicleIds(staff, '/staff/vehicles')).toContain(id);
});

test('a restored vehicle can be booked', async () => {
  const vehicle = await createVehicle({ active: false });
  await patchVehicle(vehicle.id, { active: true }).expect(200);
  expect((await createHold(buildTrip(vehicle))).booking.status).toBe('held');
});

test('retiring is refused with every live booking, in pickup order', async () => {
  const vehicle = await createVehicle();
  const held = await createHold(buildTrip(vehicle, '07-01 10:00', '07-02 10:00'));
  const confirmed = await createConfirmedBooking(buildTrip(vehicle));
  expectConflicts(await patchVehicle(vehicle.id, { active: false }), [
    confirmed.booking,
    held.booking,
  ]);
});

test('a vehicle that is out cannot be retired', async () => {
  const { booking } = await createPickedUpBooking();
  expectConflicts(await patchVehicle(booking.vehicleId, { active: false }), [booking]);
});

test('an expired hold does not prevent retiring', async () => {
  const { booking } = await createHold();
  advanceClock(15 * MINUTE_MS);
  await patchVehicle(booking.vehicleId, { active: false }).expect(200);
});

test('retiring races a hold with one winner', async () => {
  for (let round = 0; round < 10; round += 1) {
    const [vehicle, renter] = [await createVehicle(), await createRenter()];
    const responses = await Promise.all([
      renter.post('/bookings').send(buildTrip(vehicle)),
      patchVehicle(vehicle.id, { active: false }),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
});

test('editing and retiring a vehicle never alters a past booking', async () => {
  const { renter, booking } = await createReturnedBooking();
  const expected = await readBooking(renter, booking.id);
  await patchVehicle(booking.vehicleId, {
    ...REQUIRED_FIELDS,
    plate: 'JK09 X 9',
    active: false,
  }).expect(200);
  expect(await readBooking(renter, booking.id)).toEqual(expected);
});
