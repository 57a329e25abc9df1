import timers from 'node:timers';

import { afterAll, afterEach, beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { Asset } from 'expo-asset';

import { withClient } from '../../../dev/server/prepare-database';
import { device } from './device';
import { hub } from './hub';
import { WORKER_SERVER } from './worker-server';

/** Every test starts at this server time, so none depends on when it runs. */
const INITIAL_SERVER_TIME = '2027-06-01T09:00:00+05:30';

// React's development build captures a stack for every element, 100 frames deep under Jest.
Error.stackTraceLimit = 10;

// With a cold cache, the first wait for a screen includes transforming that screen's modules.
configure({ asyncUtilTimeout: 60_000 });

// A query's garbage collection timer outlives the app, and must not keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => timers.setInterval(callback, delayMs),
  clearTimeout: timers.clearTimeout,
  clearInterval: timers.clearInterval,
});

// jest-expo's mock of the download leaves `localUri` undefined, where a phone sets a file URI.
jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
  return Object.assign(this, { downloaded: true, localUri: 'file:///cache/asset' });
});

/** The app would otherwise load and render the vehicles and gear of all earlier tests. */
function retireCatalogue() {
  return withClient(WORKER_SERVER.databaseUrl, (client) =>
    client.query(
      'UPDATE vehicle SET active = false WHERE active; UPDATE gear_item SET active = false WHERE active',
    ),
  );
}

beforeEach(async () => {
  // Responses and timers update state at any moment, so they cannot all be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await Promise.all([hub.setClock(INITIAL_SERVER_TIME), retireCatalogue()]);
});

afterEach(async () => {
  await cleanupAsync();
  device.runningApp = null;
  device.isOffline = false;
  onlineManager.setOnline(true);
  device.secureStore.clear();
  device.notifications.clear();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

// NetInfo keeps probing without listeners, and its timer would keep Jest from exiting.
afterAll(() => NetInfo.configure({ reachabilityShouldRun: () => false }));
