import { afterAll, afterEach, beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { Asset } from 'expo-asset';

import { device } from './device';
import { hub } from './hub';

// Screens wait for a real server.
configure({ asyncUtilTimeout: 20_000 });

// jest-expo's mock of the download leaves `localUri` undefined, where a phone sets a file URI.
jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
  return Object.assign(this, { downloaded: true, localUri: 'file:///cache/asset' });
});

beforeEach(() => {
  // Responses and timers update state at any moment, so they cannot all be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  await cleanupAsync();
  device.runningApp = null;
  device.isOffline = false;
  onlineManager.setOnline(true);
  await hub.setClock(null);
  device.secureStore.clear();
  device.notifications.clear();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

// NetInfo keeps probing without listeners, and its timer would keep Jest from exiting.
afterAll(() => NetInfo.configure({ reachabilityShouldRun: () => false }));
