import { expect, test } from 'vitest';

import { indianMobileSchema, phoneSchema } from './phone';

test.each([
  '9160912345',
  '+91 91609 12345',
  '091609-12345',
  '919160912345',
  '0091 91609 12345',
  '(+91) 91609.12345',
  '\u202a+91\u00a091609\u00a012345\u202c',
  '९१६०९१२३४५',
])('normalizes %j to E.164', (text) => {
  expect(indianMobileSchema.parse(text)).toBe('+919160912345');
});

test.each(['2234567895', '916091234', '91609123456', '+14155552671', 'call 9160912345'])(
  'refuses %j for sign-in',
  (text) => {
    expect(indianMobileSchema.safeParse(text).error?.issues[0]?.message).toBe('invalid_phone');
  },
);

test('a counter booking accepts a foreign number', () => {
  expect(phoneSchema.parse('+1 (415) 555-2671')).toBe('+14155552671');
});
