import type { DayTotal, Entry } from '@/types/journal.types';
import type { DayKey } from '@/types/time.types';

import { read } from './journal.store';

export const HISTORY_PAGE = 60;
const LONGEST_READ = 500;

export interface HistoryList {
  search: string;
  entries: Entry[];
  /** Of whole days, also during a search. */
  totals: Record<DayKey, DayTotal>;
  isComplete: boolean;
}

function extend(list: HistoryList, limit: number): Promise<HistoryList> {
  return read(async ({ entries }) => {
    const { search } = list;
    const page = await entries.list({ order: 'newest', search, after: list.entries.at(-1), limit });
    const totals = await entries.totalsOn([...new Set(page.map(({ dayKey }) => dayKey))]);
    return {
      search,
      entries: [...list.entries, ...page],
      totals: { ...list.totals, ...Object.fromEntries(totals.map((day) => [day.dayKey, day])) },
      isComplete: page.length < limit,
    };
  });
}

/** The newest `count` matches, going on from `previous` where that was the same search. */
export async function loadHistory(
  search: string,
  count: number,
  previous?: HistoryList,
  signal?: AbortSignal,
): Promise<HistoryList> {
  let list =
    previous?.search === search ? previous : { search, entries: [], totals: {}, isComplete: false };
  while (!list.isComplete && list.entries.length < count && !signal?.aborted) {
    list = await extend(list, Math.min(count - list.entries.length, LONGEST_READ));
  }
  return list;
}
