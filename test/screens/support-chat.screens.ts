import { submitMessage } from '../browser/support/chat-steps';
import { createChatScenario } from '../support/chat-scenario';
import type { Hub } from '../support/hub';
import { defineScreen, expect, type ScreenFixtures } from './support/define-screen';

const LAST_REPLY = 'It is open from 06:00. Fill up in Sonamarg, and carry a warm layer.';

async function createConversation(hub: Hub) {
  const chat = await createChatScenario(hub);
  const vehicle = await hub.createVehicle({ model: 'Himalayan 411', type: 'adventure' });
  const booking = await hub.createPaidBooking(chat.renter, { vehicleId: vehicle.id });
  await chat.setTime('18:20', -1);
  await chat.sendMessage('Does this bike have a luggage rack?', booking.id);
  await chat.setTime('18:24');
  await chat.sendReply('Yes, and you can add saddlebags.');
  await chat.setTime('09:41', 1);
  await chat.sendMessage('Thanks!');
  await chat.sendMessage('Is Zoji La open this week?');
  await chat.setTime('09:46');
  await chat.sendReply(LAST_REPLY);
  return { ...chat, booking };
}

async function openConversation({ page, hub, openApp }: ScreenFixtures, time = '09:50') {
  const { renter, setTime } = await createConversation(hub);
  await setTime(time);
  await openApp('/support-chat', { session: renter });
  await expect(page.getByText(LAST_REPLY)).toBeVisible();
}

defineScreen('support-guest', async ({ page, hub, openApp, t }) => {
  await hub.setClock(await hub.getHubInstant(0, '12:00'));
  await openApp('/support');
  await expect(page.getByText(t('support.openUntil', { time: '22:00' }))).toBeVisible();
});

defineScreen('support-unread', async ({ page, hub, openApp, t }) => {
  await openApp('/support', { session: (await createConversation(hub)).renter });
  await expect(page.getByText(t('support.unread', { count: 2 }))).toBeVisible();
});

defineScreen('support-closed-no-phone', async ({ page, hub, openApp, t }) => {
  await hub.setClock(await hub.getHubInstant(0, '23:00'));
  // The API cannot unset the sample hub's phone.
  await page.route('**/settings', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), supportPhone: '' } });
  });
  await openApp('/support');
  await page.getByText(t('support.answers.documents')).click();
  await expect(page.getByText(t('support.noPhone'))).toBeVisible();
});

defineScreen('chat', (fixtures) => openConversation(fixtures));

defineScreen('chat-closed', (fixtures) => openConversation(fixtures, '23:00'));

defineScreen('chat-guest', async ({ page, openApp, t }) => {
  await openApp('/support-chat');
  await expect(page.getByText(t('support.callHub'))).toBeVisible();
});

defineScreen('chat-empty', async ({ page, hub, openApp, t }) => {
  const { renter } = await createChatScenario(hub);
  const booking = await hub.createPaidBooking(renter);
  await openApp(`/support-chat?bookingId=${booking.id}`, { session: renter });
  await expect(page.getByText(booking.vehicle.model)).toBeVisible();
  await expect(page.getByText(t('support.chat.emptyTitle'))).toBeVisible();
});

defineScreen('chat-sending', async (fixtures) => {
  const { page, network, t } = fixtures;
  await openConversation(fixtures);
  await network.stallApi(/^\/support\/messages/);
  await submitMessage(page, 'Good, see you at the hub.', t);
  await expect(page.getByText(t('support.chat.sending'))).toBeVisible();
});

defineScreen('chat-offline', async (fixtures) => {
  const { page, network, t } = fixtures;
  await openConversation(fixtures);
  await network.disconnectApi();
  await submitMessage(page, 'Good, see you at the hub.', t);
  await expect(page.getByText(t('common.offline.saved'))).toBeVisible();
});

defineScreen('chat-too-long', async (fixtures) => {
  const { page, t } = fixtures;
  await openConversation(fixtures);
  await submitMessage(page, 'This is a long message. '.repeat(85), t);
  await expect(page.getByText(t('support.chat.tooLong', { count: 39 }))).toBeVisible();
});

defineScreen('inbox', async ({ page, hub, openApp, t }) => {
  const chat = await createChatScenario(hub, { name: 'Sample renter with a very long name Z' });
  await chat.sendMessage('Do you rent scooters for a single afternoon?');
  await openApp('/inbox', { session: chat.staff });
  await expect(page.getByText(t('support.inbox.noBooking')).first()).toBeVisible();
});

defineScreen('inbox-empty', async ({ page, hub, openApp, t }) => {
  await page.route('**/staff/threads', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.route('**/staff/unread-threads', (route) => route.fulfill({ json: { count: 0 } }));
  await openApp('/inbox', { session: await hub.createStaff() });
  await expect(page.getByText(t('support.inbox.emptyTitle'))).toBeVisible();
});

defineScreen('thread', async ({ page, hub, openApp }) => {
  const { staff, renter } = await createConversation(hub);
  await openApp(`/staff/thread/${renter.user.id}`, { session: staff });
  await expect(page.getByText(LAST_REPLY)).toBeVisible();
});

defineScreen('thread-new', async ({ page, hub, openApp, t }) => {
  const { staff, renter } = await createChatScenario(hub);
  const booking = await hub.createPaidBooking(renter);
  await openApp(`/staff/thread/${renter.user.id}?bookingId=${booking.id}`, { session: staff });
  await expect(page.getByText(t('support.inbox.newThreadTitle'))).toBeVisible();
});

defineScreen('thread-deleted', async ({ page, hub, openApp, guard, t }) => {
  guard.allowHttpStatus(404);
  const { staff, renter } = await createChatScenario(hub);
  await renter.api.request('DELETE /me');
  await openApp(`/staff/thread/${renter.user.id}`, { session: staff });
  await expect(page.getByText(t('support.inbox.deletedTitle'))).toBeVisible();
});

for (const [name, route, role, apiPath] of [
  ['support', '/support', 'renter', /^\/settings/],
  ['chat', '/support-chat', 'renter', /^\/support\/messages/],
  ['inbox', '/inbox', 'staff', /^\/staff\/threads/],
] as const) {
  defineScreen(`${name}-loading`, async ({ page, hub, openApp, network }) => {
    await network.stallApi(apiPath);
    await openApp(route, { session: (await createChatScenario(hub))[role] });
    await expect(page.getByRole('progressbar')).toBeVisible();
  });

  defineScreen(`${name}-error`, async ({ page, hub, openApp, network, t }) => {
    await network.failApi(apiPath);
    await openApp(route, { session: (await createChatScenario(hub))[role] });
    await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  });
}
