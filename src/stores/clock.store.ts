import { create } from 'zustand';
import { shallow, useShallow } from 'zustand/shallow';

import { floorToMinute } from '@/lib/time/zone';
import { readClock } from '@/services/clock.service';
import type { Calendar, Clock } from '@/types/time.types';

const toMinute = (clock: Clock): Clock => ({ ...clock, now: floorToMinute(clock.now) });

/** The clock as the screens show it, to the minute. */
export const useClock = create<Clock>(() => toMinute(readClock()));

/** Reads the device afresh, and returns the exact time. */
export function refreshClock(): Clock {
  const clock = readClock();
  if (!shallow(toMinute(clock), useClock.getState())) useClock.setState(toMinute(clock));
  return clock;
}

export function calendarOf({ zone, today, hour12, dateOrder }: Clock): Calendar {
  return { zone, today, hour12, dateOrder };
}

/** The clock without the minute, for what need not redraw on each tick. */
export function useCalendar(): Calendar {
  return useClock(useShallow(calendarOf));
}
