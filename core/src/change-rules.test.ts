import { expect, test } from 'vitest';

import {
  findChangedDateError,
  isMoveLicensed,
  listChangeableFields,
  listChangedFields,
  TRIP_FIELDS,
} from './change-rules';
import { toInstant } from './hub-time';
import { CANCELLATION_TERMS } from './refund';

const BOOKING = {
  ...CANCELLATION_TERMS,
  vehicleId: 'bike',
  pickupAt: '2027-06-10T10:00:00+05:30',
  returnAt: '2027-06-13T10:00:00+05:30',
  gear: [{ gearItemId: 'jacket', qty: 1 }],
  advance: 146_000,
};

test.each([
  ['confirmed', 'renter', '2027-06-08', '10:00', TRIP_FIELDS],
  ['confirmed', 'renter', '2027-06-08', '10:01', ['gear']],
  ['confirmed', 'renter', '2027-06-10', '19:00', ['gear']],
  ['confirmed', 'renter', '2027-06-11', '00:00', []],
  ['confirmed', 'staff', '2027-06-11', '00:00', TRIP_FIELDS],
  ['picked_up', 'renter', '2027-06-11', '10:00', ['returnAt']],
  ['picked_up', 'staff', '2027-06-11', '10:00', ['vehicleId', 'returnAt', 'gear']],
  ['held', 'renter', '2027-06-01', '10:00', []],
  ['returned', 'staff', '2027-06-13', '10:00', []],
] as const)(
  'status %s, role %s, on %s at %s: %j can change',
  (status, role, date, time, fields) => {
    expect(listChangeableFields({ ...BOOKING, status }, role, toInstant(date, time))).toEqual(
      fields,
    );
  },
);

test('another notation of the same instant is not a change', () => {
  expect(listChangedFields(BOOKING, { ...BOOKING, pickupAt: '2027-06-10T04:30:00Z' })).toEqual([]);
});

test('lists each field that differs', () => {
  const trip = { ...BOOKING, vehicleId: 'other', gear: [] };
  expect(listChangedFields(BOOKING, trip)).toEqual(['vehicleId', 'gear']);
});

test.each([
  ['staff', '11:29', null],
  ['staff', '11:30', 'too_soon'],
  ['renter', '09:01', 'too_soon'],
] as const)('%s moving the pickup to 11:00 at %s gives %s', (role, time, expected) => {
  const trip = { ...BOOKING, pickupAt: '2027-06-10T11:00:00+05:30' };
  expect(findChangedDateError(BOOKING, trip, role, toInstant('2027-06-10', time))).toBe(expected);
});

test.each([
  ['hub', null, false],
  ['renter', null, true],
  ['renter', 'MCWOG', false],
  ['renter', 'MCWG', true],
] as const)('scooter to geared bike, cause %s, licence seen %s: %s', (cause, seen, expected) => {
  const counterRecord = seen && { licenceCategory: seen };
  expect(isMoveLicensed({ licenceCategory: 'MCWOG', counterRecord }, 'MCWG', cause)).toBe(expected);
});
