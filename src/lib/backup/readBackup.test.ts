import fc from 'fast-check';

import { anyJournal, journalOf, read, TODAY } from '@test/support/backups';
import { entry, favorite } from '@test/support/journal';
import { SEED } from '@test/support/time';

import { refusalOfSize } from './readFile';
import { writeBackup } from './writeBackup';

const record = (...parts) => ({ ...entry(...parts), dayKey: undefined });
const oats = record('Müsli', '2026-06-10T08:00', 310);
const rice = record('Rice', '2026-06-10T12:00', 130);
const WHOLE = writeBackup(journalOf({ entries: [oats, rice] }), TODAY);
const edited = (change) => JSON.stringify({ ...JSON.parse(WHOLE), ...change });
const withRice = (change) => edited({ entries: [oats, { ...rice, ...change }] });

test('any journal reads back as it was written', () => {
  const property = fc.asyncProperty(anyJournal, async ({ pastTargets, ...journal }) => {
    const text = writeBackup({ ...journal, pastTargets }, TODAY);
    const reading = await read(text);
    expect(reading).toMatchObject({ ...journal, madeOn: TODAY, unreadable: [] });
    expect(writeBackup(reading, TODAY)).toBe(text);
  });
  return fc.assert(property, { seed: SEED });
});

test('nothing derived or tied to the device is written', () => {
  const journal = journalOf({
    entries: [entry('Rice', '2026-06-10T12:00')],
    reminders: [{ mealType: 'lunch', enabled: true, time: '12:00', notificationId: 'n' }],
    settings: { ...journalOf().settings, lastNudgeDay: TODAY },
  });
  expect(writeBackup(journal, TODAY)).not.toMatch(/dayKey|notificationId|lastNudgeDay/);
});

test('what only 1.0.0 or a wrong clock could store comes back too', async () => {
  const entries = [
    ...['\u3164', '\u00ad', `q${'\u0301'.repeat(20_000)}`, 'Caf\ufffd'].map((name) =>
      record(name, '2026-06-10T08:00'),
    ),
    record('Past', '1969-12-31T19:05-05:00'),
    record('Future', '2099-01-01T08:00'),
  ];
  expect((await read(writeBackup(journalOf({ entries }), TODAY))).entries).toEqual(entries);
});

test.each([
  ['with unknown keys', edited({ more: 1, entries: [oats, { ...rice, fat: 3 }] })],
  [
    'indented, with Windows line ends',
    JSON.stringify(JSON.parse(WHOLE), null, 2).replaceAll('\n', '\r\n'),
  ],
  ['with a byte-order mark', `\ufeff${WHOLE}`],
  ['as UTF-16', Buffer.from(`\ufeff${WHOLE}`, 'utf16le')],
  ['with retyped words', withRice({ mealType: ' Lunch', unit: 'G' })],
  ['with numbers as text', withRice({ portionAmount: '100', calories: '130' })],
  [
    'with times spelled another way',
    withRice({ eatenAt: '2026-06-10 12:00+0200', createdAt: '2026-06-10T15:30:00+05:30' }),
  ],
])('a backup %s gives the same entries', async (_, content) => {
  const { entries, unreadable } = await read(content);
  expect({ entries, unreadable }).toEqual({ entries: [oats, rice], unreadable: [] });
});

test.each([
  [{ calories: 10_001 }, 'Calories must be from 0 to 10000'],
  [{ calories: 1.234 }, 'Calories must be a whole number'],
  [{ calories: undefined }, '"calories" is missing'],
  [{ portionAmount: 0 }, 'Portion must be more than 0'],
  [{ unit: 'oz' }, 'Unit must be'],
  [{ eatenAt: '2026-02-30T12:00:00+01:00' }, 'eatenAt must be'],
  [{ eatenAt: '2026-06-10T12:00:00' }, 'eatenAt must be'],
  [{ basis: { calories: 1, amount: 0, unit: 'g', isLabel: false } }, 'Portion must be more than 0'],
  [{ measure: { count: 0, name: 'cup' } }, 'count must be a number over 0'],
  [{ measure: { count: 1, name: ' ' } }, 'name must be a few words'],
  [{ id: oats.id }, 'the same "id"'],
])('an entry with %j is listed as unreadable, and the rest are read', async (change, cause) => {
  expect(await read(withRice(change))).toMatchObject({
    entries: [{ name: 'Müsli' }],
    unreadable: [{ place: 'Entry 2, “Rice”', cause: expect.stringContaining(cause) }],
  });
});

test('a bad favorite, target, reminder or setting is listed too', async () => {
  const { unreadable, settings } = await read(
    edited({
      favorites: [favorite('Tea', -1, 0)],
      pastTargets: [{ until: TODAY, target: 5 }],
      reminders: [null],
      settings: { dailyTarget: 5, theme: 'dark' },
    }),
  );
  expect(unreadable.map(({ place }) => place)).toEqual([
    'Favorite 1, “Tea”',
    'Past target 1',
    'Reminder 1',
    'Setting dailyTarget',
  ]);
  expect(settings).toMatchObject({ dailyTarget: null, theme: 'dark' });
});

test('a measure that was retyped is read', async () => {
  const { entries } = await read(withRice({ measure: { count: '0.5', name: ' cup ' } }));
  expect(entries[1].measure).toEqual({ count: 0.5, name: 'cup' });
});

test('calories that were edited in the file become their own basis', async () => {
  const basis = { calories: 45, amount: 300, unit: 'g', isLabel: false };
  expect((await read(withRice({ basis }))).entries[1]).toEqual(rice);
});

test.each([
  ['a backup with no entries', edited({ entries: [] }), 'no entries'],
  ['a backup that is cut short', WHOLE.slice(0, -20), 'cut short'],
  ['a backup without a list', edited({ favorites: undefined }), '"favorites"'],
  ['a backup from a newer version', edited({ version: 2, entries: 'other' }), 'newer version'],
  ['a backup in a Windows code page', Buffer.from(WHOLE, 'latin1'), 'UTF-8'],
  ['other JSON', '[{"name":"Rice"}]', 'not a backup'],
  ['a photo', Buffer.from('ffd8ffe000104a46494600', 'hex'), 'photo'],
  ['a PDF', '%PDF-1.7\n', 'PDF'],
  ['a workbook', 'PK\x03\x04\x14\x00', 'workbook'],
  ['an empty file', '\ufeff\r\n', 'empty'],
])('%s is refused, with the cause', async (_, content, cause) => {
  expect(await read(content)).toEqual({ kind: 'refused', message: expect.stringContaining(cause) });
});

test('the size limit is 100 MB', () => {
  expect(refusalOfSize(100_000_000)).toBeNull();
  expect(refusalOfSize(100_000_001).message).toContain('100 MB');
});
