import { readFileSync } from 'node:fs';

import { device } from '@test/fakes/device';
import { disk, resetDisk, stored } from '@test/fakes/disk';
import { entry, favorite, journalFile } from '@test/support/journal';
import { idle, prepare, returnToApp, toast } from '@test/support/stores';
import { useSettings } from '@/stores/settings.store';
import { useStartup } from '@/stores/startup.store';

import { deleteEntry } from './delete.actions';
import { followDevice } from './device.actions';
import { eraseEverything } from './erase.actions';
import { removeFavorite, saveFavorite } from './favorite.actions';
import { saveFromForm } from './form.actions';
import { logAgain, logFavorite, repeatMeal } from './log.actions';
import { changeReminder } from './reminder.actions';
import { startUp } from './startup.actions';
import { changeTarget } from './target.actions';

const soup = entry('Soup', '2026-06-10T00:30');
const tea = entry('Tea', '2026-01-10T00:30+01:00');
const [yogurt, kefir] = [favorite('Yogurt', 150, 130), favorite('Kefir', 150, 90)];
const draft = { food: yogurt, mealType: 'lunch', instant: Date.parse('2026-06-10T10:00Z') };
const undo = async () => toast().action.run();
const repeat = () => repeatMeal([soup, tea], 'breakfast', '2026-06-09');
const merge = () => saveFavorite({ ...kefir, name: 'yogurt' });
const unstar = () => saveFromForm([{ ...draft, star: { isOn: false, favoriteId: yogurt.id } }]);

async function fly() {
  const stop = followDevice();
  device.zone = 'America/New_York';
  returnToApp();
  await idle();
  stop();
}

/** Each is [what to do first, the write]. */
const WRITES = {
  'a save with a new favorite': [
    null,
    () => saveFromForm([{ ...draft, food: soup, star: { isOn: true, mealType: null } }]),
  ],
  'a save that uses and updates a favorite': [
    null,
    () =>
      saveFromForm([{ ...draft, favoriteId: yogurt.id, star: { isOn: true, mealType: 'lunch' } }]),
  ],
  'an edit': [null, () => saveFromForm([{ ...draft, edited: soup }])],
  'a delete': [null, () => deleteEntry(soup.id)],
  'undoing two deletes': [() => deleteEntry(soup.id).then(() => deleteEntry(tea.id)), undo],
  'logging again': [null, () => logAgain(soup)],
  'logging a favorite': [null, () => logFavorite(yogurt)],
  "undoing a favorite's log": [() => logFavorite(yogurt), undo],
  'repeating a meal': [null, repeat],
  'undoing a repeat': [repeat, undo],
  'a save with the star turned off': [null, unstar],
  'a new target': [null, () => changeTarget(1800)],
  'merging two favorites': [null, merge],
  'undoing that merge': [merge, undo],
  'removing a favorite': [null, () => removeFavorite(yogurt.id)],
  'undoing that removal': [() => removeFavorite(yogurt.id), undo],
  'a reminder': [null, () => changeReminder('lunch', { enabled: true })],
  'a zone change': [null, fly],
  'deleting all data': [null, eraseEverything],
};

/** Fails the nth statement from now. Returns a function that tells which that was, if any. */
function failStatement(nth) {
  let [count, failed] = [0, undefined];
  disk.connection.beforeStatement = (sql) => {
    if (++count !== nth) return;
    failed = sql;
    throw new Error('disk I/O error');
  };
  return () => failed;
}

const snapshot = () => [stored(), useSettings.getState(), new Map(disk.mmkv)];

test.each(Object.keys(WRITES))('%s is whole or absent, whichever statement fails', async (name) => {
  const [first, write] = WRITES[name];
  const file = await journalFile({ entries: [soup, tea], favorites: [yogurt, kefir] });
  async function tryWith(nth) {
    await prepare({ file, zone: 'Europe/Berlin', settings: { dailyTarget: 2000 } });
    await startUp();
    await first?.();
    await idle();
    const before = snapshot();
    const failed = failStatement(nth);
    // What rejects is shown by its form, and the rest by a toast.
    const isTold = await write()
      .then(idle)
      .then(
        () => /Couldn't/.test(toast()?.note ?? toast()?.message),
        () => true,
      );
    return { before, after: snapshot(), isTold, failed: failed() };
  }

  const clean = await tryWith(Infinity);
  expect(clean.after[0]).not.toEqual(clean.before[0]);
  expect(clean.isTold).toBe(false);
  for (let nth = 1, failed; failed !== 'COMMIT'; nth++) {
    const run = await tryWith(nth);
    expect(run).toEqual({ ...run, after: run.before, isTold: true, failed: expect.any(String) });
    failed = run.failed;
  }
});

test.each([
  ['a new journal', undefined],
  ["1.0.0's journal", readFileSync('test/releases/1.0.0/journal.db')],
])('migrating %s is whole or absent, whichever statement fails', async (_, file) => {
  const open = async () => {
    await startUp();
    return [stored(), useStartup.getState().status];
  };
  await prepare({ file });
  const before = stored();
  const migrated = await open();
  expect(migrated).toMatchObject([{ version: 3, targets: [] }, 'ready']);

  for (let nth = 1, failed; failed?.() !== 'COMMIT'; nth++) {
    await resetDisk();
    await prepare({ file });
    failed = failStatement(nth);
    expect(await open()).toEqual([before, 'unreadable']);
    expect(await open()).toEqual(migrated);
  }
});
