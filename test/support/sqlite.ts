import initSqlJs from 'sql.js';

const engine = initSqlJs();

/**
 * Real SQLite behind expo-sqlite's async API. `beforeStatement` sees each statement first, and may
 * delay it or throw.
 */
export async function connect(bytes?) {
  const db = new (await engine).Database(bytes);
  const step = async (sql, run) => {
    await connection.beforeStatement?.(sql);
    return run();
  };
  const connection = {
    db,
    beforeStatement: undefined,
    execAsync: (sql) => step(sql, () => void db.exec(sql)),
    prepareAsync: async (sql) => ({
      executeAsync: (params) =>
        step(sql, () => {
          const rows = select(db, sql, params);
          return { getAllAsync: async () => rows };
        }),
      finalizeAsync: async () => {},
    }),
    closeAsync: async () => {},
  };
  return connection;
}

export function select(db, sql, params = []) {
  const [result] = db.exec(sql, params);
  return (result?.values ?? []).map((row) =>
    Object.fromEntries(row.map((value, index) => [result.columns[index], value])),
  );
}

/** Everything in the database, for comparing before and after. */
export function dump(db) {
  const tables = select(db, `SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name`);
  return {
    version: select(db, 'PRAGMA user_version')[0].user_version,
    ...Object.fromEntries(
      tables.map(({ name }) => [name, select(db, `SELECT * FROM ${name} ORDER BY 1`)]),
    ),
  };
}
