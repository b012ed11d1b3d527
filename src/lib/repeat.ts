import type { Entry, MealType } from '@/types/journal.types';
import type { DayKey } from '@/types/time.types';

import { shiftDay } from './time/days';

/** A meal is offered again for this many days. */
export const REPEAT_DAYS = 14;

/** Each day's entries, oldest first. */
export type EntriesByDay = Record<DayKey, Entry[]>;

export function mealOn(days: EntriesByDay, day: DayKey, mealType: MealType): Entry[] {
  return days[day]?.filter((entry) => entry.mealType === mealType) ?? [];
}

/** The foods of the last such meal before `day`, or none. */
export function lastMealBefore(days: EntriesByDay, day: DayKey, mealType: MealType): Entry[] {
  for (let back = 1; back <= REPEAT_DAYS; back++) {
    const foods = mealOn(days, shiftDay(day, -back), mealType);
    if (foods.length > 0) return foods;
  }
  return [];
}
