import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createChatScenario } from '../support/chat-scenario';
import { hub } from './support/hub';
import { pressButton } from './support/press-button';
import { renderApp, setOffline } from './support/render-app';

async function submitMessage(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await pressButton('Send');
}

test('a guest calls the hub from Support', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const staff = await hub.createStaff();
  await staff.api.request('PATCH /staff/settings', { body: { supportPhone: '90000 00000' } });
  renderApp({ url: '/support' });

  await pressButton('Call');

  expect(openUrl).toHaveBeenCalledWith('tel:+919000000000');
});

test('a message that failed offline is sent once by Retry', async () => {
  const chat = await createChatScenario(hub);
  renderApp({ url: '/support-chat', session: chat.renter });
  await screen.findByText('Ask us anything');
  setOffline(true);
  await submitMessage('Is the pass open?');
  await screen.findByText('Not sent');

  setOffline(false);
  await pressButton('Retry');

  await screen.findByText('12:00 · Sent');
  expect(await chat.listTexts()).toEqual(['Is the pass open?']);
});

test('the chat is disabled outside the support hours', async () => {
  const chat = await createChatScenario(hub);
  await chat.setTime('23:00');
  renderApp({ url: '/support-chat', session: chat.renter });

  await screen.findByText('Support opens at 08:00');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('staff reply from the inbox', async () => {
  const chat = await createChatScenario(hub);
  const question = `Do you have panniers for ${chat.renter.user.id}?`;
  await chat.sendMessage(question);
  renderApp({ url: '/inbox', session: chat.staff });

  await pressButton(question);
  await submitMessage('We do.');

  await waitFor(async () => expect(await chat.listTexts()).toContain('We do.'));
});

test('staff call a renter from the inbox', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const chat = await createChatScenario(hub, { name: `Sample renter ${crypto.randomUUID()}` });
  await chat.sendMessage('Please call me.');
  renderApp({ url: '/inbox', session: chat.staff });

  await pressButton(`Call ${chat.renter.user.name}`);

  expect(openUrl).toHaveBeenCalledWith(`tel:${chat.renter.user.phone}`);
});
