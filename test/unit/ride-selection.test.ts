import {
  addHubDays,
  findDateError,
  HOUR_MS,
  isRideAvailable,
  listReturnSlots,
  toHubDate,
  toHubTime,
  toInstant,
} from '@zoji/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  findPickup,
  findRide,
  getRestartReason,
  listPickupSlotsForReturn,
} from '../../mobile/src/components/calendar/ride-selection';

const NOW = toInstant('2027-06-01', '09:10');

test('every ride that two selected days can produce is one that the server accepts', () => {
  const periodArbitrary = fc
    .tuple(fc.nat(40 * 24), fc.integer({ min: 24, max: 120 }))
    .map(([startHour, hourCount]) => ({
      start: NOW + startHour * HOUR_MS,
      end: NOW + (startHour + hourCount) * HOUR_MS,
    }));

  fc.assert(
    fc.property(
      fc.array(periodArbitrary, { maxLength: 3 }),
      fc.nat(30),
      fc.nat(32),
      (unavailable, pickupOffset, dayCount) => {
        const constraints = { unavailable, now: NOW };
        const pickupDate = addHubDays(toHubDate(NOW), pickupOffset);
        const returnDate = addHubDays(pickupDate, dayCount);
        const pickupAt = findPickup(pickupDate, constraints);
        fc.pre(pickupAt !== undefined);
        const ride = findRide(
          pickupAt,
          returnDate,
          listReturnSlots(returnDate, pickupAt, unavailable),
        );
        fc.pre(ride !== undefined);

        const pickups = listPickupSlotsForReturn(pickupDate, ride.end, constraints);
        expect(pickups).toContain(ride.start);
        for (const start of pickups) {
          expect(findDateError({ start, end: ride.end }, NOW)).toBeNull();
          expect(isRideAvailable({ start, end: ride.end }, unavailable)).toBe(true);
        }
      },
    ),
    { seed: 2027, numRuns: 200 },
  );
});

test("today's pickup is the first slot after the lead time", () => {
  expect(toHubTime(findPickup('2027-06-01', { unavailable: [], now: NOW })!)).toBe('11:30');
});

test('a day before the pickup restarts the selection without a reason', () => {
  expect(getRestartReason(toInstant('2027-06-10', '10:00'), '2027-06-08')).toBeUndefined();
});
