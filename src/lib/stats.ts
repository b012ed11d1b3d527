import type { DayTotal, Food, Total } from '@/types/journal.types';
import type { Settings } from '@/types/settings.types';
import type { DayKey, DayRange } from '@/types/time.types';

import { isPlainDrink } from './plainDrinks';
import { plural } from './plural';
import { dayNumber } from './time/days';

export interface Streaks {
  current: number;
  best: number;
}

export interface Average {
  kcal: number;
  /** The days that had a calorie figure, and so were counted. */
  days: DayTotal[];
  /** No finished day has a figure, so this is today's. */
  isSoFar: boolean;
}

export interface Progress {
  /** From 0 to 1. */
  fill: number;
  isOver: boolean;
  balance: string;
}

/** Whether a total is short for want of this food's figure. */
export function lacksCalories({ name, calories }: Pick<Food, 'name' | 'calories'>): boolean {
  return calories === null && !isPlainDrink(name);
}

export function totalOf(foods: Food[]): Total {
  const figures = foods.flatMap(({ calories }) => calories ?? []);
  return {
    kcal: figures.length > 0 ? figures.reduce((sum, figure) => sum + figure) : null,
    entryCount: foods.length,
    withoutCalories: foods.filter(lacksCalories).length,
  };
}

/** Foods without calories never pass for 0 kcal. */
export function totalLabel(kcal: number | null, suffix = ' kcal'): string {
  return kcal === null ? '—' : `${kcal}${suffix}`;
}

const haveNone = (count: number): string => `${count === 1 ? 'has' : 'have'} no calories`;

/** What one day's total leaves out, or null if it is whole. */
export function missingNote({ withoutCalories: count }: Total): string | null {
  return count === 0 ? null : `${plural(count, 'food')} ${haveNone(count)}`;
}

/** Says that a figure over these totals is partial, or null if it is not. */
export function partialNote(totals: Total[]): string | null {
  const without = totals.reduce((sum, total) => sum + total.withoutCalories, 0);
  const count = totals.reduce((sum, total) => sum + total.entryCount, 0);
  if (without === 0) return null;
  return `${without} of ${plural(count, 'food')} ${haveNone(without)}`;
}

export function progressOf(total: number, target: number): Progress {
  const isOver = total > target;
  return {
    fill: Math.min(total / target, 1),
    isOver,
    balance: isOver ? `+${total - target} kcal over` : `${target - total} remaining`,
  };
}

/** `runs` are the unbroken stretches of logged days. */
export function streaksOf(runs: DayRange[], today: DayKey): Streaks {
  const now = dayNumber(today);
  const streaks = { current: 0, best: 0 };
  for (const run of runs) {
    const [first, last] = [dayNumber(run.from), dayNumber(run.to)];
    streaks.best = Math.max(streaks.best, last - first + 1);
    if (first <= now && last >= now - 1) streaks.current = Math.min(last, now) - first + 1;
  }
  return streaks;
}

/** Of the finished days, since a day that has just begun would drag it down. */
export function averageOf(totals: DayTotal[], today: DayKey): Average | null {
  const known = totals.filter(({ kcal, dayKey }) => kcal !== null && dayKey <= today);
  const finished = known.filter(({ dayKey }) => dayKey < today);
  const days = finished.length > 0 ? finished : known;
  if (days.length === 0) return null;
  const sum = days.reduce((kcal, day) => kcal + (day.kcal ?? 0), 0);
  return { kcal: Math.round(sum / days.length), days, isSoFar: finished.length === 0 };
}

/** A total that leaves foods out can't be said to. */
export function metTarget({ kcal, withoutCalories }: Total, target: number | null): boolean {
  return withoutCalories === 0 && kcal !== null && target !== null && kcal <= target;
}

/** Whether the nudge is on, has a target, and has not been sent today. */
export function isNudgeArmed(
  today: DayKey,
  settings: Settings,
): settings is Settings & { dailyTarget: number } {
  const { goalNudgeEnabled, dailyTarget, lastNudgeDay } = settings;
  return goalNudgeEnabled && dailyTarget !== null && lastNudgeDay !== today;
}

export function isNudgeDue(total: number, today: DayKey, settings: Settings): boolean {
  return (
    isNudgeArmed(today, settings) && total * 100 >= settings.dailyTarget * settings.goalNudgePercent
  );
}
