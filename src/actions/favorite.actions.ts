import isEqual from 'fast-deep-equal';

import { isSameFavorite, mergeFavorite } from '@/lib/favorites';
import { foodOf, portionLabel } from '@/lib/food';
import { newId } from '@/services/id.service';
import type { FavoriteRepository } from '@/services/storage/storage.types';
import { refreshClock } from '@/stores/clock.store';
import type { Favorite, Food, MealType } from '@/types/journal.types';

import { attempt } from './attempt';
import { commit } from './commit';
import { joinUndo, offerUndo } from './undo.actions';

/** Tells the user what happened to a favorite. Call it once the transaction has committed. */
export type Telling = (() => void) | undefined;

export function newFavorite(food: Food, mealType: MealType | null): Favorite {
  return { id: newId(), ...foodOf(food), mealType, useCount: 0, lastUsedAt: null, updatedAt: null };
}

/** A favorite as it will be stored, and the stored ones whose place it takes. */
interface Change {
  after: Favorite;
  replaced: Favorite[];
}

/** If another has its name and portion, that one is updated instead. */
function changeFor(favorite: Favorite, all: Favorite[]): Change {
  const before = all.find(({ id }) => id === favorite.id);
  const twin = all.find((other) => other !== before && isSameFavorite(other, favorite));
  return {
    after: twin ? mergeFavorite(twin, favorite) : favorite,
    replaced: [twin, before].filter((row) => row !== undefined),
  };
}

async function apply(favorites: FavoriteRepository, { after, replaced }: Change): Promise<void> {
  for (const { id } of replaced) if (id !== after.id) await favorites.remove(id);
  await favorites.put([after]);
}

async function putBack(favorites: FavoriteRepository, favorite: Favorite): Promise<void> {
  await apply(favorites, changeFor(favorite, await favorites.list()));
}

/** Uses that were counted since the change stay counted. */
async function revert(favorites: FavoriteRepository, { after, replaced }: Change): Promise<void> {
  const present = await favorites.get(after.id);
  // Undoing an earlier change, or removing the favorite, has taken this change along.
  const isInForce = present && (present.updatedAt ?? '') >= (after.updatedAt ?? '');
  for (const row of replaced) {
    if (row.id !== after.id) await putBack(favorites, row);
    else if (isInForce) {
      const since = present.useCount - after.useCount;
      const uses = { useCount: Math.max(0, row.useCount + since), lastUsedAt: present.lastUsedAt };
      await putBack(favorites, since === 0 ? row : { ...row, ...uses });
    }
  }
}

/** An edit is later than what it replaces, whatever the clock says: a restore goes by that. */
function timeOfEdit(replaced: Favorite[]): string {
  const earlier = replaced.map(({ updatedAt }) => (updatedAt ? Date.parse(updatedAt) + 1 : 0));
  return new Date(Math.max(refreshClock().now, ...earlier)).toISOString();
}

/** Stores a new or edited favorite, and sets its time of edit. */
export async function keepFavorite(
  favorites: FavoriteRepository,
  favorite: Favorite,
): Promise<Telling> {
  const all = await favorites.list();
  // The caller's copy may be from before a use or an Undo.
  const { useCount, lastUsedAt, updatedAt } = all.find(({ id }) => id === favorite.id) ?? favorite;
  const { after, replaced } = changeFor({ ...favorite, useCount, lastUsedAt, updatedAt }, all);
  if (isEqual(replaced, [after])) return undefined;

  const change = { after: { ...after, updatedAt: timeOfEdit(replaced) }, replaced };
  await apply(favorites, change);
  if (replaced.length === 0) return undefined;
  const verb = replaced.length > 1 ? 'Merged two favorites into' : 'Updated favorite';
  const message = `${verb} ${after.name}, ${portionLabel(after)}`;
  return () => offerUndo('change', message, (undoing) => revert(undoing.favorites, change));
}

export async function dropFavorite(favorites: FavoriteRepository, id: string): Promise<Telling> {
  const favorite = await favorites.get(id);
  if (!favorite) return undefined;
  await favorites.remove(id);
  return () =>
    joinUndo(
      'removal',
      (count) => `Removed ${count === 1 ? favorite.name : `${count} favorites`}`,
      (undoing) => putBack(undoing.favorites, favorite),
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
