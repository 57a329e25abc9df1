import axios from 'axios';

import { API_URL } from '@/config/env';
import type { PaymentResult } from '@/services/payment-gateway';

const controls = axios.create({ baseURL: `${API_URL}/dev`, timeout: 15_000 });

/** `unknown` is paid after a delay and without a notification, so only polling can discover it. */
const ORDER_UPDATES = {
  paid: { status: 'paid' },
  failed: { status: 'failed' },
  unknown: { status: 'paid', notify: false, delayMs: 5000 },
};

export async function settleOrder(orderId: string, result: PaymentResult): Promise<void> {
  await controls.post(`/payments/${orderId}`, ORDER_UPDATES[result]);
}

export async function fetchLastCode(phone: string): Promise<string> {
  const response = await controls.get<{ code: string }>('/sms', { params: { phone } });
  return response.data.code;
}
