import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';

import { decodePageOptions } from '@/map-page/page-options';

import { hub } from './support/hub';
import { renderApp } from './support/render-app';

const MAP_LABEL = 'Map of the pickup hub';
const PAGE_URI = 'file:///cache/hub-map.html';

const mockLoadPage = jest.fn(async () => ({ localUri: PAGE_URI }));

// Only the page's asset is replaced: fonts load through the same module.
jest.mock('@assets/map/hub-map.html', () => 'hub-map.html');

beforeEach(() => {
  Object.assign(Asset.fromURI('hub-map.html'), { downloadAsync: mockLoadPage });
});

async function openMap(hubLatitude: number, hubLongitude: number) {
  const staff = await hub.createStaff();
  await staff.api.request('PATCH /staff/settings', {
    body: { hubAddress: 'Main Road', hubLatitude, hubLongitude },
  });
  renderApp({ url: '/hub-map' });
}

test('the WebView receives the pin from the settings', async () => {
  await openMap(34.0742, 74.8244);

  const { uri } = (await screen.findByLabelText(MAP_LABEL)).props.source;

  const { pin } = decodePageOptions(uri.replace(PAGE_URI, ''));
  expect(pin).toEqual({ latitude: 34.0742, longitude: 74.8244 });
});

test('a hub outside the tiles shows its address and no map', async () => {
  await openMap(34.1526, 77.5771);

  expect(await screen.findByText('Main Road')).toBeOnTheScreen();
  expect(screen.queryByLabelText(MAP_LABEL)).toBeNull();
});

test('Retry shows the map after the asset failed to load', async () => {
  mockLoadPage.mockRejectedValueOnce(new Error('ENOSPC'));
  await openMap(34.0742, 74.8244);

  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByLabelText(MAP_LABEL)).toBeOnTheScreen();
});
