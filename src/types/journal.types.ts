import type { DayKey, Instant, TimeOfDay } from './time.types';

export const UNITS = ['g', 'kg', 'ml', 'l'] as const;
export type Unit = (typeof UNITS)[number];

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

/** Figures as the user typed them, such as 45 kcal in 300 g. Scaling always starts from these. */
export interface Basis {
  calories: number;
  amount: number;
  unit: Unit;
  /** Typed from a label: `amount` is 100, `unit` is g or ml, and `calories` may have one decimal. */
  isLabel: boolean;
}

/** How a portion was given, such as 2 large or ⅓ cup. The metric portion stays the truth. */
export interface Measure {
  count: number;
  /** Such as "large" or "slice". Null counts equal portions, as in 2 × 125 g. */
  name: string | null;
}

export interface Portion {
  portionAmount: number;
  unit: Unit;
  measure: Measure | null;
}

export interface Food extends Portion {
  name: string;
  calories: number | null;
  /** What `calories` was scaled from. Null if the food's own figures are its basis. */
  basis: Basis | null;
}

/** An entry without what is derived from it. */
export interface EntryRecord extends Food {
  id: string;
  mealType: MealType;
  /** Local time with its offset, as in `2027-01-06T12:40:00+01:00`. Only the user changes it. */
  eatenAt: string;
  createdAt: string;
  updatedAt: string;
}

export interface Entry extends EntryRecord {
  /** The day of `eatenAt` in the device's present zone. */
  dayKey: DayKey;
}

export interface Favorite extends Food {
  id: string;
  mealType: MealType | null;
  useCount: number;
  lastUsedAt: string | null;
  /** When it was made or last edited, which a use is not. Null if that was before version 1.2. */
  updatedAt: string | null;
}

/** An entry as the user gave it. */
export interface EntryDraft {
  food: Food;
  mealType: MealType;
  instant: Instant;
  /** Whether the user set the time, which "Same as last" then offers. */
  isTimeChosen?: boolean;
  edited?: Entry;
  /** Of a new entry. A retry has the same one, so it can't store the entry twice. */
  id?: string;
  /** The favorite that this is a use of. */
  favoriteId?: string;
  /** Set if the user turned the form's star on or off. One that is on may correct a favorite. */
  star?:
    | { isOn: true; mealType: MealType | null; favoriteId?: string }
    | { isOn: false; favoriteId: string };
}

export interface Reminder {
  mealType: MealType;
  enabled: boolean;
  time: TimeOfDay;
  notificationId: string | null;
}

export type Reminders = Record<MealType, Reminder>;

/** The target of the days up to and including `until`, back to the past target before it. */
export interface PastTarget {
  until: DayKey;
  target: number | null;
}

/** The calories of some foods, and how many of them gave none. */
export interface Total {
  /** Null when no food has a figure. */
  kcal: number | null;
  entryCount: number;
  /** Plain water, tea and coffee are not among them. */
  withoutCalories: number;
}

export interface DayTotal extends Total {
  dayKey: DayKey;
}
