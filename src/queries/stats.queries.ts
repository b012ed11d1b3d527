import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { averageOf, streaksOf, type Average, type Streaks } from '@/lib/stats';
import { lastDays } from '@/lib/time/days';
import type { DayKey } from '@/types/time.types';

import { read } from './read';
import { useIsInView } from './useIsInView';

export const AVERAGE_DAYS = 7;

export interface Stats extends Streaks {
  average: Average | null;
}

export async function loadStats(today: DayKey): Promise<Stats> {
  const [runs, totals] = await Promise.all([
    read(({ entries }) => entries.runs()),
    read(({ entries }) => entries.totals(lastDays(AVERAGE_DAYS + 1, today))),
  ]);
  return { ...streaksOf(runs, today), average: averageOf(totals, today) };
}

export const statsQuery = (today: DayKey): UseQueryOptions<Stats> => ({
  queryKey: ['stats', today],
  queryFn: () => loadStats(today),
});

export function useStats(today: DayKey): UseQueryResult<Stats> {
  return useQuery({
    ...statsQuery(today),
    placeholderData: keepPreviousData,
    enabled: useIsInView(),
  });
}
