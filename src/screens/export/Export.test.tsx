import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { Platform } from 'react-native';

import { slowDown } from '@test/fakes/disk';
import { cache } from '@test/fakes/files';
import { entry } from '@test/support/journal';
import { control, eraseAll, launch, resume, tap, wait } from '@test/support/phone';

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
    await wait(1000);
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

test('the count belongs to the range shown, also during a slow read', async () => {
  await openExport('CSV', { entries: entries.slice(-1) });
  await tap('All data');
  expect(screen.getByText('1 entry')).toBeOnTheScreen();
  slowDown(/count\(/, 1000);
  await tap('Last week');
  expect(screen.queryByText('1 entry')).toBeNull();
  expect(control('Generate')).toBeDisabled();
  await wait(1000);
  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  expect(control('Generate')).toBeDisabled();
});

describe('a CSV of several pages', () => {
  beforeEach(async () => {
    const many = Array.from({ length: 2500 }, (_, n) => entry(`Food ${n}`, '2025-01-10T12:00'));
    await openExport('CSV', { entries: many });
    await tap('All data');
    slowDown(/\(instant, createdAt, id\) >/, 1000);
    await tap('Generate');
    await wait(500);
  });

  test('holds every entry', async () => {
    await wait(5000);
    expect(parse(cache.shared[0].content, { bom: true })).toHaveLength(2501);
  });

  test('is cancelled by closing, and nothing is written after an erase', async () => {
    await tap('Close');
    await eraseAll();
    await wait(5000);
    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
    expect([cache.files.size, cache.shared]).toEqual([0, []]);
  });

  test('is given up if the zone changes meanwhile, since its days would be mixed', async () => {
    await resume({ zone: 'Asia/Tokyo' });
    await wait(5000);
    expect(screen.getByText("Couldn't export, try again")).toBeOnTheScreen();
    expect(cache.files.size).toBe(0);
  });
});

test.each([
  ['after the screen was closed', 0],
  ['after it was given up', 180_000],
])('a print that ends %s leaves no file behind an erase', async (_, patience) => {
  await openExport('PDF');
  cache.printer = 'hangs';
  await tap('Generate');
  await wait(patience);
  await tap('Close');
  await eraseAll();
  cache.endPrint();
  await wait();
  expect([cache.printJobs.length, cache.files.size, cache.shared]).toEqual([1, 0, []]);
});
