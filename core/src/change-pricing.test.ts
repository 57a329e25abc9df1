import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isPriceIncrease, type PricedBooking, removeGst, repriceBooking } from './change-pricing';
import { DAY_MS, toInstant, toIsoString } from './hub-time';
import { addGst, calculatePrice } from './pricing';

const PICKUP_AT = toInstant('2027-06-10', '10:00');
const BIKE = { id: 'bike', dayRate: 150_000, weekRate: 800_000, deposit: 500_000 };
const JACKET = { gearItemId: 'jacket', qty: 1, dayRate: 15_000 };
const PROPERTY_OPTIONS = { seed: 2027, numRuns: 500 };

function buildTrip(days: number, vehicle = BIKE, gear = [JACKET]) {
  const pickupAt = toIsoString(PICKUP_AT);
  const returnAt = toIsoString(PICKUP_AT + days * DAY_MS);
  return { vehicleId: vehicle.id, vehicle, pickupAt, returnAt, gear };
}

function buildBooking(days: number, vehicle = BIKE): PricedBooking {
  const trip = buildTrip(days, vehicle);
  const price = calculatePrice({ ...trip, days, gstRatePercent: 18 });
  return { ...vehicle, ...trip, ...price, gstRatePercent: 18, counterRecord: null };
}

function buildPickedUpBooking(days: number, vehicle = BIKE): PricedBooking {
  const booking = buildBooking(days, vehicle);
  return { ...booking, counterRecord: { balanceCollected: booking.balance } };
}

const rateArbitrary = fc.integer({ min: 1, max: 2_000_000 });
const daysArbitrary = fc.integer({ min: 1, max: 30 });

function createVehicleArbitrary(id: string) {
  return fc.record({
    id: fc.constant(id),
    dayRate: rateArbitrary,
    weekRate: rateArbitrary,
    deposit: rateArbitrary,
  });
}

test('one more day keeps the advance and raises the balance', () => {
  expect(repriceBooking(buildBooking(3), buildTrip(4), 'renter')).toMatchObject({
    total: 778_800,
    advance: 146_000,
    balance: 632_800,
    refund: 0,
  });
});

test('the booked vehicle keeps its rates and deposit', () => {
  const trip = buildTrip(4, { ...BIKE, dayRate: 999_900, deposit: 1 });
  expect(repriceBooking(buildBooking(3), trip, 'renter')).toMatchObject({
    rental: 600_000,
    deposit: 500_000,
  });
});

test('an advance above the new total is refunded down to it', () => {
  expect(repriceBooking(buildBooking(14), buildTrip(1, BIKE, []), 'renter')).toMatchObject({
    total: 177_000,
    advance: 177_000,
    balance: 0,
    refund: 357_000,
  });
});

test('a hub-caused move compares whole rate cards for the length of the booking', () => {
  const other = { id: 'other', dayRate: 160_000, weekRate: 700_000, deposit: 500_000 };
  expect(repriceBooking(buildBooking(3), buildTrip(3, other), 'hub').rental).toBe(450_000);
  expect(repriceBooking(buildBooking(8), buildTrip(8, other), 'hub').rental).toBe(860_000);
});

test('before pickup, six days made seven cost the week rate', () => {
  expect(repriceBooking(buildBooking(6), buildTrip(7), 'renter').rental).toBe(800_000);
});

test('after pickup, six days made seven cost nothing more', () => {
  const booking = buildPickedUpBooking(6);
  expect(repriceBooking(booking, buildTrip(7), 'renter')).toMatchObject({
    rental: 885_000,
    gearTotal: 105_000,
    gst: booking.gst,
    total: booking.total,
  });
});

test('removeGst inverts addGst for every amount and rate', () => {
  const subtotalArbitrary = fc.integer({ min: 0, max: 700_000_000 });
  const percentArbitrary = fc.integer({ min: 0, max: 4000 }).map((points) => points / 100);
  fc.assert(
    fc.property(subtotalArbitrary, percentArbitrary, (subtotal, percent) => {
      expect(removeGst(addGst(subtotal, percent).total, percent)).toBe(subtotal);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a hub-caused move never raises the total or the deposit', () => {
  fc.assert(
    fc.property(
      daysArbitrary,
      createVehicleArbitrary('booked'),
      createVehicleArbitrary('other'),
      (days, booked, other) => {
        const booking = buildBooking(days, booked);
        const price = repriceBooking(booking, buildTrip(days, other), 'hub');
        expect(isPriceIncrease(booking, price)).toBe(false);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('after pickup, no change lowers the total below what was paid or alters the deposit', () => {
  fc.assert(
    fc.property(
      daysArbitrary,
      daysArbitrary,
      createVehicleArbitrary('booked'),
      createVehicleArbitrary('other'),
      (bookedDays, newDays, booked, other) => {
        const booking = buildPickedUpBooking(bookedDays, booked);
        const price = repriceBooking(booking, buildTrip(newDays, other), 'renter');
        expect(price.total).toBeGreaterThanOrEqual(booking.total);
        expect(price).toMatchObject({ deposit: booking.deposit, refund: 0 });
      },
    ),
    PROPERTY_OPTIONS,
  );
});
