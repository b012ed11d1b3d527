import { isStorageFull } from '@/lib/failure';

import { reportError } from '../log.service';
import type { Sql } from './sql';

/** Asks SQLite for the tables, so that one added later can't be missed. */
function emptyTables(sql: Sql): Promise<void> {
  return sql.transaction(async () => {
    const tables = await sql.query<{ name: string }>(
      `SELECT name FROM sqlite_master WHERE type = 'table'`,
    );
    for (const { name } of tables) await sql.exec(`DELETE FROM "${name}"`);
  });
}

export async function eraseDatabase(connected: () => Promise<Sql>): Promise<void> {
  try {
    await emptyTables(await connected());
  } catch (error) {
    if (!isStorageFull(error)) throw error;
    const sql = await connected();
    // Deleting first copies every page to a rollback file, for which there is now no room.
    await sql.exec('PRAGMA journal_mode = MEMORY; PRAGMA temp_store = MEMORY');
    try {
      await emptyTables(sql);
      // The data is gone by now, whether or not its room can be given back.
      await sql.exec('VACUUM').catch((cause) => reportError('shrink the journal', cause));
    } finally {
      if (!sql.isClosed()) await sql.exec('PRAGMA journal_mode = DELETE');
    }
  }
}
