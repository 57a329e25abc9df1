import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';

import { device, getNetworkState, GRANTED_PERMISSION } from './device';

// Jest lets a mock factory refer only to variables whose names start with "mock".
const mockDevice = device;
const mockPermission = GRANTED_PERMISSION;

// Only NetInfo's native side is replaced, so its real reachability probe calls the server.
Object.defineProperty(NativeModules, 'RNCNetInfo', {
  value: {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => getNetworkState(),
  },
});

const connectedFetch = globalThis.fetch;
globalThis.fetch = (input, init) => {
  if (device.isOffline) return Promise.reject(new TypeError('Failed to fetch'));
  // Loading modules blocks the event loop, so Node would reuse a socket that the server has closed.
  if (input instanceof Request) input.headers.set('Connection', 'close');
  return connectedFetch(input, init);
};

// Only expo-router's test helpers import Reanimated, whose several hundred modules are slow to load.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-reanimated/mock', () => ({ default: {} }));

// Test components have no native handle, and looking for one would load the native renderer.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual<object>('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => null,
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup mocks these too, but also maps FlashList to an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key: string) => mockDevice.secureStore.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => {
    mockDevice.secureStore.set(key, value);
  }),
  deleteItemAsync: jest.fn(async (key: string) => {
    mockDevice.secureStore.delete(key);
  }),
}));

jest.mock('expo-crypto', () => ({ getRandomValues: (array) => crypto.getRandomValues(array) }));

// Host components keep their props, so a test can fire `onMessage` or `onBarcodeScanned` on them.
jest.mock('react-native-webview', () => ({
  __esModule: true,
  default: 'WebView',
  WebView: 'WebView',
}));

jest.mock('expo-camera', () => {
  const getPermission = async () => mockPermission;
  return {
    CameraView: 'CameraView',
    useCameraPermissions: jest.fn(() => [mockPermission, getPermission, getPermission]),
  };
});

jest.mock('expo-notifications', () => jest.requireActual('./notifications-mock'));
