import { entry } from '@test/support/journal';
import { plusDays } from '@test/support/time';

import { expect, test } from './support/test';

test('search finds old entries, under the total of their whole day', async ({ app }) => {
  await app.start({
    entries: [
      entry('Oatmeal', '2026-06-09T08:00', 300),
      entry('Soup', '2026-06-09T12:00', 200),
      entry('Oat milk', '2024-06-03T08:00', 90),
    ],
  });
  await app.tab('History');
  await expect.poll(app.rowNames).toEqual(['Soup', 'Oatmeal', 'Oat milk']);
  await app.type('Search entries', 'oat');
  await expect.poll(app.rowNames).toEqual(['Oatmeal', 'Oat milk']);
  await expect(app.page.getByRole('heading', { level: 2 }).locator('../..')).toHaveText([
    'Yesterday500 kcal',
    'Mon 3 Jun 202490 kcal',
  ]);
  await app.type('Search entries', 'xyz');
  await expect(app.text("No matches for 'xyz'")).toBeVisible();
  await app.tap('Clear search');
  await expect(app.row('Soup')).toBeVisible();
  expect((await app.exportCsv('All data')).rows[0].name).toBe('Oat milk');
});

test('an empty journal says what to do in History and Favorites', async ({ app }) => {
  await app.start();
  await app.tap('Favorites');
  await expect(app.page.getByText(/Turn on the star/)).toBeVisible();
  await app.tab('History');
  await expect(app.text('No entries yet')).toBeVisible();
});

test('"log again" copies the entry to now, once for a double tap', async ({ app, page }) => {
  await app.start({
    entries: [entry('Soup', '2026-06-09T19:00'), entry('Toast', '2026-06-10T08:00')],
  });
  await app.tab('History');
  await app.button('Log again: Soup').dblclick({ delay: 100 });
  await expect(app.button('Undo')).toHaveCount(1);
  await page.clock.fastForward(5000);
  await app.tap('Show 1 new entry');
  await expect.poll(app.rowNames).toEqual(['Soup', 'Toast', 'Soup']);
  await app.tap(app.button('Log again: Soup').first());
  await app.tap('Undo');
  await expect(app.button('Undo')).toHaveCount(0);
  const { entries } = await app.stored();
  expect(entries.filter(({ eatenAt }) => eatenAt === '2026-06-10T12:40:00+02:00')).toMatchObject([
    { name: 'Soup', mealType: 'dinner' },
  ]);
});

test('scrolling meets each entry once, with few rows mounted', async ({ app, page }) => {
  const entries = Array.from({ length: 300 }, (_, n) =>
    entry(`Food ${n}`, `${plusDays('2026-06-09', -Math.floor(n / 100))}T12:00`),
  );
  await app.start({ entries });
  await app.tab('History');
  await app.row('Food 99').hover();
  const seen = new Set();
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    const mounted = await app.rowNames();
    if (new Set(mounted).size !== mounted.length || mounted.length > 150)
      seen.add('a repeat, or too many');
    mounted.forEach((name) => seen.add(name));
    expect([...seen].sort()).toEqual(entries.map(({ name }) => name).sort());
  }).toPass({ intervals: [200], timeout: 60_000 });
});

test('search ignores punctuation, unless that is all there is', async ({ app }) => {
  const names = ['Ben & Jerry’s', 'Oats (daily breakfast)', '2% milk'];
  await app.start({ entries: names.map((name) => entry(name, '2026-06-09T08:00')) });
  await app.tab('History');
  for (const [index, search] of ['jerrys', 'breakfast,', '%'].entries()) {
    await app.type('Search entries', search);
    await expect.poll(app.rowNames).toEqual([names[index]]);
  }
});

test('a huge search is refused, and not echoed', async ({ app, page }) => {
  await app.start({ entries: [entry('Soup', '2026-06-09T08:00')] });
  await app.tab('History');
  await app.type('Search entries', 'x'.repeat(1_000_000));
  await expect(app.text('A search can be at most 200 characters')).toBeVisible();
  await expect(page.getByText(/No matches|No entries/)).toHaveCount(0);
});

test("a day's heading stays pinned, and opens its day", async ({ app, page }) => {
  const entries = Array.from({ length: 40 }, (_, n) => entry(`Food ${n}`, '2026-06-08T12:00', 10));
  await app.start({ entries });
  await app.tab('History');
  await expect(app.row('Food 39')).toContainText('Lunch');
  await app.row('Food 39').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(app.row('Food 39')).not.toBeInViewport({ timeout: 200 });
  }).toPass();
  await expect(app.heading('Mon 8 Jun')).toBeInViewport({ ratio: 1 });
  await app.tap('Mon 8 Jun');
  await expect(app.heading('Monday')).toBeVisible();
  await expect(app.ring()).toHaveAccessibleName('400 kcal eaten that day');
});

test('scrolling down past many pinned headings mounts no row twice', async ({ app, page }) => {
  await app.start({
    entries: Array.from({ length: 150 }, (_, n) =>
      entry(`Food ${n}`, `${plusDays('2026-06-09', -Math.floor(n / 3))}T12:00`),
    ),
  });
  await app.tab('History');
  await app.row('Food 0').hover();
  await page.evaluate(() => {
    window.rows = new Set();
    new MutationObserver(() =>
      document.querySelectorAll('[aria-label^="Log again"]').forEach((row) => window.rows.add(row)),
    ).observe(document, { subtree: true, childList: true });
  });
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(app.row('Food 149')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50], timeout: 60_000 });
  expect(await page.evaluate(() => window.rows.size)).toBeLessThanOrEqual(150);
});

const longList = () =>
  Array.from({ length: 40 }, (_, n) =>
    entry(`Food ${n}`, `${plusDays('2026-06-09', -Math.floor(n / 20))}T12:${59 - n}`),
  );

for (const [where, name] of [
  ['at the top', 'Food 1'],
  ['far down', 'Food 24'],
]) {
  test(`the rows in view stay where they are after a "log again" ${where}`, async ({
    app,
    page,
  }) => {
    await app.start({ entries: longList() });
    await app.tab('History');
    const spot = await app.spotOf(app.button(`Log again: ${name}`));
    const place = await app.row(name).boundingBox();
    await spot.tap();
    await expect(app.button('Show 1 new entry')).toBeVisible();
    await page.clock.fastForward(5000);
    await expect(app.button('Undo')).toHaveCount(0);
    expect(await app.row(name).boundingBox()).toEqual(place);
    await app.tap('Show 1 new entry');
    await expect(app.heading('Today')).toBeInViewport();
  });
}

test('"log again" on the lowest rows, one after the other, meets no Undo', async ({ app }) => {
  await app.start({ entries: longList() });
  await app.tab('History');
  const names = ['Food 5', 'Food 4', 'Food 3', 'Food 5'];
  const spots = [];
  for (const name of names) spots.push(await app.spotOf(app.button(`Log again: ${name}`)));
  for (const [index, spot] of spots.entries()) {
    await spot.tap();
    await expect(app.text(`Show ${index + 1} new`)).toBeVisible();
  }
  await app.tab('Today');
  await expect.poll(app.rowNames).toEqual(names);
});

test('History has an entry that was saved after it was preloaded', async ({ app, page }) => {
  await app.start({ entries: [entry('Soup', '2026-06-09T19:00')] });
  await expect(page.getByLabel('Log again: Soup')).toBeAttached();
  await app.add('Toast', '40', '110');
  await app.tab('History');
  await expect.poll(app.rowNames).toEqual(['Toast', 'Soup']);
});
