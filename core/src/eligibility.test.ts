import { expect, test } from 'vitest';

import { isLicenceSufficient, isOfAge } from './eligibility';
import { toInstant } from './hub-time';

test.each([
  ['2009-06-10', '2027-06-09', false],
  ['2009-06-10', '2027-06-10', true],
  ['2008-02-29', '2026-02-28', false],
  ['2008-02-29', '2026-03-01', true],
])('born %s, of age on %s: %s', (dateOfBirth, pickupDate, expected) => {
  expect(isOfAge(dateOfBirth, toInstant(pickupDate, '08:00'))).toBe(expected);
});

test.each([
  ['MCWG', 'MCWG', true],
  ['MCWG', 'MCWOG', true],
  ['MCWOG', 'MCWOG', true],
  ['MCWOG', 'MCWG', false],
] as const)('licence %s covers %s: %s', (presented, required, expected) => {
  expect(isLicenceSufficient(presented, required)).toBe(expected);
});
