import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { Platform } from 'react-native';

import { disk, stored } from '@test/fakes/disk';
import { cache } from '@test/fakes/files';
import { system } from '@test/fakes/notifications';
import { entry, favorite } from '@test/support/journal';
import { control, launch, tap, type, wait } from '@test/support/phone';

const entries = [
  entry('Müsli', '2026-06-10T08:00'),
  entry('Soup', '2026-06-08T19:05'),
  entry('Tea', '2026-06-04T16:00'),
  entry('Old', '2026-05-21T12:00'),
];

async function openExport(format, setup?) {
  await launch({ entries, ...setup });
  await tap('Settings');
  await tap('Export');
  await tap(format);
}

test('the CSV of last week goes to the share sheet', async () => {
  await openExport('CSV');
  await tap('Generate');
  const [{ content, ...file }] = cache.shared;
  expect(file).toEqual({
    name: 'food-journal-2026-06-04-to-2026-06-10.csv',
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
  expect(parse(content, { bom: true }).map((row) => row[3])).toEqual([
    'name',
    'Tea',
    'Soup',
    'Müsli',
  ]);
});

test('the PDF has a readable name, and margins set once in the way of this platform', async () => {
  await openExport('PDF');
  await tap('All data');
  await tap('Generate');
  expect(cache.shared).toMatchObject([
    { name: 'food-journal-2026-05-21-to-2026-06-10.pdf', mimeType: 'application/pdf' },
  ]);
  expect(cache.printJobs).toMatchObject([{ width: 595, height: 842, margins: { top: 42 } }]);
  expect(cache.shared[0].content.includes('@page')).toBe(Platform.OS === 'android');
});

test.each(['CSV', 'PDF'])(
  '%s exports twice, says nothing of sending, and is swept at the next launch',
  async (format) => {
    await openExport(format);
    await tap('Generate');
    await tap('Generate');
    expect([cache.shared.length, cache.files.size, screen.queryByText(/Couldn't|sent/i)]).toEqual([
      2,
      1,
      null,
    ]);
    await launch();
    expect(cache.files.size).toBe(0);
  },
);

test.each(['fails', 'hangs'])('a printer that %s leaves the screen usable', async (fault) => {
  await openExport('PDF');
  cache.printer = fault;
  await tap('Generate');
  if (fault === 'hangs') expect(control('Generating…')).toBeDisabled();
  await wait(180_000);
  expect(screen.getByText("Couldn't export, try again")).toBeOnTheScreen();
  cache.printer = 'works';
  await tap('Generate');
  expect([cache.shared.length, screen.queryByText(/Couldn't/)]).toEqual([1, null]);
});

test('deleting all data also takes settings, notifications, files and a pending Undo', async () => {
  await openExport('PDF', {
    settings: { dailyTarget: 500, goalNudgeEnabled: true },
    favorites: [favorite('Feast', 1, 900)],
  });
  await tap('Generate');
  await tap('Close');
  await tap('Lunch reminder');
  await tap('Favorites');
  await tap(/^Feast,/);
  await tap('Settings');
  await tap('Delete all data');
  expect([system.shown.length, system.scheduled.size, cache.files.size]).toEqual([1, 1, 1]);
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');

  expect(stored()).toMatchObject({ entries: [], favorites: [], reminders: [] });
  expect([system.shown.length, system.scheduled.size, cache.files.size, disk.mmkv.size]).toEqual([
    0, 0, 0, 0,
  ]);
  expect(screen.queryByText('Undo')).toBeNull();
  expect(control('Lunch reminder')).not.toBeChecked();
});
