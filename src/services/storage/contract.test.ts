import { entry, favorite } from '@test/support/journal';
import { createMemoryStorage } from '@test/support/memoryStorage';
import { connect } from '@test/support/sqlite';

import { openSqlStorage } from './sqlStorage';

describe.each([
  ['the in-memory stand-in', async () => createMemoryStorage()],
  ['SQLite', async () => openSqlStorage(await connect())],
])('%s', (_, open) => {
  let storage;
  beforeEach(async () => (storage = await open()));

  const insert = (...rows) =>
    storage.write(async ({ entries }) => {
      for (const row of rows) await entries.insert(row);
    });
  const ask = (method, ...args) => storage.read(({ entries }) => entries[method](...args));
  const names = async (query) =>
    (await ask('list', { order: 'oldest', ...query })).map(({ name }) => name);

  test('an entry is stored, changed, removed and restored whole', async () => {
    const row = entry(`🍕 '); DROP TABLE entries; --`, '2026-06-10T12:00', null, {
      portionAmount: 19.99,
    });
    await insert(row);
    expect(await ask('get', row.id)).toEqual(row);
    await expect(insert(row)).rejects.toBeDefined();

    const changed = { ...row, name: 'Soup', calories: 0 };
    await storage.write(({ entries }) => entries.update(changed));
    expect(await ask('list', { order: 'newest', search: 'soup' })).toEqual([changed]);

    await storage.write(({ entries }) => entries.remove(row.id));
    expect(await ask('get', row.id)).toBeUndefined();
    await insert(changed);
    expect(await ask('get', row.id)).toEqual(changed);
  });

  test('T7: entries are in the order of their instants, not of their text', async () => {
    await insert(
      entry('Second', '2026-10-25T02:15+01:00'),
      entry('First', '2026-10-25T02:45+02:00'),
    );
    expect(await names()).toEqual(['First', 'Second']);
  });

  test('ranges, counts, totals and days agree', async () => {
    await insert(
      entry('Before', '2026-06-07T23:59', 1),
      entry('Oats', '2026-06-08T00:00', 300),
      entry('Water', '2026-06-08T09:00', null),
      entry('Tea', '2026-06-10T23:59', null),
      entry('After', '2026-06-11T00:00', 1),
    );
    const range = { from: '2026-06-08', to: '2026-06-10' };
    const totals = [
      { dayKey: '2026-06-08', totalKcal: 300, entryCount: 2, hasCalories: true },
      { dayKey: '2026-06-10', totalKcal: 0, entryCount: 1, hasCalories: false },
    ];
    expect(await names({ range })).toEqual(['Oats', 'Water', 'Tea']);
    expect([await ask('count', range), await ask('count')]).toEqual([3, 5]);
    expect(await ask('totals', range)).toEqual(totals);
    expect(await ask('totalsOn', ['2026-06-10', '2026-06-09', '2026-06-08'])).toEqual(totals);
    expect(await ask('totalsOn', [])).toEqual([]);
    expect(await ask('loggedDays', '2026-06-07', 2)).toEqual(['2026-06-08', '2026-06-10']);
  });

  test.each(['newest', 'oldest'])(
    'S6: paging %s first gives each entry of one instant once',
    async (order) => {
      const rows = Array.from({ length: 25 }, (__, n) =>
        entry(`Food ${(n * 7) % 25}`, '2026-06-10T12:00', n, {
          createdAt: `2026-06-10T10:0${Math.floor(n / 5)}:00.000Z`,
        }),
      );
      await insert(...[...rows].reverse());
      const seen = [];
      for (let page = 0; page < 8; page++)
        seen.push(...(await ask('list', { order, after: seen.at(-1), limit: 4 })));
      expect(seen).toEqual(order === 'oldest' ? rows : rows.reverse());
    },
  );

  const PANTRY = [
    'Thé vert',
    'Łosoś',
    'Творог',
    '2% milk',
    'a_b',
    "Ben & Jerry's",
    'Ben & Jerry’s',
    'दाल',
    'दिल',
    'かき',
    'かぎ',
    'Weißbrot',
    'İskender',
    'ΓΥΡΟΣ',
  ];
  test.each([
    ['S1', 'the', ['Thé vert']],
    ['S1', 'losos', ['Łosoś']],
    ['S1', 'творог', ['Творог']],
    ['S2', '%', ['2% milk']],
    ['S2', '_', ['a_b']],
    ['S2', "'", ["Ben & Jerry's", 'Ben & Jerry’s']],
    ['S3', "ben & jerry's", ["Ben & Jerry's", 'Ben & Jerry’s']],
    ['S3', 'ben & jerry’s', ["Ben & Jerry's", 'Ben & Jerry’s']],
    ['S4', 'दाल', ['दाल']],
    ['S4', 'かき', ['かき']],
    ['S4', 'かぎ', ['かぎ']],
    ['any order', ' VERT  hé ', ['Thé vert']],
    ['sharp s', 'WEISS', ['Weißbrot']],
    ['dotted I', 'isk', ['İskender']],
    ['final sigma', 'γύρος', ['ΓΥΡΟΣ']],
    ['every word', 'vert milk', []],
  ])('%s: searching "%s"', async (__, search, found) => {
    await insert(...PANTRY.map((name) => entry(name, '2026-06-10T12:00')));
    expect(await names({ search })).toEqual(found);
  });

  test('T3: day keys follow the zone, and nothing else changes', async () => {
    const row = entry('Toast', '2026-06-10T08:00+12:00');
    await insert(row);
    await storage.write(({ entries }) => entries.moveToZone('Europe/Berlin'));
    expect(await ask('get', row.id)).toEqual({ ...row, dayKey: '2026-06-09' });
    await storage.write(({ entries }) => entries.moveToZone('Pacific/Auckland'));
    expect(await ask('get', row.id)).toEqual(row);
  });

  test('favorites and reminders are kept, until everything is erased', async () => {
    const [yogurt, gone] = [favorite('Yogurt', 150.5, null), favorite('Gone', 1, 1)];
    const reminder = { mealType: 'lunch', enabled: true, time: '12:15', notificationId: 'id' };
    await insert(entry('Tea', '2026-06-10T12:00'));
    await storage.write(async ({ favorites, reminders }) => {
      await favorites.put(yogurt);
      await favorites.put(gone);
      await favorites.remove(gone.id);
      await favorites.countUse(yogurt.id, 1, '2026-06-10T10:00:00.000Z');
      await reminders.put({ ...reminder, enabled: false });
      await reminders.put(reminder);
    });
    const everything = () =>
      storage.read(async (r) => [
        await r.entries.count(),
        await r.favorites.list(),
        await r.reminders.list(),
      ]);
    expect(await everything()).toEqual([
      1,
      [{ ...yogurt, useCount: 1, lastUsedAt: '2026-06-10T10:00:00.000Z' }],
      [reminder],
    ]);
    await storage.erase();
    expect(await everything()).toEqual([0, [], []]);
  });

  test('a failed write leaves nothing, and harms no write beside it', async () => {
    const failing = storage.write(async ({ entries }) => {
      await entries.insert(entry('Lost', '2026-06-10T12:01'));
      throw new Error('Disk full');
    });
    const outcomes = await Promise.allSettled([
      insert(entry('One', '2026-06-10T12:00')),
      failing,
      insert(entry('Two', '2026-06-10T12:02')),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(await names()).toEqual(['One', 'Two']);
  });
});
