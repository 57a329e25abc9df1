import { sendDueRefunds } from '@zoji/server/payments/send-refunds';
import { HOUR_MS } from '@zoji/core';
import { expect, test, vi } from 'vitest';

import {
  buildTrip,
  createConfirmedBooking,
  createHold,
  createRenter,
  createStaff,
  createVehicle,
  expectError,
  readBooking,
} from './support/factories';
import { server, setClock, setUpTestServer } from './support/test-server';

setUpTestServer();

test.each([
  ['exactly 48 hours before', '06-08 10:00', 0, { refund: 146_000, rule: 'full' }],
  ['a second under 48 hours before', '06-08 10:00', 1000, { refund: 73_000, rule: 'half' }],
  ['exactly 24 hours before', '06-09 10:00', 0, { refund: 73_000, rule: 'half' }],
  ['a second under 24 hours before', '06-09 10:00', 1000, { refund: 0, rule: 'none' }],
  ['after', '06-10 11:00', 0, { refund: 0, rule: 'none' }],
])('previews the refund %s pickup', async (_label, now, offsetMs, expected) => {
  const { renter, booking } = await createConfirmedBooking();
  setClock(now, offsetMs);
  await renter.get(`/bookings/${booking.id}/cancel-preview`).expect(200, expected);
});

test('cancelling records the refund and sends it to the provider', async () => {
  const { renter, booking, orderId } = await createConfirmedBooking();
  const { body } = await renter
    .post(`/bookings/${booking.id}/cancel`)
    .send({ expectedRefund: 146_000 });
  expect(body).toMatchObject({
    status: 'cancelled',
    endReason: 'renter',
    payments: [
      { kind: 'advance', status: 'paid' },
      { kind: 'refund', status: 'refunded', amount: 146_000 },
    ],
  });
  expect(server.provider.listRefundAmounts(orderId)).toEqual([146_000]);
});

test('half of an odd advance keeps its 50 paise', async () => {
  const trip = buildTrip(await createVehicle(), '06-10 10:00', '06-11 10:00');
  const { renter, booking, orderId } = await createConfirmedBooking(trip);
  setClock('06-09 04:00');
  await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
  expect(booking.advance).toBe(44_300);
  expect(server.provider.listRefundAmounts(orderId)).toEqual([22_150]);
});

test('a cancellation without a refund writes no refund record', async () => {
  const { renter, booking } = await createConfirmedBooking();
  setClock('06-10 08:00');
  const { body } = await renter.post(`/bookings/${booking.id}/cancel`);
  expect(body).toMatchObject({ status: 'cancelled', payments: [{ kind: 'advance' }] });
});

test('a changed tier cancels nothing and returns the new amount', async () => {
  const { renter, booking } = await createConfirmedBooking();
  setClock('06-08 10:01');
  const response = await renter
    .post(`/bookings/${booking.id}/cancel`)
    .send({ expectedRefund: 146_000 });
  expectError(response, 409, 'refund_changed', { preview: { refund: 73_000, rule: 'half' } });
  expect((await readBooking(renter, booking.id)).status).toBe('confirmed');
});

test('concurrent cancellations refund once', async () => {
  const { renter, booking, orderId } = await createConfirmedBooking();
  const responses = await Promise.all(
    [1, 2, 3].map(() => renter.post(`/bookings/${booking.id}/cancel`)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect(server.provider.listRefundAmounts(orderId)).toEqual([146_000]);
});

test('cancelling an unpaid hold frees its dates', async () => {
  const { renter, booking, trip } = await createHold();
  const { body } = await renter.post(`/bookings/${booking.id}/cancel`).send({ expectedRefund: 0 });
  expect(body).toMatchObject({ status: 'cancelled', payments: [] });
  await (await createRenter()).post('/bookings').send(trip).expect(200);
});

test.each([
  ['another renter', createRenter],
  ['staff', createStaff],
])("%s cannot use the renter's cancel route", async (_label, createCaller) => {
  const { booking } = await createConfirmedBooking();
  expectError(
    await (await createCaller()).post(`/bookings/${booking.id}/cancel`),
    404,
    'not_found',
  );
});

test('a refund that the provider rejects stays pending until a job sends it', async () => {
  const { renter, booking, orderId } = await createConfirmedBooking();
  vi.spyOn(server.provider, 'refund').mockRejectedValueOnce(new Error('provider unavailable'));
  const { body } = await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
  expect(body.payments[1].status).toBe('pending');

  await sendDueRefunds(server.context, Date.now() + HOUR_MS);

  expect((await readBooking(renter, booking.id)).payments[1].status).toBe('refunded');
  expect(server.provider.listRefundAmounts(orderId)).toEqual([146_000]);
});

test('a retried refund reuses its idempotency key', async () => {
  const { renter, booking } = await createConfirmedBooking();
  const refund = vi.spyOn(server.provider, 'refund').mockRejectedValueOnce(new Error('timeout'));
  await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
  await sendDueRefunds(server.context, Date.now() + HOUR_MS);
  expect(refund).toHaveBeenCalledTimes(2);
  expect(refund.mock.calls[1]).toEqual(refund.mock.calls[0]);
});
