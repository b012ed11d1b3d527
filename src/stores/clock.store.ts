import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { readClock } from '@/services/clock.service';
import type { Calendar, Clock } from '@/types/time.types';

export const useClock = create<Clock>(readClock);

export function refreshClock(): Clock {
  const clock = readClock();
  useClock.setState(clock);
  return clock;
}

/** The clock without the minute, for what need not redraw on each tick. */
export function useCalendar(): Calendar {
  return useClock(
    useShallow(({ zone, today, hour12, dateOrder }) => ({ zone, today, hour12, dateOrder })),
  );
}
