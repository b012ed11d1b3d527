import { useState, type ReactElement, type ReactNode } from 'react';
import Animated, { FadeInLeft, LinearTransition } from 'react-native-reanimated';

import { useJournal } from '@/stores/journal.store';

const SLIDE = FadeInLeft.duration(300);

/** For whatever moves when rows come and go. */
export const SHIFT = LinearTransition.duration(200);

/** Slides in only for an entry just logged or restored: lists also mount rows as they scroll. */
export function SlideIn({
  entryId,
  children,
}: {
  entryId: string;
  children: ReactNode;
}): ReactElement {
  const [isFresh] = useState(() => useJournal.getState().freshIds.includes(entryId));
  return <Animated.View entering={isFresh ? SLIDE : undefined}>{children}</Animated.View>;
}
