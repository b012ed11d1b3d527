// The repository interface in plain arrays: the obvious version, against which the SQL is held.
import { fold, searchWords } from '@/lib/fold';

import { dayIn } from './time';

const sortKey = (row) => `${new Date(row.eatenAt).toISOString()} ${row.createdAt} ${row.id}`;
const inRange = (range) => (row) => !range || (row.dayKey >= range.from && row.dayKey <= range.to);
const daysOf = (rows) => [...new Set(rows.map((row) => row.dayKey))].sort();

function totalsOf(rows) {
  return daysOf(rows).map((dayKey) => {
    const day = rows.filter((row) => row.dayKey === dayKey);
    const totalKcal = day.reduce((sum, row) => sum + row.calories, 0);
    return {
      dayKey,
      totalKcal,
      entryCount: day.length,
      hasCalories: day.some((row) => row.calories !== null),
    };
  });
}

function repositoriesOver({ entries, favorites, reminders }) {
  const all = () => [...entries.values()];
  return {
    entries: {
      get: async (id) => entries.get(id),
      async list({ order, range, search = '', after, limit }) {
        const precedes = (a, b) =>
          order === 'oldest' ? sortKey(a) < sortKey(b) : sortKey(a) > sortKey(b);
        return all()
          .filter(inRange(range))
          .filter((row) => searchWords(search).every((word) => fold(row.name).includes(word)))
          .filter((row) => !after || precedes(after, row))
          .sort((a, b) => (precedes(a, b) ? -1 : 1))
          .slice(0, limit);
      },
      count: async (range) => all().filter(inRange(range)).length,
      totals: async (range) => totalsOf(all().filter(inRange(range))),
      totalsOn: async (days) => totalsOf(all().filter((row) => days.includes(row.dayKey))),
      loggedDays: async (after, limit) =>
        daysOf(all())
          .filter((day) => day > (after ?? ''))
          .slice(0, limit),
      async insert(row) {
        if (entries.has(row.id)) throw new Error('That id is taken');
        entries.set(row.id, row);
      },
      update: async (row) => void entries.set(row.id, row),
      remove: async (id) => void entries.delete(id),
      async moveToZone(zone) {
        for (const row of all())
          entries.set(row.id, { ...row, dayKey: dayIn(Date.parse(row.eatenAt), zone) });
      },
    },
    favorites: {
      list: async () => [...favorites.values()],
      get: async (id) => favorites.get(id),
      put: async (row) => void favorites.set(row.id, row),
      remove: async (id) => void favorites.delete(id),
      async countUse(id, change, lastUsedAt) {
        const row = favorites.get(id);
        if (row) favorites.set(id, { ...row, useCount: row.useCount + change, lastUsedAt });
      },
    },
    reminders: {
      list: async () => [...reminders.values()],
      put: async (row) => void reminders.set(row.mealType, row),
    },
  };
}

export function createMemoryStorage() {
  const copy = (from) =>
    Object.fromEntries(
      ['entries', 'favorites', 'reminders'].map((name) => [name, new Map(from?.[name])]),
    );
  let tables = copy();
  let last = Promise.resolve();
  const inTurn = (work) => (last = last.then(work, work));
  return {
    read: (work) => inTurn(() => work(repositoriesOver(tables))),
    write: (work) =>
      inTurn(async () => {
        const draft = copy(tables);
        const result = await work(repositoriesOver(draft));
        tables = draft;
        return result;
      }),
    erase: () => inTurn(() => void (tables = copy())),
  };
}
