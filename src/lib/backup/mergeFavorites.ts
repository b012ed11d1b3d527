import isEqual from 'fast-deep-equal';

import type { RestorePlan } from '@/types/backup.types';
import type { Favorite } from '@/types/journal.types';

import { isSameFavorite, mergeFavorite } from '../favorites';

type FavoritePlan = Pick<RestorePlan, 'newFavorites' | 'mergedFavorites'>;

/** Uses are not added up, or restoring twice would count them twice. */
function update(own: Favorite, other: Favorite): Favorite {
  return { ...mergeFavorite(own, other), useCount: Math.max(own.useCount, other.useCount) };
}

export function mergeFavorites(stored: Favorite[], incoming: Favorite[]): FavoritePlan {
  const byId = new Map(stored.map((favorite) => [favorite.id, favorite]));
  const incomingIds = new Set(incoming.map(({ id }) => id));
  const merged = new Map<string, Favorite>();
  const newFavorites: Favorite[] = [];

  for (const favorite of incoming) {
    const own = byId.get(favorite.id);
    if (own) {
      // A favorite has no time of edit, so only a later use shows that the file's is the newer.
      const isNewer = (favorite.lastUsedAt ?? '') > (own.lastUsedAt ?? '');
      if (isNewer && isSameFavorite(own, favorite)) merged.set(own.id, update(own, favorite));
      continue;
    }
    const twin = stored.find((other) => isSameFavorite(other, favorite));
    if (!twin) newFavorites.push(favorite);
    else if (!incomingIds.has(twin.id)) {
      merged.set(twin.id, update(merged.get(twin.id) ?? twin, favorite));
    }
  }
  const mergedFavorites = [...merged.values()].filter((one) => !isEqual(one, byId.get(one.id)));
  return { newFavorites, mergedFavorites };
}
