import type { Pace, ParsedFile, Unreadable } from '@/types/backup.types';
import type { EntryRecord } from '@/types/journal.types';
import type { DateOrder, Instant, WallTime } from '@/types/time.types';

import { unescapeFormula } from '../export/csv';
import { remember } from '../remember';
import { DAY, dayAt, instantsAt, toEatenAt } from '../time/zone';
import { accept, parseCalories, parsePortion, refuse, type Parsed } from '../validation';
import { YEAR_LIMITS } from './calendar';
import { findDateOrder, readDay, readTime } from './csvDates';
import { asCsvId } from './csvIds';
import { decimalMarkOf, plainNumber } from './csvNumbers';
import { NEEDED_COLUMNS, readTable, type CsvColumn } from './csvTable';
import { excerpt } from './excerpt';
import { GARBLED, type FileText } from './fileText';
import { refuseFile } from './format';
import { inPages } from './inPages';
import { parseStoredName } from './storedName';
import { parseMeal, parseUnit } from './words';

export interface CsvOptions {
  /** A CSV's times are taken as those of this zone's clocks. */
  zone: string;
  now: Instant;
  newId: () => string;
  /** The user's answer, after a question. */
  dateOrder?: DateOrder;
}

const TOTAL = /\b(total|sum)\b/i;
const NOT_UTF8 = 'Its letters are garbled. Save the file as “CSV UTF-8”';

const found = <T>(value: T | null, message: string): Parsed<T> =>
  value === null ? refuse(message) : accept(value);

/** Keeps a time that this zone's clocks skip, since it may be another zone's. */
function asWritten(wall: WallTime, instant: Instant, zone: string): string {
  const eatenAt = toEatenAt(instant, zone);
  const written = `${wall.day}T${wall.time}`;
  if (eatenAt.startsWith(written)) return eatenAt;
  return written + toEatenAt(instant - DAY, zone).slice(written.length);
}

export async function readCsv(
  { text, hasLostLetters }: FileText,
  options: CsvOptions,
  pace: Pace,
): Promise<ParsedFile> {
  const table = readTable(text);
  if (table.kind === 'refused') return table;
  const { cell } = table;
  // A row of sums that was added in a spreadsheet is no entry.
  const rows = table.rows.filter(
    (row) => row.fault || cell(row, 'name') !== '' || !TOTAL.test(row.cells.join(' ')),
  );
  if (rows.length === 0) return refuseFile('This CSV has no entries.');

  const { zone, now, newId } = options;
  const column = (name: CsvColumn): Set<string> => new Set(rows.map((row) => cell(row, name)));
  // The export may come from a zone in which it is tomorrow.
  const order = options.dateOrder ?? findDateOrder(column('date'), dayAt(now + DAY, zone));
  if (typeof order !== 'string') return order;

  /** Adds the cell's text to a rule's message. */
  const cellRule = <T>(rule: (value: string) => Parsed<T>): typeof rule =>
    remember((value) => {
      const parsed = hasLostLetters && value.includes(GARBLED) ? refuse(NOT_UTF8) : rule(value);
      return parsed.ok || value === '' ? parsed : refuse(`${excerpt(value)}: ${parsed.message}`);
    });
  const mark = decimalMarkOf(column('portion'));
  const rules = {
    date: cellRule((date) =>
      found(readDay(date, order), `Date must be a day ${YEAR_LIMITS}, like 2027-01-31`),
    ),
    time: cellRule((time) => found(readTime(time), 'Time must be like 19:05 or 7:05 PM')),
    meal: cellRule(parseMeal),
    name: cellRule((name) => parseStoredName(unescapeFormula(name))),
    portion: cellRule((portion) => parsePortion(plainNumber(portion, mark))),
    unit: cellRule(parseUnit),
    calories: cellRule((calories) => parseCalories(plainNumber(calories, mark))),
  } satisfies Record<CsvColumn, unknown>;

  const entries: EntryRecord[] = [];
  const unreadable: Unreadable[] = [];
  const countAt = new Map<Instant, number>();
  let previous = -Infinity;

  await inPages(rows, pace, (page) => {
    for (const row of page) {
      const day = rules.date(cell(row, 'date'));
      const time = rules.time(cell(row, 'time'));
      const meal = rules.meal(cell(row, 'meal'));
      const name = rules.name(cell(row, 'name'));
      const portion = rules.portion(cell(row, 'portion'));
      const unit = rules.unit(cell(row, 'unit'));
      const calories = rules.calories(cell(row, 'calories'));
      if (
        row.fault ||
        !(day.ok && time.ok && meal.ok && name.ok && portion.ok && unit.ok && calories.ok)
      ) {
        const failed = NEEDED_COLUMNS.map((key) => rules[key](cell(row, key))).find(
          (parsed) => !parsed.ok,
        );
        const { line, lastLine } = row;
        unreadable.push({
          place: line === lastLine ? `Line ${line}` : `Lines ${line}–${lastLine}`,
          cause: row.fault ?? failed?.message ?? '',
        });
        continue;
      }

      const wall = { day: day.value, time: time.value };
      // When the clocks go back a time comes twice, and the row above tells which this is.
      const [first, second = first] = instantsAt(wall, zone);
      const instant = first < previous && previous <= second ? second : first;
      previous = instant;
      // Entries of one minute are listed by createdAt, which so keeps the file's order.
      const place = countAt.get(instant) ?? 0;
      countAt.set(instant, place + 1);
      entries.push({
        id: asCsvId(newId()),
        name: name.value,
        portionAmount: portion.value,
        unit: unit.value,
        calories: calories.value,
        basis: null,
        measure: null,
        mealType: meal.value,
        eatenAt: asWritten(wall, instant, zone),
        createdAt: new Date(now + place).toISOString(),
        // The earliest that it can be, so that an old row's figures don't pass for the newest.
        updatedAt: new Date(Math.min(instant, now)).toISOString(),
      });
    }
  });
  return { kind: 'csv', entries, unreadable };
}
