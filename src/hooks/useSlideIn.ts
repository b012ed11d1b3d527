import { useEffect, useState } from 'react';
import { FadeInLeft, LinearTransition } from 'react-native-reanimated';

import { markSeen, useArrivals } from '@/stores/arrivals.store';

const SLIDE = FadeInLeft.duration(300);

/** For whatever moves when rows come and go. */
export const SHIFT = LinearTransition.duration(200);

/** The entering animation of an entry just logged or restored. Lists also mount rows as they scroll. */
export function useSlideIn(entryId: string): typeof SLIDE | undefined {
  const [isFresh] = useState(() => useArrivals.getState().freshIds.includes(entryId));
  useEffect(() => {
    if (isFresh) markSeen(entryId);
  }, [isFresh, entryId]);
  return isFresh ? SLIDE : undefined;
}
