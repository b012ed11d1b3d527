import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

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

/** After a write: the screens in view read again now, and a hidden tab when it returns. */
export function readAgain(): void {
  // A read that began before the write would otherwise finish, and pass for a fresh one.
  void queryClient.cancelQueries();
  // An answer that no screen holds would show its old rows first on the next visit.
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.invalidateQueries();
}

/** Resolves once the reads that are under way have their answers. It starts none. */
export function readsFinished(): Promise<void> {
  return queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
}
