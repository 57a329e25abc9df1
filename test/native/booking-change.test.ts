import { expect, test } from '@jest/globals';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createJuneBooking,
  createJuneRide,
  readBooking,
  toHubInstant,
} from '../support/change-scenarios';
import { hub } from './support/hub';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

async function confirmChange() {
  await pressButton('Review change');
  await pressButton('Confirm change');
  await screen.findByText('Booking changed');
}

test('a renter moves the dates of a booking', async () => {
  const { renter, booking } = await createJuneBooking(hub);
  renderApp({ url: `/booking/change/${booking.id}`, session: renter });

  await userEvent.press(await screen.findByTestId('day-2027-06-20'));
  await userEvent.press(screen.getByTestId('day-2027-06-24'));
  await confirmChange();

  expect(await readBooking(renter, booking)).toMatchObject({
    pickupAt: '2027-06-20T04:30:00.000Z',
    total: 778_800,
  });
});

test('a renter extends a ride', async () => {
  const { renter, booking } = await createJuneRide(hub);
  renderApp({ url: `/booking/change/${booking.id}`, session: renter });

  await userEvent.press(await screen.findByTestId('day-2027-06-14'));
  await confirmChange();

  expect(await readBooking(renter, booking)).toMatchObject({ days: 4, balance: 632_800 });
});

test('staff move a booking to another bike', async () => {
  const { staff, booking } = await createJuneBooking(hub);
  await hub.createVehicle({ dayRate: 220_000 });
  renderApp({ url: `/staff/change/${booking.id}?cause=hub`, session: staff });

  const [firstOption] = await screen.findAllByRole('radio', { name: /Same price/ });
  await userEvent.press(firstOption);
  await confirmChange();

  expect((await readBooking(staff, booking)).vehicleId).not.toBe(booking.vehicleId);
});

test('a walk-in that starts today opens Pickup', async () => {
  await hub.setClock(toHubInstant('06-10 10:10'));
  const vehicle = await hub.createVehicle();
  const app = renderApp({
    url: `/staff/walk-in?vehicleId=${vehicle.id}&date=2027-06-10`,
    session: await hub.createStaff(),
  });

  for (const stepText of [vehicle.model, 'Choose a bike', 'Add gear']) {
    await screen.findByText(stepText);
    await pressButton('Continue');
  }
  await userEvent.paste(screen.getByLabelText('Name on the licence'), 'Sample renter W');
  await userEvent.paste(screen.getByLabelText('Mobile number'), '+44 20 7946 0958');
  await userEvent.paste(screen.getByLabelText('Date of birth'), '15/01/1990');
  await pressButton('Confirm booking');

  await waitFor(() => expect(app.getPathname()).toMatch(/^\/staff\/pickup\//));
});
