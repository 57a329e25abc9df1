import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { createReturnedBooking } from './support/counter-factories';
import {
  buildTrip,
  createConfirmedBooking,
  createRenter,
  createSampleTrip,
  createStaff,
  createVehicle,
  expectError,
} from './support/factories';
import { listMessages, listPages, sendMessage, sendReply } from './support/message-factories';
import { queryDatabase, setUpTestServer } from './support/test-server';

setUpTestServer();

let staff;
let renter;

beforeEach(async () => {
  await queryDatabase('DELETE FROM support_thread; DELETE FROM support_message');
  staff = await createStaff();
  renter = await createRenter();
});

async function readThread(userId: string) {
  return (await staff.get(`/staff/threads/${userId}`).expect(200)).body;
}

function markThreadRead({ user }, message) {
  return staff.post(`/staff/threads/${user.id}/read`).send({ messageId: message.id }).expect(204);
}

test('unread threads come first, then the most recent', async () => {
  const [newerRenter, readRenter] = [await createRenter(), await createRenter()];
  await sendMessage(renter);
  await sendMessage(newerRenter);
  await markThreadRead(readRenter, await sendMessage(readRenter, { text: 'Thanks' }));
  expect((await staff.get('/staff/threads')).body.items).toMatchObject([
    { id: newerRenter.user.id, unreadCount: 1 },
    { id: renter.user.id, renter: { name: renter.user.name, phone: renter.user.phone } },
    { id: readRenter.user.id, unreadCount: 0, lastMessage: { text: 'Thanks' } },
  ]);
});

test('the pages of the inbox hold every thread once, across the unread boundary', async () => {
  const unreadIds: string[] = [];
  const readIds: string[] = [];
  for (let index = 0; index < 34; index++) {
    const sender = await createRenter();
    const message = await sendMessage(sender);
    const isRead = index % 2 === 0;
    if (isRead) await markThreadRead(sender, message);
    (isRead ? readIds : unreadIds).unshift(sender.user.id);
  }
  const pages = await listPages(staff, '/staff/threads');
  expect(pages.map((page) => page.length)).toEqual([15, 15, 4]);
  expect(pages.flat().map(({ id }) => id)).toEqual([...unreadIds, ...readIds]);
});

test('the staff count is of threads, not messages', async () => {
  await sendMessage(renter);
  await sendMessage(renter);
  await staff.get('/staff/unread-threads').expect(200, { count: 1 });
});

test('reading a thread clears it for all staff', async () => {
  await markThreadRead(renter, await sendMessage(renter));
  await (await createStaff()).get('/staff/unread-threads').expect(200, { count: 0 });
});

test('the renter sees that staff have read the message', async () => {
  await markThreadRead(renter, await sendMessage(renter));
  expect(await listMessages(renter)).toMatchObject([{ isRead: true }]);
});

test('a message newer than the read marker stays unread', async () => {
  const shownMessage = await sendMessage(renter);
  await sendMessage(renter);
  await markThreadRead(renter, shownMessage);
  expect(await readThread(renter.user.id)).toMatchObject({ unreadCount: 1 });
  await staff.get('/staff/unread-threads').expect(200, { count: 1 });
});

test('a retry does not make a read thread unread', async () => {
  const message = await sendMessage(renter);
  await markThreadRead(renter, message);
  await sendMessage(renter, { id: message.id });
  await staff.get('/staff/unread-threads').expect(200, { count: 0 });
});

test("the renter's count is of replies after their read marker", async () => {
  await sendMessage(renter);
  const shownReply = await sendReply(staff, renter);
  await sendReply(staff, renter);
  await renter.get('/support/unread').expect(200, { count: 2 });
  await renter.post('/support/read').send({ messageId: shownReply.id }).expect(204);
  await renter.get('/support/unread').expect(200, { count: 1 });
});

test("the renter's reading leaves the thread unread for staff", async () => {
  await sendMessage(renter);
  const reply = await sendReply(staff, renter);
  await renter.post('/support/read').send({ messageId: reply.id }).expect(204);
  await staff.get('/staff/unread-threads').expect(200, { count: 1 });
});

test("a read marker from another renter's thread is not found", async () => {
  const reply = await sendReply(staff, await createRenter());
  expectError(await renter.post('/support/read').send({ messageId: reply.id }), 404, 'not_found');
});

test('a reply to an unknown account is not found', async () => {
  const response = await staff.post(`/staff/threads/${randomUUID()}/messages`).send({ text: 'Hi' });
  expectError(response, 404, 'not_found');
});

test('the thread of a walk-in who has not signed in takes the name on the booking', async () => {
  const walkIn = { name: 'Sample renter W', phone: '+919700000001', dateOfBirth: '1990-01-01' };
  const { body: booking } = await staff
    .post('/staff/bookings')
    .send({ ...(await createSampleTrip()), ...walkIn, advanceMethod: 'cash' })
    .expect(200);
  expect(await readThread(booking.userId)).toMatchObject({
    renter: { name: walkIn.name, phone: walkIn.phone, hasSignedIn: false },
    lastMessage: null,
  });
});

describe('the booking beside a thread', () => {
  async function bookJulyRide() {
    const trip = buildTrip(await createVehicle(), '07-10 10:00', '07-12 10:00');
    return (await createConfirmedBooking(trip, renter)).booking;
  }

  test('is the one that the renter attached, also after a reply', async () => {
    const julyBooking = await bookJulyRide();
    await createConfirmedBooking(undefined, renter);
    await sendMessage(renter, { bookingId: julyBooking.id });
    await sendReply(staff, renter);
    expect((await readThread(renter.user.id)).booking.id).toBe(julyBooking.id);
  });

  test('is the next ride when none is attached', async () => {
    const { booking: juneBooking } = await createConfirmedBooking(undefined, renter);
    await bookJulyRide();
    await sendMessage(renter);
    expect((await readThread(renter.user.id)).booking.id).toBe(juneBooking.id);
  });

  test('is the latest one when none is live', async () => {
    const { booking } = await createReturnedBooking(undefined, renter);
    expect((await readThread(renter.user.id)).booking.id).toBe(booking.id);
  });
});
