import { queryOptions, useQuery } from '@tanstack/react-query';

import { completeReminders } from '@/lib/meals';
import type { Reminders } from '@/types/journal.types';

import { queryClient } from './client';
import { read } from './read';

const USUAL = completeReminders([]);

/** Each meal's time, and whether a reminder comes then. */
export async function loadReminders(): Promise<Reminders> {
  return completeReminders(await read(({ reminders }) => reminders.list()));
}

export const remindersQuery = queryOptions({
  queryKey: ['reminders'],
  queryFn: loadReminders,
  gcTime: Infinity,
});

/** `startUp` reads them before any screen is drawn. */
export function useReminders(): Reminders {
  return useQuery(remindersQuery).data ?? USUAL;
}

/** For an action that can't wait for a read. The tab bar holds the query, which keeps it fresh. */
export function currentReminders(): Reminders {
  return queryClient.getQueryData(remindersQuery.queryKey) ?? USUAL;
}
