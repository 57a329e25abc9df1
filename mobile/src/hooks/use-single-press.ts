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

/** Makes a double tap call `onPress` once. */
export function useSinglePress(onPress: PressHandler | undefined): SinglePress {
  const [state, setState] = useState<'idle' | 'debouncing' | 'pending'>('idle');

  useEffect(() => {
    if (state !== 'debouncing') return;
    const timer = setTimeout(() => setState('idle'), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [state]);

  function handlePress(): void {
    const result = onPress?.();
    if (result instanceof Promise) {
      setState('pending');
      void result.finally(() => setState('idle'));
    } else {
      setState('debouncing');
    }
  }

  return { handlePress, isLocked: state !== 'idle', isPending: state === 'pending' };
}
