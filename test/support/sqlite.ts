import initSqlJs from 'sql.js';

const engine = initSqlJs();

/** As in SQLiteModule.kt: a run binds and takes one step, and reading the rows takes the rest. */
function keep(statement, attempt) {
  let failure;
  return {
    executeAsync: (params) =>
      attempt(() => {
        statement.bind(params);
        const rows = statement.step() ? [statement.getAsObject()] : [];
        return {
          async getAllAsync() {
            while (rows.length > 0 && statement.step()) rows.push(statement.getAsObject());
            return rows;
          },
        };
      }).catch((error) => Promise.reject((failure = error))),
    async finalizeAsync() {
      statement.free();
      if (failure) throw failure;
    },
  };
}

/**
 * Real SQLite behind expo-sqlite's async API. `beforeStatement` sees each statement first, and may
 * delay it or throw.
 */
export async function connect(bytes?) {
  // A copy, since the engine would write into a Buffer that it is given.
  const db = new (await engine).Database(bytes && Uint8Array.from(bytes));
  const statements = [];
  const ifOpen = (run) => {
    if (connection.isClosed) throw new Error('Access to closed resource');
    return run();
  };
  const step = async (sql, run) => {
    await connection.beforeStatement?.(sql);
    return ifOpen(run);
  };
  const connection = {
    db,
    beforeStatement: undefined,
    isClosed: false,
    /** The text of each statement that was prepared, in order. */
    prepared: [],
    execAsync: (sql) => step(sql, () => void db.exec(sql)),
    async prepareAsync(sql) {
      statements.push(ifOpen(() => db.prepare(sql)));
      connection.prepared.push(sql);
      return keep(statements.at(-1), (run) => step(sql, run));
    },
    async closeAsync() {
      ifOpen(() => connection.drop());
    },
    /** As when the process ends: statements are freed, and an open transaction is lost. */
    drop() {
      statements.splice(0).forEach((statement) => statement.free());
      db.exec('SAVEPOINT any; ROLLBACK');
      connection.isClosed = true;
    },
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
