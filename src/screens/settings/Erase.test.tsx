import { screen } from '@testing-library/react-native';

import { disk, fillDisk, slowDown, stored } from '@test/fakes/disk';
import { cache } from '@test/fakes/files';
import { system } from '@test/fakes/notifications';
import { entry, favorite } from '@test/support/journal';
import { add, control, eraseAll, launch, swipeAway, tap, type, wait } from '@test/support/phone';
import { select } from '@test/support/sqlite';

const rowCount = () => Object.values(stored()).filter(Array.isArray).flat().length;
const leftOver = () => [system.shown.length, system.scheduled.size, cache.files.size];

beforeEach(() =>
  launch({
    entries: [entry('Soup', '2026-06-10T12:00'), entry('Tea', '2026-06-09T16:00')],
    favorites: [favorite('Feast', 1, 900)],
    targets: [{ until: '2026-06-01', target: 2000 }],
    settings: { dailyTarget: 500, goalNudgeEnabled: true },
  }),
);

test('it takes settings, notifications and files too', async () => {
  await tap('Settings');
  await tap('Export');
  await tap('Generate');
  await tap('Close');
  await tap('Lunch reminder');
  await tap('Favorites');
  await tap(/^Feast,/);
  await tap('Settings');
  expect(leftOver()).toEqual([1, 1, 1]);
  await eraseAll();

  expect([rowCount(), leftOver(), disk.mmkv.size]).toEqual([0, [0, 0, 0], 0]);
  expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  await tap('Settings');
  expect(control('Lunch reminder')).not.toBeChecked();
});

test('it takes a pending Undo, which holds a deleted entry', async () => {
  await swipeAway(/^Soup,/);
  await tap('Settings');
  expect(control('Undo')).toBeOnTheScreen();
  await eraseAll();
  expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  expect(screen.queryByText(/Undo|Soup/)).toBeNull();
});

test('every screen is as new', async () => {
  await tap('Add entry');
  await tap('Cancel');
  await tap('History');
  await type('Search entries', 'soup');
  await tap('Settings');
  await eraseAll();
  await tap('History');
  expect(screen.queryByDisplayValue('soup')).toBeNull();
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  await tap('Add entry');
  expect(screen.queryByText(/Soup|Feast/)).toBeNull();
});

test('a slow erase shows that it is working', async () => {
  await tap('Settings');
  slowDown(/DELETE FROM "entries"/, 60_000);
  await eraseAll();
  expect(control('Deleting…')).toBeDisabled();
  expect(screen.getByText(/can take a minute/)).toBeOnTheScreen();
  await wait(60_000);
  expect(screen.getByText('All data deleted')).toBeOnTheScreen();
});

test('a table that is added later is emptied too', async () => {
  disk.connection.db.exec(`CREATE TABLE notes (text); INSERT INTO notes VALUES ('Private')`);
  await tap('Settings');
  await eraseAll();
  expect(stored().notes).toEqual([]);
});

describe('on a full disk', () => {
  beforeEach(fillDisk);

  test('a save, a delete and an export each say that storage is full', async () => {
    const before = stored();
    await swipeAway(/^Soup,/);
    expect(screen.getByText("Couldn't delete: storage is full")).toBeOnTheScreen();
    await add('Cake', '100');
    expect(screen.getByText("Couldn't save: storage is full")).toBeOnTheScreen();
    await launch();
    await tap('Settings');
    await tap('Export');
    await tap('CSV');
    await tap('Generate');
    expect(screen.getByText("Couldn't export: storage is full")).toBeOnTheScreen();
    expect([stored(), cache.shared]).toEqual([before, []]);
  });

  test('it works, and later writes are as safe as before', async () => {
    await tap('Settings');
    await eraseAll();
    expect([rowCount(), disk.mmkv.size]).toEqual([0, 0]);
    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
    expect(select(disk.connection.db, 'PRAGMA journal_mode')).toEqual([{ journal_mode: 'delete' }]);
  });

  test('it works even if the file cannot then be made smaller', async () => {
    const whenFull = disk.connection.beforeStatement;
    disk.connection.beforeStatement = (sql) => {
      if (sql === 'VACUUM') throw new Error('database or disk is full');
      whenFull(sql);
    };
    await tap('Settings');
    await eraseAll();
    expect([rowCount(), disk.mmkv.size]).toEqual([0, 0]);
    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  });
});
