import { readThisWeek } from '@/queries/week.queries';
import { exporter } from '@/services/exporter/exporter.service';
import { reportError } from '@/services/log.service';
import { openStorage } from '@/services/storage/storage.service';
import { OpenError } from '@/services/storage/storage.types';
import { calendarOf, useClock } from '@/stores/clock.store';
import { useJournal } from '@/stores/journal.store';
import { useStartup } from '@/stores/startup.store';

import { tryTo } from './attempt';
import { settleZone } from './device.actions';
import { loadReminders, rescheduleReminders } from './reminder.actions';
import { loadSettings } from './settings.actions';
import { loadPastTargets } from './target.actions';

/**
 * Runs once in a JavaScript runtime, or again after a failure. Android mounts the app anew when it
 * recreates the activity, and there a second open of the database would close the first.
 */
export async function startUp(): Promise<void> {
  const { status } = useStartup.getState();
  if (status === 'opening' || status === 'ready') return;
  useStartup.setState({ status: 'opening' });
  try {
    loadSettings();
    if (!useJournal.getState().storage) useJournal.setState({ storage: await openStorage() });
    await Promise.all([loadReminders(), loadPastTargets()]);
  } catch (cause) {
    reportError('open the journal', cause);
    useStartup.setState({
      status: cause instanceof OpenError ? cause.reason : 'unreadable',
      cause,
    });
    return;
  }
  await settleZone();
  await readThisWeek(calendarOf(useClock.getState()));
  useStartup.setState({ status: 'ready' });

  void rescheduleReminders();
  // Leftover exports sit in the cache, and the next launch tries again.
  void tryTo('remove old exports', () => exporter.removeFiles());
}
