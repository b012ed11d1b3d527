import { queryOptions, useQuery } from '@tanstack/react-query';

import type { Targets } from '@/lib/targets';
import { useSettings } from '@/stores/settings.store';
import type { PastTarget } from '@/types/journal.types';

import { read } from './read';

/** Oldest first. The present target is a setting. */
export function loadPastTargets(): Promise<PastTarget[]> {
  return read(({ targets }) => targets.list());
}

export const pastTargetsQuery = queryOptions({
  queryKey: ['past targets'],
  queryFn: loadPastTargets,
  gcTime: Infinity,
});

/** `startUp` reads the past ones before any screen is drawn. */
export function useTargets(): Targets {
  const present = useSettings((settings) => settings.dailyTarget);
  return { present, past: useQuery(pastTargetsQuery).data ?? [] };
}
