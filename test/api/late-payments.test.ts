import { HOLD_DURATION_MS } from '@zoji/core';
import { expireStaleHolds } from '@zoji/server/bookings/expire-holds';
import { expect, test } from 'vitest';

import {
  buildTrip,
  createConfirmedBooking,
  createHold,
  createHoldWithOrder,
  createSampleTrip,
  createStaff,
  createVehicle,
  payOrder,
  readBooking,
} from './support/factories';
import { advanceClock, server, setClock, setUpTestServer } from './support/test-server';

setUpTestServer();

async function createTimedOutHold() {
  const hold = await createHoldWithOrder();
  advanceClock(HOLD_DURATION_MS);
  return hold;
}

async function expectLatePaymentRefunded({ renter, booking, orderId }, expectedStatus = 'expired') {
  await payOrder(orderId);
  expect(await readBooking(renter, booking.id)).toMatchObject({
    status: expectedStatus,
    payments: [{ status: 'paid' }, { status: 'refunded', refundReason: 'late_payment' }],
  });
  expect(server.provider.listRefundAmounts(orderId)).toEqual([146_000]);
}

test('confirms a timed-out hold whose bike and gear are still free', async () => {
  const { renter, booking, orderId } = await createTimedOutHold();
  await expireStaleHolds(server.context);
  await payOrder(orderId);
  expect(await readBooking(renter, booking.id)).toMatchObject({
    status: 'confirmed',
    endReason: null,
  });
});

test('refunds when another renter holds the bike', async () => {
  const hold = await createTimedOutHold();
  await createHold(hold.trip);
  await expectLatePaymentRefunded(hold);
});

test('refunds when another renter holds the gear', async () => {
  const hold = await createTimedOutHold();
  await createHold({
    ...buildTrip(await createVehicle()),
    gear: [{ ...hold.trip.gear[0], qty: 2 }],
  });
  await expectLatePaymentRefunded(hold);
});

test('refunds when the bike has been retired', async () => {
  const hold = await createTimedOutHold();
  await (
    await createStaff()
  )
    .patch(`/staff/vehicles/${hold.trip.vehicleId}`)
    .send({ active: false })
    .expect(200);
  await expectLatePaymentRefunded(hold);
});

test('refunds when the bike has been blocked', async () => {
  const hold = await createTimedOutHold();
  const block = {
    vehicleId: hold.trip.vehicleId,
    from: '2027-06-11',
    to: '2027-06-11',
    reason: 'Service',
  };
  await (await createStaff()).post('/staff/blocks').send(block).expect(200);
  await expectLatePaymentRefunded(hold);
});

test('refunds when the pickup time has come', async () => {
  const hold = await createHoldWithOrder();
  setClock('06-10 10:00');
  await expectLatePaymentRefunded(hold);
});

test('refunds when the renter has booked something else since', async () => {
  const hold = await createTimedOutHold();
  await createConfirmedBooking(await createSampleTrip(), hold.renter);
  await expectLatePaymentRefunded(hold);
});

test('refunds a replaced hold', async () => {
  const hold = await createHoldWithOrder();
  await createHold(await createSampleTrip(), hold.renter);
  await expectLatePaymentRefunded(hold);
});

test('refunds a cancelled hold', async () => {
  const hold = await createHoldWithOrder();
  await hold.renter.post(`/bookings/${hold.booking.id}/cancel`).expect(200);
  await expectLatePaymentRefunded(hold, 'cancelled');
});

test('refunds when a corrected date of birth makes the renter under age at pickup', async () => {
  const hold = await createTimedOutHold();
  await hold.renter.patch('/me').send({ dateOfBirth: '2009-06-11' }).expect(200);
  await expectLatePaymentRefunded(hold);
});
