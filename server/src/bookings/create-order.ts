import type { PaymentOrder, User } from '@zoji/core/contract';

import type { ServerContext } from '../context';
import { callAdapter } from '../http/call-adapter';
import { findOpenOrder, recordOrder } from '../payments/orders';
import { assertOwner, assertStatus } from './booking-guards';
import { withBookingLocks } from './locking';
import { loadReconciledBooking } from './reconcile-orders';

/** Returns the hold's open order, or a new one if it has none or the last one failed. */
export async function createOrder(
  context: ServerContext,
  user: User,
  bookingId: string,
): Promise<PaymentOrder> {
  const hold = await loadReconciledBooking(context, user, bookingId);
  assertOwner(hold, user);
  assertStatus(hold, ['held']);

  const amount = hold.advance;
  const openOrder = await findOpenOrder(context.dataSource.manager, bookingId);
  if (openOrder?.providerOrderId) return { orderId: openOrder.providerOrderId, amount };

  const { orderId } = await callAdapter('paymentProvider.createOrder', () =>
    context.paymentProvider.createOrder({ bookingId, amount }),
  );

  // The provider was called without locks, so the checks are repeated. An order that is not
  // recorded here is never returned to a client and cannot be paid.
  return withBookingLocks(context, bookingId, async ({ manager, booking, now }) => {
    assertStatus(booking, ['held']);
    const concurrentOrder = await findOpenOrder(manager, bookingId);
    if (concurrentOrder?.providerOrderId)
      return { orderId: concurrentOrder.providerOrderId, amount };
    await recordOrder(manager, { bookingId, providerOrderId: orderId, amount }, now);
    return { orderId, amount };
  });
}
