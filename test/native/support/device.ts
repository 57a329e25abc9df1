import type { NotificationRequestInput } from 'expo-notifications';

import type { Session } from '@/services/session';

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
  runningApp: null as { unmount(): void } | null,
};

export function getNetworkState() {
  return device.isOffline
    ? { type: 'none', isConnected: false, details: null }
    : { type: 'wifi', isConnected: true, details: {} };
}

export function storeSession({ token, user }: Session) {
  device.secureStore.set('zoji.session', JSON.stringify({ token, user }));
}
