import { queryOptions, useQuery } from '@tanstack/react-query';

import {
  habitsOf,
  indexSuggestions,
  SUGGESTION_WINDOW,
  USUAL_WINDOW,
  type SuggestionIndex,
} from '@/lib/suggestions';
import type { Entry, Favorite } from '@/types/journal.types';
import type { DayKey } from '@/types/time.types';

import { queryClient } from './client';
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
        habits: habitsOf(newest),
        isAll: newest.length < USUAL_WINDOW,
        favorites: await favorites.list(),
        lastChanged: await entries.lastChanged(LAST_CHANGED),
      };
    }),
  gcTime: Infinity,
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

/** Reads what the form shows first, so that it is ready before the tap. */
export function prefetchSuggestions(): Promise<void> {
  return queryClient.prefetchQuery(usualQuery);
}

export interface KnownFoods {
  index: SuggestionIndex;
  favorites: Favorite[];
  /** Latest first. */
  lastChanged: Entry[];
}

/** The older foods are read only once they are `wanted`, for a name that is being typed. */
export function useKnownFoods(isOlderWanted: boolean): KnownFoods | undefined {
  const { data: usual } = useQuery(usualQuery);
  const { data: older } = useQuery({
    ...olderQuery,
    enabled: isOlderWanted && usual?.isAll === false,
  });
  return (
    usual && {
      index: indexSuggestions(usual.favorites, usual.habits, older),
      favorites: usual.favorites,
      lastChanged: usual.lastChanged,
    }
  );
}

export function useDayEntries(day: DayKey): Entry[] | undefined {
  return useQuery({
    queryKey: ['day', day],
    queryFn: () =>
      read(({ entries }) => entries.list({ order: 'oldest', range: { from: day, to: day } })),
    gcTime: 0,
  }).data;
}
