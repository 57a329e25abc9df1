import { useEffect, useState, type ReactNode } from 'react';
import { Animated, type DimensionValue } from 'react-native';

import { USE_NATIVE_DRIVER } from '@/constants/motion';
import { radius as radii } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

const FADE = { duration: 800, useNativeDriver: USE_NATIVE_DRIVER, isInteraction: false };

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  /** Replaces `height`, for a photo. */
  aspectRatio?: number;
  radius?: keyof typeof radii;
}

export function Skeleton({
  width = '100%',
  height = 16,
  aspectRatio,
  radius = 'sm',
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const animation = Animated.loop(
      Animated.sequence([
        Animated.timing(opacity, { ...FADE, toValue: 0.45 }),
        Animated.timing(opacity, { ...FADE, toValue: 1 }),
      ]),
    );
    animation.start();
    return () => animation.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, opacity, borderRadius: radii[radius], backgroundColor: colors.line },
        aspectRatio ? { aspectRatio } : { height },
      ]}
    />
  );
}
