import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { lastMonth } from '@/lib/month';
import { useClock } from '@/stores/clock.store';
import type { DayTotal, Entry } from '@/types/journal.types';

import { read } from './read';
import { useIsInView } from './useIsInView';

const PAGE_SIZE = 60;

export interface HistoryPage {
  search: string;
  entries: Entry[];
  /** Of whole days, also during a search. */
  totals: DayTotal[];
  /** Those of the last 30 days. They come with the top of the list, so that its rows never shift. */
  month?: DayTotal[];
}

export function loadHistoryPage(search: string, after?: Entry): Promise<HistoryPage> {
  return read(async ({ entries }) => {
    const page = await entries.list({ order: 'newest', search, after, limit: PAGE_SIZE });
    const [totals, month] = await Promise.all([
      entries.totalsOn([...new Set(page.map(({ dayKey }) => dayKey))]),
      search || after ? undefined : entries.totals(lastMonth(useClock.getState().today)),
    ]);
    return { search, entries: page, totals, month };
  });
}

/** While another search loads, the last one stays. */
export function useHistoryPages(search: string): UseInfiniteQueryResult<InfiniteData<HistoryPage>> {
  const isInView = useIsInView();
  return useInfiniteQuery({
    queryKey: ['history', search, useClock((clock) => clock.today)],
    queryFn: ({ pageParam }) => loadHistoryPage(search, pageParam),
    initialPageParam: undefined as Entry | undefined,
    getNextPageParam: ({ entries }) => entries[PAGE_SIZE - 1],
    placeholderData: keepPreviousData,
    // The tab may be preloaded, and then reads its first page out of sight.
    enabled: ({ state }) => isInView || state.data === undefined,
  });
}
