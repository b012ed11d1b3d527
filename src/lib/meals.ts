import { MEAL_TYPES, type MealType, type Reminder, type Reminders } from '@/types/journal.types';
import type { Column } from '@/types/settings.types';
import type { TimeOfDay } from '@/types/time.types';

interface MealFacts {
  name: string;
  /** The heading of its group on Today, and the setting that shows that group. */
  group: string;
  column: Column;
  usualTime: TimeOfDay;
}

export const MEALS: Record<MealType, MealFacts> = {
  breakfast: { name: 'Breakfast', group: 'Breakfast', column: 'breakfast', usualTime: '08:00' },
  lunch: { name: 'Lunch', group: 'Lunch', column: 'lunch', usualTime: '12:30' },
  dinner: { name: 'Dinner', group: 'Dinner', column: 'dinner', usualTime: '19:00' },
  snack: { name: 'Snack', group: 'Snacks', column: 'snacks', usualTime: '16:00' },
};

export function mealAt(time: TimeOfDay): MealType {
  if (time < '10:30') return 'breakfast';
  if (time < '15:00') return 'lunch';
  return time < '21:00' ? 'dinner' : 'snack';
}

/** The meals whose groups Today shows. */
export function shownMeals(columns: readonly Column[]): MealType[] {
  return MEAL_TYPES.filter((meal) => columns.includes(MEALS[meal].column));
}

/** In the order of the day. */
export const MAIN_MEALS: readonly MealType[] = ['breakfast', 'lunch', 'dinner'];

/** The main meals up to and including `present`. The late snack comes after all three. */
export function mealsDueBy(present: MealType): readonly MealType[] {
  return present === 'snack' ? MAIN_MEALS : MAIN_MEALS.slice(0, MAIN_MEALS.indexOf(present) + 1);
}

/** All four reminders: those stored, and the rest off at their usual time. */
export function completeReminders(stored: Reminder[]): Reminders {
  const of = (mealType: MealType): Reminder =>
    stored.find((reminder) => reminder.mealType === mealType) ?? {
      mealType,
      enabled: false,
      time: MEALS[mealType].usualTime,
      notificationId: null,
    };
  return {
    breakfast: of('breakfast'),
    lunch: of('lunch'),
    dinner: of('dinner'),
    snack: of('snack'),
  };
}
