import { sumBy, type PaymentStatus } from '@zoji/core';
import type { Booking, Payment } from '@zoji/core/contract';

type BookingPayments = Pick<Booking, 'payments'>;

/** An order created after `booking` was read is missing from it, and counts as pending. */
export function getOrderStatus({ payments }: BookingPayments, orderId: string): PaymentStatus {
  const order = payments.find(
    ({ kind, providerOrderId }) => kind === 'advance' && providerOrderId === orderId,
  );
  return order?.status ?? 'pending';
}

/** True if the hold has a failed order and no newer order that is still open. */
export function hasFailedPayment({ payments }: BookingPayments): boolean {
  return payments.length > 0 && payments.every(({ status }) => status === 'failed');
}

export function listRefunds({ payments }: BookingPayments): Payment[] {
  return payments.filter(({ kind }) => kind === 'refund');
}

/** Includes refunds that are owed but not yet sent. */
export function sumRefunds(booking: BookingPayments): number {
  return sumBy(listRefunds(booking), ({ amount }) => amount);
}

/** What the renter has paid towards the total, net of refunds. The deposit is not part of it. */
export function calculateNetPaid(booking: Booking): number {
  const advances = booking.payments.filter(({ status }) => status === 'paid');
  const { balanceCollected = 0, extensionCollected = 0 } = booking.counterRecord ?? {};
  const received = sumBy(advances, ({ amount }) => amount) + balanceCollected + extensionCollected;
  return received - sumRefunds(booking);
}
