import { useState } from 'react';

import { useFavorites } from '@/queries/favorites.queries';
import { useIsInView } from '@/queries/useIsInView';
import type { Favorite } from '@/types/journal.types';

interface SteadyFavorites {
  favorites: Favorite[] | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** Sorted by use as the tab comes into view, and kept in that order until it is left. */
export function useSteadyFavorites(): SteadyFavorites {
  const { data, isStale, isError, refetch } = useFavorites();
  const isInView = useIsInView();
  const [order, setOrder] = useState<string[] | null>(null);
  if (!isInView && order) setOrder(null);
  if (isInView && !order && data && !isStale) setOrder(data.map(({ id }) => id));

  const places = new Map(order?.map((id, place) => [id, place]));
  const placeOf = ({ id }: Favorite): number => places.get(id) ?? places.size;
  return { favorites: data && [...data].sort((a, b) => placeOf(a) - placeOf(b)), isError, refetch };
}
