import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { sortFavorites } from '@/lib/favorites';
import type { Favorite } from '@/types/journal.types';

import { read } from './read';
import { useIsInView } from './useIsInView';

export async function loadFavorites(): Promise<Favorite[]> {
  return sortFavorites(await read(({ favorites }) => favorites.list()));
}

const favoritesQuery = queryOptions({ queryKey: ['favorites'], queryFn: loadFavorites });

const idsOf = (favorites: Favorite[]): string[] => favorites.map(({ id }) => id);

/** Apart from the favorites themselves, so that a use of one redraws its row and not the list. */
export function useFavoriteIds(): UseQueryResult<string[]> {
  return useQuery({ ...favoritesQuery, select: idsOf, enabled: useIsInView() });
}

/** One of those that `useFavoriteIds` has read. */
export function useFavorite(id: string): Favorite | undefined {
  return useQuery({
    ...favoritesQuery,
    select: (favorites) => favorites.find((favorite) => favorite.id === id),
    enabled: false,
  }).data;
}
