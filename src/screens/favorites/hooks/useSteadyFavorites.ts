import { useState } from 'react';

import { useFavoriteIds } from '@/queries/favorites.queries';
import { useIsInView } from '@/queries/useIsInView';

interface SteadyFavorites {
  ids: string[] | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** Sorted by use as the tab comes into view, and kept in that order until it is left. */
export function useSteadyFavorites(): SteadyFavorites {
  const { data, isStale, isError, refetch } = useFavoriteIds();
  const isInView = useIsInView();
  const [order, setOrder] = useState<string[] | null>(null);
  if (!isInView && order) setOrder(null);
  if (isInView && !order && data && !isStale) setOrder(data);

  const places = new Map(order?.map((id, place) => [id, place]));
  const placeOf = (id: string): number => places.get(id) ?? places.size;
  return { ids: data && [...data].sort((a, b) => placeOf(a) - placeOf(b)), isError, refetch };
}
