import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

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

/**
 * Runs `load` while the screen is in view, and again after each commit unless `isLive` is false.
 * Late answers are dropped.
 */
export function useJournalQuery<T>(load: Loader<T>, { isLive = true } = {}): Query<T> {
  const navigation = useNavigation();
  const { key } = useRoute();
  const [state, setState] = useState<{ data?: T; hasFailed: boolean }>({ hasFailed: false });
  const [attempt, setAttempt] = useState(0);
  const last = useRef<{ revision: number; data: T }>(undefined);

  // Listeners, not React state: a commit or a change of tab alone need redraw nothing.
  useEffect(() => {
    let asked: { revision: number; controller: AbortController } | undefined;

    const refresh = (): void => {
      const { revision } = useJournal.getState();
      const navigator = navigation.getState();
      // A tab counts as in view under a modal, so that it is up to date as the modal closes.
      const isInView = navigator?.routes[navigator.index]?.key === key;
      if (!isInView || (asked && (asked.revision === revision || !isLive))) return;

      asked?.controller.abort();
      asked = { revision, controller: new AbortController() };
      const { signal } = asked.controller;
      const previous = last.current?.revision === revision ? last.current.data : undefined;
      load({ signal, previous }).then(
        (data) => {
          if (signal.aborted) return;
          last.current = { revision, data };
          setState({ data, hasFailed: false });
        },
        () => signal.aborted || setState({ hasFailed: true }),
      );
    };

    const stops = [
      navigation.addListener('state', refresh),
      useJournal.subscribe(refresh),
      () => asked?.controller.abort(),
    ];
    refresh();
    return () => stops.forEach((stop) => stop());
  }, [load, navigation, key, isLive, attempt]);

  return { data: state.data, hasFailed: state.hasFailed, retry: () => setAttempt(attempt + 1) };
}
