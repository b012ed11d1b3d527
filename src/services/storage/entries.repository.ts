import { fold, searchWords } from '@/lib/fold';
import { instantOf, offsetSpans } from '@/lib/time/zone';
import type { DayTotal, Entry } from '@/types/journal.types';
import type { DayKey, DayRange, Instant } from '@/types/time.types';

import { placeholders, writeRow } from './sql';
import type { EntryQuery, EntryRepository, SqlConnection, SqlValue } from './storage.types';

const FIELDS =
  'id, name, portionAmount, unit, calories, mealType, eatenAt, dayKey, createdAt, updatedAt';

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

function conditionsOf({ order, range, search = '', after }: EntryQuery): Condition[] {
  // instr, unlike LIKE, gives no character a meaning.
  const words = searchWords(search).map((word): Condition => ['instr(foldedName, ?) > 0', word]);
  const conditions = [...within(range), ...words];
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

function toRow(entry: Entry): Record<string, SqlValue> {
  return { ...entry, foldedName: fold(entry.name), instant: instantOf(entry.eatenAt) };
}

async function readTotals(db: SqlConnection, conditions: Condition[]): Promise<DayTotal[]> {
  const { clause, params } = where(conditions);
  const rows = await db.getAllAsync<{ dayKey: DayKey; kcal: number | null; entryCount: number }>(
    `SELECT dayKey, sum(calories) AS kcal, count(*) AS entryCount FROM entries ${clause}
     GROUP BY dayKey ORDER BY dayKey`,
    params,
  );
  return rows.map(({ kcal, ...day }) => ({
    ...day,
    totalKcal: kcal ?? 0,
    hasCalories: kcal !== null,
  }));
}

async function moveToZone(db: SqlConnection, zone: string): Promise<void> {
  const [state] = await db.getAllAsync<{ zone: string; first: Instant | null; last: Instant }>(
    `SELECT (SELECT value FROM meta WHERE key = 'zone') AS zone,
            (SELECT min(instant) FROM entries) AS first,
            (SELECT max(instant) FROM entries) AS last`,
    [],
  );
  if (!state || state.zone === zone) return;

  const spans = state.first === null ? [] : offsetSpans(state.first, state.last, zone);
  const day = `date((instant + ?) / 1000, 'unixepoch')`;
  for (const { start, end, offset } of spans) {
    await db.runAsync(
      `UPDATE entries SET dayKey = ${day} WHERE instant >= ? AND instant < ? AND dayKey <> ${day}`,
      [offset, start, end, offset],
    );
  }
  await writeRow(db, 'REPLACE INTO meta', { key: 'zone', value: zone });
}

export function createEntryRepository(db: SqlConnection): EntryRepository {
  return {
    async get(id) {
      return (await db.getAllAsync<Entry>(`SELECT ${FIELDS} FROM entries WHERE id = ?`, [id]))[0];
    },

    list(query) {
      const { clause, params } = where(conditionsOf(query));
      const way = query.order === 'newest' ? 'DESC' : 'ASC';
      // Named, since the planner may otherwise walk ten years in time order to find one week.
      const index = query.range ? 'entriesByDay' : 'entriesByTime';
      return db.getAllAsync<Entry>(
        `SELECT ${FIELDS} FROM entries INDEXED BY ${index} ${clause}
         ORDER BY instant ${way}, createdAt ${way}, id ${way} LIMIT ?`,
        [...params, query.limit ?? -1],
      );
    },

    async count(range) {
      const { clause, params } = where(within(range));
      const sql = `SELECT count(*) AS count FROM entries ${clause}`;
      return (await db.getAllAsync<{ count: number }>(sql, params))[0]?.count ?? 0;
    },

    totals: (range) => readTotals(db, within(range)),

    totalsOn: (days) => readTotals(db, [[`dayKey IN (${placeholders(days)})`, ...days]]),

    async loggedDays(after, limit) {
      const rows = await db.getAllAsync<{ dayKey: DayKey }>(
        'SELECT DISTINCT dayKey FROM entries WHERE dayKey > ? ORDER BY dayKey LIMIT ?',
        [after ?? '', limit],
      );
      return rows.map(({ dayKey }) => dayKey);
    },

    insert: (entry) => writeRow(db, 'INSERT INTO entries', toRow(entry)),

    update: (entry) => writeRow(db, 'REPLACE INTO entries', toRow(entry)),

    async remove(id) {
      await db.runAsync('DELETE FROM entries WHERE id = ?', [id]);
    },

    moveToZone: (zone) => moveToZone(db, zone),
  };
}
