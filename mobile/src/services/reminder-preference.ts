import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { clearNotifications, requestNotificationPermission } from './local-notifications';

const useReminderStore = create<{ isEnabled: boolean }>()(
  persist((): { isEnabled: boolean } => ({ isEnabled: false }), {
    name: 'zoji.reminders',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useAreRemindersEnabled(): boolean {
  return useReminderStore((state) => state.isEnabled);
}

/** Resolves with false, leaving reminders off, if the notification permission is denied. */
export async function enableReminders(channelName: string): Promise<boolean> {
  const isEnabled = await requestNotificationPermission(channelName);
  useReminderStore.setState({ isEnabled });
  return isEnabled;
}

export function disableReminders(): Promise<void> {
  useReminderStore.setState({ isEnabled: false });
  return clearNotifications();
}
