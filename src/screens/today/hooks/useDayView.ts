import { useState } from 'react';

import type { EntriesByDay } from '@/lib/repeat';
import { dayOnShow, isWithin, weekOf } from '@/lib/time/days';
import { useWeek, type Week } from '@/queries/week.queries';
import { useCalendar } from '@/stores/clock.store';
import { useShownDay } from '@/stores/shownDay.store';
import type { DayKey } from '@/types/time.types';

/** Everything on the screen is drawn from this, so title, ring and rows always agree. */
export interface DayView extends Week {
  day: DayKey;
  /** A flight changes this too. Figures count and rows glide within a day, never between two. */
  dayId: string;
  isPast: boolean;
}

interface DayQuery {
  view: DayView;
  isLoaded: boolean;
  isError: boolean;
  refetch: () => unknown;
}

const NO_DAYS: EntriesByDay = {};

export function useDayView(): DayQuery {
  const calendar = useCalendar();
  const shown = useShownDay((state) => state.day);
  const wanted = dayOnShow(shown, calendar.today);
  const range = weekOf(wanted, calendar.today);
  const { data, isError, refetch } = useWeek(range, calendar);
  const week = data && !isError ? data : { range, calendar, days: NO_DAYS };

  // Until another week has been read, the day that was on the screen stays.
  const [drawn, setDrawn] = useState(wanted);
  const day = isWithin(wanted, week.range) ? wanted : drawn;
  if (day !== drawn) setDrawn(day);

  return {
    view: {
      ...week,
      day,
      dayId: `${day} ${week.calendar.zone}`,
      isPast: day < week.calendar.today,
    },
    isLoaded: week === data,
    isError,
    refetch,
  };
}
