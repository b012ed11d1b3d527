import type { DayKey } from '@/types/time.types';

/** Wider than the form allows: a phone whose clock was wrong stored what that clock said. */
const FIRST_YEAR = 1969;
const LAST_YEAR = 2199;

export const YEAR_LIMITS = `from ${FIRST_YEAR} to ${LAST_YEAR}`;

/** Null unless the calendar has that day. */
export function dayFrom(year: number, month: number, day: number): DayKey | null {
  if (!(year >= FIRST_YEAR && year <= LAST_YEAR)) return null;
  const date = new Date(Date.UTC(year, month - 1, day));
  const isReal = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isReal ? date.toISOString().slice(0, 10) : null;
}

export function isDayKey(text: string): boolean {
  const [, year, month, day] = /^(\d{4})-(\d\d)-(\d\d)$/.exec(text) ?? [];
  return dayFrom(Number(year), Number(month), Number(day)) !== null;
}
