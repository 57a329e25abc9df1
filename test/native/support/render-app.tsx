import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { DeviceEventEmitter } from 'react-native';

import { AppProviders } from '@/runtime/app-providers';
import type { PaymentGateway } from '@/services/payment-gateway';
import type { Session } from '@/services/session';

import { device, getNetworkState, storeSession } from './device';

interface RenderAppOptions {
  url?: string;
  /** An account from `hub`. Without it the app starts with whatever the device has stored. */
  session?: Session;
  paymentGateway?: PaymentGateway;
}

/** Starts the real app at `url`. A second call in one test is a restart on the same device. */
export function renderApp({ url = '/', session, paymentGateway }: RenderAppOptions = {}) {
  device.runningApp?.unmount();
  if (session) storeSession(session);
  const app = renderRouter('mobile/src/app', {
    initialUrl: url,
    wrapper: ({ children }: PropsWithChildren) => (
      <AppProviders paymentGateway={paymentGateway}>{children}</AppProviders>
    ),
  });
  // renderRouter installs fake timers, under which waits end before a real server can answer.
  jest.useRealTimers();
  device.runningApp = app;
  return app;
}

/** Fails or restores every request, `hub`'s included, and reports the change through NetInfo. */
export function setOffline(isOffline: boolean) {
  device.isOffline = isOffline;
  act(() => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getNetworkState()));
}
