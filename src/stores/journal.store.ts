import { create } from 'zustand';

import type { JournalStorage } from '@/services/storage/storage.types';

interface JournalState {
  storage: JournalStorage | null;
  /** The zone that the stored day keys are known to be in. */
  keyedZone: string | null;
  /** Counts each "Delete all data". The tabs have it as their key, so they start afresh. */
  erasures: number;
}

export const useJournal = create<JournalState>(() => ({
  storage: null,
  keyedZone: null,
  erasures: 0,
}));

export function openedStorage(): JournalStorage {
  const { storage } = useJournal.getState();
  if (!storage) throw new Error('The journal is not open');
  return storage;
}
