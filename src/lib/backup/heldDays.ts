// Which logged days some backup holds, and when to suggest another.
import type { DayKey, DayRange } from '@/types/time.types';

import { daysIn, dayNumber, runsOf } from '../time/days';

/** This many logged days that no backup holds bring the line on Today. */
export const DAYS_AT_RISK = 14;
const QUIET_DAYS = 30;

export function withDays(held: DayRange[], days: Iterable<DayKey>): DayRange[] {
  return runsOf([...new Set([...held.flatMap(daysIn), ...days])].sort());
}

/** A dismissal that lies far ahead was made on a wrong clock, and doesn't silence for years. */
export function isDismissed(dismissedOn: DayKey | null, today: DayKey): boolean {
  return dismissedOn !== null && Math.abs(dayNumber(today) - dayNumber(dismissedOn)) < QUIET_DAYS;
}
