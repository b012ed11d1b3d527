import { Mutex } from 'async-mutex';
import { create } from 'zustand';

import { completeReminders, MEALS } from '@/lib/meals';
import { isNudgeArmed, isNudgeDue, progressOf, sumCalories } from '@/lib/stats';
import { notifier } from '@/services/notifier/notifier.service';
import type { MealType, Reminder, Reminders } from '@/types/journal.types';
import type { DayKey } from '@/types/time.types';

import { loadDay } from './journal.queries';
import { commit, read } from './journal.store';
import { changeSettings, useSettings } from './settings.store';
import { attempt, SAVE_FAILED } from './toast.store';

interface NotificationState {
  reminders: Reminders;
  isAllowed: boolean;
  wasRefused: boolean;
}

export const useNotificationState = create<NotificationState>(() => ({
  reminders: completeReminders([]),
  isAllowed: true,
  wasRefused: false,
}));

/** One change at a time: a spinning time wheel or two quick saves would otherwise interleave. */
const queue = new Mutex();

export async function loadReminders(): Promise<void> {
  const stored = await read(({ reminders }) => reminders.list());
  useNotificationState.setState({ reminders: completeReminders(stored) });
}

export async function refreshPermission(): Promise<boolean> {
  const isAllowed = await notifier.isAllowed().catch(() => false);
  useNotificationState.setState({ isAllowed });
  return isAllowed;
}

async function obtainPermission(): Promise<boolean> {
  const isAllowed = (await refreshPermission()) || (await notifier.askPermission());
  useNotificationState.setState({ isAllowed, wasRefused: !isAllowed });
  return isAllowed;
}

/** Makes the system's schedule match the reminder. Its fixed id makes this safe to repeat. */
async function schedule({ mealType, enabled, time }: Reminder): Promise<string | null> {
  const id = `reminder-${mealType}`;
  if (!enabled) {
    await notifier.cancel(id);
    return null;
  }
  const message = { title: `${MEALS[mealType].name} time`, body: 'Your journal is a tap away.' };
  return notifier.scheduleDaily(id, time, message);
}

export async function changeReminder(
  mealType: MealType,
  change: Partial<Pick<Reminder, 'enabled' | 'time'>>,
): Promise<void> {
  const apply = async (): Promise<void> => {
    if (change.enabled && !(await obtainPermission())) return;
    const before = useNotificationState.getState().reminders[mealType];
    const after = { ...before, ...change };
    try {
      after.notificationId = await schedule(after);
      await commit(({ reminders }) => reminders.put(after));
    } catch (error) {
      await schedule(before);
      throw error;
    }
    await loadReminders();
  };
  await attempt(() => queue.runExclusive(apply), SAVE_FAILED);
}

/** Android keeps an alarm at the old zone's time until it is set again. */
export async function rescheduleReminders(): Promise<void> {
  const setAll = (): Promise<unknown> =>
    Promise.all(Object.values(useNotificationState.getState().reminders).map(schedule));
  await attempt(() => queue.runExclusive(setAll), "Couldn't set your reminders");
}

export async function switchNudge(goalNudgeEnabled: boolean): Promise<void> {
  await attempt(async () => {
    if (!goalNudgeEnabled || (await obtainPermission())) changeSettings({ goalNudgeEnabled });
  }, SAVE_FAILED);
}

/** Never rejects: the entry is saved whatever happens here, and the next save tries again. */
export function nudgeIfDue(today: DayKey): Promise<void> {
  const nudge = async (): Promise<void> => {
    const settings = useSettings.getState();
    if (!isNudgeArmed(today, settings)) return;
    const target = settings.dailyTarget;
    const total = sumCalories(await loadDay(today));
    if (!isNudgeDue(total, today, settings) || !(await refreshPermission())) return;
    await notifier.sendNow({
      title: total < target ? 'Nearing your daily target' : 'Daily target reached',
      body: `${total} of ${target} kcal today, ${progressOf(total, target).balance}.`,
    });
    changeSettings({ lastNudgeDay: today });
  };
  return queue.runExclusive(nudge).catch(() => {});
}

export function eraseNotifications(): Promise<void> {
  return queue.runExclusive(async () => {
    useNotificationState.setState({ reminders: completeReminders([]), wasRefused: false });
    await notifier.clear();
  });
}
