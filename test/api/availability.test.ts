import { HOLD_DURATION_MS } from '@zoji/core';
import { describe, expect, test } from 'vitest';

import {
  buildTrip,
  createConfirmedBooking,
  createGearItem,
  createHold,
  createRenter,
  createStaff,
  createVehicle,
  expectError,
} from './support/factories';
import {
  advanceClock,
  createClient,
  queryDatabase,
  setUpTestServer,
  toIso,
} from './support/test-server';

setUpTestServer();

async function isListed(vehicle, from, to, client = createClient()) {
  const { body } = await client
    .get('/vehicles')
    .query({ from: toIso(from), to: toIso(to) })
    .expect(200);
  return body.items.some(({ id }) => id === vehicle.id);
}

async function listBusyDays(vehicle, month = '2027-06', client = createClient()) {
  const { body } = await client
    .get(`/vehicles/${vehicle.id}/calendar`)
    .query({ month })
    .expect(200);
  return body.days
    .filter(({ status }) => status !== 'free')
    .map(({ date, status }) => `${date.slice(8)} ${status}`);
}

async function getFreeStock(item, from, to, client = createClient()) {
  const { body } = await client
    .get('/gear')
    .query({ from: toIso(from), to: toIso(to) })
    .expect(200);
  return body.items.find(({ id }) => id === item.id).available;
}

async function createBookedVehicle(pickupAt = '06-10 10:00', returnAt = '06-12 10:00', gear = []) {
  const vehicle = await createVehicle();
  await createConfirmedBooking(buildTrip(vehicle, pickupAt, returnAt, gear));
  return vehicle;
}

async function createBlockedVehicle() {
  const vehicle = await createVehicle();
  const block = { vehicleId: vehicle.id, from: '2027-06-20', to: '2027-06-21', reason: 'Service' };
  await (await createStaff()).post('/staff/blocks').send(block).expect(200);
  return vehicle;
}

describe('search', () => {
  test.each([
    ['06-13 10:00', '06-14 10:00', true],
    ['06-13 09:59', '06-14 10:00', false],
    ['06-08 10:00', '06-09 10:00', true],
    ['06-08 10:00', '06-09 10:01', false],
    ['06-05 10:00', '06-20 10:00', false],
  ])('with 10–12 June booked, %s to %s is listed: %s', async (from, to, expected) => {
    expect(await isListed(await createBookedVehicle(), from, to)).toBe(expected);
  });

  test.each([
    ['06-18 10:00', '06-19 20:00', true],
    ['06-18 10:00', '06-20 08:00', false],
    ['06-21 20:00', '06-23 10:00', false],
    ['06-22 08:00', '06-23 10:00', true],
  ])('with 20–21 June blocked, %s to %s is listed: %s', async (from, to, expected) => {
    expect(await isListed(await createBlockedVehicle(), from, to)).toBe(expected);
  });

  test.each([
    ['bare dates', 'from=2027-06-13&to=2027-06-14'],
    ['an unencoded offset', 'from=2027-06-13T10:00:00+05:30&to=2027-06-14T10:00:00+05:30&type='],
  ])('reads %s as 10:00 hub time', async (_label, query) => {
    const freeAtTen = await createBookedVehicle('06-10 10:00', '06-12 10:00');
    const freeLater = await createBookedVehicle('06-10 10:00', '06-12 10:01');
    const { body } = await createClient().get(`/vehicles?${query}`);
    const listedIds = body.items.map(({ id }) => id);
    expect([freeAtTen, freeLater].map(({ id }) => listedIds.includes(id))).toEqual([true, false]);
  });

  test('filters by type and omits retired vehicles', async () => {
    const scooter = await createVehicle({ type: 'scooter' });
    await createVehicle({ type: 'scooter', active: false });
    const { body } = await createClient().get('/vehicles?type=scooter');
    expect(body.items.map(({ id }) => id)).toEqual([scooter.id]);
  });

  test('shows a rate that another instance has just changed', async () => {
    const vehicle = await createVehicle();
    await createClient().get('/vehicles').expect(200);
    await queryDatabase('UPDATE vehicle SET "dayRate" = 170000 WHERE id = $1', [vehicle.id]);
    const { body } = await createClient().get('/vehicles');
    expect(body.items.at(-1)).toMatchObject({ id: vehicle.id, dayRate: 170_000 });
  });

  test('masks the plate', async () => {
    const vehicle = await createVehicle({ plate: 'JK01 XY 4821' });
    expect((await createClient().get(`/vehicles/${vehicle.id}`)).body.plate).toBe('JK01 •• ••21');
  });

  test('refuses a reversed range', async () => {
    expectError(
      await createClient().get('/vehicles?from=2027-06-13&to=2027-06-10'),
      400,
      'invalid_dates',
    );
  });

  test('refuses half a range', async () => {
    expectError(await createClient().get('/vehicles?from=2027-06-13'), 400, 'invalid_request', {
      fields: { to: 'required' },
    });
  });
});

describe('calendar', () => {
  test('marks ride days booked and buffer days partial', async () => {
    expect(await listBusyDays(await createBookedVehicle())).toEqual([
      '09 partial',
      '10 booked',
      '11 booked',
      '12 booked',
      '13 partial',
    ]);
  });

  test('carries a buffer into the next month', async () => {
    expect(
      await listBusyDays(await createBookedVehicle('06-28 10:00', '06-30 18:00'), '2027-07'),
    ).toEqual(['01 partial']);
  });

  test('marks both ends of a block', async () => {
    expect(await listBusyDays(await createBlockedVehicle())).toEqual(['20 blocked', '21 blocked']);
  });

  test('describes a block without its reason', async () => {
    const vehicle = await createBlockedVehicle();
    const expected = {
      unavailable: [{ from: toIso('06-20 00:00'), to: toIso('06-22 00:00'), kind: 'block' }],
    };
    await createClient().get(`/vehicles/${vehicle.id}/availability`).expect(200, expected);
  });
});

describe('gear', () => {
  test('free stock subtracts the peak, not the sum', async () => {
    const tent = await createGearItem({ stock: 2 });
    await createBookedVehicle('06-10 10:00', '06-11 10:00', [[tent, 1]]);
    await createBookedVehicle('06-14 10:00', '06-15 10:00', [[tent, 1]]);
    expect(await getFreeStock(tent, '06-10 10:00', '06-15 10:00')).toBe(1);
  });

  test.each([
    ['06-12 09:59', 0],
    ['06-12 10:00', 2],
  ])('gear due at 10:00 has, from %s, %i free', async (from, expected) => {
    const tent = await createGearItem({ stock: 2 });
    await createBookedVehicle('06-10 10:00', '06-12 10:00', [[tent, 2]]);
    expect(await getFreeStock(tent, from, '06-15 10:00')).toBe(expected);
  });
});

describe('holds', () => {
  test.each([
    [HOLD_DURATION_MS - 1, false],
    [HOLD_DURATION_MS, true],
  ])('after %i ms the held bike is listed: %s', async (elapsedMs, expected) => {
    const vehicle = await createVehicle();
    await createHold(buildTrip(vehicle));
    advanceClock(elapsedMs);
    expect(await isListed(vehicle, '06-11 10:00', '06-13 10:00')).toBe(expected);
  });

  test("a renter's own hold blocks none of their views", async () => {
    const [vehicle, tent] = [await createVehicle(), await createGearItem({ stock: 2 })];
    const { renter, trip } = await createHold(
      buildTrip(vehicle, '06-10 10:00', '06-13 10:00', [[tent, 2]]),
    );
    expect(await isListed(vehicle, '06-10 10:00', '06-13 10:00', renter)).toBe(true);
    expect(await listBusyDays(vehicle, '2027-06', renter)).toEqual([]);
    expect(await getFreeStock(tent, '06-10 10:00', '06-13 10:00', renter)).toBe(2);
    await renter.post('/quotes').send(trip).expect(200);
  });
});

describe('excludeBookingId', () => {
  test.each([
    ['its renter', (renter) => renter, 0],
    ['staff', () => createStaff(), 0],
    ['another renter', () => createRenter(), 1],
    ['a guest', () => createClient(), 1],
  ])('is honoured or ignored for %s', async (_label, getCaller, expectedPeriodCount) => {
    const { renter, booking } = await createConfirmedBooking();
    const caller = await getCaller(renter);
    const { body } = await caller
      .get(`/vehicles/${booking.vehicleId}/availability`)
      .query({ excludeBookingId: booking.id });
    expect(body.unavailable).toHaveLength(expectedPeriodCount);
  });
});
