import { jest } from '@jest/globals';
import { act, cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { DeviceEventEmitter } from 'react-native';

import { AppProviders } from '@/runtime/app-providers';
import type { PaymentGateway } from '@/services/payment-gateway';
import type { Session } from '@/services/session';

import { device, getNetworkState } from './device';

interface RenderAppOptions {
  url?: string;
  /** An account from `hub`. Without it the app starts with whatever the device has stored. */
  session?: Session;
  paymentGateway?: PaymentGateway;
}

/** Starts the real app at `url`. A second call in one test is a restart on the same device. */
export function renderApp({ url = '/', session, paymentGateway }: RenderAppOptions = {}) {
  cleanup();
  if (session) {
    const { token, user } = session;
    device.secureStore.set('zoji.session', JSON.stringify({ token, user }));
  }
  const app = renderRouter('mobile/src/app', {
    initialUrl: url,
    wrapper: ({ children }: PropsWithChildren) => (
      <AppProviders paymentGateway={paymentGateway}>{children}</AppProviders>
    ),
  });
  // renderRouter installs fake timers, under which waits end before a real server can answer.
  jest.useRealTimers();
  return app;
}

/** Fails or restores every request, `hub`'s included, and reports the change through NetInfo. */
export function setOffline(isOffline: boolean) {
  device.isOffline = isOffline;
  act(() => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getNetworkState()));
}
