import { expect, test } from 'vitest';

import { getDayStatus } from './calendar';
import { toInstant } from './hub-time';
import { addServiceBuffers, getBlockedPeriod } from './vehicle-availability';

function buildBookedPeriod(
  pickupDay: number,
  pickupTime: string,
  returnDay: number,
  returnTime: string,
) {
  const ride = {
    start: toInstant(`2027-06-${pickupDay}`, pickupTime),
    end: toInstant(`2027-06-${returnDay}`, returnTime),
  };
  return { kind: 'booking' as const, ...addServiceBuffers(ride) };
}

test('a day whose only usable instant is an 08:00 return is partial', () => {
  expect(getDayStatus('2027-06-11', [buildBookedPeriod(12, '08:00', 14, '08:00')])).toBe('partial');
});

test('a day whose buffer ends at opening time is free', () => {
  expect(getDayStatus('2027-06-15', [buildBookedPeriod(12, '08:00', 14, '08:00')])).toBe('free');
});

test('a day whose only usable instant is a 20:00 pickup is partial', () => {
  expect(getDayStatus('2027-06-15', [buildBookedPeriod(12, '08:00', 14, '20:00')])).toBe('partial');
});

test('a 20:00 pickup with no possible return leaves the day booked', () => {
  const block = getBlockedPeriod({ from: '2027-06-16', to: '2027-06-16' });
  expect(getDayStatus('2027-06-15', [buildBookedPeriod(12, '08:00', 14, '20:00'), block])).toBe(
    'booked',
  );
});

test('a day on which two buffers meet is booked', () => {
  const periods = [
    buildBookedPeriod(10, '10:00', 12, '10:00'),
    buildBookedPeriod(14, '10:00', 16, '10:00'),
  ];
  expect(getDayStatus('2027-06-13', periods)).toBe('booked');
});
