import { startTransition, useRef, useState } from 'react';

export interface Task {
  isBusy: boolean;
  failure: string | null;
  /** Ignored while an earlier run is under way. */
  run: (work: () => Promise<void>, failureMessage: string) => Promise<void>;
}

export function useTask(): Task {
  const [state, setState] = useState<Omit<Task, 'run'>>({ isBusy: false, failure: null });
  // State would come too late for a second tap in the same frame.
  const isRunning = useRef(false);

  const run: Task['run'] = async (work, failureMessage) => {
    if (isRunning.current) return;
    isRunning.current = true;
    // The work need not wait for the screen to show that it is busy.
    startTransition(() => setState({ isBusy: true, failure: null }));
    const failure = await work().then(
      () => null,
      () => failureMessage,
    );
    isRunning.current = false;
    setState({ isBusy: false, failure });
  };

  return { ...state, run };
}
