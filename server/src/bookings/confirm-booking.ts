import { BookingEntity } from '../db/entities/booking';
import { PaymentEntity } from '../db/entities/payment';
import { issueDueReceipts } from '../receipts/issue-receipts';
import type { LockScope } from './locking';

/**
 * Confirms the booking of a paid advance and issues its receipt, so it must be the transaction's
 * last step. A hold that had timed out loses its end reason.
 */
export async function confirmBooking(
  { manager, now }: LockScope,
  advance: Pick<PaymentEntity, 'id' | 'bookingId'>,
): Promise<void> {
  await manager.update(PaymentEntity, advance.id, { isApplied: true });
  await manager.update(BookingEntity, advance.bookingId, {
    status: 'confirmed',
    confirmedAt: new Date(now),
    endedAt: null,
    endReason: null,
  });
  await issueDueReceipts(manager, advance.bookingId, now);
}
