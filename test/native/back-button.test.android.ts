import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createPhoneNumber } from '../support/insert-account';
import { hub } from './support/hub';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('Back on the code step returns to the number', async () => {
  const nationalNumber = createPhoneNumber().slice('+91'.length);
  renderApp({ url: '/sign-in' });
  fireEvent.changeText(await screen.findByLabelText('Mobile number'), nationalNumber);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');

  pressHardwareBack();

  expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue(nationalNumber);
});

test('Back on an edited form asks before discarding it', async () => {
  renderApp({ url: '/account/profile', session: await hub.createRenter() });
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Sample renter B');
  await screen.findByDisplayValue('Sample renter B');

  pressHardwareBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
