import { useDebounce } from 'use-debounce';

import { parseSearch } from '@/lib/validation';
import { useHistoryPages, type HistoryPage } from '@/queries/history.queries';
import type { DayTotal, Entry } from '@/types/journal.types';

import { useSteadyEntries, type SteadyEntries } from './useSteadyEntries';

const DEBOUNCE = 200;

export interface EntryItem {
  entry: Entry;
  isFirst: boolean;
  isLast: boolean;
}

/** The month's card comes first, and a day's total heads its entries. */
export type HistoryItem = { key: string } & (
  { month: DayTotal[] } | { total: DayTotal } | { row: EntryItem }
);

interface History extends Omit<SteadyEntries, 'entries'> {
  /** The search that the items answer. Undefined until there is an answer. */
  search: string | undefined;
  items: HistoryItem[];
  /** The places of the day totals among the items. */
  headings: number[];
  refusal: string | undefined;
  isError: boolean;
  refetch: () => unknown;
  loadMore: () => Promise<void>;
}

function toItems(pages: HistoryPage[], entries: Entry[]): HistoryItem[] {
  const totals = new Map(pages.flatMap((page) => page.totals).map((day) => [day.dayKey, day]));
  const items = entries.flatMap((entry, index): HistoryItem[] => {
    const isFirst = entries[index - 1]?.dayKey !== entry.dayKey;
    const isLast = entries[index + 1]?.dayKey !== entry.dayKey;
    const item = { key: entry.id, row: { entry, isFirst, isLast } };
    const total = isFirst && totals.get(entry.dayKey);
    return total ? [{ key: total.dayKey, total }, item] : [item];
  });
  const month = pages[0]?.month;
  return month && items.length > 0 ? [{ key: 'month', month }, ...items] : items;
}

export function useHistory(typed: string): History {
  const parsed = parseSearch(typed);
  const [search] = useDebounce(parsed.ok ? parsed.value : '', DEBOUNCE);
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useHistoryPages(search);

  const pages = parsed.ok ? data?.pages : undefined;
  const answered = pages?.[0]?.search;
  const { entries, ...steady } = useSteadyEntries(
    pages?.flatMap((page) => page.entries) ?? [],
    answered,
  );
  const items = toItems(pages ?? [], entries);

  return {
    ...steady,
    search: answered,
    items,
    headings: items.flatMap((item, index) => ('total' in item ? index : [])),
    refusal: parsed.ok ? undefined : parsed.message,
    isError,
    refetch,
    async loadMore() {
      if (!hasNextPage) return;
      // It would cancel a refresh that is under way. Told not to, it only waits for that one.
      const count = pages?.length;
      const { data: after } = await fetchNextPage({ cancelRefetch: false });
      if (after?.pages.length === count) await fetchNextPage({ cancelRefetch: false });
    },
  };
}
