import type { Favorite, Food, Unit } from '@/types/journal.types';

import { fold } from './fold';

const MEASURES: Record<Unit, { base: Unit; factor: number }> = {
  g: { base: 'g', factor: 1 },
  kg: { base: 'g', factor: 1000 },
  ml: { base: 'ml', factor: 1 },
  l: { base: 'ml', factor: 1000 },
};

/** Only the food's own fields, out of an entry, a favorite or a draft. */
export function foodOf({ name, portionAmount, unit, calories }: Food): Food {
  return { name, portionAmount, unit, calories };
}

export function portionLabel({ portionAmount, unit }: Food): string {
  return `${portionAmount} ${unit}`;
}

export function caloriesLabel(calories: number | null): string {
  return calories === null ? 'no calories entered' : `${calories} kcal`;
}

/** The calories in another portion of the same food. Weight and volume don't convert. */
export function scaleCalories(basis: Food, amount: number, unit: Unit): number | null {
  const from = MEASURES[basis.unit];
  const to = MEASURES[unit];
  if (basis.calories === null || from.base !== to.base) return basis.calories;
  // In hundredths, so that 1.1 kg and 1100 g round alike.
  const size = (portion: number, factor: number): number => Math.round(portion * 100) * factor;
  return Math.round(
    (basis.calories * size(amount, to.factor)) / size(basis.portionAmount, from.factor),
  );
}

export function nameKey({ name }: Pick<Food, 'name'>): string {
  return name.toLowerCase();
}

export function isSameFavorite(a: Food, b: Food): boolean {
  return a.portionAmount === b.portionAmount && a.unit === b.unit && nameKey(a) === nameKey(b);
}

/** Most used first, then by name. Folded names stand in for localeCompare, which stalls Android. */
export function sortFavorites(favorites: Favorite[]): Favorite[] {
  return favorites
    .map((favorite) => ({ favorite, key: `${fold(favorite.name)}\0${favorite.id}` }))
    .sort((a, b) => b.favorite.useCount - a.favorite.useCount || (a.key < b.key ? -1 : 1))
    .map(({ favorite }) => favorite);
}
