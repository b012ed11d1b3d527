import isEqual from 'fast-deep-equal';

import { isSameFavorite, mergeFavorite } from '@/lib/favorites';
import { foodOf, portionLabel } from '@/lib/food';
import { newId } from '@/services/id.service';
import type { FavoriteRepository } from '@/services/storage/storage.types';
import type { Favorite, Food, MealType } from '@/types/journal.types';

import { attempt } from './attempt';
import { commit } from './commit';
import { joinUndo, offerUndo } from './undo.actions';

/** Tells the user what happened to a favorite. Call it once the transaction has committed. */
export type Telling = (() => void) | undefined;

export function newFavorite(food: Food, mealType: MealType | null): Favorite {
  return { id: newId(), ...foodOf(food), mealType, useCount: 0, lastUsedAt: null, updatedAt: null };
}

/** Puts back what `after` replaced. Uses that were counted since then stay counted. */
async function revertFavorite(
  favorites: FavoriteRepository,
  after: Favorite,
  replaced: Favorite[],
): Promise<void> {
  const { useCount, lastUsedAt } = (await favorites.get(after.id)) ?? after;
  const since = useCount - after.useCount;
  await favorites.put(
    replaced.map((row) =>
      row.id === after.id && since !== 0
        ? { ...row, useCount: Math.max(0, row.useCount + since), lastUsedAt }
        : row,
    ),
  );
}

/** Stores a favorite. If another has its name and portion, that one is updated instead. */
export async function keepFavorite(
  favorites: FavoriteRepository,
  favorite: Favorite,
): Promise<Telling> {
  const all = await favorites.list();
  const before = all.find(({ id }) => id === favorite.id);
  const twin = all.find((other) => other !== before && isSameFavorite(other, favorite));
  const after = twin ? mergeFavorite(twin, favorite) : favorite;
  if (before && twin) await favorites.remove(before.id);
  await favorites.put([after]);

  const replaced = [before, twin].filter((row) => row !== undefined);
  if (replaced.every((row) => isEqual(row, after))) return undefined;
  const what = `${after.name}, ${portionLabel(after)}`;
  const message = before && twin ? `Merged two favorites into ${what}` : `Updated favorite ${what}`;
  return () =>
    offerUndo('change', message, (undoing) => revertFavorite(undoing.favorites, after, replaced));
}

export async function dropFavorite(favorites: FavoriteRepository, id: string): Promise<Telling> {
  const favorite = await favorites.get(id);
  if (!favorite) return undefined;
  await favorites.remove(id);
  return () =>
    joinUndo(
      'removal',
      (count) => `Removed ${count === 1 ? favorite.name : `${count} favorites`}`,
      async (undoing) => void (await keepFavorite(undoing.favorites, favorite)),
    );
}

/** Rejects if nothing was stored, so that the form can stay open. */
export async function saveFavorite(favorite: Favorite): Promise<void> {
  (await commit(({ favorites }) => keepFavorite(favorites, favorite)))?.();
}

export async function removeFavorite(id: string): Promise<void> {
  await attempt('remove', async () =>
    (await commit(({ favorites }) => dropFavorite(favorites, id)))?.(),
  );
}
