import { dayOf } from '@/lib/time/zone';
import type { Entry } from '@/types/journal.types';

import { commit, useJournal } from './journal.store';
import { showToast, undoWith, useToasts } from './toast.store';

export const DELETE_FAILED = "Couldn't delete, try again";

async function restore(deleted: Entry[]): Promise<void> {
  await commit(async ({ entries }, { zone }) => {
    for (const entry of deleted) {
      // The zone may have changed while the entry was out of the journal.
      await entries.insert({ ...entry, dayKey: dayOf(entry.eatenAt, zone) });
    }
  });
  useJournal.setState({ freshIds: deleted.map(({ id }) => id) });
}

/** Deletes at once. A deletion while the toast is up joins it, and Undo restores them all. */
export async function deleteEntry(id: string): Promise<void> {
  const entry = await commit(async ({ entries }) => {
    const stored = await entries.get(id);
    await entries.remove(id);
    return stored;
  });
  if (!entry) return;

  const deleted = [...(useToasts.getState().deletion?.deleted ?? []), entry];
  showToast({
    kind: 'deletion',
    message: `Deleted ${deleted.length === 1 ? entry.name : `${deleted.length} entries`}`,
    deleted,
    action: undoWith(() => restore(deleted)),
  });
}
