import { readFile, rm, truncate, writeFile } from 'node:fs/promises';

import { entry, favorite } from '@test/support/journal';
import { plusDays } from '@test/support/time';

import { backUp, chooseFile } from './support/restore';
import { expect, test } from './support/test';

const HEADER = 'date,time,meal,name,portion,unit,calories';
const oats = entry('Müsli, "fein"', '2026-06-09T23:30', 1900, { portionAmount: 0.25, unit: 'kg' });
const rice = entry('Rice', '2026-06-10T12:00', 130);
const says = (app, text) =>
  expect(app.page.getByText(text).filter({ visible: true })).toBeVisible();
const edited = (text, change) => JSON.stringify({ ...JSON.parse(text), ...change });
const names = async (app) => (await app.stored()).entries.map(({ name }) => name).sort();

async function confirm(app) {
  await app.tap('Restore');
  await says(app, /^Restored/);
}

test('a backup brings everything back after an erase, in another zone, and only once', async ({
  app,
}) => {
  const basis = { calories: 52.5, amount: 100, unit: 'g', isLabel: true };
  await app.start({
    entries: [oats, { ...rice, calories: 53, basis }, entry('Tea', '2026-06-08T09:00', 1400)],
    favorites: [favorite('Pizza', 400, 1000, { useCount: 3 })],
    targets: [{ until: '2026-06-09', target: 1500 }],
    settings: { dailyTarget: 2000, theme: 'dark' },
  });
  const before = await app.stored();
  const file = await backUp(app);
  await says(app, 'Last made today');
  await app.tap('Delete all data');
  await app.type('Type DELETE to confirm', 'DELETE');
  await app.tap('Delete everything');
  await says(app, 'All data deleted');
  await app.resume({ zone: 'Asia/Kolkata' });
  await app.tab('Today');

  await chooseFile(app, file, { name: 'backup (1).json' });
  await says(app, '3 entries to add');
  await confirm(app);
  await expect(app.ring()).toHaveAccessibleName(/1953.*2000/);
  await expect(app.button('Show Mon 8 Jun, 1400 of 1500 kcal')).toBeVisible();
  await expect(app.button('Restore from a file')).toHaveCount(0);
  expect(await app.stored()).toMatchObject({
    entries: before.entries.map((row) =>
      row.id === oats.id ? { ...row, dayKey: '2026-06-10' } : row,
    ),
    favorites: before.favorites,
    targets: before.targets,
  });
  expect(await backUp(app)).toBe(file);

  await chooseFile(app, file, { name: 'no extension', mimeType: 'image/png' });
  await says(app, 'Nothing to add');
  await says(app, '3 entries already in your journal');
  await expect(app.button('Restore')).toHaveCount(0);
});

test('after an older backup the edit stays, the deleted entry returns and the new one stays', async ({
  app,
}) => {
  await app.start({ entries: [rice, entry('Soup', '2026-06-10T12:10')] });
  const file = await backUp(app);
  await app.tab('Today');
  await app.tap(app.row('Rice'));
  await app.type('Name', 'Risotto');
  await app.save();
  await app.swipe('Soup');
  await expect(app.row('Soup')).toHaveCount(0);
  await app.add('Tea', '200');

  await app.tab('Settings');
  await chooseFile(app, file);
  await says(app, '1 entry to add');
  await app.button('Restore').dblclick();
  await says(app, 'Restored 1 entry');
  expect(await names(app)).toEqual(['Risotto', 'Soup', 'Tea']);
});

test('a file that cannot be restored is refused with its cause, and nothing changes', async ({
  app,
}, info) => {
  await app.start({ entries: [rice] });
  const file = await backUp(app);
  const before = await app.stored();
  const huge = info.outputPath('holiday.mov');
  await writeFile(huge, '');
  await truncate(huge, 1e9);

  await app.tab('Settings');
  await chooseFile(app, { path: huge });
  await says(app, /over the limit of 100 MB/);
  await rm(huge);
  for (const [content, cause] of [
    [edited(file, { entries: [] }), /no entries\./],
    [file.slice(0, -30), /cut short/],
    [edited(file, { version: 2 }), /newer version/],
    [await readFile('src/assets/icon.png'), /photo/],
    ['%PDF-1.7', /A PDF/],
    ['Date,Meal,Calories,Fat (g)\n', /missing the columns time, name, portion, unit/],
    ['Day,Group,Food Name,Amount,Energy (kcal)\n', /missing the columns date, time, meal/],
  ]) {
    await chooseFile(app, content, { button: 'Choose another file' });
    await says(app, cause);
  }
  expect(await app.stored()).toEqual(before);
});

test('an unknown key is ignored, and a value out of range is listed and left out', async ({
  app,
}) => {
  await app.start({ entries: [rice] });
  const file = await backUp(app);
  const entries = [{ ...oats, fat: 3 }, entry('Lard', '2026-06-10T09:00', 10_001)];
  await chooseFile(app, edited(file, { entries }));
  await says(app, 'Entry 2, “Lard”');
  await says(app, 'Calories must be from 0 to 10000');
  await confirm(app);
  expect(await names(app)).toEqual([oats.name, 'Rice']);
});

test("the journal's own CSV adds nothing, also as a spreadsheet saves it", async ({ app }) => {
  await app.start({ entries: [oats, { ...rice, name: '=1+1' }] });
  await chooseFile(app, (await app.exportCsv('All data')).text);
  await says(app, 'Nothing to add');
  await says(app, '2 entries already in your journal');

  const saved = [
    'My food;;;;;;',
    'Name;DATE;Time;Meal;Portion;Unit;Calories',
    '"Müsli, ""fein""";9.6.2026;11:30 PM;Snack;0,25;KG;1900',
    ';;;;;;',
    'Soup;26.5.2026;7:05 PM;dinner;1,5;l;',
  ];
  await chooseFile(app, saved.join('\r\n'), { button: 'Choose another file' });
  await says(app, '1 entry already in your journal');
  await confirm(app);
  expect((await app.stored()).entries).toContainEqual(
    expect.objectContaining({
      name: 'Soup',
      portionAmount: 1.5,
      eatenAt: '2026-05-26T19:05:00+02:00',
    }),
  );
});

test('dates in doubt are asked about, and rows of one minute keep their names and order', async ({
  app,
}) => {
  await app.start({ now: '2026-10-06T12:40:00+02:00' });
  const rows = [`"'=1+1"`, "'Nduja", 'Zest', 'Apple'].map(
    (name) => `6/10/2026,08:00,breakfast,${name},1,g,`,
  );
  await chooseFile(app, [HEADER, ...rows].join('\n'));
  await says(app, 'Which day is 6/10/2026?');
  await app.tap('Day first: Tue 6 Oct 2026');
  await says(app, '4 entries to add');
  await confirm(app);
  await expect.poll(app.rowNames).toEqual(['=1+1', "'Nduja", 'Zest', 'Apple']);
});

for (const [how, stop] of Object.entries({
  cancelled: async (app) => {
    await app.button('Cancel').dispatchEvent('click');
    await says(app, 'Restore cancelled. Nothing was changed.');
  },
  killed: (app) => app.page.reload(),
})) {
  test(`a restore that is ${how} half way leaves the journal as it was`, async ({ app }) => {
    await app.start({ entries: [rice] });
    const before = await app.stored();
    await app.tab('Settings');
    await chooseFile(app, `${HEADER}\n${'2026-06-01,08:00,lunch,Tea,1,g,1\n'.repeat(100_000)}`);
    await app.button('Restore').click({ timeout: 60_000 });
    await app.page.waitForFunction(
      () => document.querySelector('[role=progressbar]')?.ariaValueNow > 30,
    );
    await stop(app);
    expect(await app.stored()).toEqual(before);
  });
}

test('after 14 logged days Today offers a backup, and the line goes once it is made', async ({
  app,
}) => {
  const entries = Array.from({ length: 14 }, (_, n) =>
    entry('Tea', `${plusDays('2026-06-10', -n)}T08:00`),
  );
  await app.start({ entries });
  const line = app.row('Back up');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(line)]);
  expect(download.suggestedFilename()).toBe('food-journal-backup-2026-06-10.json');
  await expect(line).toHaveCount(0);
});
