import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useReducedMotion } from '@/hooks/use-reduced-motion';

/** A stack without the native header: each screen draws its own. */
export function AppStack(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    />
  );
}
