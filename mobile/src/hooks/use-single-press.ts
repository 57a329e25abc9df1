import { useEffect, useState } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';

/** May return a promise, in which case the control stays locked until it settles. */
export type PressHandler = () => unknown;

interface SinglePress {
  handlePress: () => void;
  /** Pass to the control's `disabled` prop. */
  isLocked: boolean;
  isPending: boolean;
}

/** Makes a double tap call `onPress` once, even if its promise settles between the two taps. */
export function useSinglePress(onPress: PressHandler | undefined): SinglePress {
  const [isDebouncing, setIsDebouncing] = useState(false);
  const [isPending, setIsPending] = useState(false);

  useEffect(() => {
    if (!isDebouncing) return;
    const timer = setTimeout(() => setIsDebouncing(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isDebouncing]);

  function handlePress(): void {
    setIsDebouncing(true);
    const result = onPress?.();
    if (result instanceof Promise) {
      setIsPending(true);
      void result.finally(() => setIsPending(false));
    }
  }

  return { handlePress, isLocked: isDebouncing || isPending, isPending };
}
