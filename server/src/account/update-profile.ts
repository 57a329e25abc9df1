import type { Parsed, User } from '@zoji/core/contract';
import { In, IsNull } from 'typeorm';

import { assertPastDateOfBirth } from '../auth/users';
import { assertOfAge, getLockedUser } from '../bookings/booking-guards';
import { withLocks } from '../bookings/locking';
import type { ServerContext } from '../context';
import { BookingEntity } from '../db/entities/booking';
import { UserEntity } from '../db/entities/user';

/**
 * Also updates the bookings that the renter made and has not picked up. The details that staff
 * entered for a counter booking, or checked against the licence at pickup, are never overwritten.
 */
export function updateProfile(
  context: ServerContext,
  userId: string,
  changes: Parsed<'PATCH /me', 'body'>,
): Promise<User> {
  return withLocks(context, { userId }, async (scope) => {
    const { manager, now } = scope;
    const user = getLockedUser(scope);
    if (Object.keys(changes).length === 0) return user;

    const editableBookings = { userId, status: In(['held', 'confirmed']), createdById: IsNull() };
    if (changes.dateOfBirth) {
      assertPastDateOfBirth(changes.dateOfBirth, now);
      for (const { pickupAt } of await manager.findBy(BookingEntity, editableBookings)) {
        assertOfAge(changes.dateOfBirth, pickupAt.getTime());
      }
    }
    await manager.update(BookingEntity, editableBookings, {
      renterName: changes.name,
      renterDateOfBirth: changes.dateOfBirth,
    });
    await manager.update(UserEntity, userId, changes);
    return { ...user, ...changes };
  });
}
