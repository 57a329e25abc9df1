import type { Booking } from '@zoji/core/contract';

import { ApiError } from '@/api-client/api-error';
import type { ApiClient } from '@/api-client/client';
import { getOrderStatus } from '@/utils/booking-payments';

import { setAwaitedPayment } from './awaited-payment';
import type { PaymentGateway, PaymentOrder, PaymentResult } from './payment-gateway';
import { getServerNow } from './server-clock';

export interface CheckoutResult {
  booking: Booking;
  /** `paid` means that the server has the money: it confirmed the booking or is refunding it. */
  outcome: 'paid' | 'confirming' | 'failed';
}

/** Returns null if the booking is no longer held: it ended, or an earlier order confirmed it. */
async function createOrder(api: ApiClient, bookingId: string): Promise<PaymentOrder | null> {
  try {
    return await api.request('POST /bookings/:id/pay', { params: { id: bookingId } });
  } catch (error) {
    if (error instanceof ApiError && error.code === 'wrong_status') return null;
    throw error;
  }
}

/** The sheet's result counts only while the server still has the order as pending. */
function getOutcome(
  booking: Booking,
  orderId: string,
  sheetResult: PaymentResult,
): CheckoutResult['outcome'] {
  const orderStatus = getOrderStatus(booking, orderId);
  if (booking.confirmedAt !== null || orderStatus === 'paid') return 'paid';
  return orderStatus === 'failed' || sheetResult === 'failed' ? 'failed' : 'confirming';
}

/** Rejects only before the sheet opens. Once money may have moved, it always has an outcome. */
export async function payAdvance(
  api: ApiClient,
  gateway: PaymentGateway,
  hold: Booking,
): Promise<CheckoutResult> {
  const fetchBooking = (): Promise<Booking> =>
    api.request('GET /bookings/:id', { params: { id: hold.id } });

  const order = await createOrder(api, hold.id);
  if (!order) {
    const booking = await fetchBooking();
    return { booking, outcome: booking.confirmedAt === null ? 'failed' : 'paid' };
  }

  const { orderId } = order;
  const sheetResult = await gateway.present(order).catch((): PaymentResult => 'unknown');
  // Stored before the next request, so that polling resumes if the app is closed during it.
  if (sheetResult !== 'failed') {
    setAwaitedPayment({ bookingId: hold.id, orderId, submittedAt: getServerNow() });
  }

  const booking = await fetchBooking().catch(() => hold);
  return { booking, outcome: getOutcome(booking, orderId, sheetResult) };
}
