import isEqual from 'fast-deep-equal';
import * as v from 'valibot';

import type {
  BackupContents,
  Pace,
  PortableSettings,
  Refusal,
  Unreadable,
} from '@/types/backup.types';

import { parseSettings } from '../settings';
import { excerpt } from './excerpt';
import {
  FORMAT,
  hasMoreThan,
  MAX_ROWS,
  MAX_VALUES,
  refuseFile,
  TOO_MANY_ROWS,
  TOO_MANY_VALUES,
  VERSION,
} from './format';
import { inPages } from './inPages';
import { createRowSchemas, type Schema } from './rowSchemas';

const NOT_A_BACKUP = 'This JSON file is not a backup from this app.';

const json = v.pipe(v.string(), v.parseJson());
const stamp = v.object({
  format: v.literal(FORMAT),
  version: v.pipe(v.union([v.number(), v.string()]), v.toNumber(), v.minValue(1)),
});
const list = v.custom<unknown[]>(Array.isArray);
const named = v.object({ name: v.pipe(v.string(), v.nonEmpty()) });

function readSettings(written: Record<string, unknown>, faults: Unreadable[]): PortableSettings {
  const { lastNudgeDay: _, ...settings } = parseSettings(JSON.stringify(written));
  for (const [key, value] of Object.entries(settings)) {
    if (key in written && !isEqual(written[key], value)) {
      faults.push({ place: `Setting ${key}`, cause: 'Its value is not one that the app offers' });
    }
  }
  return settings;
}

export async function readBackup(text: string, pace: Pace): Promise<BackupContents | Refusal> {
  if (!text.includes(FORMAT)) return refuseFile(NOT_A_BACKUP);
  // A row is up to three objects: itself, its basis and its measure.
  if (hasMoreThan(3 * MAX_ROWS, '{', text) || hasMoreThan(MAX_ROWS, '[', text)) {
    return refuseFile(TOO_MANY_ROWS);
  }
  if (hasMoreThan(MAX_VALUES, ',', text)) return refuseFile(TOO_MANY_VALUES);
  const parsed = v.safeParse(json, text);
  if (!parsed.success) {
    return refuseFile('This backup is cut short or damaged: it is not whole JSON. Copy it again.');
  }
  const stamped = v.safeParse(stamp, parsed.output);
  if (!stamped.success) return refuseFile(NOT_A_BACKUP);
  if (stamped.output.version > VERSION) {
    return refuseFile('This backup is from a newer version of the app. Update the app first.');
  }

  const schemas = createRowSchemas();
  const outline = v.object({
    madeOn: schemas.day,
    settings: v.record(v.string(), v.unknown()),
    pastTargets: list,
    reminders: list,
    favorites: list,
    entries: list,
  });
  const whole = v.safeParse(outline, parsed.output, { abortEarly: true });
  if (!whole.success) {
    return refuseFile(`This backup is damaged: "${v.getDotPath(whole.issues[0])}" can't be read.`);
  }
  const file = whole.output;
  if (file.entries.length + file.favorites.length === 0) {
    return refuseFile('This backup has no favorites and no entries.');
  }
  const lists = [file.entries, file.favorites, file.pastTargets, file.reminders];
  if (lists.some(({ length }) => length > MAX_ROWS)) return refuseFile(TOO_MANY_ROWS);

  const unreadable: Unreadable[] = [];
  async function readRows<Row>(
    noun: string,
    rows: unknown[],
    schema: Schema<Row>,
    key: keyof Row & string,
    rowPace: Pace = () => pace(1),
  ): Promise<Row[]> {
    const read = new Map<unknown, Row>();
    await inPages(rows, rowPace, (page, start) =>
      page.forEach((row, index) => {
        const { success, output, issues } = v.safeParse(schema, row, { abortEarly: true });
        if (success && !read.has(output[key])) return void read.set(output[key], output);
        const name = v.is(named, row) ? `, ${excerpt(row.name)}` : '';
        const cause = issues?.[0].message ?? `An earlier one has the same "${key}"`;
        unreadable.push({ place: `${noun} ${start + index + 1}${name}`, cause });
      }),
    );
    return [...read.values()];
  }

  return {
    kind: 'backup',
    madeOn: file.madeOn,
    entries: await readRows('Entry', file.entries, schemas.entry, 'id', pace),
    favorites: await readRows('Favorite', file.favorites, schemas.favorite, 'id'),
    pastTargets: (
      await readRows('Past target', file.pastTargets, schemas.pastTarget, 'until')
    ).sort((a, b) => (a.until < b.until ? -1 : 1)),
    reminders: await readRows('Reminder', file.reminders, schemas.reminder, 'mealType'),
    settings: readSettings(file.settings, unreadable),
    unreadable,
  };
}
