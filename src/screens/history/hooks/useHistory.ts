import { useCallback, useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { HISTORY_PAGE, loadHistory, type HistoryList } from '@/stores/history.queries';
import { useJournalQuery, type Loader, type Query } from '@/stores/useJournalQuery';
import type { DayTotal, Entry } from '@/types/journal.types';

const DEBOUNCE = 200;

export interface HistoryItem {
  entry: Entry;
  /** On the first row of each day. */
  heading: DayTotal | undefined;
  isLast: boolean;
}

interface History extends Query<HistoryList> {
  items: HistoryItem[];
  loadMore: () => void;
}

function toItems({ entries, totals }: HistoryList): HistoryItem[] {
  return entries.map((entry, index) => ({
    entry,
    heading: entries[index - 1]?.dayKey === entry.dayKey ? undefined : totals[entry.dayKey],
    isLast: entries[index + 1]?.dayKey !== entry.dayKey,
  }));
}

export function useHistory(typed: string): History {
  const [search] = useDebounce(typed.trim(), DEBOUNCE);
  const [wanted, setWanted] = useState({ search, count: HISTORY_PAGE });
  if (wanted.search !== search) setWanted({ search, count: HISTORY_PAGE });

  const load: Loader<HistoryList> = useCallback(
    ({ previous, signal }) => loadHistory(wanted.search, wanted.count, previous, signal),
    [wanted],
  );
  const query = useJournalQuery(load);
  const { data } = query;

  return {
    ...query,
    items: useMemo(() => (data ? toItems(data) : []), [data]),
    loadMore() {
      if (data?.search !== search || data.isComplete) return;
      setWanted({ search, count: data.entries.length + HISTORY_PAGE });
    },
  };
}
