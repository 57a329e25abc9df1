// The server learns a result from a notification, a read of the booking or a background check.
// All three ask the provider for the order's current state; none trusts the caller.
import type { IncomingHttpHeaders } from 'node:http';

import type { Booking, User } from '@zoji/core/contract';

import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { callAdapter } from '../http/call-adapter';
import { findOrder, markOrderFailed, scheduleNextCheck } from '../payments/orders';
import { processDuePayments } from '../payments/retry-schedule';
import { loadBooking } from './load-bookings';
import { settlePayment } from './settle-payment';

async function reconcileOrder(context: ServerContext, orderId: string): Promise<void> {
  const { dataSource, paymentProvider, clock } = context;
  const order = await findOrder(dataSource.manager, orderId);
  if (!order || order.status === 'paid') return;

  const { status, amount } = await callAdapter('paymentProvider.getOrder', () =>
    paymentProvider.getOrder(orderId),
  );
  if (status === 'paid') await settlePayment(context, order, amount);
  if (status === 'failed') await markOrderFailed(dataSource.manager, order.id, clock());
}

/** Logs a failure instead of throwing, because the next background check repeats the attempt. */
async function tryReconcileOrder(context: ServerContext, orderId: string | null): Promise<void> {
  try {
    if (orderId !== null) await reconcileOrder(context, orderId);
  } catch (error) {
    context.logger.warn({ error, orderId }, 'Order check failed and will be retried');
  }
}

/** Loads a booking after asking the provider about each of its unpaid orders. */
export async function loadReconciledBooking(
  context: ServerContext,
  user: User,
  bookingId: string,
): Promise<Booking> {
  const booking = await loadBooking(context, user, bookingId);
  const unpaidOrders = booking.payments.filter(
    ({ kind, status }) => kind === 'advance' && status !== 'paid',
  );
  if (unpaidOrders.length === 0) return booking;

  await Promise.all(unpaidOrders.map((order) => tryReconcileOrder(context, order.providerOrderId)));
  return loadBooking(context, user, bookingId);
}

export async function handleNotification(
  context: ServerContext,
  rawBody: Buffer,
  headers: IncomingHttpHeaders,
): Promise<void> {
  const notification = await callAdapter('paymentProvider.verifyNotification', () =>
    context.paymentProvider.verifyNotification({ rawBody, headers }),
  );
  if (!notification)
    throw new ApiError('invalid_request', 'The notification failed signature verification.');
  await reconcileOrder(context, notification.orderId);
}

export function reconcileDueOrders(context: ServerContext, systemTime = Date.now()): Promise<void> {
  return processDuePayments(context, 'advance', systemTime, async (order) => {
    await scheduleNextCheck(context.dataSource.manager, order);
    await tryReconcileOrder(context, order.providerOrderId);
  });
}
