// Which meals a day lists, and which of them "+" fills.
import type { Entry, MealType } from '@/types/journal.types';
import type { Calendar, DayKey } from '@/types/time.types';

import { MAIN_MEALS, mealsDueBy } from './meals';
import { mealOn, offersFor, type EntriesByDay, type MealTime, type Offer } from './repeat';

export interface DayMeal {
  mealType: MealType;
  entries: Entry[];
  offers: Offer[];
}

interface DayFacts {
  day: DayKey;
  days: EntriesByDay;
  /** The meals that the user has not hidden. */
  shown: MealType[];
  /** The meal that the clock gives now. */
  present: MealType;
}

/** Every shown meal, but for an empty today, which lists only those whose time has come. */
export function mealsOfDay(
  { day, days, shown, present }: DayFacts,
  times: Record<MealType, MealTime>,
  { today, zone }: Calendar,
): DayMeal[] {
  const isPast = day < today;
  const due = isPast ? MAIN_MEALS : mealsDueBy(present);
  return shown
    .filter((mealType) => isPast || day in days || due.includes(mealType))
    .map((mealType) => ({
      mealType,
      entries: mealOn(days, day, mealType),
      offers: due.includes(mealType) ? offersFor(days, day, times[mealType], zone) : [],
    }));
}

/** The meal that "+" opens on a past day, never a hidden one. None where the clock's will do. */
export function mealToFill({ day, days, shown, present }: DayFacts): MealType | undefined {
  const empty = shown.find(
    (meal) => MAIN_MEALS.includes(meal) && mealOn(days, day, meal).length === 0,
  );
  return empty ?? (shown.includes(present) ? undefined : shown.at(-1));
}
