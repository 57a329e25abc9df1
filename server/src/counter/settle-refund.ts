import type { CounterMethod } from '@zoji/core';
import type { Booking, User } from '@zoji/core/contract';
import type { EntityManager } from 'typeorm';

import { loadBooking } from '../bookings/load-bookings';
import { withBookingLocks } from '../bookings/locking';
import type { ServerContext } from '../context';
import { PaymentEntity } from '../db/entities/payment';
import { ApiError, createNotFoundError } from '../http/api-error';
import { sendPendingRefunds } from '../payments/send-refunds';

async function loadRefund(manager: EntityManager, refundId: string): Promise<PaymentEntity> {
  const refund = await manager.findOneBy(PaymentEntity, { id: refundId, kind: 'refund' });
  if (!refund) throw createNotFoundError('Refund', refundId);
  return refund;
}

function assertPayoutDue({ id, method, status }: PaymentEntity): void {
  if (method === 'online') {
    throw new ApiError('wrong_status', `Refund ${id} is paid by the payment provider.`, {
      reason: method,
    });
  }
  if (status !== 'pending') {
    throw new ApiError('wrong_status', `Refund ${id} has status ${status}; expected pending.`, {
      reason: status,
    });
  }
}

/** If the provider fails again, the refund is still `pending` in the returned booking. */
export async function retryRefund(
  context: ServerContext,
  staff: User,
  refundId: string,
): Promise<Booking> {
  const { bookingId } = await loadRefund(context.dataSource.manager, refundId);
  await sendPendingRefunds(context, bookingId);
  return loadBooking(context, staff, bookingId);
}

export async function recordPayout(
  context: ServerContext,
  staff: User,
  refundId: string,
  method: CounterMethod,
): Promise<Booking> {
  const { bookingId } = await loadRefund(context.dataSource.manager, refundId);
  await withBookingLocks(context, bookingId, async ({ manager, now }) => {
    assertPayoutDue(await loadRefund(manager, refundId));
    await manager.update(PaymentEntity, refundId, {
      status: 'refunded',
      method,
      recordedById: staff.id,
      at: new Date(now),
    });
  });
  return loadBooking(context, staff, bookingId);
}
