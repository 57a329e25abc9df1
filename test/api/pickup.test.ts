import { expect, test } from 'vitest';

import {
  createPickedUpBooking,
  createReturnedBooking,
  postPickup,
  postReturn,
} from './support/counter-factories';
import {
  buildTrip,
  createConfirmedBooking,
  createGearItem,
  createHold,
  createStaff,
  createVehicle,
  expectError,
  readBooking,
} from './support/factories';
import { createClient, setClock, setUpTestServer, toIso } from './support/test-server';

setUpTestServer();

async function createDuePickup(trip?) {
  const confirmed = await createConfirmedBooking(trip);
  setClock('06-10 10:00');
  return { ...confirmed, staff: await createStaff() };
}

async function createNextBooking(vehicle) {
  return (await createConfirmedBooking(buildTrip(vehicle, '06-14 10:00', '06-15 10:00'))).booking;
}

test('a pickup records what was checked and collected, by whom and when', async () => {
  const { staff, renter, booking } = await createDuePickup();
  await postPickup(staff, booking, {
    balanceMethod: 'upi',
    depositMethod: 'card',
    odometerKm: 12_480,
    fuelPercent: 75,
    existingMarks: ' Scratch on the tank ',
  }).expect(200);
  expect(await readBooking(renter, booking.id)).toMatchObject({
    status: 'picked_up',
    pickedUpAt: toIso('06-10 10:00'),
    counterRecord: {
      pickedUpBy: 'Sample staff',
      licenceChecked: true,
      licenceCategory: 'MCWG',
      idType: 'passport',
      balanceCollected: 438_100,
      balanceMethod: 'upi',
      depositCollected: 500_000,
      depositMethod: 'card',
      pickupOdometerKm: 12_480,
      pickupFuelPercent: 75,
      existingMarks: 'Scratch on the tank',
    },
  });
});

test('an unpaid hold cannot be picked up', async () => {
  setClock('06-10 08:00');
  const { booking } = await createHold();
  expectError(await postPickup(await createStaff(), booking), 409, 'wrong_status', {
    reason: 'held',
  });
});

test.each([
  ['the last millisecond before', '06-10 00:00', -1],
  ['the first millisecond after', '06-11 00:00', 0],
])('a pickup at %s its day is refused', async (_label, now, offsetMs) => {
  const { staff, booking } = await createDuePickup();
  setClock(now, offsetMs);
  expectError(await postPickup(staff, booking), 409, 'counter_check_failed', {
    reason: 'wrong_day',
  });
});

test.each(['06-10 00:00', '06-10 23:59'])('a pickup at %s hub time is on its day', async (now) => {
  const { staff, booking } = await createDuePickup();
  setClock(now);
  await postPickup(staff, booking).expect(200);
});

test.each([
  [{ licenceCategory: 'MCWOG' }, 'wrong_licence'],
  [{ balanceCollected: 438_099 }, 'wrong_balance'],
  [{ balanceCollected: 438_101 }, 'wrong_balance'],
  [{ depositCollected: 0 }, 'wrong_deposit'],
  [{ depositCollected: 500_001 }, 'wrong_deposit'],
])('a pickup with %o is refused as %s and records nothing', async (overrides, reason) => {
  const { staff, booking } = await createDuePickup();
  expectError(await postPickup(staff, booking, overrides), 409, 'counter_check_failed', { reason });
  expect(await readBooking(staff, booking.id)).toMatchObject({
    status: 'confirmed',
    counterRecord: null,
  });
});

test('a pickup needs an ID type', async () => {
  const { staff, booking } = await createDuePickup();
  const response = await postPickup(staff, booking, { idType: undefined });
  expectError(response, 400, 'invalid_request', { fields: { idType: 'required' } });
});

test.each(['MCWG', 'MCWOG'])('licence %s covers a scooter', async (licenceCategory) => {
  const scooter = await createVehicle({ type: 'scooter', licenceCategory: 'MCWOG' });
  const { staff, booking } = await createDuePickup(buildTrip(scooter));
  await postPickup(staff, booking, { licenceCategory }).expect(200);
});

test('concurrent pickups by two staff members act once', async () => {
  const { staff, booking } = await createDuePickup();
  const colleague = await createStaff({ name: 'Sample staff B' });
  const responses = await Promise.all(
    [staff, colleague, staff].map((client) => postPickup(client, booking)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('a pickup is refused while the bike is still out', async () => {
  const vehicle = await createVehicle();
  const next = await createNextBooking(vehicle);
  const { staff } = await createPickedUpBooking(buildTrip(vehicle));
  setClock('06-14 10:00');
  expectError(await postPickup(staff, next), 409, 'vehicle_unavailable', { reason: 'vehicle_out' });
});

test('the buffer of a late return does not refuse a pickup at its booked time', async () => {
  const vehicle = await createVehicle();
  const next = await createNextBooking(vehicle);
  const { staff, booking } = await createPickedUpBooking(buildTrip(vehicle));
  setClock('06-14 10:00');
  await postReturn(staff, booking).expect(200);
  await postPickup(staff, next).expect(200);
});

test('an early pickup is refused within the service buffer of the previous ride', async () => {
  const vehicle = await createVehicle();
  const next = await createNextBooking(vehicle);
  const { staff } = await createReturnedBooking(buildTrip(vehicle));
  setClock('06-14 09:00');
  expectError(await postPickup(staff, next), 409, 'vehicle_unavailable', {
    reason: 'vehicle_not_free',
  });
});

test('an early pickup is refused while another renter has the last tent', async () => {
  const gear = [[await createGearItem({ name: 'Tent', stock: 1 }), 1]];
  await createConfirmedBooking(
    buildTrip(await createVehicle(), '06-08 10:00', '06-10 10:00', gear),
  );
  const { staff, booking } = await createDuePickup(
    buildTrip(await createVehicle(), '06-10 10:00', '06-11 10:00', gear),
  );
  setClock('06-10 09:00');
  expectError(await postPickup(staff, booking), 409, 'gear_unavailable', {
    reason: 'gear_not_free',
    gear: [{ name: 'Tent', available: 0 }],
  });
});

test('an early pickup occupies its gear from the handover', async () => {
  const tent = await createGearItem({ name: 'Tent', stock: 1 });
  const trip = buildTrip(await createVehicle(), '06-10 18:00', '06-11 18:00', [[tent, 1]]);
  const { staff, booking } = await createDuePickup(trip);
  await postPickup(staff, booking).expect(200);
  const earlierTrip = buildTrip(await createVehicle(), '06-10 13:00', '06-10 17:00', [[tent, 1]]);
  expectError(await createClient().post('/quotes').send(earlierTrip), 409, 'gear_unavailable');
});

test.each(['insurance', 'registration', 'pollution'])(
  'a bike whose %s paper lapses before the return is not handed over',
  async (paper) => {
    const vehicle = await createVehicle({ [`${paper}ExpiresOn`]: '2027-06-12' });
    const { staff, booking } = await createDuePickup(buildTrip(vehicle));
    expectError(await postPickup(staff, booking), 409, 'counter_check_failed', {
      reason: `${paper}_lapses`,
    });
  },
);

test('a paper that is valid through the return day allows the pickup', async () => {
  const vehicle = await createVehicle({ insuranceExpiresOn: '2027-06-13' });
  const { staff, booking } = await createDuePickup(buildTrip(vehicle));
  await postPickup(staff, booking).expect(200);
});

test('the pickup preview names the refusal before any money is taken', async () => {
  const vehicle = await createVehicle({ insuranceExpiresOn: '2027-06-12' });
  const { staff, booking } = await createDuePickup(buildTrip(vehicle));
  const { body } = await staff.get(`/staff/bookings/${booking.id}/pickup-preview`).expect(200);
  expect(body.refusal).toMatchObject({ code: 'counter_check_failed', reason: 'insurance_lapses' });
});

test('the pickup preview has no refusal for a bike that is ready', async () => {
  const { staff, booking } = await createDuePickup();
  await staff.get(`/staff/bookings/${booking.id}/pickup-preview`).expect(200, { refusal: null });
});
