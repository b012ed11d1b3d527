import { isNudgeArmed, isNudgeDue, progressOf } from '@/lib/stats';
import { read } from '@/queries/read';
import { notifier } from '@/services/notifier/notifier.service';
import { useSettings } from '@/stores/settings.store';
import type { DayKey } from '@/types/time.types';

import { attempt, tryTo } from './attempt';
import { notificationQueue, obtainPermission, refreshPermission } from './permission.actions';
import { storeSettings } from './settings.actions';

export async function switchNudge(goalNudgeEnabled: boolean): Promise<void> {
  await attempt('save', async () => {
    if (!goalNudgeEnabled || (await obtainPermission())) storeSettings({ goalNudgeEnabled });
  });
}

/** Fails quietly: the entry is saved whatever happens here, and the next save tries again. */
export async function nudgeIfDue(today: DayKey): Promise<void> {
  const nudge = async (): Promise<void> => {
    const settings = useSettings.getState();
    if (!isNudgeArmed(today, settings)) return;
    const target = settings.dailyTarget;
    const [day] = await read(({ entries }) => entries.totalsOn([today]));
    const total = day?.kcal ?? 0;
    if (!isNudgeDue(total, today, settings) || !(await refreshPermission())) return;
    await notifier.sendNow({
      title: total < target ? 'Nearing your daily target' : 'Daily target reached',
      body: `${total} of ${target} kcal today, ${progressOf(total, target).balance}.`,
    });
    storeSettings({ lastNudgeDay: today });
  };
  await tryTo('send the nudge', () => notificationQueue.runExclusive(nudge));
}
