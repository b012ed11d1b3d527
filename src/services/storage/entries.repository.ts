import { searchKey } from '@/lib/fold';
import { searchTerms, type SearchTerm } from '@/lib/search';
import { lacksCalories } from '@/lib/stats';
import { runsOf } from '@/lib/time/days';
import { dayOf, instantOf } from '@/lib/time/zone';
import type { DayTotal, Entry, EntryRecord } from '@/types/journal.types';
import type { DayRange } from '@/types/time.types';

import { asObject, FOOD_COLUMNS, selectFoods } from './foodColumns';
import { putRows, type Columns, type Sql } from './sql';
import type { EntryQuery, EntryRepository, SqlValue } from './storage.types';

const OWN_COLUMNS: Columns<EntryRecord> = {
  id: (entry) => entry.id,
  ...FOOD_COLUMNS,
  mealType: (entry) => entry.mealType,
  eatenAt: (entry) => entry.eatenAt,
  createdAt: (entry) => entry.createdAt,
  updatedAt: (entry) => entry.updatedAt,
};
const LATEST_NAMES = [...Object.keys(FOOD_COLUMNS), 'updatedAt'];
const NAMES = [...Object.keys(OWN_COLUMNS), 'dayKey'];
const FIELDS = NAMES.join(', ');
const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** The rows of one restored CSV share a time of edit, and the last stored is the last eaten. */
const LAST_CHANGED = `
  SELECT ${LATEST_NAMES.join(', ')}, format('%s %019d', updatedAt, rowid) AS recency
  FROM entries ORDER BY updatedAt DESC, rowid DESC LIMIT ?`;

/** Beside a max(), SQLite takes a group's other columns from the row that has it. */
const LATEST_FOODS = `
  SELECT *, max(recency) FROM (${LAST_CHANGED})
  GROUP BY name, calories IS NULL, measure ->> 'name' ORDER BY recency DESC`;

/** As one text, since each row would cross a thread. */
const LOGGED_DAYS = `
  SELECT group_concat(dayKey) AS days FROM (SELECT DISTINCT dayKey FROM entries ORDER BY dayKey)`;

/** One seek in the index for each gap, however long the journal is. */
const DAYS_IN_GAPS = `
  SELECT DISTINCT dayKey FROM json_each(?) AS gap CROSS JOIN entries
  WHERE dayKey > gap.value ->> 0 AND dayKey < gap.value ->> 1 LIMIT ?`;

type Condition = [sql: string, ...params: SqlValue[]];

function where(conditions: Condition[]): { clause: string; params: SqlValue[] } {
  return {
    clause: conditions.length > 0 ? `WHERE ${conditions.map(([sql]) => sql).join(' AND ')}` : '',
    params: conditions.flatMap(([, ...params]) => params),
  };
}

function within(range?: DayRange): Condition[] {
  return range ? [['dayKey BETWEEN ? AND ?', range.from, range.to]] : [];
}

/**
 * The GLOB only saves time: it turns most names away without copying them. A stem has no
 * punctuation, and so nothing that GLOB gives a meaning.
 */
function matching({ stem, spellings }: SearchTerm): Condition {
  return [
    `foldedName GLOB ? AND EXISTS (
       SELECT 1 FROM json_each(?)
       WHERE instr(replace(foldedName, ' ', ''), ?) AND instr(' ' || foldedName || ' ', value))`,
    `*${[...stem].join('*')}*`,
    JSON.stringify(spellings),
    stem,
  ];
}

function conditionsOf({ order, range, search, after }: EntryQuery): Condition[] {
  const conditions = [...within(range), ...(search ? searchTerms(search).map(matching) : [])];
  if (after) {
    const beyond = order === 'newest' ? '<' : '>';
    const instant = instantOf(after.eatenAt);
    conditions.push(
      [`instant ${beyond}= ?`, instant],
      [`(instant, createdAt, id) ${beyond} (?, ?, ?)`, instant, after.createdAt, after.id],
    );
  }
  return conditions;
}

function listing(query: EntryQuery): [statement: string, params: SqlValue[]] {
  const { clause, params } = where(conditionsOf(query));
  const way = query.order === 'newest' ? 'DESC' : 'ASC';
  // Named, since the planner may otherwise walk ten years in time order to find one week.
  const index = query.range ? 'entriesByDay' : 'entriesByTime';
  return [
    `SELECT ${FIELDS} FROM entries INDEXED BY ${index} ${clause}
     ORDER BY instant ${way}, createdAt ${way}, id ${way} LIMIT ?`,
    [...params, query.limit ?? -1],
  ];
}

/** `zone` is the one that the day keys are in. Only a write has one. */
export function createEntryRepository(sql: Sql, zone?: string): EntryRepository {
  const totals = async (conditions: Condition[]): Promise<DayTotal[]> => {
    const { clause, params } = where(conditions);
    const days = await sql.query<Omit<DayTotal, 'withoutCalories'> & { names: string }>(
      `SELECT dayKey, sum(calories) AS kcal, count(*) AS entryCount,
         json_group_array(name) FILTER (WHERE calories IS NULL) AS names
       FROM entries ${clause} GROUP BY dayKey ORDER BY dayKey`,
      params,
    );
    return days.map(({ names, ...day }) => {
      const foods = (JSON.parse(names) as string[]).map((name) => ({ name, calories: null }));
      return { ...day, withoutCalories: foods.filter(lacksCalories).length };
    });
  };

  return {
    list: (query) => selectFoods(sql, NAMES, ...listing(query)),

    latestFoods: (limit) => selectFoods(sql, LATEST_NAMES, LATEST_FOODS, [limit]),

    async count(range) {
      const { clause, params } = where(within(range));
      const statement = `SELECT count(*) AS count FROM entries ${clause}`;
      return (await sql.query<{ count: number }>(statement, params))[0]?.count ?? 0;
    },

    totals: (range) => totals(within(range)),

    totalsOn: (days) => totals([[`dayKey ${IN_LIST}`, JSON.stringify(days)]]),

    async runs() {
      const [row] = await sql.query<{ days: string | null }>(LOGGED_DAYS);
      return runsOf(row?.days?.split(',') ?? []);
    },

    async countDaysOutside(ranges, limit) {
      const starts = ['', ...ranges.map(({ to }) => to)];
      const gaps = starts.map((start, index) => [start, ranges[index]?.from ?? '~']);
      return (await sql.query(DAYS_IN_GAPS, [JSON.stringify(gaps), limit])).length;
    },

    async put(records) {
      if (zone === undefined) throw new Error('Entries are stored only in a write');
      const columns: Columns<EntryRecord, 'foldedName' | 'instant' | 'dayKey'> = {
        ...OWN_COLUMNS,
        foldedName: ({ name }) => searchKey(name),
        instant: ({ eatenAt }) => instantOf(eatenAt),
        dayKey: ({ eatenAt }) => dayOf(eatenAt, zone),
      };
      await putRows(sql, 'entries', columns, records);
    },

    async remove(ids) {
      const rows = await sql.query<{ json: string }>(
        `DELETE FROM entries WHERE id ${IN_LIST} RETURNING ${asObject(NAMES)} AS json`,
        [JSON.stringify(ids)],
      );
      return rows.map(({ json }) => JSON.parse(json) as Entry);
    },
  };
}
