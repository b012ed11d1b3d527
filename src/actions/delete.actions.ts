import { markFresh } from '@/stores/arrivals.store';

import { commit } from './commit';
import { joinUndo } from './undo.actions';

/** Deletes at once. Rejects if nothing was deleted. */
export async function deleteEntry(id: string): Promise<void> {
  const [entry] = await commit(({ entries }) => entries.remove([id]));
  if (!entry) return;
  joinUndo(
    'deletion',
    (count) => `Deleted ${count === 1 ? entry.name : `${count} entries`}`,
    async ({ entries }) => {
      await entries.put([entry]);
      markFresh([id]);
    },
  );
}
