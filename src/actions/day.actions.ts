import { clampDay, dayOnShow, isWithin, pickableDays, shiftDay } from '@/lib/time/days';
import { dayLimitMessage } from '@/lib/time/labels';
import { readThisWeek } from '@/queries/week.queries';
import { refreshClock } from '@/stores/clock.store';
import { showNotice } from '@/stores/notice.store';
import { showDay, useShownDay } from '@/stores/shownDay.store';
import type { Calendar, DayKey } from '@/types/time.types';

/** Shows a day on the Today tab, or says why it can't. Today itself moves on at midnight. */
export function visitDay(day: DayKey): void {
  const clock = refreshClock();
  if (isWithin(day, pickableDays(clock.today))) showDay(day);
  else showNotice({ topic: 'day', message: dayLimitMessage(day, clock), isError: true });
}

/** For another tab, which waits for this so that Today shows no other day first. */
export async function prepareDay(day: DayKey, calendar: Calendar): Promise<void> {
  await readThisWeek(calendar, dayOnShow(day, calendar.today));
  showDay(day);
}

/** Shows the same weekday of another week, or the nearest day that there is. */
export function pageByWeeks(weeks: number): void {
  const { today } = refreshClock();
  const next = shiftDay(dayOnShow(useShownDay.getState().day, today), 7 * weeks);
  visitDay(clampDay(next, pickableDays(today)));
}
