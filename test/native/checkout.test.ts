import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import type { PaymentGateway } from '@/services/payment-gateway';

import { createLocalPaymentGateway } from '../stand-ins/local-payment-gateway';
import { createBookingScenarios } from '../support/booking-scenarios';
import { createChatScenario } from '../support/chat-scenario';
import { createPhoneNumber } from '../support/insert-account';
import { hub } from './support/hub';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

async function signIn(phone: string) {
  fireEvent.changeText(await screen.findByLabelText('Mobile number'), phone);
  await pressButton('Send code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), await hub.getSmsCode(phone));
}

async function renderHold(paymentGateway?: PaymentGateway) {
  const { renter, createHeld } = await createBookingScenarios(hub);
  renderApp({ url: `/booking/${(await createHeld()).id}`, session: renter, paymentGateway });
}

test('a guest books from Browse to the pass', async () => {
  await hub.setClock('2027-06-01T09:00:00+05:30');
  const vehicle = await hub.createVehicle({ type: 'dualsport' });
  const jacket = await hub.createGear();
  const paymentGateway = createLocalPaymentGateway(hub);
  renderApp({ paymentGateway });

  fireEvent.press(await screen.findByText('Dual-sport'));
  fireEvent.press(await screen.findByText(vehicle.model));
  await pressButton(/^Thursday 10 June, Free/);
  await pressButton(/^Sunday 13 June/);
  await pressButton('Add gear');
  await pressButton(`Add ${jacket.name}`);
  await pressButton('Continue');
  for (const checkbox of await screen.findAllByRole('checkbox')) fireEvent.press(checkbox);
  await pressButton('Book');
  await signIn(createPhoneNumber());
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Sample renter A');
  fireEvent.changeText(screen.getByLabelText('Date of birth'), '20/04/1995');
  await pressButton('Continue');
  await pressButton('Book');

  expect(await screen.findByText('Booking confirmed')).toBeOnTheScreen();
  expect(screen.getByTestId('booking-qr')).toBeOnTheScreen();
  expect(paymentGateway.presentedOrders).toMatchObject([{ amount: 146_000 }]);
});

test('a failed payment keeps the hold', async () => {
  await renderHold(createLocalPaymentGateway(hub, 'failed'));

  await pressButton('Pay ₹1,460');

  expect(await screen.findByText(/Your bike is still held/)).toBeOnTheScreen();
});

test('an unknown result is polled until the provider reports it paid', async () => {
  const paymentGateway = createLocalPaymentGateway(hub, 'unknown');
  await renderHold(paymentGateway);
  await pressButton('Pay ₹1,460');
  await screen.findByText('Confirming payment…');

  await hub.settleOrder(paymentGateway.presentedOrders[0]!.orderId, 'paid', { notify: false });

  expect(await screen.findByText('Booking confirmed')).toBeOnTheScreen();
});

test('a gateway that rejects counts as an unknown result', async () => {
  await renderHold({
    present: () => Promise.reject(new Error('The payment activity was destroyed')),
  });

  await pressButton('Pay ₹1,460');

  expect(await screen.findByText('Confirming payment…')).toBeOnTheScreen();
});

test('sign-in succeeds when the secure store cannot be written', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('Keystore unavailable'));
  renderApp({ url: '/bookings' });

  await pressButton('Booked before? Sign in');
  await signIn((await hub.createRenter()).user.phone);

  expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
  warn.mockRestore();
});

test("the next sign-in removes an unreadable session's chat draft", async () => {
  const readChats = () => AsyncStorage.getItem('zoji.chats');
  renderApp({ url: '/support-chat', session: (await createChatScenario(hub)).renter });
  fireEvent.changeText(await screen.findByLabelText('Message'), 'My hotel is in Rajbagh');
  await waitFor(async () => expect(await readChats()).toContain('Rajbagh'));
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));
  renderApp({ url: '/bookings' });

  await pressButton('Booked before? Sign in');
  await signIn((await hub.createRenter()).user.phone);

  await screen.findByText('No bookings yet');
  expect(await readChats()).not.toContain('Rajbagh');
});

test('a pass asks for sign-in when the secure store cannot be read', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));

  await renderHold();

  expect(await screen.findByText('Sign in to see this booking')).toBeOnTheScreen();
});
