import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { readsFinished } from '@/queries/client';
import { holdPage } from '@/services/page.service';

import { useTask, type Task } from './useTask';

export interface FormExit extends Task {
  /** Does the work once and closes the form, or keeps it open with the message. */
  finish: Task['run'];
  isAsking: boolean;
  stay: () => void;
  discard: () => void;
}

/** Every way out of a form: saving, and Cancel, Back or a swipe, which ask first if it is dirty. */
export function useFormExit(isDirty: boolean): FormExit {
  const navigation = useNavigation();
  const { run, isBusy, failure } = useTask();
  const [blocked, setBlocked] = useState<NavigationAction | null>(null);
  const isFinished = useRef(false);

  usePreventRemove(isDirty || isBusy, ({ data }) => {
    if (isFinished.current) navigation.dispatch(data.action);
    else if (!isBusy) setBlocked(data.action);
  });
  useEffect(() => (isDirty ? holdPage() : undefined), [isDirty]);

  const runUnlessFinished: Task['run'] = async (what, work) => {
    if (!isFinished.current) await run(what, work);
  };

  return {
    isBusy,
    failure,
    run: runUnlessFinished,
    finish: (what, work) =>
      runUnlessFinished(what, async () => {
        await work();
        // So that the screen beneath is never uncovered with its old figures.
        await readsFinished();
        isFinished.current = true;
        navigation.goBack();
      }),
    isAsking: blocked !== null,
    stay: () => setBlocked(null),
    discard: () => blocked && navigation.dispatch(blocked),
  };
}
