import { createContext, useContext } from 'react';

/** The reply of `POST /bookings/:id/pay`. `amount` is in paise. */
export interface PaymentOrder {
  orderId: string;
  amount: number;
}

export type PaymentResult = 'paid' | 'failed' | 'unknown';

/**
 * The payment vendor's sheet, supplied by the entry point. Its result only selects the next
 * screen: the server confirms a booking after asking the provider itself.
 */
export interface PaymentGateway {
  present(order: PaymentOrder): Promise<PaymentResult>;
}

export const PaymentGatewayContext = createContext<PaymentGateway | undefined>(undefined);

/** Returns undefined in a build whose entry point supplied no gateway. */
export function usePaymentGateway(): PaymentGateway | undefined {
  return useContext(PaymentGatewayContext);
}
