import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { writeBackup } from '@/lib/backup/writeBackup';
import { read } from '@/queries/read';
import { loadWholeJournal } from '@/queries/wholeJournal';
import { device } from '@test/fakes/device';
import { disk, stored } from '@test/fakes/disk';
import { backups, cache } from '@test/fakes/files';
import { anyJournal, anyMutationOf, csvOf, NOW, TODAY, ZONES } from '@test/support/backups';
import { entry, favorite } from '@test/support/journal';
import { idle, prepare, toast } from '@test/support/stores';
import { dayIn, SEED } from '@test/support/time';

import { backUp } from './backup.actions';
import { commit } from './commit';
import { eraseEverything } from './erase.actions';
import { removeFavorite, saveFavorite } from './favorite.actions';
import { examineFile, restore } from './restore.actions';
import { startUp } from './startup.actions';

const SAMPLE = readFileSync('test/releases/1.1.0/backup.json');
const goOn = async () => {};
const whole = () => read(loadWholeJournal);
const many = (count) => Array.from({ length: count }, () => entry('Tea', '2026-06-01T08:00'));

async function start(setup = {}) {
  disk.mmkv.clear();
  await prepare({ entries: [], ...setup });
  await startUp();
  await idle();
}

async function restoreFrom(content) {
  const finding = await examineFile(Buffer.from(content), goOn);
  if (finding.kind === 'preview') await restore(finding.contents, goOn);
  await idle();
  return finding;
}

test('the backup that 1.1.0 wrote restores whole', async () => {
  await start({ now: NOW });
  expect((await restoreFrom(SAMPLE)).contents.unreadable).toEqual([]);

  const { entries, favorites, pastTargets, reminders, settings } = JSON.parse(SAMPLE.toString());
  const journal = await whole();
  expect(journal).toMatchObject({ entries, favorites, reminders, settings });
  expect(journal.pastTargets).toEqual([...pastTargets, { until: '2027-02-09', target: 1800 }]);
  expect(journal.entries.map(({ name, calories }) => [name, calories])).toEqual([
    ['Müsli, "fein" 🥣', 168],
    ['Rice', 260],
    ['Water', null],
    ['Müsli, "fein" 🥣', 168],
  ]);
});

test('the journal that 1.0.0 stored can be backed up and restored', async () => {
  await start({ file: readFileSync('test/releases/1.0.0/journal.db') });
  const { entries, favorites } = stored();
  await backUp();
  await eraseEverything();
  await restoreFrom(backups()[0].content);
  expect(stored()).toMatchObject({ entries, favorites });
});

test('back up, erase and restore gives the same journal in any zone', () => {
  const anyZone = fc.constantFrom(...ZONES);
  const property = fc.asyncProperty(anyJournal, anyZone, anyZone, async (journal, from, to) => {
    // At this hour it is the same day in every one of the zones.
    await start({ ...journal, targets: journal.pastTargets, zone: from, now: `${TODAY}T08:00Z` });
    await commit(({ reminders }) =>
      reminders.put(journal.reminders.map((one) => ({ ...one, notificationId: null }))),
    );
    await backUp();
    await eraseEverything();
    device.zone = to;
    await restoreFrom(backups().at(-1).content);
    await backUp();

    const [before, after] = backups()
      .slice(-2)
      .map(({ content }) => JSON.parse(content));
    const asSet = ({ entries, favorites, reminders, settings }) => [
      [entries, favorites, reminders].map((rows) => new Set(rows)),
      settings,
    ];
    expect(asSet(after)).toEqual(asSet(journal));
    const targetsOf = ({ pastTargets, settings }) =>
      Array.from({ length: 120 }, (_, n) => dayIn(NOW - n * 86_400_000, 'UTC'))
        .map(
          (day) =>
            pastTargets.find(({ until }) => day <= until) ?? { target: settings.dailyTarget },
        )
        .map(({ target }) => target);
    expect(targetsOf(after)).toEqual(targetsOf(before));
    expect(targetsOf(before)).toEqual(targetsOf(journal));
    for (const { instant, dayKey } of stored().entries) expect(dayKey).toBe(dayIn(instant, to));
  });
  return fc.assert(property, { seed: SEED, numRuns: 40 });
});

test('a backup is one state, though the user logs while its pages are read', async () => {
  await start({ entries: many(5001) });
  const backingUp = backUp();
  await commit(async ({ entries, favorites }) => {
    await entries.put([entry('Soup', '2026-06-10T12:00')]);
    await favorites.put([favorite('Soup', 1, 1)]);
  });
  await backingUp;
  const { entries, favorites } = JSON.parse(backups()[0].content);
  expect([new Set(entries.map(({ id }) => id)).size, entries.length, favorites]).toEqual([
    5001,
    5001,
    [],
  ]);
});

test('a double tap makes one backup, and one that an erase overtakes leaves no file', async () => {
  await start({ entries: many(1) });
  await Promise.all([backUp(), backUp()]);
  expect(backups()).toHaveLength(1);
  await Promise.all([backUp(), eraseEverything()]);
  expect([backups().length, cache.files.size]).toEqual([1, 0]);
});

test('a damaged file stores exactly what its preview said, or nothing', () => {
  const journal = JSON.parse(SAMPLE.toString());
  const anyFile = fc.oneof(
    anyMutationOf(writeBackup(journal, TODAY)),
    anyMutationOf(csvOf(journal.entries)),
  );
  const property = fc.asyncProperty(anyFile, async (bytes) => {
    await start();
    const before = stored();
    const finding = await restoreFrom(bytes);
    if (finding.kind !== 'preview') return expect(stored()).toEqual(before);
    const records = (await whole()).entries.map(({ dayKey: _, ...record }) => record);
    expect(new Set(records)).toEqual(new Set(finding.contents.entries));
  });
  return fc.assert(property, { seed: SEED, numRuns: 100 });
});

test('a journal with favorites and no entries is backed up and restored', async () => {
  await start({ favorites: [favorite('Latte', 250, 190, { measure: { count: 1, name: 'mug' } })] });
  const { favorites } = stored();
  await backUp();
  await eraseEverything();
  await restoreFrom(backups()[0].content);
  expect([stored().favorites, toast().message]).toEqual([favorites, 'Restored 1 favorite']);
});

test("a second phone's edits are stored, and an older backup doesn't take them back", async () => {
  const [rice] = many(1);
  const [small, large] = [favorite('Latte', 250, 190), favorite('Latte', 400, 300)];
  const journal = { entries: [rice], favorites: [small, large] };
  await start(journal);
  await backUp();
  await commit(({ entries }) =>
    entries.put([{ ...rice, calories: 5, updatedAt: new Date().toISOString() }]),
  );
  await removeFavorite(large.id);
  await saveFavorite({ ...small, portionAmount: 400, calories: 120 });
  await backUp();

  await start(journal);
  const [older, newer] = backups();
  for (const { content } of [newer, older]) {
    await restoreFrom(content);
    expect(stored()).toMatchObject({
      entries: [{ calories: 5 }],
      favorites: [{ portionAmount: 400, calories: 120 }],
    });
  }
});

test("an old CSV's figures don't become a food's latest", async () => {
  await start({ entries: [entry('Skyr', '2026-06-09T08:00', 62)] });
  await restoreFrom(csvOf([entry('Skyr', '2026-01-09T08:00', 90)]));
  expect(await read(({ entries }) => entries.latestFoods(9))).toMatchObject([{ calories: 62 }]);
});
