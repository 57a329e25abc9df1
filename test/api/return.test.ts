import { expect, test } from 'vitest';

import {
  createPickedUpBooking,
  createReturnedBooking,
  postReturn,
} from './support/counter-factories';
import {
  buildTrip,
  createConfirmedBooking,
  createGearItem,
  createStaff,
  createVehicle,
  expectError,
  readBooking,
} from './support/factories';
import { createClient, setClock, setUpTestServer, toIso } from './support/test-server';

setUpTestServer();

function postQuote(vehicle, pickup: string, gear = []) {
  return createClient()
    .post('/quotes')
    .send(buildTrip(vehicle, pickup, '06-20 10:00', gear));
}

async function createExtendedRide() {
  const ride = await createPickedUpBooking();
  await ride.renter
    .post(`/bookings/${ride.booking.id}/change`)
    .send({ returnAt: toIso('06-14 10:00') })
    .expect(200);
  return ride;
}

async function createCampingRide() {
  const tent = await createGearItem({ name: 'Tent' });
  const trip = buildTrip(await createVehicle(), '06-10 10:00', '06-13 10:00', [[tent, 2]]);
  return { ...(await createPickedUpBooking(trip)), tent };
}

test('the renter sees who took the return, when, and the deposit returned', async () => {
  const { renter, booking } = await createReturnedBooking(undefined, undefined, {
    depositReturned: 420_000,
    depositReturnMethod: 'upi',
    notes: 'Left mirror broken',
    odometerKm: 13_010,
  });
  expect(await readBooking(renter, booking.id)).toMatchObject({
    status: 'returned',
    returnedAt: toIso('06-13 10:00'),
    counterRecord: {
      returnedBy: 'Sample staff',
      depositReturned: 420_000,
      depositReturnMethod: 'upi',
      notes: 'Left mirror broken',
      returnOdometerKm: 13_010,
      missingGear: [],
      extensionCollected: 0,
      extensionMethod: null,
    },
  });
});

test('the deposit is returned by the method it was paid with unless another is given', async () => {
  const { staff, booking } = await createPickedUpBooking(undefined, undefined, {
    depositMethod: 'card',
  });
  const { body } = await postReturn(staff, booking).expect(200);
  expect(body.counterRecord.depositReturnMethod).toBe('card');
});

test('a booking that was not picked up cannot be returned', async () => {
  const { booking } = await createConfirmedBooking();
  expectError(await postReturn(await createStaff(), booking), 409, 'wrong_status', {
    reason: 'confirmed',
  });
});

test.each([
  [{ depositReturned: 500_001 }, 'deposit_exceeded'],
  [{ depositReturned: 499_999 }, 'note_required'],
  [{ depositReturned: 0, notes: ' \n ' }, 'note_required'],
  [{ extensionCollected: 100 }, 'wrong_extension'],
])('a return with %o is refused as %s', async (overrides, reason) => {
  const { staff, booking } = await createPickedUpBooking();
  expectError(await postReturn(staff, booking, overrides), 409, 'counter_check_failed', { reason });
  expect((await readBooking(staff, booking.id)).status).toBe('picked_up');
});

test('a negative deposit is refused', async () => {
  const { staff, booking } = await createPickedUpBooking();
  expectError(await postReturn(staff, booking, { depositReturned: -1 }), 400, 'invalid_request');
});

test('gear that came back short is recorded as missing', async () => {
  const { staff, booking, tent } = await createCampingRide();
  const { body } = await postReturn(staff, booking, { gear: [{ gearItemId: tent.id, qty: 1 }] });
  expect(body.counterRecord.missingGear).toEqual([{ gearItemId: tent.id, name: 'Tent', qty: 1 }]);
});

test('gear left out of the check-in list is recorded as missing', async () => {
  const { staff, booking } = await createCampingRide();
  const { body } = await postReturn(staff, booking, { gear: [] });
  expect(body.counterRecord.missingGear).toMatchObject([{ name: 'Tent', qty: 2 }]);
});

test('more gear than was issued is refused, also when split over two lines', async () => {
  const { staff, booking, tent } = await createCampingRide();
  const gear = [2, 1].map((qty) => ({ gearItemId: tent.id, qty }));
  expectError(await postReturn(staff, booking, { gear }), 409, 'counter_check_failed', {
    reason: 'wrong_gear',
  });
});

test('concurrent returns by two staff members act once', async () => {
  const { staff, booking } = await createPickedUpBooking();
  const colleague = await createStaff();
  const responses = await Promise.all(
    [staff, colleague, staff].map((client) => postReturn(client, booking)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('an early return refunds no rental', async () => {
  const { staff, booking } = await createPickedUpBooking();
  setClock('06-11 10:00');
  const { body } = await postReturn(staff, booking).expect(200);
  expect(body).toMatchObject({ total: 584_100, payments: [{ kind: 'advance' }] });
});

test('a return is recorded months late, past the next booking', async () => {
  const vehicle = await createVehicle();
  await createConfirmedBooking(buildTrip(vehicle, '06-14 10:00', '06-20 10:00'));
  const { staff, booking } = await createPickedUpBooking(buildTrip(vehicle));
  setClock('09-30 23:00');
  await postReturn(staff, booking).expect(200);
});

test.each([
  ['early', '06-11 12:00', '06-12 11:30', '06-12 12:00'],
  ['on time', '06-13 10:00', '06-14 09:30', '06-14 10:00'],
  ['late', '06-13 18:00', '06-14 17:30', '06-14 18:00'],
])(
  'a bike returned %s is free one buffer after the actual return',
  async (_label, returnedAt, lastRefused, firstFree) => {
    const { staff, booking } = await createPickedUpBooking();
    setClock(returnedAt);
    await postReturn(staff, booking).expect(200);
    expectError(await postQuote(booking.vehicle, lastRefused), 409, 'vehicle_unavailable');
    await postQuote(booking.vehicle, firstFree).expect(200);
  },
);

test('an overdue bike counts as out until 24 hours from now', async () => {
  const { booking } = await createPickedUpBooking();
  setClock('06-16 12:00');
  expectError(await postQuote(booking.vehicle, '06-17 11:30'), 409, 'vehicle_unavailable');
  await postQuote(booking.vehicle, '06-17 12:00').expect(200);
});

test('overdue gear counts as out until 24 hours from now', async () => {
  const { tent } = await createCampingRide();
  const vehicle = await createVehicle();
  setClock('06-16 12:00');
  expectError(await postQuote(vehicle, '06-17 11:30', [[tent, 1]]), 409, 'gear_unavailable');
  await postQuote(vehicle, '06-17 12:00', [[tent, 2]]).expect(200);
});

test('gear returned early is free with no buffer', async () => {
  const { staff, booking, tent } = await createCampingRide();
  setClock('06-11 10:00');
  await postReturn(staff, booking).expect(200);
  await postQuote(await createVehicle(), '06-11 12:00', [[tent, 2]]).expect(200);
});

test('a return records the extension that is due, when none is sent', async () => {
  const { staff, booking } = await createExtendedRide();
  const { body } = await postReturn(staff, booking, { extensionMethod: 'upi' }).expect(200);
  expect(body.counterRecord).toMatchObject({ extensionCollected: 194_700, extensionMethod: 'upi' });
});

test('a return that does not account for an extension is refused', async () => {
  const { staff, booking } = await createExtendedRide();
  expectError(
    await postReturn(staff, booking, { extensionCollected: 0 }),
    409,
    'counter_check_failed',
    { reason: 'wrong_extension' },
  );
});
