import type { User } from '@zoji/core/contract';

import type { ServerContext } from '../context';
import { BookingEntity } from '../db/entities/booking';
import { ReceiptEntity } from '../db/entities/receipt';
import { createNotFoundError } from '../http/api-error';

/** Loads a receipt for the renter of its booking or for staff. For anyone else it does not exist. */
export async function loadReceipt(
  { dataSource: { manager } }: ServerContext,
  user: User,
  receiptId: string,
): Promise<ReceiptEntity> {
  const receipt = await manager.findOneBy(ReceiptEntity, { id: receiptId });
  const isReadable =
    receipt !== null &&
    (user.role === 'staff' ||
      (await manager.existsBy(BookingEntity, { id: receipt.bookingId, userId: user.id })));
  if (!isReadable) throw createNotFoundError('Receipt', receiptId);
  return receipt;
}
