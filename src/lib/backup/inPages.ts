import type { Pace } from '@/types/backup.types';

const PAGE_SIZE = 2000;

/** Goes through a long list a page at a time, so that the job shows progress and can be stopped. */
export async function inPages<Row>(
  rows: readonly Row[],
  pace: Pace,
  onPage: (page: Row[], start: number) => void | Promise<void>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += PAGE_SIZE) {
    await pace(start / rows.length);
    await onPage(rows.slice(start, start + PAGE_SIZE), start);
  }
}
