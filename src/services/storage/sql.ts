import type { SqlConnection, SqlValue } from './storage.types';

export function placeholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(', ');
}

/** The row's keys are column names, so they must come from code, never from the user. */
export async function writeRow(
  db: SqlConnection,
  statement: `${'INSERT' | 'REPLACE'} INTO ${string}`,
  row: Record<string, SqlValue>,
): Promise<void> {
  const values = Object.values(row);
  const columns = Object.keys(row).join(', ');
  await db.runAsync(`${statement} (${columns}) VALUES (${placeholders(values)})`, values);
}
