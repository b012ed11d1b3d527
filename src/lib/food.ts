import type { Basis, Food, Unit } from '@/types/journal.types';

/** `twin` is the unit of the same size in the other measure, for water. */
export const MEASURES: Record<Unit, { label: string; base: Unit; factor: number; twin: Unit }> = {
  g: { label: 'g', base: 'g', factor: 1, twin: 'ml' },
  kg: { label: 'kg', base: 'g', factor: 1000, twin: 'l' },
  ml: { label: 'ml', base: 'ml', factor: 1, twin: 'g' },
  // A small l reads as a 1.
  l: { label: 'L', base: 'ml', factor: 1000, twin: 'kg' },
};

/** Only the food's own fields, out of an entry, a favorite or a draft. */
export function foodOf({ name, portionAmount, unit, calories, basis, measure }: Food): Food {
  return { name, portionAmount, unit, calories, basis, measure };
}

export function amountLabel(amount: number, unit: Unit): string {
  return `${amount} ${MEASURES[unit].label}`;
}

export function portionLabel({ portionAmount, unit }: Food): string {
  return amountLabel(portionAmount, unit);
}

export function caloriesLabel(calories: number | null): string {
  return calories === null ? 'no calories entered' : `${calories} kcal`;
}

export function nameKey({ name }: Pick<Food, 'name'>): string {
  return name.toLowerCase();
}

/** Whether both are weights, or both volumes. */
export function isSameMeasure(a: Unit, b: Unit): boolean {
  return MEASURES[a].base === MEASURES[b].base;
}

/** In whole hundredths of a gram or millilitre, so that 1.1 kg and 1100 g round alike. */
export function sizeOf(amount: number, unit: Unit): number {
  return Math.round(amount * 100) * MEASURES[unit].factor;
}

export function basisOf({ basis, calories, portionAmount: amount, unit }: Food): Basis | null {
  return calories === null ? null : (basis ?? { calories, amount, unit, isLabel: false });
}

/** The calories in another portion. Null between weight and volume, which don't convert. */
export function scaleCalories(basis: Basis, amount: number, unit: Unit): number | null {
  if (!isSameMeasure(basis.unit, unit)) return null;
  const tenths = Math.round(basis.calories * 10);
  return Math.round((tenths * sizeOf(amount, unit)) / (10 * sizeOf(basis.amount, basis.unit)));
}

/** A portion of a food, with the calories that `basis` gives it. */
export function foodFrom(name: string, amount: number, unit: Unit, basis: Basis | null): Food {
  const calories = basis && scaleCalories(basis, amount, unit);
  const isOwn = basis?.amount === amount && basis.unit === unit && !basis.isLabel;
  return {
    name,
    portionAmount: amount,
    unit,
    calories,
    basis: calories === null || isOwn ? null : basis,
    measure: null,
  };
}
