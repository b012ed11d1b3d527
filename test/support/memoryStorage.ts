// The repository interface in plain arrays: the obvious version, against which the SQL is held.
import { searchKey } from '@/lib/fold';
import { searchTerms } from '@/lib/search';
import { lacksCalories } from '@/lib/stats';

import { dayIn, plusDays } from './time';

const FOOD = ['name', 'portionAmount', 'unit', 'calories', 'basis', 'measure', 'updatedAt'];
const only = (row, ...keys) => Object.fromEntries([...FOOD, ...keys].map((key) => [key, row[key]]));
const sortKey = (row) => `${new Date(row.eatenAt).toISOString()} ${row.createdAt} ${row.id}`;
const inRange = (range) => (row) => !range || (row.dayKey >= range.from && row.dayKey <= range.to);
const daysOf = (rows) => [...new Set(rows.map((row) => row.dayKey))].sort();

const passes = (key, { stem, spellings }) =>
  key.replaceAll(' ', '').includes(stem) && spellings.some((text) => ` ${key} `.includes(text));

function totalsOf(rows) {
  return daysOf(rows).map((dayKey) => {
    const day = rows.filter((row) => row.dayKey === dayKey);
    const known = day.filter((row) => row.calories !== null);
    return {
      dayKey,
      kcal: known.length > 0 ? known.reduce((sum, row) => sum + row.calories, 0) : null,
      entryCount: day.length,
      withoutCalories: day.filter(lacksCalories).length,
    };
  });
}

function entriesOver(entries, zone) {
  const all = () =>
    [...entries.values()].map((row) => ({ ...row, dayKey: dayIn(Date.parse(row.eatenAt), zone) }));
  return {
    async list({ order, range, search = '', after, limit }) {
      const precedes = (a, b) =>
        order === 'oldest' ? sortKey(a) < sortKey(b) : sortKey(a) > sortKey(b);
      return all()
        .filter(inRange(range))
        .filter((row) => searchTerms(search).every((term) => passes(searchKey(row.name), term)))
        .filter((row) => !after || precedes(after, row))
        .sort((a, b) => (precedes(a, b) ? -1 : 1))
        .slice(0, limit);
    },
    async latestFoods(limit) {
      const kindOf = (row) => JSON.stringify([row.name, row.calories === null, row.measure?.name]);
      return all()
        .reverse()
        .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))
        .slice(0, limit)
        .filter((row, _, rows) => row === rows.find((other) => kindOf(other) === kindOf(row)))
        .map((row) => only(row));
    },
    count: async (range) => all().filter(inRange(range)).length,
    totals: async (range) => totalsOf(all().filter(inRange(range))),
    totalsOn: async (days) => totalsOf(all().filter((row) => days.includes(row.dayKey))),
    async runs() {
      const days = daysOf(all());
      const ends = days.filter((day) => !days.includes(plusDays(day, 1)));
      const starts = days.filter((day) => !days.includes(plusDays(day, -1)));
      return starts.map((from, index) => ({ from, to: ends[index] }));
    },
    countDaysOutside: async (ranges, limit) =>
      daysOf(all().filter((row) => !ranges.some((range) => inRange(range)(row)))).slice(0, limit)
        .length,
    put: async (rows) =>
      rows.forEach((row) =>
        entries.set(row.id, only(row, 'id', 'mealType', 'eatenAt', 'createdAt')),
      ),
    remove: async (ids) => all().filter(({ id }) => ids.includes(id) && entries.delete(id)),
  };
}

function repositoriesOver({ entries, favorites, reminders, targets, meta }, zone) {
  return {
    entries: entriesOver(entries, zone),
    favorites: {
      list: async () => [...favorites.values()],
      get: async (id) => favorites.get(id),
      put: async (rows) =>
        rows.forEach((row) =>
          favorites.set(row.id, only(row, 'id', 'mealType', 'useCount', 'lastUsedAt')),
        ),
      remove: async (id) => void favorites.delete(id),
    },
    reminders: {
      list: async () => [...reminders.values()],
      put: async (rows) => rows.forEach((row) => reminders.set(row.mealType, row)),
    },
    targets: {
      list: async () => [...targets.keys()].sort().map((until) => targets.get(until)),
      put: async (rows) => rows.forEach((row) => targets.set(row.until, row)),
      removeFrom: async (day) =>
        targets.forEach((_, until) => until >= day && targets.delete(until)),
    },
    meta: {
      get: async (key) => meta.get(key),
      set: async (key, value) => void meta.set(key, value),
    },
  };
}

export function createMemoryStorage() {
  const copy = (from) =>
    Object.fromEntries(
      ['entries', 'favorites', 'reminders', 'targets', 'meta'].map((name) => [
        name,
        new Map(from?.[name]),
      ]),
    );
  let [tables, keyedZone] = [copy(), 'UTC'];
  let last = Promise.resolve();
  const inTurn = (work) => (last = last.then(work, work));
  return {
    read: (work) => inTurn(() => work(repositoriesOver(tables, keyedZone))),
    write: (zone, work) =>
      inTurn(async () => {
        const draft = copy(tables);
        const result = await work(repositoriesOver(draft, zone));
        [tables, keyedZone] = [draft, zone];
        return result;
      }),
    erase: () => inTurn(() => void (tables = copy())),
  };
}
