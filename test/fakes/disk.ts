import { Platform } from 'react-native';

import { connect, dump, select } from '../support/sqlite';

/** What outlives a restart: the database and the MMKV row. */
export const disk = {};

export async function resetDisk(file?) {
  disk.connection?.db.close();
  const connection = await connect(file);
  Object.assign(disk, { connection, mmkv: new Map(), isMmkvFull: false, isFull: false });
  endProcess();
}

/** `opens` counts the opens of one process. */
export function endProcess() {
  disk.connection.drop();
  disk.opens = 0;
}

export const stored = () => dump(disk.connection.db);

/** Makes the next statement that matches fail, once. */
export function failOnce(pattern) {
  disk.connection.beforeStatement = (sql) => {
    if (!pattern.test(sql)) return;
    disk.connection.beforeStatement = undefined;
    throw new Error('disk I/O error');
  };
}

/** Makes each statement that matches take this long. */
export function slowDown(pattern, ms) {
  disk.connection.beforeStatement = (sql) =>
    pattern.test(sql) && new Promise((done) => setTimeout(done, ms));
}

/**
 * No file can grow. So even a delete fails, since SQLite first copies the pages that it changes to
 * a rollback file, and it then rolls the transaction back by itself.
 */
export function fillDisk() {
  const { db } = disk.connection;
  const pragma = (name) => select(db, `PRAGMA ${name}`)[0][name];
  db.exec(`PRAGMA max_page_count = ${pragma('page_count')}`);
  Object.assign(disk, { isFull: true, isMmkvFull: true });
  disk.connection.beforeStatement = (sql) => {
    const needsJournal = /^(INSERT|REPLACE|UPDATE|DELETE|VACUUM)/.test(sql);
    const needsCopy = sql === 'VACUUM' && pragma('temp_store') !== 2;
    if (!needsCopy && !(needsJournal && pragma('journal_mode') !== 'memory')) return;
    db.exec('SAVEPOINT any; ROLLBACK');
    throw new Error('Error code 13: database or disk is full');
  };
}

export const sqlite = {
  async openDatabaseAsync() {
    const { connection } = disk;
    disk.opens++;
    // Android gives a second open the first one's native object, and closes that object when the
    // first wrapper is collected.
    connection.isClosed = Platform.OS === 'android' && !connection.isClosed;
    return connection;
  },
};

export const mmkv = {
  createMMKV: () => ({
    getString: (key) => disk.mmkv.get(key),
    set(key, value) {
      if (disk.isMmkvFull) throw new Error('Failed to set value');
      disk.mmkv.set(key, value);
    },
    clearAll: () => disk.mmkv.clear(),
  }),
};
