import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { DAYS_AT_RISK, isDismissed } from '@/lib/backup/heldDays';
import { getBackupFacts } from '@/services/storage/backupFacts';
import type { DayKey } from '@/types/time.types';

import { read } from './read';
import { useIsInView } from './useIsInView';

export type BackupOffer = 'restore' | 'back up' | null;

/** It follows every save, so each step is a seek in an index. */
function loadOffer(today: DayKey): Promise<BackupOffer> {
  return read(async ({ entries, meta }) => {
    const { held, dismissedOn } = await getBackupFacts(meta);
    const atRisk = isDismissed(dismissedOn, today)
      ? 0
      : await entries.countDaysOutside(held, DAYS_AT_RISK);
    if (atRisk > 0) return atRisk === DAYS_AT_RISK ? 'back up' : null;
    return (await entries.list({ order: 'newest', limit: 1 })).length === 0 ? 'restore' : null;
  });
}

export const backupOfferQuery = (today: DayKey): UseQueryOptions<BackupOffer> => ({
  queryKey: ['backup offer', today],
  queryFn: () => loadOffer(today),
});

export function useBackupOffer(today: DayKey): UseQueryResult<BackupOffer> {
  return useQuery({
    ...backupOfferQuery(today),
    placeholderData: keepPreviousData,
    enabled: useIsInView(),
  });
}

export function useLastBackupDay(): UseQueryResult<DayKey | null> {
  return useQuery({
    queryKey: ['last backup'],
    queryFn: () => read(async ({ meta }) => (await getBackupFacts(meta)).madeOn),
    enabled: useIsInView(),
  });
}
