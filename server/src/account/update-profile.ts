import { LIVE_STATUSES } from '@zoji/core';
import type { Parsed, User } from '@zoji/core/contract';
import { In } from 'typeorm';

import { assertPastDateOfBirth } from '../auth/users';
import { assertOfAge, getLockedUser } from '../bookings/booking-guards';
import { withLocks } from '../bookings/locking';
import type { ServerContext } from '../context';
import { BookingEntity } from '../db/entities/booking';
import { UserEntity } from '../db/entities/user';

/** Also updates live bookings, whose copies staff compare with the licence. Past ones stay. */
export function updateProfile(
  context: ServerContext,
  userId: string,
  changes: Parsed<'PATCH /me', 'body'>,
): Promise<User> {
  return withLocks(context, { userId }, async (scope) => {
    const { manager, now } = scope;
    const user = getLockedUser(scope);
    if (Object.keys(changes).length === 0) return user;

    const liveBookings = { userId, status: In(LIVE_STATUSES) };
    if (changes.dateOfBirth) {
      assertPastDateOfBirth(changes.dateOfBirth, now);
      for (const { pickupAt } of await manager.findBy(BookingEntity, liveBookings)) {
        assertOfAge(changes.dateOfBirth, pickupAt.getTime());
      }
    }
    await manager.update(BookingEntity, liveBookings, {
      renterName: changes.name,
      renterDateOfBirth: changes.dateOfBirth,
    });
    await manager.update(UserEntity, userId, changes);
    return { ...user, ...changes };
  });
}
