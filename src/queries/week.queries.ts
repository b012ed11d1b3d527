import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { REPEAT_DAYS, type EntriesByDay } from '@/lib/repeat';
import { shiftDay, weekOf } from '@/lib/time/days';
import type { Calendar, DayKey, DayRange } from '@/types/time.types';

import { queryClient } from './client';
import { read } from './read';
import { useIsInView } from './useIsInView';

/** It carries its question, so that what is drawn from it always agrees with itself. */
export interface Week {
  range: DayRange;
  calendar: Calendar;
  /** The week's days, and the days before it that a meal can be repeated from. */
  days: EntriesByDay;
}

export async function loadWeek(range: DayRange, calendar: Calendar): Promise<Week> {
  const from = shiftDay(range.from, -REPEAT_DAYS);
  const all = await read(({ entries }) =>
    entries.list({ order: 'oldest', range: { from, to: range.to } }),
  );
  const days: EntriesByDay = {};
  for (const entry of all) (days[entry.dayKey] ??= []).push(entry);
  return { range, calendar, days };
}

const weekQuery = (range: DayRange, calendar: Calendar): UseQueryOptions<Week> => ({
  queryKey: ['week', range.to, calendar],
  queryFn: () => loadWeek(range, calendar),
});

/** So that a day is drawn once, with its figures. A failure is left to the screen. */
export function readThisWeek(calendar: Calendar, day: DayKey = calendar.today): Promise<void> {
  return queryClient.prefetchQuery(weekQuery(weekOf(day, calendar.today), calendar));
}

/** While another week loads, the last one stays. */
export function useWeek(range: DayRange, calendar: Calendar): UseQueryResult<Week> {
  const isInView = useIsInView();
  return useQuery({
    ...weekQuery(range, calendar),
    placeholderData: keepPreviousData,
    // A hidden tab reads a week that it lacks, or it would return showing the one before.
    enabled: ({ state }) => isInView || state.data === undefined,
  });
}

/** The days that are on the screen. */
export function shownDays(): EntriesByDay {
  const [shown] = queryClient.getQueriesData<Week>({ queryKey: ['week'], type: 'active' });
  return shown?.[1]?.days ?? {};
}
