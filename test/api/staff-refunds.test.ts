import { expect, test, vi } from 'vitest';

import { createConfirmedBooking, createStaff, expectError } from './support/factories';
import { queryDatabase, server, setClock, setUpTestServer, toIso } from './support/test-server';

setUpTestServer();

async function cancelAsHub(booking) {
  const staff = await createStaff();
  const { body } = await staff.post(`/staff/bookings/${booking.id}/cancel`).send({ reason: 'hub' });
  return { staff, refund: body.payments[1] };
}

async function createFailedRefund() {
  const { booking, orderId } = await createConfirmedBooking();
  const providerRefund = vi.spyOn(server.provider, 'refund').mockRejectedValue(new Error('Outage'));
  return { ...(await cancelAsHub(booking)), orderId, providerRefund };
}

async function createDuePayout() {
  const { booking } = await createConfirmedBooking();
  await queryDatabase(
    `UPDATE payment SET method = 'cash', "providerOrderId" = NULL WHERE "bookingId" = $1`,
    [booking.id],
  );
  return cancelAsHub(booking);
}

async function listRefundIds(staff, list: 'failingRefunds' | 'duePayouts') {
  const { body } = await staff.get('/staff/today').expect(200);
  return body[list].map(({ refund }) => refund.id);
}

function postPayout(staff, refund) {
  return staff.post(`/staff/refunds/${refund.id}/payout`).send({ method: 'upi' });
}

test('Today does not list a refund that has failed once', async () => {
  const { staff, refund } = await createFailedRefund();
  expect(await listRefundIds(staff, 'failingRefunds')).not.toContain(refund.id);
});

test('Today lists a refund that keeps failing', async () => {
  const { staff, refund } = await createFailedRefund();
  await staff.post(`/staff/refunds/${refund.id}/retry`).expect(200);
  expect(await listRefundIds(staff, 'failingRefunds')).toContain(refund.id);
});

test('concurrent retries pay the refund once', async () => {
  const { staff, refund, orderId, providerRefund } = await createFailedRefund();
  providerRefund.mockRestore();
  const [{ body }] = await Promise.all(
    [1, 2].map(() => staff.post(`/staff/refunds/${refund.id}/retry`)),
  );
  expect(body.payments[1].status).toBe('refunded');
  expect(server.provider.listRefundAmounts(orderId)).toEqual([146_000]);
});

test('an advance cannot be retried as a refund', async () => {
  const { booking } = await createConfirmedBooking();
  const staff = await createStaff();
  expectError(await staff.post(`/staff/refunds/${booking.payments[0].id}/retry`), 404, 'not_found');
});

test('Today lists a counter refund until its payout is recorded', async () => {
  const { staff, refund } = await createDuePayout();
  expect(await listRefundIds(staff, 'duePayouts')).toContain(refund.id);
  await postPayout(staff, refund).expect(200);
  expect(await listRefundIds(staff, 'duePayouts')).not.toContain(refund.id);
});

test('a payout records its method, who paid it and when', async () => {
  const { staff, refund } = await createDuePayout();
  setClock('06-02 11:00');
  await postPayout(staff, refund).expect(200);
  expect(await queryDatabase('SELECT * FROM payment WHERE id = $1', [refund.id])).toMatchObject([
    {
      status: 'refunded',
      method: 'upi',
      recordedById: staff.user.id,
      at: new Date(toIso('06-02 11:00')),
    },
  ]);
});

test('concurrent payouts by two staff members act once', async () => {
  const { staff, refund } = await createDuePayout();
  const responses = await Promise.all(
    [staff, await createStaff()].map((client) => postPayout(client, refund)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('an online refund cannot also be paid out at the counter', async () => {
  const { staff, refund } = await createFailedRefund();
  expectError(await postPayout(staff, refund), 409, 'wrong_status', { reason: 'online' });
});
