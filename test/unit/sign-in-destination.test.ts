import { expect, test } from 'vitest';

import { getSignInDestination } from '../../mobile/src/utils/sign-in-destination';

test.each(['/booking/quote', '/bookings', '/account', '/support'])(
  'a renter returns to %s',
  (path) => {
    expect(getSignInDestination(path, 'renter')).toBe(path);
  },
);

test.each([undefined, '', 'https://example.com', '//example.com', '/\\example.com'])(
  'returnTo %s leads to Browse',
  (returnTo) => {
    expect(getSignInDestination(returnTo, 'renter')).toBe('/');
  },
);

test('staff who sign in from a tab land on Today', () => {
  expect(getSignInDestination('/account', 'staff')).toBe('/today');
});

test('staff who sign in at Book return to their quote', () => {
  expect(getSignInDestination('/booking/quote', 'staff')).toBe('/booking/quote');
});
