// The model shares no code with the server: it marks whole hours, counted from 1 June 00:00.
import { HOLD_DURATION_MS, HOUR_MS } from '@zoji/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createGearItem,
  createRenter,
  createStaff,
  createVehicle,
  payOrder,
} from './support/factories';
import {
  advanceClock,
  createClient,
  setClock,
  setUpTestServer,
  toIso,
} from './support/test-server';

setUpTestServer();

const STOCK = 3;
const BUFFER_HOURS = 24;

function listIntegers(start, end) {
  return Array.from({ length: end - start }, (_, index) => start + index);
}

const HUB_HOURS = listIntegers(-24, 31 * 24).filter(
  (hour) => (hour + 24) % 24 >= 8 && (hour + 24) % 24 <= 20,
);

class AvailabilityModel {
  rides = [];
  blocks = [];

  isVehicleFree(vehicleIndex, start, end) {
    const rides = this.rides.filter((ride) => ride.vehicleIndex === vehicleIndex);
    const blocks = this.blocks.filter((block) => block.vehicleIndex === vehicleIndex);
    const isOccupied = (hour) =>
      rides.some((ride) => hour >= ride.start && hour < ride.end + BUFFER_HOURS);
    const isBlocked = (hour) => blocks.some((block) => block.dayIndex === Math.floor(hour / 24));
    return (
      !listIntegers(start, end + BUFFER_HOURS).some(isOccupied) &&
      !listIntegers(start, end).some(isBlocked)
    );
  }

  listRidesAt(hour) {
    return this.rides.filter((ride) => hour >= ride.start && hour < ride.end);
  }

  getFreeStock(start, end) {
    const usage = listIntegers(start, end).map((hour) =>
      this.listRidesAt(hour).reduce((sum, { qty }) => sum + qty, 0),
    );
    return STOCK - Math.max(...usage);
  }

  canBlock({ vehicleIndex, dayIndex }) {
    const hours = listIntegers(dayIndex * 24, dayIndex * 24 + 24);
    return hours
      .flatMap((hour) => this.listRidesAt(hour))
      .every((ride) => ride.vehicleIndex !== vehicleIndex);
  }

  /** Judges the day's one-hour rides, and the overnight rides that end or start on it. */
  getDayStatus(vehicleIndex, dayIndex) {
    if (
      this.blocks.some(
        (block) => block.vehicleIndex === vehicleIndex && block.dayIndex === dayIndex,
      )
    )
      return 'blocked';
    const openingIndex = HUB_HOURS.indexOf(dayIndex * 24 + 8);
    const results = listIntegers(openingIndex - 1, openingIndex + 13).map((index) =>
      this.isVehicleFree(vehicleIndex, HUB_HOURS[index], HUB_HOURS[index + 1]),
    );
    if (results.slice(1, -1).every(Boolean)) return 'free';
    return results.some(Boolean) ? 'partial' : 'booked';
  }
}

const hourArbitrary = fc.constantFrom(8, 9, 10, 19, 20);
const rideArbitrary = fc
  .record({
    vehicleIndex: fc.nat(1),
    dayIndex: fc.integer({ min: 3, max: 14 }),
    dayCount: fc.nat(3),
    pickupHour: hourArbitrary,
    returnHour: hourArbitrary,
    qty: fc.nat(STOCK),
    outcome: fc.constantFrom('paid', 'paid', 'held', 'cancelled', 'expired'),
  })
  .map(({ dayIndex, dayCount, pickupHour, returnHour, ...ride }) => ({
    ...ride,
    start: dayIndex * 24 + pickupHour,
    end: (dayIndex + dayCount) * 24 + returnHour,
  }))
  .filter(({ start, end }) => start < end);
const blockArbitrary = fc.record({
  vehicleIndex: fc.nat(1),
  dayIndex: fc.integer({ min: 3, max: 17 }),
});
const stepsArbitrary = fc.array(fc.oneof({ arbitrary: rideArbitrary, weight: 5 }, blockArbitrary), {
  minLength: 12,
  maxLength: 16,
});

async function applyOutcome(model, renter, bookingId, ride) {
  if (ride.outcome === 'paid')
    await payOrder((await renter.post(`/bookings/${bookingId}/pay`)).body.orderId);
  if (ride.outcome === 'cancelled') await renter.post(`/bookings/${bookingId}/cancel`).expect(200);
  if (ride.outcome === 'paid' || ride.outcome === 'held') model.rides.push(ride);
  if (ride.outcome === 'expired') {
    advanceClock(HOLD_DURATION_MS);
    model.rides = model.rides.filter(({ outcome }) => outcome === 'paid');
  }
}

async function checkRide({ model, vehicles, tent }, ride) {
  const renter = await createRenter();
  const vehicleId = vehicles[ride.vehicleIndex].id;
  const [from, to] = [ride.start, ride.end].map((hour) => toIso('06-01 00:00', hour * HOUR_MS));
  const trip = {
    vehicleId,
    pickupAt: from,
    returnAt: to,
    gear: [{ gearItemId: tent.id, qty: ride.qty }],
  };

  const isFree = model.isVehicleFree(ride.vehicleIndex, ride.start, ride.end);
  const freeStock = model.getFreeStock(ride.start, ride.end);
  const gearResult = ride.qty > freeStock ? 'gear_unavailable' : 'ok';
  const result = isFree ? gearResult : 'vehicle_unavailable';

  const search = await renter.get('/vehicles').query({ from, to });
  const gear = await renter.get('/gear').query({ from, to });
  const quote = await renter.post('/quotes').send(trip);
  const hold = await renter.post('/bookings').send(trip);
  expect({
    isListed: search.body.items.some(({ id }) => id === vehicleId),
    freeStock: gear.body.items.find(({ id }) => id === tent.id).available,
    quote: quote.ok ? 'ok' : quote.body.code,
    hold: hold.ok ? 'ok' : hold.body.code,
  }).toEqual({ isListed: isFree, freeStock, quote: result, hold: result });

  if (hold.ok) await applyOutcome(model, renter, hold.body.id, ride);
}

async function checkBlock({ model, vehicles, staff }, block) {
  const date = `2027-06-${String(block.dayIndex + 1).padStart(2, '0')}`;
  const body = {
    vehicleId: vehicles[block.vehicleIndex].id,
    from: date,
    to: date,
    reason: 'Service',
  };
  const response = await staff.post('/staff/blocks').send(body);
  expect(response.status).toBe(model.canBlock(block) ? 200 : 409);
  if (response.ok) model.blocks.push(block);
}

async function checkCalendars({ model, vehicles }) {
  for (const [vehicleIndex, vehicle] of vehicles.entries()) {
    const { body } = await createClient().get(`/vehicles/${vehicle.id}/calendar?month=2027-06`);
    const expected = listIntegers(0, 30).map((dayIndex) =>
      model.getDayStatus(vehicleIndex, dayIndex),
    );
    expect(body.days.map(({ status }) => status)).toEqual(expected);
  }
}

test(
  'search, gear, quotes, holds, blocks and calendars agree with a brute-force model',
  { timeout: 180_000 },
  async () => {
    const staff = await createStaff();
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      setClock('06-01 10:00');
      const state = {
        staff,
        model: new AvailabilityModel(),
        vehicles: [await createVehicle(), await createVehicle()],
        tent: await createGearItem({ stock: STOCK }),
      };
      for (const step of steps)
        await (step.outcome ? checkRide(state, step) : checkBlock(state, step));
      await checkCalendars(state);
    });
    await fc.assert(property, { seed: 2027, numRuns: 20, endOnFailure: true });
  },
);
