import { sortFavorites } from '@/lib/food';
import { averageOf, streaksOf, type Average, type Streaks } from '@/lib/stats';
import { indexSuggestions, type SuggestionIndex } from '@/lib/suggestions';
import { lastDays, oneDay } from '@/lib/time/days';
import type { Entry, Favorite } from '@/types/journal.types';
import type { DayKey, DayRange } from '@/types/time.types';

import { read } from './journal.store';
import { readPages } from './readPages';

export interface Stats extends Streaks {
  average: Average | null;
}

export function loadDay(day: DayKey): Promise<Entry[]> {
  return read(({ entries }) => entries.list({ order: 'oldest', range: oneDay(day) }));
}

export async function loadStats(today: DayKey, signal?: AbortSignal): Promise<Stats> {
  const week = await read(({ entries }) => entries.totals(lastDays(7, today)));
  const days: DayKey[] = [];
  await readPages<DayKey>(
    ({ entries }, after, limit) => entries.loggedDays(after, limit),
    (page) => days.push(...page),
    signal,
  );
  return { ...streaksOf(days, today), average: averageOf(week) };
}

export async function loadFavorites(): Promise<Favorite[]> {
  return sortFavorites(await read(({ favorites }) => favorites.list()));
}

export function loadSuggestions(limit: number): Promise<SuggestionIndex> {
  return read(async ({ entries, favorites }) =>
    indexSuggestions(await favorites.list(), await entries.list({ order: 'newest', limit })),
  );
}

export function countEntries(range?: DayRange): Promise<number> {
  return read(({ entries }) => entries.count(range));
}
