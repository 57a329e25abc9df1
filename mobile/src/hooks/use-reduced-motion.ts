import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotionStore = create(() => ({ isReduced: false }));

function setReducedMotion(isReduced: boolean): void {
  useMotionStore.setState({ isReduced });
}

// The platform reports this setting asynchronously. Reading it once at start-up gives each
// component the right value on its first render.
void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);

export function useReducedMotion(): boolean {
  return useMotionStore((state) => state.isReduced);
}
