import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import type { DayKey, DayRange } from '@/types/time.types';

import { DAY } from './zone';

/** The pickers go back no further. */
export const EARLIEST_DAY: DayKey = '2000-01-01';

/** A day on which no zone changed its clocks. */
export const STEADY_DAY: DayKey = '2021-07-14';

/** date-fns works in the engine's zone. At noon, no clock change in that zone can move the day. */
export function noonOf(day: DayKey): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8)), 12);
}

export function shiftDay(day: DayKey, by: number): DayKey {
  return lightFormat(addDays(noonOf(day), by), 'yyyy-MM-dd');
}

/** Days since 1970, cheap enough to compare every day of a long journal. */
export function dayNumber(day: DayKey): number {
  return Date.parse(day) / DAY;
}

/** `count` days that end with `today`. */
export function lastDays(count: number, today: DayKey): DayRange {
  return { from: shiftDay(today, 1 - count), to: today };
}

export function oneDay(day: DayKey): DayRange {
  return { from: day, to: day };
}
