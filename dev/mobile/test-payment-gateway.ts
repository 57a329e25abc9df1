import { create } from 'zustand';

import type { PaymentGateway, PaymentOrder, PaymentResult } from '@/services/payment-gateway';

export interface OpenPayment {
  order: PaymentOrder;
  onFinish: (result: PaymentResult) => void;
}

const usePaymentStore = create<{ payment: OpenPayment | null }>(() => ({ payment: null }));

export function useOpenPayment(): OpenPayment | null {
  return usePaymentStore((state) => state.payment);
}

export const testPaymentGateway: PaymentGateway = {
  present: (order) =>
    new Promise((resolve) => {
      function onFinish(result: PaymentResult): void {
        usePaymentStore.setState({ payment: null });
        resolve(result);
      }
      usePaymentStore.setState({ payment: { order, onFinish } });
    }),
};
