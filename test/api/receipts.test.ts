import { beforeEach, expect, test } from 'vitest';

import { createReturnedBooking, postPickup, postReturn } from './support/counter-factories';
import {
  createConfirmedBooking,
  createHoldWithOrder,
  createRenter,
  createStaff,
  expectError,
  payOrder,
  readBooking,
  sendNotification,
} from './support/factories';
import {
  downloadReceipt,
  readReceiptText,
  TAX_SETTINGS,
  updateSettings,
} from './support/money-factories';
import {
  createClient,
  queryDatabase,
  setClock,
  setUpTestServer,
  toIso,
} from './support/test-server';

setUpTestServer();
beforeEach(() => updateSettings({ ...TAX_SETTINGS, hubName: 'Zoji hub', gstRatePercent: 18 }));

function listKindsAndAmounts(booking) {
  return booking.receipts.map(({ kind, amount }) => [kind, amount]);
}

test('an unpaid hold has no receipt', async () => {
  const { renter, booking } = await createHoldWithOrder();
  expect((await readBooking(renter, booking.id)).receipts).toEqual([]);
});

test('a paid advance has one receipt, however often the provider reports it', async () => {
  const { renter, booking, orderId } = await createConfirmedBooking();
  await sendNotification(orderId).expect(204);
  expect((await readBooking(renter, booking.id)).receipts).toEqual([
    {
      id: expect.any(String),
      kind: 'advance',
      number: expect.stringMatching(/^ADV-2728-\d{5}$/),
      amount: 146_000,
      issuedAt: toIso('06-01 10:00'),
    },
  ]);
});

test('the advance receipt shows the tax that the advance includes', async () => {
  const { renter, booking } = await createConfirmedBooking();
  expect(await readReceiptText(renter, booking.receipts[0])).toContain(
    'Taxable value ₹1,237.28 CGST at 9% ₹111.36 SGST at 9% ₹111.36 Total received ₹1,460.00',
  );
});

test('a refund voucher cites the receipt of its advance', async () => {
  const { renter, booking } = await createConfirmedBooking();
  setClock('06-09 04:00');
  const { body: cancelled } = await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
  const [advance, refund] = cancelled.receipts;
  expect(refund).toMatchObject({ kind: 'refund', amount: 73_000 });
  expect(await readReceiptText(renter, refund)).toContain(`Against receipt ${advance.number}`);
});

test('a cancellation without a refund issues no voucher', async () => {
  const { renter, booking } = await createConfirmedBooking();
  setClock('06-10 09:00');
  const { body: cancelled } = await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
  expect(listKindsAndAmounts(cancelled)).toEqual([['advance', 146_000]]);
});

test('a cancellation by the hub issues a voucher', async () => {
  const { booking } = await createConfirmedBooking();
  const staff = await createStaff();
  const { body } = await staff.post(`/staff/bookings/${booking.id}/cancel`).send({ reason: 'hub' });
  expect(body.receipts[1]).toMatchObject({ kind: 'refund', amount: 146_000 });
});

test('money that is refunded on arrival has both a receipt and a voucher', async () => {
  const { renter, booking, orderId } = await createHoldWithOrder();
  await payOrder(orderId, { amount: 100_050 });
  const settled = await readBooking(renter, booking.id);
  expect(listKindsAndAmounts(settled)).toEqual([
    ['advance', 100_050],
    ['refund', 100_050],
  ]);
  expect(await readReceiptText(renter, settled.receipts[0])).toContain('refunded in full');
});

test('the invoice splits ₹891 of GST into equal halves', async () => {
  const { renter, booking } = await createReturnedBooking();
  expect(await readReceiptText(renter, booking.receipts[1])).toContain(
    'Taxable value ₹4,950.00 CGST at 9% ₹445.50 SGST at 9% ₹445.50 Total ₹5,841.00',
  );
});

test('a tax invoice carries the GSTIN and the service code', async () => {
  const { renter, booking } = await createReturnedBooking();
  expect(await readReceiptText(renter, booking.receipts[1])).toMatch(
    /Tax invoice.*GSTIN 01ABCDE1234F1Z5.*\(SAC\) 997311/,
  );
});

test.each(['gstin', 'serviceCode'])('without %s an invoice has no tax details', async (setting) => {
  await updateSettings({ [setting]: null });
  const { renter, booking } = await createReturnedBooking();
  const text = await readReceiptText(renter, booking.receipts[1]);
  expect(text).toContain('GST at 18% ₹891.00');
  expect(text).not.toMatch(/Tax invoice|GSTIN|CGST|SAC/);
});

test('the invoice states the part of the deposit that was kept', async () => {
  const { renter, booking } = await createReturnedBooking(undefined, undefined, {
    depositReturned: 420_000,
    notes: 'Broken mirror',
  });
  expect(await readReceiptText(renter, booking.receipts[1])).toContain(
    'Deposit of ₹5,000: ₹4,200 returned, ₹800 kept.',
  );
});

test("the invoice's payments leave out money that was refunded on arrival", async () => {
  const { renter, booking, orderId } = await createHoldWithOrder();
  await payOrder(orderId, { amount: 100_000 });
  await payOrder((await renter.post(`/bookings/${booking.id}/pay`).expect(200)).body.orderId);
  const staff = await createStaff();
  setClock('06-10 10:00');
  await postPickup(staff, booking).expect(200);
  const { receipts } = (await postReturn(staff, booking).expect(200)).body;

  expect(await readReceiptText(renter, receipts[3])).toContain(
    `Payments Advance, paid online (${receipts[2].number}) ₹1,460.00 ` +
      'Balance, paid in cash at pickup ₹4,381.00 Total paid ₹5,841.00',
  );
});

test('a receipt keeps its bytes after Settings, the booking and the clock change', async () => {
  const { renter, booking } = await createConfirmedBooking();
  const original = await downloadReceipt(renter, booking.receipts[0]);

  await updateSettings({ hubName: 'Renamed hub', gstin: null, gstRatePercent: 5 });
  setClock('06-05 12:00');
  await renter.post(`/bookings/${booking.id}/cancel`).expect(200);

  expect((await downloadReceipt(renter, booking.receipts[0])).equals(original)).toBe(true);
});

test.each(['UPDATE receipt SET amount = 1', 'DELETE FROM receipt', 'TRUNCATE receipt'])(
  'PostgreSQL refuses %s',
  async (statement) => {
    await createConfirmedBooking();
    await expect(queryDatabase(statement)).rejects.toThrow('Issued receipts are immutable');
  },
);

test('staff download a receipt as a named PDF that is not cached', async () => {
  const [receipt] = (await createConfirmedBooking()).booking.receipts;
  const { headers } = await (await createStaff()).get(`/receipts/${receipt.id}`).expect(200);
  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': expect.stringContaining(`Zoji-${receipt.number}.pdf`),
    'cache-control': 'no-store',
  });
});

test("another renter's receipt does not exist", async () => {
  const [receipt] = (await createConfirmedBooking()).booking.receipts;
  expectError(await (await createRenter()).get(`/receipts/${receipt.id}`), 404, 'not_found');
});

test('a guest cannot download a receipt', async () => {
  const [receipt] = (await createConfirmedBooking()).booking.receipts;
  expectError(await createClient().get(`/receipts/${receipt.id}`), 401, 'unauthenticated');
});
