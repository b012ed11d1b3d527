import { BASIS_KEYS, MEASURE_KEYS } from '@/lib/storedKeys';
import type { Food } from '@/types/journal.types';

import type { Columns, Sql } from './sql';
import type { SqlValue } from './storage.types';

/** What entries and favorites share. */
export const FOOD_COLUMNS: Columns<Food> = {
  name: (food) => food.name,
  portionAmount: (food) => food.portionAmount,
  unit: (food) => food.unit,
  calories: (food) => food.calories,
  basis: ({ basis }) => basis && JSON.stringify(basis, BASIS_KEYS),
  measure: ({ measure }) => measure && JSON.stringify(measure, MEASURE_KEYS),
};

const JSON_COLUMNS: string[] = ['basis', 'measure'] satisfies (keyof Food)[];

/** The SQL that makes one JSON object of these columns of a food's row. */
export function asObject(columns: string[]): string {
  const members = columns.map(
    (name) => `'${name}', ${JSON_COLUMNS.includes(name) ? `json(${name})` : name}`,
  );
  return `json_object(${members.join(', ')})`;
}

/** The rows of a SELECT, in its order. They leave SQLite several times faster as one value. */
export async function selectFoods<Row extends Food>(
  sql: Sql,
  columns: string[],
  statement: string,
  params?: SqlValue[],
): Promise<Row[]> {
  const packed = `SELECT json_group_array(${asObject(columns)}) AS json FROM (${statement})`;
  const [row] = await sql.query<{ json: string }>(packed, params);
  return JSON.parse(row?.json ?? '[]') as Row[];
}
