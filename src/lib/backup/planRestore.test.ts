import fc from 'fast-check';

import {
  anyJournal,
  backupOf,
  csvOf,
  journalOf,
  plan,
  preview,
  put,
  read,
  restored,
  TODAY,
  ZONES,
} from '@test/support/backups';
import { entry, favorite } from '@test/support/journal';
import { dayIn, plusDays, SEED } from '@test/support/time';

import { changesAnything } from './planRestore';

const anyZone = fc.constantFrom(...ZONES);
const check = (...parts) => fc.assert(fc.asyncProperty(...parts), { seed: SEED });

const targetIn = ({ pastTargets, settings }, day) =>
  (pastTargets.find(({ until }) => until >= day) ?? { target: settings.dailyTarget }).target;
const daysIn = ({ entries }, zone) =>
  entries.map(({ eatenAt }) => dayIn(Date.parse(eatenAt), zone));

test('restoring twice equals restoring once, from a backup or a CSV', () =>
  check(anyJournal, anyJournal, anyZone, fc.boolean(), async (own, other, zone, isCsv) => {
    const open = () => (isCsv ? read(csvOf(other.entries), { zone }) : backupOf(other));
    const once = restored(own, await open(), zone);
    expect(changesAnything(plan(once, await open(), zone))).toBe(false);
    expect(restored(once, await open(), zone)).toEqual(once);
  }));

test('A into B and B into A hold the same entries, and none of either is gone', () =>
  check(anyJournal, anyJournal, async (a, b) => {
    const { entries } = restored(a, await backupOf(b));
    expect(restored(b, await backupOf(a)).entries).toEqual(entries);
    const oldestFirst = [...a.entries, ...b.entries].sort((x, y) =>
      x.updatedAt.localeCompare(y.updatedAt),
    );
    expect(entries).toEqual(put('id', oldestFirst));
  }));

test('each finished day keeps the target of the journal in which it was logged', () =>
  check(anyJournal, anyJournal, anyZone, async (own, other, zone) => {
    const withOtherIds = (rows) => rows.map((row) => ({ ...row, id: `other${row.id}` }));
    const [entries, favorites] = [other.entries, other.favorites].map(withOtherIds);
    const after = restored(own, await backupOf({ ...other, entries, favorites }), zone);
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
  const after = restored(withTarget(1800), await backupOf(old, '2027-02-01'));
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
    const copy = restored(journalOf(), await read(csvOf(journal.entries, zone), { zone }), zone);
    expect(plan(copy, await backupOf(journal), zone).newEntries).toEqual([]);
    expect(plan(journal, await backupOf(copy), zone).newEntries).toEqual([]);
  }));

test('a new phone takes the settings and reminders that it has not chosen itself', async () => {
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

describe("a journal's own older backup", () => {
  const [tea, rice] = [entry('Tea', '2026-06-10T12:00'), entry('Rice', '2026-06-10T13:00')];
  const favorites = [favorite('Latte', 250, 190)];
  const choices = {
    settings: {
      ...journalOf().settings,
      dailyTarget: 2000,
      theme: 'dark',
      visibleColumns: ['breakfast', 'lunch', 'dinner'],
    },
    reminders: [{ mealType: 'lunch', enabled: true, time: '12:00' }],
  };

  test('reverts no setting, reminder or target that was set back since', async () => {
    const file = await backupOf(journalOf({ entries: [tea, rice], ...choices }));
    const after = restored(journalOf({ entries: [tea] }), file);
    expect({ ...after, pastTargets: [] }).toMatchObject(
      journalOf({ entries: [tea, { id: rice.id }] }),
    );
    expect(targetIn(after, '2026-06-10')).toBeNull();
  });

  test('is known by its favorites, if it has no entries', async () => {
    const file = await backupOf(journalOf({ favorites, ...choices }));
    expect(changesAnything(plan(journalOf({ favorites }), file))).toBe(false);
  });

  test('has all that it brings to a new phone named in the preview', async () => {
    const more = ['Soup', 'Cake', 'Nuts'].map((name) =>
      entry(name, '2027-02-09T19:00+01:00', null),
    );
    const file = await backupOf(
      journalOf({ entries: [tea, rice, ...more], favorites, ...choices }),
    );
    expect(preview(journalOf(), file)).toEqual({
      canRestore: true,
      headline: '5 entries to add',
      span: 'Wed 10 Jun 2026 – Tue 9 Feb 2027',
      names: [
        'Wed 10 Jun 2026: Tea, 100 g, 100 kcal',
        'Wed 10 Jun 2026: Rice, 100 g, 100 kcal',
        'Tue 9 Feb: Soup, 100 g',
        'and 2 more',
      ],
      details: [
        { title: '1 favorite to add', names: ['Latte, 250 g, 190 kcal'] },
        {
          title: '3 settings to take over',
          names: ['Daily target: 2000 kcal', 'Theme: dark', 'The meals and columns shown on Today'],
        },
        { title: '1 meal time to take over', names: ['Lunch at 12:00, with a reminder'] },
      ],
    });
  });
});
