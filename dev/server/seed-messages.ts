import { addHubDays, MINUTE_MS, toHubDate, toInstant } from '@zoji/core';
import type { User } from '@zoji/core/contract';
import { toUser } from '@zoji/server/auth/users';
import type { ServerContext } from '@zoji/server/context';
import { BookingEntity } from '@zoji/server/db/entities/booking';
import { UserEntity } from '@zoji/server/db/entities/user';
import { sendRenterMessage, sendStaffMessage } from '@zoji/server/support/send-message';
import { markMessagesRead } from '@zoji/server/support/unread';

import { SAMPLE_THREADS } from '../sample-data/messages';
import type { StandIns } from './controls';

const REPLY_DELAY_MS = 6 * MINUTE_MS;

/** Gives each sample thread to the renter of one of the next pickups. */
export async function seedMessages(
  context: ServerContext,
  { clock }: StandIns,
  staff: User,
): Promise<void> {
  const { manager } = context.dataSource;
  const yesterday = addHubDays(toHubDate(context.clock()), -1);
  const bookings = await manager.find(BookingEntity, {
    where: { status: 'confirmed' },
    order: { pickupAt: 'ASC' },
  });

  for (const [index, { time, question, reply }] of SAMPLE_THREADS.entries()) {
    const booking = bookings[index];
    const renter =
      booking && toUser(await manager.findOneByOrFail(UserEntity, { id: booking.userId }));
    if (!renter) throw new Error(`The sample data has no confirmed booking at index ${index}.`);

    clock.setTime(toInstant(yesterday, time));
    const message = await sendRenterMessage(context, renter, {
      text: question,
      bookingId: booking.id,
    });
    if (!reply) continue;

    clock.setTime(context.clock() + REPLY_DELAY_MS);
    await markMessagesRead(context, { userId: renter.id, sender: 'renter', messageId: message.id });
    await sendStaffMessage(context, staff, renter.id, { text: reply });
  }
  clock.setTime(null);
}
