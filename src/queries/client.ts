import { notifyManager, QueryCache, QueryClient, type Query } from '@tanstack/react-query';

import { afterFrame } from '@/services/frame.service';
import { reportError } from '@/services/log.service';

// With its default timer, an answer would be drawn a frame after the form that waited for it closed.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  // A key may hold a search, so only its subject is logged.
  queryCache: new QueryCache({
    onError: (error, { queryKey: [subject] }) => reportError(`read ${String(subject)}`, error),
  }),
  defaultOptions: {
    queries: {
      // The journal is on the device, so reads must not pause offline.
      networkMode: 'always',
      // Only a commit changes it, and every commit invalidates.
      staleTime: Infinity,
      retry: false,
    },
  },
});

/** Marks the queries that show a write as it happens: the day, and a favorite's count. */
export const URGENT = { isUrgent: true };

const isUrgent = ({ meta }: Query): boolean => meta?.isUrgent === true;

/** Resolves once the urgent queries that are under way have their answers. */
export function urgentAnswers(): Promise<void> {
  return queryClient.refetchQueries(
    { fetchStatus: 'fetching', predicate: isUrgent },
    { cancelRefetch: false },
  );
}

/** Makes every answer stale. The urgent ones are read and drawn before the rest are asked for. */
export async function readAgain(): Promise<void> {
  // One that no screen holds is dropped, or it would show its old rows first on the next visit.
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.invalidateQueries({ refetchType: 'none' });
  await queryClient.refetchQueries({ type: 'active', predicate: isUrgent });
  afterFrame(() => void queryClient.refetchQueries({ type: 'active', stale: true }));
}
