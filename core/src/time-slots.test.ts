import { expect, test } from 'vitest';

import { toHubTime, toInstant } from './hub-time';
import { hasPickupSlot, listPickupSlots, listReturnSlots } from './time-slots';

const unavailable = [
  { start: toInstant('2027-06-09', '09:00'), end: toInstant('2027-06-13', '10:00') },
];
const now = toInstant('2027-06-01', '16:40');

test('pickups start two hours from now', () => {
  expect(listPickupSlots('2027-06-01', { unavailable, now }).map(toHubTime)).toEqual([
    '19:00',
    '19:30',
    '20:00',
  ]);
});

test('a pickup with no time left for a ride is not offered', () => {
  expect(listPickupSlots('2027-06-09', { unavailable, now }).map(toHubTime)).toEqual([
    '08:00',
    '08:30',
  ]);
});

test.each([
  ['2027-05-31', false],
  ['2027-06-01', true],
  ['2027-06-10', false],
  ['2027-06-13', true],
])('hasPickupSlot on %s is %s', (date, expected) => {
  expect(hasPickupSlot(date, { unavailable, now })).toBe(expected);
});

test('returns stop where unavailable time starts', () => {
  const slots = listReturnSlots('2027-06-09', toInstant('2027-06-07', '10:00'), unavailable);
  expect(slots.map(toHubTime)).toEqual(['08:00', '08:30', '09:00']);
});

test('no return is offered beyond unavailable time', () => {
  expect(listReturnSlots('2027-06-20', toInstant('2027-06-07', '10:00'), unavailable)).toEqual([]);
});
