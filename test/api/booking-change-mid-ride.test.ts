import { expect, test } from 'vitest';

import {
  changeBooking,
  createPremiumVehicle,
  createScooter,
  listMoveOptions,
  postChange,
} from './support/change-factories';
import {
  createPickedUpBooking,
  createReturnedBooking,
  postPickup,
  postReturn,
} from './support/counter-factories';
import {
  buildTrip,
  createConfirmedBooking,
  createStaff,
  createVehicle,
  expectError,
} from './support/factories';
import {
  createClient,
  queryDatabase,
  setClock,
  setUpTestServer,
  toIso,
} from './support/test-server';

setUpTestServer();

function buildReturn(hubTime: string) {
  return { returnAt: toIso(hubTime) };
}

test('the return collects what an extension added', async () => {
  const { renter, staff, booking } = await createPickedUpBooking();
  const extended = await changeBooking(renter, booking, buildReturn('06-14 10:00'));
  expect(extended).toMatchObject({ status: 'picked_up', total: 778_800, balance: 632_800 });

  const { body } = await postReturn(staff, booking).expect(200);
  expect(body.counterRecord).toMatchObject({
    balanceCollected: 438_100,
    extensionCollected: 194_700,
  });
});

test('extending six days to seven costs zero', async () => {
  const trip = buildTrip(await createVehicle(), '06-10 10:00', '06-16 10:00');
  const { renter, booking } = await createPickedUpBooking(trip);
  const { total, balance, payments } = booking;
  const extended = await changeBooking(renter, booking, buildReturn('06-17 10:00'));
  expect(extended).toMatchObject({ days: 7, total, balance, payments });
});

test('a retried free extension keeps the total of an earlier unpaid extension', async () => {
  const { renter, booking } = await createPickedUpBooking();
  const { total } = await changeBooking(renter, booking, buildReturn('06-16 10:00'));
  const request = { ...buildReturn('06-17 10:00'), expectedTotal: total };
  const extended = await changeBooking(renter, booking, request);
  expect(await changeBooking(renter, booking, request)).toEqual(extended);
});

test('a ride extends to 30 days in all, and no further', async () => {
  const { renter, booking } = await createPickedUpBooking();
  await postChange(renter, booking, buildReturn('07-10 10:00')).expect(200);
  const response = await postChange(renter, booking, buildReturn('07-10 10:30'));
  expectError(response, 400, 'invalid_dates', { reason: 'too_long' });
});

test('an overdue ride extends only to a future return', async () => {
  const { renter, booking } = await createPickedUpBooking();
  setClock('06-14 12:00');
  const response = await postChange(renter, booking, buildReturn('06-14 10:00'));
  expectError(response, 400, 'invalid_dates', { reason: 'return_passed' });
  await postChange(renter, booking, buildReturn('06-15 10:00')).expect(200);
});

test("a ride cannot extend past the expiry of the vehicle's insurance", async () => {
  const vehicle = await createVehicle({ insuranceExpiresOn: '2027-06-13' });
  const { renter, booking } = await createPickedUpBooking(buildTrip(vehicle));
  const response = await postChange(renter, booking, buildReturn('06-14 10:00'));
  expectError(response, 409, 'counter_check_failed', { reason: 'papers_lapse' });
});

test.each([
  ['shorten the ride', buildReturn('06-12 10:00')],
  ['change the gear', { gear: [] }],
])('after pickup a renter cannot %s', async (_label, changes) => {
  const { renter, booking } = await createPickedUpBooking();
  const response = await postChange(renter, booking, changes);
  expectError(response, 409, 'wrong_status', { reason: 'ride_under_way' });
});

test('after pickup staff cannot move the pickup', async () => {
  const { staff, booking } = await createPickedUpBooking();
  const response = await postChange(staff, booking, { pickupAt: toIso('06-11 10:00') });
  expectError(response, 409, 'wrong_status', { reason: 'ride_under_way' });
});

test('a returned booking cannot be changed', async () => {
  const { staff, booking } = await createReturnedBooking();
  expectError(await postChange(staff, booking, { gear: [] }), 409, 'wrong_status');
});

test('shortening removes an unpaid extension, but refunds nothing that was paid', async () => {
  const { renter, staff, booking } = await createPickedUpBooking();
  await changeBooking(renter, booking, buildReturn('06-15 10:00'));
  const shortened = await changeBooking(staff, booking, buildReturn('06-11 10:00'));
  expect(shortened).toMatchObject({ days: 1, gst: 89_100, total: 584_100, balance: 438_100 });
});

test('an extension keeps the occupied period of an early pickup', async () => {
  const { renter, booking } = await createConfirmedBooking();
  setClock('06-10 08:00');
  await postPickup(await createStaff(), booking).expect(200);
  await changeBooking(renter, booking, buildReturn('06-14 10:00'));
  const rows = await queryDatabase('SELECT "occupiedFrom" FROM booking WHERE id = $1', [
    booking.id,
  ]);
  expect(rows).toEqual([{ occupiedFrom: new Date(toIso('06-10 08:00')) }]);
});

test('a swap keeps the deposit that was collected', async () => {
  const { staff, booking } = await createPickedUpBooking();
  const changes = { vehicleId: (await createPremiumVehicle()).id, renterAgreed: true };
  const swapped = await changeBooking(staff, booking, changes);
  expect(swapped).toMatchObject({ rental: 660_000, deposit: 500_000 });
});

test('the vehicle that comes back in a swap keeps its service buffer', async () => {
  const { staff, booking } = await createPickedUpBooking();
  setClock('06-11 12:00');
  await changeBooking(staff, booking, { vehicleId: (await createVehicle()).id, cause: 'hub' });

  const postQuote = (pickup: string) =>
    createClient()
      .post('/quotes')
      .send(buildTrip(booking.vehicle, pickup, '06-14 10:00'));
  expectError(await postQuote('06-12 11:30'), 409, 'vehicle_unavailable');
  await postQuote('06-12 12:00').expect(200);
});

test('a swap occupies the new vehicle only from the time of the swap', async () => {
  const spare = await createVehicle();
  await createConfirmedBooking(buildTrip(spare, '06-09 10:00', '06-10 12:00'));
  const { staff, booking } = await createPickedUpBooking();
  setClock('06-11 12:00');
  await postChange(staff, booking, { vehicleId: spare.id, cause: 'hub' }).expect(200);
});

test("a swap clears the old vehicle's readings from the handover record", async () => {
  const { staff, booking } = await createPickedUpBooking(undefined, undefined, {
    odometerKm: 9000,
  });
  const changes = { vehicleId: (await createVehicle()).id, cause: 'hub' };
  expect((await changeBooking(staff, booking, changes)).counterRecord.pickupOdometerKm).toBeNull();
});

test('refuses a swap to a vehicle that is overdue', async () => {
  const spare = await createVehicle();
  await createPickedUpBooking(buildTrip(spare, '06-02 10:00', '06-03 10:00'));
  const { staff, booking } = await createPickedUpBooking();
  const response = await postChange(staff, booking, { vehicleId: spare.id, cause: 'hub' });
  expectError(response, 409, 'vehicle_unavailable');
});

test('a vehicle whose paper lapses before the return is neither offered nor accepted', async () => {
  const spare = await createVehicle({ pollutionExpiresOn: '2027-06-12' });
  const { staff, booking } = await createPickedUpBooking();
  expect(await listMoveOptions(staff, booking)).not.toHaveProperty(spare.id);
  const response = await postChange(staff, booking, { vehicleId: spare.id, cause: 'hub' });
  expectError(response, 409, 'counter_check_failed', { reason: 'papers_lapse' });
});

test('refuses a swap that the licence seen at pickup does not cover', async () => {
  const trip = buildTrip(await createScooter());
  const { staff, booking } = await createPickedUpBooking(trip, undefined, {
    licenceCategory: 'MCWOG',
  });
  const changes = { vehicleId: (await createVehicle()).id, renterAgreed: true };
  const response = await postChange(staff, booking, changes);
  expectError(response, 409, 'counter_check_failed', { reason: 'licence_insufficient' });
});

test('an overdue ride swaps to a vehicle that became free after the booked return', async () => {
  const { staff, booking } = await createPickedUpBooking();
  const { id: vehicleId } = await createVehicle();
  const block = { vehicleId, from: '2027-06-13', to: '2027-06-13', reason: 'Service' };
  await staff.post('/staff/blocks').send(block).expect(200);
  setClock('06-14 10:00');
  const changes = { vehicleId, ...buildReturn('06-16 10:00') };
  expect(await changeBooking(staff, booking, { ...changes, renterAgreed: true })).toMatchObject(
    changes,
  );
});
