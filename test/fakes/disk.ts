import { connect, dump } from '../support/sqlite';

/** What outlives a restart: the database and the MMKV row. */
export const disk = {};

export async function resetDisk(file?) {
  disk.connection?.db.close();
  Object.assign(disk, { connection: await connect(file), mmkv: new Map(), isMmkvFull: false });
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

export const sqlite = { openDatabaseAsync: async () => disk.connection };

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
