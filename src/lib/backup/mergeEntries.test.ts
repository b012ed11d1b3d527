import fc from 'fast-check';

import {
  backupOf,
  csvOf,
  journalOf,
  NOW,
  plan,
  preview,
  read,
  restored,
} from '@test/support/backups';
import { entry } from '@test/support/journal';
import { plusDays, SEED, zoned } from '@test/support/time';

const LABEL = { calories: 130, amount: 100, unit: 'g', isLabel: true };
const rice = entry('Rice', '2026-06-10T12:00', 130);
const soup = entry('Soup', '2027-01-10T19:00+01:00');
const withEntries = (...entries) => journalOf({ entries });
const editedAt = (instant, row, change) => ({
  ...row,
  ...change,
  updatedAt: new Date(instant).toISOString(),
});
const throughCsv = async (entries, zone?) =>
  restored(journalOf(), await read(csvOf(entries, zone)));
const afterBackup = async (own, ...entries) =>
  restored(own, await backupOf(withEntries(...entries))).entries;
const inBerlin = (name, instant) => ({
  ...entry(name, '2026-06-10T12:00'),
  eatenAt: zoned(instant, 'Europe/Berlin').toString({ timeZoneName: 'never' }),
});

describe('a backup', () => {
  test('brings an edit that was made on a second phone', async () => {
    const moved = editedAt(NOW, rice, { eatenAt: '2026-06-10T13:00:00+02:00' });
    const renamed = editedAt(NOW, soup, { name: 'Broth', calories: 40 });
    expect(await afterBackup(withEntries(rice, soup), moved, renamed)).toMatchObject([
      { eatenAt: moved.eatenAt },
      { name: 'Broth', calories: 40 },
    ]);
  });

  test('adds nothing for an entry that was deleted and logged again', async () => {
    const again = editedAt(NOW, entry('Rice', '2026-06-10T12:00', 130));
    const corrected = { ...again, name: 'rice', calories: 150 };
    expect(await afterBackup(withEntries(again), rice)).toEqual([again]);
    expect(await afterBackup(withEntries(corrected), rice)).toEqual([corrected]);
  });

  test('brings back a second helping of the same time and name', async () => {
    const second = entry('Rice', '2026-06-10T12:00', 130);
    expect(await afterBackup(withEntries(second), rice, second)).toHaveLength(2);
  });

  test('keeps apart two meals that only the clocks of two zones show alike', async () => {
    const abroad = entry('Rice', '2026-06-10T12:00-04:00', 130);
    expect(await afterBackup(withEntries(abroad), rice)).toHaveLength(2);
  });

  test('that was changed by hand is said to differ, with the entry that is kept', async () => {
    const file = await backupOf(withEntries({ ...rice, calories: 99 }, soup));
    expect(preview(withEntries(rice, soup), file)).toMatchObject({
      canRestore: false,
      details: [
        {
          title: '1 entry differs in the file, and yours is kept',
          names: ['Wed 10 Jun 2026: Rice, 100 g, 130 kcal'],
        },
        { title: '1 entry already in your journal' },
      ],
    });
  });
});

describe('a backup after a CSV of the same journal', () => {
  test.each(['Europe/Berlin', 'Asia/Tokyo'])(
    'gives its entries their label figures and measures, after an export in %s',
    async (zone) => {
      const whole = [
        { ...rice, basis: LABEL },
        { ...soup, measure: { count: 1, name: 'bowl' } },
      ];
      const entries = await afterBackup(await throughCsv(whole, zone), ...whole);
      const extras = (rows) => new Set(rows.map(({ basis, measure }) => ({ basis, measure })));
      expect(extras(entries)).toEqual(extras(whole));
    },
  );

  test('leaves one entry, as it was corrected since', async () => {
    const [row] = (await throughCsv([rice])).entries;
    const corrected = editedAt(NOW + 1000, row, { calories: 150 });
    expect(await afterBackup(withEntries(corrected), { ...rice, basis: LABEL })).toEqual([
      corrected,
    ]);
  });

  test('brings an edit only if it is surely later than the CSV', async () => {
    const own = await throughCsv([rice]);
    const after = (instant) => afterBackup(own, editedAt(instant, rice, { calories: 150 }));
    expect(await after(NOW - 1000)).toMatchObject([{ calories: 130 }]);
    expect(await after(NOW + 1000)).toMatchObject([{ calories: 150 }]);
  });

  test("made on the new phone doesn't pass the CSV's old figures off as an edit", async () => {
    const corrected = editedAt(NOW - 1000, rice, { calories: 150 });
    const { entries } = await throughCsv([rice]);
    expect(await afterBackup(withEntries(corrected), ...entries)).toEqual([corrected]);
  });
});

describe('a CSV', () => {
  test.each([
    ['name', { name: 'Beans' }],
    ['portion', { portionAmount: 50 }],
    ['unit', { unit: 'ml' }],
    ['calories', { calories: 65 }],
    ['meal', { mealType: 'snack' }],
  ])('adds the one of two rows of a time that has another %s', async (_, change) => {
    const file = await read(csvOf([{ ...rice, ...change }, rice]));
    expect(plan(withEntries(rice), file)).toMatchObject({ newEntries: [change], alreadyThere: 1 });
  });

  test('neither doubles nor reverts an entry that was corrected after the export', async () => {
    const corrected = { ...rice, calories: 150, updatedAt: '2026-06-10T09:59:00.000Z' };
    expect(plan(withEntries(corrected), await read(csvOf([rice])))).toMatchObject({
      newEntries: [],
      editedEntries: [],
      keptEntries: [corrected],
    });
  });
});

describe('a CSV that was exported in another zone', () => {
  test('adds nothing in Berlin after an export in London, and says why', async () => {
    const file = await read(csvOf([rice, soup], 'Europe/London'));
    expect(preview(withEntries(rice, soup), file)).toMatchObject({
      headline: 'Nothing to add',
      details: [
        { title: '2 entries already in your journal' },
        { title: expect.stringContaining('time zone') },
      ],
    });
  });

  test('brings back a deleted entry at its true time, and no other, from any zone', () => {
    const year = Array.from({ length: 365 }, (_, n) =>
      inBerlin('Tea', Date.parse(`${plusDays('2026-01-01', n)}T17:00Z`)),
    );
    const anyZone = fc.noBias(fc.constantFrom(...Intl.supportedValuesOf('timeZone')));
    const property = fc.asyncProperty(anyZone, fc.nat(364), async (zone, index) => {
      const own = withEntries(...year.filter((_, n) => n !== index));
      const { newEntries } = plan(own, await read(csvOf(year, zone)));
      expect(newEntries.map(({ eatenAt }) => eatenAt)).toEqual([year[index].eatenAt]);
    });
    const examples = ['Australia/Darwin', 'America/Havana', 'Africa/Lagos'].map((zone) => [
      zone,
      180,
    ]);
    return fc.assert(property, { seed: SEED, numRuns: 60, examples });
  });

  test('is not taken for this zone because a tea every hour fits there too', async () => {
    const teas = [11, 12, 13, 14].map((hour) => entry('Tea', `2026-06-10T${hour}:00`));
    const file = await read(csvOf(teas, 'Europe/London'));
    expect(plan(withEntries(...teas), file).newEntries).toEqual([]);
  });

  test('is known by five entries, though the journal lacks most of it', async () => {
    const teas = Array.from({ length: 20 }, (_, n) => entry('Tea', `2026-06-${10 + n}T16:00`));
    const file = await read(csvOf(teas, 'Europe/London'));
    const { newEntries } = plan(withEntries(...teas.slice(0, 5)), file);
    expect(newEntries).toMatchObject(teas.slice(5).map(({ eatenAt }) => ({ eatenAt })));
  });

  test('is not inferred from one row that fits by chance', async () => {
    const own = withEntries(entry('Rice', '2026-06-10T13:00', 130));
    const { newEntries } = plan(own, await read(csvOf([rice, soup])));
    expect(newEntries.map(({ eatenAt }) => eatenAt)).toEqual([rice.eatenAt, soup.eatenAt]);
  });
});
