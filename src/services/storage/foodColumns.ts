import type { Basis, Food } from '@/types/journal.types';

import type { Columns } from './sql';

const BASIS_KEYS: (keyof Basis)[] = ['calories', 'amount', 'unit', 'isLabel'];

/** What entries and favorites share. */
export const FOOD_COLUMNS: Columns<Food> = {
  name: (food) => food.name,
  portionAmount: (food) => food.portionAmount,
  unit: (food) => food.unit,
  calories: (food) => food.calories,
  basis: ({ basis }) => basis && JSON.stringify(basis, BASIS_KEYS),
};

export type FoodRow<T extends Food> = Omit<T, 'basis'> & { basis: string | null };

export function withBasis<Row extends { basis: string | null }>(
  row: Row,
): Omit<Row, 'basis'> & Pick<Food, 'basis'> {
  return { ...row, basis: row.basis === null ? null : (JSON.parse(row.basis) as Basis) };
}
