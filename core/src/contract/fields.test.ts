import { expect, test } from 'vitest';

import { instantSchema } from './fields';

test.each([
  ['2027-06-10T04:30Z', '2027-06-10T04:30:00Z'],
  ['2027-06-10T10:00+05:30', '2027-06-10T10:00:00+05:30'],
  ['2027-06-09T21:30:00.000-0700', '2027-06-09T21:30:00.000-07:00'],
])('reads the instant %s as %s', (text, expected) => {
  expect(instantSchema.parse(text)).toBe(expected);
});

test.each(['2027-06-10', '2027-06-10T10:00', '2027-02-30T10:00Z', '2027-06-10T10:00+0560'])(
  'refuses the instant %s',
  (text) => {
    expect(instantSchema.safeParse(text).error?.issues).toMatchObject([
      { message: 'invalid_date' },
    ]);
  },
);
