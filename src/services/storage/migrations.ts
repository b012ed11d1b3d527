import { OpenError, type SqlConnection } from './storage.types';

/** Step N brings `user_version` to N. A released step is never edited: add another. */
const MIGRATIONS: readonly string[] = [
  `CREATE TABLE entries (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     foldedName TEXT NOT NULL,
     portionAmount REAL NOT NULL,
     unit TEXT NOT NULL,
     calories INTEGER,
     mealType TEXT NOT NULL,
     eatenAt TEXT NOT NULL,
     instant INTEGER NOT NULL,
     dayKey TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );
   CREATE INDEX entriesByTime ON entries (instant, foldedName);
   CREATE INDEX entriesByDay ON entries (dayKey, calories);
   CREATE TABLE favorites (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     portionAmount REAL NOT NULL,
     unit TEXT NOT NULL,
     calories INTEGER,
     mealType TEXT,
     useCount INTEGER NOT NULL,
     lastUsedAt TEXT
   );
   CREATE TABLE reminders (
     mealType TEXT PRIMARY KEY NOT NULL,
     enabled INTEGER NOT NULL,
     time TEXT NOT NULL,
     notificationId TEXT
   );
   CREATE TABLE meta (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`,
];

export async function migrate(db: SqlConnection): Promise<void> {
  const [row] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new OpenError('newer-version');

  for (const [index, step] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await db.withTransactionAsync(async () => {
      await db.execAsync(step);
      await db.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
