// The last 30 days, as History's card tells them.
import type { DayTotal } from '@/types/journal.types';
import type { DayKey, DayRange } from '@/types/time.types';

import { plural } from './plural';
import { averageOf, partialNote, type Average } from './stats';
import { targetOn, type Targets } from './targets';
import { daysIn, lastDays } from './time/days';

export const MONTH_DAYS = 30;

export interface MonthDay {
  day: DayKey;
  kcal: number;
  target: number | null;
  /** A day is `partial` if its figure leaves foods out, or it has entries and no figure. */
  kind: 'empty' | 'partial' | 'whole';
}

export interface Month {
  /** Oldest first. */
  days: MonthDay[];
  average: Average | null;
  /** All of it in words, for a screen reader. */
  sentence: string;
}

export function lastMonth(today: DayKey): DayRange {
  return lastDays(MONTH_DAYS, today);
}

function kindOf(total: DayTotal | undefined): MonthDay['kind'] {
  if (!total) return 'empty';
  return total.kcal === null || total.withoutCalories > 0 ? 'partial' : 'whole';
}

function averageWords(average: Average | null): string {
  if (!average) return 'no calories entered';
  const { kcal, days, isSoFar } = average;
  return isSoFar
    ? `${kcal} kcal today, so far`
    : `an average of ${kcal} kcal per day, over ${plural(days.length, 'day')}`;
}

function sentenceOf(days: MonthDay[], average: Average | null, totals: DayTotal[]): string {
  const over = days.filter(({ kcal, target }) => target !== null && kcal > target).length;
  const empty = days.length - totals.length;
  const parts = [
    `Last ${MONTH_DAYS} days: ${averageWords(average)}`,
    days.some(({ target }) => target !== null) && `${plural(over, 'day')} over the target`,
    empty > 0 && `${plural(empty, 'day')} with no entries`,
    partialNote(totals),
  ];
  return `${parts.filter(Boolean).join('. ')}.`;
}

/** `totals` are those of `lastMonth`. */
export function monthOf(totals: DayTotal[], today: DayKey, targets: Targets): Month {
  const days = daysIn(lastMonth(today)).map((day) => {
    const total = totals.find(({ dayKey }) => dayKey === day);
    const target = targetOn(day, today, targets);
    return { day, kcal: total?.kcal ?? 0, target, kind: kindOf(total) };
  });
  const average = averageOf(totals, today);
  return { days, average, sentence: sentenceOf(days, average, totals) };
}
