import type { DayKey, TimeOfDay } from './time.types';

export const UNITS = ['g', 'kg', 'ml', 'l'] as const;
export type Unit = (typeof UNITS)[number];

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

export interface Food {
  name: string;
  portionAmount: number;
  unit: Unit;
  calories: number | null;
}

export interface Entry extends Food {
  id: string;
  mealType: MealType;
  /** Local time with its offset, as in `2027-01-06T12:40:00+01:00`. Only the user changes it. */
  eatenAt: string;
  /** The day of `eatenAt` in the device's present zone. */
  dayKey: DayKey;
  createdAt: string;
  updatedAt: string;
}

export interface Favorite extends Food {
  id: string;
  mealType: MealType | null;
  useCount: number;
  lastUsedAt: string | null;
}

export interface Reminder {
  mealType: MealType;
  enabled: boolean;
  time: TimeOfDay;
  notificationId: string | null;
}

export type Reminders = Record<MealType, Reminder>;

export interface DayTotal {
  dayKey: DayKey;
  totalKcal: number;
  entryCount: number;
  /** False when no entry of the day has a calorie figure. */
  hasCalories: boolean;
}

export interface DayStats extends DayTotal {
  metTarget: boolean;
}
