import { onForeground, watchClock } from '@/services/clock.service';
import { refreshClock, useClock } from '@/stores/clock.store';
import { checkIdle, noteTouch, onIdle } from '@/stores/idle.store';
import { useJournal } from '@/stores/journal.store';
import { usePermission } from '@/stores/permission.store';
import { showDay } from '@/stores/shownDay.store';

import { attempt } from './attempt';
import { commit } from './commit';
import { refreshPermission } from './permission.actions';
import { rescheduleReminders } from './reminder.actions';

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
    onIdle(() => showDay(null)),
    watchClock(() => {
      // True when the last move to a new zone failed.
      const isBehind = useJournal.getState().keyedZone !== useClock.getState().zone;
      refreshClock();
      checkIdle();
      if (isBehind) void moveDaysToZone();
    }),
    onForeground((left) => {
      if (refreshClock().today !== left.today) showDay(null);
      checkIdle();
      void refreshPermission();
    }),
  ];
  // Android can end the activity and keep the runtime. Nothing listened meanwhile, so catch up.
  noteTouch();
  showDay(null);
  refreshClock();
  void refreshPermission();
  return () => stops.forEach((stop) => stop());
}
