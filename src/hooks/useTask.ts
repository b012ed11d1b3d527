import { useRef, useState } from 'react';

import { tryTo } from '@/actions/attempt';

export interface Task {
  isBusy: boolean;
  failure: string | null;
  /** `what` completes "Couldn't …". Ignored while an earlier run is under way. */
  run: (what: string, work: () => Promise<unknown>) => Promise<void>;
}

export function useTask(): Task {
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  // State would come too late for a second tap in the same frame.
  const isRunning = useRef(false);

  const run: Task['run'] = async (what, work) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setFailure(null);
    const outcome = await tryTo(what, work);
    isRunning.current = false;
    setIsBusy(false);
    setFailure(outcome);
  };

  return { isBusy, failure, run };
}
