import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DayRange } from '@/types/time.types';

import { read } from './read';

/** With no range, of the whole journal. */
export function useEntryCount(range?: DayRange): UseQueryResult<number> {
  return useQuery({
    queryKey: ['count', range],
    queryFn: () => read(({ entries }) => entries.count(range)),
  });
}
