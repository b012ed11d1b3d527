import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { sortFavorites } from '@/lib/favorites';
import type { Favorite } from '@/types/journal.types';

import { read } from './read';
import { useIsInView } from './useIsInView';

export async function loadFavorites(): Promise<Favorite[]> {
  return sortFavorites(await read(({ favorites }) => favorites.list()));
}

export function useFavorites(): UseQueryResult<Favorite[]> {
  return useQuery({
    queryKey: ['favorites'],
    queryFn: loadFavorites,
    enabled: useIsInView(),
  });
}
