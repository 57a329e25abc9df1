import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculateRoundedPercent, formatRupees, parseRupees } from './money';

test.each([
  [584_100, 25, 146_000],
  [584_200, 25, 146_100],
  [2500, 18, 500],
  [2499, 18, 400],
  [100_000, 8.05, 8100],
])('%i paise at %f percent rounds half up to %i', (paise, percent, expected) => {
  expect(calculateRoundedPercent(paise, percent)).toBe(expected);
});

test('percentages agree with BigInt arithmetic', () => {
  const property = fc.property(fc.nat(1_000_000_000), fc.nat(10_000), (paise, basisPoints) => {
    const expected = ((BigInt(paise) * BigInt(basisPoints) + 500_000n) / 1_000_000n) * 100n;
    expect(calculateRoundedPercent(paise, basisPoints / 100)).toBe(Number(expected));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each([
  [0, '₹0'],
  [99_900, '₹999'],
  [584_100, '₹5,841'],
  [12_345_600, '₹1,23,456'],
  [1_000_000_000, '₹1,00,00,000'],
  [44_550, '₹445.50'],
  [105, '₹1.05'],
  [-73_000, '−₹730'],
])('formats %i paise as %s', (paise, expected) => {
  expect(formatRupees(paise)).toBe(expected);
});

test.each(['1500', '1,500', '₹1500', '1500.00', ' ₹ 1,500 ', 'Rs. 1500/-', 'INR 1500', '१५००'])(
  'parses %j as ₹1,500',
  (text) => {
    expect(parseRupees(text)).toBe(150_000);
  },
);

test.each(['', 'abc', '-5', '1e3', '15,50', '1.500', '1.2.3'])(
  'rejects the ambiguous or invalid amount %j',
  (text) => {
    expect(parseRupees(text)).toBeNull();
  },
);

test('parsing a formatted amount returns the amount', () => {
  fc.assert(
    fc.property(fc.nat(), (paise) => parseRupees(formatRupees(paise)) === paise),
    { seed: 1 },
  );
});
