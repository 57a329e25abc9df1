import { confirmBooking } from '@zoji/server/bookings/confirm-booking';
import { withBookingLocks } from '@zoji/server/bookings/locking';
import { findOrder, markOrderPaid } from '@zoji/server/payments/orders';
import { beforeEach, expect, test } from 'vitest';

import { createConfirmedBooking, createHoldWithOrder, payOrder } from './support/factories';
import { deleteAllBookings } from './support/money-factories';
import { queryDatabase, server, setClock, setUpTestServer } from './support/test-server';

setUpTestServer();
beforeEach(deleteAllBookings);

async function listNumbers(kind: string) {
  const rows = await queryDatabase('SELECT number FROM receipt WHERE kind = $1 ORDER BY sequence', [
    kind,
  ]);
  return rows.map(({ number }) => number);
}

function buildSeries(prefix: string, length: number) {
  return Array.from(
    { length },
    (_, index) => `${prefix}-2728-${String(index + 1).padStart(5, '0')}`,
  );
}

test('concurrent payments and refunds leave no gap in either series', async () => {
  const holds = await Promise.all(Array.from({ length: 20 }, () => createHoldWithOrder()));
  // A wrong amount is refunded in the same transaction, which then locks both series.
  await Promise.all(
    holds.map(({ orderId }, index) => payOrder(orderId, index % 2 ? { amount: 100 } : {})),
  );

  expect(await listNumbers('advance')).toEqual(buildSeries('ADV', 20));
  expect(await listNumbers('refund')).toEqual(buildSeries('REF', 10));
});

test('a rolled-back transaction uses up no number', async () => {
  const { booking, orderId } = await createHoldWithOrder();
  const transaction = withBookingLocks(server.context, booking.id, async (scope) => {
    const order = (await findOrder(scope.manager, orderId))!;
    await markOrderPaid(scope.manager, order.id, order.amount, scope.now);
    await confirmBooking(scope, order);
    const [{ number }] = await scope.manager.query('SELECT number FROM receipt');
    throw new Error(`Failed after issuing ${number}`);
  });
  await expect(transaction).rejects.toThrow('Failed after issuing ADV-2728-00001');

  await createConfirmedBooking();
  expect(await listNumbers('advance')).toEqual(['ADV-2728-00001']);
});

test('numbers restart at midnight before 1 April in hub time', async () => {
  setClock('04-01 00:00', -1);
  await createConfirmedBooking();
  await createConfirmedBooking();
  setClock('04-01 00:00');
  await createConfirmedBooking();

  expect(await listNumbers('advance')).toEqual([
    'ADV-2627-00001',
    'ADV-2627-00002',
    'ADV-2728-00001',
  ]);
});

test('a seven-digit serial still fits 16 characters', async () => {
  await queryDatabase(`INSERT INTO receipt_series VALUES ('advance', 2027, 9999998)`);
  await createConfirmedBooking();
  expect(await listNumbers('advance')).toEqual(['ADV-2728-9999999']);
});

test('holding and ordering do not wait for the numbering lock', async () => {
  await server.context.dataSource.transaction(async (manager) => {
    await manager.query('LOCK TABLE receipt_series');
    expect((await createHoldWithOrder()).booking.status).toBe('held');
  });
});
