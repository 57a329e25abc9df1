import { Platform } from 'react-native';

import { getServerNow } from './server-clock';

const CHANNEL_ID = 'booking-reminders';

export interface LocalNotification {
  bookingId: string;
  title: string;
  body: string;
  /** Server time. */
  triggerAt: number;
}

/** A browser cannot show a notification at a later time without a push service. */
export const CAN_SCHEDULE_NOTIFICATIONS = Platform.OS !== 'web';

/** The library is evaluated only once a renter has asked for reminders, to keep start-up short. */
function loadLibrary(): Promise<typeof import('expo-notifications')> {
  return import('expo-notifications');
}

export async function requestNotificationPermission(channelName: string): Promise<boolean> {
  const library = await loadLibrary();
  // Android 13 shows its permission prompt only after a channel exists.
  if (Platform.OS === 'android') {
    await library.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: library.AndroidImportance.HIGH,
    });
  }
  return (await library.requestPermissionsAsync()).granted;
}

async function writeSchedule(notifications: LocalNotification[]): Promise<void> {
  const library = await loadLibrary();
  await library.cancelAllScheduledNotificationsAsync();
  for (const { bookingId, title, body, triggerAt } of notifications) {
    await library.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { bookingId } },
      trigger: {
        type: library.SchedulableTriggerInputTypes.DATE,
        channelId: CHANNEL_ID,
        // The system fires by the device's clock, which may be wrong.
        date: Date.now() + (triggerAt - getServerNow()),
      },
    });
  }
}

let lastUpdate = Promise.resolve();

/** Serializes updates, because interleaved ones would leave duplicate or stale notifications. */
function enqueueUpdate(update: () => Promise<void>): Promise<void> {
  lastUpdate = lastUpdate.then(update).catch((error: unknown) => {
    console.warn('Failed to update local notifications', error);
  });
  return lastUpdate;
}

export function replaceNotifications(notifications: LocalNotification[]): Promise<void> {
  return enqueueUpdate(() => writeSchedule(notifications));
}

/** Removes scheduled notifications and those already delivered. */
export function clearNotifications(): Promise<void> {
  return enqueueUpdate(async () => {
    await writeSchedule([]);
    await (await loadLibrary()).dismissAllNotificationsAsync();
  });
}

/** Calls `onOpen` for each tap, including one that launched the app. Resolves with unsubscribe. */
export async function subscribeToNotifications(
  onOpen: (bookingId: string) => void,
): Promise<() => void> {
  const library = await loadLibrary();
  library.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  function handleResponse(response: ReturnType<typeof library.getLastNotificationResponse>): void {
    const bookingId = response?.notification.request.content.data?.bookingId;
    if (typeof bookingId !== 'string') return;
    library.clearLastNotificationResponse();
    onOpen(bookingId);
  }

  handleResponse(library.getLastNotificationResponse());
  const subscription = library.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
