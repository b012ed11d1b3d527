import { foodOf, isSameFavorite } from '@/lib/food';
import { newId } from '@/services/id.service';
import type { FavoriteRepository } from '@/services/storage/storage.types';
import type { Favorite, Food, MealType } from '@/types/journal.types';

import { commit } from './journal.store';
import { attempt, showToast, undoWith } from './toast.store';

export function newFavorite(food: Food, mealType: MealType | null): Favorite {
  return { id: newId(), ...foodOf(food), mealType, useCount: 0, lastUsedAt: null };
}

/** Another favorite with the same name and portion is updated instead, and their uses add up. */
export async function keepFavorite(
  favorites: FavoriteRepository,
  favorite: Favorite,
): Promise<void> {
  const all = await favorites.list();
  const same = all.find((other) => other.id !== favorite.id && isSameFavorite(other, favorite));
  if (!same) return favorites.put(favorite);

  await favorites.remove(favorite.id);
  await favorites.put({
    ...favorite,
    id: same.id,
    mealType: favorite.mealType ?? same.mealType,
    useCount: same.useCount + favorite.useCount,
    lastUsedAt: same.lastUsedAt ?? favorite.lastUsedAt,
  });
}

export function saveFavorite(favorite: Favorite): Promise<void> {
  return commit(({ favorites }) => keepFavorite(favorites, favorite));
}

export async function removeFavorite(favorite: Favorite): Promise<void> {
  await attempt(async () => {
    await commit(({ favorites }) => favorites.remove(favorite.id));
    const action = undoWith(() => saveFavorite(favorite));
    showToast({ kind: 'notice', message: `Removed ${favorite.name}`, action });
  }, "Couldn't remove, try again");
}
