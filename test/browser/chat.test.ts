import { MAX_MESSAGE_LENGTH } from '@zoji/core';

import { createChatScenario } from '../support/chat-scenario';
import { getChatText, submitMessage } from './support/chat-steps';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend<{ chat: Awaited<ReturnType<typeof createChatScenario>> }>({
  chat: async ({ hub }, use) => use(await createChatScenario(hub)),
});

test('a question reaches the inbox and its reply reaches the renter, each with a badge', async ({
  page,
  openApp,
  chat,
}) => {
  const { count: initialCount } = await chat.staff.api.request('GET /staff/unread-threads');
  await openApp('/support-chat', { session: chat.renter });
  await submitMessage(page, 'Is Zoji La open?');
  await expect(getChatText(page, '12:00 · Sent')).toBeVisible();

  await openApp('/inbox', { session: chat.staff });
  const inboxBadge = page.getByRole('tab', { name: /Inbox/ }).getByText(String(initialCount + 1));
  await expect(inboxBadge).toBeVisible();
  await page.getByRole('button', { name: /Is Zoji La open/ }).click();
  await submitMessage(page, 'Yes, since Monday.');
  await expect(getChatText(page, /Sent$/)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Sample staff A: Yes, since/ })).toBeVisible();
  await expect(inboxBadge).toBeHidden();

  await openApp('/support', { session: chat.renter });
  const supportBadge = page.getByRole('tab', { name: /Support/ }).getByText('1');
  await expect(supportBadge).toBeVisible();
  await page.getByRole('button', { name: /Your messages/ }).click();
  await expect(getChatText(page, 'Yes, since Monday.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Quick answers' })).toBeVisible();
  await expect(supportBadge).toBeHidden();
});

test('a reply appears in the open chat', async ({ page, openApp, chat }) => {
  await openApp('/support-chat', { session: chat.renter });
  await expect(page.getByText('Ask us anything')).toBeVisible();
  await chat.sendReply('Your bike is ready.');
  await expect(getChatText(page, 'Your bike is ready.')).toBeVisible();
});

test('the chat stops polling while another screen covers it', async ({
  page,
  hub,
  openApp,
  chat,
}) => {
  await chat.sendMessage('About this ride', (await hub.createPaidBooking(chat.renter)).id);
  await page.clock.install();
  await openApp('/support-chat', { session: chat.renter });
  await page.getByRole('button', { name: /^Open booking/ }).click();
  await expect(page.getByRole('heading', { name: 'Your booking' })).toBeVisible();

  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.clock.runFor(10_000);
  expect(requestUrls.filter((url) => url.includes('/support/'))).toEqual([]);
});

test('a retry after a lost response does not double the message', async ({
  page,
  openApp,
  network,
  chat,
}) => {
  await openApp('/support-chat', { session: chat.renter });
  await expect(page.getByText('Ask us anything')).toBeVisible();
  // Polls fail throughout, so only the retry can reveal that the server has the message.
  await network.failApi(/^\/support\/messages/);
  let postCount = 0;
  await page.route('**/support/messages', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    const response = await route.fetch();
    return ++postCount === 1 ? route.fallback() : route.fulfill({ response });
  });

  await submitMessage(page, 'Only once');
  await expect(getChatText(page, 'Not sent')).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getChatText(page, '12:00 · Sent')).toBeVisible();
  await expect(getChatText(page, 'Only once')).toHaveCount(1);
  expect(await chat.listTexts()).toEqual(['Only once']);
});

test('a failed message survives a restart and is sent only by Retry', async ({
  page,
  openApp,
  network,
  chat,
}) => {
  await openApp('/support-chat', { session: chat.renter });
  await expect(page.getByText('Ask us anything')).toBeVisible();
  await network.disconnectApi();
  await submitMessage(page, 'No signal here');
  await expect(getChatText(page, 'Not sent')).toBeVisible();

  await network.goOnline();
  await page.reload();
  await expect(getChatText(page, 'Not sent')).toBeVisible();
  expect(await chat.listTexts()).toEqual([]);

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect.poll(chat.listTexts).toEqual(['No signal here']);
});

for (const [label, text, expectedError] of [
  ['an empty', '  ', 'Write a message first'],
  ['an oversized', 'a'.repeat(MAX_MESSAGE_LENGTH + 5), 'This is 5 characters too long'],
]) {
  test(`${label} message gets an error and keeps its text`, async ({ page, openApp, chat }) => {
    await openApp('/support-chat', { session: chat.renter });
    await submitMessage(page, text);
    await expect(page.getByText(expectedError)).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveValue(text);
    expect(await chat.listTexts()).toEqual([]);
  });
}

test('the history and the draft open after an offline restart', async ({
  page,
  openApp,
  network,
  chat,
}) => {
  await chat.sendReply('Use the side gate.');
  await openApp('/support-chat', { session: chat.renter });
  await expect(getChatText(page, 'Use the side gate.')).toBeVisible();
  await page.getByRole('textbox').fill('Which side');

  await network.disconnectApi();
  await page.reload();

  await expect(getChatText(page, 'Use the side gate.')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('Which side');
});

test('a long thread opens at its end and scrolls back to its start', async ({
  page,
  openApp,
  chat,
}) => {
  for (let index = 1; index <= 45; index++) await chat.sendMessage(`Message ${index}`);
  await openApp('/support-chat', { session: chat.renter });
  await expect(getChatText(page, 'Message 45')).toBeInViewport();
  await expect(async () => {
    await page.getByTestId('message-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getChatText(page, 'Message 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("outside the server's support hours the chat is read-only", async ({
  page,
  openApp,
  chat,
}) => {
  await chat.setTime('22:30');
  await chat.sendReply('See you tomorrow.');
  await openApp('/support', { session: chat.renter });
  await expect(page.getByText('Support opens at 08:00')).toBeVisible();
  await page.getByRole('button', { name: 'Chat', exact: true }).click();

  await expect(getChatText(page, 'See you tomorrow.')).toBeVisible();
  await expect(page.getByRole('textbox')).not.toBeEditable();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('Support on the pass attaches its booking', async ({ page, hub, openApp, chat }) => {
  const booking = await hub.createPaidBooking(chat.renter);
  await openApp(`/booking/${booking.id}`, { session: chat.renter });
  await page.getByRole('button', { name: 'Support' }).click();
  await submitMessage(page, 'About this ride');
  await expect(getChatText(page, '12:00 · Sent')).toBeVisible();
  const { items } = await chat.renter.api.request('GET /support/messages');
  expect(items).toMatchObject([{ bookingId: booking.id }]);
});

test("staff start a renter's thread from their booking", async ({ page, hub, openApp, chat }) => {
  const booking = await hub.createPaidBooking(chat.renter);
  await openApp(`/staff/booking/${booking.id}`, { session: chat.staff });
  await page.getByRole('button', { name: 'Message Sample renter A' }).click();
  await submitMessage(page, 'Your bike is ready early.');
  await expect.poll(chat.listTexts).toEqual(['Your bike is ready early.']);
});

test('a guest reads the answers after an offline restart', async ({ page, openApp, network }) => {
  await openApp('/support');
  await expect(page.getByText('Every day, 08:00–22:00')).toBeVisible();
  await network.disconnectApi();
  await page.reload();
  await page.getByRole('button', { name: /What if I cancel/ }).click();
  await expect(page.getByText(/^Cancel 48 hours or more before pickup/)).toBeVisible();
});

test('a message is sent without randomUUID, which a plain HTTP origin lacks', async ({
  page,
  openApp,
  chat,
}) => {
  await page.addInitScript(() => Reflect.deleteProperty(Crypto.prototype, 'randomUUID'));
  await openApp('/support-chat', { session: chat.renter });

  await submitMessage(page, 'Do you rent helmets?');

  await expect(getChatText(page, '12:00 · Sent')).toBeVisible();
});
