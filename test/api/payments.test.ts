import { HOLD_DURATION_MS, HOUR_MS } from '@zoji/core';
import { reconcileDueOrders } from '@zoji/server/bookings/reconcile-orders';
import { describe, expect, test, vi } from 'vitest';

import {
  createConfirmedBooking,
  createHold,
  createHoldWithOrder,
  expectError,
  payOrder,
  readBooking,
  sendNotification,
} from './support/factories';
import {
  advanceClock,
  createClient,
  queryDatabase,
  server,
  setUpTestServer,
} from './support/test-server';

setUpTestServer();

/** Reads the table directly, because GET /bookings/:id would itself ask the provider. */
async function getStoredStatus(booking) {
  const [row] = await queryDatabase('SELECT status FROM booking WHERE id = $1', [booking.id]);
  return row.status;
}

function requestOrder({ renter, booking }) {
  return renter.post(`/bookings/${booking.id}/pay`);
}

describe('orders', () => {
  test('paying again reuses the open order for the advance', async () => {
    const hold = await createHoldWithOrder();
    await requestOrder(hold).expect(200, { orderId: hold.orderId, amount: 146_000 });
  });

  test('concurrent requests get the same order', async () => {
    const hold = await createHold();
    const responses = await Promise.all([1, 2, 3, 4].map(() => requestOrder(hold).expect(200)));
    expect(new Set(responses.map(({ body }) => body.orderId)).size).toBe(1);
  });

  test('paying after a failure makes a new order and keeps the hold', async () => {
    const hold = await createHoldWithOrder();
    server.provider.updateOrder(hold.orderId, { status: 'failed' });
    await requestOrder(hold).expect(200);
    expect(await readBooking(hold.renter, hold.booking.id)).toMatchObject({
      status: 'held',
      payments: [{ status: 'failed' }, { status: 'pending' }],
    });
  });

  test('an order that was paid without a notification is not charged again', async () => {
    const hold = await createHoldWithOrder();
    server.provider.updateOrder(hold.orderId, { status: 'paid' });
    expectError(await requestOrder(hold), 409, 'wrong_status', { reason: 'confirmed' });
  });

  test('an expired hold cannot be paid', async () => {
    const hold = await createHold();
    advanceClock(HOLD_DURATION_MS);
    expectError(await requestOrder(hold), 409, 'wrong_status', { reason: 'expired' });
  });

  test('the provider is called while no vehicle lock is held', async () => {
    const hold = await createHold();
    vi.spyOn(server.provider, 'createOrder').mockImplementation(async () => {
      await queryDatabase('SELECT FROM vehicle FOR UPDATE NOWAIT');
      return { orderId: 'order_without_locks' };
    });
    await requestOrder(hold).expect(200);
  });
});

describe('learning the result', () => {
  test('a notification confirms the booking', async () => {
    const { booking, orderId } = await createHoldWithOrder();
    await payOrder(orderId);
    expect(await getStoredStatus(booking)).toBe('confirmed');
  });

  test("the app's poll confirms the booking", async () => {
    const { renter, booking, orderId } = await createHoldWithOrder();
    server.provider.updateOrder(orderId, { status: 'paid' });
    expect((await readBooking(renter, booking.id)).status).toBe('confirmed');
  });

  test('the background check confirms the booking', async () => {
    const { booking, orderId } = await createHoldWithOrder();
    server.provider.updateOrder(orderId, { status: 'paid' });
    await reconcileDueOrders(server.context, Date.now() + HOUR_MS);
    expect(await getStoredStatus(booking)).toBe('confirmed');
  });

  test('a notification for an unpaid order confirms nothing', async () => {
    const { booking, orderId } = await createHoldWithOrder();
    await sendNotification(orderId).expect(204);
    expect(await getStoredStatus(booking)).toBe('held');
  });

  test('a notification with a bad signature is refused', async () => {
    const { orderId } = await createHoldWithOrder();
    expectError(
      await createClient().post('/payments/notify').send({ orderId }),
      400,
      'invalid_request',
    );
  });

  test('concurrent notifications record one payment', async () => {
    const { renter, booking, orderId } = await createHoldWithOrder();
    await Promise.all([1, 2, 3, 4, 5].map(() => payOrder(orderId)));
    expect(await readBooking(renter, booking.id)).toMatchObject({
      status: 'confirmed',
      payments: [{ status: 'paid' }],
    });
  });

  test('a failure reported after the payment changes nothing', async () => {
    const { renter, booking, orderId } = await createConfirmedBooking();
    server.provider.updateOrder(orderId, { status: 'failed' });
    await sendNotification(orderId).expect(204);
    expect(await readBooking(renter, booking.id)).toEqual(booking);
  });

  test('a failed order can still become paid', async () => {
    const { booking, orderId } = await createHoldWithOrder();
    server.provider.updateOrder(orderId, { status: 'failed' });
    await sendNotification(orderId).expect(204);
    await payOrder(orderId);
    expect(await getStoredStatus(booking)).toBe('confirmed');
  });

  test('a booking stays readable while the provider is down', async () => {
    const { renter, booking } = await createHoldWithOrder();
    vi.spyOn(server.provider, 'getOrder').mockRejectedValue(new Error('provider unavailable'));
    expect((await readBooking(renter, booking.id)).status).toBe('held');
  });
});

describe('surplus money', () => {
  async function payTwice() {
    const hold = await createHoldWithOrder();
    server.provider.updateOrder(hold.orderId, { status: 'failed' });
    const appliedOrderId = (await requestOrder(hold)).body.orderId;
    await payOrder(appliedOrderId);
    await payOrder(hold.orderId);
    return { ...hold, appliedOrderId, surplusOrderId: hold.orderId };
  }

  test('a second payment is refunded and leaves the booking confirmed', async () => {
    const { booking, appliedOrderId, surplusOrderId } = await payTwice();
    expect(await getStoredStatus(booking)).toBe('confirmed');
    expect(server.provider.listRefundAmounts(surplusOrderId)).toEqual([146_000]);
    expect(server.provider.listRefundAmounts(appliedOrderId)).toEqual([]);
  });

  test('cancelling after a second payment refunds each order once', async () => {
    const { renter, booking, appliedOrderId, surplusOrderId } = await payTwice();
    await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
    expect(server.provider.listRefundAmounts(surplusOrderId)).toEqual([146_000]);
    expect(server.provider.listRefundAmounts(appliedOrderId)).toEqual([146_000]);
  });

  test('a payment of the wrong amount is recorded, refunded and leaves the hold', async () => {
    const { renter, booking, orderId } = await createHoldWithOrder();
    await payOrder(orderId, { amount: 100_000 });
    expect(await readBooking(renter, booking.id)).toMatchObject({
      status: 'held',
      payments: [
        { status: 'paid', amount: 100_000 },
        { status: 'refunded', amount: 100_000, refundReason: 'wrong_amount' },
      ],
    });
  });
});
