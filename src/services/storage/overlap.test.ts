import { entry } from '@test/support/journal';
import { connect } from '@test/support/sqlite';

import { openSqlStorage } from './sqlStorage';

const ZONE = 'Europe/Berlin';
const DAYS = ['2026-06-08', '2026-06-09', '2026-06-10'];
const count = ({ entries }) => entries.count();

async function open() {
  const storage = await openSqlStorage(await connect(), connect);
  const soups = DAYS.map((day) => entry('Soup', `${day}T13:00`));
  await storage.write(ZONE, ({ entries }) => entries.put(soups));
  return storage;
}

test('two reads of one statement each get their own rows', async () => {
  const storage = await open();
  const daysFrom = async (from) =>
    (await storage.read(({ entries }) => entries.totals({ from, to: DAYS[2] }))).map(
      ({ dayKey }) => dayKey,
    );
  expect(await Promise.all([daysFrom(DAYS[0]), daysFrom(DAYS[1])])).toEqual([DAYS, DAYS.slice(1)]);
});

test('a slow read holds up a write and what follows it, but no other read', async () => {
  const storage = await open();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const slow = storage.read((repositories) => held.then(() => count(repositories)));
  expect(await storage.read(count)).toBe(3);

  void storage.write(ZONE, ({ entries }) => entries.put([entry('Tea', `${DAYS[0]}T16:00`)]));
  const after = storage.read(count);
  setTimeout(release);
  expect(await Promise.all([slow, after])).toEqual([3, 4]);
});
