// The backup is a stored format: see docs/backup.md before changing what is written or read.
import type { Refusal } from '@/types/backup.types';

export const FORMAT = 'offline-food-journal-backup';
export const VERSION = 1;

/** What decoding leaves in place of bytes that are not text. */
export const GARBLED = '\ufffd';

export const refuseFile = (message: string): Refusal => ({ kind: 'refused', message });
