import { expect, test } from 'vitest';

import {
  createPickedUpBooking,
  createReturnedBooking,
  postPickup,
} from './support/counter-factories';
import {
  createConfirmedBooking,
  createHold,
  createStaff,
  expectError,
  readBooking,
} from './support/factories';
import { createClient, server, setClock, setUpTestServer, toIso } from './support/test-server';

setUpTestServer();

async function postStaffCancel(booking, body) {
  return (await createStaff()).post(`/staff/bookings/${booking.id}/cancel`).send(body);
}

test.each(['06-01 10:00', '06-10 09:00', '06-12 10:00'])(
  'a hub cancellation at %s refunds the whole advance',
  async (now) => {
    const { booking, orderId } = await createConfirmedBooking();
    setClock(now);
    await postStaffCancel(booking, { reason: 'hub' });
    expect(server.provider.listRefundAmounts(orderId)).toEqual([146_000]);
  },
);

test('the renter sees who cancelled, when and why', async () => {
  const { renter, booking } = await createConfirmedBooking();
  await postStaffCancel(booking, { reason: 'hub', note: 'The pass is closed' });
  expect(await readBooking(renter, booking.id)).toMatchObject({
    status: 'cancelled',
    endReason: 'hub',
    endNote: 'The pass is closed',
    endedBy: 'Sample staff',
    endedAt: toIso('06-01 10:00'),
    payments: [{ kind: 'advance' }, { status: 'refunded', refundReason: 'hub_cancelled' }],
  });
});

test('a hub cancellation of an unpaid hold refunds nothing', async () => {
  const { booking } = await createHold();
  const { body } = await postStaffCancel(booking, { reason: 'hub' });
  expect(body).toMatchObject({ status: 'cancelled', payments: [] });
});

test('concurrent cancellations by two staff members and the renter refund once', async () => {
  const { renter, booking, orderId } = await createConfirmedBooking();
  await Promise.all([
    postStaffCancel(booking, { reason: 'hub' }),
    postStaffCancel(booking, { reason: 'hub' }),
    renter.post(`/bookings/${booking.id}/cancel`).send({}),
  ]);
  expect(server.provider.listRefundAmounts(orderId)).toEqual([146_000]);
});

test('of a concurrent pickup and cancellation, one succeeds', async () => {
  const { booking } = await createConfirmedBooking();
  setClock('06-10 10:00');
  const responses = await Promise.all([
    postPickup(await createStaff(), booking),
    postStaffCancel(booking, { reason: 'hub' }),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a no-show cannot be released until its pickup day is over', async () => {
  const { booking } = await createConfirmedBooking();
  setClock('06-11 00:00', -1);
  const response = await postStaffCancel(booking, { reason: 'no_show' });
  expectError(response, 409, 'counter_check_failed', { reason: 'pickup_day_not_over' });
});

test('releasing a no-show refunds nothing', async () => {
  const { booking } = await createConfirmedBooking();
  setClock('06-11 00:00');
  const { body } = await postStaffCancel(booking, { reason: 'no_show' });
  expect(body).toMatchObject({
    status: 'cancelled',
    endReason: 'no_show',
    payments: [{ kind: 'advance' }],
  });
});

test('releasing a no-show frees the rest of its days', async () => {
  const { booking, trip } = await createConfirmedBooking();
  setClock('06-11 08:00');
  await postStaffCancel(booking, { reason: 'no_show' });
  await createClient()
    .post('/quotes')
    .send({ ...trip, pickupAt: toIso('06-11 10:00') })
    .expect(200);
});

const HANDED_OVER = [
  { status: 'picked_up', createBooking: createPickedUpBooking },
  { status: 'returned', createBooking: createReturnedBooking },
];

test.each(HANDED_OVER)(
  'staff cannot cancel a $status booking',
  async ({ status, createBooking }) => {
    const { booking } = await createBooking();
    expectError(await postStaffCancel(booking, { reason: 'hub' }), 409, 'wrong_status', {
      reason: status,
    });
  },
);

test.each(HANDED_OVER)(
  'the renter cannot cancel a $status booking',
  async ({ status, createBooking }) => {
    const { renter, booking } = await createBooking();
    const response = await renter.post(`/bookings/${booking.id}/cancel`).send({});
    expectError(response, 409, 'wrong_status', { reason: status });
  },
);
