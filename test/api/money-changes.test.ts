import { beforeEach, expect, test } from 'vitest';

import { changeBooking, createScooter } from './support/change-factories';
import { createPickedUpBooking, postPickup, postReturn } from './support/counter-factories';
import {
  createConfirmedBooking,
  createSampleTrip,
  createStaff,
  createVehicle,
} from './support/factories';
import {
  createWalkIn,
  deleteAllBookings,
  readReceiptText,
  readReport,
} from './support/money-factories';
import { queryDatabase, setClock, setUpTestServer, toIso } from './support/test-server';

setUpTestServer();
beforeEach(deleteAllBookings);

test('an advance taken at the counter has a receipt that names its method', async () => {
  const staff = await createStaff();
  const booking = await createWalkIn(staff, await createSampleTrip(), 'cash');
  expect(await readReceiptText(staff, booking.receipts[0])).toContain('₹1,460 Paid in cash');
});

test('a counter refund counts on the day and by the method of its payout', async () => {
  const staff = await createStaff();
  const booking = await createWalkIn(staff, await createSampleTrip(), 'card');
  const { body } = await staff.post(`/staff/bookings/${booking.id}/cancel`).send({ reason: 'hub' });
  expect((await readReport('06-01')).refundsOwed.counter).toEqual({ amount: 146_000, count: 1 });

  setClock('06-03 10:00');
  await staff
    .post(`/staff/refunds/${body.payments[1].id}/payout`)
    .send({ method: 'cash' })
    .expect(200);

  expect((await readReport('06-01')).total.refunds).toBe(0);
  expect((await readReport('06-03')).byMethod).toMatchObject({
    cash: { refunds: 146_000, net: -146_000 },
    card: { net: 0 },
  });
});

test('the invoice of a booking reduced below its advance cites the refund voucher', async () => {
  const { renter, booking } = await createConfirmedBooking();
  const reduced = await changeBooking(renter, booking, {
    vehicleId: (await createScooter()).id,
    gear: [],
  });
  const staff = await createStaff();
  setClock('06-10 10:00');
  await postPickup(staff, reduced).expect(200);
  const { receipts } = (await postReturn(staff, reduced).expect(200)).body;

  expect(await readReceiptText(renter, receipts[2])).toContain(
    'Refund (REF-2728-00001) −₹398.00 Total paid ₹1,062.00',
  );
});

test("refunds in parts reverse exactly the advance's GST", async () => {
  const { renter, booking } = await createConfirmedBooking();
  await changeBooking(renter, booking, { vehicleId: (await createScooter()).id, gear: [] });
  await renter.post(`/bookings/${booking.id}/cancel`).expect(200);

  const rows = await queryDatabase('SELECT snapshot FROM receipt ORDER BY sequence');
  expect(rows.map(({ snapshot }) => snapshot.gst)).toEqual([22_272, 6_072, 16_200]);
});

test('an extension counts when it is collected at the return', async () => {
  const { renter, staff, booking } = await createPickedUpBooking();
  await changeBooking(renter, booking, { returnAt: toIso('06-14 10:00') });
  expect((await readReport('06-01', '06-30')).total.extensions).toBe(0);

  setClock('06-14 10:00');
  await postReturn(staff, booking, { extensionMethod: 'upi' }).expect(200);
  expect((await readReport('06-14')).byMethod.upi.extensions).toBe(194_700);
});

test('a swap during a ride divides its days on the road between both vehicles', async () => {
  const { staff, booking } = await createPickedUpBooking();
  const replacement = await createVehicle();
  setClock('06-11 10:00');
  await changeBooking(staff, booking, { vehicleId: replacement.id, cause: 'hub' });
  setClock('06-13 10:00');
  await postReturn(staff, booking).expect(200);

  expect((await readReport('06-01', '06-30')).vehicles).toMatchObject([
    { id: replacement.id, earnings: 584_100, daysOnRoad: 2 },
    { id: booking.vehicleId, earnings: 0, daysOnRoad: 1 },
  ]);
});
