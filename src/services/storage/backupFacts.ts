// What the journal remembers about its backups, in `meta`.
import type { DayKey, DayRange } from '@/types/time.types';

import type { MetaRepository } from './storage.types';

export interface BackupFacts {
  madeOn: DayKey | null;
  /** The logged days that a backup, made or restored here, holds. */
  held: DayRange[];
  dismissedOn: DayKey | null;
}

const KEY = 'backup';
const NONE: BackupFacts = { madeOn: null, held: [], dismissedOn: null };

export async function getBackupFacts(meta: MetaRepository): Promise<BackupFacts> {
  return { ...NONE, ...JSON.parse((await meta.get(KEY)) ?? '{}') };
}

export async function changeBackupFacts(
  meta: MetaRepository,
  change: Partial<BackupFacts>,
): Promise<void> {
  await meta.set(KEY, JSON.stringify({ ...(await getBackupFacts(meta)), ...change }));
}
