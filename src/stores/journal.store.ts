import { create } from 'zustand';

import type { BackDated } from '@/lib/time/choice';
import { openStorage } from '@/services/storage/storage.service';
import type { JournalStorage, Repositories, Work } from '@/services/storage/storage.types';
import type { Clock } from '@/types/time.types';

import { refreshClock } from './clock.store';

interface JournalState {
  storage: JournalStorage | null;
  /** Raised by each commit. Screens query again on it, so nothing keeps a patched copy. */
  revision: number;
  /** The zone that the stored day keys are known to be in. */
  keyedZone: string | null;
  /** The entries last added or restored, which slide in. */
  freshIds: string[];
  backDated: BackDated | null;
}

export const useJournal = create<JournalState>(() => ({
  storage: null,
  revision: 0,
  keyedZone: null,
  freshIds: [],
  backDated: null,
}));

function storage(): JournalStorage {
  const open = useJournal.getState().storage;
  if (!open) throw new Error('The journal is not open');
  return open;
}

function raiseRevision(change: Partial<JournalState>): void {
  useJournal.setState(({ revision }) => ({ ...change, revision: revision + 1 }));
}

export async function openJournal(): Promise<void> {
  useJournal.setState({ storage: await openStorage() });
}

export function read<T>(work: Work<T>): Promise<T> {
  return storage().read(work);
}

/** One transaction on a fresh clock. It first settles the zone, so day keys are never mixed. */
export async function commit<T>(
  work: (repositories: Repositories, clock: Clock) => Promise<T>,
): Promise<T> {
  const clock = refreshClock();
  const result = await storage().write(async (repositories) => {
    await repositories.entries.moveToZone(clock.zone);
    return work(repositories, clock);
  });
  raiseRevision({ keyedZone: clock.zone });
  return result;
}

export async function eraseJournal(): Promise<void> {
  await storage().erase();
  raiseRevision({ freshIds: [], backDated: null });
}
