import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Animated, Easing, PanResponder, type GestureResponderHandlers } from 'react-native';

import { TRANSITION_DURATION_MS, USE_NATIVE_DRIVER } from '@/constants/motion';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

const ENTRY_OFFSET = 320;
const DRAG_THRESHOLD = 6;
const DISMISS_DISTANCE = 96;

interface SheetMotion {
  translateY: Animated.Value;
  backdropOpacity: Animated.AnimatedInterpolation<number>;
  dragHandlers: GestureResponderHandlers;
}

/** Slides a sheet in on mount, and calls `onDismiss` after a downward drag. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));
  // A new PanResponder would reset a drag in progress, so it reads the callback from a ref.
  const onDismissRef = useRef(onDismiss);
  useEffect(() => {
    onDismissRef.current = onDismiss;
  });

  const slideOpen = useCallback(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
      easing: Easing.out((progress) => Easing.cubic(progress)),
      useNativeDriver: USE_NATIVE_DRIVER,
    }).start();
  }, [translateY, isMotionReduced]);
  useEffect(slideOpen, [slideOpen]);

  return useMemo(() => {
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onMoveShouldSetPanResponder: (_, gesture) => gesture.dy > DRAG_THRESHOLD,
      onPanResponderMove: (_, gesture) => translateY.setValue(Math.max(0, gesture.dy)),
      onPanResponderRelease: (_, gesture) => {
        if (gesture.dy > DISMISS_DISTANCE) onDismissRef.current();
        slideOpen();
      },
      onPanResponderTerminate: slideOpen,
    });
    const backdropOpacity = translateY.interpolate({
      inputRange: [0, ENTRY_OFFSET],
      outputRange: [1, 0],
      extrapolate: 'clamp',
    });
    return { translateY, backdropOpacity, dragHandlers: panHandlers };
  }, [translateY, slideOpen]);
}
