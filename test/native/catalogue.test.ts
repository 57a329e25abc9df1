import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';

import { createBusyFleet } from '../support/timeline-scenario';
import { hub } from './support/hub';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';
const mockPhotoBytes = Uint8Array.from(Buffer.from(ONE_PIXEL_PNG, 'base64')).buffer;

jest.mock('expo-file-system', () => ({
  File: class {
    arrayBuffer = async () => mockPhotoBytes;
  },
}));

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual<object>('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///cache/bike.png' }] })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

async function fillFields(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

test('a vehicle is added with a library photo, requested in a compatible format', async () => {
  await hub.createVehicle();
  renderApp({ url: '/catalogue', session: await hub.createStaff() });
  await pressButton('Add vehicle');
  await pressButton('Add photos');
  await screen.findByText('Cover photo');
  await fillFields({
    Model: 'Guerrilla 450',
    'Registration plate': `JK ${Date.now()}`,
    'Day rate': '1,500',
    'Week rate': '₹8000',
    'Refundable deposit': '5000.00',
  });
  await pressButton('Add vehicle');
  await screen.findByText('Guerrilla 450 added');

  const { items } = await hub.guestApi.request('GET /vehicles');
  expect(items.at(-1)).toMatchObject({
    model: 'Guerrilla 450',
    dayRate: 150_000,
    photos: [expect.any(String)],
  });
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

test('a denied camera offers the system settings', async () => {
  renderApp({ url: '/staff/vehicle/new', session: await hub.createStaff() });
  await pressButton('Take photo');
  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
});

test('a stock edit shows in the gear list', async () => {
  const { name } = await hub.createGear();
  renderApp({ url: '/catalogue?tab=gear', session: await hub.createStaff() });
  await fillFields({ 'Search by name': name });
  fireEvent.press(await screen.findByText(name));
  await fillFields({ Stock: '77' });
  await pressButton('Save');
  expect(await screen.findAllByText('77 in stock')).not.toHaveLength(0);
});

test('a day is blocked', async () => {
  await hub.setClock('2030-06-01T10:00:00+05:30');
  renderApp({
    url: `/staff/blocks/${(await hub.createVehicle()).id}`,
    session: await hub.createStaff(),
  });
  fireEvent.press(await screen.findByTestId('day-2030-06-10'));
  await fillFields({ Reason: 'Fork seals' });
  await pressButton('Block 10 Jun');
  expect(await screen.findByLabelText('Unblock 10 Jun')).toBeOnTheScreen();
});

test('the support phone is saved as typed', async () => {
  renderApp({ url: '/staff/settings', session: await hub.createStaff() });
  await fillFields({ 'Support phone': '090000-12345' });
  await pressButton('Save');
  await screen.findByText('Changes saved');
  expect((await hub.guestApi.request('GET /settings')).supportPhone).toBe('+919000012345');
});

test('a block on the timeline offers to unblock it', async () => {
  const model = `T${Date.now()}`;
  renderApp({ url: '/staff/timeline', session: (await createBusyFleet(hub, model)).staff });
  fireEvent.press(await screen.findByLabelText('Find a vehicle'));
  await fillFields({ 'Search by model or plate': model });
  fireEvent.press(await screen.findByLabelText(/Blocked, New tyres/));
  expect(await screen.findByText('Unblock 11–12 Jun?')).toBeOnTheScreen();
});
