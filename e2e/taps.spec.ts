import { entry, favorite } from '@test/support/journal';

import { expect, test } from './support/test';

const favorites = ['Apple', 'Coffee', 'Pizza'].map((name) => favorite(name, 100, 50));
const many = (make) => Array.from({ length: 20 }, (_, n) => make(`Food ${n + 10}`));
const logged = async (app) => (await app.stored()).entries.map(({ name }) => name).sort();

async function tapEverySecond(app, control, times) {
  const spot = await app.spotOf(control);
  for (let count = 0; count < times; count++) {
    await spot.tap();
    await app.page.waitForTimeout(1000);
  }
}

test('three taps on one favorite log it three times, and it moves up at the next visit', async ({
  app,
}) => {
  await app.start({ favorites });
  await app.tab('Favorites');
  await tapEverySecond(app, app.row('Pizza'), 3);
  expect(await app.rowNames()).toEqual(['Apple', 'Coffee', 'Pizza']);
  await app.tab('Settings');
  await app.tab('Favorites');
  await expect.poll(app.rowNames).toEqual(['Pizza', 'Apple', 'Coffee']);
  expect(await logged(app)).toEqual(['Pizza', 'Pizza', 'Pizza']);
});

test('quick taps on different favorites all count, and a double tap counts once', async ({
  app,
  page,
}) => {
  await app.start({ favorites });
  await app.tab('Favorites');
  const spots = [];
  for (const name of ['Pizza', 'Coffee', 'Apple']) spots.push(await app.spotOf(app.row(name)));
  await spots[0].tap();
  await page.waitForTimeout(400);
  await spots[1].tap();
  await spots[2].doubleTap();
  await expect(app.button('Undo')).toHaveCount(3);
  expect(await logged(app)).toEqual(['Apple', 'Coffee', 'Pizza']);
});

for (const [where, entries, name] of [
  ['in a short list', ['Soup', 'Toast'].map((food) => entry(food, '2026-06-09T12:00')), 'Soup'],
  ['where the toasts appear', many((food) => entry(food, '2026-06-09T12:00')), 'Food 20'],
]) {
  test(`seven taps on one "log again" log that food, ${where}`, async ({ app }) => {
    await app.start({ entries });
    await app.tab('History');
    await tapEverySecond(app, app.button(`Log again: ${name}`), 7);
    const names = await logged(app);
    expect([names.length, names.filter((other) => other === name).length]).toEqual([
      entries.length + 7,
      8,
    ]);
  });
}

test('a double tap on Undo or Remove reaches no row beneath', async ({ app }) => {
  await app.start({ favorites: many((name) => favorite(name, 100, 50)) });
  await app.tab('Favorites');
  await app.tap(app.row('Food 10'));
  await (await app.spotOf(app.button('Undo'))).doubleTap();
  await expect(app.row('Food 10')).not.toContainText('used');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);

  await (await app.spotOf(app.button('Edit or remove Food 11'))).doubleTap();
  await (await app.spotOf(app.button('Remove'))).doubleTap();
  await expect(app.text('Removed Food 11')).toBeVisible();
  const stored = await app.stored();
  expect([stored.entries, stored.favorites.length]).toEqual([[], 19]);
});

test('a double tap on the Delete confirmation opens no other entry', async ({ app, page }) => {
  await app.start({ entries: many((name) => entry(name, '2026-06-09T12:00')) });
  await app.tab('History');
  await app.tap(app.row('Food 29'));
  await app.tap('Delete');
  await (
    await app.spotOf(page.getByRole('dialog').getByRole('button', { name: 'Delete' }))
  ).doubleTap();
  await expect(app.text('Deleted Food 29')).toBeVisible();
  await expect(app.heading('Edit entry')).toHaveCount(0);
});

test('each Undo undoes what its toast says, and no toast moves', async ({ app }) => {
  await app.start({ favorites, entries: [entry('Burger', '2026-06-10T12:00')] });
  await app.swipe('Burger');
  await app.tab('Favorites');
  const place = await app.text('Deleted Burger').boundingBox();
  await app.tap(app.row('Pizza'));
  expect((await app.text('Logged Pizza to Lunch').boundingBox()).y).toBeLessThan(place.y);
  expect(await app.text('Deleted Burger').boundingBox()).toEqual(place);
  await app.tap(app.undoOf('Logged Pizza to Lunch'));
  await app.tap(app.undoOf('Deleted Burger'));
  await expect(app.button('Undo')).toHaveCount(0);
  expect(await logged(app)).toEqual(['Burger']);
});

test('a toast stays put when the one below it goes, and has its own five seconds', async ({
  app,
  page,
}) => {
  await app.start({ favorites });
  await app.tab('Favorites');
  await app.tap(app.row('Apple'));
  await expect(app.button('Undo')).toBeVisible();
  await page.clock.fastForward(3000);
  await app.tap(app.row('Pizza'));
  const newer = app.text('Logged Pizza to Lunch');
  const place = await newer.boundingBox();
  await page.clock.fastForward(2000);
  await expect(app.text('Logged Apple to Lunch')).toHaveCount(0, { timeout: 1000 });
  expect(await newer.boundingBox()).toEqual(place);
  await page.clock.fastForward(3000);
  await expect(newer).toHaveCount(0, { timeout: 1000 });
});

test('two removed favorites share one Undo', async ({ app }) => {
  await app.start({ favorites });
  await app.tab('Favorites');
  for (const name of ['Apple', 'Pizza']) {
    await app.tap(`Edit or remove ${name}`);
    await app.tap('Remove');
  }
  await app.tap(app.undoOf('Removed 2 favorites'));
  await expect.poll(app.rowNames).toEqual(['Apple', 'Coffee', 'Pizza']);
});

test('a save whose row is below the fold is told', async ({ app }) => {
  await app.start({
    settings: { dailyTarget: 2000 },
    entries: ['Oats', 'Milk'].map((name) => entry(name, '2026-06-10T08:00')),
  });
  await app.add('Water', '300');
  await expect(app.text('Saved to Lunch')).toBeInViewport({ ratio: 1 });
});

test('the last row can scroll clear of a toast', async ({ app }) => {
  await app.start({ favorites: many((name) => favorite(name, 100, 50)) });
  await app.tab('Favorites');
  await app.tap(app.row('Food 10'));
  const toast = await app.button('Undo').boundingBox();
  await app.row('Food 29').evaluate((row) => row.scrollIntoView({ block: 'start' }));
  const { y, height } = await app.row('Food 29').boundingBox();
  expect(y + height).toBeLessThan(toast.y);
});
