import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

import { useIsSettled } from '@/hooks/useIsSettled';
import { useNewestPageKept } from '@/queries/history.queries';
import { useIsOpen } from '@/stores/startup.store';

const PAUSE = 1000;

/**
 * Turns true, in slices, once the user has lingered on the tabs: the time to draw the heavy ones out
 * of sight. Opening a form puts it off, so that logging a meal never waits for it.
 */
export function useDrawsAhead(): boolean {
  const isOpen = useIsOpen();
  const isUncovered = useIsFocused() && isOpen;
  const [isDue, setIsDue] = useState(false);
  const [drawsAhead, setDrawsAhead] = useState(false);
  if (isDue && isUncovered && !drawsAhead) setDrawsAhead(true);
  useNewestPageKept(useIsSettled(isOpen) && isOpen && !drawsAhead);

  useEffect(() => {
    if (!isUncovered || drawsAhead) return;
    const timer = setTimeout(() => startTransition(() => setIsDue(true)), PAUSE);
    return () => {
      clearTimeout(timer);
      setIsDue(false);
    };
  }, [isUncovered, drawsAhead]);

  return drawsAhead;
}
