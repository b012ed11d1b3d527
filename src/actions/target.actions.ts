import { isFirstTarget, targetOn } from '@/lib/targets';
import { shiftDay } from '@/lib/time/days';
import { useSettings } from '@/stores/settings.store';

import { attempt } from './attempt';
import { commit } from './commit';
import { storeSettings } from './settings.actions';

const FIRST_SET_ON = 'firstTargetDay';

/**
 * Changes today and later days, or every day if it is the first. No transaction spans the database
 * and the settings row, so the past is written first: on its own, that takes no day's target away.
 */
export async function changeTarget(dailyTarget: number | null): Promise<boolean> {
  const present = useSettings.getState().dailyTarget;
  if (dailyTarget === present) return true;

  return attempt('save', async () => {
    await commit(async ({ meta, targets }, { today }) => {
      const before = { present, past: await targets.list() };
      if (isFirstTarget(before, today, await meta.get(FIRST_SET_ON))) {
        if (before.past[0]) await targets.removeFrom(before.past[0].until);
        return meta.set(FIRST_SET_ON, today);
      }
      const until = shiftDay(today, -1);
      await targets.removeFrom(until);
      await targets.put([{ until, target: targetOn(until, today, before) }]);
    });
    storeSettings({ dailyTarget });
  });
}
