import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { writeBackup } from '@/lib/backup/writeBackup';
import { disk, failOnce, resetDisk, stored } from '@test/fakes/disk';
import { cancelPicker, failPicker, pickDocument, picker } from '@test/fakes/documentPicker';
import { backups, cache } from '@test/fakes/files';
import { system } from '@test/fakes/notifications';
import { csvOf, journalOf } from '@test/support/backups';
import { entry, favorite } from '@test/support/journal';
import { add, launch as start, resume, tap, wait } from '@test/support/phone';
import { plusDays } from '@test/support/time';

const TODAY = '2026-06-10';
const HEADER = 'date,time,meal,name,portion,unit,calories';
const oats = entry('Oats', '2026-06-09T08:00', 230);
const rice = entry('Rice', '2026-06-10T12:00', 1900);
const backup = (parts) => writeBackup(journalOf({ entries: [oats, rice], ...parts }), TODAY);
const edited = (change) => JSON.stringify({ ...JSON.parse(backup()), ...change });
const names = () =>
  stored()
    .entries.map(({ name }) => name)
    .sort();
const shown = (text) => expect(screen.getAllByText(text).length).toBeGreaterThan(0);
const copies = () => [...cache.files.keys()].filter((uri) => /DocumentPicker|Inbox/.test(uri));
const daily = (count, last = TODAY) =>
  Array.from({ length: count }, (_, n) => entry('Tea', `${plusDays(last, -2 * n)}T08:00`));

/** The line on Today is read after the day is. */
async function launch(setup?) {
  await start(setup);
  await wait(50);
}

async function pick(content, details?) {
  await act(async () => pickDocument(content, details));
  await wait(50);
}

async function open(content, details?) {
  await tap('Settings');
  await tap('Restore from a file');
  await pick(content, details);
}

async function restore(content, details?) {
  await open(content, details);
  await tap('Restore');
  shown(/^Restored/);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('a backup moves the journal to a new phone in another zone, and adds nothing the second time', async () => {
  const basis = { calories: 52.5, amount: 100, unit: 'g', isLabel: true };
  system.isGranted = true;
  await launch({
    entries: [rice, entry('Müsli', '2026-06-09T23:30', 105, { portionAmount: 200, basis })],
    favorites: [favorite('Pizza', 400, 1000, { useCount: 3, mealType: 'dinner' })],
    targets: [{ until: '2026-06-09', target: 1500 }],
    settings: { dailyTarget: 2000, theme: 'dark', goalNudgeEnabled: true },
  });
  await tap('Settings');
  await tap(/^Dinner reminder/, 'switch');
  await tap('Back up, None made yet');
  shown('Last made today');
  const [{ content, name }] = backups();
  expect(name).toBe('food-journal-backup-2026-06-10.json');
  const old = { ...stored(), settings: JSON.parse(disk.mmkv.get('settings')) };

  await resetDisk();
  Object.assign(system, { isGranted: false, scheduled: new Map() });
  await launch({ zone: 'Asia/Kolkata' });
  await tap('Restore from a file');
  await pick(content);
  shown('2 entries to add');
  shown('Pizza, 400 g, 1000 kcal');
  shown('Daily target: 2000 kcal');
  expect(names()).toEqual([]);
  await tap('Restore');

  shown('Restored 2 entries and 1 favorite');
  expect(stored()).toMatchObject({
    entries: old.entries.map((row) => ({ ...row, dayKey: TODAY })),
    favorites: old.favorites,
    targets: old.targets,
    reminders: old.reminders,
  });
  expect(JSON.parse(disk.mmkv.get('settings'))).toMatchObject(old.settings);
  expect([...system.scheduled.keys()]).toEqual(['reminder-dinner']);
  expect([system.prompts, system.shown, copies()]).toEqual([1, [], []]);

  await open(content);
  shown('Nothing to add');
  shown('2 entries already in your journal');
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

test('without permission, a restored reminder is kept and is scheduled once it is allowed', async () => {
  system.answer = 'denied';
  await launch();
  await restore(backup({ reminders: [{ mealType: 'lunch', enabled: true, time: '13:15' }] }));
  shown('Notifications are off in system settings');
  expect(system.scheduled.size).toBe(0);
  system.isGranted = true;
  await resume();
  expect(system.scheduled.get('reminder-lunch')).toMatchObject({ hour: 13, minute: 15 });
});

test('after an older backup the edit stays, the deleted entry returns and the new one stays', async () => {
  const mended = { ...oats, name: 'Oatmeal', updatedAt: '2026-06-10T09:00:00.000Z' };
  await launch({ entries: [mended, entry('Tea', '2026-06-10T09:00')] });
  await restore(backup());
  expect(names()).toEqual(['Oatmeal', 'Rice', 'Tea']);
});

test('a file that cannot be restored is refused with its cause, and another can be chosen', async () => {
  await launch({ entries: [oats] });
  const before = stored();
  await open(edited({ entries: [] }));
  shown(/no entries/);
  for (const [content, cause] of [
    [backup().slice(0, -30), /cut short/],
    [edited({ version: 2 }), /newer version/],
    [Buffer.from('ffd8ffe000104a46494600', 'hex'), /photo/],
    ['%PDF-1.7', /A PDF/],
    ['Date,Meal,Calories,Fat (g)\n', /missing the columns time, name, portion, unit/],
    ['Day,Group,Food Name,Amount,Energy (kcal)\n', /missing the columns date, time, meal/],
  ]) {
    await tap('Choose another file');
    await pick(content);
    shown(cause);
  }
  expect([stored(), copies()]).toEqual([before, []]);
});

test('a file over 100 MB is refused before it is read', async () => {
  await launch();
  const huge = { length: 1e9 };
  await open(huge, { size: Platform.OS === 'android' ? null : huge.length });
  shown(/limit of 100 MB/);
  expect([cache.reads, copies()]).toEqual([0, []]);
});

test('an unknown key is ignored, and a value out of range is listed and left out', async () => {
  await launch();
  await open(
    edited({
      entries: [
        { ...oats, fat: 3 },
        { ...rice, calories: 10_001 },
      ],
    }),
  );
  shown('Entry 2, “Rice”');
  shown('Calories must be from 0 to 10000');
  await tap('Restore');
  expect(names()).toEqual(['Oats']);
});

test("the journal's own CSV adds nothing, also after a spreadsheet saved it under any name", async () => {
  await launch({ entries: [oats, rice] });
  await open(csvOf([oats, rice]), { name: 'export (1)', mimeType: 'application/octet-stream' });
  shown('2 entries already in your journal');
  await tap('Choose another file');
  await pick(
    'My food\n\nNAME;Date;Time;Meal;Portion;Unit;Calories\nOats;9.6.2026;8:00 AM;Breakfast;100,00;G;230\n;;;;;;\n',
    { name: 'backup (1).json', mimeType: 'image/png' },
  );
  shown('1 entry already in your journal');
});

test('a CSV in UTF-16 keeps its letters, though the TextDecoder of a phone knows only UTF-8', async () => {
  await launch();
  await restore(Buffer.from(csvOf([{ ...oats, name: 'Müsli 🥣' }]), 'utf16le'));
  expect(names()).toEqual(['Müsli 🥣']);
});

test('dates in doubt are asked about, and exported names lose only the added apostrophe', async () => {
  await launch();
  await open(`${HEADER}\n1/2/2027,08:00,lunch,"'=1+1",1,g,\n1/2/2027,08:00,lunch,'Nduja,1,g,\n`);
  shown('Which day is 1/2/2027?');
  await tap('Month first: Sat 2 Jan 2027');
  await tap('Restore');
  expect(names()).toEqual(["'Nduja", '=1+1']);
  expect(stored().entries.map(({ dayKey }) => dayKey)).toEqual(['2027-01-02', '2027-01-02']);
});

test('whichever statement of a restore fails, the journal is as it was and the user is told', async () => {
  await launch({ entries: [{ ...oats, id: 'other' }], favorites: [favorite('Pizza', 400, 900)] });
  const before = [stored(), new Map(disk.mmkv)];
  await open(
    backup({
      favorites: [favorite('Pizza', 400, 1000), favorite('Tea', 1, 0)],
      pastTargets: [{ until: '2026-06-01', target: 1500 }],
      reminders: [{ mealType: 'lunch', enabled: false, time: '13:15' }],
      settings: { ...journalOf().settings, dailyTarget: 2000 },
    }),
  );
  disk.isMmkvFull = true;
  await tap('Restore');
  shown(/^Couldn't restore.* Nothing was changed/);
  expect([stored(), disk.mmkv]).toEqual(before);
  disk.isMmkvFull = false;

  const failed = [];
  while (failed.at(-1) !== 'COMMIT') {
    let left = failed.length;
    disk.connection.beforeStatement = (sql) => {
      if (left-- !== 0) return;
      failed.push(sql);
      throw new Error('database or disk is full');
    };
    await tap('Restore');
    shown("Couldn't restore: storage is full. Nothing was changed.");
    expect(stored()).toEqual(before[0]);
    expect(JSON.parse(disk.mmkv.get('settings') ?? '{}').dailyTarget ?? null).toBeNull();
  }
  expect(failed.filter((sql) => sql.startsWith('REPLACE'))).toHaveLength(5);
  await tap('Restore');
  expect(names()).toEqual(['Oats', 'Rice']);
});

test('a long restore shows progress, and closing it half way leaves the journal as it was', async () => {
  await launch({ entries: [oats] });
  const before = stored();
  await open(csvOf(Array(4500).fill(rice)));
  let goOn;
  let pages = 0;
  disk.connection.beforeStatement = (sql) =>
    sql.startsWith('REPLACE INTO entries') && ++pages === 2 && new Promise((done) => (goOn = done));
  await tap('Restore');
  expect(screen.getByRole('progressbar', { value: { now: 56 } })).toBeTruthy();
  await tap('Cancel');
  goOn();
  await wait();
  shown('Restore cancelled. Nothing was changed.');
  expect(stored()).toEqual(before);
});

test('a second tap opens no second picker, and backing out or a failure opens no screen', async () => {
  await launch();
  await tap('Settings');
  await tap('Restore from a file');
  await tap('Restore from a file');
  await act(async () => cancelPicker());
  await wait();
  expect(screen.queryByText(/^Couldn't|^Restore$/)).toBeNull();

  await tap('Restore from a file');
  await act(async () => failPicker());
  await wait();
  shown("Couldn't open that file, try again");
  expect([picker.open, screen.queryByText('Restore')]).toEqual([null, null]);
});

test('a backup that fails says so and is not counted, and an empty journal gives no file', async () => {
  await launch();
  await tap('Settings');
  await tap(/^Back up/);
  shown('No entries to back up yet');

  await launch({ entries: [oats] });
  await tap('Settings');
  failOnce(/FROM favorites/);
  await tap(/^Back up/);
  shown("Couldn't back up, try again");
  shown('None made yet');
  expect(backups()).toEqual([]);
});

describe('the line on Today', () => {
  const line = () => screen.queryByRole('button', { name: /^Back up, 14 or more days/ });

  test('comes with the 14th logged day that no backup holds, and backs up in a tap', async () => {
    await launch({ entries: daily(13, '2026-06-09') });
    expect([line(), screen.queryByText('Restore from a file')]).toEqual([null, null]);
    await add('Rice', '100');
    await tap(/^Back up/);
    expect(JSON.parse(backups()[0].content).entries).toHaveLength(14);
    expect(line()).toBeNull();
  });

  test('counts days from a CSV between those of a backup, and none that the backup holds', async () => {
    await launch();
    await restore(backup({ entries: daily(20) }));
    await tap('Today');
    expect(line()).toBeNull();
    await restore(csvOf(daily(14, '2026-06-09')));
    await tap('Today');
    expect(line()).not.toBeNull();
  });

  test('stays away for 30 days once it is dismissed', async () => {
    await launch({ entries: daily(14) });
    await tap('Dismiss for 30 days');
    await launch({ now: '2026-07-09T23:00:00+02:00' });
    expect(line()).toBeNull();
    await resume({ now: '2026-07-10T08:00:00+02:00' });
    await wait();
    expect(line()).not.toBeNull();
  });
});
