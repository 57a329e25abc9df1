import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { useReducedMotion } from '@/hooks/use-reduced-motion';

interface SectionScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** The `onLayout` of a direct child of the scroll view. */
  measureSection: (event: LayoutChangeEvent) => void;
  scrollToEdge: (edge: 'top' | 'bottom') => void;
}

/** Brings an invalid group of chips into view. Unlike a text field, it takes no focus on submit. */
export function useSectionScroll(): SectionScroll {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const edgeOffsets = useRef({ top: 0, bottom: 0 });

  function measureSection({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    edgeOffsets.current = { top: layout.y, bottom: layout.y + layout.height };
  }

  function scrollToEdge(edge: 'top' | 'bottom'): void {
    scrollRef.current?.scrollTo({ y: edgeOffsets.current[edge], animated: !isMotionReduced });
  }

  return { scrollRef, measureSection, scrollToEdge };
}
