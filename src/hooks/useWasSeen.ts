import { useDeferredValue, useState } from 'react';

import { useIsInView } from '@/queries/useIsInView';

/** False until just after this tab's first frame in view. Till then, one screenful is enough. */
export function useWasSeen(): boolean {
  const isInView = useIsInView();
  const [wasSeen, setWasSeen] = useState(isInView);
  if (isInView && !wasSeen) setWasSeen(true);
  return useDeferredValue(wasSeen, false);
}
