import { entry } from '@test/support/journal';
import { plusDays } from '@test/support/time';

import { expect, test } from './support/test';

const ago = (days, name = `Day ${days}`, calories = 100) =>
  entry(name, `${plusDays('2026-06-10', -days)}T12:00`, calories);

test('the CSV of last week, twice', async ({ app }) => {
  await app.start({
    entries: [ago(1, 'Müsli, "fein"'), ago(1, '=1+1'), ago(1, 'Water', null), ago(20)],
  });
  const first = await app.exportCsv('Last week');
  expect(first.text).toMatch(/^\ufeffdate,time,meal,name,portion,unit,calories\r\n/);
  expect(first.rows.map(({ name, calories }) => [name, calories])).toEqual([
    ['Müsli, "fein"', '100'],
    ["'=1+1", '100'],
    ['Water', ''],
  ]);
  expect(await app.exportCsv('Last week')).toEqual(first);
});

test('a double tap on Generate gives one file', async ({ app, page }) => {
  await app.start({ entries: [ago(1)] });
  await app.openExport('Last week', 'CSV');
  await expect(app.button('Generate')).toBeEnabled();
  const files = [];
  page.on('download', (file) => files.push(file));
  await (await app.spotOf(app.button('Generate'))).doubleTap();
  await expect(app.button('Generate')).toBeEnabled();
  await app.tap('Close');
  await app.open();
  expect(files).toHaveLength(1);
});

test('each range counts its own entries', async ({ app }) => {
  await app.start({ entries: [6, 7, 29, 30].map((days) => ago(days)) });
  await app.openExport('Last week', 'PDF');
  for (const [range, count] of Object.entries({
    'Last week': '1 entry',
    'Last month': '3 entries',
    'All data': '4 entries',
  })) {
    await app.tap(app.radio(range));
    await expect(app.text(count)).toBeVisible();
  }
});

test('an empty range has nothing to export', async ({ app }) => {
  await app.start({ entries: [ago(20)] });
  await app.openExport('Last week', 'CSV');
  await expect(app.text('Nothing to export')).toBeVisible();
  await expect(app.button('Generate')).toBeDisabled();
});

test('the report keeps names as text, and averages as the stats card does', async ({ app }) => {
  await app.start({
    entries: [ago(2, '<img src=x>', 2000), ago(1, 'Soup', 1000), ago(0, 'Salad', null)],
  });
  await expect(app.stat('Average: 1500 kcal, over 2 of the last 7 days')).toBeVisible();
  const report = await app.exportReport('Last week');
  await expect(report).toContainText('Thu 4 Jun 2026 – Wed 10 Jun 2026');
  await expect(report.locator('h2')).toHaveText([
    'Mon 8 Jun 2026',
    'Tue 9 Jun 2026',
    'Wed 10 Jun 2026',
    'Average: 1500 kcal per day',
  ]);
  await expect(report.locator('.total')).toHaveText([
    'Total2000',
    'Total1000',
    '1 of 1 food has no calories Total—',
  ]);
  await expect(report).toContainText(/<img src=x>[^]*Over 2 days/);
  await expect(report.locator('img')).toHaveCount(0);
});

test('entries of one instant cross page boundaries once each', async ({ app }) => {
  const entries = Array.from({ length: 2100 }, (_, n) => ago(3, `Food ${n}`));
  await app.start({ entries });
  expect((await app.exportCsv('All data')).rows.map(({ name }) => name)).toEqual(
    entries.map(({ name }) => name),
  );
});

// The fixture fails every test on a request to another origin, or an error in the console.
test('adding, searching and exporting work offline', async ({ app, page, context }) => {
  await app.start();
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  await context.setOffline(true);
  await app.add('Thé vert', '200', '2');
  await app.tab('History');
  await app.type('Search entries', 'the');
  await expect(app.row('Thé vert')).toBeVisible();
  expect((await app.exportCsv('All data')).rows).toHaveLength(1);
  await expect(await app.exportReport('All data')).toContainText('Thé vert');
});
