import fc from 'fast-check';

import { entry, favorite } from '@test/support/journal';
import { createMemoryStorage } from '@test/support/memoryStorage';
import { connect } from '@test/support/sqlite';
import { SEED } from '@test/support/time';

import { openSqlStorage } from './sqlStorage';

describe.each([
  ['the in-memory stand-in', async () => createMemoryStorage()],
  ['SQLite', async () => openSqlStorage(await connect())],
])('%s', (_, open) => {
  let storage;
  beforeEach(async () => (storage = await open()));

  const write = (work, zone = 'Europe/Berlin') => storage.write(zone, work);
  const insert = (...rows) => write(({ entries }) => entries.put(rows));
  const ask = (method, ...args) => storage.read(({ entries }) => entries[method](...args));
  const find = async (id) => (await ask('list', { order: 'oldest' })).find((row) => row.id === id);
  const names = async (query) =>
    (await ask('list', { order: 'oldest', ...query })).map(({ name }) => name);

  test('an entry is stored, changed, removed and restored whole', async () => {
    const row = entry(`🍕 '); DROP TABLE entries; --`, '2026-06-10T12:00', null, {
      portionAmount: 19.99,
    });
    await insert(row);
    expect(await find(row.id)).toEqual(row);

    const basis = { calories: 0.5, amount: 100, unit: 'g', isLabel: true };
    const measure = { count: 1 / 3, name: 'cup' };
    const changed = { ...row, name: 'Soup', calories: 0, basis, measure };
    await insert(changed);
    expect(await ask('list', { order: 'newest', search: 'soup' })).toEqual([changed]);

    expect(await write(({ entries }) => entries.remove([row.id, 'other']))).toEqual([changed]);
    expect(await write(({ entries }) => entries.remove([row.id]))).toEqual([]);
    expect(await find(row.id)).toBeUndefined();
    await insert(changed);
    expect(await find(row.id)).toEqual(changed);
  });

  test.each(['007', 'null', '[1]', '{"a":1}', 'a\\"b'])('the name %s stays text', async (name) => {
    await insert(entry(name, '2026-06-10T12:00'));
    expect(await names({ search: name })).toEqual([name]);
  });

  test("a caller's day key and unknown keys are ignored", async () => {
    const row = entry('Soup', '2026-06-10T12:00');
    await insert({ ...row, dayKey: '1999-01-01', instant: 0, 'id) VALUES (1); --': 1 });
    expect(await ask('list', { order: 'oldest' })).toEqual([row]);
  });

  test('the foods last changed come latest first, whenever they were eaten', async () => {
    await insert(
      entry('Edited', '2026-06-01T12:00', 1, { updatedAt: '2026-06-10T12:00:00.000Z' }),
      entry('Old', '2026-06-08T12:00'),
      entry('New', '2026-06-09T12:00'),
    );
    expect(await ask('latestFoods', 2)).toMatchObject([{ name: 'Edited' }, { name: 'New' }]);
  });

  test('the latest foods are one for each name, measure and whether it has calories', async () => {
    const large = (count) => ({ measure: { count, name: 'large' } });
    await insert(
      entry('Too old', '2026-06-01T12:00'),
      entry('Egg', '2026-06-02T12:00', 72, { ...large(1), updatedAt: '2026-06-09T10:00:00.000Z' }),
      entry('Egg', '2026-06-03T12:00', 143, large(2)),
      entry('Egg', '2026-06-04T12:00', 150),
      entry('Egg', '2026-06-05T12:00', null),
      entry('Tea', '2026-06-06T12:00', 1),
      entry('Tea', '2026-06-06T12:00', 2),
    );
    const foods = await ask('latestFoods', 6);
    expect(foods.map(({ calories }) => calories)).toEqual([72, 2, null, 150]);
    expect(foods[0]).toEqual({
      ...{ name: 'Egg', portionAmount: 100, unit: 'g', calories: 72, basis: null, ...large(1) },
      updatedAt: '2026-06-09T10:00:00.000Z',
    });
  });

  test('entries are in the order of their instants, not of their text', async () => {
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
      entry('Toast', '2026-06-08T09:00', null),
      entry('Stew', '2026-06-10T23:59', null),
      entry('After', '2026-06-11T00:00', 1),
    );
    const range = { from: '2026-06-08', to: '2026-06-10' };
    const totals = [
      { dayKey: '2026-06-08', kcal: 300, entryCount: 3, withoutCalories: 1 },
      { dayKey: '2026-06-10', kcal: null, entryCount: 1, withoutCalories: 1 },
    ];
    expect(await names({ range })).toEqual(['Oats', 'Water', 'Toast', 'Stew']);
    expect([await ask('count', range), await ask('count')]).toEqual([4, 6]);
    expect(await ask('totals', range)).toEqual(totals);
    expect(await ask('totalsOn', ['2026-06-10', '2026-06-09', '2026-06-08'])).toEqual(totals);
    expect(await ask('totalsOn', [])).toEqual([]);
    expect(await ask('countDaysOutside', [range], 9)).toBe(2);
    expect(await ask('countDaysOutside', [], 3)).toBe(3);
    expect(await ask('runs')).toEqual([
      { from: '2026-06-07', to: '2026-06-08' },
      { from: '2026-06-10', to: '2026-06-11' },
    ]);
  });

  test.each(['newest', 'oldest'])(
    'paging %s first gives each entry of one instant once',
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
    'Oats (daily breakfast)',
  ];
  test.each([
    ['the', ['Thé vert']],
    ['losos', ['Łosoś']],
    ['творог', ['Творог']],
    ['%', ['2% milk']],
    ['_', ['a_b']],
    ["'", ["Ben & Jerry's", 'Ben & Jerry’s']],
    ["ben & jerry's", ["Ben & Jerry's", 'Ben & Jerry’s']],
    ['ben & jerry’s', ["Ben & Jerry's", 'Ben & Jerry’s']],
    ['दाल', ['दाल']],
    ['かき', ['かき']],
    ['かぎ', ['かぎ']],
    [' VERT  hé ', ['Thé vert']],
    ['WEISS', ['Weißbrot']],
    ['isk', ['İskender']],
    ['γύρος', ['ΓΥΡΟΣ']],
    ['vert milk', []],
    ['jerrys', ["Ben & Jerry's", 'Ben & Jerry’s']],
    ['breakfast,', ['Oats (daily breakfast)']],
  ])('searching "%s" finds %j', async (search, found) => {
    await insert(...PANTRY.map((name) => entry(name, '2026-06-10T12:00')));
    expect(await names({ search })).toEqual(found);
  });

  test.each([
    ['M&M', ['M&M', 'Peanut M&M’s', 'M & M cookie'], ['Ham & mushroom', 'Hummus', 'Milk']],
    ['m&ms', ["M&M's"], ['Jam & muffins']],
    ['B.L.T.', ['B.L.T. wrap', 'BLT'], ['Boiled potato', 'Bulgur tart']],
    ['1.5%', ['Milk 1.5%', 'Milch 1,5%'], ['Cream 15%', '1 yogurt 5%']],
    ['1/2', ['1/2 pizza'], ['12 nuts']],
    ['7up', ['7 Up', '7-Up', '7UP'], ['7 bean soup']],
    ['7 up', ['7 Up', '7UP'], ['Soup']],
    ['oatmilk', ['Oat milk', 'Oat-milk latte', 'Oatmilk'], ['Goat milk', 'Oat muffin']],
    ['oat milk', ['Oatmilk', 'Milk, oat'], ['Milk']],
    ['macandcheese', ['Mac and cheese'], ['Mac and ham']],
    ['mac and cheese', ['Mac & cheese', 'Mac n cheese'], ['Ham and cheese']],
    ['tea', ['Green tea', 'Steak'], ['White asparagus']],
    ['eggs', ['Boiled egg', 'Egg, fried', 'Egg-fried rice', 'Eggs'], ['Eggplant', 'Veggie pie']],
    ['peas', ['Pea soup', 'Chickpeas'], ['Pear', 'Peanuts']],
    ['berries', ['Berry tart', 'Strawberry', 'Berries'], ['Berliner']],
    ['berry', ['Berries'], ['Cherries']],
    ['cookies', ['Cookie'], ['Cooked rice']],
    ['cheese,ham', ['Ham and cheese'], ['Ham']],
    ['coca-cola', ['Coca Cola', 'Cocacola'], ['Cola']],
    ['2%', ['2% milk'], ['2 eggs']],
    ['creme brulee', ['Crème brûlée'], ['Creme egg']],
    ['and', ['Sandwich'], ['Soup']],
    ['🍕', ['🍕 night'], ['Pizza']],
  ])('searching "%s" finds %j, and not %j', async (search, found, others) => {
    await insert(...[...found, ...others].map((name) => entry(name, '2026-06-10T12:00')));
    expect(await names({ search })).toEqual(found);
  });

  test('a name is found at every letter of typing it', async () => {
    const pieces = fc.constantFrom(..." &.,-/%'’(½1507méßд🍕", 'eggs', 'berry', 'and', 'n', 'दाल');
    const anyName = fc.array(pieces, { minLength: 1, maxLength: 7 }).map((all) => all.join(''));
    const property = fc.asyncProperty(anyName, async (name) => {
      await insert(entry(name, '2026-06-10T12:00', 1, { id: 'only' }));
      let search = '';
      for (const letter of name)
        expect(await names({ search: (search += letter) })).toEqual([name]);
    });
    await fc.assert(property, { seed: SEED, numRuns: 400 });
  });

  test('day keys follow the zone, and nothing else changes', async () => {
    const row = entry('Toast', '2026-06-10T08:00+12:00');
    await insert(row);
    expect(await find(row.id)).toEqual({ ...row, dayKey: '2026-06-09' });
    await write(async () => {}, 'Pacific/Auckland');
    expect(await find(row.id)).toEqual(row);
  });

  test('a zone change is undone with the write that brought it', async () => {
    const row = entry('Toast', '2026-06-10T23:00');
    await insert(row);
    await expect(write(() => Promise.reject(new Error('No')), 'Asia/Tokyo')).rejects.toThrow('No');
    expect(await find(row.id)).toEqual(row);
    await write(async () => {}, 'Asia/Tokyo');
    expect((await find(row.id)).dayKey).toBe('2026-06-11');
  });

  test('favorites, reminders, targets and facts are kept, until everything is erased', async () => {
    const [yogurt, gone] = [favorite('Yogurt', 150.5, null), favorite('Gone', 1, 1)];
    const used = {
      ...yogurt,
      measure: { count: 2, name: null },
      useCount: 1,
      lastUsedAt: '2026-06-10T10:00:00.000Z',
      updatedAt: '2026-06-09T10:00:00.000Z',
    };
    const reminder = { mealType: 'lunch', enabled: true, time: '12:15', notificationId: 'id' };
    const past = [
      { until: '2026-05-31', target: null },
      { until: '2026-06-08', target: 2000 },
    ];
    await insert(entry('Tea', '2026-06-10T12:00'));
    await write(async ({ favorites, reminders, targets, meta }) => {
      await favorites.put([yogurt, gone]);
      await favorites.remove(gone.id);
      await favorites.put([used]);
      await reminders.put([{ ...reminder, enabled: false }, reminder]);
      await targets.put([past[1], { until: '2026-06-09', target: 1800 }, past[0]]);
      await targets.removeFrom('2026-06-09');
      await meta.set('fact', 'true');
    });
    const everything = () =>
      storage.read(async (r) => [
        await r.entries.count(),
        await r.favorites.list(),
        await r.reminders.list(),
        await r.targets.list(),
        await r.meta.get('fact'),
      ]);
    expect(await everything()).toEqual([1, [used], [reminder], past, 'true']);
    await storage.erase();
    expect(await everything()).toEqual([0, [], [], [], undefined]);
  });

  test('a failed write leaves nothing, and harms no write beside it', async () => {
    const failing = write(async ({ entries }) => {
      await entries.put([entry('Lost', '2026-06-10T12:01')]);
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

test('a statement is prepared once, and anew after it has failed', async () => {
  const connection = await connect();
  const storage = await openSqlStorage(connection);
  const count = () => storage.read(({ entries }) => entries.count());
  const prepared = () => connection.prepared.filter((sql) => sql.includes('count(*)')).length;
  expect([await count(), await count(), prepared()]).toEqual([0, 0, 1]);

  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  connection.beforeStatement = () => Promise.reject(new Error('disk I/O error'));
  await expect(count()).rejects.toThrow('disk I/O error');
  warn.mockRestore();
  connection.beforeStatement = undefined;
  expect([await count(), prepared()]).toEqual([0, 2]);
});
