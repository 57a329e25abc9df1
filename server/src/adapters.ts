import type { IncomingHttpHeaders } from 'node:http';

export interface SmsSender {
  /** Delivers `code` to `phone` (E.164). Rejects if the gateway does not accept the message. */
  sendCode(message: { phone: string; code: string }): Promise<void>;
}

export interface ProviderOrder {
  status: 'pending' | 'paid' | 'failed';
  /** Paise. For a paid order, the amount that the provider captured. */
  amount: number;
}

/** An order accepts at most one payment. A failed order may later become paid. */
export interface PaymentProvider {
  createOrder(order: { bookingId: string; amount: number }): Promise<{ orderId: string }>;
  getOrder(orderId: string): Promise<ProviderOrder>;
  /**
   * Returns the order that an authentic notification refers to, or null for a bad signature.
   * The server then calls `getOrder`, so repeated or reordered notifications are harmless.
   */
  verifyNotification(notification: {
    rawBody: Buffer;
    headers: IncomingHttpHeaders;
  }): Promise<{ orderId: string } | null>;
  /** Must pay out at most once per `idempotencyKey`, and resolve again for a repeated key. */
  refund(refund: { orderId: string; amount: number; idempotencyKey: string }): Promise<void>;
}

export interface Adapters {
  smsSender: SmsSender;
  paymentProvider: PaymentProvider;
}
