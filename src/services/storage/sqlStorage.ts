import { Mutex } from 'async-mutex';

import { createEntryRepository } from './entries.repository';
import { createFavoriteRepository } from './favorites.repository';
import { migrate } from './migrations';
import { createReminderRepository } from './reminders.repository';
import type { JournalStorage, Repositories, SqlConnection, Work } from './storage.types';

/** Migrates the database and wraps it. If that fails, the connection is closed. */
export async function openSqlStorage(db: SqlConnection): Promise<JournalStorage> {
  try {
    // secure_delete overwrites what is deleted, so that it can't be read out of the file.
    await db.execAsync('PRAGMA synchronous = FULL; PRAGMA secure_delete = ON');
    await migrate(db);
  } catch (error) {
    await db.closeAsync();
    throw error;
  }

  const repositories: Repositories = {
    entries: createEntryRepository(db),
    favorites: createFavoriteRepository(db),
    reminders: createReminderRepository(db),
  };
  // On one connection, anything that overlaps a transaction would join it or roll it back.
  const queue = new Mutex();

  const write = <T>(work: Work<T>): Promise<T> =>
    queue.runExclusive(async () => {
      let result!: T;
      await db.withTransactionAsync(async () => {
        result = await work(repositories);
      });
      return result;
    });

  return {
    read: (work) => queue.runExclusive(() => work(repositories)),
    write,
    erase: () =>
      write(async () => {
        for (const table of ['entries', 'favorites', 'reminders', 'meta']) {
          await db.execAsync(`DELETE FROM ${table}`);
        }
      }),
  };
}
