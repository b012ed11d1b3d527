import { backupOfferQuery } from '@/queries/backup.queries';
import { queryClient } from '@/queries/client';
import { remindersQuery } from '@/queries/reminders.queries';
import { statsQuery } from '@/queries/stats.queries';
import { pastTargetsQuery } from '@/queries/targets.queries';
import { readThisWeek } from '@/queries/week.queries';
import { exporter } from '@/services/exporter/exporter.service';
import { reportError } from '@/services/log.service';
import { openStorage } from '@/services/storage/storage.service';
import { OpenError } from '@/services/storage/storage.types';
import { calendarOf, useClock } from '@/stores/clock.store';
import { useJournal } from '@/stores/journal.store';
import { isFailure, useStartup } from '@/stores/startup.store';

import { tryTo } from './attempt';
import { moveDaysToZone } from './device.actions';
import { rescheduleReminders } from './reminder.actions';
import { loadSettings, recoverSettings } from './settings.actions';

async function openJournal(): Promise<void> {
  useStartup.setState({ status: 'opening' });
  try {
    loadSettings();
    const recovering = recoverSettings();
    if (!useJournal.getState().storage) useJournal.setState({ storage: await openStorage() });
    await moveDaysToZone();
    const calendar = calendarOf(useClock.getState());
    // All that Today shows, so that it is drawn once.
    await Promise.all([
      recovering,
      queryClient.fetchQuery(remindersQuery),
      queryClient.fetchQuery(pastTargetsQuery),
      readThisWeek(calendar),
      queryClient.prefetchQuery(statsQuery(calendar.today)),
      queryClient.prefetchQuery(backupOfferQuery(calendar.today)),
    ]);
  } catch (cause) {
    reportError('open the journal', cause);
    useStartup.setState({
      status: cause instanceof OpenError ? cause.reason : 'unreadable',
      cause,
    });
    return;
  }
  useStartup.setState({ status: 'ready' });

  void rescheduleReminders();
  // Leftover exports sit in the cache, and the next launch tries again.
  void tryTo('remove old exports', () => exporter.removeFiles());
}

/**
 * Resolves once the journal is open or has failed to open. Only a call after a failure starts anew:
 * Android mounts the app again when it recreates the activity, and a second open of the database
 * would close the first.
 */
export function startUp(): Promise<void> {
  const { status, opening: earlier } = useStartup.getState();
  const opening = earlier && !isFailure(status) ? earlier : openJournal();
  useStartup.setState({ opening });
  return opening;
}
