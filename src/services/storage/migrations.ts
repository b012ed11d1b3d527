import { searchKey } from '@/lib/fold';

import type { Sql } from './sql';
import { OpenError } from './storage.types';

const FIRST_SCHEMA = `CREATE TABLE entries (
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
   CREATE TABLE meta (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`;

const REFOLD_PAGE = 5000;

/** Brings `foldedName` up to date. Names of plain letters and digits never change. */
async function refoldNames(sql: Sql): Promise<void> {
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: { row: number; name: string }[] = await sql.query(
      `SELECT rowid AS row, name FROM entries
       WHERE rowid > ? AND name GLOB '*[^a-zA-Z0-9 ]*' ORDER BY rowid LIMIT ?`,
      [after, REFOLD_PAGE],
    );
    await sql.run(
      `UPDATE entries SET foldedName = refolded.value ->> 1 FROM json_each(?) AS refolded
       WHERE entries.rowid = refolded.value ->> 0 AND foldedName <> refolded.value ->> 1`,
      [JSON.stringify(rows.map(({ row, name }) => [row, searchKey(name)]))],
    );
    after = rows[REFOLD_PAGE - 1]?.row;
  }
}

/** Step N brings `user_version` to N. A released step is never edited: add another. */
const MIGRATIONS: readonly ((sql: Sql) => Promise<void>)[] = [
  (sql) => sql.exec(FIRST_SCHEMA),

  async (sql) => {
    await sql.exec(
      `ALTER TABLE entries ADD COLUMN basis TEXT;
       ALTER TABLE favorites ADD COLUMN basis TEXT;
       CREATE INDEX entriesByChange ON entries (updatedAt);
       CREATE TABLE targets (until TEXT PRIMARY KEY NOT NULL, target INTEGER);`,
    );
    await refoldNames(sql);
  },

  (sql) =>
    sql.exec(
      `ALTER TABLE entries ADD COLUMN measure TEXT;
       ALTER TABLE favorites ADD COLUMN measure TEXT;
       ALTER TABLE favorites ADD COLUMN updatedAt TEXT;`,
    ),
];

/** All pending steps are one transaction, so a failure leaves a journal that its release opens. */
export async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new OpenError('newer-version');
  if (version === MIGRATIONS.length) return;

  await sql.transaction(async () => {
    for (const step of MIGRATIONS.slice(version)) await step(sql);
    await sql.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
