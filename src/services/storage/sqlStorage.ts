import { Mutex, Semaphore } from 'async-mutex';

import { moveToZone } from './dayKeys';
import { createEntryRepository } from './entries.repository';
import { eraseDatabase } from './erase';
import { createFavoriteRepository } from './favorites.repository';
import { createMetaRepository } from './meta.repository';
import { migrate } from './migrations';
import { createReminderRepository } from './reminders.repository';
import { createSql, type Sql } from './sql';
import type { JournalStorage, Repositories, SqlConnection } from './storage.types';
import { createTargetRepository } from './targets.repository';

/** A read takes one place in the queue, and a write takes them all. */
const PLACES = 16;

function repositoriesOver(sql: Sql, zone?: string): Repositories {
  return {
    entries: createEntryRepository(sql, zone),
    favorites: createFavoriteRepository(sql),
    reminders: createReminderRepository(sql),
    targets: createTargetRepository(sql),
    meta: createMetaRepository(sql),
  };
}

/** Migrates the database. If that fails, the connection is closed. */
async function setUp(connection: SqlConnection): Promise<Sql> {
  const sql = createSql(connection);
  try {
    // secure_delete overwrites what is deleted, so that it can't be read out of the file. The cache
    // takes its 32 MB only as needed: a restore that outgrows it writes pages many times.
    await sql.exec(
      'PRAGMA synchronous = FULL; PRAGMA secure_delete = ON; PRAGMA cache_size = -32000',
    );
    await migrate(sql);
  } catch (error) {
    await sql.close();
    throw error;
  }
  return sql;
}

/** `reconnect` is called only after the last connection was closed: Android can't have two. */
export async function openSqlStorage(
  connection: SqlConnection,
  reconnect: () => Promise<SqlConnection>,
): Promise<JournalStorage> {
  let latest = await setUp(connection);
  const connecting = new Mutex();
  const connected = (): Promise<Sql> =>
    connecting.runExclusive(async () => {
      if (latest.isClosed()) latest = await setUp(await reconnect());
      return latest;
    });

  const queue = new Semaphore(PLACES);
  // On one connection, anything that overlaps a transaction would join it or roll it back.
  const alone = <T>(work: () => Promise<T>): Promise<T> => queue.runExclusive(work, PLACES);
  let keyedZone: string | undefined;

  return {
    read: (work) => queue.runExclusive(async () => work(repositoriesOver(await connected()))),

    write: (zone, work) =>
      alone(async () => {
        const sql = await connected();
        const isKeyed = zone === keyedZone;
        // A commit that reports a failure may have been stored all the same.
        keyedZone = undefined;
        const result = await sql.transaction(async () => {
          if (!isKeyed) await moveToZone(sql, zone);
          return work(repositoriesOver(sql, zone));
        });
        keyedZone = zone;
        return result;
      }),

    erase: () =>
      alone(() => {
        keyedZone = undefined;
        return eraseDatabase(connected);
      }),
  };
}
