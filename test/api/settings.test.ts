import { beforeAll, expect, test } from 'vitest';

import { createSampleTrip, createStaff, expectError } from './support/factories';
import { createClient, setUpTestServer } from './support/test-server';

setUpTestServer();

const NOTICE = { text: 'Zoji La is closed.', from: '2027-06-10', to: '2027-06-12' };

let staff;
beforeAll(async () => {
  staff = await createStaff();
});

const patchSettings = (changes) => staff.patch('/staff/settings').send(changes);
const readSettings = async () => (await createClient().get('/settings').expect(200)).body;

test.each([
  ['hubName', '  Zoji   Dalgate ', 'Zoji Dalgate'],
  ['hubAddress', 'बुलेवार्ड रोड\nश्रीनगर', 'बुलेवार्ड रोड\nश्रीनगर'],
  ['hubLatitude', 34.072194, 34.072194],
  ['supportPhone', '0194 250 1234', '+911942501234'],
  ['supportHours', '9.00 - 21:30', '09:00–21:30'],
  ['gstin', '01 aaaaa 0000 a1z5', '01AAAAA0000A1Z5'],
  ['serviceCode', '9973 11', '997311'],
  ['notice', NOTICE, NOTICE],
])('changes %s and no other setting', async (name, typedValue, expected) => {
  const before = await readSettings();
  await patchSettings({ [name]: typedValue }).expect(200);
  expect(await readSettings()).toEqual({ ...before, [name]: expected });
});

test('null removes the notice', async () => {
  await patchSettings({ notice: NOTICE }).expect(200);
  await patchSettings({ notice: null }).expect(200);
  expect((await readSettings()).notice).toBeNull();
});

test('new quotes take the new GST rate', async () => {
  await patchSettings({ gstRatePercent: 12.5 }).expect(200);
  const { body } = await createClient()
    .post('/quotes')
    .send(await createSampleTrip());
  expect(body.gst).toBe(61_900);
});

test.each([
  [{ advancePercent: 50 }, { advancePercent: 'read_only' }],
  [{ freeCancelHours: 24 }, { freeCancelHours: 'read_only' }],
  [{ hubName: '' }, { hubName: 'required' }],
  [{ hubLatitude: 91 }, { hubLatitude: 'too_large' }],
  [{ supportPhone: '12345' }, { supportPhone: 'invalid_phone' }],
  [{ supportHours: '22:00–08:00' }, { supportHours: 'invalid_range' }],
  [{ gstRatePercent: 101 }, { gstRatePercent: 'too_large' }],
  [{ gstin: '01AAAAA0000' }, { gstin: 'invalid' }],
  [{ notice: { ...NOTICE, to: '2027-06-09' } }, { 'notice.to': 'invalid_range' }],
])('refuses %j and saves none of the request', async (changes, fields) => {
  const expected = await readSettings();
  expectError(await patchSettings({ hubAddress: 'Unsaved', ...changes }), 400, 'invalid_request', {
    fields,
  });
  expect(await readSettings()).toEqual(expected);
});

test.each([{}, { advancePercent: 25, freeCancelHours: 48 }])(
  'accepts %j as no change',
  async (changes) => {
    const expected = await readSettings();
    await patchSettings(changes).expect(200, expected);
  },
);
