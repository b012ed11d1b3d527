// Which logged days some backup holds, and when to suggest another.
import type { DayKey, DayRange } from '@/types/time.types';

import { daysIn, dayNumber } from '../time/days';

/** This many logged days that no backup holds bring the line on Today. */
export const DAYS_AT_RISK = 14;
const QUIET_DAYS = 30;

export function withDays(held: DayRange[], days: Iterable<DayKey>): DayRange[] {
  const runs: DayRange[] = [];
  for (const day of [...held.flatMap(daysIn), ...days].sort()) {
    const last = runs.at(-1);
    if (last && dayNumber(day) - dayNumber(last.to) <= 1) last.to = day;
    else runs.push({ from: day, to: day });
  }
  return runs;
}

/** A dismissal that lies far ahead was made on a wrong clock, and doesn't silence for years. */
export function isDismissed(dismissedOn: DayKey | null, today: DayKey): boolean {
  return dismissedOn !== null && Math.abs(dayNumber(today) - dayNumber(dismissedOn)) < QUIET_DAYS;
}
