import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { freshFormFacts } from '@/queries/form.queries';

/** Does the work each time that `isDue` has held for `pause` milliseconds. */
function useAfterPause(isDue: boolean, pause: number, work: () => unknown): void {
  const start = useEffectEvent(work);
  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(() => start(), pause);
    return () => clearTimeout(timer);
  }, [isDue, pause]);
}

/** All that is done before it is asked for, while no form is open. */
export function WorkAhead({ navigation }: Pick<BottomTabBarProps, 'navigation'>): null {
  const isReading = useIsFetching({ type: 'active' }) > 0;
  const isUncovered = useIsFocused();
  const isAtRest = isUncovered && !isReading;
  const [hasTabs, setHasTabs] = useState(false);

  useAfterPause(isAtRest, 500, freshFormFacts);
  useAfterPause(isUncovered, 500, () => navigation.preload('Entry', {}));
  useAfterPause(isAtRest && !hasTabs, 1000, () => {
    navigation.preload('History');
    navigation.preload('Settings');
    setHasTabs(true);
  });
  return null;
}
