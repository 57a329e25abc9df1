import { expect, test } from 'vitest';

import { changeBooking, postChange } from './support/change-factories';
import { createPickedUpBooking, postReturn } from './support/counter-factories';
import {
  buildTrip,
  createConfirmedBooking,
  createGearItem,
  createHold,
  createRenter,
  createStaff,
  createVehicle,
  expectError,
  readBooking,
} from './support/factories';
import { createClient, setClock, setUpTestServer, toIso } from './support/test-server';

setUpTestServer();

const ONE_MORE_DAY = { returnAt: toIso('06-14 10:00') };
const RACE_COUNT = 8;

/** A booking from 10 to 13 June whose vehicle and only tent are still out on 10 June at 09:00. */
async function createBookingAfterOverdueRide() {
  const vehicle = await createVehicle();
  const gear = [[await createGearItem({ name: 'Tent', stock: 1 }), 1]];
  const next = await createConfirmedBooking(buildTrip(vehicle, '06-10 10:00', '06-13 10:00', gear));
  const ride = await createPickedUpBooking(buildTrip(vehicle, '06-05 10:00', '06-08 10:00', gear));
  setClock('06-10 09:00');
  return { ...next, staff: ride.staff, overdueBooking: ride.booking };
}

test('a booking does not conflict with itself', async () => {
  const lastTent = await createGearItem({ stock: 1 });
  const trip = buildTrip(await createVehicle(), '06-10 10:00', '06-13 10:00', [[lastTent, 1]]);
  const { renter, booking } = await createConfirmedBooking(trip);
  const changes = { pickupAt: toIso('06-09 10:00'), ...ONE_MORE_DAY };
  expect(await changeBooking(renter, booking, changes)).toMatchObject(changes);
});

test('moving the dates frees the old ones and takes the new ones', async () => {
  const { renter, booking, trip } = await createConfirmedBooking();
  const newDates = { pickupAt: toIso('06-20 10:00'), returnAt: toIso('06-23 10:00') };
  await changeBooking(renter, booking, newDates);
  await createClient().post('/quotes').send(trip).expect(200);
  const response = await createClient()
    .post('/quotes')
    .send({ ...trip, ...newDates });
  expectError(response, 409, 'vehicle_unavailable');
});

test('a change that leaves the next booking no service buffer writes nothing', async () => {
  const { renter, booking } = await createConfirmedBooking();
  await createConfirmedBooking(buildTrip(booking.vehicle, '06-14 10:00', '06-16 10:00'));
  const response = await postChange(renter, booking, { returnAt: toIso('06-13 10:30'), gear: [] });
  expectError(response, 409, 'vehicle_unavailable');
  expect(await readBooking(renter, booking.id)).toEqual(booking);
});

test('refuses added days that are blocked', async () => {
  const { renter, booking } = await createConfirmedBooking();
  const block = { vehicleId: booking.vehicleId, from: '2027-06-14', to: '2027-06-14' };
  await (
    await createStaff()
  )
    .post('/staff/blocks')
    .send({ ...block, reason: 'Tyres' })
    .expect(200);
  expectError(await postChange(renter, booking, ONE_MORE_DAY), 409, 'vehicle_unavailable');
});

test("the renter's own hold counts against the change", async () => {
  const { renter, booking } = await createConfirmedBooking();
  const hold = await createHold(undefined, renter);
  const response = await postChange(renter, booking, { vehicleId: hold.booking.vehicleId });
  expectError(response, 409, 'vehicle_unavailable');
});

test('an expired hold does not count against the change', async () => {
  const { renter, booking } = await createConfirmedBooking();
  await createHold(buildTrip(booking.vehicle, '06-14 10:00', '06-16 10:00'));
  setClock('06-01 10:15');
  await postChange(renter, booking, ONE_MORE_DAY).expect(200);
});

test('refuses added days on which the booked gear is out of stock', async () => {
  const { renter, booking } = await createConfirmedBooking();
  const allJackets = [[{ id: booking.gear[0].gearItemId }, 2]];
  await createHold(buildTrip(await createVehicle(), '06-13 10:00', '06-15 10:00', allJackets));
  expectError(await postChange(renter, booking, ONE_MORE_DAY), 409, 'gear_unavailable');
});

test('refuses a quantity above the free stock', async () => {
  const { renter, booking } = await createConfirmedBooking();
  const gear = [{ gearItemId: booking.gear[0].gearItemId, qty: 3 }];
  const response = await postChange(renter, booking, { gear });
  expectError(response, 409, 'gear_unavailable', { gear: [{ available: 2 }] });
});

test('gear can be added while the booked vehicle and gear are overdue elsewhere', async () => {
  const { renter, booking, trip } = await createBookingAfterOverdueRide();
  const gear = [...trip.gear, { gearItemId: (await createGearItem()).id, qty: 1 }];
  expect((await changeBooking(renter, booking, { gear })).gear).toHaveLength(2);
});

test("a booking can be shortened inside a late return's buffer", async () => {
  const { staff, booking, overdueBooking } = await createBookingAfterOverdueRide();
  await postReturn(staff, overdueBooking).expect(200);
  expect((await changeBooking(staff, booking, { returnAt: toIso('06-12 10:00') })).days).toBe(2);
});

test('a change racing a new hold for the same days has one winner', async () => {
  for (let raceIndex = 0; raceIndex < RACE_COUNT; raceIndex += 1) {
    const { renter, booking } = await createConfirmedBooking();
    const otherRenter = await createRenter();
    const responses = await Promise.all([
      postChange(renter, booking, { returnAt: toIso('06-16 10:00') }),
      otherRenter.post('/bookings').send(buildTrip(booking.vehicle, '06-14 10:00', '06-16 10:00')),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
});

test('changes racing for the last tent have one winner', async () => {
  const gear = [{ gearItemId: (await createGearItem({ name: 'Tent', stock: 1 })).id, qty: 1 }];
  const contenders = await Promise.all(
    Array.from({ length: RACE_COUNT }, () => createConfirmedBooking()),
  );
  const responses = await Promise.all(
    contenders.map(({ renter, booking }) => postChange(renter, booking, { gear })),
  );
  const statuses = responses.map(({ status }) => status).sort();
  expect(statuses).toEqual([200, ...Array(RACE_COUNT - 1).fill(409)]);
});

test("two bookings moving to each other's vehicle at once are refused without a deadlock", async () => {
  const first = await createConfirmedBooking();
  const second = await createConfirmedBooking();
  const responses = await Promise.all([
    postChange(first.renter, first.booking, { vehicleId: second.booking.vehicleId }),
    postChange(second.renter, second.booking, { vehicleId: first.booking.vehicleId }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([409, 409]);
});
