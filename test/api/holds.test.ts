import { DAY_MS, HOLD_DURATION_MS, isBookingCode, MINUTE_MS } from '@zoji/core';
import { bookingSchema } from '@zoji/core/contract';
import { expireStaleHolds } from '@zoji/server/bookings/expire-holds';
import { describe, expect, onTestFinished, test } from 'vitest';

import {
  buildTrip,
  createConfirmedBooking,
  createHold,
  createRenter,
  createSampleTrip,
  createStaff,
  createVehicle,
  expectError,
  readBooking,
} from './support/factories';
import { advanceClock, queryDatabase, server, setUpTestServer, toIso } from './support/test-server';

setUpTestServer();

describe('a new hold', () => {
  test('lasts 15 minutes', async () => {
    expect((await createHold()).booking).toMatchObject({
      status: 'held',
      holdExpiresAt: toIso('06-01 10:15'),
    });
  });

  test('has exactly the fields of the contract', async () => {
    const { booking } = await createHold();
    expect(bookingSchema.parse(booking)).toEqual(booking);
  });

  test('has a code without look-alike characters', async () => {
    expect(isBookingCode((await createHold()).booking.code)).toBe(true);
  });

  test.each([
    ['expectedTotal', 584_000],
    ['expectedDeposit', 400_000],
  ])('is refused with the new quote when %s differs', async (field, amount) => {
    const renter = await createRenter();
    const response = await renter
      .post('/bookings')
      .send({ ...(await createSampleTrip()), [field]: amount });
    expectError(response, 409, 'price_changed', { quote: { total: 584_100, deposit: 500_000 } });
    expect((await renter.get('/bookings/mine')).body.items).toEqual([]);
  });

  test('is refused the day before the 18th birthday', async () => {
    const renter = await createRenter({ dateOfBirth: '2009-06-10' });
    expectError(
      await renter.post('/bookings').send(buildTrip(await createVehicle(), '06-09 20:00')),
      409,
      'under_age',
    );
  });

  test('is allowed on the 18th birthday', async () => {
    const renter = await createRenter({ dateOfBirth: '2009-06-10' });
    await renter
      .post('/bookings')
      .send(buildTrip(await createVehicle(), '06-10 08:00'))
      .expect(200);
  });

  test('keeps its names and prices when the catalogue and the GST rate change', async () => {
    const { renter, booking } = await createHold();
    const staff = await createStaff();
    onTestFinished(() => staff.patch('/staff/settings').send({ gstRatePercent: 18 }));
    await staff.patch('/staff/settings').send({ gstRatePercent: 28 }).expect(200);
    await staff
      .patch(`/staff/vehicles/${booking.vehicleId}`)
      .send({ model: 'Renamed', dayRate: 200_000, deposit: 0 })
      .expect(200);
    await staff
      .patch(`/staff/gear/${booking.gear[0].gearItemId}`)
      .send({ name: 'Renamed', dayRate: 100 })
      .expect(200);
    expect(await readBooking(renter, booking.id)).toEqual(booking);
  });
});

describe('one hold per account', () => {
  test('the same request returns the hold with its expiry unchanged', async () => {
    const { renter, trip, booking } = await createHold();
    advanceClock(5 * MINUTE_MS);
    await renter
      .post('/bookings')
      .send({ ...trip, pickupAt: '2027-06-10T10:00:00+05:30' })
      .expect(200, booking);
  });

  test('a different request for the same bike replaces the hold', async () => {
    const { renter, trip, booking } = await createHold();
    await renter
      .post('/bookings')
      .send({ ...trip, returnAt: toIso('06-14 10:00') })
      .expect(200);
    expect(await readBooking(renter, booking.id)).toMatchObject({
      status: 'expired',
      endReason: 'replaced',
    });
  });

  test('a refused request leaves the hold unchanged', async () => {
    const { trip: takenTrip } = await createHold();
    const { renter, booking } = await createHold();
    expectError(await renter.post('/bookings').send(takenTrip), 409, 'vehicle_unavailable');
    expect(await readBooking(renter, booking.id)).toEqual(booking);
  });

  test('the 21st new hold in a day is refused until a day has passed', async () => {
    const [renter, vehicle] = [await createRenter(), await createVehicle()];
    for (let day = 10; day < 30; day += 1)
      await createHold(buildTrip(vehicle, '06-05 10:00', `06-${day} 10:00`), renter);
    const response = await renter.post('/bookings').send(buildTrip(vehicle));
    expectError(response, 429, 'rate_limited', { retryAfterSeconds: DAY_MS / 1000 });
    advanceClock(DAY_MS);
    await renter.post('/bookings').send(buildTrip(vehicle)).expect(200);
  });
});

describe('expiry', () => {
  test('a hold reads as expired before any job has run', async () => {
    const { renter, booking } = await createHold();
    advanceClock(HOLD_DURATION_MS);
    expect(await readBooking(renter, booking.id)).toMatchObject({
      status: 'expired',
      endReason: 'timeout',
    });
  });

  test('another renter can hold the dates at the instant of expiry', async () => {
    const { trip } = await createHold();
    advanceClock(HOLD_DURATION_MS);
    await (await createRenter()).post('/bookings').send(trip).expect(200);
  });

  test('the job stores the expired status', async () => {
    const { booking } = await createHold();
    advanceClock(HOLD_DURATION_MS);
    await expireStaleHolds(server.context);
    expect(await queryDatabase('SELECT status FROM booking WHERE id = $1', [booking.id])).toEqual([
      { status: 'expired' },
    ]);
  });
});

describe('privacy', () => {
  test("another renter's booking is a 404", async () => {
    const { booking } = await createHold();
    expectError(await (await createRenter()).get(`/bookings/${booking.id}`), 404, 'not_found');
  });

  test('a hold shows the masked plate', async () => {
    const { booking } = await createHold(buildTrip(await createVehicle({ plate: 'JK01 XY 4821' })));
    expect(booking.vehicle.plate).toBe('JK01 •• ••21');
  });

  test('a confirmed booking shows the whole plate', async () => {
    const { booking } = await createConfirmedBooking(
      buildTrip(await createVehicle({ plate: 'JK01 XY 4822' })),
    );
    expect(booking.vehicle.plate).toBe('JK01 XY 4822');
  });
});
