import { queryOptions, useQuery } from '@tanstack/react-query';

import {
  habitsOf,
  indexSuggestions,
  SUGGESTION_WINDOW,
  USUAL_WINDOW,
  type SuggestionIndex,
} from '@/lib/suggestions';
import type { Entry, Favorite } from '@/types/journal.types';

import { read, readPages } from './read';

/** Enough to reach past a repeated meal and a few one-tap logs. */
const LAST_CHANGED = 20;
const OLDER_PAGE = 250;

const usualQuery = queryOptions({
  queryKey: ['usual foods'],
  queryFn: () =>
    read(async ({ entries, favorites }) => {
      const newest = await entries.list({ order: 'newest', limit: USUAL_WINDOW });
      return {
        newest,
        habits: habitsOf(newest),
        favorites: await favorites.list(),
        lastChanged: await entries.lastChanged(LAST_CHANGED),
      };
    }),
  // One new entry shifts all the others, so nothing could be shared.
  structuralSharing: false,
});

const olderQuery = queryOptions({
  queryKey: ['older foods'],
  async queryFn({ signal }) {
    const all: Entry[] = [];
    const query = { order: 'newest', limit: SUGGESTION_WINDOW } as const;
    await readPages(query, (page) => all.push(...page), signal, OLDER_PAGE);
    return habitsOf(all);
  },
  // Read once for each form. What the form itself saves arrives with the usual foods.
  staleTime: 'static',
  gcTime: 0,
});

export interface KnownFoods {
  index: SuggestionIndex;
  favorites: Favorite[];
  newest: Entry[];
  /** Latest first. */
  lastChanged: Entry[];
}

/** The older foods are read only once they are `wanted`, for a name that is being typed. */
export function useKnownFoods(isOlderWanted: boolean): KnownFoods | undefined {
  const { data: usual } = useQuery(usualQuery);
  const { data: older } = useQuery({
    ...olderQuery,
    enabled: isOlderWanted && usual?.newest.length === USUAL_WINDOW,
  });
  return (
    usual && {
      index: indexSuggestions(usual.favorites, usual.habits, older),
      favorites: usual.favorites,
      newest: usual.newest,
      lastChanged: usual.lastChanged,
    }
  );
}
