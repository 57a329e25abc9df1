import { DAY_MS } from '@zoji/core';
import { expect, test } from 'vitest';

import {
  buildTrip,
  createGearItem,
  createSampleTrip,
  createHold,
  createVehicle,
  expectError,
} from './support/factories';
import { createClient, setUpTestServer, toIso } from './support/test-server';

setUpTestServer();

function requestQuote(trip) {
  return createClient().post('/quotes').send(trip);
}

test('a guest gets the whole breakdown', async () => {
  const { body } = await requestQuote(await createSampleTrip());
  expect(body).toMatchObject({
    days: 3,
    rental: 450_000,
    gearTotal: 45_000,
    gst: 89_100,
    total: 584_100,
    deposit: 500_000,
    advance: 146_000,
    balance: 438_100,
  });
});

test.each([
  ['72 hours', '06-10 10:00', '06-13 10:00', 3],
  ['72 hours 30 minutes', '06-10 10:00', '06-13 10:30', 4],
  ['opening to closing time', '06-10 08:00', '06-10 20:00', 1],
  ['a pickup exactly 2 hours ahead', '06-01 12:00', '06-02 12:00', 1],
  ['exactly 30 days', '06-10 10:00', '07-10 10:00', 30],
])('counts the days of %s', async (_label, pickupAt, returnAt, expectedDays) => {
  const { body } = await requestQuote(buildTrip(await createVehicle(), pickupAt, returnAt));
  expect(body.days).toBe(expectedDays);
});

test.each([
  ['06-13 10:00', '06-10 10:00', 'empty_range'],
  ['06-10 10:00', '06-10 10:00', 'empty_range'],
  ['06-10 10:00', '07-10 10:01', 'too_long'],
  ['06-10 07:59', '06-13 10:00', 'outside_hours'],
  ['06-10 10:00', '06-13 20:01', 'outside_hours'],
  ['06-01 11:59', '06-03 10:00', 'too_soon'],
])('refuses %s to %s as %s', async (pickupAt, returnAt, reason) => {
  const response = await requestQuote(buildTrip(await createVehicle(), pickupAt, returnAt));
  expectError(response, 400, 'invalid_dates', { reason });
});

test.each([
  ['10:00', 200],
  ['10:01', 400],
])('a pickup at %s in 365 days gets %i', async (time, expectedStatus) => {
  const dates = {
    pickupAt: toIso(`06-01 ${time}`, 365 * DAY_MS),
    returnAt: toIso('06-02 10:00', 365 * DAY_MS),
  };
  await requestQuote({ ...buildTrip(await createVehicle()), ...dates }).expect(expectedStatus);
});

test('an instant without an offset is refused at its field', async () => {
  const response = await requestQuote({
    ...(await createSampleTrip()),
    pickupAt: '2027-06-10T10:00:00',
  });
  expectError(response, 400, 'invalid_request', { fields: { pickupAt: 'invalid_date' } });
});

test('repeated gear lines count together against the stock', async () => {
  const tent = await createGearItem({ stock: 2 });
  const trip = buildTrip(await createVehicle(), '06-10 10:00', '06-13 10:00', [
    [tent, 2],
    [tent, 1],
  ]);
  expectError(await requestQuote(trip), 409, 'gear_unavailable', {
    gear: [{ gearItemId: tent.id, available: 2 }],
  });
});

test('a retired vehicle cannot be quoted', async () => {
  expectError(
    await requestQuote(buildTrip(await createVehicle({ active: false }))),
    409,
    'vehicle_unavailable',
  );
});

test('an unknown vehicle is a 404', async () => {
  expectError(await requestQuote(buildTrip({ id: crypto.randomUUID() })), 404, 'not_found');
});

test('a total above the storable limit is refused', async () => {
  const vehicle = await createVehicle({ dayRate: 100_000_000, weekRate: 700_000_000 });
  expectError(
    await requestQuote(buildTrip(vehicle, '06-10 10:00', '07-10 10:00')),
    400,
    'invalid_request',
  );
});

test("a buffer from the previous month refuses the next month's first morning", async () => {
  const vehicle = await createVehicle();
  await createHold(buildTrip(vehicle, '06-28 10:00', '06-30 18:00'));
  const response = await requestQuote(buildTrip(vehicle, '07-01 10:00', '07-02 10:00'));
  expectError(response, 409, 'vehicle_unavailable');
});
