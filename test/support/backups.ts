import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { entriesToStore, planRestore } from '@/lib/backup/planRestore';
import { readFile } from '@/lib/backup/readFile';
import { summaryOf } from '@/lib/backup/summary';
import { writeBackup } from '@/lib/backup/writeBackup';
import { createCsvWriter } from '@/lib/export/csv';
import { scaleCalories } from '@/lib/food';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { parseName } from '@/lib/validation';
import { MEAL_TYPES, UNITS } from '@/types/journal.types';
import { COLUMNS, SECTIONS, THEMES } from '@/types/settings.types';

import { plusDays, zoned } from './time';

export const TODAY = '2027-02-10';
export const NOW = Date.parse(`${TODAY}T11:00:00Z`);
export const ZONES = ['Europe/Berlin', 'America/St_Johns', 'Pacific/Auckland', 'Asia/Kolkata'];

const { lastNudgeDay: _, ...settings } = DEFAULT_SETTINGS;
export const journalOf = (parts = {}) => ({
  entries: [],
  favorites: [],
  pastTargets: [],
  reminders: [],
  settings,
  ...parts,
});

export const read = (content, options = {}) =>
  readFile(
    typeof content === 'string' ? Buffer.from(content) : content,
    { zone: 'Europe/Berlin', now: NOW, newId: randomUUID, ...options },
    async () => {},
  );

export function csvOf(entries, zone = 'Europe/Berlin') {
  const writer = createCsvWriter(zone);
  writer.add(entries);
  return writer.finish();
}

export const backupOf = (journal, madeOn = TODAY) => read(writeBackup(journal, madeOn));
export const plan = (own, file, zone = 'Europe/Berlin') =>
  planRestore(own, file, { zone, today: TODAY });
export const preview = (own, file, zone = 'Europe/Berlin') =>
  summaryOf(plan(own, file, zone), { zone, today: TODAY, hour12: false, dateOrder: 'dmy' });

/** As a table stores them: a later row replaces one with the same key. */
export const put = (key, ...lists) =>
  [...new Map(lists.flat().map((row) => [row[key], row])).values()].sort((a, b) =>
    a[key].localeCompare(b[key]),
  );

/** The journal after a restore. */
export function restored(own, file, zone?) {
  const made = plan(own, file, zone);
  const staying = own.favorites.filter((one) => !made.absorbedFavorites.includes(one));
  return {
    entries: put('id', own.entries, entriesToStore(made)),
    favorites: put('id', staying, made.newFavorites, made.editedFavorites),
    pastTargets: put('until', own.pastTargets, made.pastTargets),
    reminders: put('mealType', own.reminders, made.reminders),
    settings: { ...own.settings, ...made.settings },
  };
}

const anyName = fc
  .string({ unit: fc.constantFrom(...'=+-@,;"\'\\ 1aBé🍕{'), minLength: 1, maxLength: 6 })
  .map(parseName)
  .filter(({ ok }) => ok)
  .map(({ value }) => value);
const anyPortion = fc.integer({ min: 1, max: 150_000 }).map((hundredths) => hundredths / 100);
const anyStamp = fc.integer({ min: 0, max: 1e10 }).map((ms) => new Date(NOW - ms).toISOString());
const anyTarget = fc.constantFrom(null, 1500, 1800, 2000);
const plain = (fields) => fc.record(fields, { noNullPrototype: true });

const anyFood = fc.oneof(
  plain({
    name: anyName,
    portionAmount: anyPortion,
    unit: fc.constantFrom(...UNITS),
    calories: fc.option(fc.integer({ min: 0, max: 10_000 })),
    basis: fc.constant(null),
  }),
  fc.tuple(anyName, anyPortion, fc.boolean()).map(([name, portionAmount, isLabel]) => {
    const basis = {
      calories: isLabel ? 52.5 : 45,
      amount: isLabel ? 100 : 300,
      unit: 'g',
      isLabel,
    };
    const calories = scaleCalories(basis, portionAmount, 'g');
    return { name, portionAmount, unit: 'g', calories, basis };
  }),
);

/** Few distinct hours, around a change of the clocks and up to the future, so that entries meet. */
const anyEatenAt = fc
  .tuple(
    fc.constantFrom('2026-10-24T22:20:00Z', '2027-02-08T20:00:00Z'),
    fc.integer({ min: 0, max: 60 }),
    fc.constantFrom(...ZONES),
  )
  .map(([start, hours, zone]) =>
    zoned(Date.parse(start) + hours * 3_600_000, zone).toString({ timeZoneName: 'never' }),
  );

const anyMeasure = fc.option(
  plain({ count: fc.constantFrom(1 / 3, 0.5, 2), name: fc.constantFrom(null, 'large', 'fl oz') }),
  { freq: 2 },
);
const withFood = (fields) =>
  fc
    .tuple(anyFood, plain({ measure: anyMeasure, ...fields }))
    .map((parts) => Object.assign({}, ...parts));
const anyId = (kind) =>
  fc.integer({ min: 10, max: 30 }).map((n) => `00000000-0000-4000-8000-00000000${kind}${n}`);

export const anyJournal = plain({
  entries: fc.uniqueArray(
    withFood({
      id: anyId('ee'),
      mealType: fc.constantFrom(...MEAL_TYPES),
      eatenAt: anyEatenAt,
      createdAt: anyStamp,
      updatedAt: fc.noBias(anyStamp),
    }),
    { selector: ({ id }) => id, minLength: 1 },
  ),
  favorites: fc.uniqueArray(
    withFood({
      id: anyId('ff'),
      mealType: fc.option(fc.constantFrom(...MEAL_TYPES)),
      useCount: fc.nat(50),
      lastUsedAt: fc.option(anyStamp),
      updatedAt: fc.option(anyStamp),
    }),
    { selector: ({ id }) => id, maxLength: 4 },
  ),
  pastTargets: fc
    .uniqueArray(
      plain({
        until: fc.constantFrom(2, 3, 50, 107, 108, 109).map((days) => plusDays(TODAY, -days)),
        target: anyTarget,
      }),
      { selector: ({ until }) => until },
    )
    .map((rows) => [...rows].sort((a, b) => a.until.localeCompare(b.until))),
  reminders: fc.uniqueArray(
    plain({
      mealType: fc.constantFrom(...MEAL_TYPES),
      enabled: fc.boolean(),
      time: fc.constantFrom('07:15', '21:00'),
    }),
    { selector: ({ mealType }) => mealType },
  ),
  settings: plain({
    dailyTarget: anyTarget,
    theme: fc.constantFrom(...THEMES),
    visibleColumns: fc.subarray([...COLUMNS]),
    sectionOrder: fc.shuffledSubarray([...SECTIONS], { minLength: 3 }),
    goalNudgeEnabled: fc.boolean(),
    goalNudgePercent: fc.constantFrom(90, 60),
  }),
});

const SCRAPS = [
  '"',
  ',',
  ';',
  '\n',
  '\r',
  '\0',
  '-',
  '9',
  '.',
  '1e999',
  'null',
  '[]',
  '{}',
  '\\',
  '\xff',
];

/** A file's bytes after a few cuts, insertions, flipped bits and repeats. */
export function anyMutationOf(text) {
  const edit = fc.tuple(
    fc.constantFrom('cut', 'insert', 'replace', 'flip', 'flip', 'repeat', 'value', 'value'),
    fc.noBias(fc.nat(Buffer.byteLength(text))),
    fc.integer({ min: 1, max: 200 }),
    fc.constantFrom(...SCRAPS),
  );
  const apply = (file, [kind, at, length, scrap]) => {
    const [before, after] = [file.slice(0, at), file.slice(at)];
    const changed = {
      cut: () => after.slice(length),
      insert: () => scrap + after,
      replace: () => scrap + after.slice(1),
      flip: () => String.fromCharCode(after.charCodeAt(0) ^ (1 << (length % 8))) + after.slice(1),
      repeat: () => after.slice(0, length) + after,
      value: () => after.replace(/(?<=":)("[^"]*"|[\w.]+)/, scrap),
    };
    return before + changed[kind]();
  };
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      Buffer.from(edits.reduce(apply, Buffer.from(text).toString('latin1')), 'latin1'),
    );
}
