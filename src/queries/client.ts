import { QueryCache, QueryClient } from '@tanstack/react-query';

import { reportError } from '@/services/log.service';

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
