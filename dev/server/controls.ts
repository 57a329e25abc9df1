import { isIPv6 } from 'node:net';

import { MINUTE_MS, toIsoString } from '@zoji/core';
import { indianMobileSchema, instantSchema } from '@zoji/core/contract';
import { createNotFoundError } from '@zoji/server/http/api-error';
import { parseRequestPart } from '@zoji/server/http/validation';
import express, { type Request, Router } from 'express';
import { z } from 'zod';

import type { AdjustableClock } from './adjustable-clock';
import type { ConsoleSmsSender } from './console-sms-sender';
import type { SimulatedOrder, SimulatedPaymentProvider } from './simulated-payment-provider';

const smsQuerySchema = z.object({ phone: indianMobileSchema });
const clockBodySchema = z.object({ now: instantSchema.nullable() });
const paymentBodySchema = z.object({
  status: z.enum(['paid', 'failed']),
  notify: z.boolean().default(true),
  /** Applies the change after the response, so that it also happens if the app is closed. */
  delayMs: z.int().min(1).max(MINUTE_MS).optional(),
});

export interface StandIns {
  clock: AdjustableClock;
  smsSender: ConsoleSmsSender;
  paymentProvider: SimulatedPaymentProvider;
}

function getOwnUrl({ socket: { localAddress = '', localPort } }: Request): string {
  return `http://${isIPv6(localAddress) ? `[${localAddress}]` : localAddress}:${localPort}`;
}

/** The /dev routes, through which the test payment sheet and the tests drive the stand-ins. */
export function createControlRouter({ clock, smsSender, paymentProvider }: StandIns): Router {
  async function loadOrder(orderId: string): Promise<SimulatedOrder> {
    const order = await paymentProvider.findOrder(orderId);
    if (!order) throw createNotFoundError('Order', orderId);
    return order;
  }

  const router = Router();
  router.use('/dev', express.json({ type: () => true }));

  router.get('/dev/sms', (request, response) => {
    const { phone } = parseRequestPart('query', smsQuerySchema, request.query);
    const message = smsSender.lastCodes.get(phone);
    if (!message) throw createNotFoundError('A code sent to', phone);
    response.json({ code: message.code });
  });

  router.post('/dev/clock', (request, response) => {
    const { now } = parseRequestPart('body', clockBodySchema, request.body);
    clock.setTime(now === null ? null : Date.parse(now));
    response.json({ now: toIsoString(clock.getTime()) });
  });

  router.get('/dev/payments/:orderId', async (request, response) => {
    response.json(await loadOrder(request.params.orderId));
  });

  router.post('/dev/payments/:orderId', async (request, response) => {
    const { orderId } = request.params;
    const { status, notify, delayMs } = parseRequestPart('body', paymentBodySchema, request.body);
    const apiUrl = getOwnUrl(request);

    async function settleOrder(): Promise<void> {
      await paymentProvider.setOrderStatus(orderId, status);
      if (notify) await paymentProvider.sendNotification(orderId, apiUrl);
    }

    if (delayMs) setTimeout(() => void settleOrder().catch(console.error), delayMs).unref();
    else await settleOrder();
    response.json(await loadOrder(orderId));
  });

  return router;
}
