import { completeReminders, MEALS } from '@/lib/meals';
import { read } from '@/queries/read';
import { notifier } from '@/services/notifier/notifier.service';
import { usePermission } from '@/stores/permission.store';
import { useReminders } from '@/stores/reminders.store';
import type { MealType, Reminder } from '@/types/journal.types';

import { attempt, tryTo } from './attempt';
import { commit } from './commit';
import { notificationQueue, obtainPermission, refreshPermission } from './permission.actions';

export async function loadReminders(): Promise<void> {
  useReminders.setState(completeReminders(await read(({ reminders }) => reminders.list())));
}

/**
 * Makes the system's schedule match the reminder. Its fixed id makes this safe to repeat. iOS
 * refuses to schedule without permission, so then it waits for `rescheduleReminders`.
 */
async function schedule({ mealType, enabled, time }: Reminder): Promise<string | null> {
  const id = `reminder-${mealType}`;
  if (enabled && usePermission.getState().isAllowed && notifier.canSchedule) {
    const message = { title: `${MEALS[mealType].name} time`, body: 'Your journal is a tap away.' };
    return notifier.scheduleDaily(id, time, message);
  }
  await notifier.cancel(id);
  return enabled ? id : null;
}

export async function changeReminder(
  mealType: MealType,
  change: Partial<Pick<Reminder, 'enabled' | 'time'>>,
): Promise<void> {
  const apply = async (): Promise<void> => {
    if (!change.enabled) await refreshPermission();
    else if (!(await obtainPermission())) return;
    const before = useReminders.getState()[mealType];
    const after = { ...before, ...change };
    try {
      after.notificationId = await schedule(after);
      await commit(({ reminders }) => reminders.put([after]));
    } catch (error) {
      await tryTo('set the reminder back', () => schedule(before));
      throw error;
    }
    useReminders.setState({ [mealType]: after });
  };
  await attempt('save', () => notificationQueue.runExclusive(apply));
}

/** For launch, a new zone (Android keeps an alarm at the old zone's time) and a new permission. */
export async function rescheduleReminders(): Promise<void> {
  const setAll = async (): Promise<void> => {
    const isAllowed = await refreshPermission();
    // What is on is left with the system, to ring if permission returns while the app is closed.
    const settable = Object.values(useReminders.getState()).filter(
      ({ enabled }) => isAllowed || !enabled,
    );
    await Promise.all(settable.map(schedule));
  };
  await attempt('set your reminders', () => notificationQueue.runExclusive(setAll));
}
