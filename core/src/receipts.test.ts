import { expect, test } from 'vitest';

import { calculateIncludedGst, formatReceiptNumber, getFinancialYear } from './receipts';

test.each([
  ['2027-01-01T00:00:00Z', 2026],
  ['2027-03-31T18:29:59.999Z', 2026],
  ['2027-03-31T18:30:00Z', 2027],
  ['2027-12-31T23:00:00Z', 2027],
])('%s is in the financial year that starts in %i', (instant, expected) => {
  expect(getFinancialYear(Date.parse(instant))).toBe(expected);
});

test("a number names both years of a financial year that spans a century's end", () => {
  expect(formatReceiptNumber('invoice', 2099, 42)).toBe('INV-9900-00042');
});

test.each([
  [584_100, 18, 89_100],
  [146_000, 18, 22_272],
  [112_500, 12.5, 12_500],
  [146_000, 0, 0],
])('%i paise at %d percent includes %i paise of GST', (paise, percent, expected) => {
  expect(calculateIncludedGst(paise, percent)).toBe(expected);
});
