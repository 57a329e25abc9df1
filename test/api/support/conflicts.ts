import { expectError } from './factories';

/** Asserts a `has_bookings` refusal that lists exactly `bookings`, in that order. */
export function expectConflicts(response, bookings: { id: string; code: string }[]) {
  expectError(response, 409, 'has_bookings', {
    bookings: bookings.map(({ id, code }) => ({ id, code })),
  });
}
