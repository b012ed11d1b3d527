import type { ReactNode } from 'react';

import { useIsOpen } from '@/stores/startup.store';

/** The navigators are built while the journal opens. What they show waits in here. */
export function WhenOpen({ children }: { children: ReactNode }): ReactNode {
  return useIsOpen() ? children : null;
}
