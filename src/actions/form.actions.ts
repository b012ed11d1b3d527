import { plural } from '@/lib/plural';
import { dropNotice, showNotice } from '@/stores/notice.store';
import type { EntryDraft } from '@/types/journal.types';

import { commit } from './commit';
import { placeOf } from './placeOf';
import { storeEntries } from './storeEntries';
import { offerUndo } from './undo.actions';

const TOPIC = 'saved';

/**
 * Rejects if nothing was stored, so that the form can stay open. A form that `stays` has an Undo of
 * its own, which is what this resolves to.
 */
export async function saveFromForm(
  drafts: EntryDraft[],
  stays = false,
): Promise<() => Promise<void>> {
  const { takeBack } = await storeEntries(drafts);
  const place = drafts[0] && placeOf(drafts[0]);
  if (drafts.length === 1 || stays) showNotice({ topic: TOPIC, message: `Saved to ${place}` });
  else offerUndo('log', `Logged ${plural(drafts.length, 'food')} to ${place}`, takeBack);

  return async () => {
    await commit(takeBack);
    dropNotice(TOPIC);
  };
}
