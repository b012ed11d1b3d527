import { openDatabaseAsync } from 'expo-sqlite';

import { claimJournal } from './claimJournal';
import { openSqlStorage } from './sqlStorage';
import type { JournalStorage } from './storage.types';

export async function openStorage(): Promise<JournalStorage> {
  await claimJournal();
  return openSqlStorage(await openDatabaseAsync('journal.db'));
}
