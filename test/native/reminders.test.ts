import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '@zoji/core';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';

import { disableReminders } from '@/services/reminder-preference';

import { createBookingScenarios } from '../support/booking-scenarios';
import { device } from './support/device';
import { hub } from './support/hub';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

const listTitles = () => [...device.notifications.values()].map(({ content }) => content.title);

async function renderConfirmedPass() {
  const { renter, createConfirmed } = await createBookingScenarios(hub);
  const booking = await createConfirmed();
  renderApp({ url: `/booking/${booking.id}`, session: renter });
  return { renter, booking, reminderSwitch: await screen.findByLabelText('Remind me') };
}

async function renderPassWithReminders() {
  const pass = await renderConfirmedPass();
  fireEvent(pass.reminderSwitch, 'valueChange', true);
  await waitFor(() => expect(listTitles()).toHaveLength(3));
  return pass;
}

afterEach(disableReminders);

test('the permission is not requested until the renter asks for reminders', async () => {
  await renderConfirmedPass();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('reminders follow server time when the device clock is wrong', async () => {
  await hub.setClock('2031-06-03T10:00:00+05:30');

  await renderPassWithReminders();

  const trigger = [...device.notifications.values()][0]!.trigger as Notifications.DateTriggerInput;
  const expectedDelayMs = (7 * 24 - 48 - 24) * HOUR_MS;
  expect(Math.abs(Number(trigger.date) - Date.now() - expectedDelayMs)).toBeLessThan(MINUTE_MS);
});

test('a denied permission points to the settings', async () => {
  jest
    .mocked(Notifications.requestPermissionsAsync)
    .mockResolvedValueOnce({ granted: false } as Notifications.NotificationPermissionsStatus);
  const { reminderSwitch } = await renderConfirmedPass();

  fireEvent(reminderSwitch, 'valueChange', true);

  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
  expect(listTitles()).toEqual([]);
});

test('cancelling removes the reminders', async () => {
  await renderPassWithReminders();

  await pressButton('Cancel');
  await pressButton('Cancel and refund ₹1,460');

  await screen.findByText('Booking cancelled');
  await waitFor(() => expect(listTitles()).toEqual([]));
});

test('the end of the session removes the reminders', async () => {
  const { renter } = await renderPassWithReminders();

  await renter.api.request('POST /auth/sign-out');
  act(() => router.dismissTo('/bookings'));

  await screen.findByText('Booked before? Sign in');
  await waitFor(() => expect(listTitles()).toEqual([]));
});

test('a tapped reminder that launches the app opens its pass', async () => {
  await renderPassWithReminders();
  const [request] = device.notifications.values();
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce({ notification: { request } } as Notifications.NotificationResponse);

  renderApp();

  expect(await screen.findByTestId('booking-qr')).toBeOnTheScreen();
});

test('a change of vehicle rewrites the reminders', async () => {
  const { renter, booking } = await renderPassWithReminders();
  const vehicle = await hub.createVehicle();

  await renter.api.request('POST /bookings/:id/change', {
    params: { id: booking.id },
    body: { vehicleId: vehicle.id },
  });
  act(() => router.dismissTo('/bookings'));

  await waitFor(() => {
    const bodies = [...device.notifications.values()].map(({ content }) => content.body);
    expect(bodies).toEqual(Array(3).fill(expect.stringContaining(vehicle.model)));
  });
});
