import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

type Rewinding = ScrollViewProps & { ref: RefObject<ScrollView | null> };

/** The props of a scroll view that returns to its start when `subject` changes. */
export function useRewind(subject: string, onLeaveStart?: () => void): Rewinding {
  const ref = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  useEffect(() => {
    if (isScrolled.current) ref.current?.scrollTo({ x: 0, y: 0, animated: false });
  }, [subject]);
  return {
    ref,
    scrollEventThrottle: 100,
    onScroll({ nativeEvent: { contentOffset } }) {
      isScrolled.current = contentOffset.x + contentOffset.y > 0;
      if (isScrolled.current) onLeaveStart?.();
    },
  };
}
