import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { en } from '@/locales/en';

import { createBookingScenarios, SERVER_PHASES } from '../support/booking-scenarios';
import { hub } from './support/hub';
import { pressButton } from './support/press-button';
import { renderApp, setOffline } from './support/render-app';

async function renderPass(phase: (typeof SERVER_PHASES)[number]) {
  const { renter, createByPhase } = await createBookingScenarios(hub);
  const booking = await createByPhase[phase]();
  renderApp({ url: `/booking/${booking.id}`, session: renter });
  return booking;
}

test.each([...SERVER_PHASES])('the pass has its own headline in phase %s', async (phase) => {
  await renderPass(phase);

  expect(await screen.findByText(en.bookings.headline[phase])).toBeOnTheScreen();
});

test('the QR code encodes the bare booking code after an offline restart', async () => {
  const booking = await renderPass('confirmed');
  await waitFor(async () => expect(String(await AsyncStorage.getAllKeys())).toContain('upcoming'));
  await screen.findByTestId('booking-qr');

  setOffline(true);
  renderApp({ url: '/bookings' });
  fireEvent.press(await screen.findByTestId('booking-card'));

  expect((await screen.findByTestId('booking-qr')).findByType(QRCode).props.value).toBe(
    booking.code,
  );
});

test('Share sends the trip without the booking code', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const booking = await renderPass('confirmed');

  await pressButton('Share');

  const { message } = share.mock.calls[0]![0];
  expect(message).toContain(`Himalayan 411 (${booking.vehicle.plate})`);
  expect(message!.replaceAll(' ', '')).not.toContain(booking.code);
});

test('cancelling shows the refund on the pass', async () => {
  await renderPass('confirmed');

  await pressButton('Cancel');
  await pressButton('Cancel and refund ₹1,460');

  expect(await screen.findByText('Refund sent')).toBeOnTheScreen();
});
