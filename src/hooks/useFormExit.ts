import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { Mutex } from 'async-mutex';
import { useEffect, useRef, useState } from 'react';

import { readsFinished } from '@/queries/client';
import { holdPage } from '@/services/page.service';

import { useTask, type Task } from './useTask';

export interface FormExit extends Omit<Task, 'run'> {
  /** Work runs in the order of the taps. A failure drops what was waiting, so its message stays. */
  run: (what: string, work: () => Promise<unknown>) => void;
  /** Closes without asking. Work that is still waiting is dropped. */
  close: () => Promise<void>;
  /** Does the work and closes, or stays open with the message. */
  finish: FormExit['run'];
  isAsking: boolean;
  stay: () => void;
  discard: () => void;
}

/** Every way out of a form: saving, and Cancel, Back or a swipe, which ask first if it is dirty. */
export function useFormExit(isDirty: boolean): FormExit {
  const navigation = useNavigation();
  const { run, isBusy, failure } = useTask();
  const [blocked, setBlocked] = useState<NavigationAction | null>(null);
  const [queue] = useState(() => new Mutex());
  const isClosed = useRef(false);
  const failures = useRef(0);

  usePreventRemove(isDirty || isBusy, ({ data }) => {
    if (isClosed.current) navigation.dispatch(data.action);
    else if (!isBusy) setBlocked(data.action);
  });
  useEffect(() => (isDirty ? holdPage() : undefined), [isDirty]);

  const enqueue: FormExit['run'] = (what, work) => {
    const failuresBefore = failures.current;
    const counted = (): Promise<unknown> =>
      work().catch((error: unknown) => {
        failures.current += 1;
        return Promise.reject(error);
      });
    void queue.runExclusive(async () => {
      if (!isClosed.current && failures.current === failuresBefore) await run(what, counted);
    });
  };

  const close = async (): Promise<void> => {
    // So that the screen beneath is never uncovered with its old figures.
    await readsFinished();
    isClosed.current = true;
    navigation.goBack();
  };

  return {
    isBusy,
    failure,
    run: enqueue,
    close,
    finish: (what, work) => enqueue(what, () => work().then(close)),
    isAsking: blocked !== null,
    stay: () => setBlocked(null),
    discard: () => blocked && navigation.dispatch(blocked),
  };
}
