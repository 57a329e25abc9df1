import { expect, test } from 'vitest';

import {
  addHubMonths,
  getMonthPeriod,
  listHubDates,
  toHubDate,
  toInstant,
  toIsoString,
} from './hub-time';

test('10:00 at the hub is 04:30 UTC', () => {
  expect(toIsoString(toInstant('2027-06-10', '10:00'))).toBe('2027-06-10T04:30:00.000Z');
});

test('the hub date changes at 18:30 UTC', () => {
  const midnight = Date.parse('2027-06-10T18:30:00Z');
  expect([toHubDate(midnight - 1), toHubDate(midnight)]).toEqual(['2027-06-10', '2027-06-11']);
});

test('adding months crosses year boundaries', () => {
  expect([addHubMonths('2027-12', 1), addHubMonths('2027-01', -1)]).toEqual(['2028-01', '2026-12']);
});

test('February of a leap year has 29 dates', () => {
  expect(listHubDates(getMonthPeriod('2028-02'))).toHaveLength(29);
});
