import { create } from 'zustand';

import type { DayKey } from '@/types/time.types';

import { useClock } from './clock.store';

/** The past day that the Today tab shows, or null while it follows today. */
export const useShownDay = create<{ day: DayKey | null }>(() => ({ day: null }));

export function showDay(day: DayKey | null): void {
  useShownDay.setState({ day: day && day < useClock.getState().today ? day : null });
}
