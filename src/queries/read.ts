import type { EntryQuery, Work } from '@/services/storage/storage.types';
import { openedStorage } from '@/stores/journal.store';
import type { Entry } from '@/types/journal.types';

/** One turn of the journal's queue. */
export function read<T>(work: Work<T>): Promise<T> {
  return openedStorage().read(work);
}

/**
 * A long read, queued a page at a time so that a save never waits behind all of it. It rejects
 * once `signal` is aborted, so that part of the entries can never pass for all of them.
 */
export async function readPages(
  { limit = Infinity, ...query }: Omit<EntryQuery, 'after'>,
  onPage: (entries: Entry[]) => void,
  signal: AbortSignal,
  pageSize = 1000,
): Promise<void> {
  let after: Entry | undefined;
  let count = 0;
  do {
    const page = await read(({ entries }) => entries.list({ ...query, after, limit: pageSize }));
    if (signal.aborted) throw new Error('The read was cancelled');
    onPage(page);
    count += pageSize;
    after = page[pageSize - 1];
  } while (after && count < limit);
}
