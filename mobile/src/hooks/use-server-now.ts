import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getServerNow, subscribeToServerClock } from '@/services/server-clock';

export { getServerNow };

/** `getServerNow()`, updated every `intervalMs`, on a clock correction and on app focus. */
export function useServerNow(intervalMs: number): number {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const updateNow = (): void => setNow(getServerNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribeFromClock = subscribeToServerClock(updateNow);
    // Timers are suspended while the app is in the background.
    const unsubscribeFromFocus = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribeFromClock();
      unsubscribeFromFocus();
    };
  }, [intervalMs]);

  return now;
}
