import { device } from '@test/fakes/device';
import { disk, resetDisk, stored } from '@test/fakes/disk';
import { entry, favorite, journalFile } from '@test/support/journal';
import { idle, prepare, returnToApp, toast } from '@test/support/stores';

import { deleteEntry } from './delete.actions';
import { eraseEverything } from './erase.actions';
import { removeFavorite, saveFavorite } from './favorite.actions';
import { logAgain, logFavorite, saveFromForm } from './log.actions';
import { changeReminder } from './notifications.store';
import { followDevice, startUp, useStartup } from './startup.store';

const soup = entry('Soup', '2026-06-10T00:30');
const tea = entry('Tea', '2026-01-10T00:30+01:00');
const [yogurt, kefir] = [favorite('Yogurt', 150, 130), favorite('Kefir', 150, 90)];
const draft = { food: yogurt, mealType: 'lunch', instant: Date.parse('2026-06-10T10:00Z') };
const undo = () => toast().action.run();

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
    () => saveFromForm({ ...draft, food: soup, asFavorite: { mealType: null } }, false),
  ],
  'a save that uses and updates a favorite': [
    null,
    () =>
      saveFromForm({ ...draft, favoriteId: yogurt.id, asFavorite: { mealType: 'lunch' } }, false),
  ],
  'an edit': [null, () => saveFromForm({ ...draft, edited: soup }, true)],
  'a delete': [null, () => deleteEntry(soup.id)],
  'undoing two deletes': [() => deleteEntry(soup.id).then(() => deleteEntry(tea.id)), undo],
  'logging again': [null, () => logAgain(soup)],
  'logging a favorite': [null, () => logFavorite(yogurt)],
  "undoing a favorite's log": [() => logFavorite(yogurt), undo],
  'merging two favorites': [null, () => saveFavorite({ ...kefir, name: 'yogurt' })],
  'removing a favorite': [null, () => removeFavorite(yogurt)],
  'undoing that removal': [() => removeFavorite(yogurt), undo],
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

/** The stored rows, without the random ids of new ones. */
function snapshot() {
  const withoutId = ({ id, ...row }) => JSON.stringify(row);
  return Object.values(stored()).map((rows) =>
    Array.isArray(rows) ? rows.map(withoutId).sort() : rows,
  );
}

test.each(Object.keys(WRITES))('%s is whole or absent, whichever statement fails', async (name) => {
  const [first, write] = WRITES[name];
  const file = await journalFile({ entries: [soup, tea], favorites: [yogurt, kefir] });
  async function tryWith(nth) {
    await prepare({ file, zone: 'Europe/Berlin' });
    await startUp();
    await first?.();
    await idle();
    const before = snapshot();
    const failed = failStatement(nth);
    // What rejects is shown by its form, and the rest by a toast.
    const isTold = await write().then(
      () => toast()?.kind === 'error',
      () => true,
    );
    return { before, after: snapshot(), isTold, failed: failed() };
  }

  const clean = await tryWith(Infinity);
  expect(clean.after).not.toEqual(clean.before);
  expect(clean.isTold).toBe(false);
  for (let nth = 1, failed; failed !== 'COMMIT'; nth++) {
    const run = await tryWith(nth);
    expect(run).toEqual({
      before: clean.before,
      after: clean.before,
      isTold: true,
      failed: expect.any(String),
    });
    failed = run.failed;
  }
});

test('a migration is whole or absent, whichever statement fails', async () => {
  await prepare();
  await startUp();
  const migrated = Object.keys(stored());
  for (let nth = 1; nth <= 6; nth++) {
    await resetDisk();
    await prepare();
    const failed = failStatement(nth);
    await startUp();
    expect([stored(), useStartup.getState().status]).toEqual([{ version: 0 }, 'unreadable']);
    if (nth === 6) expect(failed()).toBe('COMMIT');
    await startUp();
    expect([Object.keys(stored()), useStartup.getState().status]).toEqual([migrated, 'ready']);
  }
});
