import { HOLD_DURATION_MS } from '@zoji/core';
import { sendPendingRefunds } from '@zoji/server/payments/send-refunds';
import { expect, test, vi } from 'vitest';

import { createPickedUpBooking, createReturnedBooking } from './support/counter-factories';
import {
  createConfirmedBooking,
  createHold,
  createHoldWithOrder,
  createRenter,
  createSampleTrip,
  createStaff,
  expectError,
  payOrder,
  readBooking,
} from './support/factories';
import { listMessages, postMessage, postReply, sendMessage } from './support/message-factories';
import {
  advanceClock,
  createClient,
  queryDatabase,
  server,
  setUpTestServer,
} from './support/test-server';

setUpTestServer();

async function listTablesContaining(text: string) {
  const tableNames: string[] = [];
  for (const { tableName } of server.context.dataSource.entityMetadatas) {
    const sql = `SELECT FROM ${tableName} AS record WHERE strpos(record::text, $1) > 0`;
    if ((await queryDatabase(sql, [text])).length > 0) tableNames.push(tableName);
  }
  return tableNames;
}

/** Returns a cancelled counter booking whose cash advance is still to be paid back. */
async function createDuePayout() {
  const [staff, renter] = [await createStaff(), await createRenter()];
  const { name, phone, dateOfBirth } = renter.user;
  const request = {
    ...(await createSampleTrip()),
    name,
    phone,
    dateOfBirth,
    advanceMethod: 'cash',
  };
  const { body: walkIn } = await staff.post('/staff/bookings').send(request).expect(200);
  const { body: booking } = await renter.post(`/bookings/${walkIn.id}/cancel`).expect(200);
  return { staff, renter, booking, refund: booking.payments.at(-1) };
}

test.each([
  ['held', createHold],
  ['confirmed', createConfirmedBooking],
  ['picked-up', createPickedUpBooking],
])('a %s booking prevents deletion and is listed', async (_label, createBooking) => {
  const { renter, booking } = await createBooking();
  expectError(await renter.delete('/me'), 409, 'has_bookings', { bookings: [{ id: booking.id }] });
  await renter.get('/me').expect(200, renter.user);
});

test('the only personal detail left in the database is the name on issued receipts', async () => {
  const renter = await createRenter({ name: 'Sample renter Z', dateOfBirth: '1971-07-17' });
  await createReturnedBooking(undefined, renter);
  await sendMessage(renter, { text: 'A private message' });
  await renter.delete('/me').expect(204);

  expect(await listTablesContaining(renter.user.phone)).toEqual([]);
  expect(await listTablesContaining('1971-07-17')).toEqual([]);
  expect(await listTablesContaining('A private message')).toEqual([]);
  expect(await listTablesContaining('Sample renter Z')).toEqual(['receipt']);
});

test('a pending sign-in code is deleted, while its rate limits keep counting', async () => {
  const renter = await createRenter();
  await createClient().post('/auth/otp').send({ phone: renter.user.phone }).expect(204);
  await renter.delete('/me').expect(204);
  expect(await listTablesContaining(renter.user.phone)).toEqual(['rate_limit']);
});

test('the sessions are deleted', async () => {
  const renter = await createRenter();
  await renter.delete('/me').expect(204);
  expectError(await renter.get('/me'), 401, 'unauthenticated');
  expect(await listTablesContaining(renter.user.id)).toEqual(['app_user']);
});

test('amounts, payments and receipts stay as they were', async () => {
  const { renter, staff, booking } = await createReturnedBooking();
  await renter.delete('/me').expect(204);
  expect(await readBooking(staff, booking.id)).toEqual({ ...booking, renter: null });
});

test('the number signs up afresh and sees nothing of the old account', async () => {
  const { renter, booking } = await createReturnedBooking();
  const { phone } = renter.user;
  await sendMessage(renter);
  await renter.delete('/me').expect(204);

  await createClient().post('/auth/otp').send({ phone }).expect(204);
  const profile = { name: 'Sample renter N', dateOfBirth: '2000-01-01' };
  const { body } = await createClient()
    .post('/auth/verify')
    .send({ phone, code: server.smsSender.lastCodes.get(phone), ...profile })
    .expect(200);
  const newRenter = createClient(body.token);

  expect(body.user).toMatchObject(profile);
  expect(await listMessages(newRenter)).toEqual([]);
  await newRenter.get('/bookings/mine').expect(200, { items: [], nextCursor: null });
  await newRenter.get(`/bookings/${booking.id}`).expect(404);
  await newRenter.get(`/receipts/${booking.receipts[0].id}`).expect(404);
});

test('staff can neither read nor write to the thread of a deleted account', async () => {
  const [staff, renter] = [await createStaff(), await createRenter()];
  await sendMessage(renter);
  await renter.delete('/me').expect(204);
  expectError(await staff.get(`/staff/threads/${renter.user.id}`), 404, 'not_found');
  expectError(await postReply(staff, renter), 404, 'not_found');
});

test('a refund due at the counter prevents deletion', async () => {
  const { renter, booking } = await createDuePayout();
  expectError(await renter.delete('/me'), 409, 'has_bookings', {
    reason: 'refund_due',
    bookings: [{ id: booking.id }],
  });
});

test('a refund that has been paid out does not prevent deletion', async () => {
  const { staff, renter, refund } = await createDuePayout();
  await staff.post(`/staff/refunds/${refund.id}/payout`).send({ method: 'cash' }).expect(200);
  await renter.delete('/me').expect(204);
});

test('a pending online refund is still sent after deletion', async () => {
  const { renter, booking, orderId } = await createConfirmedBooking();
  vi.spyOn(server.provider, 'refund').mockRejectedValueOnce(new Error('Provider unavailable'));
  await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
  await renter.delete('/me').expect(204);
  await sendPendingRefunds(server.context, booking.id);
  expect(server.provider.listRefundAmounts(orderId)).toEqual([146_000]);
});

test('a late payment for the expired hold of a deleted account is refunded', async () => {
  const { renter, booking, orderId } = await createHoldWithOrder();
  advanceClock(HOLD_DURATION_MS);
  await renter.delete('/me').expect(204);
  await payOrder(orderId);
  expect((await readBooking(await createStaff(), booking.id)).status).toBe('expired');
  expect(server.provider.listRefundAmounts(orderId)).toEqual([146_000]);
});

test('of a concurrent booking and deletion, exactly one succeeds', async () => {
  const [renter, trip] = [await createRenter(), await createSampleTrip()];
  const responses = await Promise.all([renter.post('/bookings').send(trip), renter.delete('/me')]);
  expect([
    [200, 409],
    [401, 204],
  ]).toContainEqual(responses.map(({ status }) => status));
});

test('no message sent during deletion survives it', async () => {
  const renter = await createRenter();
  await Promise.all([postMessage(renter), renter.delete('/me').expect(204), postMessage(renter)]);
  expect(await listTablesContaining(renter.user.id)).toEqual(['app_user']);
});
