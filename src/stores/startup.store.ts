import { create } from 'zustand';

import { onForeground, watchClock } from '@/services/clock.service';
import { exporter } from '@/services/exporter/exporter.service';
import { OpenError, type OpenFailure } from '@/services/storage/storage.types';

import { refreshClock, useClock } from './clock.store';
import { commit, openJournal, useJournal } from './journal.store';
import { loadReminders, refreshPermission, rescheduleReminders } from './notifications.store';
import { loadSettings } from './settings.store';
import { attempt } from './toast.store';

export const useStartup = create<{ status: 'opening' | 'ready' | OpenFailure }>(() => ({
  status: 'opening',
}));

/** Every commit settles the zone first, so an empty one does just that. */
async function settleZone(): Promise<void> {
  await attempt(() => commit(async () => {}), "Couldn't move your days to this time zone yet");
}

export async function startUp(): Promise<void> {
  try {
    loadSettings();
    await openJournal();
    await loadReminders();
  } catch (error) {
    useStartup.setState({ status: error instanceof OpenError ? error.reason : 'unreadable' });
    return;
  }
  await settleZone();
  useStartup.setState({ status: 'ready' });

  void refreshPermission();
  void rescheduleReminders();
  // Leftover exports sit in the cache, and the next launch tries again.
  exporter.removeFiles().catch(() => {});
}

/** Keeps the open app in step with the device, until the returned function is called. */
export function followDevice(): () => void {
  const stops = [
    useClock.subscribe(({ zone }, before) => {
      if (zone === before.zone) return;
      void settleZone();
      void rescheduleReminders();
    }),
    watchClock(() => {
      const isBehind = useJournal.getState().keyedZone !== useClock.getState().zone;
      refreshClock();
      if (isBehind) void settleZone();
    }),
    onForeground(() => void refreshPermission()),
  ];
  return () => stops.forEach((stop) => stop());
}
