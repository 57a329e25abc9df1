import { randomUUID } from 'node:crypto';

import type { PaymentProvider, ProviderOrder } from '@zoji/server/adapters';

export const VALID_SIGNATURE = { 'x-signature': 'valid' };

/** Tests make a method fail or hang with `vi.spyOn`. */
export class MemoryPaymentProvider implements PaymentProvider {
  readonly orders = new Map<string, ProviderOrder>();
  readonly refunds = new Map<string, { orderId: string; amount: number }>();

  async createOrder({ amount }: { amount: number }) {
    const orderId = `order_${randomUUID()}`;
    this.orders.set(orderId, { status: 'pending', amount });
    return { orderId };
  }

  async getOrder(orderId: string) {
    return { ...this.orders.get(orderId)! };
  }

  async verifyNotification({ rawBody, headers }) {
    const isAuthentic = headers['x-signature'] === VALID_SIGNATURE['x-signature'];
    return isAuthentic ? JSON.parse(rawBody.toString()) : null;
  }

  async refund({ orderId, amount, idempotencyKey }) {
    this.refunds.set(idempotencyKey, { orderId, amount });
  }

  updateOrder(orderId: string, changes: Partial<ProviderOrder>) {
    Object.assign(this.orders.get(orderId)!, changes);
  }

  listRefundAmounts(orderId: string) {
    return [...this.refunds.values()]
      .filter((refund) => refund.orderId === orderId)
      .map((refund) => refund.amount);
  }
}
