import fc from 'fast-check';

import { anyJournal, csvOf, journalOf, read, TODAY, ZONES } from '@test/support/backups';
import { entry, favorite } from '@test/support/journal';
import { dayIn, plusDays, SEED } from '@test/support/time';

import { changesAnything, planRestore } from './planRestore';
import { writeBackup } from './writeBackup';

const BERLIN = 'Europe/Berlin';
const anyZone = fc.constantFrom(...ZONES);
const check = (...parts) => fc.assert(fc.asyncProperty(...parts), { seed: SEED });
const backupOf = (journal, madeOn = TODAY) => read(writeBackup(journal, madeOn));
const plan = (own, file, zone = BERLIN) => planRestore(own, file, { zone, today: TODAY });
const put = (key, ...lists) =>
  [...new Map(lists.flat().map((row) => [row[key], row])).values()].sort((a, b) =>
    a[key].localeCompare(b[key]),
  );

function restore(own, file, zone?) {
  const made = plan(own, file, zone);
  return {
    entries: put('id', own.entries, made.newEntries, made.editedEntries),
    favorites: put('id', own.favorites, made.newFavorites, made.mergedFavorites),
    pastTargets: put('until', own.pastTargets, made.pastTargets),
    reminders: put('mealType', own.reminders, made.reminders),
    settings: { ...own.settings, ...made.settings },
  };
}

const targetIn = ({ pastTargets, settings }, day) =>
  (pastTargets.find(({ until }) => until >= day) ?? { target: settings.dailyTarget }).target;
const daysIn = ({ entries }, zone) =>
  entries.map(({ eatenAt }) => dayIn(Date.parse(eatenAt), zone));

test('restoring twice equals restoring once, from a backup or a CSV', () =>
  check(anyJournal, anyJournal, anyZone, fc.boolean(), async (own, other, zone, isCsv) => {
    const open = () => (isCsv ? read(csvOf(other.entries), { zone }) : backupOf(other));
    const once = restore(own, await open(), zone);
    expect(changesAnything(plan(once, await open(), zone))).toBe(false);
    expect(restore(once, await open(), zone)).toEqual(once);
  }));

test('A into B and B into A hold the same entries, and none of either is gone', () =>
  check(anyJournal, anyJournal, async (a, b) => {
    const { entries } = restore(a, await backupOf(b));
    expect(restore(b, await backupOf(a)).entries).toEqual(entries);
    const oldestFirst = [...a.entries, ...b.entries].sort((x, y) =>
      x.updatedAt.localeCompare(y.updatedAt),
    );
    expect(entries).toEqual(put('id', oldestFirst));
  }));

test('each finished day keeps the target of the journal in which it was logged', () =>
  check(anyJournal, anyJournal, anyZone, async (own, other, zone) => {
    const after = restore(own, await backupOf(other), zone);
    const [here, there] = [daysIn(own, zone), daysIn(other, zone)];
    for (const day of [...here, ...there].filter((one) => one < TODAY)) {
      const targets = [
        here.includes(day) ? targetIn(own, day) : null,
        there.includes(day) ? targetIn(other, day) : null,
      ];
      expect([day, targetIn(after, day)]).toEqual([day, targets[0] ?? targets[1]]);
    }
    expect(targetIn(after, TODAY)).toBe(own.settings.dailyTarget ?? other.settings.dailyTarget);
  }));

test("a new phone's own target starts where the backup ends", async () => {
  const withTarget = (dailyTarget, parts?) =>
    journalOf({ settings: { ...journalOf().settings, dailyTarget }, ...parts });
  const old = withTarget(2000, { entries: [entry('Rice', '2027-01-06T12:00')] });
  const after = restore(withTarget(1800), await backupOf(old, '2027-02-01'));
  const days = ['2027-01-06', '2027-02-01', '2027-02-02', plusDays(TODAY, -1), TODAY];
  expect(days.map((day) => targetIn(after, day))).toEqual([2000, 2000, 1800, 1800, 1800]);
});

test("a journal's own CSV adds nothing", () =>
  check(anyJournal, anyZone, async (journal, zone) => {
    const file = await read(csvOf(journal.entries, zone), { zone });
    expect(plan(journal, file, zone)).toMatchObject({
      newEntries: [],
      alreadyThere: journal.entries.length,
    });
  }));

test('a CSV that was exported at home adds nothing after a journey', async () => {
  const entries = [entry('Rice', '2026-06-10T12:00')];
  const zone = 'Asia/Kolkata';
  expect(
    plan(journalOf({ entries }), await read(csvOf(entries), { zone }), zone).newEntries,
  ).toEqual([]);
});

test('a name that 1.0.0 exported without its second apostrophe is still found', async () => {
  const entries = [entry("'=1", '2026-06-10T12:00')];
  const file = await read(csvOf(entries).replace("''", "'"));
  expect(plan(journalOf({ entries }), file).newEntries).toEqual([]);
});

test('three identical CSV rows against one stored add two', async () => {
  const tea = entry('Tea', '2026-06-10T12:00');
  const { newEntries, alreadyThere } = plan(
    journalOf({ entries: [tea] }),
    await read(csvOf([tea, tea, tea])),
  );
  expect([newEntries.length, alreadyThere]).toEqual([2, 1]);
});

test('a journal that came over as a CSV is not doubled by its backup, in either direction', () =>
  check(anyJournal, anyZone, async (journal, zone) => {
    const copy = restore(journalOf(), await read(csvOf(journal.entries, zone), { zone }), zone);
    expect(plan(copy, await backupOf(journal), zone).newEntries).toEqual([]);
    expect(plan(journal, await backupOf(copy), zone).newEntries).toEqual([]);
  }));

describe('favorites', () => {
  const pizza = favorite('Pizza', 400, 1000, { useCount: 5 });
  const merge = async (own, other) => {
    const entries = [entry('Tea', '2026-06-10T12:00')];
    const file = await backupOf(journalOf({ entries, favorites: [other] }));
    return restore(journalOf({ favorites: [own] }), file).favorites;
  };

  test('one of the same name and portion is updated, and empty calories replace none', async () => {
    expect(await merge(pizza, favorite('Pizza', 400, 900, { useCount: 7 }))).toEqual([
      { ...pizza, calories: 900, useCount: 7 },
    ]);
    expect(await merge(pizza, favorite('Pizza', 400, null))).toEqual([pizza]);
  });

  test('an edit stays, unless the file has used that favorite since', async () => {
    const mended = { ...pizza, calories: 950 };
    expect(await merge(mended, pizza)).toEqual([mended]);
    const later = { ...pizza, useCount: 6, lastUsedAt: '2027-01-01T00:00:00.000Z' };
    expect(await merge(mended, later)).toEqual([later]);
  });
});

test('only settings and reminders that are still at their defaults take those of the file', async () => {
  const { settings } = journalOf();
  const own = journalOf({
    settings: { ...settings, theme: 'light' },
    reminders: [{ mealType: 'lunch', enabled: false, time: '13:00' }],
  });
  const dinner = { mealType: 'dinner', enabled: true, time: '19:00' };
  const other = journalOf({
    entries: [entry('Tea', '2026-06-10T12:00')],
    settings: { ...settings, theme: 'dark', dailyTarget: 2000 },
    reminders: [{ mealType: 'lunch', enabled: true, time: '12:00' }, dinner],
  });
  const made = plan(own, await backupOf(other));
  expect([made.settings, made.reminders]).toEqual([{ dailyTarget: 2000 }, [dinner]]);
});
