import type { NotificationRequestInput } from 'expo-notifications';

export const GRANTED_PERMISSION = {
  granted: true,
  status: 'granted',
  canAskAgain: true,
  expires: 'never',
};

/** The state behind the mocked native modules. It is reset after each test. */
export const device = {
  secureStore: new Map<string, string>(),
  notifications: new Map<string, NotificationRequestInput>(),
  isOffline: false,
};

export function getNetworkState() {
  return device.isOffline
    ? { type: 'none', isConnected: false, details: null }
    : { type: 'wifi', isConnected: true, details: {} };
}
