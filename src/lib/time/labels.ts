import { format } from 'date-fns/format';

import type { Calendar, DateOrder, DayKey, Instant, TimeOfDay } from '@/types/time.types';

import { dayNumber, noonOf } from './days';
import { instantOf, offsetAt, offsetOf, wallAt, wallOfIso } from './zone';

const MONTH_FIRST = ['US', 'CA', 'PH', 'PR', 'GU', 'AS', 'VI', 'MP', 'UM', 'FM', 'MH', 'PW'];
const YEAR_FIRST = ['CN', 'JP', 'KR', 'KP', 'TW', 'HU', 'LT', 'MN'];

const PATTERNS: Record<DateOrder, { short: string; withYear: string }> = {
  dmy: { short: 'EEE d MMM', withYear: 'EEE d MMM yyyy' },
  mdy: { short: 'EEE, MMM d', withYear: 'EEE, MMM d, yyyy' },
  ymd: { short: 'MMM d, EEE', withYear: 'yyyy MMM d, EEE' },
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

/** "Mon 4 Jan", with the year if it is another. */
export function dateLabel(day: DayKey, calendar: Calendar): string {
  return day.slice(0, 4) === calendar.today.slice(0, 4)
    ? format(noonOf(day), PATTERNS[calendar.dateOrder].short)
    : fullDateLabel(day, calendar);
}

function nearDayName(day: DayKey, { today }: Calendar): string | undefined {
  return ['Today', 'Yesterday'][dayNumber(today) - dayNumber(day)];
}

export function dayLabel(day: DayKey, calendar: Calendar): string {
  return nearDayName(day, calendar) ?? dateLabel(day, calendar);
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
