import { useDeferredValue, type ReactNode } from 'react';

import { useIsInView } from '@/queries/useIsInView';

import { WhenOpen } from './WhenOpen';

/** A screen that is drawn ahead is drawn in slices, so that a tap never waits for it. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  const isInView = useIsInView();
  const isDue = useDeferredValue(true, isInView);
  return (isDue || isInView) && <WhenOpen>{children}</WhenOpen>;
}
