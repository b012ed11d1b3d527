import { queryOptions, useQuery } from '@tanstack/react-query';

import { stockPantry, type Pantry } from '@/lib/foods/pantry';
import { chooseSameAsLast, type ChosenTime } from '@/lib/time/choice';
import { dayAt, instantOf } from '@/lib/time/zone';
import { readRegion } from '@/services/region.service';
import { getChosenTime } from '@/services/storage/chosenTime';
import type { Repositories } from '@/services/storage/storage.types';
import { useClock } from '@/stores/clock.store';

import { queryClient } from './client';
import { read } from './read';

/** The user's foods are those of this many entries, about a year's worth. */
const KNOWN_WINDOW = 2000;
/** What is usual is judged on this many, about a month's worth. */
const USUAL_WINDOW = 200;

/** All that a form needs from the journal. */
interface FormFacts {
  pantry: Pantry;
  chosenTime: ChosenTime | null;
}

/** Only while an entry still has that time. */
async function loadChosenTime({ entries, meta }: Repositories): Promise<ChosenTime | null> {
  const [time, clock] = [await getChosenTime(meta), useClock.getState()];
  if (!time || !chooseSameAsLast(time, clock)) return null;
  const day = dayAt(time.instant, clock.zone);
  const eaten = await entries.list({ order: 'oldest', range: { from: day, to: day } });
  return eaten.some(({ eatenAt }) => instantOf(eatenAt) === time.instant) ? time : null;
}

const formFactsQuery = queryOptions({
  queryKey: ['form facts'],
  queryFn: () =>
    read(async (repositories): Promise<FormFacts> => {
      const { entries, favorites } = repositories;
      const [latest, recent, starred, chosenTime] = await Promise.all([
        entries.latestFoods(KNOWN_WINDOW),
        entries.list({ order: 'newest', limit: USUAL_WINDOW }),
        favorites.list(),
        loadChosenTime(repositories),
      ]);
      return {
        pantry: stockPantry({ latest, recent, favorites: starred }, readRegion()),
        chosenTime,
      };
    }),
  structuralSharing: false,
});

/** While it is not `enabled`, it keeps its last answer. */
export function useFormFacts(enabled: boolean): FormFacts | undefined {
  return useQuery({ ...formFactsQuery, enabled }).data;
}

/** Waits for a fresh answer. If the read fails, it gives the last one. */
export async function freshFormFacts(): Promise<FormFacts | undefined> {
  await queryClient.prefetchQuery(formFactsQuery);
  return queryClient.getQueryData(formFactsQuery.queryKey);
}
