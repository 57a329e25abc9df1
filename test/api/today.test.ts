import { beforeEach, expect, test } from 'vitest';

import {
  createPickedUpBooking,
  createReturnedBooking,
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
} from './support/factories';
import { queryDatabase, setClock, setUpTestServer, toIso } from './support/test-server';

setUpTestServer();
// Today lists the whole hub, so each test starts with no vehicles, bookings or receipts.
beforeEach(async () => {
  await queryDatabase('ALTER TABLE receipt DISABLE TRIGGER receipt_immutable');
  await queryDatabase('TRUNCATE vehicle CASCADE');
});

async function readDay(date?: string) {
  return (await (await createStaff()).get('/staff/today').query({ date }).expect(200)).body;
}

async function bookNewVehicle(pickup: string, dropOff: string, gear = []) {
  const { booking } = await createConfirmedBooking(
    buildTrip(await createVehicle(), pickup, dropOff, gear),
  );
  return { id: booking.id };
}

/** A ride due back on 13 June at 10:00, on a bike whose next pickup is 14 June at 16:00. */
async function createRideWithNextBooking() {
  const vehicle = await createVehicle();
  const next = await createConfirmedBooking(buildTrip(vehicle, '06-14 16:00', '06-16 10:00'));
  return { ...(await createPickedUpBooking(buildTrip(vehicle))), nextId: next.booking.id };
}

test('pickups are those of the hub day, in time order', async () => {
  const evening = await bookNewVehicle('06-10 20:00', '06-11 10:00');
  const morning = await bookNewVehicle('06-10 08:00', '06-11 10:00');
  await bookNewVehicle('06-11 08:00', '06-12 10:00');
  setClock('06-10 00:30');
  expect(await readDay()).toMatchObject({ date: '2027-06-10', pickups: [morning, evening] });
});

test('holds and cancelled bookings are not pickups', async () => {
  await createHold();
  const { renter, booking } = await createConfirmedBooking();
  await renter.post(`/bookings/${booking.id}/cancel`).send({}).expect(200);
  expect((await readDay('2027-06-10')).pickups).toEqual([]);
});

test('a pickup that is done stays on its day', async () => {
  const { booking } = await createPickedUpBooking();
  expect((await readDay()).pickups).toEqual([booking]);
});

test('a return that is done stays on its day', async () => {
  const { booking } = await createReturnedBooking();
  expect((await readDay()).returns).toEqual([booking]);
});

test('an early return moves to the day on which it happened', async () => {
  const { staff, booking } = await createPickedUpBooking();
  setClock('06-12 18:00');
  await postReturn(staff, booking).expect(200);
  expect((await readDay()).returns).toMatchObject([{ id: booking.id }]);
  expect((await readDay('2027-06-13')).returns).toEqual([]);
});

test('a future day lists the returns of rides that have not started, in time order', async () => {
  const evening = await bookNewVehicle('06-09 10:00', '06-13 18:00');
  const morning = await bookNewVehicle('06-10 10:00', '06-13 09:00');
  expect((await readDay('2027-06-13')).returns).toMatchObject([morning, evening]);
});

test('the packing list totals the gear of the pickups still to come', async () => {
  const tent = await createGearItem({ name: 'Tent', stock: 9 });
  await bookNewVehicle('06-10 12:00', '06-11 10:00', [[tent, 1]]);
  await bookNewVehicle('06-10 14:00', '06-11 10:00', [[tent, 2]]);
  await createPickedUpBooking(
    buildTrip(await createVehicle(), '06-10 09:00', '06-11 10:00', [[tent, 4]]),
  );
  expect((await readDay()).packingList).toMatchObject([{ name: 'Tent', qty: 3 }]);
});

test.each([
  [0, 0],
  [1, 1],
])('%i ms after the return time, %i rides are overdue', async (offsetMs, count) => {
  await createPickedUpBooking();
  setClock('06-13 10:00', offsetMs);
  expect((await readDay()).overdue).toHaveLength(count);
});

test('an overdue bike threatens a pickup within 24 hours', async () => {
  const { booking, nextId } = await createRideWithNextBooking();
  setClock('06-13 16:01');
  expect((await readDay()).threatened).toMatchObject([
    { booking: { id: nextId }, lateRide: { id: booking.id, returnedAt: null } },
  ]);
});

test('an overdue bike does not threaten a pickup a whole buffer away', async () => {
  await createRideWithNextBooking();
  setClock('06-13 16:00');
  expect((await readDay()).threatened).toEqual([]);
});

test('a late return that runs into the next booking flags it', async () => {
  const { staff, booking, nextId } = await createRideWithNextBooking();
  setClock('06-14 17:00');
  await postReturn(staff, booking).expect(200);
  expect((await readDay()).threatened).toMatchObject([
    { booking: { id: nextId }, lateRide: { returnedAt: toIso('06-14 17:00') } },
  ]);
});

test('a late return that leaves a whole buffer flags nothing', async () => {
  const { staff, booking } = await createRideWithNextBooking();
  setClock('06-13 16:00');
  await postReturn(staff, booking).expect(200);
  expect((await readDay()).threatened).toEqual([]);
});

test('a booking becomes a no-show when its pickup day ends, and no return is expected', async () => {
  const booking = await bookNewVehicle('06-10 10:00', '06-11 10:00');
  setClock('06-11 00:00', -1);
  expect((await readDay()).noShows).toEqual([]);
  setClock('06-11 00:00');
  expect(await readDay()).toMatchObject({ noShows: [booking], returns: [] });
});

test('papers of active vehicles are listed from 30 days before they expire', async () => {
  await createVehicle({ insuranceExpiresOn: '2027-07-01', registrationExpiresOn: '2027-07-02' });
  await createVehicle({ pollutionExpiresOn: '2027-05-20' });
  await createVehicle({ pollutionExpiresOn: '2027-05-20', active: false });
  expect((await readDay()).lapsingPapers).toMatchObject([
    { paper: 'pollution', expiresOn: '2027-05-20' },
    { paper: 'insurance', expiresOn: '2027-07-01' },
  ]);
});

test('a date that does not exist is refused', async () => {
  const response = await (await createStaff()).get('/staff/today?date=2027-02-30');
  expectError(response, 400, 'invalid_request', { fields: { date: 'invalid_date' } });
});
