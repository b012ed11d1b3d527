import type { Basis, Measure } from '@/types/journal.types';

/** The names of a type's fields. It doesn't compile if one is left out. */
export function keysOf<Row>(fields: Record<keyof Row, true>): string[] {
  return Object.keys(fields);
}

export const BASIS_KEYS = keysOf<Basis>({
  calories: true,
  amount: true,
  unit: true,
  isLabel: true,
});
export const MEASURE_KEYS = keysOf<Measure>({ count: true, name: true });
