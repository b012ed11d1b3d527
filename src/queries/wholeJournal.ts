import type { Repositories } from '@/services/storage/storage.types';
import { useSettings } from '@/stores/settings.store';
import type { Journal, Pace } from '@/types/backup.types';
import type { EntryRecord } from '@/types/journal.types';

const PAGE_SIZE = 5000;

/** Call it within one turn of the queue, so that it is one state whatever is logged meanwhile. */
export async function loadWholeJournal(
  { entries, favorites, targets, reminders }: Repositories,
  pace?: Pace,
): Promise<Journal> {
  const { lastNudgeDay: _, ...settings } = useSettings.getState();
  const count = await entries.count();
  const all: EntryRecord[] = [];
  for (let start = 0; start < count; start += PAGE_SIZE) {
    await pace?.(start / count);
    all.push(...(await entries.list({ order: 'oldest', after: all.at(-1), limit: PAGE_SIZE })));
  }
  return {
    entries: all,
    favorites: await favorites.list(),
    pastTargets: await targets.list(),
    reminders: await reminders.list(),
    settings,
  };
}
