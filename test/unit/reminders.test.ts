import { expect, test } from 'vitest';

import { listReminders } from '../../mobile/src/utils/reminders';

const getJuneInstant = (dayAndTime: string) => Date.parse(`2027-06-${dayAndTime}:00+05:30`);

const BOOKING = {
  status: 'confirmed',
  pickupAt: '2027-06-10T10:00:00+05:30',
  returnAt: '2027-06-13T10:00:00+05:30',
  freeCancelHours: 48,
} as const;

test('a confirmed booking has a reminder before each of its three deadlines', () => {
  expect(listReminders(BOOKING, getJuneInstant('01T09:00'))).toMatchObject([
    { kind: 'free_cancellation', triggerAt: getJuneInstant('07T10:00') },
    { kind: 'pickup', triggerAt: getJuneInstant('10T08:00') },
    { kind: 'return', triggerAt: getJuneInstant('13T08:00') },
  ]);
});

test('a reminder whose time has come is left out', () => {
  const reminders = listReminders(BOOKING, getJuneInstant('07T10:00'));
  expect(reminders.map(({ kind }) => kind)).toEqual(['pickup', 'return']);
});

test('an early pickup leaves only the return reminder', () => {
  const reminders = listReminders({ ...BOOKING, status: 'picked_up' }, getJuneInstant('10T07:00'));
  expect(reminders.map(({ kind }) => kind)).toEqual(['return']);
});

test.each(['held', 'returned', 'cancelled', 'expired'] as const)(
  'a %s booking has no reminders',
  (status) => {
    expect(listReminders({ ...BOOKING, status }, getJuneInstant('01T09:00'))).toEqual([]);
  },
);
