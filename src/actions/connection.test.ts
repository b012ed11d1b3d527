import { disk, failOnce, stored } from '@test/fakes/disk';
import { entry } from '@test/support/journal';
import { prepare } from '@test/support/stores';
import { read } from '@/queries/read';

import { commit } from './commit';
import { startUp } from './startup.actions';

const save = (name) => commit(({ entries }) => entries.put([entry(name, '2026-06-10T12:00')]));
const names = async () =>
  (await read(({ entries }) => entries.list({ order: 'oldest' }))).map(({ name }) => name);

function failAll(pattern) {
  disk.connection.beforeStatement = (sql) => {
    if (pattern.test(sql)) throw new Error('disk I/O error');
  };
}

beforeEach(async () => {
  await prepare({ entries: [entry('Oats', '2026-06-10T08:00')] });
  await startUp();
});

test('a connection that could not roll back is replaced, and its work is neither shown nor stored', async () => {
  failAll(/COMMIT|ROLLBACK/);
  await expect(save('Lost')).rejects.toThrow('disk I/O error');
  disk.connection.beforeStatement = undefined;
  expect(await names()).toEqual(['Oats']);
  await save('Soup');
  expect(disk.opens).toBe(2);

  await prepare();
  expect(stored().entries).toMatchObject([{ name: 'Oats' }, { name: 'Soup' }]);
});

test('if the new connection fails too, the next save tries another', async () => {
  failAll(/COMMIT|ROLLBACK|PRAGMA/);
  await expect(save('Lost')).rejects.toThrow('disk I/O error');
  await expect(save('Lost too')).rejects.toThrow('disk I/O error');
  disk.connection.beforeStatement = undefined;
  await save('Soup');
  expect(await names()).toEqual(['Oats', 'Soup']);
});

test('a connection that did roll back is kept', async () => {
  failOnce(/COMMIT/);
  await expect(save('Lost')).rejects.toThrow('disk I/O error');
  await save('Soup');
  expect([await names(), disk.opens]).toEqual([['Oats', 'Soup'], 1]);
});
