import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** An order that the renter may have paid, and whose result the server has not reported yet. */
export interface AwaitedPayment {
  bookingId: string;
  orderId: string;
  /** Server time at which the payment sheet closed. */
  submittedAt: number;
}

const useAwaitedPaymentStore = create<{ payment: AwaitedPayment | null }>()(
  persist((): { payment: AwaitedPayment | null } => ({ payment: null }), {
    name: 'zoji.awaited-payment',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useAwaitedPayment(): AwaitedPayment | null {
  return useAwaitedPaymentStore((state) => state.payment);
}

export function setAwaitedPayment(payment: AwaitedPayment | null): void {
  useAwaitedPaymentStore.setState({ payment });
}
