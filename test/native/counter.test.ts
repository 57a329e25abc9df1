import { expect, jest, test } from '@jest/globals';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';

import {
  createDuePickup,
  createDueReturn,
  createFutureBooking,
  createNoShow,
  readBooking,
} from '../support/counter-scenarios';
import { GRANTED_PERMISSION } from './support/device';
import { hub } from './support/hub';
import { renderApp } from './support/render-app';

function chooseOption(group: string, option: string) {
  fireEvent.press(within(screen.getByLabelText(group)).getByText(option));
}

/** Returns the permission, which a test can change as the system settings would. */
function setCameraPermission(granted: boolean) {
  const permission = { ...GRANTED_PERMISSION, granted };
  const getPermission = async () => permission;
  jest.mocked(useCameraPermissions).mockReturnValue([permission, getPermission, getPermission]);
  return permission;
}

test('a scanned code opens its pickup, which is then recorded', async () => {
  const { staff, booking } = await createDuePickup(hub);
  setCameraPermission(true);
  renderApp({ url: '/staff/scan', session: staff });
  await screen.findByText('Scan a booking');
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data: booking.code });

  await screen.findByText('Check the originals');
  chooseOption('Licence seen', 'Geared (MCWG)');
  chooseOption('Photo ID seen', 'Voter ID');
  chooseOption('Balance paid by', 'Card');
  chooseOption('Deposit paid by', 'Cash');
  fireEvent.press(screen.getByText('Mark picked up'));
  await screen.findByText('Handover record');
  expect(await readBooking(staff, booking)).toMatchObject({
    status: 'picked_up',
    counterRecord: { idType: 'voter_id', balanceMethod: 'card' },
  });
});

test('with the camera denied, a typed code opens the booking', async () => {
  const { staff, booking } = await createDuePickup(hub);
  setCameraPermission(false);
  renderApp({ url: '/staff/scan', session: staff });
  await screen.findByText('Open settings');
  fireEvent.changeText(screen.getByLabelText('Booking code'), booking.code.toLowerCase());
  fireEvent.press(screen.getByText('Find booking'));
  expect(await screen.findByText('Mark picked up')).toBeOnTheScreen();
});

test('the scanner starts after the camera is allowed in the settings', async () => {
  const permission = setCameraPermission(false);
  renderApp({ url: '/staff/scan', session: await hub.createStaff() });
  await screen.findByText('Open settings');

  act(() => focusManager.setFocused(false));
  permission.granted = true;
  act(() => focusManager.setFocused(true));

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('one tap on Today calls the renter', async () => {
  const renter = await hub.createRenter({ name: `Sample renter ${crypto.randomUUID()}` });
  await hub.setClock((await hub.createPaidBooking(renter)).pickupAt);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderApp({ url: '/today', session: await hub.createStaff() });
  fireEvent.press(await screen.findByLabelText(`Call ${renter.user.name}`));
  expect(openUrl).toHaveBeenCalledWith(`tel:${renter.user.phone}`);
});

test('a return with missing gear offers a stock correction', async () => {
  const { staff, booking } = await createDueReturn(hub);
  renderApp({ url: `/staff/return/${booking.id}`, session: staff });
  fireEvent.press(await screen.findByLabelText('Remove Touring jacket'));
  fireEvent.press(screen.getByText('Mark returned'));
  expect(await screen.findByText('1 missing · 5 in stock')).toBeOnTheScreen();
});

test('the hub cancels a booking with a reason', async () => {
  const { staff, booking } = await createFutureBooking(hub);
  renderApp({ url: `/staff/booking/${booking.id}`, session: staff });
  fireEvent.press(await screen.findByText('Cancel and refund'));
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'The pass is closed');
  fireEvent.press(screen.getByText('Cancel and refund ₹1,460'));
  expect(await screen.findByText('The hub cancelled this booking')).toBeOnTheScreen();
});

test('a no-show is released from its booking', async () => {
  const { staff, booking } = await createNoShow(hub);
  renderApp({ url: `/staff/booking/${booking.id}`, session: staff });
  fireEvent.press(await screen.findByText('Release as a no-show'));
  fireEvent.press(await screen.findByText('Release with no refund'));
  expect(await screen.findByText('Released as a no-show')).toBeOnTheScreen();
});
