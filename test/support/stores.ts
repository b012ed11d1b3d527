import { useClock, refreshClock } from '@/stores/clock.store';
import { useJournal } from '@/stores/journal.store';
import { useNotificationState } from '@/stores/notifications.store';
import { useStartup } from '@/stores/startup.store';
import { useToasts, visibleToast } from '@/stores/toast.store';

import { device } from '../fakes/device';
import { disk, resetDisk } from '../fakes/disk';
import { journalFile } from './journal';

/** Puts a journal on the phone and leaves the stores as a new process has them. */
export async function prepare({ now, zone, settings, file, ...journal } = {}) {
  if (now) jest.setSystemTime(new Date(now));
  if (zone) device.zone = zone;
  if (file || journal.entries || journal.favorites)
    await resetDisk(file ?? (await journalFile({ ...journal, zone: device.zone })));
  if (settings)
    disk.mmkv.set('settings', typeof settings === 'string' ? settings : JSON.stringify(settings));
  for (const store of [useClock, useJournal, useNotificationState, useStartup, useToasts])
    store.setState(store.getInitialState(), true);
  refreshClock();
}

export const toast = () => visibleToast(useToasts.getState());

export const idle = () => jest.advanceTimersByTimeAsync(0);

export function returnToApp() {
  device.appListeners.forEach((listener) => listener('active'));
}
