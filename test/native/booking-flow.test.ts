import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { clearDraft } from '@/services/draft-store';

import { createLocalPaymentGateway } from '../stand-ins/local-payment-gateway';
import { hub } from './support/hub';
import { pressButton } from './support/press-button';
import { renderApp, setOffline } from './support/render-app';

const RIDE = { pickupAt: '2027-06-10T04:30:00.000Z', returnAt: '2027-06-13T04:30:00.000Z' };

async function openQuote() {
  fireEvent.press(await screen.findByLabelText('Thursday 10 June, Free'));
  fireEvent.press(screen.getByLabelText('Sunday 13 June, Free'));
  await pressButton('Add gear');
  await pressButton('Continue');
}

beforeEach(clearDraft);

test('dates and a time chosen in the sheets put a total on each vehicle', async () => {
  const vehicle = await hub.createVehicle({ type: 'scooter', dayRate: 70_000 });
  renderApp();
  fireEvent.press(await screen.findByText('Scooter'));
  await screen.findByText(vehicle.model);

  fireEvent.press(screen.getByText('When do you ride?'));
  fireEvent.press(await screen.findByLabelText('Thursday 10 June'));
  fireEvent.press(screen.getByLabelText('Sunday 13 June'));
  fireEvent.press(screen.getByLabelText('Return, Sun 13 Jun, 10:00'));
  fireEvent.press(await screen.findByText('10:30'));
  await pressButton('Show bikes');

  expect(await screen.findAllByText('₹3,304 for 4 days, with GST')).not.toHaveLength(0);
});

test('a vehicle that was just booked leads to its nearest free dates', async () => {
  const vehicle = await hub.createVehicle();
  renderApp({ url: `/vehicle/${vehicle.id}` });
  await openQuote();
  await hub.createHold(await hub.createRenter(), { vehicleId: vehicle.id, ...RIDE });

  renderApp({ url: '/booking/quote' });
  await pressButton('See other options');

  expect(await screen.findByText('Mon 14 Jun – Thu 17 Jun')).toBeOnTheScreen();
});

test('Book is disabled offline', async () => {
  const vehicle = await hub.createVehicle();
  renderApp({ url: `/vehicle/${vehicle.id}`, paymentGateway: createLocalPaymentGateway(hub) });
  await openQuote();

  setOffline(true);

  expect(await screen.findByText(/Connect to book/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Book')).toBeDisabled();
});

test('without a payment gateway Quote calls the hub and holds nothing', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const [renter, staff, vehicle] = await Promise.all([
    hub.createRenter(),
    hub.createStaff(),
    hub.createVehicle(),
  ]);
  await staff.api.request('PATCH /staff/settings', { body: { supportPhone: '+919160912345' } });
  renderApp({ url: `/vehicle/${vehicle.id}`, session: renter });
  await openQuote();

  await pressButton('Call the hub to book');

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith('tel:+919160912345'));
  expect((await renter.api.request('GET /bookings/mine')).items).toEqual([]);
});
