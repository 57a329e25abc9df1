import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { hub } from './support/hub';
import { renderApp, setOffline } from './support/render-app';

test('a stored staff session opens the staff tabs without a network', async () => {
  const staff = await hub.createStaff();
  setOffline(true);

  renderApp({ session: staff });

  expect(await screen.findByText('Inbox')).toBeOnTheScreen();
});

test('a secure store read that throws opens the app as a guest', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));

  renderApp({ session: await hub.createStaff() });

  expect(await screen.findByText('My bookings')).toBeOnTheScreen();
});
