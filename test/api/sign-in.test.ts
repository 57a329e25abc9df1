import { DAY_MS, MINUTE_MS } from '@zoji/core';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createRenter, expectError } from './support/factories';
import {
  advanceClock,
  createClient,
  queryDatabase,
  server,
  setUpTestServer,
} from './support/test-server';

setUpTestServer();

const PROFILE = { name: 'नमूना किरायेदार', dateOfBirth: '1995-04-20' };
let phoneCount = 0;
let phone;

beforeEach(async () => {
  phone = `+9191609${String(++phoneCount).padStart(5, '0')}`;
  await queryDatabase('DELETE FROM rate_limit');
});

function requestCode(typedPhone = phone) {
  return createClient().post('/auth/otp').send({ phone: typedPhone });
}

function expireResendInterval() {
  return server.context.limiters.codeResend.delete(phone);
}

async function receiveCode() {
  await expireResendInterval();
  await requestCode().expect(204);
  return server.smsSender.lastCodes.get(phone);
}

function verifyCode(code, profile: object = PROFILE) {
  return createClient()
    .post('/auth/verify')
    .send({ phone, code, ...profile });
}

function submitWrongCodes(correctCode, count) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  return Promise.all(Array.from({ length: count }, () => verifyCode(wrongCode)));
}

async function signIn() {
  const { body } = await verifyCode(await receiveCode()).expect(200);
  return createClient(body.token);
}

describe('codes', () => {
  test('a first sign-in creates a renter with the given profile', async () => {
    const { body } = await (await signIn()).get('/me');
    expect(body).toMatchObject({ ...PROFILE, phone, role: 'renter' });
  });

  test('a right code without a profile asks for it and stays valid', async () => {
    const code = await receiveCode();
    expectError(await verifyCode(code, {}), 400, 'profile_required');
    await verifyCode(code).expect(200);
  });

  test('a later sign-in keeps the stored profile', async () => {
    await signIn();
    const { body } = await verifyCode(await receiveCode(), {
      name: 'Other',
      dateOfBirth: '1980-01-01',
    });
    expect(body.user).toMatchObject(PROFILE);
  });

  test('a future date of birth is refused at its field', async () => {
    const response = await verifyCode(await receiveCode(), {
      ...PROFILE,
      dateOfBirth: '2030-01-01',
    });
    expectError(response, 400, 'invalid_request', { fields: { dateOfBirth: 'invalid_date' } });
  });

  test('a code works once, even when submitted concurrently', async () => {
    const code = await receiveCode();
    const responses = await Promise.all([verifyCode(code), verifyCode(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('a code expires after 10 minutes', async () => {
    const code = await receiveCode();
    advanceClock(10 * MINUTE_MS);
    expectError(await verifyCode(code), 400, 'wrong_code', { reason: 'expired' });
  });

  test('a wrong code gets the same reply for new and registered numbers', async () => {
    const [newNumberResponse] = await submitWrongCodes(await receiveCode(), 1);
    await signIn();
    const [registeredResponse] = await submitWrongCodes(await receiveCode(), 1);
    expect(registeredResponse.body).toEqual(newNumberResponse.body);
  });

  test('a code is stored only as a hash', async () => {
    await receiveCode();
    expect(await queryDatabase('SELECT * FROM sign_in_code WHERE phone = $1', [phone])).toEqual([
      { phone, codeHash: expect.stringMatching(/^[\da-f]{64}$/), expiresAt: expect.any(Date) },
    ]);
  });

  test('an SMS gateway failure is a 503, whatever status the gateway gave', async () => {
    vi.spyOn(server.smsSender, 'sendCode').mockRejectedValue(
      Object.assign(new Error('Rejected'), { status: 401 }),
    );
    expectError(await requestCode(), 503, 'unavailable');
  });

  test('a code that could not be sent does not delay the retry', async () => {
    vi.spyOn(server.smsSender, 'sendCode').mockRejectedValueOnce(new Error('Rejected'));
    await requestCode().expect(503);
    await requestCode().expect(204);
  });
});

describe('limits', () => {
  test('a right fifth attempt passes', async () => {
    const code = await receiveCode();
    await submitWrongCodes(code, 4);
    await verifyCode(code).expect(200);
  });

  test('a right fifth attempt can still be completed with a profile', async () => {
    const code = await receiveCode();
    await submitWrongCodes(code, 4);
    await verifyCode(code, {}).expect(400);
    await verifyCode(code).expect(200);
  });

  test('concurrent guesses get five attempts in all', async () => {
    const responses = await submitWrongCodes(await receiveCode(), 20);
    expect(responses.filter(({ status }) => status === 400)).toHaveLength(5);
  });

  test('a resend does not reset the attempts', async () => {
    await submitWrongCodes(await receiveCode(), 5);
    expectError(await verifyCode(await receiveCode()), 429, 'rate_limited');
  });

  test('a resend within 30 seconds is refused with a retry time, however the number is typed', async () => {
    await requestCode().expect(204);
    const response = await requestCode(`0${phone.slice(3)}`);
    expectError(response, 429, 'rate_limited', {
      retryAfterSeconds: Number(response.headers['retry-after']),
    });
  });

  test('a number gets five codes an hour', async () => {
    for (let sendCount = 0; sendCount < 5; sendCount += 1) await receiveCode();
    await expireResendInterval();
    expectError(await requestCode(), 429, 'rate_limited', { reason: 'codesPerPhone' });
  });

  test('a retry after the hourly limit is refused by that limit, not as a resend', async () => {
    for (let sendCount = 0; sendCount < 5; sendCount += 1) await receiveCode();
    await expireResendInterval();
    await requestCode().expect(429);
    expectError(await requestCode(), 429, 'rate_limited', { reason: 'codesPerPhone' });
  });

  test('a completed sign-in does not delay the next one', async () => {
    await verifyCode(await receiveCode()).expect(200);
    await requestCode().expect(204);
  });

  test('an address gets 100 codes an hour, whatever X-Forwarded-For says', async () => {
    for (let index = 100; index < 200; index += 1)
      await requestCode(`+919876500${index}`).expect(204);
    const response = await requestCode().set('X-Forwarded-For', '127.0.0.2');
    expectError(response, 429, 'rate_limited', { reason: 'codesPerAddress' });
  });
});

describe('tokens', () => {
  test('a token is not stored', async () => {
    const { body } = await verifyCode(await receiveCode());
    expect(JSON.stringify(await queryDatabase('SELECT * FROM session'))).not.toContain(body.token);
  });

  test('signing out revokes the token', async () => {
    const client = await signIn();
    await client.post('/auth/sign-out').expect(204);
    expectError(await client.get('/me'), 401, 'unauthenticated');
  });

  test.each([
    ['renter', 180],
    ['staff', 30],
  ])('a %s token expires %i days after its last use', async (role, dayCount) => {
    await createRenter({ phone, role });
    const client = await signIn();
    const statuses = [];
    for (const idleMs of [dayCount * DAY_MS, dayCount * DAY_MS, dayCount * DAY_MS + 1]) {
      advanceClock(idleMs);
      statuses.push((await client.get('/me')).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  test('the role is read on each request', async () => {
    const client = await createRenter({ role: 'staff' });
    await client.get('/staff/vehicles').expect(200);
    await queryDatabase(`UPDATE app_user SET role = 'renter' WHERE id = $1`, [client.user.id]);
    expectError(await client.get('/staff/vehicles'), 403, 'forbidden');
  });

  test('a public route treats a bad token as none', async () => {
    await createClient('not-a-token').get('/vehicles').expect(200, { items: [] });
  });
});
