import { type BookingStatus, isOfAge, MIN_RENTER_AGE, toHubDate } from '@zoji/core';
import type { ExpectedPrice, Quote, User } from '@zoji/core/contract';

import { toUser } from '../auth/users';
import { ApiError, createNotFoundError } from '../http/api-error';
import type { LockScope } from './locking';

/** Returns the caller as read under their lock. The account may have been deleted meanwhile. */
export function getLockedUser({ renter }: LockScope): User {
  const user = renter && toUser(renter);
  if (!user) throw new ApiError('unauthenticated', 'The account has been deleted.');
  return user;
}

export function assertOwner(booking: { id: string; userId: string }, user: User): void {
  if (booking.userId !== user.id) throw createNotFoundError('Booking', booking.id);
}

export function assertStatus(
  booking: { status: BookingStatus },
  allowed: readonly BookingStatus[],
): void {
  if (!allowed.includes(booking.status)) {
    throw new ApiError(
      'wrong_status',
      `The booking's status is ${booking.status}; expected ${allowed.join(' or ')}.`,
      {
        reason: booking.status,
      },
    );
  }
}

export function assertOfAge(dateOfBirth: string, pickupAt: number): void {
  if (!isOfAge(dateOfBirth, pickupAt)) {
    throw new ApiError(
      'under_age',
      `Renters must be ${MIN_RENTER_AGE} or over on the pickup date, ${toHubDate(pickupAt)}.`,
    );
  }
}

export function isExpectedPrice(
  price: Pick<Quote, 'total' | 'deposit'>,
  expected: ExpectedPrice,
): boolean {
  const { expectedTotal = price.total, expectedDeposit = price.deposit } = expected;
  return price.total === expectedTotal && price.deposit === expectedDeposit;
}

export function assertExpectedPrice(quote: Quote, expected: ExpectedPrice): void {
  if (!isExpectedPrice(quote, expected)) {
    throw new ApiError(
      'price_changed',
      `The price has changed: total is ${quote.total} and deposit is ${quote.deposit} paise.`,
      { quote },
    );
  }
}
