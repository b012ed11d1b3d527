import type { Favorite, Food } from '@/types/journal.types';

import { fold } from './fold';
import { nameKey } from './food';

/** No two favorites have the same name and portion. */
export function favoriteKey(food: Food): string {
  return `${food.portionAmount} ${food.unit} ${nameKey(food)}`;
}

export function isSameFavorite(a: Food, b: Food): boolean {
  return favoriteKey(a) === favoriteKey(b);
}

export function lastUseOf(a: Favorite, b: Favorite): string | null {
  return (b.lastUsedAt ?? '') > (a.lastUsedAt ?? '') ? b.lastUsedAt : a.lastUsedAt;
}

/** The favorite that is this very food, calories and all. */
export function exactFavorite(favorites: Favorite[], food: Food): Favorite | undefined {
  return favorites.find((other) => isSameFavorite(other, food) && other.calories === food.calories);
}

/** `kept` updated by another of the same name and portion. Nothing known is replaced by nothing. */
export function mergeFavorite(kept: Favorite, update: Favorite): Favorite {
  const { calories, basis } = update.calories === null ? kept : update;
  return {
    ...kept,
    name: update.name,
    calories,
    basis,
    measure: update.measure ?? kept.measure,
    mealType: update.mealType ?? kept.mealType,
    useCount: kept.useCount + update.useCount,
    lastUsedAt: lastUseOf(kept, update),
  };
}

/** Most used first, then by name. Folded names stand in for localeCompare, which stalls Android. */
export function sortFavorites(favorites: Favorite[]): Favorite[] {
  return favorites
    .map((favorite) => ({ favorite, key: `${fold(favorite.name)}\0${favorite.id}` }))
    .sort((a, b) => b.favorite.useCount - a.favorite.useCount || (a.key < b.key ? -1 : 1))
    .map(({ favorite }) => favorite);
}
