import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useTask, type Task } from './useTask';

export interface FormExit extends Omit<Task, 'run'> {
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

  return {
    isBusy,
    failure,
    finish: (work, failureMessage) =>
      run(async () => {
        if (isFinished.current) return;
        await work();
        isFinished.current = true;
        navigation.goBack();
      }, failureMessage),
    isAsking: blocked !== null,
    stay: () => setBlocked(null),
    discard: () => blocked && navigation.dispatch(blocked),
  };
}
