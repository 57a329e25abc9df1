import { readCsvRecords, readPdfText } from '../../support/read-files';
import { createStaff } from './factories';
import { queryDatabase } from './test-server';

export const TAX_SETTINGS = { gstin: '01ABCDE1234F1Z5', serviceCode: '997311' };

export async function updateSettings(changes) {
  await (await createStaff()).patch('/staff/settings').send(changes).expect(200);
}

export async function downloadReceipt(client, receipt): Promise<Buffer> {
  return (await client.get(`/receipts/${receipt.id}`).responseType('blob').expect(200)).body;
}

export async function readReceiptText(client, receipt) {
  return readPdfText(await downloadReceipt(client, receipt));
}

/** `from` and `to` are dates in 2027, such as "06-10". */
function toRange(from: string, to: string) {
  return { from: `2027-${from}`, to: `2027-${to}` };
}

export async function readReport(from: string, to = from) {
  const staff = await createStaff();
  return (await staff.get('/staff/money').query(toRange(from, to)).expect(200)).body;
}

export async function requestExport(from: string, to = from) {
  const staff = await createStaff();
  return staff.get('/staff/money/export').query(toRange(from, to)).expect(200);
}

export async function readExport(from: string, to = from) {
  return readCsvRecords((await requestExport(from, to)).text);
}

/** Totals and numbering span the whole database, so their tests start from an empty one. */
export async function deleteAllBookings() {
  await queryDatabase(`
    ALTER TABLE receipt DISABLE TRIGGER receipt_immutable;
    TRUNCATE vehicle, receipt_series CASCADE;
    ALTER TABLE receipt ENABLE TRIGGER receipt_immutable`);
}

export async function createWalkIn(staff, trip, advanceMethod: string) {
  const renter = { name: 'Sample renter A', dateOfBirth: '1990-01-01', phone: '+919700000001' };
  return (
    await staff
      .post('/staff/bookings')
      .send({ ...trip, ...renter, advanceMethod })
      .expect(200)
  ).body;
}
