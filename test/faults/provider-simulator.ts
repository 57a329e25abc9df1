import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

import { MemoryPaymentProvider } from '../stand-ins/memory-payment-provider';
import type { Counters } from './counters';

/** Every `interval`-th call has the fault. A timeout is a request that is never answered. */
export const PROVIDER_FAULTS = [
  { name: 'provider timeout before acting', interval: 151, isApplied: false, isAnswered: false },
  { name: 'provider timeout after acting', interval: 101, isApplied: true, isAnswered: false },
  { name: 'provider error before acting', interval: 23, isApplied: false, isAnswered: true },
  { name: 'provider error after acting', interval: 19, isApplied: true, isAnswered: true },
];
const REFUND_OUTAGE = { name: 'refund outage', interval: 1, isApplied: false, isAnswered: true };

/** Serves a provider over HTTP. It accepts any refund, so that only the audit judges the amounts. */
export async function startProviderSimulator(faultCounters: Counters) {
  const provider = new MemoryPaymentProvider();
  let faults = PROVIDER_FAULTS;
  let refundFaults = PROVIDER_FAULTS;
  let callCount = 0;

  const app = express().post('/:method', express.json(), async ({ params, body }, response) => {
    callCount += 1;
    const methodFaults = params.method === 'refund' ? refundFaults : faults;
    const fault = methodFaults.find(({ interval }) => callCount % interval === 0);
    if (!fault) return response.json({ result: await provider[params.method](body.argument) });

    faultCounters.increment(fault.name);
    if (fault.isApplied) await provider[params.method](body.argument);
    if (fault.isAnswered) response.sendStatus(502);
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    provider,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    startRefundOutage() {
      refundFaults = [REFUND_OUTAGE];
    },
    disableFaults() {
      faults = [];
      refundFaults = [];
    },
  };
}
