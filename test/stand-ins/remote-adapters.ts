// A ZOJI_ADAPTERS module that forwards the provider's calls to the test process at PROVIDER_URL.
import type { PaymentProvider } from '@zoji/server/adapters';

import { MemorySmsSender } from './memory-sms-sender';

async function callProvider(method: keyof PaymentProvider, argument: unknown) {
  const response = await fetch(`${process.env.PROVIDER_URL}/${method}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ argument }),
  });
  if (!response.ok) throw new Error(`The provider answered ${method} with ${response.status}.`);
  return (await response.json()).result;
}

export const smsSender = new MemorySmsSender();

export const paymentProvider: PaymentProvider = {
  createOrder: (order) => callProvider('createOrder', order),
  getOrder: (orderId) => callProvider('getOrder', orderId),
  refund: (refund) => callProvider('refund', refund),
  verifyNotification: async ({ rawBody }) => JSON.parse(rawBody.toString()),
};
