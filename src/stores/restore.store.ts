import { create } from 'zustand';

import type { Finding } from '@/types/backup.types';

export interface Progress {
  label: string;
  percent: number;
}

interface RestoreState {
  /** Null while nothing is under way. */
  progress: Progress | null;
  finding: Finding | null;
  failure: string | null;
}

export const READING = 'Reading the file…';

/** Between files it holds what the screen shows first. */
export const useRestore = create<RestoreState>(() => ({
  progress: { label: READING, percent: 0 },
  finding: null,
  failure: null,
}));
