import type { MealType } from '@/types/journal.types';
import type { DayKey } from '@/types/time.types';

import { sortFavorites } from '../favorites';
import { nameKey } from '../food';
import type { OwnName } from './ownFoods';
import type { Pantry } from './pantry';

interface Habit {
  /** It is in this day's meal already. */
  isEaten: boolean;
  inMeal: number;
  inAll: number;
  lastDay: DayKey;
}

/** The foods most often logged for a meal come first, and those that it holds already come last. */
export function usualFoods(
  { recent, favorites, byName }: Pantry,
  day: DayKey,
  meal: MealType,
): OwnName[] {
  const habits = new Map<string, Habit>();
  for (const entry of recent) {
    const habit = habits.get(nameKey(entry)) ?? {
      isEaten: false,
      inMeal: 0,
      inAll: 0,
      lastDay: entry.dayKey,
    };
    habit.inAll++;
    if (entry.mealType === meal) habit.inMeal++;
    habit.isEaten ||= entry.mealType === meal && entry.dayKey === day;
    habits.set(nameKey(entry), habit);
  }
  // Foods of one day stand in the order in which they were logged.
  const ranked = new Map([...habits].reverse());
  for (const key of sortFavorites(favorites).map(nameKey)) {
    if (!ranked.has(key)) ranked.set(key, { isEaten: false, inMeal: 0, inAll: 0, lastDay: '' });
  }
  return [...ranked]
    .sort(
      ([, a], [, b]) =>
        Number(a.isEaten) - Number(b.isEaten) ||
        b.inMeal - a.inMeal ||
        (a.inMeal === 0 ? b.inAll - a.inAll : 0) ||
        Number(b.lastDay > a.lastDay) - Number(b.lastDay < a.lastDay),
    )
    .flatMap(([key]) => byName.get(key) ?? []);
}
