import { exporter } from '@/services/exporter/exporter.service';

import { eraseJournal } from './journal.store';
import { eraseNotifications } from './notifications.store';
import { eraseSettings } from './settings.store';
import { clearToasts, showToast } from './toast.store';

/** Each step is safe to repeat, so after a failure the user can simply try again. */
export async function eraseEverything(): Promise<void> {
  await eraseJournal();
  clearToasts();
  eraseSettings();
  await Promise.all([eraseNotifications(), exporter.removeFiles()]);
  showToast({ kind: 'notice', message: 'All data deleted' });
}
