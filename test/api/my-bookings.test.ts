import { HOLD_DURATION_MS } from '@zoji/core';
import { expect, test } from 'vitest';

import {
  buildTrip,
  createConfirmedBooking,
  createHold,
  createHoldWithOrder,
  createRenter,
  createSampleTrip,
  createVehicle,
  payOrder,
} from './support/factories';
import { advanceClock, setUpTestServer } from './support/test-server';

setUpTestServer();

async function listAllIds(renter, tab?) {
  const ids = [];
  let cursor;
  do {
    const { body } = await renter.get('/bookings/mine').query({ tab, cursor }).expect(200);
    ids.push(...body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}

/** Returns the ids in creation order. Each pickup is later than the one before. */
async function createTwelveBookings(renter) {
  const ids = [];
  for (let day = 10; day < 22; day += 1) {
    const trip = buildTrip(await createVehicle(), `06-${day} 10:00`, '06-25 10:00');
    ids.push((await createConfirmedBooking(trip, renter)).booking.id);
  }
  return ids;
}

test("a new account sees none of another renter's bookings", async () => {
  await createConfirmedBooking();
  await (await createRenter()).get('/bookings/mine').expect(200, { items: [], nextCursor: null });
});

test('upcoming bookings are paged in pickup order', async () => {
  const renter = await createRenter();
  const ids = await createTwelveBookings(renter);
  expect(await listAllIds(renter, 'upcoming')).toEqual(ids);
});

test('without a tab, bookings are paged newest first', async () => {
  const renter = await createRenter();
  const ids = await createTwelveBookings(renter);
  expect(await listAllIds(renter)).toEqual(ids.toReversed());
});

test('a hold moves from upcoming to past when it expires', async () => {
  const { renter, booking } = await createHold();
  expect(await listAllIds(renter, 'upcoming')).toEqual([booking.id]);
  advanceClock(HOLD_DURATION_MS);
  expect(await listAllIds(renter, 'upcoming')).toEqual([]);
  expect(await listAllIds(renter, 'past')).toEqual([booking.id]);
});

test('a replaced hold is listed under past only once money is paid on it', async () => {
  const { renter, booking, orderId } = await createHoldWithOrder();
  await createHold(await createSampleTrip(), renter);
  expect(await listAllIds(renter, 'past')).toEqual([]);
  await payOrder(orderId);
  expect(await listAllIds(renter, 'past')).toEqual([booking.id]);
});
