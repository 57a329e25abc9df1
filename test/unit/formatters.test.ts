import { HOUR_MS, MINUTE_MS } from '@zoji/core';
import { expect, test } from 'vitest';

import { formatCountdown } from '../../mobile/src/utils/format-duration';
import { createFormatters } from '../../mobile/src/utils/formatters';

const english = createFormatters('en');
const PICKUP_AT = '2027-06-10T04:30:00Z';

test('an instant is shown in hub time', () => {
  expect(english.formatDateTime(PICKUP_AT)).toBe('Thu 10 Jun, 10:00');
});

test('a hub date keeps its day in a zone west of UTC', () => {
  expect(english.formatLongDate('2027-06-10')).toBe('Thursday 10 June');
});

test('a hub month keeps its name in a zone west of UTC', () => {
  expect(english.formatMonth('2027-06')).toBe('June 2027');
});

test('Hindi dates have Hindi month names and Latin digits', () => {
  expect(createFormatters('hi').formatShortDateTime(PICKUP_AT)).toBe('10 जून 10:00');
});

test.each([
  ['2027-06-10', '10 Jun'],
  ['2027-06-13', '10–13 Jun'],
  ['2027-07-02', '10 Jun – 2 Jul'],
])('the range from 10 June to %s reads "%s"', (to, expected) => {
  expect(english.formatDateRange(PICKUP_AT, to)).toBe(expected);
});

test.each([
  ['2027-06-09T23:59:00+05:30', 'Tomorrow'],
  ['2027-06-10T00:00:00+05:30', 'Today'],
])('at %s, 10 June is "%s"', (now, expected) => {
  expect(english.formatRelativeDate(PICKUP_AT, Date.parse(now))).toBe(expected);
});

test.each([
  [45_000, '45 seconds'],
  [59.6 * MINUTE_MS, '1 hour'],
  [30 * HOUR_MS, '30 hours'],
  [72 * HOUR_MS, '3 days'],
])('a duration of %i ms reads "%s"', (durationMs, expected) => {
  expect(english.formatDuration(durationMs)).toBe(expected);
});

test.each([
  [845_000, '14:05'],
  [1, '0:01'],
  [-5000, '0:00'],
])('a countdown with %i ms left reads "%s"', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
