import { jest } from '@jest/globals';
import type { NotificationRequestInput } from 'expo-notifications';

import { device, GRANTED_PERMISSION } from './device';

export const SchedulableTriggerInputTypes = { DATE: 'date', TIME_INTERVAL: 'timeInterval' };
export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const getPermissionsAsync = jest.fn(async () => GRANTED_PERMISSION);
export const requestPermissionsAsync = jest.fn(async () => GRANTED_PERMISSION);
export const dismissAllNotificationsAsync = jest.fn(async () => undefined);
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const useLastNotificationResponse = jest.fn(() => null);
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));

export const scheduleNotificationAsync = jest.fn(async (request: NotificationRequestInput) => {
  const identifier = request.identifier ?? crypto.randomUUID();
  device.notifications.set(identifier, { ...request, identifier });
  return identifier;
});

export const getAllScheduledNotificationsAsync = jest.fn(async () => [
  ...device.notifications.values(),
]);

export const cancelScheduledNotificationAsync = jest.fn(async (identifier: string) => {
  device.notifications.delete(identifier);
});

export const cancelAllScheduledNotificationsAsync = jest.fn(async () => {
  device.notifications.clear();
});
