import type { Hub } from './hub';
import type { AccountFields } from './insert-account';

/** Creates a renter and a staff member, and stops the clock at noon, within the support hours. */
export async function createChatScenario(hub: Hub, renterFields: Partial<AccountFields> = {}) {
  const setTime = async (time: string, dayOffset = 0) =>
    hub.setClock(await hub.getHubInstant(dayOffset, time));
  await setTime('12:00');
  const renter = await hub.createRenter(renterFields);
  const staff = await hub.createStaff();
  const params = { id: renter.user.id };

  return {
    renter,
    staff,
    setTime,
    sendMessage: (text: string, bookingId?: string) =>
      renter.api.request('POST /support/messages', { body: { text, bookingId } }),
    sendReply: (text: string) =>
      staff.api.request('POST /staff/threads/:id/messages', { params, body: { text } }),
    listTexts: async () =>
      (await renter.api.request('GET /support/messages')).items.map(({ text }) => text),
  };
}
