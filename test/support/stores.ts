import { currentToasts } from '@/components/toast/toasts';
import { queryClient } from '@/queries/client';
import { useArrivals } from '@/stores/arrivals.store';
import { useBackup } from '@/stores/backup.store';
import { useClock, refreshClock } from '@/stores/clock.store';
import { useJournal } from '@/stores/journal.store';
import { lastTap } from '@/stores/lastTap.store';
import { useNotices } from '@/stores/notice.store';
import { usePermission } from '@/stores/permission.store';
import { useShownDay } from '@/stores/shownDay.store';
import { useStartup } from '@/stores/startup.store';
import { useUndos } from '@/stores/undo.store';

import { device } from '../fakes/device';
import { disk, endProcess, resetDisk } from '../fakes/disk';
import { journalFile } from './journal';

const STORES = [
  lastTap,
  useArrivals,
  useBackup,
  useClock,
  useJournal,
  useNotices,
  usePermission,
  useShownDay,
  useStartup,
  useUndos,
];

/** Puts a journal on the phone and leaves the stores as a new process has them. */
export async function prepare({ now, zone, settings, file, ...journal } = {}) {
  if (now) jest.setSystemTime(new Date(now));
  if (zone) device.zone = zone;
  if (file || journal.entries || journal.favorites)
    await resetDisk(file ?? (await journalFile({ ...journal, zone: device.zone })));
  endProcess();
  if (settings)
    disk.mmkv.set('settings', typeof settings === 'string' ? settings : JSON.stringify(settings));
  for (const store of STORES) store.setState(store.getInitialState(), true);
  queryClient.clear();
  refreshClock();
}

export const toast = () => currentToasts().at(-1);

export const idle = () => jest.advanceTimersByTimeAsync(0);

const tell = (state) => device.appListeners.forEach((listener) => listener(state));

export const leaveApp = () => tell('background');

export const returnToApp = () => tell('active');
