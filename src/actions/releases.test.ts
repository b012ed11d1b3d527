// Each folder of test/releases was written by that release, and is never written again.
import { readFileSync } from 'node:fs';

import { disk, stored } from '@test/fakes/disk';
import { backups, cache } from '@test/fakes/files';
import { connect } from '@test/support/sqlite';
import { prepare } from '@test/support/stores';
import { loadFavorites } from '@/queries/favorites.queries';
import { loadHistoryPage } from '@/queries/history.queries';
import { read } from '@/queries/read';
import { loadWholeJournal } from '@/queries/wholeJournal';
import { getBackupFacts } from '@/services/storage/backupFacts';
import { loadReminders } from '@/queries/reminders.queries';
import { useSettings } from '@/stores/settings.store';
import { useStartup } from '@/stores/startup.store';

import { backUp } from './backup.actions';
import { eraseEverything } from './erase.actions';
import { exportJournal } from './export.actions';
import { examineFile, restore } from './restore.actions';
import { startUp } from './startup.actions';

const fileOf = (version, name) => readFileSync(`test/releases/${version}/${name}`);
const goOn = async () => {};
const found = async (search) => (await loadHistoryPage(search)).entries;

async function openRelease(version, zone?) {
  const settings = fileOf(version, 'settings.json').toString();
  await prepare({ file: fileOf(version, 'journal.db'), settings, zone });
  await startUp();
}

/** A release's journal after some plain SQL. */
async function journalWith(version, sql) {
  const { db } = await connect(fileOf(version, 'journal.db'));
  db.exec(sql);
  return db.export();
}

/** Copies the first entry back in time, until there are 22,000. */
const TEN_YEARS = `
  CREATE TEMP TABLE copies AS
    WITH RECURSIVE counter(n) AS (
      SELECT count(*) + 1 FROM entries UNION ALL SELECT n + 1 FROM counter WHERE n < 22000
    )
    SELECT entries.* FROM counter, entries WHERE entries.rowid = (SELECT min(rowid) FROM entries);
  UPDATE copies SET id = printf('00000000-0000-4000-8000-%012d', rowid), instant = instant - rowid * 14400000;
  UPDATE copies SET eatenAt = strftime('%Y-%m-%dT%H:%M:00+00:00', instant / 1000, 'unixepoch');
  INSERT INTO entries SELECT * FROM copies;
  UPDATE meta SET value = 'UTC' WHERE key = 'zone'`;

/** What the user made, without the columns that are derived or empty. */
const ownValues = ({ entries, favorites }) =>
  [...entries, ...favorites].map(({ dayKey, foldedName, ...row }) =>
    JSON.stringify(row, (_, value) => value ?? undefined),
  );

test('what 1.0.0 stored opens whole', async () => {
  await openRelease('1.0.0');

  const muesli = {
    name: 'Müsli, "fein" 🥣',
    portionAmount: 0.25,
    unit: 'kg',
    calories: 310,
    basis: null,
  };
  const water = { name: 'Water', portionAmount: 500, unit: 'ml', calories: null };
  const made = (id, at) => ({ id, createdAt: at, updatedAt: at });
  expect(await found('')).toMatchObject([
    {
      ...muesli,
      ...made('bd363ee0-f432-4fcb-af8d-57c059b36103', '2026-06-10T10:40:02.562Z'),
      mealType: 'lunch',
      eatenAt: '2026-06-10T12:40:00+02:00',
      dayKey: '2026-06-10',
    },
    {
      ...water,
      ...made('ec4b405e-feae-4663-b07d-d3e78fbbdc23', '2026-06-10T10:40:00.817Z'),
      mealType: 'dinner',
      eatenAt: '2026-06-09T19:00:00+02:00',
      dayKey: '2026-06-09',
    },
    {
      ...muesli,
      ...made('7a69230d-bc8c-40dd-b46e-cf4a6fbcf910', '2026-06-08T20:00:00.996Z'),
      mealType: 'snack',
      eatenAt: '2026-06-09T08:00:00+12:00',
      dayKey: '2026-06-08',
    },
  ]);
  expect(await found('musli')).toHaveLength(2);
  expect(await loadFavorites()).toMatchObject([
    { ...muesli, mealType: 'snack', useCount: 1, lastUsedAt: '2026-06-10T10:40:02.562Z' },
  ]);
  expect((await loadReminders()).dinner).toMatchObject({
    enabled: false,
    time: '20:15',
  });
  expect(useSettings.getState()).toMatchObject({
    dailyTarget: 500,
    theme: 'dark',
    visibleColumns: ['breakfast', 'lunch', 'dinner', 'snacks', 'calories', 'time'],
    sectionOrder: ['stats', 'ring', 'meals'],
    goalNudgeEnabled: true,
    goalNudgePercent: 60,
    lastNudgeDay: '2026-06-10',
  });
});

test.each(['1.1.0', '1.2.0'])(
  'what %s stored opens whole, and its backup restores whole',
  async (version) => {
    // That release wrote the backup from the same journal.
    const backup = fileOf(version, 'backup.json');
    const { entries, favorites, pastTargets, reminders, settings } = JSON.parse(backup.toString());
    await openRelease(version);
    expect(await read(loadWholeJournal)).toMatchObject({
      entries,
      favorites,
      pastTargets,
      reminders,
      settings,
    });

    await eraseEverything();
    await restore((await examineFile(backup, goOn)).contents, goOn);
    expect(await read(loadWholeJournal)).toMatchObject({ entries, favorites });
  },
);

test("1.1.0's names are found, and its last backup is remembered", async () => {
  await openRelease('1.1.0');
  expect((await found('musli fein')).map(({ dayKey }) => dayKey)).toEqual([
    '2027-01-06',
    '2027-01-05',
  ]);
  expect(await read(({ meta }) => getBackupFacts(meta))).toEqual({
    madeOn: '2027-01-06',
    held: [{ from: '2027-01-05', to: '2027-01-06' }],
    dismissedOn: null,
  });
});

test.each([
  ['1.0.0', 'Europe/Berlin', 3],
  ['1.1.0', 'Pacific/Auckland', 4],
  ['1.2.0', 'Europe/Berlin', 7],
])("each row of %s's CSV is read as the entry that it came from", async (version, zone, count) => {
  await openRelease(version, zone);
  expect(await examineFile(fileOf(version, 'export.csv'), goOn)).toMatchObject({
    headline: 'Nothing to add',
    details: [{ title: `${count} entries already in your journal` }],
    contents: { unreadable: [] },
  });
});

test("1.1.0's backup adds nothing to the journal that it was made from", async () => {
  await openRelease('1.1.0');
  expect(await examineFile(fileOf('1.1.0', 'backup.json'), goOn)).toMatchObject({
    headline: 'Nothing to add',
    details: [{ title: '4 entries already in your journal' }],
  });
});

describe.each(['1.0.0', '1.1.0'])('a journal of 22,000 entries from %s', (version) => {
  let before;
  beforeEach(async () => {
    await prepare({ file: await journalWith(version, TEN_YEARS) });
    before = ownValues(stored());
  });

  test('opens whole, and its CSV and its backup hold all of it', async () => {
    // Reading a long file pauses on a timer.
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'queueMicrotask'] });
    await startUp();
    expect(ownValues(stored())).toEqual(before);

    await exportJournal('all', 'csv', new AbortController().signal);
    expect(await examineFile(Buffer.from(cache.shared[0].content), goOn)).toMatchObject({
      headline: 'Nothing to add',
      details: [{ title: '22000 entries already in your journal' }],
    });

    await backUp();
    await eraseEverything();
    const asFromEarlier = backups()
      .at(-1)
      .content.replace(/,"(measure|updatedAt)":null/g, '');
    await restore((await examineFile(Buffer.from(asFromEarlier), goOn)).contents, goOn);
    expect(ownValues(stored())).toEqual(before);
  });

  test('opens whole after the app was killed at each statement of its migration', async () => {
    const killedAt = [];
    while (killedAt.at(-1) !== 'COMMIT') {
      let left = killedAt.length;
      const statement = await new Promise((kill) => {
        disk.connection.beforeStatement = (sql) => left-- === 0 && new Promise(() => kill(sql));
        void startUp();
      });
      killedAt.push(statement);
      await prepare();
    }
    await startUp();
    expect(killedAt.join()).toContain('ALTER TABLE');
    expect([useStartup.getState().status, ownValues(stored())]).toEqual(['ready', before]);
  });
});

test('names that 1.0.0 stored with punctuation are found, in a long journal too', async () => {
  // Each name is given with the folded form that 1.0.0 made of it.
  const file = await journalWith(
    '1.0.0',
    `
    WITH RECURSIVE counter(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counter WHERE n < 5001),
    names(id, name, folded) AS (
      SELECT 'tea ' || n, 'Tea, no. ' || n, 'tea, no. ' || n FROM counter
      UNION ALL VALUES ('a', 'Ben & Jerry’s', 'ben & jerry''s'), ('b', '2% milk', '2% milk'),
        ('c', 'Oats (daily breakfast)', 'oats (daily breakfast)'), ('d', 'Coca-Cola', 'coca-cola')
    )
    INSERT INTO entries SELECT id, name, folded, 100, 'g', 100, 'lunch', '2026-06-01T12:00:00+02:00',
      1780308000000, '2026-06-01', '2026-06-01T10:00:00.000Z', '2026-06-01T10:00:00.000Z' FROM names`,
  );
  await prepare({ file });
  await startUp();

  for (const [search, name] of [
    ['jerrys', 'Ben & Jerry’s'],
    ["jerry's", 'Ben & Jerry’s'],
    ['breakfast,', 'Oats (daily breakfast)'],
    ['cocacola', 'Coca-Cola'],
    ['coca cola', 'Coca-Cola'],
    ['%', '2% milk'],
  ])
    expect([search, await found(search)]).toMatchObject([search, [{ name }]]);
});

test("a later release's journal is refused, and left as it is", async () => {
  await prepare({ file: await journalWith('1.0.0', 'PRAGMA user_version = 99') });
  const before = stored();
  await startUp();
  expect([useStartup.getState().status, stored()]).toEqual(['newer-version', before]);
});
