import { expect, test } from 'vitest';

import { isBookingCode, maskPlate, normalizeIdentifier } from './identifiers';

test('identifiers ignore case, spaces and hyphens', () => {
  expect(normalizeIdentifier(' jk-01 ab 4821 ')).toBe('JK01AB4821');
});

test.each([
  ['JK01 AB 4821', 'JK01 •• ••21'],
  ['JK01 4821', 'JK •• ••21'],
])('masks %s as %s', (plate, expected) => {
  expect(maskPlate(plate)).toBe(expected);
});

test.each([
  ['K7M4XQ2P', true],
  ['K7M4XQ2', false],
  ['K7M4XQ20', false],
])('%s is a booking code: %s', (text, expected) => {
  expect(isBookingCode(text)).toBe(expected);
});
