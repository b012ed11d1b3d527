import type { DayStats, DayTotal, Food } from '@/types/journal.types';
import type { Settings } from '@/types/settings.types';
import type { DayKey } from '@/types/time.types';

import { dayNumber } from './time/days';

export interface Streaks {
  current: number;
  best: number;
}

export interface Average {
  kcal: number;
  /** How many days had a calorie figure, and so were counted. */
  days: number;
}

export interface Progress {
  /** From 0 to 1. */
  fill: number;
  isOver: boolean;
  balance: string;
}

export function sumCalories(foods: Food[]): number {
  return foods.reduce((sum, { calories }) => sum + (calories ?? 0), 0);
}

export function progressOf(total: number, target: number): Progress {
  const isOver = total > target;
  return {
    fill: Math.min(total / target, 1),
    isOver,
    balance: isOver ? `+${total - target} kcal over` : `${target - total} remaining`,
  };
}

/** `loggedDays` is in order, oldest first, with no day twice. */
export function streaksOf(loggedDays: DayKey[], today: DayKey): Streaks {
  const now = dayNumber(today);
  const streaks = { current: 0, best: 0 };
  let run = 0;
  let previous = NaN;
  for (const day of loggedDays.map(dayNumber)) {
    run = day === previous + 1 ? run + 1 : 1;
    previous = day;
    streaks.best = Math.max(streaks.best, run);
    if (day === now || day === now - 1) streaks.current = run;
  }
  return streaks;
}

export function averageOf(totals: DayTotal[]): Average | null {
  const counted = totals.filter((day) => day.hasCalories);
  if (counted.length === 0) return null;
  const sum = counted.reduce((kcal, day) => kcal + day.totalKcal, 0);
  return { kcal: Math.round(sum / counted.length), days: counted.length };
}

export function withTarget(day: DayTotal, target: number | null): DayStats {
  return { ...day, metTarget: target !== null && day.totalKcal <= target };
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
