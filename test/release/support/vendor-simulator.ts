import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

// Like a vendor's web sheet: a script from another origin that opens a frame on that origin.
const CHECKOUT_SCRIPT = `{
  const { origin } = new URL(document.currentScript.src);
  window.VendorCheckout = {
    open: (orderId) => new Promise((resolve) => {
      const frame = document.createElement('iframe');
      frame.title = 'Vendor checkout';
      frame.src = origin + '/checkout/' + orderId;
      frame.style = 'position: fixed; inset: 0; z-index: 1; background: white';
      document.body.append(frame);
      window.addEventListener('message', (event) => {
        if (event.origin !== origin) return;
        frame.remove();
        resolve(event.data);
      });
    }),
  };
}`;
const CHECKOUT_PAGE = '<form method="post"><button>Pay</button></form>';
const PAID_PAGE = `<script>parent.postMessage({ isPaid: true }, '*')</script>`;

/** The SMS and payment vendor that the examples in docs/going-live.md are written against. */
export async function startVendorSimulator(webhookUrl: string) {
  const apiKey = randomUUID();
  const webhookSecret = randomUUID();
  const messages = new Map<string, string>();
  const orders = new Map<string, { id: string; amount: number; state: string; refunded: number }>();
  const webhookStatuses: number[] = [];

  async function sendWebhook(orderId: string) {
    const body = JSON.stringify({ orderId });
    const signature = createHmac('sha256', webhookSecret).update(body).digest('hex');
    const headers = { 'X-Signature': signature };
    webhookStatuses.push((await fetch(webhookUrl, { method: 'POST', body, headers })).status);
  }

  const app = express().use(express.json());
  app.get('/checkout.js', (_request, response) => response.type('js').send(CHECKOUT_SCRIPT));
  app.get('/checkout/:id', (_request, response) => response.send(CHECKOUT_PAGE));
  app.post('/checkout/:id', async ({ params }, response) => {
    orders.get(params.id)!.state = 'captured';
    await sendWebhook(params.id);
    response.send(PAID_PAGE);
  });

  app.use(({ headers }, response, next) =>
    headers.authorization === `Bearer ${apiKey}` ? next() : response.sendStatus(401),
  );
  app.post('/messages', ({ body }, response) => {
    messages.set(body.to, body.text);
    response.json({});
  });
  app.post('/orders', ({ body }, response) => {
    const order = { id: randomUUID(), amount: body.amount, state: 'created', refunded: 0 };
    orders.set(order.id, order);
    response.json(order);
  });
  app.get('/orders/:id', ({ params }, response) => response.json(orders.get(params.id)));
  app.post('/orders/:id/refunds', ({ params, body }, response) => {
    orders.get(params.id)!.refunded += body.amount;
    response.json({});
  });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    orders,
    webhookStatuses,
    settings: {
      SMS_URL: url,
      SMS_KEY: apiKey,
      PAYMENT_URL: url,
      PAYMENT_KEY: apiKey,
      PAYMENT_WEBHOOK_SECRET: webhookSecret,
      EXPO_PUBLIC_CHECKOUT_URL: url,
      ZOJI_PAYMENT_ORIGINS: url,
    },
    getSmsCode: (phone: string) => /\d{6}/.exec(messages.get(phone)!)![0],
    stop: () => server.close(),
  };
}
