import { withDays } from '@/lib/backup/heldDays';
import { inPages } from '@/lib/backup/inPages';
import { daysOf, entriesToStore, planRestore } from '@/lib/backup/planRestore';
import { readFile } from '@/lib/backup/readFile';
import { resultOf, summaryOf } from '@/lib/backup/summary';
import { read } from '@/queries/read';
import { loadWholeJournal } from '@/queries/wholeJournal';
import { newId } from '@/services/id.service';
import { changeBackupFacts, getBackupFacts } from '@/services/storage/backupFacts';
import { refreshClock } from '@/stores/clock.store';
import { showNotice } from '@/stores/notice.store';
import type { FileContents, Finding, Pace, RestorePlan } from '@/types/backup.types';
import type { DateOrder } from '@/types/time.types';

import { attempt } from './attempt';
import { commit } from './commit';
import { obtainPermission } from './permission.actions';
import { changeReminder } from './reminder.actions';
import { storeSettings } from './settings.actions';

/** The part of a job's progress that lies between two shares of the whole. */
const within =
  (pace: Pace, from: number, to: number): Pace =>
  (share) =>
    pace(from + share * (to - from));

/** Writes nothing. `dateOrder` is the answer to an earlier finding's question. */
export async function examineFile(
  bytes: Uint8Array,
  pace: Pace,
  dateOrder?: DateOrder,
): Promise<Finding> {
  const clock = refreshClock();
  const breathe: Pace = async (share) => {
    // Reading waits for nothing, so only a timer lets the screen draw and take a tap.
    if (share > 0 && share < 1) await new Promise((resolve) => setTimeout(resolve));
    await pace(share * 0.7);
  };
  const contents = await readFile(bytes, { ...clock, newId, dateOrder }, breathe);
  if (contents.kind === 'refused') return contents;
  if (contents.kind === 'question') return { ...contents, bytes };

  const own = await read((repositories) => loadWholeJournal(repositories, within(pace, 0.7, 1)));
  return { kind: 'preview', contents, ...summaryOf(planRestore(own, contents, clock), clock) };
}

/** A new phone has not been asked for permission yet. Without it, what is on waits. */
async function setNotifications({ reminders, settings }: RestorePlan): Promise<void> {
  const switchedOn = reminders.filter(({ enabled }) => enabled);
  if (switchedOn.length === 0 && !settings.goalNudgeEnabled) return;
  await attempt('set your reminders', obtainPermission);
  for (const { mealType } of switchedOn) await changeReminder(mealType, {});
}

/** One transaction: if this rejects, through a fault or through `pace`, nothing has changed. */
export async function restore(contents: FileContents, pace: Pace): Promise<void> {
  const plan = await commit(async (repositories, clock) => {
    const { entries, favorites, targets, reminders, meta } = repositories;
    // Planned again, since an Undo may have changed the journal since the preview.
    const own = await loadWholeJournal(repositories, within(pace, 0, 0.2));
    const plan = planRestore(own, contents, clock);

    const records = entriesToStore(plan);
    await inPages(records, within(pace, own.entries.length > 0 ? 0.2 : 0, 1), (page) =>
      entries.put(page),
    );
    await favorites.put([...plan.newFavorites, ...plan.editedFavorites]);
    for (const { id } of plan.absorbedFavorites) await favorites.remove(id);
    await targets.put(plan.pastTargets);
    await reminders.put(plan.reminders.map((one) => ({ ...one, notificationId: null })));
    if (contents.kind === 'backup') {
      const { held } = await getBackupFacts(meta);
      await changeBackupFacts(meta, { held: withDays(held, daysOf(contents.entries, clock.zone)) });
    }
    // The settings can't join the transaction. Storing them unchanged shows that they can be stored.
    if (Object.keys(plan.settings).length > 0) storeSettings({});
    await pace(1);
    return plan;
  });

  showNotice({ topic: 'restore', message: resultOf(plan) });
  if (Object.keys(plan.settings).length > 0) {
    await attempt('restore your settings', async () => storeSettings(plan.settings));
  }
  void setNotifications(plan);
}
