import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useJournal } from './journal.store';

interface LoadContext<T> {
  /** Aborted once the answer is no longer wanted. */
  signal: AbortSignal;
  /** The last answer, if nothing was committed since. */
  previous: T | undefined;
}

export type Loader<T> = (context: LoadContext<T>) => Promise<T>;

export interface Query<T> {
  /** The last answer stays until the next one arrives. */
  data: T | undefined;
  hasFailed: boolean;
  retry: () => void;
}

/** Runs `load` while the screen is in view, and again after each commit. Late answers are dropped. */
export function useJournalQuery<T>(load: Loader<T>): Query<T> {
  const revision = useJournal((journal) => journal.revision);
  const isFocused = useIsFocused();
  const [state, setState] = useState<{ data?: T; hasFailed: boolean }>({ hasFailed: false });
  const [attempt, setAttempt] = useState(0);
  const last = useRef<{ revision: number; data: T }>(undefined);

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    const { signal } = controller;
    const previous = last.current?.revision === revision ? last.current.data : undefined;
    load({ signal, previous }).then(
      (data) => {
        if (signal.aborted) return;
        last.current = { revision, data };
        setState({ data, hasFailed: false });
      },
      () => {
        if (!signal.aborted) setState({ hasFailed: true });
      },
    );
    return () => controller.abort();
  }, [load, revision, isFocused, attempt]);

  const retry = useCallback(() => setAttempt((count) => count + 1), []);
  return { data: state.data, hasFailed: state.hasFailed, retry };
}
