import { targetOn } from '@/lib/targets';
import { shiftDay } from '@/lib/time/days';
import { useSettings } from '@/stores/settings.store';

import { attempt } from './attempt';
import { commit } from './commit';
import { storeSettings } from './settings.actions';

/**
 * Changes today and later days. No transaction spans the database and the settings row, so the
 * past is closed first: on its own, that changes no day's target.
 */
export async function changeTarget(dailyTarget: number | null): Promise<boolean> {
  const present = useSettings.getState().dailyTarget;
  if (dailyTarget === present) return true;

  return attempt('save', async () => {
    await commit(async ({ entries, targets }, { today }) => {
      const until = shiftDay(today, -1);
      const before = await targets.list();
      const [first] = await entries.list({ order: 'oldest', limit: 1 });
      // A newcomer's first target also serves the days that they go on to fill in or restore.
      if (present === null && before.length === 0 && (first?.dayKey ?? today) >= today) return;

      await targets.removeFrom(until);
      await targets.put([{ until, target: targetOn(until, today, { present, past: before }) }]);
    });
    storeSettings({ dailyTarget });
  });
}
