import isEqual from 'fast-deep-equal';

import type { FavoritePlan } from '@/types/backup.types';
import type { Favorite } from '@/types/journal.types';

import { favoriteKey, lastUseOf } from '../favorites';
import { groupBy } from './pairUp';

/** The later edit, or else `first`. Uses are not added up, or each restore would count them anew. */
function laterOf(first: Favorite, second: Favorite): Favorite {
  return {
    ...((second.updatedAt ?? '') > (first.updatedAt ?? '') ? second : first),
    useCount: Math.max(first.useCount, second.useCount),
    lastUsedAt: lastUseOf(first, second),
  };
}

/** Two favorites are one if they have the same id, or then have the same name and portion. */
export function mergeFavorites(stored: Favorite[], inFile: Favorite[]): FavoritePlan {
  const storedById = new Map(stored.map((favorite) => [favorite.id, favorite]));
  const versions = groupBy([...stored, ...inFile], ({ id }) => id);
  const latest = [...versions.values()].map((group) => group.reduce(laterOf));

  const plan: FavoritePlan = { newFavorites: [], editedFavorites: [], absorbedFavorites: [] };
  for (const group of groupBy(latest, favoriteKey).values()) {
    const winner = group.reduce(laterOf);
    const [own, ...others] = group.flatMap(({ id }) => storedById.get(id) ?? []);
    plan.absorbedFavorites.push(...others);
    if (!own) plan.newFavorites.push(winner);
    else if (!isEqual(own, { ...winner, id: own.id, updatedAt: own.updatedAt })) {
      plan.editedFavorites.push({ ...winner, id: own.id });
    }
  }
  return plan;
}
