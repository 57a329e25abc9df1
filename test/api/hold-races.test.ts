import { expect, test } from 'vitest';

import {
  buildTrip,
  createGearItem,
  createHold,
  createRenter,
  createSampleTrip,
  createVehicle,
} from './support/factories';
import { queryDatabase, setUpTestServer } from './support/test-server';

setUpTestServer();

const RENTER_COUNT = 50;

function createMany(count, create) {
  return Promise.all(Array.from({ length: count }, (_, index) => create(index)));
}

/** Sends every trip at once, each from its own renter, and counts the results. */
async function raceHolds(trips) {
  const renters = await createMany(trips.length, () => createRenter());
  const responses = await Promise.all(
    trips.map((trip, index) => renters[index].post('/bookings').send(trip)),
  );
  const counts = {};
  for (const { ok, body } of responses) {
    const result = ok ? body.status : body.code;
    counts[result] = (counts[result] ?? 0) + 1;
  }
  return counts;
}

test('50 renters at once for one bike get one hold', async () => {
  const trips = Array(RENTER_COUNT).fill(buildTrip(await createVehicle()));
  expect(await raceHolds(trips)).toEqual({ held: 1, vehicle_unavailable: 49 });
});

test('50 renters at once for the last tent, on different bikes, get one hold', async () => {
  const tent = await createGearItem({ stock: 1 });
  const trips = await createMany(RENTER_COUNT, async () =>
    buildTrip(await createVehicle(), '06-10 10:00', '06-13 10:00', [[tent, 1]]),
  );
  expect(await raceHolds(trips)).toEqual({ held: 1, gear_unavailable: 49 });
});

test('gear requested in opposite orders does not deadlock', async () => {
  const gear = await createMany(3, async () => [await createGearItem({ stock: 20 }), 1]);
  const trips = await createMany(20, async (index) =>
    buildTrip(
      await createVehicle(),
      '06-10 10:00',
      '06-13 10:00',
      index % 2 ? gear : gear.toReversed(),
    ),
  );
  expect(await raceHolds(trips)).toEqual({ held: 20 });
});

test('a request sent five times at once makes one hold', async () => {
  const [renter, trip] = [await createRenter(), await createSampleTrip()];
  const responses = await createMany(5, () => renter.post('/bookings').send(trip).expect(200));
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
});

test('different requests at once from one account leave one live hold', async () => {
  const renter = await createRenter();
  const trips = await createMany(8, createSampleTrip);
  await Promise.all(trips.map((trip) => renter.post('/bookings').send(trip).expect(200)));
  expect((await renter.get('/bookings/mine?tab=upcoming')).body.items).toHaveLength(1);
});

test('PostgreSQL refuses an overlap that bypasses the server', async () => {
  const [first, second] = [await createHold(), await createHold()];
  const update = queryDatabase('UPDATE booking SET "vehicleId" = $1 WHERE id = $2', [
    first.trip.vehicleId,
    second.booking.id,
  ]);
  await expect(update).rejects.toThrow('booking_no_overlap');
});
