import { expect, test } from 'vitest';

import { calculatePrice, calculateRental } from './pricing';

const vehicle = { dayRate: 150_000, weekRate: 800_000, deposit: 500_000 };

test('prices three days with a jacket at 18% GST', () => {
  expect(
    calculatePrice({ days: 3, vehicle, gear: [{ dayRate: 15_000, qty: 1 }], gstRatePercent: 18 }),
  ).toEqual({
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
  [6, 900_000],
  [7, 800_000],
  [9, 1_100_000],
  [30, 3_500_000],
])('%i days cost %i paise', (days, expected) => {
  expect(calculateRental(days, vehicle)).toBe(expected);
});

test('day rates apply when they are lower than the week rate', () => {
  expect(calculateRental(8, { dayRate: 100_000, weekRate: 900_000 })).toBe(800_000);
});
