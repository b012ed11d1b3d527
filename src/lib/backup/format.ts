// The backup is a stored format: see docs/backup.md before changing what is written or read.
import type { Refusal } from '@/types/backup.types';

export const FORMAT = 'offline-food-journal-backup';
export const VERSION = 1;

/** What decoding leaves in place of bytes that are not text. */
export const GARBLED = '\ufffd';

/** Far more than a lifetime's entries, and few enough for a phone's memory. */
export const MAX_ROWS = 500_000;
export const TOO_MANY_ROWS = `This file is over the limit of ${MAX_ROWS} rows.`;

export const refuseFile = (message: string): Refusal => ({ kind: 'refused', message });
