import type { Entry } from './journal.types';

export type ExportPeriod = 'week' | 'month' | 'all';
export type ExportFormat = 'csv' | 'pdf';

/** Takes entries a page at a time, oldest first, so that a long export never blocks the screen. */
export interface DocumentWriter {
  add(entries: Entry[]): void;
  finish(): string;
}
