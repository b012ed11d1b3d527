import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { averageOf, streaksOf, type Average, type Streaks } from '@/lib/stats';
import { lastDays } from '@/lib/time/days';
import type { DayKey } from '@/types/time.types';

import { read } from './read';
import { useIsInView } from './useIsInView';

export const AVERAGE_DAYS = 7;

export interface Stats extends Streaks {
  average: Average | null;
}

export function loadStats(today: DayKey): Promise<Stats> {
  return read(async ({ entries }) => ({
    ...streaksOf(await entries.runs(), today),
    average: averageOf(await entries.totals(lastDays(AVERAGE_DAYS + 1, today)), today),
  }));
}

export function useStats(today: DayKey): UseQueryResult<Stats> {
  return useQuery({
    queryKey: ['stats', today],
    queryFn: () => loadStats(today),
    placeholderData: keepPreviousData,
    enabled: useIsInView(),
  });
}
