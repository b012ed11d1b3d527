import { useNavigation, useRoute } from '@react-navigation/native';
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

/**
 * Runs `load` while the screen is in view, and again after each commit unless `isLive` is false.
 * Late answers are dropped.
 */
export function useJournalQuery<T>(load: Loader<T>, { isLive = true } = {}): Query<T> {
  const navigation = useNavigation();
  const { key } = useRoute();
  const [state, setState] = useState<{ data?: T; hasFailed: boolean }>({ hasFailed: false });
  const last = useRef<{ load: Loader<T>; revision: number; data: T }>(undefined);
  const running = useRef<AbortController>(undefined);

  const refresh = useCallback(() => {
    const { revision } = useJournal.getState();
    const current = last.current?.revision === revision ? last.current : undefined;
    running.current?.abort();
    if (current?.load === load) return;

    running.current = new AbortController();
    const { signal } = running.current;
    load({ signal, previous: current?.data }).then(
      (data) => {
        if (signal.aborted) return;
        last.current = { load, revision, data };
        setState({ data, hasFailed: false });
      },
      () => {
        if (signal.aborted) return;
        last.current = undefined;
        setState({ hasFailed: true });
      },
    );
  }, [load]);

  // Listeners, not React state: a commit or a change of tab alone need redraw nothing.
  useEffect(() => {
    // A tab counts as in view under a modal, so that it is up to date as the modal closes.
    const refreshInView = (): void => {
      const navigator = navigation.getState();
      if (navigator?.routes[navigator.index]?.key === key) refresh();
    };
    const stops = [
      () => running.current?.abort(),
      navigation.addListener('state', refreshInView),
      useJournal.subscribe((now, before) => {
        if (isLive && now.revision !== before.revision) refreshInView();
      }),
    ];
    refreshInView();
    return () => stops.forEach((stop) => stop());
  }, [refresh, navigation, key, isLive]);

  return { data: state.data, hasFailed: state.hasFailed, retry: refresh };
}
