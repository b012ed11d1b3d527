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
  return new Date(Date.parse(day) + by * DAY).toISOString().slice(0, 10);
}

/** Days since 1970, cheap enough to compare every day of a long journal. */
export function dayNumber(day: DayKey): number {
  return Date.parse(day) / DAY;
}

/** `count` days that end with `today`. */
export function lastDays(count: number, today: DayKey): DayRange {
  return { from: shiftDay(today, 1 - count), to: today };
}

export function daysIn({ from, to }: DayRange): DayKey[] {
  return Array.from({ length: dayNumber(to) - dayNumber(from) + 1 }, (_, n) => shiftDay(from, n));
}

/** The unbroken stretches of `days`, which are distinct and in order. */
export function runsOf(days: DayKey[]): DayRange[] {
  const runs: DayRange[] = [];
  // By halves, so that a streak of years is not read day by day.
  const add = (first: number, last: number): void => {
    const [from, to, before] = [days[first], days[last], runs.at(-1)];
    if (!from || !to) return;
    if (dayNumber(to) - dayNumber(from) > last - first) {
      const middle = Math.floor((first + last) / 2);
      add(first, middle);
      add(middle + 1, last);
    } else if (before && dayNumber(from) - dayNumber(before.to) === 1) before.to = to;
    else runs.push({ from, to });
  };
  add(0, days.length - 1);
  return runs;
}

/** The seven days that hold `day`, counting whole weeks back from `today`. */
export function weekOf(day: DayKey, today: DayKey): DayRange {
  const weeksBack = Math.floor((dayNumber(today) - dayNumber(day)) / 7);
  return lastDays(7, shiftDay(today, -7 * weeksBack));
}

/** The days that can be picked, which include `own` if a flight or a wrong clock put it outside. */
export function pickableDays(today: DayKey, own: DayKey = today): DayRange {
  return { from: own < EARLIEST_DAY ? own : EARLIEST_DAY, to: own > today ? own : today };
}

/** The nearest day that lies in the range. */
export function clampDay(day: DayKey, { from, to }: DayRange): DayKey {
  return day < from ? from : day > to ? to : day;
}

/** The day on show: the `picked` one, unless there is none or a flight has put it after today. */
export function dayOnShow(picked: DayKey | null, today: DayKey): DayKey {
  return picked && picked < today ? picked : today;
}

export function isWithin(day: DayKey, { from, to }: DayRange): boolean {
  return day >= from && day <= to && day.length === to.length;
}
