import { mealAt } from '@/lib/meals';
import { openSqlStorage } from '@/services/storage/sqlStorage';

import { connect } from './sqlite';

let made = 0;
const nextId = () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;

/** `when` is like `2026-06-10T12:40`, in Berlin's summer unless it ends in an offset. */
export function entry(name, when, calories = 100, more = {}) {
  const eatenAt = `${when.slice(0, 16)}:00${when.slice(16) || '+02:00'}`;
  const createdAt = new Date(eatenAt).toISOString();
  return {
    id: nextId(),
    name,
    portionAmount: 100,
    unit: 'g',
    calories,
    basis: null,
    measure: null,
    mealType: mealAt(when.slice(11, 16)),
    eatenAt,
    dayKey: when.slice(0, 10),
    createdAt,
    updatedAt: createdAt,
    ...more,
  };
}

export function favorite(name, portionAmount, calories, more = {}) {
  return {
    id: nextId(),
    name,
    portionAmount,
    unit: 'g',
    calories,
    basis: null,
    measure: null,
    mealType: null,
    useCount: 0,
    lastUsedAt: null,
    updatedAt: null,
    ...more,
  };
}

/** A database file, written by the app's own repositories. */
export async function journalFile({
  entries = [],
  favorites = [],
  targets = [],
  zone = 'Europe/Berlin',
}) {
  const connection = await connect();
  const storage = await openSqlStorage(connection);
  await storage.write(zone, async (repositories) => {
    await repositories.entries.put(entries);
    await repositories.favorites.put(favorites);
    await repositories.targets.put(targets);
  });
  return connection.db.export();
}
