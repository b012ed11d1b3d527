import { queryClient } from '@/queries/client';
import { exporter } from '@/services/exporter/exporter.service';
import { notifier } from '@/services/notifier/notifier.service';
import { settingsRepository } from '@/services/storage/settings.repository';
import { useArrivals } from '@/stores/arrivals.store';
import { openedStorage, useJournal } from '@/stores/journal.store';
import { showNotice, useNotices } from '@/stores/notice.store';
import { useShownDay } from '@/stores/shownDay.store';
import { useUndos } from '@/stores/undo.store';

import { notificationQueue } from './permission.actions';
import { loadSettings } from './settings.actions';

function reset<State>(store: { getInitialState(): State; setState(state: State): void }): void {
  store.setState(store.getInitialState());
}

/** Each step is safe to repeat, so after a failure the user can simply try again. */
export async function eraseEverything(): Promise<void> {
  // First, since on a full disk this makes room.
  await exporter.removeFiles();
  await openedStorage().erase();
  reset(useUndos);
  reset(useNotices);
  reset(useArrivals);
  reset(useShownDay);
  queryClient.clear();
  useJournal.setState(({ erasures }) => ({ erasures: erasures + 1 }));

  await notificationQueue.runExclusive(() => notifier.clear());
  settingsRepository.clear();
  loadSettings();
  showNotice({ topic: 'erased', message: 'All data deleted' });
}
