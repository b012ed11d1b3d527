import type { Pace, Reading, Unreadable } from '@/types/backup.types';
import type { EntryRecord } from '@/types/journal.types';
import type { DateOrder, Instant } from '@/types/time.types';

import { CSV_COLUMNS, unescapeFormula } from '../export/csv';
import { instantsAt, toEatenAt } from '../time/zone';
import { accept, parseCalories, parseName, parsePortion, refuse, type Parsed } from '../validation';
import { YEAR_LIMITS } from './calendar';
import { readDay, readTime, settleDateOrder } from './csvDates';
import { asCsvId } from './csvIds';
import { decimalMarkOf, plainNumber } from './csvNumbers';
import { readTable, type CsvColumn } from './csvTable';
import { excerpt } from './excerpt';
import { GARBLED, refuseFile } from './format';
import { inPages } from './inPages';
import { remember } from './remember';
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

/** Adds the cell's text to a rule's message. */
function cellRule<T>(rule: (text: string) => Parsed<T>): (text: string) => Parsed<T> {
  return remember((text) => {
    const parsed = text.includes(GARBLED) ? refuse(NOT_UTF8) : rule(text);
    return parsed.ok || text === '' ? parsed : refuse(`${excerpt(text)}: ${parsed.message}`);
  });
}

export async function readCsv(text: string, options: CsvOptions, pace: Pace): Promise<Reading> {
  const table = readTable(text);
  if (table.kind === 'refused') return table;
  const { cell } = table;
  // A row of sums that was added in a spreadsheet is no entry.
  const rows = table.rows.filter(
    (row) => row.fault || cell(row, 'name') !== '' || !TOTAL.test(row.cells.join(' ')),
  );
  if (rows.length === 0) return refuseFile('This CSV has no entries.');

  const column = (name: CsvColumn): Set<string> => new Set(rows.map((row) => cell(row, name)));
  const order = options.dateOrder ?? settleDateOrder(column('date'));
  if (typeof order !== 'string') return order;

  const mark = decimalMarkOf(column('portion'));
  const rules = {
    date: cellRule((date) =>
      found(readDay(date, order), `Date must be a day ${YEAR_LIMITS}, like 2027-01-31`),
    ),
    time: cellRule((time) => found(readTime(time), 'Time must be like 19:05 or 7:05 PM')),
    meal: cellRule(parseMeal),
    name: cellRule((name) => parseName(unescapeFormula(name))),
    portion: cellRule((portion) => parsePortion(plainNumber(portion, mark))),
    unit: cellRule(parseUnit),
    calories: cellRule((calories) => parseCalories(plainNumber(calories, mark))),
  } satisfies Record<CsvColumn, unknown>;

  const { zone, now, newId } = options;
  const updatedAt = new Date(now).toISOString();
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
        const failed = CSV_COLUMNS.map((key) => rules[key](cell(row, key))).find(
          (parsed) => !parsed.ok,
        );
        const { line, lastLine } = row;
        unreadable.push({
          place: line === lastLine ? `Line ${line}` : `Lines ${line}–${lastLine}`,
          cause: row.fault ?? failed?.message ?? '',
        });
        continue;
      }

      // When the clocks go back a time comes twice, and the row above tells which this is.
      const [first, second = first] = instantsAt({ day: day.value, time: time.value }, zone);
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
        eatenAt: toEatenAt(instant, zone),
        createdAt: new Date(Math.min(instant, now) + place).toISOString(),
        updatedAt,
      });
    }
  });
  return { kind: 'csv', entries, unreadable };
}
