import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True on a small phone, and on a larger one whose text size leaves as little room on a line. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH * fontScale;
}
