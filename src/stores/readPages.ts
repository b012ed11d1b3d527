import type { Repositories } from '@/services/storage/storage.types';

import { read } from './journal.store';

const PAGE_SIZE = 1000;

/** A long read, queued a page at a time so that a save never waits behind all of it. */
export async function readPages<Row>(
  fetchPage: (repositories: Repositories, after: Row | undefined, limit: number) => Promise<Row[]>,
  onPage: (rows: Row[]) => void,
  signal?: AbortSignal,
): Promise<void> {
  let rows: Row[] = [];
  do {
    const after = rows.at(-1);
    rows = await read((repositories) => fetchPage(repositories, after, PAGE_SIZE));
    onPage(rows);
  } while (rows.length === PAGE_SIZE && !signal?.aborted);
}
