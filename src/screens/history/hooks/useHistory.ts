import { useDebounce } from 'use-debounce';

import { parseSearch } from '@/lib/validation';
import { useHistoryPages, type HistoryPage } from '@/queries/history.queries';
import { useArrivals } from '@/stores/arrivals.store';
import { useUndos } from '@/stores/undo.store';
import type { DayTotal, Entry } from '@/types/journal.types';

const DEBOUNCE = 200;

export interface EntryItem {
  entry: Entry;
  isFirst: boolean;
  isLast: boolean;
}

/** A day's total heads its entries. */
export type HistoryItem = DayTotal | EntryItem;

interface History {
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

function toItems(pages: HistoryPage[], leftOut: string[] | null): HistoryItem[] {
  const totals = new Map(pages.flatMap((page) => page.totals).map((day) => [day.dayKey, day]));
  const entries = pages.flatMap((page) => page.entries).filter(({ id }) => !leftOut?.includes(id));
  return entries.flatMap((entry, index) => {
    const isFirst = entries[index - 1]?.dayKey !== entry.dayKey;
    const item = { entry, isFirst, isLast: entries[index + 1]?.dayKey !== entry.dayKey };
    const heading = isFirst && totals.get(entry.dayKey);
    return heading ? [heading, item] : [item];
  });
}

export function useHistory(typed: string): History {
  const parsed = parseSearch(typed);
  const [search] = useDebounce(parsed.ok ? parsed.value : '', DEBOUNCE);
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useHistoryPages(search);

  // What was logged again waits for its toasts to go, so that no row moves under the finger.
  const isHolding = useUndos(({ undos }) => undos.some(({ kind }) => kind === 'again'));
  const waitingIds = useArrivals((arrivals) => arrivals.waitingIds);
  const pages = parsed.ok ? data?.pages : undefined;
  const items = toItems(pages ?? [], isHolding ? waitingIds : null);

  return {
    search: pages?.[0]?.search,
    items,
    headings: items.flatMap((item, index) => ('entry' in item ? [] : index)),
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
