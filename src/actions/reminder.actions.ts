import { MEALS } from '@/lib/meals';
import { notifier } from '@/services/notifier/notifier.service';
import { usePermission } from '@/stores/permission.store';
import { loadReminders } from '@/queries/reminders.queries';
import type { MealType, Reminder } from '@/types/journal.types';

import { attempt, tryTo } from './attempt';
import { commit } from './commit';
import { notificationQueue, obtainPermission, refreshPermission } from './permission.actions';

export const reminderId = (mealType: MealType): string => `reminder-${mealType}`;

/**
 * Makes the system's schedule match the reminder. Its fixed id makes this safe to repeat. iOS
 * refuses to schedule without permission, so then it waits for `rescheduleReminders`.
 */
async function schedule({ mealType, enabled, time }: Reminder): Promise<string | null> {
  const id = reminderId(mealType);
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
    const before = (await loadReminders())[mealType];
    const after = { ...before, ...change };
    try {
      after.notificationId = await schedule(after);
      await commit(({ reminders }) => reminders.put([after]));
    } catch (error) {
      await tryTo('set the reminder back', () => schedule(before));
      throw error;
    }
  };
  await attempt('save', () => notificationQueue.runExclusive(apply));
}

/** For launch, a new zone (Android keeps an alarm at the old zone's time) and a new permission. */
export async function rescheduleReminders(): Promise<void> {
  const setAll = async (): Promise<void> => {
    const isAllowed = await refreshPermission();
    // Without permission, one that is on stays scheduled, and rings again once permission returns.
    const settable = Object.values(await loadReminders()).filter(
      ({ enabled }) => isAllowed || !enabled,
    );
    await Promise.all(settable.map(schedule));
  };
  await attempt('set your reminders', () => notificationQueue.runExclusive(setAll));
}
