// The backup is a stored format: see docs/backup.md before changing what is written or read.
import type { Refusal } from '@/types/backup.types';

export const FORMAT = 'offline-food-journal-backup';
export const VERSION = 1;

/** Far more than a lifetime's entries, and few enough for a phone's memory. */
export const MAX_ROWS = 500_000;
export const TOO_MANY_ROWS = `This file is over the limit of ${MAX_ROWS} rows.`;
/** More than the largest backup has. */
export const MAX_VALUES = 6_000_000;
export const TOO_MANY_VALUES = `This file is over the limit of ${MAX_VALUES} values.`;

/** Parsing takes many times a mark's size in memory, so the marks are counted first. */
export function hasMoreThan(limit: number, mark: string, text: string): boolean {
  let count = 0;
  for (let at = text.indexOf(mark); at !== -1; at = text.indexOf(mark, at + 1)) {
    if (++count > limit) return true;
  }
  return false;
}

export const refuseFile = (message: string): Refusal => ({ kind: 'refused', message });
