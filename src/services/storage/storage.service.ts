import { openDatabaseAsync } from 'expo-sqlite';

import { claimJournal } from './claimJournal';
import { openSqlStorage } from './sqlStorage';
import type { JournalStorage, SqlConnection } from './storage.types';

const connect = (): Promise<SqlConnection> => openDatabaseAsync('journal.db');

export async function openStorage(): Promise<JournalStorage> {
  await claimJournal();
  return openSqlStorage(await connect(), connect);
}
