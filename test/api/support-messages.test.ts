import { randomUUID } from 'node:crypto';

import { HOUR_MS, MAX_MESSAGE_LENGTH, MINUTE_MS } from '@zoji/core';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createHold, createRenter, createStaff, expectError } from './support/factories';
import {
  listMessages,
  listPages,
  postMessage,
  postReply,
  sendMessage,
  sendReply,
} from './support/message-factories';
import {
  advanceClock,
  createClient,
  setClock,
  setUpTestServer,
  toIso,
} from './support/test-server';

setUpTestServer();

async function sendMessages(renter, count: number) {
  for (let index = 0; index < count; index++) await sendMessage(renter, { text: String(index) });
}

test('a message and its reply are listed newest first', async () => {
  const renter = await createRenter();
  await sendMessage(renter, { text: '  Is the pass open?\n' });
  await sendReply(await createStaff(), renter);
  expect(await listMessages(renter)).toMatchObject([
    { sender: 'staff', staffName: 'Sample staff', text: 'Yes, since Monday.' },
    {
      sender: 'renter',
      staffName: null,
      text: 'Is the pass open?',
      createdAt: toIso('06-01 10:00'),
    },
  ]);
});

test('text in any script, with markup and line breaks, is stored as typed', async () => {
  const text = `नमस्ते 🏍️\n<b>"1" & '2'</b> $1 :cursor`;
  expect(await sendMessage(await createRenter(), { text })).toMatchObject({ text });
});

test("a renter does not see another renter's thread", async () => {
  await sendMessage(await createRenter());
  expect(await listMessages(await createRenter())).toEqual([]);
});

test('a guest cannot send a message', async () => {
  expectError(await postMessage(createClient()), 401, 'unauthenticated');
});

test.each([
  ['empty', '', 'required'],
  ['blank', ' \n ', 'required'],
  ['oversized', 'a'.repeat(MAX_MESSAGE_LENGTH + 1), 'too_long'],
])('%s text is refused', async (_label, text, fieldError) => {
  const response = await postMessage(await createRenter(), { text });
  expectError(response, 400, 'invalid_request', { fields: { text: fieldError } });
});

test('text of the maximum length is accepted', async () => {
  await postMessage(await createRenter(), { text: 'क'.repeat(MAX_MESSAGE_LENGTH) }).expect(200);
});

test('the pages of a thread hold every message once, in order', async () => {
  const renter = await createRenter();
  await sendMessages(renter, 40);
  const pages = await listPages(renter, '/support/messages');
  expect(pages.map((page) => page.length)).toEqual([20, 20]);
  expect(pages.flat().map(({ text }) => Number(text))).toEqual([...Array(40).keys()].reverse());
});

describe('an attached booking', () => {
  test('is summarized in the message', async () => {
    const { renter, booking } = await createHold();
    const { id, pickupAt, returnAt } = booking;
    expect(await sendMessage(renter, { bookingId: id })).toMatchObject({
      bookingId: id,
      booking: { id, vehicleModel: 'Himalayan 411', pickupAt, returnAt },
    });
  });

  test("is not found when it is another renter's", async () => {
    const { booking } = await createHold();
    expectError(
      await postMessage(await createRenter(), { bookingId: booking.id }),
      404,
      'not_found',
    );
  });

  test("is not found when staff attach it to another renter's thread", async () => {
    const { booking } = await createHold();
    const fields = { bookingId: booking.id };
    expectError(
      await postReply(await createStaff(), await createRenter(), fields),
      404,
      'not_found',
    );
  });
});

describe('a client-generated id', () => {
  test('makes concurrent retries store one message', async () => {
    const renter = await createRenter();
    const id = randomUUID();
    await Promise.all(Array.from({ length: 20 }, () => sendMessage(renter, { id })));
    expect(await listMessages(renter)).toMatchObject([{ id }]);
  });

  test('makes a staff retry store one reply', async () => {
    const [staff, renter] = [await createStaff(), await createRenter()];
    const id = randomUUID();
    await Promise.all([sendReply(staff, renter, { id }), sendReply(staff, renter, { id })]);
    expect(await listMessages(renter)).toMatchObject([{ id }]);
  });

  test('returns the stored message to a retry after closing time', async () => {
    const renter = await createRenter();
    setClock('06-01 22:00');
    const message = await sendMessage(renter, { id: randomUUID() });
    advanceClock(MINUTE_MS);
    expect(await sendMessage(renter, { id: message.id })).toEqual(message);
  });

  test('is refused with different text', async () => {
    const renter = await createRenter();
    const { id } = await sendMessage(renter);
    const response = await postMessage(renter, { id, text: 'Different' });
    expectError(response, 400, 'invalid_request', { fields: { id: 'duplicate' } });
  });

  test("is independent of the ids in another renter's thread", async () => {
    const { id } = await sendMessage(await createRenter(), { text: 'First' });
    const message = await sendMessage(await createRenter(), { id, text: 'Second' });
    expect(message.text).toBe('Second');
  });
});

describe('support hours', () => {
  test.each(['08:00', '22:00'])('include %s', async (time) => {
    setClock(`06-01 ${time}`);
    await postMessage(await createRenter()).expect(200);
  });

  test.each(['07:59', '22:01', '00:00'])('exclude %s', async (time) => {
    setClock(`06-01 ${time}`);
    expectError(await postMessage(await createRenter()), 409, 'support_closed');
  });

  test('follow the settings', async () => {
    const staff = await createStaff();
    const setHours = (supportHours) =>
      staff.patch('/staff/settings').send({ supportHours }).expect(200);
    await setHours('11:00–15:00');
    onTestFinished(async () => void (await setHours('08:00–22:00')));
    expectError(await postMessage(await createRenter()), 409, 'support_closed', {
      message: 'Support opens at 11:00.',
    });
  });

  test('do not limit staff replies', async () => {
    setClock('06-01 23:30');
    await postReply(await createStaff(), await createRenter()).expect(200);
  });
});

describe('after 60 messages in an hour', () => {
  async function createLimitedRenter() {
    const renter = await createRenter();
    await sendMessages(renter, 60);
    return renter;
  }

  test('the next is refused until the first is an hour old', async () => {
    const renter = await createLimitedRenter();
    advanceClock(HOUR_MS - MINUTE_MS);
    expectError(await postMessage(renter), 429, 'rate_limited', { retryAfterSeconds: 60 });
    advanceClock(MINUTE_MS);
    await postMessage(renter).expect(200);
  });

  test('a retry still succeeds', async () => {
    const renter = await createLimitedRenter();
    const [{ id, text }] = await listMessages(renter);
    await postMessage(renter, { id, text }).expect(200);
  });

  test('another account can still send', async () => {
    await createLimitedRenter();
    await postMessage(await createRenter()).expect(200);
  });
});
