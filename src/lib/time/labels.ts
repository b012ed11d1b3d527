import { format } from 'date-fns/format';

import type { Calendar, DateOrder, DayKey, Instant, TimeOfDay } from '@/types/time.types';

import { dayNumber, EARLIEST_DAY, noonOf } from './days';
import { instantOf, offsetAt, offsetOf, wallAt, wallOfIso } from './zone';

const MONTH_FIRST = ['US', 'CA', 'PH', 'PR', 'GU', 'AS', 'VI', 'MP', 'UM', 'FM', 'MH', 'PW'];
const YEAR_FIRST = ['CN', 'JP', 'KR', 'KP', 'TW', 'HU', 'LT', 'MN'];

type Pattern = 'short' | 'withYear' | 'bare' | 'bareWithYear';

const PATTERNS: Record<DateOrder, Record<Pattern, string>> = {
  dmy: {
    short: 'EEE d MMM',
    withYear: 'EEE d MMM yyyy',
    bare: 'd MMM',
    bareWithYear: 'd MMM yyyy',
  },
  mdy: {
    short: 'EEE, MMM d',
    withYear: 'EEE, MMM d, yyyy',
    bare: 'MMM d',
    bareWithYear: 'MMM d, yyyy',
  },
  ymd: {
    short: 'MMM d, EEE',
    withYear: 'yyyy MMM d, EEE',
    bare: 'MMM d',
    bareWithYear: 'yyyy MMM d',
  },
};

export function dateOrderOf(region: string | null): DateOrder {
  if (MONTH_FIRST.includes(region ?? '')) return 'mdy';
  return YEAR_FIRST.includes(region ?? '') ? 'ymd' : 'dmy';
}

export function timeLabel(time: TimeOfDay, { hour12 }: Calendar): string {
  if (!hour12) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** The time at which an entry was eaten, on the clocks of the present zone. */
export function eatenTimeLabel(eatenAt: string, calendar: Calendar): string {
  return timeLabel(wallAt(instantOf(eatenAt), calendar.zone).time, calendar);
}

export function fullDateLabel(day: DayKey, { dateOrder }: Calendar): string {
  return format(noonOf(day), PATTERNS[dateOrder].withYear);
}

export function isThisYear(day: DayKey, { today }: Calendar): boolean {
  return day.slice(0, 4) === today.slice(0, 4);
}

/** "Mon 4 Jan", with the year if it is another. */
export function dateLabel(day: DayKey, calendar: Calendar): string {
  const { short, withYear } = PATTERNS[calendar.dateOrder];
  return format(noonOf(day), isThisYear(day, calendar) ? short : withYear);
}

/** "4 Jan", with the year if it is another. */
export function bareDateLabel(day: DayKey, calendar: Calendar): string {
  const { bare, bareWithYear } = PATTERNS[calendar.dateOrder];
  return format(noonOf(day), isThisYear(day, calendar) ? bare : bareWithYear);
}

/** "4 Jan", in any year. */
export function monthDayLabel(day: DayKey, { dateOrder }: Calendar): string {
  return format(noonOf(day), PATTERNS[dateOrder].bare);
}

export function weekdayName(day: DayKey): string {
  return format(noonOf(day), 'EEEE');
}

export function nearDayName(day: DayKey, { today }: Calendar): string | undefined {
  return ['Today', 'Yesterday'][dayNumber(today) - dayNumber(day)];
}

export function dayLabel(day: DayKey, calendar: Calendar): string {
  return nearDayName(day, calendar) ?? dateLabel(day, calendar);
}

/** For a small control, where a weekday and a year don't both fit. */
export function shortDayLabel(day: DayKey, calendar: Calendar): string {
  const label = isThisYear(day, calendar) ? dateLabel : bareDateLabel;
  return nearDayName(day, calendar) ?? label(day, calendar);
}

export function dayNameInSentence(day: DayKey, calendar: Calendar): string {
  return nearDayName(day, calendar)?.toLowerCase() ?? dateLabel(day, calendar);
}

/** For the middle of a sentence: "yesterday 19:00". */
export function momentLabel(instant: Instant, calendar: Calendar): string {
  const { day, time } = wallAt(instant, calendar.zone);
  return `${dayNameInSentence(day, calendar)} ${timeLabel(time, calendar)}`;
}

/** The time as it was logged, or null if the present zone shows the same. */
export function asLoggedLabel(eatenAt: string, calendar: Calendar): string | null {
  if (offsetOf(eatenAt) === offsetAt(instantOf(eatenAt), calendar.zone)) return null;
  const { day, time } = wallOfIso(eatenAt);
  return `${dateLabel(day, calendar)} ${timeLabel(time, calendar)} (UTC${eatenAt.slice(-6)})`;
}

/** Why a date that was typed can't be used. */
export function dayLimitMessage(day: DayKey, calendar: Calendar): string {
  // A browser takes years of five digits, which sort as text before 2000.
  return day < EARLIEST_DAY && day.length === EARLIEST_DAY.length
    ? `The date can't be before ${bareDateLabel(EARLIEST_DAY, calendar)}`
    : "The date can't be after today";
}
