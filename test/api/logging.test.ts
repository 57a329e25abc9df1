import { createLogger } from '@zoji/server/logger';
import { beforeEach, expect, test, vi } from 'vitest';

import { createPhoneNumber } from '../support/insert-account';
import { createStaff } from './support/factories';
import { createClient, server, setUpTestServer } from './support/test-server';

let logLines: string[] = [];
setUpTestServer({ logger: createLogger('info', { write: (line) => logLines.push(line) }) });
beforeEach(() => {
  logLines = [];
});

/** Returns the entries that carry the response's request id, once the last has been written. */
function readLogEntries(response) {
  return vi.waitFor(() => {
    const entries = logLines
      .map((line) => JSON.parse(line))
      .filter((entry) => entry.req?.id === response.get('X-Request-Id'));
    expect(entries.at(-1)).toHaveProperty('res');
    return entries;
  });
}

test('each request gets a new id, whatever the client sends', async () => {
  const readRequestId = async () =>
    (await createClient().get('/health').set('X-Request-Id', 'chosen')).get('X-Request-Id');
  const firstId = await readRequestId();
  expect(firstId).toMatch(/^[\da-f-]{36}$/);
  expect(await readRequestId()).not.toBe(firstId);
});

test('a request is logged without its headers, query or bodies', async () => {
  const staff = await createStaff();
  const phone = createPhoneNumber();
  await staff.post('/auth/otp').send({ phone }).expect(204);
  const code = server.smsSender.lastCodes.get(phone);

  const response = await staff
    .post('/auth/verify')
    .query({ phone })
    .send({ phone, code, name: 'Sample renter A', dateOfBirth: '1995-04-20' });

  expect(await readLogEntries(response)).toEqual([
    {
      level: 30,
      time: expect.any(Number),
      pid: process.pid,
      hostname: expect.any(String),
      req: { id: response.get('X-Request-Id'), method: 'POST', path: '/auth/verify' },
      res: { status: 200 },
      responseTime: expect.any(Number),
      msg: 'request completed',
    },
  ]);
});

test("an adapter's error is logged without the phone number and code that it quotes", async () => {
  vi.spyOn(server.smsSender, 'sendCode').mockImplementation(async ({ phone, code }) => {
    throw Object.assign(new Error(`Cannot send ${code} to ${phone}.`), {
      request: { phone, code },
    });
  });

  const response = await createClient()
    .post('/auth/otp')
    .send({ phone: createPhoneNumber() })
    .expect(503);

  const [{ error }] = await readLogEntries(response);
  expect(error.cause).toEqual({
    stack: expect.stringContaining('Error: Cannot send [redacted] to +[redacted].\n'),
  });
});

test("an adapter's error is logged without the token that it quotes", async () => {
  const staff = await createStaff();
  vi.spyOn(server.provider, 'verifyNotification').mockImplementation(async ({ headers }) => {
    throw new Error(`Unexpected ${headers.authorization} (${staff.token}).`);
  });

  const [{ error }] = await readLogEntries(await staff.post('/payments/notify').expect(503));

  expect(error.cause.stack).toContain('Unexpected [redacted] ([redacted]).');
});

test.each(['91609 12345', '091609-12345', '123 456'])(
  'the grouped number %s is redacted',
  (text) => {
    server.context.logger.error({ error: `Rejected ${text}.` });
    expect(JSON.parse(logLines.at(-1)!).error).toEqual({ message: 'Rejected [redacted].' });
  },
);

test("an adapter's error does not reach the client", async () => {
  vi.spyOn(server.smsSender, 'sendCode').mockRejectedValue(
    Object.assign(new Error('Invalid API key'), { status: 401 }),
  );
  await createClient().post('/auth/otp').send({ phone: createPhoneNumber() }).expect(503, {
    code: 'unavailable',
    message: 'The server could not complete the request. Retry shortly.',
  });
});
