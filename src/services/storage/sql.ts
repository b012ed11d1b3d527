import { Mutex } from 'async-mutex';

import { reportError } from '../log.service';
import type { SqlConnection, SqlStatement, SqlValue } from './storage.types';

export interface Sql {
  /** For text that comes from code alone. */
  exec(sql: string): Promise<void>;
  /** Runs one statement to its end, and resolves to its rows if it has any. */
  query<Row = never>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** For a statement that returns no rows. */
  run(sql: string, params: SqlValue[]): Promise<void>;
  /** If it can't be rolled back, the connection is closed. */
  transaction<T>(work: () => Promise<T>): Promise<T>;
  /** Never rejects, and is safe to repeat. */
  close(): Promise<void>;
  isClosed(): boolean;
}

/** Each call to SQLite crosses a thread, so a statement is prepared once and kept. */
export function createSql(connection: SqlConnection): Sql {
  const prepared = new Map<string, SqlStatement>();
  // A statement has one cursor, so reads that share one take turns.
  const turns = new Map<string, Mutex>();
  let isClosed = false;

  async function close(): Promise<void> {
    if (isClosed) return;
    isClosed = true;
    await connection.closeAsync().catch((cause) => reportError('close the journal', cause));
  }

  function withStatement<T>(
    sql: string,
    work: (statement: SqlStatement) => Promise<T>,
  ): Promise<T> {
    const turn = turns.get(sql) ?? new Mutex();
    turns.set(sql, turn);
    return turn.runExclusive(async () => {
      const statement = prepared.get(sql) ?? (await connection.prepareAsync(sql));
      prepared.set(sql, statement);
      try {
        return await work(statement);
      } catch (error) {
        // A statement that failed half way would keep its lock and its error.
        prepared.delete(sql);
        await statement.finalizeAsync().catch((cause) => reportError('free a statement', cause));
        throw error;
      }
    });
  }

  return {
    close,
    isClosed: () => isClosed,
    exec: (sql) => connection.execAsync(sql),
    query: <Row>(sql: string, params: SqlValue[] = []) =>
      withStatement(sql, async (statement) =>
        (await statement.executeAsync<Row>(params)).getAllAsync(),
      ),
    run: (sql, params) =>
      withStatement(sql, async (statement) => void (await statement.executeAsync(params))),

    // Not expo-sqlite's: on a full disk SQLite has rolled back already, and the failure of a second
    // rollback would take the place of the cause.
    async transaction(work) {
      await connection.execAsync('BEGIN');
      try {
        const result = await work();
        await connection.execAsync('COMMIT');
        return result;
      } catch (error) {
        await connection.execAsync('ROLLBACK').catch((cause) => {
          reportError('roll back', cause);
          // It may hold half of the work, which its next commit would store. A new connection
          // starts from the file, and first finishes the rollback there.
          return close();
        });
        throw error;
      }
    },
  };
}

/** A column for each field of a row, and any that are derived, with how the row fills it. */
export type Columns<Row, Derived extends string = never> = Record<
  keyof Row | Derived,
  (row: Row) => SqlValue
>;

/** Inserts or replaces any number of rows in one statement. */
export async function putRows<Row>(
  sql: Sql,
  table: string,
  columns: Columns<Row>,
  rows: Row[],
): Promise<void> {
  const fillers = Object.values<(row: Row) => SqlValue>(columns);
  const values = fillers.map((_, index) => `value ->> ${index}`).join(', ');
  await sql.run(
    // As jsonb, a row is parsed once and not again for each of its columns.
    `REPLACE INTO ${table} (${Object.keys(columns).join(', ')})
     WITH parsed AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     SELECT ${values} FROM parsed`,
    [JSON.stringify(rows.map((row) => fillers.map((fill) => fill(row))))],
  );
}
