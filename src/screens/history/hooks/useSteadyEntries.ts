import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Entry } from '@/types/journal.types';

export interface SteadyEntries {
  entries: Entry[];
  /** How many are kept out. */
  waiting: number;
  /** Keeps new entries out from now on. */
  hold: () => void;
  release: () => void;
}

/**
 * "Log again" adds a row above the one tapped, which would move every row under the finger. So new
 * ones wait until the user asks for them, searches anew or leaves the list.
 */
export function useSteadyEntries(all: Entry[], search: string | undefined): SteadyEntries {
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ search?: string; ids?: Set<string> } | null>(null);
  if (held && held.search !== search) setHeld(null);
  else if (held && !held.ids) setHeld({ search, ids: new Set(all.map(({ id }) => id)) });
  useEffect(() => navigation.addListener('blur', () => setHeld(null)), [navigation]);

  // What follows the last row that was there has only been scrolled to.
  const last = all.findLastIndex(({ id }) => held?.ids?.has(id));
  const entries = all.filter(({ id }, place) => place > last || held?.ids?.has(id));
  return {
    entries,
    waiting: all.length - entries.length,
    hold: () => setHeld((before) => before ?? { search }),
    release: () => setHeld(null),
  };
}
