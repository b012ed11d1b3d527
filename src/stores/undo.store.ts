import { create } from 'zustand';

import type { Repositories } from '@/services/storage/storage.types';

export type UndoStep = (repositories: Repositories) => Promise<void>;

export interface PendingUndo {
  id: number;
  /** Deletions join each other, as do removals. A change of a favorite and a log never join. */
  kind: 'log' | 'again' | 'deletion' | 'removal' | 'change';
  message: string;
  /** They hold the only copy of what was deleted, and run in one transaction. */
  steps: UndoStep[];
  status: 'offered' | 'running' | 'failed';
  /** Why it failed. */
  failure?: string;
}

/** Oldest first. Toasts only show these. */
export const useUndos = create<{ undos: PendingUndo[] }>(() => ({ undos: [] }));

/** Whether it takes back a one-tap log, which loses nothing if it is dropped early. */
export function isLog({ kind }: PendingUndo): boolean {
  return kind === 'log' || kind === 'again';
}

export function findUndo(matches: (undo: PendingUndo) => boolean): PendingUndo | undefined {
  return useUndos.getState().undos.find(matches);
}

export function putUndo(undo: PendingUndo): void {
  useUndos.setState(({ undos }) => ({
    undos: [...undos.filter(({ id }) => id !== undo.id), undo],
  }));
}

export function dropUndo(id: number): void {
  useUndos.setState(({ undos }) => ({ undos: undos.filter((undo) => undo.id !== id) }));
}
