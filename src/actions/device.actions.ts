import { MINUTE } from '@/lib/time/zone';
import { onForeground, watchClock } from '@/services/clock.service';
import { refreshClock, useClock } from '@/stores/clock.store';
import { useJournal } from '@/stores/journal.store';
import { usePermission } from '@/stores/permission.store';
import { showDay } from '@/stores/shownDay.store';

import { attempt } from './attempt';
import { commit } from './commit';
import { refreshPermission } from './permission.actions';
import { rescheduleReminders } from './reminder.actions';

/** After this long away, the user no longer expects the past day that they left open. */
const LONG_AWAY = 10 * MINUTE;

/** Every commit first gives each entry its day in the present zone, so an empty one does just that. */
export async function moveDaysToZone(): Promise<void> {
  await attempt('move your days to this time zone', () => commit(async () => {}));
}

/** Keeps the open app in step with the device, until the returned function is called. */
export function followDevice(): () => void {
  const stops = [
    useClock.subscribe(({ zone }, before) => {
      if (zone === before.zone) return;
      void moveDaysToZone();
      void rescheduleReminders();
    }),
    usePermission.subscribe(({ isAllowed }, before) => {
      if (isAllowed && !before.isAllowed) void rescheduleReminders();
    }),
    watchClock(() => {
      const isBehind = useJournal.getState().keyedZone !== useClock.getState().zone;
      refreshClock();
      if (isBehind) void moveDaysToZone();
    }),
    onForeground((left) => {
      const { now, today } = refreshClock();
      if (today !== left.today || Math.abs(now - left.now) >= LONG_AWAY) showDay(null);
      void refreshPermission();
    }),
  ];
  // Android may have ended the activity long ago, and no return to the app is heard without one.
  showDay(null);
  refreshClock();
  void refreshPermission();
  return () => stops.forEach((stop) => stop());
}
