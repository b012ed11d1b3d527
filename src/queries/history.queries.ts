import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { DayTotal, Entry } from '@/types/journal.types';

import { read } from './read';
import { useIsInView } from './useIsInView';

const PAGE_SIZE = 60;

export interface HistoryPage {
  search: string;
  entries: Entry[];
  /** Of whole days, also during a search. */
  totals: DayTotal[];
}

export function loadHistoryPage(search: string, after?: Entry): Promise<HistoryPage> {
  return read(async ({ entries }) => {
    const page = await entries.list({ order: 'newest', search, after, limit: PAGE_SIZE });
    const totals = await entries.totalsOn([...new Set(page.map(({ dayKey }) => dayKey))]);
    return { search, entries: page, totals };
  });
}

/** While another search loads, the last one stays. */
export function useHistoryPages(search: string): UseInfiniteQueryResult<InfiniteData<HistoryPage>> {
  return useInfiniteQuery({
    queryKey: ['history', search],
    queryFn: ({ pageParam }) => loadHistoryPage(search, pageParam),
    initialPageParam: undefined as Entry | undefined,
    getNextPageParam: ({ entries }) => entries[PAGE_SIZE - 1],
    placeholderData: keepPreviousData,
    enabled: useIsInView(),
  });
}
