import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'zoji.server-clock-offset';

/** A smaller change of the offset is network jitter, not worth a render or a disk write. */
const JITTER_MS = 1000;

const listeners = new Set<() => void>();
/** Server time minus device time. */
let offsetMs = 0;
let storedOffsetMs = 0;

/** The server's current time in epoch milliseconds, however wrong the device's clock is. */
export function getServerNow(): number {
  return Date.now() + offsetMs;
}

export function syncServerClock(serverTime: string): void {
  offsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(offsetMs - storedOffsetMs) < JITTER_MS) return;

  storedOffsetMs = offsetMs;
  listeners.forEach((listener) => listener());
  AsyncStorage.setItem(STORAGE_KEY, String(offsetMs)).catch((error: unknown) => {
    console.warn('Failed to persist the server clock offset', error);
  });
}

export async function restoreServerClock(): Promise<void> {
  storedOffsetMs = Number(await AsyncStorage.getItem(STORAGE_KEY)) || 0;
  offsetMs = storedOffsetMs;
}

/** Calls `listener` when the clock is corrected. Returns the function that unsubscribes. */
export function subscribeToServerClock(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
